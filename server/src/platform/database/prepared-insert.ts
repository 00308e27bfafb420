import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { mapValues, pickBy } from 'es-toolkit';
import { found, prepared } from './queries.ts';
import type { Transaction } from './scope.ts';

/** Inserts one row as `db.insert` would, with a statement that is built and planned once. */
export function preparedInsert<Table extends PgTable, Returned = null>(
  table: Table,
  returned: SQL<Returned> = sql`null`,
): (
  transaction: Transaction,
  row: Table['$inferInsert'] & { id: string },
) => Promise<Returned> {
  // The others, such as a serial number, are the database's to fill.
  const given = pickBy(
    getTableColumns<PgTable>(table),
    column => !column.hasDefault || column.default !== undefined,
  ) as Record<string, PgColumn>;
  const insert = prepared(db =>
    db
      .insert<PgTable>(table)
      // Wrapped, or Drizzle would send a missing decimal as the text "null".
      .values(mapValues(given, (_, name) => sql`${sql.placeholder(name)}`))
      .returning({ returned }),
  );
  return async (transaction, row: Record<string, unknown>) => {
    const values = mapValues(given, (column, name) => {
      const value = row[name] ?? column.default ?? null;
      return value === null ? null : column.mapToDriverValue(value);
    });
    return found(await insert(transaction).execute(values)).returned;
  };
}
