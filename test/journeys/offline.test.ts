import { minutesBetween } from '@santun/domain/time';
import { beforeEach, expect, test } from 'vitest';
import {
  addCentre,
  addResident,
  at,
  ok,
  PASSWORD,
  startServer,
} from '../../server/test/index.ts';
import { addOrder, marOf } from '../../server/test/medication.ts';
import { personAt, startBrowser } from '../support/browser.ts';

const server = await startServer();
const browser = await startBrowser(server.url);

const ROUND = {
  'Tan Ah Kow': 'Amlodipine',
  'Aminah binti Ali': 'Metformin',
  Muthusamy: 'Lactulose',
};
let centre, residents;

beforeEach(async () => {
  server.clock.set('2027-03-01 07:00');
  centre = await addCentre(server);
  residents = [];
  for (const [name, drug] of Object.entries(ROUND)) {
    residents.push(
      await addResident(centre, {
        name,
        room: `10${residents.length + 1}`,
        allergies: 'NKDA',
      }),
    );
    await addOrder(centre.nurse, residents.at(-1), { drug });
  }
  server.clock.set('2027-03-01 08:10');
});

const listed = async (what: string) =>
  (await ok(centre.nurse.get(`/residents/${residents[0].id}/${what}`))).items;

/** Signed in, with Home the only screen ever opened, and then out of range. */
async function carerInDeadSpot() {
  const carer = await browser.signedInAs(centre.caregiver);
  await carer.sees('0 of 3 recorded');
  await carer.setOffline(true);
  await carer.sees('Offline');
  return carer;
}

async function give(carer, drug: string) {
  await carer.tap(new RegExp(drug));
  await carer.sees('Record as given');
  await carer.seesNo('needs a connection');
  await carer.tap('Record as given');
}

async function signOut(phone) {
  await phone.openTab('More');
  await phone.tap('Settings');
  await phone.tap('Sign out');
  await phone.sees('Sign out?');
  await phone.tap('Sign out');
}

async function addNote(carer, words: string) {
  await carer.tap('Quick actions');
  await carer.tap('Add note');
  await carer.tap(/Tan Ah Kow/);
  await carer.type('Note', words);
  await carer.tap('Save');
  await carer.control('link', 'Home').waitFor();
}

test('a round, vitals and a note made offline survive a reload, and arrive two hours later once each, in order, at their real times', async () => {
  const carer = await carerInDeadSpot();
  await carer.openTab('Round');
  for (const drug of Object.values(ROUND)) await give(carer, drug);
  await carer.tap('Quick actions');
  await carer.tap('Record vitals');
  await carer.tap(/Tan Ah Kow/);
  await carer.type('SpO2', '97');
  await carer.tap('Save');
  await addNote(carer, 'Took breakfast well.');

  await carer.page.reload();
  await carer.sees('Offline · 5 records waiting');
  await carer.sees('3 of 3 recorded');
  await carer.sees('Pending sync');

  server.clock.set('2027-03-01 10:15');
  await server.runJobs();
  expect(await marOf(centre.nurse, residents[0])).toMatchObject([
    { status: 'missed' },
  ]);
  await carer.setOffline(false);
  await expect.poll(() => listed('notes')).toHaveLength(1);
  await carer.seesNo(/Pending sync|Offline|Missed/);

  const doses = (
    await Promise.all(residents.map(resident => marOf(centre.nurse, resident)))
  ).flat();
  expect(doses.map(({ status, by }) => [status, by])).toEqual(
    residents.map(() => ['given', centre.caregiver.id]),
  );
  const records = [
    ...doses.flatMap(dose => dose.records),
    ...(await listed('vitals')),
    ...(await listed('notes')),
  ];
  const times = records.map(({ acted_at }) => acted_at);
  expect(records).toHaveLength(5);
  expect(times).toEqual([...times].sort());
  for (const time of [...times, ...doses.map(({ given_at }) => given_at)])
    expect(Math.abs(minutesBetween(at('2027-03-01 08:10'), time))).toBeLessThan(
      4,
    );
});

