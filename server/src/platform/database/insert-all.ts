import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { mapValues, pickBy } from 'es-toolkit';
import type { Transaction } from './scope.ts';

type Rows<Table extends PgTable> = (Table['$inferInsert'] &
  Record<string, unknown>)[];

/** Sends the rows as one JSON parameter, which is far quicker than a parameter for each value. */
export function insertionOf<Table extends PgTable>(
  table: Table,
  rows: Rows<Table>,
): SQL {
  const columns = pickBy(getTableColumns<PgTable>(table), (_column, name) =>
    rows.some(row => name in row),
  );
  const values = rows.map(row =>
    mapValues(columns, (column, name) => row[name] ?? column?.default),
  );
  const names = sql.join(
    Object.keys(columns).map(name => sql.identifier(name)),
    sql`, `,
  );
  return sql`
    insert into ${table} (${names})
    select ${names}
    from json_populate_recordset(null::${table}, ${JSON.stringify(values)})`;
}

export async function insertAll<Table extends PgTable>(
  { db }: Transaction,
  table: Table,
  rows: Rows<Table>,
): Promise<void> {
  if (rows.length > 0) await db.execute(insertionOf(table, rows));
}
