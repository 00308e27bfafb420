import { randomUUID } from 'node:crypto';
import { dailyStatus, mergeCare, unpackChart } from '@santun/domain/daily-care';
import { sql } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import {
  addCentre,
  addResident,
  at,
  ok,
  startServer,
} from '../../test/index.ts';

const server = await startServer();
const WATER = { kind: 'drink', detail: 'water', volume_ml: 200 };
let centre;
let resident;
let path;

beforeEach(async () => {
  server.clock.set('2027-03-10 13:00');
  centre = await addCentre(server);
  resident = await addResident(centre);
  path = `/residents/${resident.id}/daily-care`;
});

const record = (fields, when?, person = centre.caregiver) =>
  ok(person.post(path, { ...fields, acted_at: when && at(when) }));
const strike = ({ id }, person = centre.nurse) =>
  person.post(`/daily-care/${id}/strike`, { version: 1, reason: 'Mistake' });
const setTargets = (fields, person = centre.nurse) =>
  person.put(`/residents/${resident.id}/care-targets`, {
    version: 0,
    ...fields,
  });
const stored = async (query = '') =>
  (await ok(centre.admin.get(path + query))).items;
const held = (last?) =>
  ok(
    centre.caregiver.get(
      last
        ? `/daily-care?since=${last.as_of}&mark=${last.mark}`
        : '/daily-care',
    ),
  );
const status = async () =>
  dailyStatus(resident, unpackChart((await held()).charts[0]), {
    now: server.clock.now(),
    timezone: 'Asia/Kuala_Lumpur',
  });

test('an entry is stored once, dated when it was made and not when it synced', async () => {
  const entry = { ...WATER, id: randomUUID() };
  await Promise.all([1, 2, 3].map(() => record(entry, '2027-03-10 08:10')));
  expect(await stored()).toMatchObject([
    {
      ...entry,
      occurred_at: at('2027-03-10 08:10'),
      synced_at: at('2027-03-10 13:00'),
      author_name: 'Siti Aminah',
    },
  ]);
});

test.each([
  [{ kind: 'meal', detail: 'all' }, 'meal'],
  [{ kind: 'turn', detail: 'shower' }, 'detail'],
  [{ kind: 'drink' }, 'volume_ml'],
  [{ ...WATER, volume_ml: 20_000 }, 'volume_ml'],
  [{ kind: 'weight', weight_kg: 524 }, 'weight_kg'],
  [{ ...WATER, occurred_at: at('2027-03-10 14:00') }, 'occurred_at'],
  [{ kind: 'constructor', detail: 'all' }, 'kind'],
])('%j is refused for its %s', async (fields, field) => {
  const { status, body } = await centre.caregiver.post(path, fields);
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
});

test("another kind's fields are dropped, so that they cannot reach a total", async () => {
  expect(
    await record({ ...WATER, kind: 'weight', meal: 'tea', weight_kg: '52,4' }),
  ).toMatchObject({
    weight_kg: 52.4,
    meal: null,
    detail: null,
    volume_ml: null,
  });
});

test('carers record, nurses set targets, and another centre finds nothing', async () => {
  const entry = await record(WATER);
  const stranger = (await addCentre(server, 'Pusat Jagaan Damai')).nurse;
  const replies = [
    await centre.admin.post(path, WATER),
    await setTargets({}, centre.caregiver),
    await stranger.get(path),
    await stranger.post(path, WATER),
    await strike(entry, stranger),
    await setTargets({}, stranger),
  ];
  expect(replies.map(reply => reply.status)).toEqual([
    403, 403, 404, 404, 404, 404,
  ]);
  expect((await ok(stranger.get('/daily-care'))).charts).toEqual([]);
});

test("days are the centre's", async () => {
  await record({ ...WATER, volume_ml: 50 }, '2027-03-09 23:59');
  await record(WATER, '2027-03-10 00:00');
  expect(await stored('?from=2027-03-09&to=2027-03-09')).toMatchObject([
    { volume_ml: 50 },
  ]);
  expect((await status()).fluids.in_ml).toBe(200);
});

test('two records of one meal are both kept, and the later counts whichever syncs first', async () => {
  const drink = { kind: 'drink', meal: 'lunch' };
  const later = await record(
    { ...drink, volume_ml: 150 },
    '2027-03-10 12:50',
    centre.nurse,
  );
  await record({ ...drink, volume_ml: 100 }, '2027-03-10 12:30');
  expect(await stored()).toHaveLength(2);
  expect((await status()).fluids.in_ml).toBe(150);

  await ok(strike(later));
  expect((await status()).fluids.in_ml).toBe(100);
});

