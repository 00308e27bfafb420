import { useNavigation } from '@react-navigation/native';
import { loginSchema } from '@santun/domain/accounts';
import {
  invitationCodeSchema,
  type InvitationCode,
  type InvitationPreview,
} from '@santun/domain/staff';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAcceptInvitationMutation,
  usePreviewInvitationMutation,
} from '../../api/staff.ts';
import {
  Card,
  Fact,
  PasswordField,
  SubmitButton,
  TextField,
  useForm,
} from '../../components/index.ts';
import { NewPasswordCard } from './NewPassword.tsx';
import { useLeaveSignedIn } from './useLeaveSignedIn.ts';
import { WelcomeFrame } from './WelcomeFrame.tsx';

export type InvitationParams = Partial<InvitationCode> | undefined;
type Opened = InvitationCode & InvitationPreview;

function CodeCard({
  linked,
  onOpened,
}: {
  linked: string;
  onOpened: (invitation: Opened) => void;
}): ReactElement {
  const { t } = useTranslation();
  const [preview] = usePreviewInvitationMutation();
  const form = useForm({
    schema: invitationCodeSchema,
    draft: { code: linked },
    onSubmit: async code =>
      onOpened({ ...code, ...(await preview(code).unwrap()) }),
  });
  const open = useEffectEvent(form.submit);
  useEffect(() => {
    if (linked) open();
  }, [linked]);
  return (
    <Card>
      <TextField
        form={form}
        name="code"
        label={t('accounts.invitation.code')}
        placeholder="XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} submitLabel={t('accounts.continue')} />
    </Card>
  );
}

function OwnPasswordCard({
  onGiven,
}: {
  onGiven: (password: string) => Promise<void>;
}): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    schema: loginSchema.pick(['password']),
    draft: { password: '' },
    onSubmit: ({ password }) => onGiven(password),
  });
  return (
    <Card>
      <PasswordField
        form={form}
        name="password"
        label={t('accounts.password')}
        hint={t('accounts.invitation.forgotHint')}
        autoComplete="current-password"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} submitLabel={t('accounts.invitation.accept')} />
    </Card>
  );
}

export function InvitationScreen({
  route,
}: {
  route: { params?: InvitationParams };
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [accept] = useAcceptInvitationMutation();
  const leaveSignedIn = useLeaveSignedIn();
  const [invitation, setInvitation] = useState<Opened>();
  const leave = (): void => navigation.goBack();

  if (!invitation)
    return (
      <WelcomeFrame
        title={t('accounts.invitation.title')}
        hint={t('accounts.invitation.hint')}
        onBack={leave}
      >
        <CodeCard linked={route.params?.code ?? ''} onOpened={setInvitation} />
      </WelcomeFrame>
    );

  const { code, centre_name: centre, email, role, has_password } = invitation;
  async function join(password: string): Promise<void> {
    await accept({ code, password }).unwrap();
    leaveSignedIn(
      { email, password },
      t('accounts.invitation.joined', { centre }),
    );
  }
  return (
    <WelcomeFrame
      title={t('accounts.invitation.join', { centre })}
      hint={t(`accounts.invitation.${has_password ? 'knownHint' : 'newHint'}`)}
      onBack={leave}
    >
      <Card>
        <Fact label={t('accounts.email')} value={email} />
        <Fact label={t('staff.role')} value={t(`common.roles.${role}`)} />
      </Card>
      {has_password ? (
        <OwnPasswordCard onGiven={join} />
      ) : (
        <NewPasswordCard
          submitLabel={t('accounts.invitation.accept')}
          onChosen={join}
        />
      )}
    </WelcomeFrame>
  );
}
