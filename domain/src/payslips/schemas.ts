import { array, type InferType } from 'yup';
import {
  day,
  pageQuerySchema,
  record,
  text,
  uuid,
  version,
} from '../core/index.ts';
import { fileId } from '../files/index.ts';

export const MAX_UNCONFIRMED_PAYSLIPS = 1000;

export const newPayslipSchema = record({
  id: uuid(),
  /** Any day of the month. */
  month: day().required(),
  file_path: fileId().required(),
  file_name: text(255),
  /** Without it, the staff number in the file's name says whose it is. */
  user_id: uuid(),
});
export type NewPayslip = InferType<typeof newPayslipSchema>;

export const payslipAssignmentSchema = record({
  version: version(),
  user_id: uuid().required(),
});
export type PayslipAssignment = InferType<typeof payslipAssignmentSchema>;

/** Names each file with its version, so that only what the person checked is published. */
export const publicationSchema = record({
  payslips: array(
    record({ id: uuid().required(), version: version() }).required(),
  )
    .required()
    .min(1)
    .max(MAX_UNCONFIRMED_PAYSLIPS),
});
export type Publication = InferType<typeof publicationSchema>;

export const payslipMonthQuerySchema = pageQuerySchema.shape({
  month: day().required(),
});
export type PayslipMonthQuery = InferType<typeof payslipMonthQuerySchema>;
