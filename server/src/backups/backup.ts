import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import type { Connection, Driver } from '../platform/database/driver.ts';
import { rowsOf } from '../platform/database/queries.ts';
import { OperatorError } from '../platform/settings.ts';
import {
  BACKUP_FORMAT,
  migrationCount,
  tableNames,
  type BackupHeader,
  type LineKind,
  type SequenceValue,
} from './format.ts';

const line = (kind: LineKind, value: unknown): string =>
  `${kind} ${JSON.stringify(value)}\n`;

/** A table that holds files is read one row at a time, as each can be megabytes. */
async function batchSize(owner: Connection, table: string): Promise<number> {
  const binary = await rowsOf(
    owner,
    sql`select from pg_attribute where attrelid = quote_ident(${table})::regclass and atttypid = 'bytea'::regtype`,
  );
  return binary.length > 0 ? 1 : 1000;
}

async function* linesOf(owner: Connection): AsyncGenerator<string> {
  const migrations = await migrationCount(owner);
  if (migrations === 0)
    throw new OperatorError(
      'Santun has never run on this database. Set DATA_DIR or DATABASE_URL as for the server.',
    );
  yield line('santun', {
    format: BACKUP_FORMAT,
    migrations,
  } satisfies BackupHeader);
  let rows = 0;
  for (const table of await tableNames(owner)) {
    yield line('table', table);
    const fetchBatch = sql.raw(
      `fetch ${await batchSize(owner, table)} from backup_rows`,
    );
    // The JSON stays text throughout, so that no decimal passes through a float.
    await owner.db.execute(
      sql`declare backup_rows cursor for select to_jsonb(stored.*)::text as json from ${sql.identifier(table)} stored`,
    );
    for (
      let batch;
      (batch = await rowsOf<{ json: string }>(owner, fetchBatch)).length > 0;
      rows += batch.length
    ) {
      yield batch.map(({ json }) => `row ${json}\n`).join('');
    }
    await owner.run('CLOSE backup_rows');
  }
  const sequences = sql`select sequencename as name, last_value::text as value from pg_sequences where schemaname = 'public' and last_value is not null`;
  for (const sequence of await rowsOf<SequenceValue>(owner, sequences))
    yield line('sequence', sequence);
  yield line('end', { rows });
}

/** Writes the whole database as it was at one moment. */
export function writeBackup(
  driver: Driver,
  destination: Writable,
): Promise<void> {
  return driver.withOwner(async owner => {
    // With row security off, an account that it would bind fails instead of saving empty tables.
    await owner.run(
      `BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY;
      SET LOCAL row_security = off; SET LOCAL TIME ZONE 'UTC'`,
    );
    try {
      await pipeline(linesOf(owner), createGzip(), destination);
    } finally {
      await owner.run('ROLLBACK');
    }
  });
}
