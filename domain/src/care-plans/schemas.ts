import { array, boolean, type InferType } from 'yup';
import {
  bedsideFields,
  choice,
  day,
  record,
  text,
  uuid,
  version,
} from '../core/index.ts';
import { orderSchema } from '../medication/index.ts';
import { GOAL_OUTCOMES } from './plan.ts';
import { REPEAT_PATTERNS } from './repeats.ts';

export const MOST_TASKS = 30;

const repeatSchema = orderSchema
  .pick(['pattern', 'weekdays', 'every_days'])
  .shape({
    pattern: choice(REPEAT_PATTERNS).required(),
    start: day().when('pattern', {
      is: 'interval',
      otherwise: start => start.strip(),
    }),
  })
  .transform((repeat: { pattern?: unknown } | null) =>
    repeat?.pattern === 'once' ? null : repeat,
  );

/** A task with an id is one that the goal already has. */
const taskSchema = record({
  id: uuid(),
  title: text(200).required(),
  /** Left out, it stays as it is. */
  repeat: repeatSchema.nullable().optional().default(undefined),
});

export const carePlanSchema = record({
  goal: text(500).required(),
  review_date: day().required(),
  tasks: array(taskSchema.required()).max(MOST_TASKS),
});
export type CarePlanFields = InferType<typeof carePlanSchema>;

export const newCarePlanSchema = carePlanSchema.shape({ id: uuid() });
export type NewCarePlan = InferType<typeof newCarePlanSchema>;

export const goalClosingSchema = record({
  outcome: choice(GOAL_OUTCOMES).required(),
});

const editOnly = record({
  version: version(),
  /** An outcome closes the goal, and null opens it again. */
  outcome: choice(GOAL_OUTCOMES).nullable(),
});
export const carePlanEditSchema = carePlanSchema
  .partial()
  .shape(editOnly.fields);
export type CarePlanEdit = Partial<CarePlanFields> & InferType<typeof editOnly>;

export const tickSchema = record({
  ...bedsideFields,
  done: boolean().required(),
  /** The day of a repeating task. With none, the one that was due when its author acted. */
  due_on: day(),
  /** The task's `tick_id`, as its author saw it. */
  previous_id: uuid(),
});
export type Tick = InferType<typeof tickSchema>;

export const tickQuerySchema = record({ from: day() });
export type TickQuery = InferType<typeof tickQuerySchema>;
