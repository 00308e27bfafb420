import { boolean, type InferType, type Schema } from 'yup';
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

export function leftCupboard(status: string, wasDrawn = false): boolean {
  return status === 'given' || (wasDrawn && status !== 'entered_in_error');
}

const givingFields = {
  given_at: instant(),
  units: decimal(0.5, 300, 1),
  site: choice(INJECTION_SITES),
  override_reason: text(300),
};

export const asNeededDoseSchema = record({
  ...bedsideFields,
  ...givingFields,
  reason: text(500),
  quantity: stockQuantity(),
  /** The version of the order that the person went by. */
  order_version: version().notRequired(),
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

function ifGiven<Field extends Schema>(field: Field): Field {
  return field.when('status', ([status], own: Schema) =>
    status === 'given' ? own : (own.strip() as Schema),
  );
}

/** Whatever was typed in a box that the outcome now hides must not block the save. */
export const doseFormSchema = doseReportSchema.shape({
  was_drawn: boolean(),
  given_at: ifGiven(givingFields.given_at),
  units: ifGiven(givingFields.units),
  override_reason: ifGiven(givingFields.override_reason),
  quantity: stockQuantity().when(['status', 'was_drawn'], {
    is: leftCupboard,
    otherwise: quantity => quantity.strip(),
  }),
});

export const effectReportSchema = record({
  ...bedsideFields,
  status: choice(EFFECTS).required(),
  reason: text(500),
});
export type EffectReport = InferType<typeof effectReportSchema>;

export const marQuerySchema = record({ date: day() });
export type MarQuery = InferType<typeof marQuerySchema>;
