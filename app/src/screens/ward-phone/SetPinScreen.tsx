import { newPinSchema, PIN_LENGTH } from '@santun/domain/ward-phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  FormScreen,
  PasswordField,
  toast,
  useForm,
} from '../../components/index.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { useMember } from '../../redux/hooks.ts';
import { setPin } from '../../redux/wardPhone.ts';

const DIGITS = {
  inputMode: 'numeric',
  maxLength: PIN_LENGTH,
  autoComplete: 'off',
} as const;

export function SetPinScreen({
  navigation,
}: RouteProps<'SetPin'>): ReactElement {
  const { t } = useTranslation();
  const { email } = useMember().user;
  const form = useForm({
    schema: newPinSchema,
    draft: { pin: '', repeated_pin: '', password: '' },
    async onSubmit({ password, pin }) {
      await setPin({ email, password }, pin);
      toast(t('wardPhone.pinSaved'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} title={t('wardPhone.yourPin')}>
      <Card>
        <PasswordField
          {...DIGITS}
          form={form}
          name="pin"
          label={t('wardPhone.newPin')}
          hint={t('wardPhone.newPinHint')}
        />
        <PasswordField
          {...DIGITS}
          form={form}
          name="repeated_pin"
          label={t('wardPhone.repeatPin')}
        />
        <PasswordField
          form={form}
          name="password"
          label={t('accounts.password')}
          hint={t('wardPhone.passwordHint')}
          autoComplete="off"
          onSubmitEditing={form.submit}
        />
      </Card>
    </FormScreen>
  );
}
