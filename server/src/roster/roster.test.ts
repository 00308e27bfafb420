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
import { addProduct } from '../../test/office.ts';
import { ask, askLeave, officeOf, WEEK } from '../../test/roster.ts';
import { onShiftUserIds } from './on-shift.ts';

const server = await startServer();
const other = await addCentre(server, 'Pusat Jagaan Damai');
const NEXT_WEEK = '2027-03-08';
let centre, admin, caregiver, nurse, place, publish, approve, deactivate;

beforeEach(async () => {
  server.clock.set('2027-03-01 07:00');
  centre = await addCentre(server);
  ({ admin, caregiver, nurse } = centre);
  ({ place, publish, approve, deactivate } = officeOf(server, centre));
});

const edit = ({ id, version }, changes) =>
  admin.patch(`/shifts/${id}`, { version, ...changes });
const weekOf = (person, week = WEEK) => ok(person.get(`/roster?week=${week}`));
const toldTo = async person =>
  (await ok(person.get('/alerts'))).items
    .filter(({ kind }) => kind === 'roster_published')
    .map(({ wording }) => wording.text.key)
    .sort();

describe('placing a shift', () => {
  test("takes the preset's times, and a night ends next morning", async () => {
    expect(
      await ok(place(nurse, '2027-03-07', 'night', { ward: 'Ward A' })),
    ).toMatchObject({
      day: '2027-03-07',
      start: at('2027-03-07 21:00'),
      end: at('2027-03-08 07:00'),
      ward: 'Ward A',
    });
    expect((await weekOf(admin, NEXT_WEEK)).shifts).toEqual([]);
  });

  test("spells its ward as the residents have it, so that the ward's handover reaches its carer", async () => {
    await addResident(centre, { ward: 'Ward A' });
    await addResident(centre, { ward: 'Ward B' });
    const shift = await ok(place(nurse, WEEK, 'afternoon', { ward: 'ward b' }));
    expect(shift.ward).toBe('Ward B');
    await ok(edit(shift, { ward: 'warda' }));
    await publish();

    const handover = await ok(
      nurse.get(`/handover?day=${WEEK}&shift=morning&ward=Ward A`),
    );
    expect(handover.incoming).toMatchObject([{ id: nurse.id }]);
  });

  test('follows an edited preset, which leaves earlier shifts alone', async () => {
    await ok(place(nurse, '2027-03-02', 'morning'));
    const changed = {
      ...(await weekOf(admin)).presets,
      morning: { start_time: '06:30', end_time: '14:30' },
    };
    await ok(admin.put('/roster/presets', changed));
    expect((await admin.put('/roster/presets', changed)).body.code).toBe(
      'stale_version',
    );
    expect((await admin.put('/roster/presets', { version: 1 })).status).toBe(
      400,
    );
    await ok(place(nurse, '2027-03-03', 'morning'));
    expect((await weekOf(admin)).shifts.map(({ start }) => start)).toEqual([
      at('2027-03-02 07:00'),
      at('2027-03-03 06:30'),
    ]);
  });

  test('three times with one id makes one shift', async () => {
    const id = randomUUID();
    await Promise.all(
      [1, 2, 3].map(() => ok(place(nurse, WEEK, 'night', { id }))),
    );
    expect((await weekOf(admin)).shifts).toHaveLength(1);
  });

  test("is refused when it is too long, a stranger's, or not the office's doing", async () => {
    expect(
      (await place(nurse, WEEK, 'morning', { end_time: '07:00' })).body.fields,
    ).toHaveProperty('end_time');
    expect(
      (await place(other.nurse, WEEK, 'morning')).body.fields,
    ).toHaveProperty('user_id');
    expect((await place(nurse, WEEK, 'morning', {}, nurse)).status).toBe(403);
  });
});

