import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  brotliCompressSync,
  brotliDecompressSync,
  constants,
  gunzipSync,
  gzipSync,
} from 'node:zlib';
import { tableNames } from '@santun/server/backups/format';
import { MIGRATIONS_FOLDER } from '@santun/server/platform/database/driver';
import { rowsOf } from '@santun/server/platform/database/queries';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect } from 'vitest';

const FIXTURES = join(import.meta.dirname, '../fixtures/stored');

// The widest window stores PostgreSQL's three near-identical catalogues once.
const BROTLI = {
  params: {
    [constants.BROTLI_PARAM_QUALITY]: 9,
    [constants.BROTLI_PARAM_LGWIN]: constants.BROTLI_MAX_WINDOW_BITS,
  },
};

/** Each database numbers its own transactions. */
const withoutTransactions = (key: string, value) =>
  ['mark', 'changed_in'].includes(key) ? undefined : value;

export const storedVersions = () => readdirSync(FIXTURES);

/** What one released version left on a server's disk, in a backup and on a phone. */
export function fixtureOf(version: string) {
  const folder = join(FIXTURES, version);
  const [database, phone, expected] = [
    'database.tar.br',
    'phone.json',
    'expected.json.gz',
  ].map(name => join(folder, name));
  return {
    folder,
    backup: join(folder, 'backup.santun'),
    packDatabase(dataDir: string) {
      const tar = execFileSync('tar', ['-cf', '-', '-C', dataDir, 'database'], {
        maxBuffer: Infinity,
      });
      writeFileSync(database, brotliCompressSync(tar, BROTLI));
    },
    unpackDatabase(dataDir: string) {
      const input = brotliDecompressSync(readFileSync(database));
      execFileSync('tar', ['-xf', '-', '-C', dataDir], { input });
    },
    writePhone: stored =>
      writeFileSync(phone, `${JSON.stringify(stored, null, 2)}\n`),
    readPhone: () => JSON.parse(readFileSync(phone, 'utf8')),
    writeExpected: facts =>
      writeFileSync(
        expected,
        gzipSync(JSON.stringify(facts, withoutTransactions)),
      ),
    readExpected: () => JSON.parse(String(gunzipSync(readFileSync(expected)))),
  };
}

export const migrationHashes = () =>
  readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER }).map(
    ({ hash }) => hash,
  );

/** Every row, by table. */
export const rowsIn = driver =>
  driver.withOwner(async owner => {
    await owner.run(`SET TIME ZONE 'UTC'`);
    const tables = {};
    for (const table of await tableNames(owner)) {
      const query = sql`select to_jsonb(stored.*) as row from ${sql.identifier(table)} stored`;
      tables[table] = (await rowsOf(owner, query)).map(({ row }) => row);
    }
    return tables;
  });

/** Every row of a backup, by table, read without the code that is under test. */
export function rowsInBackup(file: string) {
  const tables = {};
  let rows;
  for (const line of String(gunzipSync(readFileSync(file))).split('\n')) {
    if (line.startsWith('table '))
      tables[JSON.parse(line.slice(6))] = rows = [];
    if (line.startsWith('row ')) rows.push(JSON.parse(line.slice(4)));
  }
  return tables;
}

/** A flush does not wait for photos, which go in a line of their own. */
export async function sendEverything({ queue }) {
  await queue.flush();
  await expect
    .poll(() => queue.writes.filter(({ state }) => state === 'waiting'))
    .toEqual([]);
}
