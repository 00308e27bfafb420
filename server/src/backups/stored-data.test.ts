import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { cloneDeepWith, pick, sortBy } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, inject, test } from 'vitest';
import {
  fixtureOf,
  migrationHashes,
  rowsIn,
  rowsInBackup,
  sendEverything,
  storedVersions,
} from '../../../test/stored-data/fixture.ts';
import { signedIn } from '../../../test/stored-data/reads.ts';
import { simulatedPhone } from '../../../test/support/device.ts';
import { emptyDatabase } from '../../test/index.ts';
import { Database, openDriver } from '../platform/database/database.ts';
import { Log } from '../platform/log.ts';
import { Settings } from '../platform/settings.ts';
import { createServer } from '../server.ts';
import { restoreBackup } from './restore.ts';

const SOURCES = {
  async backup(fixture, surroundings) {
    // As after a lost disk: today's version is installed and started before anyone restores.
    await (await createServer(surroundings)).close();
    const driver = await openDriver(surroundings.settings, surroundings.log);
    await restoreBackup(driver, fixture.backup).finally(() => driver.close());
  },
  async 'embedded database'(fixture, { settings }) {
    await rm(join(settings.dataDir, 'database'), { recursive: true });
    fixture.unpackDatabase(settings.dataDir);
  },
};
const sources = inject('postgresUrl') ? ['backup'] : Object.keys(SOURCES);

/** Later versions may add columns, so only those that `original` has are compared. */
function expectSameRows(table: string, rows, original) {
  const columns = Object.keys(original[0] ?? {});
  const comparable = list =>
    list.map(row => JSON.stringify(pick(row, columns))).sort();
  expect.soft(comparable(rows), table).toEqual(comparable(original));
}

const byId = rows => sortBy(rows, ['id']);

/** A chart lists its orders, and their records, in no set sequence. */
const withChartsSorted = body =>
  cloneDeepWith(body, (value, key) =>
    ['orders', 'records'].includes(key) && Array.isArray(value)
      ? byId(value.map(withChartsSorted))
      : undefined,
  );

describe.each(storedVersions())('what version %s stored', version => {
  const fixture = fixtureOf(version);
  const { now, migrations, logins, reads, delivered } = fixture.readExpected();

  // A restore replays these, so on PostgreSQL it builds just what that version left there.
  test('its migrations are unchanged', () => {
    expect(migrationHashes().slice(0, migrations.length)).toEqual(migrations);
  });

  describe.each(sources)('its %s', source => {
    let app;
    const storedRows = () => rowsIn(app.get(Database).driver);

    beforeAll(async () => {
      const surroundings = {
        settings: new Settings(await emptyDatabase()),
        clock: { now: () => now },
        log: new Log('error'),
      };
      await SOURCES[source](fixture, surroundings);
      app = await createServer(surroundings);
      await app.listen(0, '127.0.0.1');
    }, 400_000);

    afterAll(async () => {
      await app.close();
      await rm(app.get(Settings).dataDir, { recursive: true });
    });

    test('opens with every row as it was', async () => {
      const [tables, original] = [
        await storedRows(),
        rowsInBackup(fixture.backup),
      ];
      expect(original.dose_records.length).toBeGreaterThan(100);
      for (const table of Object.keys(original))
        expectSameRows(table, tables[table], original[table]);
    });

    test('gives every answer that the version gave', async () => {
      expect(reads.length).toBeGreaterThan(100);
      for (const login of logins) {
        const person = await signedIn(await app.getUrl(), login);
        for (const { email, path, body } of reads) {
          if (email !== login.email) continue;
          const answer = pick(await person.get(path), ['status', 'body']);
          expect
            .soft(withChartsSorted(answer), `${path} as ${email}`)
            .toMatchObject(withChartsSorted({ status: 200, body }));
        }
      }
    });

    test("takes everything from its phone's queue, with the credentials that the phone kept", async () => {
      const phone = simulatedPhone(await app.getUrl(), fixture.readPhone());
      await phone.queue.load();
      const before = phone.queue.writes;
      const waiting = before
        .filter(({ state }) => state === 'waiting')
        .map(({ id }) => id);
      expect(waiting.length).toBeGreaterThan(20);

      phone.clock.offsetMs = Date.parse(now) - Date.now();
      await sendEverything(phone);
      expect(phone.queue.writes).toMatchObject(
        before.map(write =>
          waiting.includes(write.id) ? { ...write, state: 'sent' } : write,
        ),
      );
      const tables = await storedRows();
      for (const [table, original] of Object.entries(delivered)) {
        const rows = tables[table].filter(({ id }) => waiting.includes(id));
        expect.soft(byId(rows), table).toMatchObject(byId(original));
      }
    });
  });
});
