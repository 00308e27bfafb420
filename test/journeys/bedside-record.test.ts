import { beforeEach, expect, test } from 'vitest';
import {
  addCentre,
  addResident,
  at,
  ok,
  startServer,
} from '../../server/test/index.ts';
import { startBrowser } from '../support/browser.ts';

const server = await startServer();
const browser = await startBrowser(server.url);
let centre;
let resident;

beforeEach(async () => {
  server.clock.set('2027-03-01 07:00');
  centre = await addCentre(server);
  resident = await addResident(centre);
});

const openTab = (role, tab) =>
  browser.signedInAs(centre[role], `residents/${resident.id}?tab=${tab}`);
const stored = async list =>
  (await ok(centre.nurse.get(`/residents/${resident.id}/${list}`))).items;

/** A caregiver who loses the network before opening this tab for the first time. */
async function offlineAt(tab) {
  const carer = await openTab('caregiver', 'profile');
  await carer.sees('Tan Ah Kow');
  await carer.setOffline(true);
  await carer.tap(tab, 'tab');
  return carer;
}

async function amendNote(person, from, to) {
  await person.tap(from);
  await person.tap('Amend');
  await person.type('Note', to);
  await person.type('Reason for the change', 'Wrong side');
  await person.tap('Save');
}

const writeNote = () =>
  ok(
    centre.caregiver.post(`/residents/${resident.id}/notes`, {
      type: 'clinical',
      body: 'Bruise on left arm',
    }),
  );

test('a temperature of 50 is blocked with its range, and a real one is saved', async () => {
  const carer = await openTab('caregiver', 'vitals');
  await carer.tap('Record');
  await carer.tap('Save');
  await carer.sees('Enter at least one measure.');
  await carer.type('Temperature', '50');
  await carer.tap('Save');
  await carer.sees('Enter a number from 30 to 44.');
  expect(await stored('vitals')).toEqual([]);

  await carer.type('Temperature', '36,8');
  await carer.tap('Taken earlier', 'switch');
  await carer.type('Taken at: time', '0630');
  await carer.tap('Save');
  await carer.sees('36.8 °C');
  await expect
    .poll(() => stored('vitals'))
    .toMatchObject([{ temp_c: 36.8, taken_at: at('2027-03-01 06:30') }]);
  await carer.tap('Record');
  expect(await carer.field('Temperature').inputValue()).toBe('');
});

test('a flagged reading made offline says to call a nurse, and can be struck through before it is sent', async () => {
  const carer = await offlineAt('Vitals');
  await carer.tap('Record');
  await carer.type('SpO2', '89');
  await carer.sees('NEWS2 at least 3');
  await carer.tap('Save');
  await carer.sees('Call a nurse now');
  await carer.tap('Done');
  await carer.sees('Pending sync');

  await carer.tap(/SpO2 89/);
  await carer.tap('Entered in error');
  await carer.type('What was wrong', 'Probe had slipped');
  await carer.tap('Strike through');
  await carer.seesNo('Call a nurse now');
  await carer.setOffline(false);
  await carer.seesNo('Pending sync');
  expect(await stored('vitals')).toMatchObject([{ spo2: 89, struck: true }]);
});

test('a note written offline is pending, and then syncs once', async () => {
  const carer = await offlineAt('Notes');
  await carer.tap('Add note');
  await carer.type('Note', 'Ate all of breakfast');
  await carer.tap('Save');
  await carer.sees('Pending sync');
  expect(await stored('notes')).toEqual([]);

  await carer.setOffline(false);
  await carer.seesNo('Pending sync');
  await carer.seesNo('could not be loaded');
  await carer.settle();
  expect(await carer.text('Ate all of breakfast').count()).toBe(1);
  expect(await stored('notes')).toMatchObject([
    { type: 'clinical', body: 'Ate all of breakfast' },
  ]);
});

