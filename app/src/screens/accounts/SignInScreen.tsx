import { loginSchema } from '@santun/domain/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  EmailField,
  PasswordField,
  SubmitButton,
  useForm,
} from '../../components/index.ts';
import { signIn } from '../../redux/account.ts';
import { WelcomeFrame } from './WelcomeFrame.tsx';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    schema: loginSchema,
    draft: { email: '', password: '' },
    onSubmit: signIn,
  });
  return (
    <WelcomeFrame title={t('accounts.welcome')} hint={t('accounts.signInHint')}>
      <Card>
        <EmailField
          form={form}
          name="email"
          label={t('accounts.email')}
          autoComplete="username"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          form={form}
          name="password"
          label={t('accounts.password')}
          autoComplete="current-password"
          onSubmitEditing={form.submit}
        />
        <SubmitButton form={form} submitLabel={t('accounts.signIn')} />
      </Card>
    </WelcomeFrame>
  );
}
