import {
  type CareKind,
  type CareDetail,
  type Meal,
} from '@santun/domain/daily-care';
import {
  index,
  integer,
  numeric,
  pgTable,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { amendableColumns } from '../amendments/amendments.tables.ts';
import {
  ownedByCentre,
  ownedColumns,
  refersTo,
  refersToMember,
} from '../centres/centre-owned.ts';
import { changedIn, instant } from '../platform/database/columns.ts';
import { residents } from '../residents/residents.tables.ts';

export const careEntries = pgTable(
  'care_entries',
  {
    ...amendableColumns,
    /** Text, because under row security an index cannot be searched by an enum. */
    kind: text().$type<CareKind>().notNull(),
    occurred_at: instant().notNull(),
    meal: text().$type<Meal>(),
    detail: text().$type<CareDetail>(),
    volume_ml: smallint(),
    weight_kg: numeric({ precision: 5, scale: 2, mode: 'number' }),
    remark: text().notNull().default(''),
    author: uuid().notNull(),
    changed_in: changedIn,
  },
  table => [
    ...ownedByCentre(table),
    refersTo(table, table.resident_id, residents),
    refersToMember(table, table.author),
    index('care_entries_by_time_index').on(
      table.centre_id,
      table.resident_id,
      table.occurred_at,
      table.sequence,
    ),
    index().on(
      table.centre_id,
      table.resident_id,
      table.kind,
      table.occurred_at,
    ),
    index().on(table.centre_id, table.changed_in),
  ],
);

export const careTargets = pgTable(
  'care_targets',
  {
    ...ownedColumns,
    resident_id: uuid().notNull(),
    version: integer().notNull(),
    turn_every_hours: smallint(),
    turning_since: instant(),
    fluid_target_ml: smallint(),
    fluid_limit_ml: smallint(),
    changed_in: changedIn,
  },
  table => [
    ...ownedByCentre(table),
    refersTo(table, table.resident_id, residents),
    unique().on(table.centre_id, table.resident_id),
  ],
);
