import {
  MIN_PASSWORD_LENGTH,
  newPasswordFormSchema,
} from '@santun/domain/accounts';
import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  PasswordField,
  SubmitButton,
  useForm,
  type Form,
} from '../../components/index.ts';

export function NewPasswordFields<Draft extends { repeated_password: string }>({
  form,
  name,
}: {
  form: Form<Draft>;
  name: Path<Draft>;
}): ReactElement {
  const { t } = useTranslation();
  const repeat = 'repeated_password' as Path<Draft>;
  return (
    <>
      <PasswordField
        form={form}
        name={name}
        label={t('accounts.newPassword')}
        hint={t('accounts.newPasswordHint', { min: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        onSubmitEditing={() => form.setFocus(repeat)}
      />
      <PasswordField
        form={form}
        name={repeat}
        label={t('accounts.repeatPassword')}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
    </>
  );
}

export function NewPasswordCard({
  submitLabel,
  onChosen,
}: {
  submitLabel: string;
  onChosen: (password: string) => Promise<unknown>;
}): ReactElement {
  const form = useForm({
    schema: newPasswordFormSchema,
    draft: { new_password: '', repeated_password: '' },
    onSubmit: ({ new_password }) => onChosen(new_password),
  });
  return (
    <Card>
      <NewPasswordFields form={form} name="new_password" />
      <SubmitButton form={form} submitLabel={submitLabel} />
    </Card>
  );
}
