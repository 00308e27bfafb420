import { array, type InferType } from 'yup';
import { bedsideFields, choice, day, record, text } from '../core/index.ts';
import { CARE_SHIFT_KINDS } from '../roster/index.ts';

const MOST_MARKS = 4000;

export const handoverKeySchema = record({
  day: day().required(),
  shift: choice(CARE_SHIFT_KINDS).required(),
  ward: text(200).default(''),
});

const remarks = text(5000);
export const remarksSchema = record({ body: remarks.default('') });
/** A handover needs no words, but adding none to it would only give it twice. */
export const addedRemarksSchema = record({ body: remarks.required() });

export const acknowledgementSchema = handoverKeySchema.shape({
  ...bedsideFields,
  seen: array(text(80).required()).max(MOST_MARKS).default([]),
});
export type NewAcknowledgement = InferType<typeof acknowledgementSchema>;

export const newRemarksSchema = acknowledgementSchema.concat(remarksSchema);
export type NewRemarks = InferType<typeof newRemarksSchema>;
