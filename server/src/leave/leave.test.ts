import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { PDF, upload } from '../../test/files.ts';
import { addCentre, addMember, at, ok, startServer } from '../../test/index.ts';
import { rowsOf } from '../platform/database/queries.ts';
import { shifts } from '../roster/roster.tables.ts';
import { leaveBetween } from './leave-between.ts';

const server = await startServer();
let centre, caregiver, admin;
beforeEach(async () => {
  server.clock.set('2027-03-01 07:00');
  centre = await addCentre(server);
  ({ caregiver, admin } = centre);
});

const apply = (person, from, to = from, more = {}) =>
  person.post('/requests', {
    kind: 'leave',
    payload: { type: 'annual', from, to, reason: 'Balik kampung', ...more },
  });
const daysFor = async (...leave: Parameters<typeof apply>) =>
  (await ok(apply(...leave))).payload.days;
const approve = ({ id }) => ok(admin.post(`/requests/${id}/approve`));
const balanceOf = async (person, type = 'annual', year = 2027) =>
  (
    await ok(person.get(`/leave/balances/${person.id}?year=${year}`))
  ).balances.find(balance => balance.type === type);
const atSecondCentre = async person =>
  addMember(server, (await addCentre(server)).id, 'caregiver', person);
const roster = (day, published = true) =>
  server.asSystem(centre.id, ({ db }) =>
    db.insert(shifts).values({
      centre_id: centre.id,
      user_id: caregiver.id,
      kind: 'morning',
      day,
      start: at(`${day} 07:00`),
      end: at(`${day} 15:00`),
      published,
    }),
  );

describe('the day count', () => {
  test("is the server's, by the state's week and holidays", async () => {
    expect(
      await daysFor(caregiver, '2027-03-08', '2027-03-14', { days: 99 }),
    ).toBe(3);
    const kedah = await addCentre(server, 'Padi Emas', 'KDH');
    expect(await daysFor(kedah.caregiver, '2027-03-05', '2027-03-06')).toBe(0);
    expect(await daysFor(kedah.caregiver, '2027-03-07')).toBe(1);
  });

  test('makes a rostered Sunday one day, and ignores a draft roster', async () => {
    await roster('2027-03-07');
    await roster('2027-03-21', false);
    expect(await daysFor(caregiver, '2027-03-07')).toBe(1);
    expect(await daysFor(caregiver, '2027-03-02', '2027-03-03')).toBe(0);
    expect(await daysFor(caregiver, '2027-03-15', '2027-03-21')).toBe(5);
  });

  test('is fixed when the person applies, and matches the preview', async () => {
    const preview = await ok(
      caregiver.get('/leave/preview?type=annual&from=2027-03-15&to=2027-03-17'),
    );
    const request = await ok(apply(caregiver, '2027-03-15', '2027-03-17'));
    expect(preview.balances).toEqual([await balanceOf(caregiver)]);
    await roster('2027-03-15');
    expect((await approve(request)).payload.days).toBe(3);
    expect(await balanceOf(caregiver)).toMatchObject({ taken: 3, pending: 0 });
  });

  test("splits at a month's end and at a year's end", async () => {
    await ok(apply(caregiver, '2027-12-30', '2028-01-05'));
    const [december] = await server.asSystem(centre.id, scope =>
      leaveBetween(scope, '2027-12-01', '2027-12-31'),
    );
    expect(december.counted_days).toEqual(['2027-12-30', '2027-12-31']);
    expect((await balanceOf(caregiver)).pending).toBe(2);
    expect((await balanceOf(caregiver, 'annual', 2028)).pending).toBe(3);
  });

  test("follows an admin's working week and holidays", async () => {
    const week = { version: 0, working_week: [1, 2, 3, 4, 5, 6] };
    const list = {
      year: 2028,
      version: 0,
      holidays: [{ date: '2028-12-31', name: 'Cuti Peristiwa' }],
    };
    expect((await caregiver.patch('/leave/policy', week)).status).toBe(403);
    expect(
      (await admin.put('/leave/holidays', { ...list, year: 2027 })).status,
    ).toBe(400);
    expect(
      (await admin.patch('/leave/policy', { ...week, working_week: [] }))
        .status,
    ).toBe(400);
    await ok(admin.patch('/leave/policy', week));
    expect((await ok(admin.put('/leave/holidays', list))).confirmed).toBe(true);
    // Saturday counts, and Monday replaces the holiday on Sunday.
    expect(await daysFor(caregiver, '2028-12-30')).toBe(1);
    expect(await daysFor(caregiver, '2029-01-01', '2029-01-02')).toBe(1);
  });
});

