import { beforeEach, expect, test } from 'vitest';
import {
  addCentre,
  addResident,
  ok,
  startServer,
} from '../../server/test/index.ts';
import {
  addOrder,
  AS_NEEDED,
  marOf,
  recordDose,
} from '../../server/test/medication.ts';
import { startBrowser } from '../support/browser.ts';

const server = await startServer();
const browser = await startBrowser(server.url);

let centre, resident;
beforeEach(async () => {
  server.clock.set('2027-03-01 07:00');
  centre = await addCentre(server);
  resident = await addResident(centre, { allergies: 'Penisilin' });
});

const mar = () => marOf(centre.nurse, resident);
const marTab = person =>
  browser.signedInAs(person, `residents/${resident.id}?tab=mar`);

test('a dose due at 08:00 with no action taken shows missed at 09:01, and then needs a reason', async () => {
  await addOrder(centre.nurse, resident);
  server.clock.set('2027-03-01 08:50');
  const carer = await marTab(centre.caregiver);
  await carer.sees(/^Due$/);
  await carer.settle();
  server.clock.set('2027-03-01 09:01');
  // Any reply corrects the phone's clock.
  await carer.tap('Notes', 'tab');
  await carer.tap('MAR', 'tab');
  await carer.tap(/Amlodipine 08:00.* Missed/);
  await carer.tap('Record as given');
  await carer.sees('This is over 60 minutes late');
  await carer.type('Reason', 'Was at physiotherapy');
  await carer.tap('Record as given');
  await carer.sees('Given 09:01');
});

test('a nurse orders a drug, gives it from the round in two taps, and strikes the record', async () => {
  server.clock.set('2027-03-01 07:50');
  const nurse = await marTab(centre.nurse);
  await nurse.tap('Medication schedule');
  await nurse.tap('Add medication');
  await nurse.type('Drug', 'amlo');
  await nurse.tap('Amlodipine');
  await nurse.type('Dose', '5 mg');
  await nurse.sees(/Today, 08:00\s+Tomorrow, 08:00/);
  await nurse.tap('Save');
  await nurse.sees('Every day at 08:00');

  await nurse.goTo('round');
  await nurse.sees('0 of 1 recorded');
  await nurse.tap(/Amlodipine/);
  await nurse.tap('Record as given');
  await nurse.sees('1 of 1 recorded');
  await expect
    .poll(mar)
    .toMatchObject([{ status: 'given', by: centre.nurse.id }]);

  await nurse.tap(/Amlodipine/);
  await nurse.tap('Amend record');
  await nurse.tap('Entered in error', 'radio');
  await nurse.type('Reason', 'Wrong resident');
  await nurse.tap('Save amendment');
  await nurse.sees('0 of 1 recorded');
  await expect.poll(mar).toMatchObject([{ status: 'due', version: 2 }]);
  await nurse.tap(/Amlodipine/);
  await nurse.sees('Wrong resident');
});

test('an order that is changed while its stop is being written can still be stopped', async () => {
  const order = await addOrder(centre.nurse, resident);
  const nurse = await marTab(centre.nurse);
  await nurse.tap('Medication schedule');
  await nurse.tap(/Amlodipine.*Every day/);
  await nurse.tap('Stop');
  await nurse.type('Reason', 'Low BP');
  await ok(
    centre.nurse.put(`/medications/${order.id}`, { ...order, dose: '10 mg' }),
  );
  await nurse.tap('Stop');
  await nurse.sees('Someone else changed this first');
  await nurse.tap('Stop');
  await expect
    .poll(() => marOf(centre.nurse, resident, '2027-03-02'))
    .toEqual([]);
});

test('an allergy warning needs a reason once, which a caregiver then sees at the dose', async () => {
  const nurse = await browser.signedInAs(
    centre.nurse,
    `medications/new?resident=${resident.id}`,
  );
  await nurse.type('Drug', 'Methotrexate');
  await nurse.type('Dose', '625 mg');
  await nurse.tap('Save');
  await nurse.sees('Change how often it is given, or confirm it');
  await nurse.type('Drug', 'Augmentin');
  await nurse.sees('Contains amoxicillin, in the same class as Penisilin');
  await nurse.tap('Save');
  await nurse.sees('Give a reason to go ahead');
  await nurse.type(
    'Reason to go ahead despite the allergy',
    'Tolerated in hospital',
  );
  await nurse.tap('Save');
  await nurse.sees(/^Saved$/);

  const carer = await browser.signedInAs(centre.caregiver, 'round');
  await carer.tap(/Augmentin/);
  await carer.sees(/Overridden by Kavitha Raman.*Tolerated in hospital/);
  await carer.seesNo('Reason to go ahead');
  await ok(
    centre.admin.patch(`/residents/${resident.id}`, {
      version: 1,
      allergies: 'Penicillin (anaphylaxis)',
    }),
  );
  await carer.sees('Reason to go ahead');
});

test('when two carers give one dose, the first record stands and the second report shows beside it', async () => {
  await addOrder(centre.nurse, resident);
  server.clock.set('2027-03-01 08:05');
  const carer = await browser.signedInAs(centre.caregiver, 'round');
  await carer.tap(/Amlodipine/);
  await carer.setOffline(true);
  await carer.sees('Nothing recorded here, check before giving');
  await carer.tap('Record as given');
  await carer.sees('Pending sync');

  const nurse = await browser.signedInAs(centre.nurse, 'round');
  await nurse.tap(/Amlodipine/);
  await nurse.tap('Record as given');
  await expect.poll(mar).toMatchObject([{ by: centre.nurse.id }]);

  await carer.setOffline(false);
  await carer.sees(
    /Kavitha Raman already recorded this dose as given at 08:05/,
  );
  for (const person of [carer, nurse]) {
    await person.sees('Siti Aminah reports giving it at 08:05');
    await person.sees('Possible double dose');
  }

  await nurse.tap(/Amlodipine 08:00/);
  await nurse.tap("Strike through Siti Aminah's report");
  await nurse.type('Reason', 'She tapped the wrong resident');
  await nurse.tap('Save');
  await carer.seesNo('Siti Aminah reports giving it');
  await carer.sees('Given 08:05');
});

