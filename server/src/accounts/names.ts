import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { users } from './accounts.tables.ts';

/** A person's name, to select beside the column that holds their id. */
export function nameOf<Name extends string | null = string>(
  userId: SQLWrapper | string,
): SQL<Name> {
  // Nested, because Drizzle drops the table's name from top-level columns.
  return sql<Name>`(${sql`select named.full_name from ${users} named where named.id = ${userId}`})`;
}
