import { string, type InferType } from 'yup';
import { STATES } from '../centres/index.ts';
import { choice, email, record, text } from '../core/index.ts';

export const MIN_PASSWORD_LENGTH = 8;

// Passwords are taken exactly as typed, so they are not trimmed like other text.
const password = string().max(200);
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
