import { randomUUID } from 'node:crypto';
import {
  awaitsReading,
  isMeantFor,
  markOf,
  marksOf,
  partsOf,
  progressOf,
  readersOf,
} from '@santun/domain/handover';
import { DEFAULT_PRESETS } from '@santun/domain/roster';
import { beforeEach, describe, expect, test } from 'vitest';
import { addFall } from '../../test/incidents.ts';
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
  marOf,
  orderFields,
} from '../../test/medication.ts';

const server = await startServer();
const NIGHT = { day: '2027-03-01', shift: 'night', ward: 'Ward A' };
const MORNING = { ...NIGHT, day: '2027-03-02', shift: 'morning' };
let centre, nurse, caregiver, devi, tan, aminah;

beforeEach(async () => {
  server.clock.set('2027-03-01 12:00');
  centre = await addCentre(server);
  ({ nurse, caregiver } = centre);
  devi = await addMember(server, centre.id, 'caregiver', 'Devi');
  tan = await addResident(centre);
  aminah = await addResident(centre, { name: 'Aminah', room: '102' });
});

const during = (time: string) => server.clock.set(`2027-03-02 ${time}`);
const read = (key = NIGHT) =>
  ok(centre.admin.get(`/handover?${new URLSearchParams(key)}`));
const record = (resident, what, body) =>
  ok(nurse.post(`/residents/${resident.id}/${what}`, body));
const note = (resident, body, fields = {}) =>
  record(resident, 'notes', {
    type: 'clinical',
    body,
    for_handover: true,
    ...fields,
  });
const acknowledge = (person, handover) =>
  ok(
    person.post('/handover/acknowledgements', {
      ...NIGHT,
      seen: marksOf(handover),
    }),
  );

async function recordDose(resident, drug, fields) {
  const doses = await marOf(nurse, resident, '2027-03-02');
  const { id } = doses.find(dose => dose.drug === drug);
  return ok(nurse.post(`/mar/${id}/records`, { id: randomUUID(), ...fields }));
}

async function rosterForMorning(...places) {
  for (const [{ id }, ward] of places)
    await ok(
      centre.admin.post('/shifts', {
        ...DEFAULT_PRESETS.morning,
        user_id: id,
        kind: 'morning',
        day: '2027-03-02',
        ward,
      }),
    );
  await ok(centre.admin.post('/roster/publish', { week: '2027-03-01' }));
}

async function waitingFor(person) {
  const latest = await ok(person.get('/handover/latest'));
  return latest.handovers
    .filter(
      one =>
        isMeantFor(one, person.id, latest) &&
        awaitsReading(one, person.id, server.clock.now()),
    )
    .map(({ ward, shift }) => `${ward} ${shift}`);
}

