import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

/** The records after a cursor, in a list that is newest first by `time` and then by arrival. */
export function olderThan(
  table: PgTable & { sequence: PgColumn },
  time: PgColumn,
  cursor: string | Placeholder | undefined,
): SQL | undefined {
  if (!cursor) return undefined;
  return sql`(${time}, ${table.sequence}) < (select seen.${sql.identifier(time.name)}, seen.sequence from ${table} seen where seen.id = ${cursor})`;
}