describe('an application is refused', () => {
  test('for yesterday at 00:30 centre time, unless it repeats one sent before midnight', async () => {
    const sentBefore = {
      id: randomUUID(),
      kind: 'leave',
      payload: { type: 'annual', from: '2027-03-01', to: '2027-03-01' },
    };
    const stored = await ok(centre.nurse.post('/requests', sentBefore));
    server.clock.set('2027-03-02 00:30');
    expect(await ok(centre.nurse.post('/requests', sentBefore))).toEqual(
      stored,
    );
    const { status, body } = await apply(caregiver, '2027-03-01');
    expect([status, Object.keys(body.fields)]).toEqual([400, ['payload.from']]);
    expect(await daysFor(caregiver, '2027-03-02')).toBe(1);
  });

  test.each([
    ['2027-03-09', '2027-03-08'],
    ['2027-03-09', '2028-03-09'],
    ['2027-03-09', null],
    ['2027-02-30', '2027-03-08'],
  ])('from %s to %s', async (from, to) => {
    expect((await apply(caregiver, from, to)).status).toBe(400);
  });

  test('for 8-15 March while 10-11 March is held, at any centre, until that is cancelled', async () => {
    const held = await ok(apply(caregiver, '2027-03-10', '2027-03-11'));
    for (const person of [caregiver, await atSecondCentre(caregiver)]) {
      const { status, body } = await apply(person, '2027-03-08', '2027-03-15');
      expect([status, body.code]).toEqual([409, 'leave_overlap']);
    }
    expect((await apply(caregiver, '2027-03-11', '2027-03-12')).status).toBe(
      409,
    );
    await ok(caregiver.post(`/requests/${held.id}/cancel`));
    expect(await daysFor(caregiver, '2027-03-08', '2027-03-15')).toBe(4);
  });

  test('for all but one of several simultaneous overlapping ones', async () => {
    const people = [caregiver, await atSecondCentre(caregiver)];
    const replies = await Promise.all(
      [1, 2, 3, 4, 5, 6].map(day =>
        apply(people[day % 2], `2027-04-0${day}`, '2027-04-09'),
      ),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([
      201, 409, 409, 409, 409, 409,
    ]);
  });
});

describe('a balance', () => {
  test('can be exceeded, which both sides see; only the approver sees who else is away', async () => {
    await ok(
      apply(await atSecondCentre(centre.nurse), '2027-04-16', '2027-04-20'),
    );
    await ok(apply((await addCentre(server)).nurse, '2027-04-16'));
    const request = await ok(apply(caregiver, '2027-04-05', '2027-04-16'));
    const [own, approvers] = await Promise.all(
      [caregiver, admin].map(
        async person =>
          (await ok(person.get(`/requests/${request.id}`))).outlook,
      ),
    );
    expect(own.balances).toMatchObject([{ entitled: 8, pending: 10 }]);
    expect(own).not.toHaveProperty('also_away');
    expect(approvers).toMatchObject({
      ...own,
      also_away: [{ user_id: centre.nurse.id, elsewhere: true }],
    });
    expect((await approve(request)).status).toBe('approved');
  });

  test('counts leave at every centre, and is closed to colleagues and other centres', async () => {
    await approve(await ok(apply(caregiver, '2027-04-05', '2027-04-06')));
    expect((await balanceOf(await atSecondCentre(caregiver))).taken).toBe(2);

    const path = `/leave/balances/${caregiver.id}?year=2027`;
    const preview = `/leave/preview?type=sick&from=2027-04-05&to=2027-04-05&user_id=${caregiver.id}`;
    const other = await addCentre(server);
    for (const route of [path, preview]) {
      expect((await centre.nurse.get(route)).status).toBe(403);
      expect((await other.admin.get(route)).status).toBe(404);
    }
    expect(
      await server.asSystem(other.id, scope =>
        rowsOf(
          scope,
          sql`select * from leave_days_used(2027, ${caregiver.id})`,
        ),
      ),
    ).toEqual([]);
  });

  test("follows the centre's entitlements and a person's adjustment for that year", async () => {
    const { entitlements } = await ok(admin.get('/leave/policy'));
    entitlements.annual.under_2 = 10;
    await ok(admin.patch('/leave/policy', { version: 0, entitlements }));
    const carried = {
      year: 2027,
      version: 0,
      annual: 3,
      sick: 0,
      reason: 'Carried forward',
    };
    const replies = await Promise.all(
      [admin, centre.management].map(person =>
        person.put(`/leave/balances/${caregiver.id}`, carried),
      ),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await balanceOf(caregiver)).entitled).toBe(13);
    expect((await balanceOf(caregiver, 'annual', 2028)).entitled).toBe(10);
    expect(
      (await admin.put(`/leave/balances/${admin.id}`, carried)).status,
    ).toBe(403);
  });
});

