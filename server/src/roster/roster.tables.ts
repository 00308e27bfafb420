import { SHIFT_KINDS } from '@santun/domain/roster';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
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
    /** The centre's day on which it starts. */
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
