// `npm run fixture` stores this version's data, for every later version to open.
import { cp, mkdir, readdir, rm } from 'node:fs/promises';
import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { writeBackup } from '@santun/server/backups/backup';
import { Database } from '@santun/server/platform/database/database';
import { rowsOf } from '@santun/server/platform/database/queries';
import { sql } from 'drizzle-orm';
import { mapValues, omit } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { startMailCatcher } from '../../dev/mail-catcher.ts';
import { addSampleHomes } from '../../dev/sample/index.ts';
import { HOME_PLANS, LOGINS, SAMPLE_PASSWORD } from '../../dev/sample/staff.ts';
import { version } from '../../package.json';
import { startServer } from '../../server/test/index.ts';
import {
  fixtureOf,
  migrationHashes,
  rowsIn,
  sendEverything,
} from './fixture.ts';
import { phoneAfterShift } from './phone.ts';
import { readEverything } from './reads.ts';

const KEPT_ROWS = 80;

/** A month of one kind of row proves no more than its last few, so each centre keeps those and what they refer to. */
const THIN_OUT = `DO $$
  DECLARE owned regclass; place tid;
  BEGIN
    FOR owned IN SELECT attrelid FROM pg_attribute JOIN pg_class ON oid = attrelid
      WHERE attname = 'centre_id' AND relkind = 'r' AND reltuples > ${5 * KEPT_ROWS}
      ORDER BY reltuples DESC
    LOOP
      FOR place IN EXECUTE format('SELECT ctid FROM (SELECT ctid, row_number() OVER
        (PARTITION BY centre_id ORDER BY ctid DESC) FROM %s) numbered WHERE row_number > ${KEPT_ROWS}', owned)
      LOOP
        BEGIN
          EXECUTE format('DELETE FROM %s WHERE ctid = $1', owned) USING place;
        EXCEPTION WHEN foreign_key_violation THEN NULL;
        END;
      END LOOP;
    END LOOP;
  END $$`;

const mail = await startMailCatcher(() => {});
afterAll(() => mail.close());
const server = await startServer({ SMTP_URL: mail.url });
const { driver } = server.get(Database);

const runEach = (...statements: string[]) =>
  driver.withOwner(async ({ run }) => {
    for (const statement of statements) await run(statement);
  });

/** The folder as a power cut would leave it, without the write-ahead log that recovery does not need. */
async function copyDatabase() {
  const { DATA_DIR } = server.variables;
  const copy = join(DATA_DIR, 'copy');
  await runEach('SELECT pg_switch_wal()', 'CHECKPOINT');
  await driver.withOwner(async owner => {
    const [{ current }] = await rowsOf(
      owner,
      sql`select pg_walfile_name(pg_current_wal_lsn()) as current`,
    );
    await cp(join(DATA_DIR, 'database'), join(copy, 'database'), {
      recursive: true,
    });
    const log = join(copy, 'database/pg_wal');
    for (const name of await readdir(log))
      if (/^\d/.test(name) && name !== current) await rm(join(log, name));
  });
  await writeBackup(driver, createWriteStream(join(copy, 'backup')));
  return copy;
}

test(`writes the fixture of ${version}`, { timeout: 900_000 }, async () => {
  server.clock.set('2027-03-01 08:10');
  await addSampleHomes(server);
  await runEach('ANALYZE', THIN_OUT);
  const centre = (await rowsIn(driver)).centres.find(
    ({ name }) => name === HOME_PLANS[0].name,
  );
  const phone = await phoneAfterShift(server, centre.id);
  // Long enough for the phone's access token to expire.
  server.clock.advance(30);
  await runEach('VACUUM FULL');

  const copy = await copyDatabase();
  const stored = phone.stored();
  const tables = await rowsIn(driver);
  const logins = LOGINS.filter(
    login =>
      login.centre === centre.name &&
      ['management', 'nurse'].includes(login.role),
  ).map(({ email }) => ({
    email,
    password: SAMPLE_PASSWORD,
    centre_id: centre.id,
  }));
  const { reads, unanswered } = await readEverything(server, logins, tables);

  const waiting = phone.queue.writes
    .filter(({ state }) => state === 'waiting')
    .map(({ id }) => id);
  phone.fateOf = () => 'delivered';
  await phone.restart();
  await sendEverything(phone);
  expect(
    phone.queue.writes.filter(
      ({ id, state }) => waiting.includes(id) && state !== 'sent',
    ),
  ).toEqual([]);
  const delivered = mapValues(await rowsIn(driver), rows =>
    rows
      .filter(({ id }) => waiting.includes(id))
      .map(row => omit(row, ['sequence', 'file_id'])),
  );

  const fixture = fixtureOf(version);
  await mkdir(fixture.folder, { recursive: true });
  fixture.packDatabase(copy);
  await cp(join(copy, 'backup'), fixture.backup);
  fixture.writePhone(stored);
  fixture.writeExpected({
    now: server.clock.now(),
    migrations: migrationHashes(),
    logins,
    reads,
    delivered,
  });
  console.log({
    'tables with no rows': Object.keys(tables).filter(
      table => tables[table].length === 0,
    ),
    'reads with no answer': unanswered,
  });
});