describe('an absence', () => {
  const record = (by, person, day, more = {}) =>
    by.post('/requests/absences', {
      user_id: person.id,
      payload: { type: 'sick', from: day, to: day, ...more },
    });

  test('is recorded with its certificate, which colleagues cannot open', async () => {
    const { id: certificate_path } = await ok(upload(admin, PDF));
    const absence = await ok(
      record(admin, caregiver, '2027-02-26', { certificate_path }),
    );
    expect(absence).toMatchObject({
      status: 'approved',
      requester: caregiver.id,
      is_absence: true,
    });
    expect((await balanceOf(caregiver, 'sick')).taken).toBe(1);
    const path = `/requests/${absence.id}/attachment`;
    expect((await ok(caregiver.get(path))).kind).toBe('pdf');
    expect((await centre.nurse.get(path)).status).toBe(404);
  });

  test("is not for carers to record, nor for oneself, the future or another centre's staff", async () => {
    const outsider = (await addCentre(server)).nurse;
    expect((await record(centre.nurse, caregiver, '2027-02-26')).status).toBe(
      403,
    );
    expect((await record(admin, admin, '2027-02-26')).status).toBe(403);
    expect((await record(admin, caregiver, '2027-03-02')).status).toBe(400);
    expect((await record(admin, outsider, '2027-02-26')).status).toBe(404);
    // Nor may a refusal for overlap tell that an outsider is on leave.
    await ok(apply(outsider, '2027-03-01'));
    expect((await record(admin, outsider, '2027-03-01')).status).toBe(404);
  });

  test('is withdrawn once, with a reason, which gives the days back', async () => {
    const { id } = await ok(record(admin, caregiver, '2027-02-26'));
    const withdraw = (reason?) =>
      admin.post(`/requests/${id}/withdraw`, { reason });
    expect((await withdraw()).status).toBe(400);
    expect(await ok(withdraw('Wrong person'))).toMatchObject({
      status: 'cancelled',
      approver: admin.id,
      withdrawal_reason: 'Wrong person',
    });
    expect((await withdraw('Again')).status).toBe(409);
    expect((await balanceOf(caregiver, 'sick')).taken).toBe(0);
  });
});
