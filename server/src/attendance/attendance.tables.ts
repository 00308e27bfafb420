import { isNull, sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  ownedByCentre,
  ownedColumns,
  refersToMember,
} from '../centres/centre-owned.ts';
import { instant } from '../platform/database/columns.ts';

export const attendance = pgTable(
  'attendance',
  {
    ...ownedColumns,
    version: integer().notNull().default(1),
    user_id: uuid().notNull(),
    day: date().notNull(),
    clock_in: instant().notNull(),
    clock_out: instant(),
    /** The id of the write that closed it, by which a repeat finds it. */
    clock_out_id: uuid(),
    offline: boolean().notNull().default(false),
    clock_out_offline: boolean().notNull().default(false),
    clock_offset_ms: bigint({ mode: 'number' }).notNull().default(0),
    overran: boolean().notNull().default(false),
    voided: boolean().notNull().default(false),
    corrected_by: uuid(),
    correction_reason: text(),
  },
  table => [
    ...ownedByCentre(table),
    refersToMember(table, table.user_id),
    refersToMember(table, table.corrected_by),
    check(
      'attendance_out_after_in',
      sql`${table.clock_out} >= ${table.clock_in}`,
    ),
    // Without the centre, so that it holds across all of them.
    uniqueIndex('attendance_one_open')
      .on(table.user_id)
      .where(isNull(table.clock_out)),
    index('attendance_unsettled')
      .on(table.centre_id, table.clock_in)
      .where(sql`${table.clock_out} is null or ${table.overran}`),
    index().on(table.centre_id, table.day),
    index().on(table.centre_id, table.user_id, table.day),
  ],
);
