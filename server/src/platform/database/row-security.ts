import { sql } from 'drizzle-orm';
import { pgPolicy, type PgColumn, type PgPolicy } from 'drizzle-orm/pg-core';

/** The sub-select makes PostgreSQL call the function once and use it as an index key. */
export function currentCentreOnly(centreId: PgColumn): PgPolicy {
  return pgPolicy('current_centre_only', {
    using: sql`${centreId} = (select current_centre())`,
  });
}
