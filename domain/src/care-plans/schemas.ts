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
import { GOAL_OUTCOMES } from './plan.ts';

export const MOST_TASKS = 30;

/** A task with an id is one that the goal already has. */
const taskSchema = record({ id: uuid(), title: text(200).required() });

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
  /** The task's `tick_id`, as its author saw it. */
  previous_id: uuid(),
});
export type Tick = InferType<typeof tickSchema>;
