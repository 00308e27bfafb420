import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { addCentre, startServer } from '../../test/index.ts';
import { asJson } from './database/as-json.ts';
import { Database } from './database/database.ts';
import { outbox } from './platform.tables.ts';
import { Signer } from './signer.ts';

const server = await startServer();

test('a token that has been accepted still expires, and serves no other purpose', async () => {
  const signer = server.get(Signer);
  const token = await signer.sign('access', { sub: 'someone' }, 15);
  server.clock.advance(14);
  expect(await signer.verify(token, ['access'])).toMatchObject({
    sub: 'someone',
  });
  expect(await signer.verify(token, ['delivery'])).toBeNull();
  expect(await signer.verify(token.slice(0, -4), ['access'])).toBeNull();
  server.clock.advance(1);
  expect(await signer.verify(token, ['access'])).toBeNull();
});

test.each([
  ['2027-03-01 08:00:00+08', '2027-03-01T00:00:00.000Z'],
  ['2027-03-01 00:00:00.5Z', '2027-03-01T00:00:00.500Z'],
  ['2027-03-01 00:00:00.012Z', '2027-03-01T00:00:00.012Z'],
  ['1941-04-03 23:59:59.999999Z', '1941-04-03T23:59:59.999Z'],
])('the timestamp %s is read as %s', async (stored, read) => {
  const rows = await server.get(Database).transaction(({ db }) =>
    db
      .select({
        at: sql`due_at`.mapWith(outbox.due_at),
        json: asJson({ at: outbox.due_at }),
      })
      .from(sql`cast(${stored}::text as timestamptz) as outbox (due_at)`),
  );
  expect(rows).toEqual([{ at: read, json: { at: read } }]);
});

test('an empty body of the JSON type is read as no body', async () => {
  const { caregiver } = await addCentre(server);
  const { status } = await caregiver.send(
    'POST',
    '/attendance/clock-in',
    undefined,
    { 'content-type': 'application/json' },
  );
  expect(status).toBe(201);
});