test("a dose that a nurse has held days ahead reads so on a colleague's phone", async () => {
  await addOrder(centre.nurse, resident);
  const [friday] = await marOf(centre.nurse, resident, '2027-03-05');
  await ok(
    recordDose(centre.nurse, friday, { status: 'held', reason: 'Surgery' }),
  );

  const carer = await browser.signedInAs(
    centre.caregiver,
    `residents/${resident.id}/mar?date=2027-03-05`,
  );
  await carer.sees(/^Held$/);
});

test('the round opens on work still to do, and a resident who leaves drops out of Home’s count', async () => {
  const next = await addResident(centre, { name: 'Lim Bee Hoon', room: '199' });
  await addOrder(centre.nurse, resident);
  await addOrder(centre.nurse, next, { drug: 'Metformin' });
  server.clock.set('2027-03-01 08:00');
  await ok(
    centre.nurse.post(`/mar/${(await mar())[0].id}/records`, {
      status: 'given',
    }),
  );
  server.clock.set('2027-03-01 08:10');
  const carer = await browser.signedInAs(centre.caregiver, 'round');
  await carer.sees('Metformin');
  expect(
    await carer.text(/^(Amlodipine|Metformin)$/).allTextContents(),
  ).toEqual(['Metformin', 'Amlodipine']);

  await carer.openTab('Home');
  await carer.sees(/Today, 08:00 · 1 of 2 recorded/);
  await ok(
    centre.admin.patch(`/residents/${resident.id}`, {
      version: 1,
      status: 'inactive',
      left_reason: 'discharged',
    }),
  );
  await carer.sees(/Today, 08:00 · 0 of 1 recorded/);
});

test('offline, insulin shows the latest glucose, and a second as-needed dose is warned of', async () => {
  await addOrder(centre.nurse, resident, { drug: 'Mixtard', dose: '12 units' });
  await addOrder(centre.nurse, resident, AS_NEEDED);
  await ok(
    centre.nurse.post(`/residents/${resident.id}/vitals`, {
      glucose_mmol: 7.8,
    }),
  );
  server.clock.set('2027-03-01 07:45');
  const carer = await marTab(centre.caregiver);
  await carer.tap(/Mixtard/);
  await carer.sees('Glucose 7.8 mmol/L');
  await carer.setOffline(true);
  // With no server to correct it, the clock could reach 07:46.
  await carer.page.clock.setFixedTime(Date.now());
  await carer.sees('Taken 45 min ago');
  await carer.tap('Close');
  await carer.tap('Vitals', 'tab');
  await carer.tap('Record');
  await carer.type('Blood glucose', '9.6');
  await carer.tap('Save');
  await carer.tap('MAR', 'tab');
  await carer.tap(/Mixtard/);
  await carer.sees('Glucose 9.6 mmol/L');
  await carer.type('Units', '12');
  await carer.select('Injection site', 'Left thigh');
  await carer.tap('Record as given');

  await carer.tap(/Paracetamol.*Not given yet/);
  await carer.tap('Record as given');
  await carer.tap(/Paracetamol.*Next allowed: Today, 11:45/);
  await carer.sees('Within the minimum gap');
  await carer.tap('Close');
  await carer.tap(/Effect not recorded/);
  await carer.tap('Record the effect');
  await carer.tap('Helped', 'radio');
  await carer.tap('Save');

  await carer.setOffline(false);
  await expect.poll(mar).toMatchObject([
    {
      drug: 'Paracetamol',
      records: [{ status: 'given' }, { status: 'helped' }],
    },
    { drug: 'Mixtard', records: [{ units: 12, site: 'thigh_left' }] },
  ]);
});

test('an ingredient that is typed but not added is checked and saved', async () => {
  const nurse = await marTab(centre.nurse);
  await nurse.tap('Medication schedule');
  await nurse.tap('Add medication');
  await nurse.type('Drug', 'Zorbex');
  await nurse.type('Dose', '1 tablet');
  await nurse.type('Ingredients', 'senna');
  await nurse.tap('Add this ingredient');
  await nurse.type('Ingredients', 'amoxicillin');
  await nurse.sees('Contains amoxicillin');
  await nurse.type('Ingredients', 'bisacodyl');
  await nurse.tap('Save');
  await nurse.sees('Every day at 08:00');

  const { items } = await ok(
    centre.nurse.get(`/residents/${resident.id}/medications`),
  );
  expect(items).toMatchObject([{ ingredients: ['senna', 'bisacodyl'] }]);
});

test('an as-needed dose can still be recorded when its order is stopped under the open sheet', async () => {
  const { id } = await addOrder(centre.nurse, resident, AS_NEEDED);
  const carer = await marTab(centre.caregiver);
  await carer.tap(/Paracetamol.*Not given yet/);
  await carer.sees('Record as given');
  await ok(
    centre.nurse.post(`/medications/${id}/stop`, {
      version: 1,
      reason: 'Rash',
    }),
  );
  await carer.sees('Order stopped');
  await carer.type('Reason', 'Already swallowed');
  await carer.tap('Record as given');
  await expect
    .poll(mar)
    .toMatchObject([{ records: [{ concerns: ['order_stopped'] }] }]);
});
