import type { Amendment } from '@santun/domain/amendments';
import {
  bigserial,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  bedsideColumns,
  ownedByCentre,
  ownedColumns,
  refersToMember,
} from '../centres/centre-owned.ts';

/** The first columns of a table whose rows can be amended. */
export const amendableColumns = {
  ...ownedColumns,
  ...bedsideColumns,
  resident_id: uuid().notNull(),
  /** The order of arrival, which tells the later of two records with one time. */
  sequence: bigserial({ mode: 'number' }),
  version: integer().notNull().default(1),
  struck: boolean().notNull().default(false),
};

export const amendments = pgTable(
  'amendments',
  {
    ...ownedColumns,
    ...bedsideColumns,
    /** A row of any table with `amendableColumns`. */
    record_id: uuid().notNull(),
    /** The version of the record that this replaced. */
    version: integer().notNull(),
    kind: text().$type<Amendment<object>['kind']>().notNull(),
    reason: text().notNull(),
    author: uuid().notNull(),
    before: jsonb().notNull(),
  },
  table => [
    ...ownedByCentre(table),
    refersToMember(table, table.author),
    unique().on(table.centre_id, table.record_id, table.version),
    index().on(table.centre_id, table.synced_at),
  ],
);
