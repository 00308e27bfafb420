import { randomUUID } from 'node:crypto';
import { addHours } from '@santun/domain/time';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  addCentre,
  addResident,
  at,
  ok,
  startServer,
} from '../../test/index.ts';
import { ReadingsService } from './readings.service.ts';
import { vitalReadings } from './vitals.tables.ts';

const server = await startServer();
const centre = await addCentre(server);
const { caregiver, nurse, admin } = centre;
let resident;
let path;

beforeEach(async () => {
  server.clock.set('2027-03-01 10:00');
  resident = await addResident(centre);
  path = `/residents/${resident.id}/vitals`;
});

const record = values => ok(caregiver.post(path, values));
const amend = (reading, changes) =>
  ok(
    caregiver.post(`/vitals/${reading.id}/amend`, {
      ...reading,
      id: randomUUID(),
      reason: 'Misread',
      ...changes,
    }),
  );
const strike = ({ id, version }) =>
  ok(
    caregiver.post(`/vitals/${id}/strike`, {
      version,
      reason: 'Wrong resident',
    }),
  );
const itemsAt = async url => (await ok(admin.get(url))).items;
const alertsFor = async ({ id }) =>
  (await ok(nurse.get('/alerts'))).items.filter(
    alert => alert.subject_id === id,
  );

/** Loads readings, each given as hours ago and values, without the API. */
function load(history) {
  const rows = history.map(([hoursAgo, values]) => {
    const taken_at = addHours(server.clock.now(), -hoursAgo);
    return {
      centre_id: centre.id,
      resident_id: resident.id,
      recorded_by: caregiver.id,
      taken_at,
      acted_at: taken_at,
      synced_at: taken_at,
      spo2_scale: 1,
      flagged: false,
      news2: 0,
      ...values,
    };
  });
  return server.asSystem(centre.id, ({ db }) =>
    db.insert(vitalReadings).values(rows),
  );
}

describe('recording', () => {
  test('a normal reading is stored with its author and alerts nobody', async () => {
    const reading = await record({
      systolic: 120,
      diastolic: 80,
      temp_c: '36,8',
    });
    expect(reading).toMatchObject({
      temp_c: 36.8,
      spo2: null,
      flagged: false,
      news2: 0,
      taken_at: at('2027-03-01 10:00'),
      recorded_by: caregiver.id,
      recorded_by_name: 'Siti Aminah',
    });
    expect(await itemsAt(path)).toEqual([reading]);
    expect(await alertsFor(reading)).toEqual([]);
  });

  test('SpO2 89, sent three times at once, is one flagged reading and one alert', async () => {
    const body = { id: randomUUID(), spo2: 89, flagged: false };
    await Promise.all([record(body), record(body), record(body)]);
    expect(await itemsAt(path)).toMatchObject([{ flagged: true, news2: 3 }]);
    expect(await alertsFor(body)).toMatchObject([{ kind: 'vitals_flagged' }]);
    expect((await caregiver.post(path, { ...body, spo2: 98 })).status).toBe(
      409,
    );
  });

  test('a NEWS2 of 11 alerts though nothing is flagged', async () => {
    const reading = await record({
      resp_rate: 24,
      spo2: 92,
      systolic: 95,
      pulse: 118,
      temp_c: 35,
    });
    expect(reading).toMatchObject({ flagged: false, news2: 11 });
    expect(await alertsFor(reading)).toHaveLength(1);
  });

  test('scale 2 changes the score of later readings, and never the flag', async () => {
    const earlier = await record({ spo2: 89 });
    await ok(
      nurse.patch(`/residents/${resident.id}`, { version: 1, spo2_scale: 2 }),
    );
    expect(await record({ spo2: 89 })).toMatchObject({
      flagged: true,
      news2: 0,
    });
    expect(await record({ spo2: 97, on_oxygen: true })).toMatchObject({
      flagged: false,
      news2: 5,
    });
    expect(await amend(earlier, { spo2: 90 })).toMatchObject({
      spo2_scale: 1,
      news2: 3,
    });
  });

  test('a reading that waited in a queue keeps the time at which it was made', async () => {
    expect(
      await record({
        pulse: 70,
        acted_at: at('2027-03-01 08:10'),
        clock_offset_ms: 600_000,
      }),
    ).toMatchObject({
      taken_at: at('2027-03-01 08:10'),
      synced_at: at('2027-03-01 10:00'),
      clock_offset_ms: 600_000,
    });
  });

  test.each([
    [{ temp_c: 50 }, ['temp_c']],
    [{ systolic: 80, diastolic: 80 }, ['diastolic']],
    [{ pulse: 70.5 }, ['pulse']],
    [{ pulse: 70, taken_at: at('2027-03-01 11:00') }, ['taken_at']],
    [
      { pulse: 70, consciousness: 'asleep', on_oxygen: 'some' },
      ['consciousness', 'on_oxygen'],
    ],
    [{}, []],
    [[], []],
  ])('%j is refused', async (values, fields) => {
    const { status, body } = await caregiver.post(path, values);
    expect([status, Object.keys(body.fields).sort()]).toEqual([400, fields]);
    expect(await itemsAt(path)).toEqual([]);
  });

  test('the office cannot record, and another centre finds nothing', async () => {
    const { id } = await record({ pulse: 70 });
    const stranger = (await addCentre(server, 'Pusat Jagaan Damai')).nurse;
    const replies = [
      await admin.post(path, { pulse: 70 }),
      await stranger.post(path, { pulse: 70 }),
      await stranger.get(path),
      await stranger.get(`${path}/latest`),
      await stranger.get(`${path}/trend?sign=pulse&days=7`),
      await stranger.post(`/vitals/${id}/strike`, { version: 1, reason: 'No' }),
    ];
    expect(replies.map(({ status }) => status)).toEqual([
      403, 404, 404, 404, 404, 404,
    ]);
  });
});

