import { randomUUID } from 'node:crypto';
import {
  asNeededUse,
  chartEntries,
  inMarOrder,
  mergeChart,
  periodOfDay,
} from '@santun/domain/medication';
import { DEFAULT_TIMEZONE } from '@santun/domain/time';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  addCentre,
  addResident,
  at,
  ok,
  startServer,
} from '../../test/index.ts';
import {
  addOrder,
  alertsAbout,
  AS_NEEDED,
  marOf,
  orderFields,
} from '../../test/medication.ts';

const server = await startServer();

let centre, nurse, resident;
beforeEach(async () => {
  server.clock.set('2027-03-01 07:00');
  centre = await addCentre(server);
  nurse = centre.nurse;
  resident = await addResident(centre, { allergies: 'Penisilin' });
});

const post = (fields, person = nurse) =>
  person.post(`/residents/${resident.id}/medications`, orderFields(fields));
const listed = async () =>
  (await ok(nurse.get(`/residents/${resident.id}/medications`))).items;
const record = ({ id }, body = {}) =>
  ok(nurse.post(`/mar/${id}/records`, { status: 'given', ...body }));

describe('an order', () => {
  test('is made once, by a nurse only', async () => {
    const id = randomUUID();
    await Promise.all(
      [1, 2, 3].map(() => ok(post({ id, times: ['20:00', '08:00'] }))),
    );
    expect(await listed()).toMatchObject([
      {
        id,
        resident_id: resident.id,
        times: ['08:00', '20:00'],
        end: null,
        active: true,
      },
    ]);
    for (const role of ['caregiver', 'admin', 'management'])
      expect((await post({}, centre[role])).status).toBe(403);
  });

  test.each([
    [{ times: [] }, 'times'],
    [{ times: null }, 'times'],
    [{ times: ['08:00', '08:00'] }, 'times'],
    [{ times: ['25:00'] }, 'times[0]'],
    [{ end: '2027-02-28' }, 'end'],
    [{ weekdays: [] }, 'weekdays'],
    [{ weekdays: [0] }, 'weekdays[0]'],
    [{ every_days: 0 }, 'every_days'],
    [{ pattern: 'once', times: ['06:00'] }, 'times'],
    [{ ...AS_NEEDED, max_per_day: null }, 'max_per_day'],
  ])('with %j is refused for its %s', async (fields, field) => {
    const { status, body } = await post(fields);
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  });

  test('on weekdays has doses on those days only', async () => {
    await ok(post({ drug: 'Methotrexate', weekdays: [2] }));
    const days = await Promise.all(
      ['01', '02', '03', '09'].map(day =>
        marOf(nurse, resident, `2027-03-${day}`),
      ),
    );
    expect(days.map(({ length }) => length)).toEqual([0, 1, 0, 1]);
  });

  test('has a MAR for any real day, and holds its doses while the resident is away', async () => {
    await addOrder(nurse, resident);
    expect(await marOf(nurse, resident, '1900-01-01')).toEqual([]);
    expect(await marOf(nurse, resident, '2199-12-31')).toHaveLength(1);
    await ok(
      nurse.post(`/residents/${resident.id}/away`, { reason: 'hospital' }),
    );
    server.clock.set('2027-03-01 12:00');
    expect(await marOf(nurse, resident)).toMatchObject([
      { status: 'held', by: null },
    ]);
  });

  test('keeps its versions, refuses a stale edit, and cannot be edited once stopped', async () => {
    const order = await addOrder(nurse, resident);
    const edit = fields =>
      nurse.put(`/medications/${order.id}`, { ...order, ...fields });
    await ok(edit({ dose: '10 mg' }));
    expect(await edit({ dose: '2.5 mg' })).toMatchObject({
      status: 409,
      body: { current: { dose: '10 mg', version: 2 } },
    });
    await ok(
      nurse.post(`/medications/${order.id}/stop`, {
        version: 2,
        reason: 'Low BP',
      }),
    );
    expect((await edit({ version: 2 })).body.code).toBe('order_stopped');
    expect(await listed()).toMatchObject([
      {
        active: false,
        stop_reason: 'Low BP',
        stopped_by_name: nurse.full_name,
      },
    ]);
    expect(
      (await ok(nurse.get(`/medications/${order.id}/versions`))).items,
    ).toMatchObject([{ dose: '10 mg' }, { dose: '5 mg' }]);
  });
});

