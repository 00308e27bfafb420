import { readFile } from 'node:fs/promises';
import { beforeEach, expect, test } from 'vitest';
import {
  addCentre,
  addMember,
  addResident,
  at,
  ok,
  startServer,
} from '../../server/test/index.ts';
import { askLeave } from '../../server/test/roster.ts';
import { DESKTOP, startBrowser } from '../support/browser.ts';

const server = await startServer();
const browser = await startBrowser(server.url);
let centre;

beforeEach(async () => {
  server.clock.set('2027-03-01 07:00');
  centre = await addCentre(server);
});

const recordsOf = async person => (await ok(person.get('/attendance'))).items;

async function rosterMorning({ id }) {
  const day = '2027-03-01';
  await ok(centre.admin.post('/shifts', { user_id: id, day, kind: 'morning' }));
  await ok(centre.admin.post('/roster/publish', { week: day }));
}

test('someone who is clocked in is offered only Clock out', async () => {
  await ok(centre.caregiver.post('/attendance/clock-in', {}));
  server.clock.set('2027-03-01 14:05');
  const carer = await browser.signedInAs(centre.caregiver);
  await carer.sees('Clocked in at 07:00');
  expect(await carer.control('button', 'Clock in').count()).toBe(0);

  await carer.tap('Clock out');
  await carer.control('button', 'Clock in').waitFor();
  await carer.openTab('More');
  await carer.tap('Attendance');
  await carer.sees('7 h 5 min');
});

test('a double tap clocks in, and not straight out', async () => {
  const carer = await browser.signedInAs(centre.caregiver);
  await carer.tap('Clock in');
  await carer.tap('Clock out');
  await carer.sees('Clock out already?');
  await carer.tap('Cancel');
  await expect
    .poll(() => recordsOf(centre.caregiver))
    .toMatchObject([{ clock_out: null, offline: false }]);
});

test('a clock-in made offline keeps its time, and is marked', async () => {
  const carer = await browser.signedInAs(centre.caregiver);
  await carer.sees('No shift today');
  await carer.setOffline(true);
  await carer.tap('Clock in');
  await carer.sees('Pending sync');
  await carer.control('button', 'Clock out').waitFor();

  server.clock.set('2027-03-01 09:30');
  await carer.setOffline(false);
  await carer.seesNo('Pending sync');
  await carer.sees('Recorded offline');
  const [{ clock_in, offline }, ...others] = await recordsOf(centre.caregiver);
  expect([clock_in < at('2027-03-01 08:00'), offline, others]).toEqual([
    true,
    true,
    [],
  ]);
});

test('someone who forgot to clock out at another centre clocks in here, even offline', async () => {
  const other = await addCentre(server, 'Pusat Jagaan Damai');
  const there = await addMember(server, other.id, 'nurse', centre.nurse);
  const { id } = await ok(there.post('/attendance/clock-in', {}));
  server.clock.set('2027-03-01 21:00');
  const nurse = await browser.open();
  await nurse.signIn(centre.nurse.email);
  await nurse.tap(/Kenanga/);
  await nurse.sees('You are clocked in at Pusat Jagaan Damai');
  await nurse.setOffline(true);
  await nurse.tap('I forgot to clock out there');
  await nurse.tap('Clock in');
  await nurse.control('button', 'Clock out').waitFor();
  await nurse.sees('Pending sync');

  await nurse.setOffline(false);
  await nurse.seesNo('Pending sync');
  expect(await recordsOf(centre.nurse)).toMatchObject([{ clock_out: null }]);
  expect(await recordsOf(there)).toMatchObject([{ id, overran: true }]);
});

