import { uniq } from 'es-toolkit';
import type { InferType, Schema } from 'yup';
import { amendmentSchema, reasonSchema } from '../amendments/index.ts';
import {
  bedsideFields,
  choice,
  day,
  decimal,
  instant,
  integer,
  pageQuerySchema,
  record,
  text,
  version,
} from '../core/index.ts';
import { message } from '../text/index.ts';
import {
  CARE_DETAILS,
  CARE_KINDS,
  type CareDetail,
  type CareKind,
} from './entry.ts';
import { MEALS } from './meals.ts';

/** Needed by some kinds, allowed in others, and null in the rest. */
function usedBy<Field extends Schema>(
  needing: CareKind[],
  allowing: CareKind[],
  field: Field,
): Field {
  return field.when('kind', ([kind]: CareKind[], own: Schema) => {
    if (!kind || allowing.includes(kind)) return own;
    return needing.includes(kind)
      ? (own.required() as Schema)
      : own.transform(() => null);
  });
}

function suitsKind(detail: CareDetail | null, kind: unknown): boolean {
  return CARE_KINDS.every(
    name =>
      name !== kind ||
      detail === null ||
      CARE_DETAILS[name].some(known => known === detail),
  );
}

/** With no `occurred_at`, care was given when it was recorded. */
export const careEntrySchema = record({
  kind: choice(CARE_KINDS).required(),
  occurred_at: instant(),
  meal: usedBy(['meal'], ['drink'], choice(MEALS).nullable()).default(null),
  detail: usedBy(
    ['meal', 'output', 'bowels', 'turn', 'bath'],
    ['drink'],
    choice(uniq(Object.values(CARE_DETAILS).flat()))
      .nullable()
      .test('kind', message('core.choose'), (detail, { parent }) =>
        suitsKind(detail ?? null, (parent as { kind?: unknown }).kind),
      ),
  ).default(null),
  volume_ml: usedBy(['drink'], ['output'], integer(1, 3000)).default(null),
  weight_kg: usedBy(['weight'], [], decimal(15, 300, 2)).default(null),
  remark: text(500).default(''),
});
export type CareFields = InferType<typeof careEntrySchema>;

export const newCareEntrySchema = careEntrySchema.shape(bedsideFields);
export type NewCareEntry = InferType<typeof newCareEntrySchema>;

export const correctedCareSchema = careEntrySchema
  .concat(reasonSchema)
  .shape({ occurred_at: instant().required() });

export const careCorrectionSchema = correctedCareSchema.concat(amendmentSchema);
export type CareCorrection = InferType<typeof careCorrectionSchema>;

/** Both days are included. */
export const careQuerySchema = pageQuerySchema.shape({
  from: day(),
  to: day(),
});
export type CareQuery = InferType<typeof careQuerySchema>;

export const careTargetsSchema = record({
  turn_every_hours: integer(1, 12).default(null),
  fluid_target_ml: integer(100, 6000).default(null),
  fluid_limit_ml: integer(100, 6000)
    .default(null)
    .test('above', message('dailyCare.limitTooLow'), (limit, { parent }) => {
      const { fluid_target_ml } = parent as { fluid_target_ml?: number };
      return !limit || !fluid_target_ml || limit >= fluid_target_ml;
    }),
});

export const careTargetsEditSchema = careTargetsSchema.shape({
  version: version(),
});
export type CareTargetsEdit = InferType<typeof careTargetsEditSchema>;