test('a note that a nurse has moved to another type leaves its old list on the phone that sent it', async () => {
  const carer = await openTab('caregiver', 'notes');
  await carer.tap('Add note');
  await carer.type('Note', 'Doctor says to stop aspirin');
  await carer.tap('Save');
  await expect.poll(() => stored('notes')).toHaveLength(1);
  const [{ id }] = await stored('notes');
  await ok(
    centre.nurse.post(`/notes/${id}/amend`, {
      version: 1,
      type: 'doctor',
      body: 'Continue aspirin',
      reason: 'Misheard',
    }),
  );
  await carer.sees('Continue aspirin');
  await carer.tap('Clinical', 'radio');
  await carer.seesNo('Continue aspirin');
  await carer.settle();
  expect(await carer.text('stop aspirin').count()).toBe(0);
});

test('an amended note shows its history, and after two hours needs a nurse', async () => {
  await writeNote();
  const carer = await openTab('caregiver', 'notes');
  await amendNote(carer, /left arm/, 'Bruise on right arm');
  await expect.poll(() => stored('notes')).toMatchObject([{ version: 2 }]);

  server.clock.set('2027-03-01 09:05');
  await carer.reload();
  await carer.tap(/right arm/);
  await carer.sees('Reason: Wrong side');
  await carer.sees('Clinical note: Bruise on left arm');
  await carer.sees('Ask a nurse to correct this one.');
});

test("an offline amendment gives way to a nurse's, and its author is told and can redo it", async () => {
  const { id } = await writeNote();
  const carer = await openTab('caregiver', 'notes');
  await carer.sees('Bruise on left arm');
  await carer.setOffline(true);
  await amendNote(carer, /left arm/, 'Bruise on right arm');
  await carer.sees('Pending sync');
  await ok(
    centre.nurse.post(`/notes/${id}/amend`, {
      version: 1,
      type: 'clinical',
      body: 'Skin tear',
      reason: 'Examined',
    }),
  );

  await carer.setOffline(false);
  await carer.tap(/Skin tear/);
  await carer.sees('Someone else changed this first.');
  expect(await stored('notes')).toMatchObject([{ body: 'Skin tear' }]);

  await carer.goTo('unsent');
  await carer.tap('Fix');
  await carer.sees('Clinical note: Skin tear');
  await carer.tap('Save');
  await expect
    .poll(() => stored('notes'))
    .toMatchObject([{ body: 'Bruise on right arm', version: 3 }]);
});

test('a nurse sets a goal, a caregiver ticks a task offline, and the nurse reviews and closes it', async () => {
  const nurse = await openTab('nurse', 'plan');
  await nurse.tap('Add goal');
  await nurse.type('Goal', 'Walk to the dining room');
  await nurse.type('Review date', '28022027');
  await nurse.type('Task 1', 'Fit shoes');
  await nurse.tap('Add task');
  await nurse.type('Task 2', 'Adjust frame');
  await nurse.tap('Save');
  await nurse.sees('Review overdue');
  await nurse.tap('Edit');

  const carer = await offlineAt('Care plan');
  await carer.sees('0 of 2 tasks done');
  await carer.seesNo('Add goal');
  await carer.tap('Fit shoes', 'checkbox');
  await carer.sees('Pending sync');
  await carer.setOffline(false);
  await carer.seesNo('Pending sync');

  await nurse.type('Review date', '01042027');
  await nurse.tap('Save');
  await nurse.sees('Review 1 Apr 2027');
  await nurse.sees('50%');
  await nurse.sees('Siti Aminah · Today, 07:00');
  await nurse.tap('Close goal');
  await nurse.tap('Achieved', 'radio');
  await nurse.tap('Close goal');
  await nurse.sees('No open goals');
});

test('a link to amend a note opens it, however far down the list it lies', async () => {
  const { id } = await writeNote();
  server.clock.advance(1);
  await Promise.all(Array.from({ length: 30 }, writeNote));
  const nurse = await browser.signedInAs(
    centre.nurse,
    `residents/${resident.id}/notes/${id}/amend`,
  );
  expect(await nurse.field('Note').inputValue()).toBe('Bruise on left arm');
});
