import { ROLES } from '@santun/domain/access';
import type { StateCode } from '@santun/domain/centres';
import { DEFAULT_TIMEZONE } from '@santun/domain/time';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/accounts.tables.ts';
import { instant } from '../platform/database/columns.ts';
import { currentCentreOnly } from '../platform/database/row-security.ts';

export const centres = pgTable(
  'centres',
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    state: text().$type<StateCode>().notNull(),
    timezone: text().notNull().default(DEFAULT_TIMEZONE),
    created_at: instant().notNull(),
    version: integer().notNull().default(1),
  },
  table => [currentCentreOnly(table.id)],
);

export const staffRole = pgEnum('staff_role', ROLES);

export const memberships = pgTable(
  'memberships',
  {
    centre_id: uuid()
      .notNull()
      .references(() => centres.id),
    user_id: uuid()
      .notNull()
      .references(() => users.id),
    role: staffRole().notNull(),
    staff_no: text().notNull().default(''),
    /** Leave entitlements grow with the years since. */
    joined_on: date().notNull(),
    /** A former member keeps their row, and so their name on their records. */
    active: boolean().notNull().default(true),
    version: integer().notNull().default(1),
  },
  table => [
    primaryKey({ columns: [table.centre_id, table.user_id] }),
    index().on(table.user_id),
    uniqueIndex('memberships_staff_no_unique')
      .on(table.centre_id, sql`upper(${table.staff_no})`)
      .where(sql`${table.staff_no} <> ''`),
    currentCentreOnly(table.centre_id),
  ],
);
