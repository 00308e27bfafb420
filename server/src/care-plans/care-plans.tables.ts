import { GOAL_OUTCOMES, type Repeat } from '@santun/domain/care-plans';
import {
  bigserial,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  bedsideColumns,
  ownedByCentre,
  ownedColumns,
  refersTo,
  refersToMember,
} from '../centres/centre-owned.ts';
import { instant } from '../platform/database/columns.ts';
import { residents } from '../residents/residents.tables.ts';

export const goalOutcome = pgEnum('goal_outcome', GOAL_OUTCOMES);

export const carePlans = pgTable(
  'care_plans',
  {
    ...ownedColumns,
    resident_id: uuid().notNull(),
    /** Goals are listed in the order in which they were set. */
    sequence: bigserial({ mode: 'number' }),
    version: integer().notNull().default(1),
    goal: text().notNull(),
    review_date: date().notNull(),
    outcome: goalOutcome(),
    closed_at: instant(),
  },
  table => [
    ...ownedByCentre(table),
    refersTo(table, table.resident_id, residents),
    index().on(table.centre_id, table.resident_id, table.sequence),
  ],
);

export const careTasks = pgTable(
  'care_tasks',
  {
    ...ownedColumns,
    plan_id: uuid().notNull(),
    position: smallint().notNull(),
    title: text().notNull(),
    /** A task that a nurse takes out keeps its row, and so its last tick. */
    removed: boolean().notNull().default(false),
    repeat: jsonb().$type<Repeat>(),
    /** The day that the tick below is for, if the task repeats. */
    due_on: date(),
    done: boolean().notNull().default(false),
    tick_id: uuid(),
    ticked_by: uuid(),
    ticked_at: instant(),
  },
  table => [
    ...ownedByCentre(table),
    refersTo(table, table.plan_id, carePlans),
    refersToMember(table, table.ticked_by),
    index().on(table.centre_id, table.plan_id),
  ],
);

/** Every tick and untick of a repeating task. The last of a day stands. */
export const careTaskTicks = pgTable(
  'care_task_ticks',
  {
    ...ownedColumns,
    ...bedsideColumns,
    task_id: uuid().notNull(),
    due_on: date().notNull(),
    sequence: bigserial({ mode: 'number' }),
    done: boolean().notNull(),
    author: uuid().notNull(),
  },
  table => [
    ...ownedByCentre(table),
    refersTo(table, table.task_id, careTasks),
    refersToMember(table, table.author),
    index().on(table.centre_id, table.task_id, table.due_on),
  ],
);
