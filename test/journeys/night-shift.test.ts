import { DEFAULT_PRESETS } from '@santun/domain/roster';
import { expect, test } from 'vitest';
import {
  addCentre,
  addMember,
  addResident,
  ok,
  startServer,
} from '../../server/test/index.ts';
import { addOrder, marOf } from '../../server/test/medication.ts';
import { startBrowser } from '../support/browser.ts';

const server = await startServer();
const browser = await startBrowser(server.url);

server.clock.set('2027-03-01 12:00');
const centre = await addCentre(server);
const devi = await addMember(server, centre.id, 'caregiver', 'Devi Nair');
const tan = await addResident(centre, { allergies: 'NKDA' });
const aminah = await addResident(centre, {
  name: 'Aminah binti Ali',
  room: '102',
  allergies: 'NKDA',
});
await addOrder(centre.nurse, aminah, {
  drug: 'Levothyroxine',
  dose: '50 mcg',
  times: ['05:30'],
});
await ok(
  centre.admin.post('/shifts', {
    ...DEFAULT_PRESETS.morning,
    user_id: devi.id,
    kind: 'morning',
    day: '2027-03-02',
    ward: 'Ward A',
  }),
);
await ok(centre.admin.post('/roster/publish', { week: '2027-03-01' }));

async function openResident(person, { name }, tab: string) {
  await person.openTab('Residents');
  await person.tap(new RegExp(name));
  await person.tap(tab, 'tab');
}

async function giveCareOffline(carer) {
  await openResident(carer, tan, 'Daily care');
  await carer.control('button', /^Turn/).waitFor();
  await carer.setOffline(true);
  await carer.tap(/^Turn/);
  await carer.tap('Left side');
  await carer.tap(/^Drink/);
  await carer.tap('200 mL');
  await carer.sees('Offline · 2 records waiting');
  await carer.tap('Back');
}

async function reportFall(carer) {
  await openResident(carer, aminah, 'Incidents');
  await carer.tap('Report incident');
  await carer.tap(/^Fall/, 'radio');
  await carer.tap('Next');
  await carer.tap('Bathroom', 'radio');
  await carer.tap('Next');
  await carer.tap('Serious harm', 'radio');
  await carer.tap('Hit their head', 'checkbox');
  await carer.tap('Next');
  await carer.tap('Kept still', 'checkbox');
  await carer.tap('Send report');
  await carer.sees('Call a nurse now');
  await carer.sees('Pending sync');
}

async function sendToHospital(nurse) {
  await openResident(nurse, aminah, 'Profile');
  await nurse.tap('Print');
  await nurse.tap(/^Hospital transfer sheet/);
  await nurse.page
    .frameLocator('iframe')
    .getByRole('img', { name: /Aminah binti Ali.*Levothyroxine/ })
    .waitFor();
  await nurse.tap('Back');
  await nurse.tap('Mark as away');
  await nurse.tap('Hospital', 'radio');
  await nurse.tap('Save');
  await nurse.sees(/In hospital · Today/);
}

async function noteForHandoverOffline(carer) {
  await carer.setOffline(true);
  await carer.tap('Back');
  await carer.tap('Back');
  await openResident(carer, tan, 'Notes');
  await carer.tap('Add note');
  await carer.type('Note', 'Red mark on the left heel.');
  await carer.tap(/^For handover/, 'switch');
  await carer.tap('Save');
  await carer.sees('Pending sync');
}

async function giveHandover(nurse) {
  await nurse.goTo('');
  await nurse.tap('Quick actions');
  await nurse.tap('Handover');
  await nurse.sees('Held while away');
  await nurse.tap('Give handover');
  await nurse.type('Remarks for the next shift', 'Ring the hospital at nine.');
  await nurse.tap('Give handover');
  await nurse.sees('Given by Kavitha Raman');
  await nurse.sees('Not yet: Devi Nair');

  // Two stray taps on the same spot must not give it again.
  await nurse.tap('Add remarks');
  await nurse.type('Remarks for the next shift', '');
  await nurse.tap('Add remarks');
  await nurse.sees('Fill this in.');
  await nurse.tap('Close');
}

test('a night of offline care, a fall and a transfer is all in the morning handover, and so is a note that syncs after it was read', async () => {
  server.clock.set('2027-03-02 02:00');
  const carer = await browser.signedInAs(centre.caregiver);
  const nurse = await browser.signedInAs(centre.nurse);
  await giveCareOffline(carer);
  await reportFall(carer);

  await carer.setOffline(false);
  await nurse.sees(/Aminah binti Ali: Fall, reported by Siti Aminah/);
  await nurse.tap('Acknowledge');
  await carer.sees('This alert has been answered');
  await sendToHospital(nurse);
  await noteForHandoverOffline(carer);

  server.clock.set('2027-03-02 06:50');
  await server.runJobs();
  expect(await marOf(centre.nurse, aminah)).toMatchObject([{ status: 'held' }]);
  await giveHandover(nurse);

  const incoming = await browser.signedInAs(devi);
  await incoming.sees('Handover to read: Ward A');
  await incoming.setOffline(true);
  await incoming.tap(/^Handover to read/);
  for (const words of [
    'Ring the hospital at nine.',
    'Serious harm · Bathroom · Hit their head',
    'Went away',
    'Held while away',
    'Levothyroxine · 50 mcg',
    'Fluids in 200 mL, out 0 mL · Turned once',
  ])
    await incoming.sees(words);
  expect(
    await incoming.text(/^(Tan Ah Kow|Aminah binti Ali)$/).allTextContents(),
  ).toEqual([aminah.name, tan.name]);
  await incoming.tap('I have read this');
  await incoming.sees('1 of 1 have read it');
  await incoming.tap('Back');
  await incoming.seesNo('Handover to read');

  await carer.setOffline(false);
  await carer.seesNo('Pending sync');
  await incoming.setOffline(false);
  await incoming.tap(/1 new since you read it/);
  await incoming.sees('Red mark on the left heel.');
  await nurse.sees('Not yet: Devi Nair');
  await incoming.tap('I have read this');
  await nurse.sees('1 of 1 have read it');
});
