import { eq } from 'drizzle-orm';
import { zipObject } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import { addCentre, addMember, at, ok, startServer } from '../../test/index.ts';
import { ask, askLeave, officeOf, WEEK } from '../../test/roster.ts';
import { auditEvents } from '../audit/audit.tables.ts';

const server = await startServer();
let centre, admin, caregiver, nurse, place, publish, approve, deactivate;

beforeEach(async () => {
  server.clock.set('2027-03-01 07:00');
  centre = await addCentre(server);
  ({ admin, caregiver, nurse } = centre);
  ({ place, publish, approve, deactivate } = officeOf(server, centre));
});

describe('the timesheet', () => {
  const work = (person, start, end) =>
    ok(
      admin.post('/attendance', {
        user_id: person.id,
        clock_in: at(start),
        clock_out: at(end),
        reason: 'From the book',
      }),
    );
  async function download(language = 'en') {
    const response = await fetch(
      `${server.url}/timesheet/csv?month=2027-03-15`,
      {
        headers: {
          authorization: `Bearer ${await admin.token()}`,
          'x-centre-id': centre.id,
          'accept-language': language,
        },
      },
    );
    const bytes = Buffer.from(await response.arrayBuffer());
    return { bytes, lines: bytes.toString().split('\r\n') };
  }

  test('adds up hours, lateness, missed shifts, leave and claims', async () => {
    for (const date of ['01', '02', '03', '04', '05', '07', '09'])
      await ok(place(caregiver, `2027-03-${date}`, 'morning'));
    await publish();
    await approve(await askLeave(caregiver, 'annual', '2027-03-07'));
    await askLeave(caregiver, 'sick', '2027-03-04', '2027-03-05');
    for (const amount_myr of [0.1, 45.2])
      await approve(
        await ask(caregiver, 'claim', {
          amount_myr,
          category: 'transport',
          date: WEEK,
        }),
      );
    await ask(caregiver, 'claim', {
      amount_myr: 99,
      category: 'meals',
      date: WEEK,
    });
    server.clock.set('2027-04-01 09:00');
    await work(caregiver, '2027-03-01 07:05', '2027-03-01 14:05');
    await work(caregiver, '2027-03-02 07:20', '2027-03-02 14:00');
    // Hari Raya.
    await work(caregiver, '2027-03-10 14:00', '2027-03-10 18:00');
    await ok(
      caregiver.post('/attendance/clock-in', { at: at('2027-03-03 07:00') }),
    );

    const missed = await ok(caregiver.get(`/attendance/missed?month=${WEEK}`));
    expect(missed.items.map(({ day }) => day)).toEqual([
      '2027-03-04',
      '2027-03-05',
    ]);
    const rows = (await download()).lines.map(line => line.split(','));
    const hers = rows.find(row => row.includes(caregiver.full_name));
    expect(zipObject(rows[0], hers)).toMatchObject({
      'Shifts rostered': '6',
      'Hours rostered': '42.00',
      'Days worked': '3',
      'Hours worked': '17.67',
      'Of which on holidays': '4.00',
      'Times late': '1',
      'Minutes late': '20',
      'Shifts missed': '2',
      'Records to fix': '1',
      'Annual leave (days)': '1',
      'Sick leave (days)': '0',
      'Leave still pending (days)': '2',
      'Approved claims (RM)': '45.30',
    });
  });

  test("counts work on the replacement day of last year's holiday", async () => {
    const holidays = [{ date: '2028-12-31', name: 'Cuti Peristiwa' }];
    await ok(
      admin.put('/leave/holidays', { year: 2028, version: 0, holidays }),
    );
    server.clock.set('2029-01-02 09:00');
    await work(caregiver, '2029-01-01 07:00', '2029-01-01 14:00');

    const { rows } = await ok(admin.get('/timesheet?month=2029-01-01'));
    expect(rows.find(({ user_id }) => user_id === caregiver.id)).toMatchObject({
      holiday_minutes: 420,
    });
    expect(await ok(admin.get('/roster?week=2029-01-01'))).toMatchObject({
      holidays: [{ day: '2029-01-01', name: 'Cuti Peristiwa' }],
    });
  });

  test("a leaver's approved leave still excuses their shift, and their later leave elsewhere is not shown", async () => {
    const other = await addCentre(server, 'Pusat Jagaan Damai');
    const there = await addMember(server, other.id, 'caregiver', caregiver);
    await ok(place(caregiver, '2027-03-02', 'morning'));
    await publish();
    await approve(await askLeave(caregiver, 'annual', '2027-03-02'));
    server.clock.set('2027-03-03 09:00');
    await deactivate(caregiver);
    await askLeave(there, 'annual', '2027-03-05');

    const { rows } = await ok(admin.get(`/timesheet?month=${WEEK}`));
    expect(rows.find(({ user_id }) => user_id === caregiver.id)).toMatchObject({
      missed_shifts: 0,
      leave_days: { annual: 1 },
    });
    expect(await ok(admin.get(`/roster?week=${WEEK}`))).toMatchObject({
      leave: [{ from: '2027-03-02' }],
    });
  });

  test("keeps names as text in any script, speaks the reader's language, and is audited", async () => {
    for (const name of [
      '陈美玲',
      'கவிதா',
      '=HYPERLINK("x","y")',
      'Tan, "Ah" Kow',
    ])
      await addMember(server, centre.id, 'caregiver', name);
    await deactivate(nurse);
    const { bytes, lines } = await download('ms');

    expect(bytes.subarray(0, 3).toString('hex')).toBe('efbbbf');
    for (const cell of [
      'Nama',
      '陈美玲',
      'கவிதா',
      `"'=HYPERLINK(""x"",""y"")"`,
      '"Tan, ""Ah"" Kow"',
    ])
      expect(lines.join()).toContain(`,${cell},`);
    expect(lines.join()).not.toContain(nurse.full_name);
    expect(
      await server.asSystem(centre.id, ({ db }) =>
        db
          .select()
          .from(auditEvents)
          .where(eq(auditEvents.action, 'timesheet.export')),
      ),
    ).toMatchObject([{ actor: admin.id, detail: { month: WEEK } }]);
  });
});