describe('allergies', () => {
  test('a match is refused until it is overridden, and again when the order changes', async () => {
    expect(await post({ drug: 'Augmentin' })).toMatchObject({
      status: 409,
      body: { code: 'allergy_warning' },
    });
    expect(
      (await post({ drug: 'Ubat klinik', ingredients: ['amoxicillin'] }))
        .status,
    ).toBe(409);
    expect(await listed()).toEqual([]);
    const order = await ok(
      post({ drug: 'Augmentin', override_reason: 'Tolerated in hospital' }),
    );
    expect(order.override).toMatchObject({
      reason: 'Tolerated in hospital',
      by_name: nurse.full_name,
    });
    expect(
      (await nurse.put(`/medications/${order.id}`, { ...order, dose: '1 g' }))
        .body.code,
    ).toBe('allergy_warning');
  });

  test('a change of allergies ends overrides, marks the MAR and alerts the nurses', async () => {
    const { id } = await ok(
      post({ drug: 'Augmentin', override_reason: 'Mild rash only' }),
    );
    await ok(
      centre.admin.patch(`/residents/${resident.id}`, {
        version: 1,
        allergies: 'Penicillin (anaphylaxis)',
      }),
    );
    expect(await listed()).toMatchObject([{ override: null }]);
    expect(await marOf(nurse, resident)).toMatchObject([
      { allergy_warning: true },
    ]);
    expect(await alertsAbout(nurse, resident.id)).toMatchObject([
      { kind: 'allergy_conflict' },
    ]);
    await ok(
      nurse.post(`/medications/${id}/override`, {
        version: 1,
        reason: 'Dr Lim confirmed',
      }),
    );
    expect(await listed()).toMatchObject([
      { override: { allergies: 'Penicillin (anaphylaxis)' } },
    ]);
  });
});

describe('what a phone holds', () => {
  const chart = ({ as_of = '', mark = '' } = {}) =>
    ok(nurse.get(`/mar/chart?since=${as_of}&mark=${mark}`));

  test('is kept up by changes alone, and gives the server’s own entries two days ahead', async () => {
    await addOrder(nurse, resident, { drug: 'Simvastatin', times: ['21:00'] });
    const morning = await addOrder(nurse, resident);
    server.clock.set('2027-03-01 08:00');
    const whole = await chart();
    await record((await marOf(nurse, resident))[0]);
    const changes = await chart(whole);
    expect(changes.is_partial).toBe(true);
    expect(changes.orders.map(({ id }) => id)).toContain(morning.id);

    const moment = {
      now: server.clock.set('2027-03-03 08:00'),
      timezone: DEFAULT_TIMEZONE,
    };
    for (const day of ['2027-03-01', '2027-03-03']) {
      const derived = chartEntries(
        mergeChart(whole, changes),
        periodOfDay(day, DEFAULT_TIMEZONE),
        moment,
      );
      expect(await marOf(nurse, resident, day)).toMatchObject(
        inMarOrder(derived),
      );
    }
    expect((await chart(whole)).is_partial).toBe(false);
  });

  test('has the last as-needed dose however old, and the latest glucose of those on insulin', async () => {
    const { id } = await addOrder(nurse, resident, AS_NEEDED);
    await ok(nurse.post(`/medications/${id}/doses`, {}));
    await addOrder(nurse, resident, { drug: 'Mixtard', dose: '12 units' });
    for (const glucose_mmol of [9.1, 6.4]) {
      await ok(
        nurse.post(`/residents/${resident.id}/vitals`, {
          glucose_mmol,
          taken_at: server.clock.advance(5),
        }),
      );
    }
    const now = server.clock.set('2027-04-01 08:00');
    const order = (await chart()).orders.find(held => held.id === id);
    expect(asNeededUse(order.versions[0], order.records, now)).toEqual({
      lastGivenAt: at('2027-03-01 07:00'),
      countIn24Hours: 0,
    });
    expect((await ok(nurse.get('/mar/glucose'))).items).toMatchObject([
      { glucose_mmol: 6.4, taken_at: at('2027-03-01 07:10') },
    ]);
  });
});
