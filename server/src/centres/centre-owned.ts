import { getTableName } from 'drizzle-orm';
import {
  bigint,
  foreignKey,
  unique,
  uuid,
  type ForeignKeyBuilder,
  type PgColumn,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns.ts';
import { currentCentreOnly } from '../platform/database/row-security.ts';
import { centres, memberships } from './centres.tables.ts';

interface OwnedTable {
  id: PgColumn;
  centre_id: PgColumn;
}

/** The first columns of every centre-owned table. */
export const ownedColumns = {
  id: uuid().primaryKey().defaultRandom(),
  centre_id: uuid()
    .notNull()
    .references(() => centres.id),
};

/** The columns of `BedsideTimes`. */
export const bedsideColumns = {
  acted_at: instant().notNull(),
  synced_at: instant().notNull(),
  clock_offset_ms: bigint({ mode: 'number' }).notNull().default(0),
};

/** Row security, and the key that other tables' references use. */
export function ownedByCentre(table: OwnedTable): PgTableExtraConfigValue[] {
  return [
    currentCentreOnly(table.centre_id),
    unique().on(table.centre_id, table.id),
  ];
}

/** A reference that includes the centre, so that it cannot point into another. */
export function refersTo(
  table: Pick<OwnedTable, 'centre_id'>,
  column: PgColumn,
  target: OwnedTable,
): ForeignKeyBuilder {
  return foreignKey({
    name: `${getTableName(column.table)}_${column.name}_fk`,
    columns: [table.centre_id, column],
    foreignColumns: [target.centre_id, target.id],
  });
}

export function refersToMember(
  table: Pick<OwnedTable, 'centre_id'>,
  column: PgColumn,
): ForeignKeyBuilder {
  return refersTo(table, column, {
    centre_id: memberships.centre_id,
    id: memberships.user_id,
  });
}
