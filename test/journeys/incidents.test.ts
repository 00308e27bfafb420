import { beforeEach, expect, test } from 'vitest';
import { addFall } from '../../server/test/incidents.ts';
import {
  addCentre,
  addResident,
  at,
  ok,
  PNG,
  startServer,
} from '../../server/test/index.ts';
import { startBrowser } from '../support/browser.ts';
import { chooseFiles } from '../support/files.ts';

const server = await startServer();
const browser = await startBrowser(server.url);
let centre;

beforeEach(async () => {
  server.clock.set('2027-03-01 10:00');
  centre = await addCentre(server);
});

const listed = async () => (await ok(centre.nurse.get('/incidents'))).items;

test('a photo taken offline survives a reload, and a stalled upload holds up neither its report nor what follows', async () => {
  const admin = await browser.signedInAs(centre.admin, 'incidents/new');
  await admin.tap('No resident was involved');
  await admin.setOffline(true);
  await admin.tap('Next');
  await admin.sees('Step 2 of 4');
  await admin.tap('Next');
  await admin.sees('Choose one of the options.');
  await admin.tap('Corridor', 'radio');
  await admin.tap('Next');
  await admin.tap('No harm seen', 'radio');
  await admin.type('Description', 'Loose handrail.');
  await chooseFiles(admin, 'Choose photo', { 'rail.png': PNG });
  await admin.control('button', 'Remove photo 1').waitFor();
  await admin.tap('Back');
  await admin.sees('Step 2 of 4');
  await admin.tap('Next');
  await admin.sees('Step 3 of 4');
  await admin.tap('Next');
  await admin.tap('Area made safe', 'checkbox');
  await admin.tap('Send report');
  await admin.sees('Call a nurse now');

  await admin.page.reload();
  await admin.sees('Offline · 2 records waiting');
  await admin.sees('Photo 1');
  const stalled = [];
  await admin.page.context().route('**/photos', route => stalled.push(route));
  await admin.setOffline(false);
  await expect.poll(() => stalled).toHaveLength(1);
  await admin.tap('Add follow-up');
  await admin.tap('Management', 'checkbox');
  await admin.tap('Save');
  await expect.poll(listed).toMatchObject([
    {
      resident_id: null,
      description: 'Loose handrail.',
      entries: [{ told: [{ party: 'management' }] }],
      photos: [],
    },
  ]);

  await stalled[0].continue();
  await expect.poll(listed).toMatchObject([{ photos: [{}] }]);
  await admin.sees('Photo attached');
});

test('a nurse signs off from Home, and an amendment opens the report again', async () => {
  await addFall(
    centre.caregiver,
    await addResident(centre),
    at('2027-03-01 09:40'),
  );
  const nurse = await browser.signedInAs(centre.nurse);
  await nurse.tap('1 incident to sign off');
  await nurse.tap(/^Tan Ah Kow.*Awaiting sign-off/);
  await nurse.tap('Sign off');
  await nurse.sees('Nothing here says that the family was told.');
  await nurse.tap('Sign off');
  await nurse.seesNo('Awaiting sign-off');

  await nurse.tap('Amend');
  await nurse.tap('Next');
  await nurse.tap('Bedroom', 'radio');
  await nurse.tap('Next');
  await nurse.sees('Step 3 of 4');
  await nurse.tap('Next');
  await nurse.type('Reason for the change', 'Wrong room');
  await nurse.tap('Save');
  await nurse.sees('needs signing again');

  await nurse.tap('Entered in error');
  await nurse.type('What was wrong', 'Reported twice');
  await nurse.tap('Strike through');
  await expect
    .poll(listed)
    .toMatchObject([
      { place: 'bedroom', signed_version: 1, version: 3, struck: true },
    ]);
  await nurse.tap('Back');
  await nurse.sees('Nothing awaits sign-off');
});

test('a graver amendment does not pass for the report that a nurse answered', async () => {
  const { id } = await addFall(
    centre.caregiver,
    await addResident(centre),
    at('2027-03-01 09:40'),
  );
  const { alert } = await ok(centre.nurse.get(`/alerts/records/${id}`));
  await ok(centre.nurse.post(`/alerts/${alert.id}/acknowledge`));
  const carer = await browser.signedInAs(centre.caregiver, `incidents/${id}`);
  await carer.sees('This alert has been answered');

  await carer.setOffline(true);
  await carer.tap('Amend');
  for (const step of [2, 3]) {
    await carer.tap('Next');
    await carer.sees(`Step ${step} of 4`);
  }
  await carer.tap(/^Serious/, 'radio');
  await carer.tap('Next');
  await carer.type('Reason for the change', 'Cannot stand');
  await carer.tap('Save');
  await carer.sees('Call a nurse now');

  server.clock.advance(1);
  await carer.setOffline(false);
  await carer.sees('No nurse on duty has the app open.');
});

test('a rejected report is fixed, and keeps its photo and its follow-up', async () => {
  const admin = await browser.signedInAs(centre.admin, 'incidents/new');
  await admin.tap('No resident was involved');
  await admin.tap('Next');
  await admin.tap('Corridor', 'radio');
  await admin.tap('Next');
  await admin.tap('No harm seen', 'radio');
  await admin.type('Description', 'Loose handrail.');
  await chooseFiles(admin, 'Choose photo', { 'rail.png': PNG });
  await admin.control('button', 'Remove photo 1').waitFor();
  await admin.tap('Next');
  await admin.tap('Area made safe', 'checkbox');
  await admin.setOffline(true);
  await admin.tap('Send report');
  await admin.tap('Add follow-up');
  await admin.tap('Management', 'checkbox');
  await admin.tap('Save');
  await admin.sees('Offline · 3 records waiting');

  // The report's time is in the future when it first arrives.
  server.clock.set('2027-03-01 09:00');
  await admin.setOffline(false);
  await admin.tap('3 records need your attention');
  server.clock.set('2027-03-01 10:10');
  await admin.reload();
  await admin.tap('Fix');
  for (const step of [2, 3, 4]) {
    await admin.tap('Next');
    await admin.sees(`Step ${step} of 4`);
  }
  await admin.tap('Send report');
  await expect.poll(listed).toMatchObject([
    {
      description: 'Loose handrail.',
      entries: [{ told: [{ party: 'management' }] }],
      photos: [{}],
    },
  ]);
  await admin.seesNo(/your attention/);
});