describe('overlapping shifts', () => {
  test('are refused across midnight and by an edit, while touching ones are not', async () => {
    await ok(place(nurse, '2027-03-02', 'night'));
    const morning = await ok(place(nurse, '2027-03-03', 'morning'));
    const { status, body } = await edit(morning, { start_time: '06:59' });
    expect([status, body.message]).toEqual([
      409,
      'Kavitha Raman already has a shift from 21:00 to 07:00 on 02/03/2027.',
    ]);
  });

  test('are refused across centres, with nothing of the other shift', async () => {
    await addMember(server, other.id, 'nurse', nurse);
    await ok(place(nurse, WEEK, 'office', { ward: 'Mawar' }, other.admin));
    expect((await place(nurse, WEEK, 'morning')).body).toEqual({
      code: 'shift_overlap',
      message:
        'This person has a shift at another centre that overlaps this one on 01/03/2027.',
    });
    await ok(place(nurse, '2027-03-02', 'morning'));
    const { shifts, workloads } = await weekOf(admin);
    expect([shifts.length, workloads]).toEqual([
      1,
      [{ user_id: nurse.id, minutes: 15 * 60, days: 2 }],
    ]);
  });

  test('placed at the same moment have exactly one winner', async () => {
    await addMember(server, other.id, 'nurse', nurse);
    const replies = await Promise.all(
      [admin, other.admin, centre.management, other.management].flatMap(
        planner =>
          ['morning', 'office'].map(kind =>
            place(nurse, WEEK, kind, {}, planner),
          ),
      ),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([
      201,
      ...Array(7).fill(409),
    ]);
  });
});

describe('publishing', () => {
  test('shows staff the drafts, puts them on shift and tells each once', async () => {
    for (const day of [WEEK, '2027-03-02', NEXT_WEEK])
      await ok(place(nurse, day, 'morning'));
    const onShift = () => server.asSystem(centre.id, onShiftUserIds);
    expect(await weekOf(nurse)).not.toHaveProperty('workloads');
    expect([
      (await weekOf(nurse)).shifts,
      (await ok(nurse.get('/home'))).clock.shifts,
      await onShift(),
    ]).toEqual([[], [], []]);

    expect([await publish(), await publish()]).toEqual([
      { shifts: 2 },
      { shifts: 0 },
    ]);
    expect((await weekOf(caregiver)).shifts).toHaveLength(2);
    expect((await weekOf(nurse, NEXT_WEEK)).shifts).toEqual([]);
    expect([
      await onShift(),
      await toldTo(nurse),
      await toldTo(caregiver),
    ]).toEqual([[nurse.id], ['roster.published'], []]);

    await approve(await askLeave(nurse, 'sick', WEEK));
    expect(await onShift()).toEqual([]);
  });

  test('makes every later change known to the people whom it touches', async () => {
    await ok(
      edit(await ok(place(nurse, '2027-03-02', 'morning')), { ward: 'Ward B' }),
    );
    await publish();
    const [shift] = (await weekOf(admin)).shifts;
    const moved = await ok(edit(shift, { kind: 'night' }));
    expect(moved).toMatchObject({
      start: at('2027-03-02 21:00'),
      ward: 'Ward B',
    });
    expect((await edit(shift, { ward: 'Ward C' })).body.current).toEqual(moved);
    await ok(edit(moved, { user_id: caregiver.id }));
    await ok(admin.delete(`/shifts/${shift.id}`));

    expect(await toldTo(nurse)).toEqual([
      'roster.changed',
      'roster.published',
      'roster.removed',
    ]);
    expect(await toldTo(caregiver)).toEqual(['roster.added', 'roster.removed']);
  });
});

test('copying last week skips leave, former staff, filled days and clashes, and can be undone', async () => {
  const leaver = await addMember(server, centre.id, 'caregiver', 'Jason Tan');
  await addMember(server, other.id, 'nurse', nurse);
  for (const day of ['2027-03-01', '2027-03-02', '2027-03-04', '2027-03-05'])
    await ok(place(nurse, day, 'morning', { ward: 'Ward A' }));
  await ok(place(leaver, WEEK, 'night'));
  await deactivate(leaver);
  await approve(await askLeave(nurse, 'annual', '2027-03-08'));
  await ok(place(nurse, '2027-03-09', 'night'));
  await publish(NEXT_WEEK);
  await ok(place(nurse, '2027-03-11', 'office', {}, other.admin));

  const copy = () => ok(admin.post('/roster/copy', { week: NEXT_WEEK }));
  expect([await copy(), await copy()]).toEqual([
    { copied: 1, skipped: 4 },
    { copied: 0, skipped: 5 },
  ]);
  expect((await weekOf(admin, NEXT_WEEK)).shifts).toMatchObject([
    { kind: 'night' },
    { start: at('2027-03-12 07:00'), ward: 'Ward A', published: false },
  ]);
  await ok(admin.post('/roster/discard', { week: NEXT_WEEK }));
  expect((await weekOf(admin, NEXT_WEEK)).shifts).toMatchObject([
    { kind: 'night' },
  ]);
});

test('the list of shifts runs from this week unless asked, with drafts only for planners', async () => {
  for (const day of ['2027-02-26', WEEK, NEXT_WEEK])
    await ok(place(nurse, day, 'morning'));
  await publish();
  const days = async (person, query = '') =>
    (await ok(person.get(`/shifts${query}`))).items.map(({ day }) => day);
  expect(await days(caregiver)).toEqual([WEEK]);
  expect(await days(admin)).toEqual([WEEK, NEXT_WEEK]);
  expect(await days(admin, `?from=2027-02-01&to=${WEEK}`)).toEqual([
    '2027-02-26',
    WEEK,
  ]);
});

test('deactivation frees a person for their other centre, and keeps what bears on their pay', async () => {
  const there = await addMember(server, other.id, 'caregiver', caregiver);
  await ok(place(caregiver, '2027-03-01', 'morning'));
  await ok(place(caregiver, '2027-03-02', 'morning'));
  await publish();
  const open = await ok(caregiver.post('/attendance/clock-in', {}));
  const product = await addProduct(centre);
  const asked = [
    await approve(await askLeave(caregiver, 'annual', '2027-03-15')),
    await askLeave(caregiver, 'annual', '2027-03-16'),
    await ask(caregiver, 'stock', { product_id: product.id, qty: 1 }),
    await askLeave(caregiver, 'sick', '2027-03-01'),
    await ask(caregiver, 'claim', {
      amount_myr: 20,
      category: 'transport',
      date: WEEK,
    }),
  ];
  server.clock.set('2027-03-01 10:00');
  await ok(
    admin.patch(`/staff/${caregiver.id}`, { version: 1, active: false }),
  );

  const statusOf = async ({ id }) =>
    (await ok(admin.get(`/requests/${id}`))).status;
  expect(await Promise.all(asked.map(statusOf))).toEqual([
    'cancelled',
    'cancelled',
    'cancelled',
    'pending',
    'pending',
  ]);
  expect((await weekOf(admin)).shifts).toMatchObject([{ day: '2027-03-01' }]);
  expect((await ok(admin.get('/attendance/overview'))).to_fix).toMatchObject([
    { id: open.id },
  ]);
  await ok(there.post('/attendance/clock-in', {}));
  await ok(place(caregiver, '2027-03-02', 'morning', {}, other.admin));
  await askLeave(there, 'annual', '2027-03-15', '2027-03-16');
});

describe('leave counts', () => {
  test('the shifts that were covered before an absence was recorded, but not an earlier swap', async () => {
    for (const day of ['03', '04', '05', '06', '07'])
      await ok(place(caregiver, `2027-03-${day}`, 'morning'));
    await publish();
    const [given, removed, swapped] = (await weekOf(admin)).shifts;
    await ok(edit(swapped, { user_id: nurse.id }));
    server.clock.set('2027-03-02 22:00');
    await ok(edit(given, { user_id: nurse.id }));
    await ok(admin.delete(`/shifts/${removed.id}`));

    server.clock.set('2027-03-07 09:00');
    const absence = await ok(
      admin.post('/requests/absences', {
        user_id: caregiver.id,
        payload: { type: 'sick', from: '2027-03-03', to: '2027-03-06' },
      }),
    );
    expect(absence.payload.days).toBe(3);
  });

  test('the shifts that it excuses at another centre', async () => {
    await addMember(server, other.id, 'nurse', nurse);
    await ok(place(nurse, '2027-03-02', 'morning'));
    await ok(place(nurse, '2027-03-06', 'morning', {}, other.admin));
    await publish();
    await ok(other.admin.post('/roster/publish', { week: WEEK }));
    expect(
      (await askLeave(nurse, 'annual', '2027-03-02', '2027-03-07')).payload
        .days,
    ).toBe(2);
  });
});

test('colleagues see approved leave but not why, and nothing that is only asked for', async () => {
  await approve(await askLeave(nurse, 'sick', '2027-03-02'));
  await askLeave(nurse, 'annual', '2027-03-04');
  expect((await weekOf(caregiver)).leave).toEqual([
    {
      user_id: nurse.id,
      status: 'approved',
      from: '2027-03-02',
      to: '2027-03-02',
    },
  ]);
  for (const person of [nurse, admin])
    expect((await weekOf(person)).leave).toMatchObject([
      { type: 'sick' },
      { type: 'annual', status: 'pending' },
    ]);
});

test('leave approved at another centre excuses a shift here, without saying why', async () => {
  const there = await addMember(server, other.id, 'nurse', nurse);
  await ok(place(nurse, WEEK, 'morning'));
  await publish();
  const { id } = await askLeave(there, 'sick', WEEK);
  await ok(other.admin.post(`/requests/${id}/approve`, {}));

  expect((await weekOf(admin)).leave).toEqual([
    { user_id: nurse.id, status: 'approved', from: WEEK, to: WEEK },
  ]);
  expect((await ok(nurse.get('/home'))).clock.shifts).toEqual([]);
  server.clock.set('2027-03-02 07:00');
  expect((await ok(nurse.get('/attendance/missed'))).items).toEqual([]);
});
