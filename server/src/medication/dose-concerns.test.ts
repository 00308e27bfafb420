import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  addCentre,
  addMember,
  addResident,
  at,
  ok,
  startServer,
} from '../../test/index.ts';
import {
  addOrder,
  AS_NEEDED,
  concernsTold,
  marOf,
  recordDose,
} from '../../test/medication.ts';

const server = await startServer();
const centre = await addCentre(server);
const { caregiver, nurse, admin } = centre;
const devi = await addMember(
  server,
  centre.id,
  'caregiver',
  'Devi Subramaniam',
);

let resident, order, dose;
beforeEach(async () => {
  server.clock.set('2027-03-01 07:00');
  resident = await addResident(centre, { allergies: 'NKDA' });
  order = await addOrder(nurse, resident);
  [dose] = await marOf(nurse, resident);
  server.clock.set('2027-03-01 08:10');
});

const monday = time => at(`2027-03-01 ${time}`);
const record = (person, body = {}, entry = dose) =>
  recordDose(person, entry, body);
const change = fields =>
  ok(nurse.put(`/medications/${order.id}`, { ...order, ...fields }));
const stop = () =>
  ok(
    nurse.post(`/medications/${order.id}/stop`, {
      version: 1,
      reason: 'Low BP',
    }),
  );
const mar = (date?) => marOf(nurse, resident, date);
const concernsAlerted = (entry = dose) => concernsTold(nurse, entry);

describe('a dose given while the order moved on', () => {
  test.each(['07:30', '09:00'])(
    'moving 08:00 to 10:00 at %s makes no second dose when the record syncs later',
    async time => {
      server.clock.set(`2027-03-01 ${time}`);
      await change({ times: ['10:00'], dose: '10 mg' });
      server.clock.set('2027-03-01 09:30');
      await ok(
        record(caregiver, { acted_at: monday('08:10'), order_version: 1 }),
      );
      expect(await mar()).toMatchObject([
        {
          id: dose.id,
          status: 'given',
          dose: '5 mg',
          scheduled_at: monday('08:00'),
        },
      ]);
      expect(await mar('2027-03-02')).toMatchObject([
        { dose: '10 mg', scheduled_at: at('2027-03-02 10:00') },
      ]);
      expect(await concernsAlerted()).toEqual(['order_changed']);
    },
  );

  test.each([
    ['order_stopped', stop],
    [
      'order_changed',
      () => change({ pattern: 'weekdays', weekdays: [5], dose: '10 mg' }),
    ],
    [
      'resident_absent',
      () =>
        ok(
          admin.patch(`/residents/${resident.id}`, {
            version: 1,
            status: 'inactive',
            left_reason: 'discharged',
          }),
        ),
    ],
  ])(
    'a dose seen two days ahead still shows and alerts: %s',
    async (concern, withdraw) => {
      const [ahead] = await mar('2027-03-03');
      await withdraw();
      expect(await mar('2027-03-03')).toEqual([]);
      server.clock.set('2027-03-03 08:05');
      await ok(record(caregiver, {}, ahead));
      expect(await mar('2027-03-03')).toMatchObject([
        { id: ahead.id, status: 'given', dose: '5 mg' },
      ]);
      expect(await concernsAlerted(ahead)).toEqual([concern]);
    },
  );

  test('a report that names no version is for the one in force when it was given', async () => {
    server.clock.set('2027-03-01 07:55');
    await change({ times: ['10:00'], dose: '10 mg' });
    await ok(record(caregiver, { given_at: monday('07:50') }));
    expect(await mar()).toMatchObject([
      { status: 'given', dose: '5 mg', scheduled_at: monday('08:00') },
    ]);
  });

  test('a dose moved from 23:30 to 00:30 is not on the next day’s MAR an hour later', async () => {
    server.clock.set('2027-03-01 07:30');
    order = await change({ times: ['23:30'] });
    server.clock.set('2027-03-01 23:45');
    await change({ times: ['00:30'] });
    expect([await mar('2027-03-02'), await mar('2027-03-03')]).toMatchObject([
      [],
      [{}],
    ]);
  });

  test('a second dose under a fresh order for the stopped drug is kept and alerts', async () => {
    await ok(record(caregiver));
    await stop();
    await addOrder(nurse, resident, { drug: 'Norvasc', times: ['10:00'] });
    await addOrder(nurse, resident, { drug: 'Perindopril', times: ['10:00'] });
    server.clock.set('2027-03-01 10:00');
    const concerns = [];
    for (const entry of (await mar()).slice(1))
      concerns.push(await concernsAlerted(await ok(record(devi, {}, entry))));
    expect(concerns).toEqual([['too_close'], []]);
  });

  test('a dose that was due at a change can be given as now ordered', async () => {
    await change({ dose: '10 mg' });
    await ok(record(caregiver, { order_version: 2 }));
    expect(await mar()).toMatchObject([
      { status: 'given', dose: '10 mg', scheduled_at: monday('08:00') },
    ]);
    expect(await concernsAlerted()).toEqual([]);
  });

  test('new instructions are a change to a dose that was already due', async () => {
    await change({ instructions: 'Hold if systolic is under 100' });
    await ok(record(caregiver, { order_version: 1 }));
    expect(await concernsAlerted()).toEqual(['order_changed']);
  });

  test('a dose recorded ahead of its day stays on the MAR when the order is stopped', async () => {
    await ok(
      record(
        nurse,
        { reason: 'Packed for an outing' },
        (await mar('2027-03-02'))[0],
      ),
    );
    await stop();
    expect(await mar('2027-03-02')).toMatchObject([{ status: 'given' }]);
  });

  test('against a new allergy it is kept and alerts, and only a nurse’s override lasts', async () => {
    await ok(
      nurse.patch(`/residents/${resident.id}`, {
        version: 1,
        allergies: 'Norvasc',
      }),
    );
    await ok(record(caregiver, { override_reason: 'Nurse said so' }));
    expect(await concernsAlerted()).toEqual(['allergy']);
    for (const [day, person, body, concerns] of [
      [
        '02',
        nurse,
        { override_reason: 'Mild', allergies_seen: 'Adalat' },
        ['allergy'],
      ],
      ['03', nurse, { override_reason: 'Ankle swelling only' }, []],
      ['04', caregiver, {}, []],
    ]) {
      server.clock.set(`2027-03-${day} 08:00`);
      const [today] = await mar();
      await ok(record(person, body, today));
      expect(await concernsAlerted(today)).toEqual(concerns);
    }
  });
});

