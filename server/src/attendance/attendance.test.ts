import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { addCentre, addMember, at, ok, startServer } from '../../test/index.ts';
import { onShiftUserIds } from '../roster/on-shift.ts';
import { attendance } from './attendance.tables.ts';

const server = await startServer();
const other = await addCentre(server, 'Pusat Jagaan Damai');
let centre, admin, caregiver, nurse;

beforeEach(async () => {
  server.clock.set('2027-03-01 07:00');
  centre = await addCentre(server);
  ({ admin, caregiver, nurse } = centre);
});

const clockIn = (person, body = {}) =>
  person.post('/attendance/clock-in', body);
const clockOut = (person, body = {}) =>
  person.post('/attendance/clock-out', body);
const history = async (person, month = '2027-03-01') =>
  (await ok(person.get(`/attendance?month=${month}`))).items;
const overview = () => ok(admin.get('/attendance/overview'));
const refusal = async call => {
  const { status, body } = await call;
  return [status, body.code];
};
const correct = ({ id, version }, changes) =>
  admin.patch(`/attendance/${id}`, { version, reason: 'Forgot', ...changes });

describe('clocking', () => {
  test('in at 18:30 and out at 07:10 is one record of 12 h 40 on the first day', async () => {
    server.clock.set('2027-03-31 18:30');
    await ok(clockIn(caregiver));
    server.clock.set('2027-04-01 07:10');
    await ok(clockOut(caregiver));

    expect(await history(caregiver)).toMatchObject([
      {
        day: '2027-03-31',
        clock_in: at('2027-03-31 18:30'),
        clock_out: at('2027-04-01 07:10'),
        offline: false,
      },
    ]);
    expect(await history(caregiver, '2027-04-01')).toEqual([]);
    const minutesIn = async month =>
      (await ok(admin.get(`/timesheet?month=${month}`))).rows.find(
        row => row.user_id === caregiver.id,
      ).worked_minutes;
    expect([
      await minutesIn('2027-03-01'),
      await minutesIn('2027-04-01'),
    ]).toEqual([12 * 60 + 40, 0]);
  });

  test('in twice, or out without being in, is refused', async () => {
    expect(await refusal(clockOut(caregiver))).toEqual([409, 'not_clocked_in']);
    await ok(clockIn(caregiver));
    expect(await refusal(clockIn(caregiver))).toEqual([
      409,
      'already_clocked_in',
    ]);
  });

  test('in at two centres at once has exactly one winner', async () => {
    const there = await addMember(server, other.id, 'caregiver', caregiver);
    const replies = await Promise.all(
      [caregiver, there, caregiver, there, caregiver, there].map(person =>
        clockIn(person),
      ),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([
      201, 409, 409, 409, 409, 409,
    ]);
  });

  test('in elsewhere shows in the status, and is closed only there', async () => {
    const there = await addMember(server, other.id, 'caregiver', caregiver);
    const { id } = await ok(clockIn(there));
    expect((await ok(caregiver.get('/home'))).clock).toEqual({
      recent: [],
      shifts: [],
      elsewhere: { id, centre_name: other.name, clock_in: server.clock.now() },
    });
    expect((await clockOut(caregiver)).body.message).toContain(other.name);
    expect((await overview()).present).toEqual([]);
    await ok(clockOut(there));
  });

  test('in here closes a record that was forgotten elsewhere, for that office to fix', async () => {
    const second = await addCentre(server);
    const there = await addMember(server, second.id, 'caregiver', caregiver);
    const { id } = await ok(clockIn(caregiver));
    const colleagues = await ok(clockIn(nurse));
    server.clock.set('2027-03-01 21:00');
    expect(
      await refusal(clockIn(there, { forgotten_id: colleagues.id })),
    ).toEqual([409, 'already_clocked_in']);
    await ok(clockIn(there, { forgotten_id: id }));
    expect(await overview()).toMatchObject({
      to_fix: [{ id, clock_out: at('2027-03-01 21:00') }],
      present: [{ id: colleagues.id }],
    });
  });

  test('out a moment before the clock-in, as a rounded time is, closes the record', async () => {
    const { clock_in } = await ok(clockIn(caregiver));
    const rounded = new Date(Date.parse(clock_in) - 400);
    expect((await ok(clockOut(caregiver, { at: rounded }))).clock_out).toBe(
      clock_in,
    );
  });

  test('that is sent again changes nothing, even during a later shift', async () => {
    const [arrival, departure] = [{ id: randomUUID() }, { id: randomUUID() }];
    await Promise.all([1, 2, 3].map(() => ok(clockIn(caregiver, arrival))));
    server.clock.set('2027-03-01 14:00');
    const closed = await ok(clockOut(caregiver, departure));
    server.clock.set('2027-03-02 07:00');
    await ok(clockIn(caregiver));

    expect(await ok(clockIn(caregiver, arrival))).toEqual(closed);
    expect(await ok(clockOut(caregiver, departure))).toEqual(closed);
    expect(
      (await history(caregiver)).map(({ clock_out }) => clock_out),
    ).toEqual([null, closed.clock_out]);
  });

  test("offline keeps the device's time, and is marked whether or not the device knew", async () => {
    server.clock.set('2027-03-01 15:00');
    await ok(clockIn(caregiver, { at: at('2027-03-01 06:55'), offline: true }));
    expect(
      await ok(clockOut(caregiver, { acted_at: at('2027-03-01 14:05') })),
    ).toMatchObject({
      clock_in: at('2027-03-01 06:55'),
      clock_out: at('2027-03-01 14:05'),
      offline: true,
      clock_out_offline: true,
    });
  });

  test('in the future, out before in, or inside an earlier record is refused', async () => {
    expect(
      (await clockIn(caregiver, { at: at('2027-03-01 09:00') })).status,
    ).toBe(400);
    await ok(clockIn(caregiver, { at: at('2027-03-01 05:00') }));
    expect(
      (await clockOut(caregiver, { at: at('2027-03-01 04:00') })).status,
    ).toBe(400);
    await ok(clockOut(caregiver));
    expect(
      await refusal(clockIn(caregiver, { at: at('2027-03-01 06:00') })),
    ).toEqual([409, 'attendance_overlap']);
  });

  test('that syncs after the same shift was clocked on another device counts no hour twice', async () => {
    server.clock.set('2027-03-01 15:00');
    await ok(clockIn(caregiver, { at: at('2027-03-01 07:05') }));
    await ok(clockOut(caregiver, { at: at('2027-03-01 14:00') }));
    await ok(clockIn(caregiver, { at: at('2027-03-01 07:00') }));
    expect((await ok(clockOut(caregiver))).clock_out).toBe(
      at('2027-03-01 07:05'),
    );
  });
});

test('the database holds one open record a person, and deletes none', async () => {
  await addMember(server, other.id, 'caregiver', caregiver);
  await ok(clockIn(caregiver));
  const refused = work =>
    server.asSystem(other.id, work).catch(error => error.cause.message);
  const second = {
    centre_id: other.id,
    user_id: caregiver.id,
    day: '2027-02-01',
    clock_in: at('2027-02-01 07:00'),
  };
  expect(
    await refused(({ db }) => db.insert(attendance).values(second)),
  ).toMatch('attendance_one_open');
  expect(
    await refused(({ db }) => db.execute(sql`delete from attendance`)),
  ).toMatch('permission denied');
});

describe('a forgotten clock-out', () => {
  test('is listed to fix after 16 hours, when its person is no longer on shift', async () => {
    const record = await ok(clockIn(nurse));
    const state = async () => {
      const { present, to_fix } = await overview();
      return [
        present.length,
        to_fix.length,
        await server.asSystem(centre.id, onShiftUserIds),
      ];
    };
    server.clock.set('2027-03-01 23:00');
    expect(await state()).toEqual([1, 0, [nurse.id]]);
    server.clock.set('2027-03-01 23:01');
    expect(await state()).toEqual([0, 1, []]);

    const clock_out = at('2027-03-01 14:00');
    expect(
      (await correct(record, { clock_out, reason: ' ' })).body.fields,
    ).toHaveProperty('reason');
    expect((await correct(record, {})).body.fields).toHaveProperty('clock_out');
    await ok(correct(record, { clock_out }));
    expect(await state()).toEqual([0, 0, []]);
    expect(await history(nurse)).toMatchObject([
      {
        clock_out,
        corrected_by_name: admin.full_name,
        correction_reason: 'Forgot',
      },
    ]);
  });

  test('that the person closes next morning lets them in again, and still waits for a fix', async () => {
    const open = await ok(clockIn(nurse));
    server.clock.set('2027-03-02 06:58');
    const closed = await ok(clockOut(nurse));
    await ok(clockIn(nurse));
    expect((await overview()).to_fix).toMatchObject([{ id: open.id }]);

    const clock_out = at('2027-03-01 14:00');
    expect((await correct(open, { clock_out })).body.current).toEqual(closed);
    await ok(correct(closed, { clock_out }));
    expect((await overview()).to_fix).toEqual([]);
  });
});

describe('the office', () => {
  const add = changes =>
    admin.post('/attendance', {
      user_id: caregiver.id,
      clock_in: at('2027-02-27 21:00'),
      clock_out: at('2027-02-28 07:00'),
      reason: 'Phone was flat',
      ...changes,
    });

  test('adds a forgotten record, but not twice', async () => {
    expect(await ok(add({}))).toMatchObject({
      day: '2027-02-27',
      correction_reason: 'Phone was flat',
    });
    expect(await refusal(add({}))).toEqual([409, 'attendance_overlap']);
  });

  test.each([
    ['ends before it starts', { clock_out: at('2027-02-27 20:00') }],
    ['lasts over a day', { clock_out: at('2027-02-28 21:01') }],
    [
      'ends in the future',
      { clock_in: at('2027-03-01 06:00'), clock_out: at('2027-03-01 08:00') },
    ],
  ])('cannot add a record that %s', async (_name, times) => {
    expect(Object.keys((await add(times)).body.fields)).toEqual(['clock_out']);
  });

  test("learns nothing of another centre's staff", async () => {
    const theirs = await ok(clockIn(other.nurse));
    expect(
      (
        await add({
          user_id: other.nurse.id,
          clock_in: theirs.clock_in,
          clock_out: null,
        })
      ).status,
    ).toBe(404);
    expect((await correct(theirs, {})).status).toBe(404);
  });

  test('voids a record, which stays in the history and frees its time', async () => {
    await ok(correct(await ok(clockIn(caregiver)), { voided: true }));
    await ok(clockIn(caregiver));
    expect(
      (await history(caregiver)).map(({ voided }) => voided).sort(),
    ).toEqual([false, true]);
  });

  test('sees who is rostered and has not come, and who came late', async () => {
    for (const { id } of [nurse, caregiver])
      await ok(
        admin.post('/shifts', {
          user_id: id,
          day: '2027-03-01',
          kind: 'morning',
        }),
      );
    await ok(admin.post('/roster/publish', { week: '2027-03-01' }));
    server.clock.set('2027-03-01 07:20');
    await ok(clockIn(nurse));
    expect(await overview()).toMatchObject({
      present: [{ full_name: nurse.full_name }],
      awaited: [{ full_name: caregiver.full_name }],
    });
    expect(await history(nurse)).toMatchObject([{ late_minutes: 20 }]);
  });

  test("alone reads or changes another person's attendance", async () => {
    const { id, version } = await ok(clockIn(caregiver));
    const replies = [
      await nurse.get(`/attendance?user_id=${caregiver.id}`),
      await nurse.get(`/attendance/missed?user_id=${caregiver.id}`),
      await nurse.get('/attendance/overview'),
      await nurse.get('/timesheet/csv?month=2027-03-01'),
      await caregiver.patch(`/attendance/${id}`, { version, reason: 'Mine' }),
    ];
    expect(replies.map(({ status }) => status)).toEqual(Array(5).fill(403));
    expect(
      (await ok(admin.get(`/attendance?user_id=${caregiver.id}`))).items,
    ).toMatchObject([{ id }]);
  });
});