describe('what it holds', () => {
  test("all that is notable in a ward's night, and nothing that is routine", async () => {
    const inWardB = await addResident(centre, { ward: 'Ward B' });
    for (const drug of ['Amlodipine', 'Metformin', 'Aspirin'])
      await addOrder(nurse, tan, { drug, times: ['05:00'] });
    await addOrder(nurse, aminah, { drug: 'Thyroxine', times: ['06:00'] });
    const forPain = await addOrder(nurse, tan, AS_NEEDED);
    const laxative = await addOrder(nurse, tan, { drug: 'Lactulose' });

    during('01:00');
    await record(tan, 'vitals', { spo2: 97 });
    await record(inWardB, 'vitals', { spo2: 85 });
    await note(tan, 'Slept', { for_handover: false });
    await record(tan, 'daily-care', {
      kind: 'drink',
      detail: 'water',
      volume_ml: 200,
    });
    await record(tan, 'daily-care', { kind: 'turn', detail: 'left' });
    await record(tan, 'daily-care', { kind: 'turn', detail: 'refused' });
    during('01:30');
    await ok(
      nurse.post(`/medications/${forPain.id}/doses`, {
        id: randomUUID(),
        reason: 'Knee',
      }),
    );
    during('02:00');
    await note(tan, 'Clinic at ten');
    during('02:30');
    await ok(
      nurse.put(`/medications/${laxative.id}`, {
        ...orderFields({ drug: 'Lactulose', dose: '10 mg' }),
        version: 1,
      }),
    );
    during('02:40');
    await ok(
      nurse.post(`/medications/${laxative.id}/stop`, {
        version: 2,
        reason: 'Loose',
      }),
    );
    during('03:00');
    await addFall(caregiver, aminah, at('2027-03-02 02:55'), {
      harm: 'serious',
    });
    await record(aminah, 'vitals', { pulse: 130 });
    during('03:30');
    await record(aminah, 'away', { reason: 'hospital' });
    during('05:00');
    await recordDose(tan, 'Amlodipine', { status: 'given' });
    await recordDose(tan, 'Metformin', { status: 'refused', reason: 'Nausea' });
    during('06:30');
    const lee = await addResident(centre, {
      name: 'Lee',
      admitted_on: '2027-03-02',
    });

    const [first, second, third, ...others] = partsOf(await read());
    expect(others).toEqual([]);
    expect(first).toMatchObject({
      id: aminah.id,
      items: [
        { incident: { harm: 'serious' }, by: caregiver.full_name },
        { reading: { pulse: 130 } },
        { change: 'away', reason: 'hospital' },
        { dose: { drug: 'Thyroxine', status: 'held', absence: 'away' } },
      ],
    });
    expect(second.items.slice(0, 5)).toMatchObject([
      { care: { detail: 'refused' } },
      { dose: { as_needed: true, reason: 'Knee' } },
      { note: { body: 'Clinic at ten' } },
      { change: 'changed', order: { dose: '10 mg' }, before: { dose: '5 mg' } },
      { change: 'stopped', reason: 'Loose' },
    ]);
    expect(
      second.items
        .slice(5)
        .map(({ dose }) => `${dose.drug} ${dose.status}`)
        .sort(),
    ).toEqual(['Aspirin missed', 'Metformin refused']);
    expect(second.care).toMatchObject({ turn: 1, fluids: { in_ml: 200 } });
    expect(third).toMatchObject({
      id: lee.id,
      items: [{ change: 'admitted' }],
    });

    during('07:30');
    expect((await read(MORNING)).items).toMatchObject([
      { change: 'still_away' },
    ]);
    await record(aminah, 'return', {});
    expect((await read(MORNING)).items).toMatchObject([{ change: 'back' }]);
  });

  test('homecare has its own, and an incident about nobody is in every one', async () => {
    const client = await addResident(centre, {
      status: 'homecare',
      address: '12 Jalan Mawar',
    });
    during('01:00');
    await note(client, 'Key is with the neighbour');
    await addFall(caregiver, null, at('2027-03-02 00:30'), {
      kind: 'other',
      circumstances: ['equipment'],
    });
    const typesIn = async ward =>
      (await read({ ...NIGHT, ward })).items.map(({ type }) => type);
    expect(await typesIn('Ward A')).toEqual(['incident']);
    expect(await typesIn('')).toEqual(['incident', 'note']);
  });

  test("shifts follow the centre's presets", async () => {
    await ok(
      centre.admin.put('/roster/presets', {
        ...DEFAULT_PRESETS,
        morning: { start_time: '06:00', end_time: '14:00' },
      }),
    );
    during('06:30');
    await note(tan, 'Up early');
    expect(await read()).toMatchObject({
      end: at('2027-03-02 06:00'),
      items: [],
    });
    expect((await read(MORNING)).items).toHaveLength(1);
  });
});

