import { passwordChangeFormSchema } from '@santun/domain/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangePasswordMutation } from '../../api/accounts.ts';
import {
  Card,
  FormScreen,
  Notice,
  PasswordField,
  toast,
  useForm,
} from '../../components/index.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { NewPasswordFields } from './NewPassword.tsx';

export function ChangePasswordScreen({
  navigation,
}: RouteProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({
    schema: passwordChangeFormSchema,
    draft: { current_password: '', new_password: '', repeated_password: '' },
    async onSubmit(change) {
      await changePassword(change).unwrap();
      toast(t('accounts.passwordChanged'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} title={t('accounts.changePassword')}>
      <Card>
        <PasswordField
          form={form}
          name="current_password"
          label={t('accounts.currentPassword')}
          autoComplete="current-password"
          onSubmitEditing={() => form.setFocus('new_password')}
        />
        <NewPasswordFields form={form} name="new_password" />
      </Card>
      <Notice tone="neutral" text={t('accounts.endsOtherSignIns')} />
    </FormScreen>
  );
}
