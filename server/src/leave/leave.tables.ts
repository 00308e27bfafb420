import type { Entitlements, Holiday } from '@santun/domain/leave';
import {
  integer,
  jsonb,
  pgTable,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  ownedByCentre,
  ownedColumns,
  refersToMember,
} from '../centres/centre-owned.ts';

// Each table gets its row at the first edit. Until then the defaults apply, at version 0.

export const leavePolicies = pgTable(
  'leave_policies',
  {
    ...ownedColumns,
    version: integer().notNull(),
    working_week: jsonb().$type<number[]>().notNull(),
    entitlements: jsonb().$type<Entitlements>().notNull(),
  },
  table => [...ownedByCentre(table), unique().on(table.centre_id)],
);

export const holidayLists = pgTable(
  'holiday_lists',
  {
    ...ownedColumns,
    version: integer().notNull(),
    year: smallint().notNull(),
    holidays: jsonb().$type<Holiday[]>().notNull(),
  },
  table => [...ownedByCentre(table), unique().on(table.centre_id, table.year)],
);

export const leaveAdjustments = pgTable(
  'leave_adjustments',
  {
    ...ownedColumns,
    version: integer().notNull(),
    year: smallint().notNull(),
    user_id: uuid().notNull(),
    annual: smallint().notNull(),
    sick: smallint().notNull(),
    reason: text().notNull(),
  },
  table => [
    ...ownedByCentre(table),
    refersToMember(table, table.user_id),
    unique().on(table.centre_id, table.year, table.user_id),
  ],
);
