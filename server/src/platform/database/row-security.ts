import { sql } from 'drizzle-orm';
import { pgPolicy, type PgColumn, type PgPolicy } from 'drizzle-orm/pg-core';
import { DatabaseUnavailable } from './driver.ts';

/** The sub-select makes PostgreSQL call the function once and use it as an index key. */
export function currentCentreOnly(centreId: PgColumn): PgPolicy {
  return pgPolicy('current_centre_only', {
    using: sql`${centreId} = (select current_centre())`,
  });
}

/** Asked on entering a centre, since a role can be altered while the server runs. */
export const rowSecurityBinds = sql<boolean>`row_security_active('residents'::regclass)`;

export class RowSecurityBypassed extends DatabaseUnavailable {}
