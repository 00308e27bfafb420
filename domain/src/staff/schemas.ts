import { boolean, type InferType } from 'yup';
import { ROLES } from '../access/index.ts';
import { fullName, newPassword, password } from '../accounts/index.ts';
import {
  choice,
  day,
  email,
  record,
  text,
  uuid,
  version,
} from '../core/index.ts';
import { LANGUAGES, message } from '../text/index.ts';

/** Crockford's base 32, which leaves out the letters that look like digits. */
export const INVITATION_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITATION_CODE_LENGTH = 12;

export const staffSchema = record({
  full_name: fullName,
  role: choice(ROLES).required(),
  staff_no: text(30),
  joined_on: day().required(),
});

export const newStaffSchema = staffSchema.shape({
  id: uuid(),
  email: email().required(),
  /** The day on which they join, unless given. */
  joined_on: day(),
  temporary_password: newPassword.transform(
    (typed: unknown) => typed || undefined,
  ),
  /** Of the invitation. */
  language: choice(LANGUAGES),
});
export type NewStaff = InferType<typeof newStaffSchema>;

export const staffEditSchema = staffSchema
  .partial()
  .shape({ active: boolean(), version: version() });
export type StaffEdit = InferType<typeof staffEditSchema>;

export const temporaryPasswordSchema = record({
  temporary_password: newPassword.required(),
});
export type TemporaryPassword = InferType<typeof temporaryPasswordSchema>;

const bareCode = (typed: string): string =>
  typed
    .toUpperCase()
    .replace(/[\s-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

export const invitationCodeSchema = record({
  code: text(40)
    .transform((typed: unknown) =>
      typeof typed === 'string' ? bareCode(typed) : typed,
    )
    .defined()
    .matches(
      new RegExp(`^[${INVITATION_ALPHABET}]{${INVITATION_CODE_LENGTH}}$`),
      { message: message('staff.notCode', { length: INVITATION_CODE_LENGTH }) },
    ),
});
export type InvitationCode = InferType<typeof invitationCodeSchema>;

export const acceptanceSchema = invitationCodeSchema.shape({
  /** The account's own, or the one chosen for a new account. */
  password: password.required(),
});
export type Acceptance = InferType<typeof acceptanceSchema>;

export const firstPasswordSchema = record({ password: newPassword.required() });
