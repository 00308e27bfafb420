import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { addSampleHomes } from '../../../dev/sample/index.ts';
import { emptyDatabase, startServer } from '../../test/index.ts';
import { Database, openDriver } from '../platform/database/database.ts';
import { rowsOf } from '../platform/database/queries.ts';
import { Log } from '../platform/log.ts';
import { Settings } from '../platform/settings.ts';
import { saveWhole, writeBackup } from './backup.ts';
import { tableNames } from './format.ts';
import { restoreBackup } from './restore.ts';

const server = await startServer();

const contentsOf = driver =>
  driver.withOwner(async owner => {
    await owner.run(`SET TIME ZONE 'UTC'`);
    const contents = {};
    for (const table of await tableNames(owner)) {
      const hashes = sql`select md5(to_jsonb(stored.*)::text) as hash from ${sql.identifier(table)} stored`;
      [contents[table]] = await rowsOf(
        owner,
        sql`select count(*)::int, md5(string_agg(hash, '' order by hash collate "C")) from (${hashes}) hashes`,
      );
    }
    return contents;
  });

async function copyOf(source, variables) {
  const file = join(variables.DATA_DIR, 'copy.santun');
  const target = await openDriver(new Settings(variables), server.get(Log));
  onTestFinished(() =>
    target.close().then(() => rm(variables.DATA_DIR, { recursive: true })),
  );
  await saveWhole(file, destination => writeBackup(source, destination));
  await restoreBackup(target, file);
  return target;
}

test(
  'two homes with their files come through a backup unchanged, into the embedded database and back',
  { timeout: 400_000 },
  async () => {
    await addSampleHomes(server);
    const { driver } = server.get(Database);
    const embedded = await copyOf(driver, {
      ...(await emptyDatabase()),
      DATABASE_URL: '',
    });
    const original = await contentsOf(driver);
    expect(
      Math.min(original.files.count, original.dose_records.count),
    ).toBeGreaterThan(10);
    expect(
      await contentsOf(await copyOf(embedded, await emptyDatabase())),
    ).toEqual(original);
  },
);