describe('as needed', () => {
  const give = (time, id = randomUUID()) =>
    caregiver.post(`/medications/${order.id}/doses`, {
      id,
      given_at: monday(time),
    });
  const concernsOfGiving = async time => concernsAlerted(await ok(give(time)));
  beforeEach(async () => {
    order = await addOrder(nurse, resident, AS_NEEDED);
    server.clock.set('2027-03-01 23:00');
  });

  test('a dose inside the gap or over the maximum is kept and alerts, in whichever order they sync', async () => {
    expect(await concernsOfGiving('12:00')).toEqual([]);
    expect(await concernsOfGiving('16:00')).toEqual([]);
    expect(await concernsOfGiving('08:00')).toEqual(['over_maximum']);
    expect(await concernsOfGiving('19:59')).toEqual([
      'too_soon',
      'over_maximum',
    ]);
    expect((await mar()).filter(({ as_needed }) => as_needed)).toHaveLength(4);
  });

  test('a dose whose time is corrected into the gap alerts, and only once', async () => {
    await ok(give('22:00'));
    const entry = await ok(give('09:00'));
    const corrected = { given_at: monday('21:00'), reason: 'It was 9 pm' };
    for (const version of [1, 2])
      await ok(record(caregiver, { ...corrected, version }, entry));
    expect(await concernsAlerted(entry)).toEqual(['too_soon']);
  });

  test('an amendment that names no time keeps the time given', async () => {
    const entry = await ok(give('18:00'));
    expect(
      await ok(record(caregiver, { reason: 'Hip pain', version: 1 }, entry)),
    ).toMatchObject({ given_at: monday('18:00') });
  });

  test('stopping the order and writing it again does not restart the gap', async () => {
    await ok(give('22:00'));
    await stop();
    order = await addOrder(nurse, resident, { ...AS_NEEDED, drug: 'Panadol' });
    expect(await concernsOfGiving('23:00')).toEqual(['too_soon']);
  });

  test('nor does renewing an order that has run to its last day', async () => {
    await change({ end: '2027-03-01' });
    await ok(give('22:00'));
    server.clock.set('2027-03-02 00:10');
    const { id } = await addOrder(nurse, resident, {
      ...AS_NEEDED,
      start: '2027-03-02',
    });
    const entry = await ok(caregiver.post(`/medications/${id}/doses`, {}));
    expect(await concernsAlerted(entry)).toEqual(['too_soon']);
  });

  test('of two simultaneous doses the second sees the first', async () => {
    const concerns = await Promise.all(
      ['22:00', '22:05'].map(concernsOfGiving),
    );
    expect(concerns.flat()).toEqual(['too_soon']);
  });

  test('a struck dose stops counting, and any carer follows one up', async () => {
    await ok(
      record(
        caregiver,
        { status: 'entered_in_error', reason: 'Wrong resident', version: 1 },
        await ok(give('21:00')),
      ),
    );
    const entry = await ok(give('22:00'));
    expect(await concernsAlerted(entry)).toEqual([]);
    expect(
      await ok(devi.post(`/mar/${entry.id}/effects`, { status: 'helped' })),
    ).toMatchObject({
      status: 'given',
      version: 1,
      records: [{}, { status: 'helped', by: devi.id }],
    });
  });

  test('it cannot take the id of a scheduled dose', async () => {
    expect((await give('22:00', dose.id)).body.code).toBe('id_reused');
  });
});
