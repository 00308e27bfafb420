import { Clock } from '@santun/server/platform/clock';
import { Database } from '@santun/server/platform/database/database';
import { rowsOf } from '@santun/server/platform/database/queries';
import { Log } from '@santun/server/platform/log';
import { Settings } from '@santun/server/platform/settings';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import {
  addCentre,
  addResident,
  ok,
  startServer,
} from '../../server/test/index.ts';
import { startPostgres } from '../support/postgres.ts';

// Roles belong to a whole cluster, so these tests have their own.
const cluster = await startPostgres(['fsync=off']);
afterAll(cluster.stop);

const urlOf = (username: string, database = username) =>
  Object.assign(new URL(database, cluster.url), { username }).href;

async function run(url: string, ...statements: string[]) {
  const client = new pg.Client(url);
  await client.connect();
  for (const statement of statements) await client.query(statement);
  await client.end();
}
const administer = (...statements) => run(cluster.url, ...statements);

async function addOwner(name: string, powers = '') {
  await administer(
    `CREATE ROLE ${name} LOGIN ${powers}`,
    `CREATE DATABASE ${name} OWNER ${name}`,
  );
  return urlOf(name);
}

/** Starts on a database, and says what a request's transaction is and sees there. */
async function requestsOn(DATABASE_URL: string) {
  const database = await Database.open(
    new Settings({ DATABASE_URL }),
    new Clock(),
    new Log('error'),
  );
  await run(
    DATABASE_URL,
    `INSERT INTO centres (id, name, state, timezone, created_at)
     VALUES (gen_random_uuid(), 'Kenanga', 'SGR', 'UTC', now())`,
  );
  const [seen] = await database.transaction(transaction =>
    rowsOf(
      transaction,
      sql`select current_user as role, (select count(*)::int from centres) as centres`,
    ),
  );
  await database.driver.close();
  return seen;
}
const BOUND = { role: 'santun_app', centres: 0 };

describe('the account in DATABASE_URL', () => {
  test('a plain owner is told what an administrator must run', async () => {
    await expect(requestsOn(await addOwner('plain'))).rejects.toThrow(
      /CREATE ROLE santun_app NOLOGIN;\s+GRANT santun_app TO plain;/,
    );
  });

  test('an owner that may create roles makes the role, and runs as it', async () => {
    expect(await requestsOn(await addOwner('maker', 'CREATEROLE'))).toEqual(
      BOUND,
    );
  });

  test('in a second database, a plain owner needs only to be granted it', async () => {
    await expect(requestsOn(urlOf('plain'))).rejects.toThrow('GRANT');
    await administer('GRANT santun_app TO plain');
    expect(await requestsOn(urlOf('plain'))).toEqual(BOUND);
  });

  test("and cannot use the shared role on the first one's records", async () => {
    await expect(run(urlOf('plain', 'maker'))).rejects.toThrow(
      'permission denied for database',
    );
  });

  test.each(['SUPERUSER', 'BYPASSRLS IN ROLE santun_app'])(
    'with %s, requests are still bound',
    async powers => {
      const name = `has_${powers.split(' ')[0].toLowerCase()}`;
      expect(await requestsOn(await addOwner(name, powers))).toEqual(BOUND);
    },
  );

  test('one that does not own the database is told so', async () => {
    await expect(requestsOn(urlOf('plain', 'postgres'))).rejects.toThrow(
      'must own its database',
    );
  });
});

describe('a santun_app that somebody has altered', async () => {
  // A cluster of its own again, where the role exists before any test has run.
  const { url, stop } = await startPostgres(['fsync=off']);
  afterAll(stop);
  const server = await startServer({ DATABASE_URL: url });
  const [ours, theirs] = [await addCentre(server), await addCentre(server)];
  await addResident(theirs);

  test.each([
    ['ROLE santun_app BYPASSRLS', 'ROLE santun_app NOBYPASSRLS'],
    ['ROLE santun_app SUPERUSER', 'ROLE santun_app NOSUPERUSER'],
    ['TABLE residents OWNER TO santun_app', 'TABLE residents OWNER TO santun'],
  ])(
    'after ALTER %s, no server starts and a running one serves nothing',
    async (damage, repair) => {
      server.expectFaults();
      expect((await ok(ours.nurse.get('/residents'))).items).toEqual([]);
      await run(url, `ALTER ${damage}`);
      onTestFinished(() => run(url, `ALTER ${repair}`));

      await expect(requestsOn(url)).rejects.toThrow('bypasses row security');
      for (const path of ['/residents', '/me', '/health'])
        expect((await ours.nurse.get(path)).status, path).toBe(503);
      await expect(server.asSystem(ours.id, async () => {})).rejects.toThrow();
      expect(server.logLines.join()).toContain('RowSecurityBypassed');
    },
  );
});
