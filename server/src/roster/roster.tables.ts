import { SHIFT_KINDS, type ShiftPresets } from '@santun/domain/roster';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  ownedByCentre,
  ownedColumns,
  refersToMember,
} from '../centres/centre-owned.ts';
import { instant } from '../platform/database/columns.ts';

export const shiftKind = pgEnum('shift_kind', SHIFT_KINDS);

export const shifts = pgTable(
  'shifts',
  {
    ...ownedColumns,
    version: integer().notNull().default(1),
    user_id: uuid().notNull(),
    kind: shiftKind().notNull(),
    day: date().notNull(),
    start: instant().notNull(),
    end: instant().notNull(),
    ward: text().notNull().default(''),
    published: boolean().notNull().default(false),
  },
  table => [
    ...ownedByCentre(table),
    refersToMember(table, table.user_id),
    check('shifts_end_after_start', sql`${table.end} > ${table.start}`),
    index().on(table.centre_id, table.day),
    index().on(table.centre_id, table.user_id, table.day),
  ],
);

/** Published shifts that were removed or given to someone else, which an absence still counts. */
export const vacatedShifts = pgTable(
  'vacated_shifts',
  {
    ...ownedColumns,
    user_id: uuid().notNull(),
    day: date().notNull(),
    vacated_at: instant().notNull(),
  },
  table => [
    ...ownedByCentre(table),
    refersToMember(table, table.user_id),
    index().on(table.centre_id, table.user_id, table.day),
  ],
);

/** A centre has a row once it has changed the defaults. */
export const shiftPresets = pgTable(
  'shift_presets',
  {
    ...ownedColumns,
    presets: jsonb().$type<ShiftPresets>().notNull(),
  },
  table => [...ownedByCentre(table), unique().on(table.centre_id)],
);
