import { sql } from 'drizzle-orm';
import type { Connection } from '../platform/database/driver.ts';
import { found, rowsOf } from '../platform/database/queries.ts';

/**
 * A backup is gzipped lines, each a word, a space and JSON:
 *
 *     santun {"format":1,"migrations":12}
 *     table "residents"
 *     row {"id":…}
 *     sequence {"name":…,"value":…}
 *     end {"rows":1}
 */
export type LineKind = 'santun' | 'table' | 'row' | 'sequence' | 'end';

export const BACKUP_FORMAT = 1;

export interface BackupHeader {
  format: number;
  /** How many migrations the database had been through. */
  migrations: number;
}

export interface SequenceValue {
  name: string;
  value: string;
}

export async function tableNames(owner: Connection): Promise<string[]> {
  const tables = await rowsOf<{ name: string }>(
    owner,
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  return tables.map(({ name }) => name);
}

export async function migrationCount(owner: Connection): Promise<number> {
  const journals = sql`select from pg_tables where schemaname = 'drizzle'`;
  if ((await rowsOf(owner, journals)).length === 0) return 0;
  return found(
    await rowsOf<{ count: number }>(
      owner,
      sql`select count(*)::int from drizzle.__drizzle_migrations`,
    ),
  ).count;
}
