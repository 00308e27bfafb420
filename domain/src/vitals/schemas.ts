import { boolean, type InferType } from 'yup';
import { amendmentSchema, reasonSchema } from '../amendments/index.ts';
import {
  bedsideFields,
  choice,
  decimal,
  instant,
  integer,
  pageQuerySchema,
  record,
} from '../core/index.ts';
import { message } from '../text/index.ts';
import {
  CONSCIOUSNESS_LEVELS,
  MEASURES,
  SIGNS,
  type Observations,
} from './reading.ts';

export const observationFields = {
  systolic: integer(50, 260).default(null),
  diastolic: integer(30, 160)
    .default(null)
    .test('below', message('vitals.diastolicTooHigh'), (value, { parent }) => {
      const systolic = (parent as Partial<Observations> | undefined)?.systolic;
      return !value || !systolic || value < systolic;
    }),
  spo2: integer(50, 100).default(null),
  temp_c: decimal(30, 44, 2).default(null),
  pulse: integer(20, 250).default(null),
  glucose_mmol: decimal(1, 40, 2).default(null),
  resp_rate: integer(4, 60).default(null),
  on_oxygen: boolean()
    .transform((value: unknown) => (value === '' ? null : value))
    .nullable()
    .default(null),
  consciousness: choice(CONSCIOUSNESS_LEVELS).nullable().default(null),
};

/** With no `taken_at`, a reading was taken when it was recorded. */
export const readingSchema = record({
  ...observationFields,
  taken_at: instant(),
}).test('measured', message('vitals.noMeasure'), reading =>
  MEASURES.some(measure => reading[measure] !== null),
);
export type ReadingFields = InferType<typeof readingSchema>;

export const newReadingSchema = readingSchema.shape(bedsideFields);
export type NewReading = InferType<typeof newReadingSchema>;

export const correctedReadingSchema = readingSchema.concat(reasonSchema).shape({
  taken_at: instant().required(),
});

export const readingCorrectionSchema =
  correctedReadingSchema.concat(amendmentSchema);
export type ReadingCorrection = InferType<typeof readingCorrectionSchema>;

export const readingsQuerySchema = pageQuerySchema.shape({
  limit: integer(1, 100),
});
export type ReadingsQuery = InferType<typeof readingsQuerySchema>;

export const LONGEST_TREND_DAYS = 365;

export const trendQuerySchema = record({
  sign: choice(SIGNS).required(),
  days: integer(1, LONGEST_TREND_DAYS).required(),
});
export type TrendQuery = InferType<typeof trendQuerySchema>;