test('an amendment is scored afresh, and alerts only for what is new', async () => {
  const low = await amend(await record({ spo2: 98, pulse: 70 }), { spo2: 89 });
  expect(low).toMatchObject({
    flagged: true,
    news2: 3,
    amendments: [{ before: { spo2: 98 } }],
  });
  expect(await alertsFor(low)).toHaveLength(1);

  const withoutPulse = await amend(low, { pulse: null });
  expect(withoutPulse.pulse).toBeNull();
  await strike(withoutPulse);
  expect(await alertsFor(low)).toHaveLength(1);
});

describe('reading back', () => {
  test('pages hold every reading once, newest first, even when times are equal', async () => {
    await load(
      range(70).map(index => [index < 40 ? 2 : 1, { pulse: 51 + index }]),
    );
    const pulses = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await ok(admin.get(`${path}?cursor=${cursor}`));
      pulses.push(...page.items.map(({ pulse }) => pulse));
      cursor = page.next;
    }
    expect(pulses).toEqual(range(120, 50, -1));
  });

  test('a page can be asked to hold up to 100, and a listed reading is as it was recorded', async () => {
    await load(range(1, 101).map(hours => [hours, { pulse: 70 }]));
    const newest = await record({ temp_c: 36.85, on_oxygen: false });
    const { items, next } = await ok(admin.get(`${path}?limit=100`));
    expect([items.length, items[0], next]).toEqual([100, newest, items[99].id]);
    expect((await admin.get(`${path}?limit=101`)).status).toBe(400);
  });

  test('the latest values reach past the first page and skip struck readings', async () => {
    await load([
      [900, { glucose_mmol: 7.2 }],
      ...range(1, 40).map(hours => [hours, { pulse: 60 + hours }]),
    ]);
    await strike(await record({ pulse: 99, glucose_mmol: 9 }));
    expect(await itemsAt(`${path}/latest`)).toMatchObject([
      { pulse: 61 },
      { glucose_mmol: 7.2 },
    ]);
  });

  test("a year's chart is small, and keeps the one high and the one low", async () => {
    const odd = { 500: { systolic: 201 }, 900: { diastolic: 41 } };
    await load(
      range(1200).map(index => [
        index * 8,
        {
          systolic: 120 + (index % 9),
          diastolic: 70 + (index % 7),
          ...odd[index],
        },
      ]),
    );
    await strike(await record({ systolic: 250 }));
    const points = await itemsAt(`${path}/trend?sign=systolic&days=365`);
    const times = points.map(({ taken_at }) => taken_at);
    expect(points.length).toBeLessThanOrEqual(244);
    expect(times).toEqual(times.toSorted());
    expect(times[0].slice(0, 7)).toBe('2026-03');
    expect(Math.max(...points.map(({ systolic }) => systolic))).toBe(201);
    expect(Math.min(...points.map(({ diastolic }) => diastolic))).toBe(41);
    expect(await itemsAt(`${path}/trend?sign=systolic&days=7`)).toHaveLength(
      22,
    );
    expect(
      (await admin.get(`${path}/trend?sign=systolic&days=366`)).status,
    ).toBe(400);
  });

  test('a chart gets decimals as numbers and times as instants', async () => {
    const { id, taken_at } = await record({ temp_c: 36.8, pulse: 70 });
    expect(await itemsAt(`${path}/trend?sign=temp_c&days=1`)).toEqual([
      { id, taken_at, temp_c: 36.8 },
    ]);
  });
});

describe("the centre's abnormal vitals", () => {
  async function abnormal() {
    const all = await server.asSystem(centre.id, scope =>
      server.get(ReadingsService).abnormal(scope),
    );
    return all.find(entry => entry.resident.id === resident.id)?.readings;
  }

  test('a low SpO2 stays through a normal glucose, and leaves when measured again', async () => {
    await record({ spo2: 89 });
    await record({ glucose_mmol: 6 });
    expect(await abnormal()).toMatchObject([{ spo2: 89 }]);
    await record({ spo2: 97 });
    expect(await abnormal()).toBeUndefined();
  });

  test('a single 3 is listed for 24 hours', async () => {
    await record({ temp_c: 35 });
    server.clock.set('2027-03-02 10:00');
    expect(await abnormal()).toHaveLength(1);
    server.clock.advance(1);
    expect(await abnormal()).toBeUndefined();
  });

  test('a struck reading neither counts nor clears another', async () => {
    const low = await record({ spo2: 89 });
    await strike(await record({ spo2: 98 }));
    expect(await abnormal()).toHaveLength(1);
    await strike(low);
    expect(await abnormal()).toBeUndefined();
  });

  test('someone who has left is not listed', async () => {
    await record({ spo2: 89 });
    await ok(
      admin.patch(`/residents/${resident.id}`, {
        version: 1,
        status: 'inactive',
        left_reason: 'transferred',
      }),
    );
    expect(await abnormal()).toBeUndefined();
  });
});