test("a supper after midnight is not replaced by the next evening's", async () => {
  const drink = { kind: 'drink', meal: 'supper' };
  server.clock.set('2027-03-10 22:00');
  await record({ ...drink, volume_ml: 120 }, '2027-03-10 00:10');
  await record({ ...drink, volume_ml: 200 }, '2027-03-10 21:00');
  expect((await status()).fluids.in_ml).toBe(320);
});

test('what a phone holds unpacks to the whole entries, and is a quarter of their size', async () => {
  for (let cup = 0; cup < 20; cup++) await record(WATER, '2027-03-10 08:10');
  const sizeOf = value => JSON.stringify(value).length;
  expect(sizeOf((await held()).charts[0].entries)).toBeLessThan(
    sizeOf(await stored()) / 4,
  );

  await record({ kind: 'weight', weight_kg: 52.45, clock_offset_ms: -400_000 });
  await record({
    kind: 'meal',
    meal: 'lunch',
    detail: 'half',
    remark: 'Tired',
  });
  await record(
    { kind: 'output', detail: 'wet_pad', occurred_at: at('2027-03-10 06:00') },
    '2027-03-10 09:00',
    centre.nurse,
  );
  await ok(strike(await record(WATER)));
  expect(unpackChart((await held()).charts[0]).entries).toEqual(await stored());
});

test('an author amends for two hours, and the history keeps what it said', async () => {
  const entry = await record(WATER);
  const { amendments } = await ok(
    centre.caregiver.post(`/daily-care/${entry.id}/amend`, {
      ...WATER,
      volume_ml: 20,
      occurred_at: entry.occurred_at,
      version: 1,
      reason: 'Only sips',
    }),
  );
  expect(amendments).toMatchObject([{ before: WATER, reason: 'Only sips' }]);

  const old = await record(WATER, '2027-03-10 10:00');
  expect((await strike(old, centre.caregiver)).status).toBe(403);
});

test('a phone holds the last real bowel movement and the weights, however old', async () => {
  await record({ kind: 'bowels', detail: 'type_2' }, '2027-03-01 09:00');
  await record({ kind: 'bowels', detail: 'type_4' }, '2027-03-06 09:00');
  await record({ kind: 'bowels', detail: 'not_opened' }, '2027-03-08 09:00');
  await ok(
    strike(
      await record({ kind: 'bowels', detail: 'type_3' }, '2027-03-09 09:00'),
    ),
  );
  await record({ kind: 'weight', weight_kg: 60 }, '2027-02-01 09:00');
  await record({ kind: 'weight', weight_kg: 56.4 }, '2027-03-05 09:00');
  await ok(strike(await record({ kind: 'weight', weight_kg: 65.4 })));

  expect(await status()).toMatchObject({
    counted: [{ detail: 'type_4' }],
    daysSinceBowels: 4,
    weightLoss: { kg: 3.6, percent: 6 },
    concerns: ['bowels', 'weight_loss'],
  });
});

test('a phone that asks only for changes ends with what a new phone gets', async () => {
  const turn = await record(
    { kind: 'turn', detail: 'left' },
    '2027-03-08 09:00',
  );
  let phone = await held();
  for (const change of [
    () => record(WATER),
    () => ok(setTargets({ turn_every_hours: 2 })),
    () => ok(setTargets({ version: 1, turn_every_hours: 3 })),
    () => ok(strike(turn)),
  ]) {
    await change();
    const reply = await held(phone);
    expect(reply.is_partial).toBe(true);
    phone = mergeCare(phone, reply);
    expect(phone.charts).toEqual((await held()).charts);
  }
});

test('turning starts when it is asked for, and a later edit does not put it off', async () => {
  await ok(setTargets({ turn_every_hours: 4 }));
  server.clock.set('2027-03-10 15:30');
  const stale = await setTargets({ fluid_target_ml: 1500 });
  expect([stale.status, stale.body.current.turn_every_hours]).toEqual([409, 4]);

  await ok(setTargets({ version: 1, turn_every_hours: 2 }));
  expect((await status()).nextTurn).toEqual({
    due_at: at('2027-03-10 15:00'),
    state: 'overdue',
  });
});

test('a limit below the target is refused', async () => {
  const { body } = await setTargets({
    fluid_target_ml: 1500,
    fluid_limit_ml: 1000,
  });
  expect(body.fields).toEqual({
    fluid_limit_ml: 'The limit cannot be below the target.',
  });
});

test.each([
  'delete from care_entries',
  'update care_entries set acted_at = now()',
])('the database refuses to %s', async statement => {
  await expect(
    server.asSystem(centre.id, ({ db }) => db.execute(sql.raw(statement))),
  ).rejects.toMatchObject({ cause: { code: '42501' } });
});
