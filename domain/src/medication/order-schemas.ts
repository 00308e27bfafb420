import { isPlainObject, uniq } from 'es-toolkit';
import { array, boolean, type InferType, type Schema } from 'yup';
import {
  choice,
  day,
  decimal,
  integer,
  record,
  text,
  timeOfDay,
  uuid,
  version,
} from '../core/index.ts';
import { message } from '../text/index.ts';
import { weeklyDrugInDoubt } from './cautions.ts';
import { GIVERS, PATTERNS, type Pattern, type Prescription } from './order.ts';
import { STOCK_UNITS, stockLevel, stockQuantity } from './stock.ts';

export const MOST_TIMES = 12;
const MOST_INGREDIENTS = 10;

/** Needed by these patterns, and dropped from an order of any other. */
function onlyFor<Field extends Schema>(
  patterns: Pattern[],
  field: Field,
): Field {
  return field.when('pattern', ([pattern]: Pattern[], own: Schema) =>
    pattern && patterns.includes(pattern)
      ? (own.required() as Schema)
      : (own.strip() as Schema),
  );
}

/** A program may leave the pattern out, since the other fields tell it. */
function withPattern(input: unknown): unknown {
  if (!isPlainObject(input) || input.pattern) return input;
  if (input.weekdays) return { ...input, pattern: 'weekdays' };
  return { ...input, pattern: input.every_days == null ? 'daily' : 'interval' };
}

export const orderSchema = record({
  drug: text(150).required(),
  dose: text(80).required(),
  route: text(40).required(),
  instructions: text(300),
  ingredients: array(text(80).required()).max(MOST_INGREDIENTS),
  administered_by: choice(GIVERS),
  pattern: choice(PATTERNS),
  times: onlyFor(
    ['daily', 'weekdays', 'interval', 'once'],
    array(timeOfDay().required())
      .min(1)
      .max(MOST_TIMES)
      .when('pattern', { is: 'once', then: times => times.max(1) })
      .test(
        'distinct',
        message('medication.repeatedTime'),
        times => !times || uniq(times).length === times.length,
      ),
  ),
  start: day().required(),
  end: day()
    .when('pattern', { is: 'once', then: end => end.strip() })
    .test(
      'order',
      message('core.endsBeforeStart'),
      (end, { parent }) =>
        !end || end >= ((parent as { start?: string }).start ?? ''),
    ),
  weekdays: onlyFor(
    ['weekdays'],
    array(integer(1, 7).required()).min(1).max(7).nullable(),
  ),
  every_days: onlyFor(['interval'], integer(2, 366)),
  indication: onlyFor(['as_needed'], text(150)),
  min_gap_hours: onlyFor(['as_needed'], decimal(0, 168, 2)),
  max_per_day: onlyFor(['as_needed'], integer(1, 24)),
  stock_unit: choice(STOCK_UNITS).nullable(),
  dose_quantity: stockQuantity().when('stock_unit', ([unit], quantity) =>
    unit ? quantity.required() : quantity,
  ),
  /** What is in the cupboard as the order goes on the register. */
  opening_quantity: stockLevel(),
  override_reason: text(300),
}).transform(withPattern);
export type OrderFields = InferType<typeof orderSchema>;

/** Needed while the form's switch for the register is on, and dropped while it is off. */
function ifControlled<Field extends Schema>(field: Field): Field {
  return field.when('is_controlled', ([isOn], own: Schema) =>
    isOn ? (own.required() as Schema) : (own.strip() as Schema),
  );
}

/** The form also has the nurse confirm a weekly medicine that is ordered more often. */
export const confirmedOrderSchema = orderSchema
  .shape({
    is_rhythm_confirmed: boolean(),
    is_controlled: boolean(),
    stock_unit: ifControlled(choice(STOCK_UNITS)),
    dose_quantity: ifControlled(stockQuantity()),
    opening_quantity: ifControlled(stockLevel()),
  })
  .test(
    'rhythm',
    message('medication.confirmRhythm'),
    fields =>
      fields.is_rhythm_confirmed || !weeklyDrugInDoubt(prescriptionOf(fields)),
  );

export const newOrderSchema = orderSchema.shape({ id: uuid() });
export type NewOrder = InferType<typeof newOrderSchema>;

export const orderChangeSchema = orderSchema.shape({ version: version() });
export type OrderChange = InferType<typeof orderChangeSchema>;

/** Stopping an order, or overriding its allergy match. */
export const orderDecisionSchema = record({
  version: version(),
  reason: text(300).required(),
});
export type OrderDecision = InferType<typeof orderDecisionSchema>;

export function prescriptionOf(fields: OrderFields): Prescription {
  const { drug, dose, route, start, pattern = 'daily' } = fields;
  return {
    drug,
    dose,
    route,
    instructions: fields.instructions ?? '',
    ingredients: uniq(fields.ingredients ?? []),
    administered_by: fields.administered_by ?? 'staff',
    pattern,
    times: [...(fields.times ?? [])].sort(),
    start,
    end: pattern === 'once' ? start : (fields.end ?? null),
    weekdays: fields.weekdays ? uniq(fields.weekdays).sort() : null,
    every_days: fields.every_days ?? null,
    indication: fields.indication ?? null,
    min_gap_hours: fields.min_gap_hours ?? null,
    max_per_day: fields.max_per_day ?? null,
    stock_unit: fields.stock_unit ?? null,
    dose_quantity: (fields.stock_unit && fields.dose_quantity) ?? null,
  };
}