test('an admin places, copies and publishes a week, which the nurse then sees', async () => {
  await addResident(centre);
  const nurse = await browser.signedInAs(
    centre.nurse,
    'roster?week=2027-03-08',
  );
  const admin = await browser.signedInAs(centre.admin, 'roster', {
    viewport: DESKTOP,
  });
  await admin.type('Name or ward', 'kavi');
  await admin.seesNo('Siti Aminah');
  await admin.tap('Kavitha Raman · Tuesday 2 March · No shift');
  await admin.tap('Ward A', 'radio');
  for (const day of ['Wed', 'Thu', 'Fri']) await admin.tap(day, 'checkbox');
  await admin.tap(/^Night 21:00/);
  await admin.tap('Kavitha Raman · Monday 1 March · No shift');
  await admin.tap(/^Morning 07:00/);
  await admin.sees('Over 45 h');
  await admin.sees('No nurse');

  await admin.tap('Next');
  await admin.tap('Copy last week');
  await admin.sees('Copied 5 shifts.');
  await nurse.sees('No shifts this week');
  await admin.tap('Publish');
  await admin.sees('Publish 5 shifts?');
  await admin.sees('1 person is over 45 hours');
  await admin.tap('Publish');

  await nurse.sees('5 shifts · 47 h');
  await nurse.sees('Morning · 07:00–14:00 · Ward A');

  await admin.tap(/^Kavitha Raman · Monday 8 March/);
  await admin.tap('Afternoon', 'radio');
  await admin.tap('Save');
  await nurse.sees('Afternoon · 14:00–21:00 · Ward A');
  await admin.tap(/^Kavitha Raman · Friday 12 March/);
  await admin.tap('Remove');
  await admin.sees('Remove this shift?');
  await admin.tap('Remove');
  await nurse.sees('4 shifts · 37 h');
});

test('on a phone, the week says in words which shifts lack a nurse and whose leave is pending', async () => {
  await rosterMorning(centre.nurse);
  await askLeave(centre.nurse, 'annual', '2027-03-03');
  const admin = await browser.signedInAs(centre.admin, 'roster');
  await admin.sees('20 shifts have no nurse');
  await admin.sees('Night: every day');
  await admin.sees('Leave pending');
  await admin
    .control('button', /^Kavitha Raman · Wednesday 3 March.*not yet approved/)
    .waitFor();

  await admin.tap(/^Staff on each shift/);
  await admin.tap(/^Mon 1 Morning: 1 .*1 nurse.* Afternoon: 0 · No nurse/);
  await admin.sees('Nurse · 07:00–14:00');
});

test('an admin voids a wrong record and adds the one for the missed shift', async () => {
  await rosterMorning(centre.nurse);
  await ok(centre.nurse.post('/attendance/clock-in', {}));
  server.clock.set('2027-03-02 09:00');
  const admin = await browser.signedInAs(
    centre.admin,
    `attendance/${centre.nurse.id}`,
  );
  await admin.tap(/Needs fixing/);
  await admin.tap(/^Entered in error/, 'switch');
  await admin.type('Reason', 'Wrong phone');
  await admin.tap('Save');

  await admin.tap(/No clock-in/);
  await admin.type('Reason', 'Signed the book');
  await admin.tap('Save');
  await admin.sees('Set by Lim Mei Ling: Signed the book');
  await admin.seesNo('No clock-in');
});

test('an admin fixes a forgotten clock-out and downloads the month for payroll', async () => {
  const carer = await addMember(server, centre.id, 'caregiver', '陈美玲', {
    staff_no: 'C12',
  });
  await rosterMorning(carer);
  await ok(carer.post('/attendance/clock-in', {}));
  server.clock.set('2027-03-02 09:00');

  const admin = await browser.signedInAs(centre.admin, 'timesheet');
  await admin.tap(/^Fix before payroll/);
  await admin.tap(/^陈美玲 Clocked in/);
  await admin.tap('Use the end of the shift, 14:00');
  await admin.type('Reason', 'Left with the others');
  await admin.tap('Save');
  await admin.seesNo('To fix (1)');
  await admin.tap('Back');

  const [file] = await Promise.all([
    admin.page.waitForEvent('download'),
    admin.tap('Download CSV'),
  ]);
  const csv = await readFile(await file.path(), 'utf8');
  expect(file.suggestedFilename()).toBe('timesheet-2027-03.csv');
  expect(csv).toMatch(/^\ufeffStaff no\.,Name,/);
  expect(csv).toContain('\r\nC12,陈美玲,1,7.00,1,7.00,');
});