describe('giving and reading', () => {
  test('only a nurse gives it, once however often it is sent, and not before its shift', async () => {
    const remarks = { ...NIGHT, id: randomUUID(), body: 'Quiet night' };
    expect((await nurse.post('/handover/remarks', remarks)).status).toBe(400);
    during('06:50');
    expect((await devi.post('/handover/remarks', remarks)).status).toBe(403);
    await ok(nurse.post('/handover/remarks', remarks));
    await ok(nurse.post('/handover/remarks', remarks));
    expect((await read()).signatures).toMatchObject([
      { kind: 'remarks', body: 'Quiet night', author_name: nurse.full_name },
    ]);
  });

  test("it waits for the ward's incoming roster until each has acknowledged it", async () => {
    await addResident(centre, { ward: 'Ward B' });
    const sister = await addMember(server, centre.id, 'nurse', 'Wong');
    await rosterForMorning(
      [devi, 'Ward A'],
      [caregiver, 'Ward B'],
      [sister, ''],
    );
    during('06:50');
    expect(await waitingFor(devi)).toEqual([]);
    await ok(nurse.post('/handover/remarks', NIGHT));
    expect(
      await Promise.all([devi, sister, caregiver, nurse].map(waitingFor)),
    ).toEqual([['Ward A night'], ['Ward A night'], [], []]);
    await acknowledge(devi, await read());
    expect(await waitingFor(devi)).toEqual([]);
    expect(readersOf(await read())).toMatchObject([
      { full_name: 'Devi', signed_at: at('2027-03-02 06:50') },
      { full_name: 'Wong', signed_at: undefined },
    ]);
  });

  test('one that nobody gave still waits, also for someone who clocked in unrostered', async () => {
    during('06:00');
    await note(tan, 'Fasting');
    during('07:05');
    await ok(devi.post('/attendance/clock-in', {}));
    expect(await waitingFor(devi)).toEqual(['Ward A night']);
    expect(await waitingFor(caregiver)).toEqual([]);
  });
});

describe('a record that syncs late', () => {
  const unseenBy = async person => {
    const handover = await read();
    const { unseen } = progressOf(handover, person.id);
    return handover.items.filter(item => unseen.includes(markOf(item)));
  };

  test('is new to whoever read an older copy, and is handed on by the shift in which it came', async () => {
    await rosterForMorning([devi, 'Ward A']);
    during('07:00');
    const heldOffline = await read();
    during('09:00');
    const fall = await addFall(caregiver, tan, at('2027-03-02 04:00'));
    const reading = await record(tan, 'vitals', {
      spo2: 88,
      taken_at: at('2027-03-02 04:05'),
    });
    during('09:30');
    await acknowledge(devi, heldOffline);

    const both = [{ id: fall.id }, { id: reading.id }];
    expect(await unseenBy(devi)).toMatchObject(both);
    expect(await waitingFor(devi)).toEqual(['Ward A night']);
    expect((await read(MORNING)).items).toMatchObject(both);
    await acknowledge(devi, await read());
    expect(await waitingFor(devi)).toEqual([]);
  });

  test('never takes away what was read: a missed dose turns to given, a struck note stays struck', async () => {
    await addOrder(nurse, tan, { times: ['05:00'] });
    during('06:00');
    const { id } = await note(tan, 'Nil by mouth');
    during('07:00');
    await acknowledge(devi, await read());
    during('07:20');
    await recordDose(tan, 'Amlodipine', {
      status: 'given',
      acted_at: at('2027-03-02 05:05'),
    });
    await ok(
      nurse.post(`/notes/${id}/strike`, {
        version: 1,
        reason: 'Wrong resident',
      }),
    );
    expect(await unseenBy(devi)).toMatchObject([
      { dose: { status: 'given' }, at: at('2027-03-02 05:05') },
      { id, struck: true },
    ]);
  });

  test('a refusal from the night is carried into the morning', async () => {
    await addOrder(nurse, tan, { times: ['02:00'] });
    during('10:00');
    await recordDose(tan, 'Amlodipine', {
      status: 'refused',
      reason: 'Asleep',
      acted_at: at('2027-03-02 02:05'),
    });
    expect((await read(MORNING)).items).toMatchObject([
      { dose: { status: 'refused' } },
    ]);
  });
});