test('two tabs add to one queue, and each sees what the other recorded', async () => {
  const first = await carerInDeadSpot();
  const second = personAt(await first.page.context().newPage());
  await second.page.goto(`${server.url}/app/round`);
  await addNote(first, 'From the first tab.');
  await addNote(second, 'From the second tab.');
  await give(second, 'Amlodipine');
  await first.sees('1 of 3 recorded');
  await first.sees('3 records waiting');

  await first.setOffline(false);
  await expect
    .poll(() => marOf(centre.nurse, residents[0]))
    .toMatchObject([{ status: 'given', records: [{}] }]);
  for (const tab of [first, second]) await tab.seesNo(/waiting|attention/);
  expect((await listed('notes')).map(({ body }) => body).sort()).toEqual([
    'From the first tab.',
    'From the second tab.',
  ]);
});

test("the next person on a phone sees the last one's unsent dose, which is then sent as theirs", async () => {
  const phone = await browser.signedInAs(centre.caregiver, 'round', {
    serviceWorkers: 'block',
  });
  await phone.page.route('**/records', route => route.abort());
  await give(phone, 'Amlodipine');
  await signOut(phone);

  await phone.signIn(centre.nurse.email);
  await phone.sees('1 of 3 recorded');
  await phone.page.unroute('**/records');
  await phone.reload();
  await expect
    .poll(() => marOf(centre.nurse, residents[0]))
    .toMatchObject([{ status: 'given', by: centre.caregiver.id }]);
});

test("a nurse's amendment of a colleague's unsent dose waits until that dose has gone", async () => {
  const { caregiver, nurse } = centre;
  const new_password = 'chosen on another phone';
  const phone = await browser.signedInAs(caregiver, 'round', {
    serviceWorkers: 'block',
  });
  await phone.page.route('**/records', route => route.abort());
  await give(phone, 'Amlodipine');
  await signOut(phone);
  await ok(
    caregiver.post('/auth/password', {
      current_password: PASSWORD,
      new_password,
    }),
  );
  await phone.page.unroute('**/records');
  await phone.reload();

  await phone.signIn(nurse.email);
  await phone.openTab('Round');
  await phone.tap(/Amlodipine/);
  await phone.tap('Amend record');
  await phone.tap('Entered in error', 'radio');
  await phone.type('Reason', 'Wrong resident');
  await phone.tap('Save amendment');
  await give(phone, 'Metformin');
  await expect
    .poll(() => marOf(nurse, residents[1]))
    .toMatchObject([{ status: 'given' }]);
  await signOut(phone);

  await phone.signIn(caregiver.email, new_password);
  await expect
    .poll(() => marOf(nurse, residents[0]))
    .toMatchObject([
      { status: 'due', records: [{ by: caregiver.id }, { by: nurse.id }] },
    ]);
});

test('a dose given offline by someone deactivated meanwhile goes to a nurse, who accepts it', async () => {
  const carer = await carerInDeadSpot();
  await carer.openTab('Round');
  await give(carer, 'Amlodipine');
  await carer.sees('Pending sync');
  await ok(
    centre.admin.patch(`/staff/${centre.caregiver.id}`, {
      version: 1,
      active: false,
    }),
  );
  await carer.setOffline(false);

  const nurse = await browser.signedInAs(centre.nurse);
  await nurse.tap('1 record to review');
  await nurse.sees(/Amlodipine/);
  await nurse.tap('Accept');
  await nurse.sees('Nothing to review');
  expect(await marOf(centre.nurse, residents[0])).toMatchObject([
    { status: 'given', by: centre.caregiver.id },
  ]);
});

test('a rejected note stays with its reason, and is fixed without retyping', async () => {
  const nurse = await browser.signedInAs(
    centre.nurse,
    `residents/${residents[0].id}?tab=notes`,
  );
  await nurse.tap('Add note');
  await nurse.setOffline(true);
  await nurse.tap('Doctor', 'radio');
  await nurse.type('Note', 'Continue the antibiotics.');
  await nurse.tap('Save');
  await nurse.sees('Pending sync');
  // A more recent change of role would send the note to a nurse for review.
  server.clock.set('2027-02-25 08:00');
  await ok(
    centre.admin.patch(`/staff/${centre.nurse.id}`, {
      version: 1,
      role: 'caregiver',
    }),
  );
  server.clock.set('2027-03-01 08:10');
  await nurse.setOffline(false);

  await nurse.tap('1 record needs your attention');
  await nurse.sees('not allowed for your role');
  await nurse.settle();
  await nurse.tap('Fix');
  await nurse.tap('Save');
  await nurse.sees('Everything has been sent');
  expect(await listed('notes')).toMatchObject([
    { type: 'clinical', body: 'Continue the antibiotics.' },
  ]);
});
