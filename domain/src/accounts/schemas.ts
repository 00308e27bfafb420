import { ref, string, type InferType, type StringSchema } from 'yup';
import { STATES } from '../centres/index.ts';
import { choice, email, record, text } from '../core/index.ts';
import { LANGUAGES, message } from '../text/index.ts';

export const MIN_PASSWORD_LENGTH = 8;
export const RESET_CODE_LENGTH = 6;
export const RESET_CODE_MINUTES = 10;

// Passwords are taken exactly as typed, so they are not trimmed like other text.
export const password = string().max(200);
export const newPassword = password.min(MIN_PASSWORD_LENGTH);

export const fullName = text(120).required();

export const setupSchema = record({
  token: text(200).required(),
  centre_name: text(120).required(),
  state: choice(STATES).required(),
  full_name: fullName,
  email: email().required(),
  password: newPassword.required(),
});
export type Setup = InferType<typeof setupSchema>;

export const loginSchema = record({
  email: email().required(),
  password: password.required(),
});
export type Login = InferType<typeof loginSchema>;

export const refreshSchema = record({ refresh_token: text(2000).required() });
export type Refresh = InferType<typeof refreshSchema>;

export const passwordChangeSchema = record({
  current_password: password.required(),
  new_password: newPassword.required(),
});
export type PasswordChange = InferType<typeof passwordChangeSchema>;

export const resetRequestSchema = record({ email: email().required() });
export type ResetRequest = InferType<typeof resetRequestSchema>;

export const resetCodeSchema = resetRequestSchema.shape({
  code: text(20)
    .defined()
    .matches(new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`), {
      message: message('accounts.notResetCode'),
    }),
});
export type ResetCode = InferType<typeof resetCodeSchema>;

export const resetSchema = record({
  reset_token: text(2000).required(),
  new_password: newPassword.required(),
});
export type Reset = InferType<typeof resetSchema>;

export const languageChoiceSchema = record({
  language: choice(LANGUAGES).required(),
});
export type LanguageChoice = InferType<typeof languageChoiceSchema>;

// Forms ask for a new password twice: without mail, only the operator can mend a slip.
const repeatOf = (field: string): StringSchema =>
  string().oneOf([ref(field)], message('accounts.passwordsDiffer'));

export const setupFormSchema = setupSchema.shape({
  repeated_password: repeatOf('password'),
});
export const newPasswordFormSchema = record({
  new_password: newPassword.required(),
  repeated_password: repeatOf('new_password'),
});
export const passwordChangeFormSchema = passwordChangeSchema.shape({
  repeated_password: repeatOf('new_password'),
});
