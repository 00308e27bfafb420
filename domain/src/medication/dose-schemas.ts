import { boolean, type InferType } from 'yup';
import {
  bedsideFields,
  choice,
  day,
  decimal,
  instant,
  record,
  text,
  uuid,
  version,
} from '../core/index.ts';
import { message } from '../text/index.ts';
import { DOSE_OUTCOMES, EFFECTS, INJECTION_SITES } from './dose.ts';
import { stockQuantity } from './stock.ts';

const REPORTED = [...DOSE_OUTCOMES, 'entered_in_error'] as const;

export function alwaysNeedsReason(status: string): boolean {
  return ['refused', 'held', 'entered_in_error'].includes(status);
}

export const asNeededDoseSchema = record({
  ...bedsideFields,
  given_at: instant(),
  reason: text(500),
  units: decimal(0.5, 300, 1),
  site: choice(INJECTION_SITES),
  quantity: stockQuantity(),
  /** The version of the order that the person went by. */
  order_version: version().notRequired(),
  override_reason: text(300),
  /** The allergy text that `override_reason` answers. */
  allergies_seen: text(1000),
});
export type AsNeededDose = InferType<typeof asNeededDoseSchema>;

export const doseReportSchema = asNeededDoseSchema.shape({
  status: choice(REPORTED).required(),
  reason: text(500).when('status', {
    is: alwaysNeedsReason,
    then: reason => reason.required(message('medication.reasonNeeded')),
  }),
  version: version().notRequired(),
  /** The record being amended. Offline, where versions are unknown, it takes their place. */
  amends: uuid(),
});
export type DoseReport = InferType<typeof doseReportSchema>;

export const doseFormSchema = doseReportSchema.shape({ was_drawn: boolean() });

export const effectReportSchema = record({
  ...bedsideFields,
  status: choice(EFFECTS).required(message('core.choose')),
  reason: text(500),
});
export type EffectReport = InferType<typeof effectReportSchema>;

export const marQuerySchema = record({ date: day() });
export type MarQuery = InferType<typeof marQuerySchema>;
