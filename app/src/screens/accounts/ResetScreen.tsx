import { resetRequestSchema, type ResetGrant } from '@santun/domain/accounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useCompleteResetMutation,
  useSendResetCodeMutation,
} from '../../api/accounts.ts';
import { useServerInfoQuery } from '../../api/installation.ts';
import {
  Card,
  EmailField,
  Loaded,
  SubmitButton,
  useForm,
} from '../../components/index.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { DeadEnd } from './DeadEnd.tsx';
import { NewPasswordCard } from './NewPassword.tsx';
import { ResetCodeCard } from './ResetCodeCard.tsx';
import { useLeaveSignedIn } from './useLeaveSignedIn.ts';
import { WelcomeFrame } from './WelcomeFrame.tsx';

type Step =
  | { name: 'address' }
  | { name: 'code'; sentAtMs: number }
  | { name: 'password'; grant: ResetGrant };

function AddressCard({
  email,
  onSend,
}: {
  email: string;
  onSend: (email: string) => Promise<void>;
}): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    schema: resetRequestSchema,
    draft: { email },
    onSubmit: request => onSend(request.email),
  });
  return (
    <Card>
      <EmailField
        form={form}
        name="email"
        label={t('accounts.email')}
        autoComplete="username"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} submitLabel={t('accounts.reset.send')} />
    </Card>
  );
}

export function ResetScreen({
  navigation,
}: RouteProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation();
  const server = useServerInfoQuery();
  const [requestCode] = useSendResetCodeMutation();
  const [complete] = useCompleteResetMutation();
  const leaveSignedIn = useLeaveSignedIn();
  const [email, setEmail] = useState('');
  const [step, setStep] = useState<Step>({ name: 'address' });
  const startAgain = (): void => setStep({ name: 'address' });

  async function sendCode(address: string): Promise<void> {
    await requestCode({ email: address }).unwrap();
    setEmail(address);
    setStep({ name: 'code', sentAtMs: Date.now() });
  }

  if (step.name === 'code')
    return (
      <WelcomeFrame
        title={t('accounts.reset.check')}
        hint={t('accounts.reset.checkHint', { email })}
        onBack={startAgain}
      >
        <ResetCodeCard
          key={step.sentAtMs}
          email={email}
          sentAtMs={step.sentAtMs}
          onResend={() => sendCode(email)}
          onVerified={grant => setStep({ name: 'password', grant })}
        />
      </WelcomeFrame>
    );
  if (step.name === 'password')
    return (
      <WelcomeFrame
        title={t('accounts.reset.choose')}
        hint={t('accounts.endsOtherSignIns')}
        onBack={startAgain}
      >
        <NewPasswordCard
          submitLabel={t('accounts.saveAndSignIn')}
          onChosen={async password => {
            await complete({ ...step.grant, new_password: password }).unwrap();
            leaveSignedIn({ email, password }, t('accounts.passwordChanged'));
          }}
        />
      </WelcomeFrame>
    );

  const title = t('accounts.reset.title');
  return (
    <Loaded reading={server} screenTitle={title}>
      {({ sends_mail }) =>
        sends_mail ? (
          <WelcomeFrame
            title={title}
            hint={t('accounts.reset.hint')}
            onBack={() => navigation.goBack()}
          >
            <AddressCard email={email} onSend={sendCode} />
          </WelcomeFrame>
        ) : (
          <DeadEnd title={title} hint={t('accounts.reset.noMail')} />
        )
      }
    </Loaded>
  );
}
