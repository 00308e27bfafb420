import { getTableColumns, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { mapValues, pickBy } from 'es-toolkit';
import type { Transaction } from './scope.ts';

/** Sends the rows as one JSON parameter, which is far quicker than a parameter for each value. */
export async function insertAll<Table extends PgTable>(
  { db }: Transaction,
  table: Table,
  rows: (Table['$inferInsert'] & Record<string, unknown>)[],
): Promise<void> {
  if (rows.length === 0) return;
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
  await db.execute(sql`
    insert into ${table} (${names})
    select ${names}
    from json_populate_recordset(null::${table}, ${JSON.stringify(values)})`);
}
