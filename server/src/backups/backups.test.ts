import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { addSampleHomes } from '../../../dev/sample/index.ts';
import { fixtureOf, rowsIn } from '../../../test/stored-data/fixture.ts';
import { emptyDatabase, startServer } from '../../test/index.ts';
import { Database, openDriver } from '../platform/database/database.ts';
import { rowsOf } from '../platform/database/queries.ts';
import { Log } from '../platform/log.ts';
import { Settings } from '../platform/settings.ts';
import { writeBackup } from './backup.ts';
import { tableNames } from './format.ts';
import { restoreBackup } from './restore.ts';
import { saveWhole } from './save-whole.ts';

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

async function driverFor(variables) {
  const target = await openDriver(new Settings(variables), server.get(Log));
  onTestFinished(() =>
    target.close().then(() => rm(variables.DATA_DIR, { recursive: true })),
  );
  return target;
}

async function copyOf(source, variables) {
  const file = join(variables.DATA_DIR, 'copy.santun');
  const target = await driverFor(variables);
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

test('a backup from a newer version is refused', async () => {
  const file = join(server.variables.DATA_DIR, 'newer.santun');
  const lines = 'santun {"format":1,"migrations":9999}\nend {"rows":0}\n';
  await writeFile(file, gzipSync(lines));
  await expect(
    restoreBackup(server.get(Database).driver, file),
  ).rejects.toThrow('newer Santun');
});

test('a restore that is cut short leaves no row, and can be run again', async () => {
  const { backup } = fixtureOf('0.1.0');
  const target = await driverFor(await emptyDatabase());
  const failHalfway = (done: number, rows: number) => {
    if (done > rows / 2) throw new Error('Cut short');
  };
  await expect(restoreBackup(target, backup, failHalfway)).rejects.toThrow(
    'Cut short',
  );
  expect(Object.values(await rowsIn(target)).flat()).toEqual([]);
  await restoreBackup(target, backup);
  expect((await rowsIn(target)).centres).toHaveLength(2);
});
