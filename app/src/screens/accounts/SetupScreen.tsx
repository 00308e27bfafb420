import { setupFormSchema } from '@santun/domain/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetUpMutation } from '../../api/accounts.ts';
import { useServerInfoQuery } from '../../api/installation.ts';
import {
  Card,
  Column,
  EmailField,
  Loaded,
  Section,
  SubmitButton,
  TextField,
  toast,
  useForm,
} from '../../components/index.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { DeadEnd } from './DeadEnd.tsx';
import { LanguageSwitch } from './Language.tsx';
import { NewPasswordFields } from './NewPassword.tsx';
import { StateField } from './StateField.tsx';
import { WelcomeFrame } from './WelcomeFrame.tsx';

export function SetupScreen({
  route,
  navigation,
}: RouteProps<'Setup'>): ReactElement {
  const { t } = useTranslation();
  const token = route.params?.token ?? '';
  const server = useServerInfoQuery();
  const [setUp] = useSetUpMutation();
  const form = useForm({
    schema: setupFormSchema,
    draft: {
      token,
      centre_name: '',
      state: '',
      full_name: '',
      email: '',
      password: '',
      repeated_password: '',
    },
    async onSubmit(setup) {
      await setUp(setup).unwrap();
      toast(t('accounts.setup.done'));
      navigation.goBack();
    },
  });

  if (!server.currentData)
    return (
      <Loaded reading={server} screenTitle={t('accounts.setup.title')}>
        {() => null}
      </Loaded>
    );
  if (!server.currentData.needs_setup)
    return (
      <DeadEnd
        title={t('accounts.setup.already')}
        hint={t('accounts.signInHint')}
      />
    );
  if (!token)
    return (
      <DeadEnd
        title={t('accounts.setup.title')}
        hint={t('accounts.setup.neededHint')}
      />
    );
  return (
    <WelcomeFrame
      title={t('accounts.setup.title')}
      hint={t('accounts.setup.hint')}
    >
      <Column align="center">
        <LanguageSwitch />
      </Column>
      <Section title={t('accounts.setup.centre')}>
        <Card>
          <TextField
            form={form}
            name="centre_name"
            label={t('accounts.centres.name')}
            autoCapitalize="words"
          />
          <StateField form={form} name="state" />
        </Card>
      </Section>
      <Section title={t('accounts.setup.manager')}>
        <Card>
          <TextField
            form={form}
            name="full_name"
            label={t('staff.name')}
            autoCapitalize="words"
            autoComplete="name"
          />
          <EmailField
            form={form}
            name="email"
            label={t('accounts.email')}
            autoComplete="username"
          />
          <NewPasswordFields form={form} name="password" />
        </Card>
        <SubmitButton form={form} submitLabel={t('accounts.setup.submit')} />
      </Section>
    </WelcomeFrame>
  );
}
