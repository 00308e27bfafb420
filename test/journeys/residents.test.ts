import { expect, test } from 'vitest';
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

test('an admin with no residents adds one, who is listed under the Ward A filter', async () => {
  const centre = await addCentre(server);
  const admin = await browser.signedInAs(centre.admin, 'residents');
  await admin.sees('No residents yet');
  await admin.tap('Add resident');
  await admin.type('Full name', 'Tan Ah Kow');
  await admin.type('IC or passport number', '410403105123');
  await expect
    .poll(() => admin.field('Date of birth').inputValue())
    .toBe('03/04/1941');
  await admin.type('Ward', 'Ward A');
  await admin.type('Room', '101');
  await admin.select('Care status', 'Assisted');
  await admin.tap('Save');

  await admin.sees('Ward A · Room 101');
  await admin.select('Ward', 'Ward A');
  await admin.sees('Tan Ah Kow');
});

test('the form follows a corrected MyKad number, links to a duplicate and keeps one spelling of a ward', async () => {
  const centre = await addCentre(server);
  await addResident(centre, { ic_no: '410403-10-5123' });
  await addResident(centre, { name: 'Mary Fernandez', ward: 'Ward B' });
  const admin = await browser.signedInAs(centre.admin, 'residents/new');
  await admin.type('Full name', 'Aminah binti Abdullah');
  await admin.type('IC or passport number', '410403105123');
  await admin.tap('New ward');
  await admin.type('Ward', 'ward a');
  await admin.type('Room', '102');
  await admin.select('Care status', 'Assisted');
  await admin.tap('Save');
  await admin.sees('Check the marked fields.');
  await admin.sees('Tan Ah Kow is already registered with this number.');
  await admin.tap('Open their record');
  await admin.sees('85 years · Male');
  await admin.tap('Back');

  await admin.type('IC or passport number', '410304105124');
  await expect
    .poll(() => admin.field('Date of birth').inputValue())
    .toBe('04/03/1941');
  await admin.tap('Male', 'radio');
  await admin.sees("This MyKad number is a woman's.");
  await admin.tap('Save');

  await admin.sees('3 residents');
  await admin.select('Ward', 'Ward A');
  await admin.sees('2 residents');
  await admin.sees(/Ward A · Room 102/);
  await admin.seesNo('Mary Fernandez');
});

test('a resident who moves to homecare has an address instead of a room', async () => {
  const centre = await addCentre(server);
  const { id } = await addResident(centre);
  const admin = await browser.signedInAs(centre.admin, `residents/${id}/edit`);
  await admin.tap('Homecare', 'radio');
  await admin.type('Home address', '14, Jalan SS 2/24');
  await admin.tap('Save');
  await admin.sees('1 resident');
  expect(await ok(centre.nurse.get(`/residents/${id}`))).toMatchObject({
    status: 'homecare',
    address: '14, Jalan SS 2/24',
    ward: '',
    room: '',
    left_at: null,
  });
});

test("a photo shows offline on a colleague's phone that never drew it", async () => {
  const centre = await addCentre(server);
  const { id } = await addResident(centre);
  const nurse = await browser.signedInAs(centre.nurse, `residents/${id}`);
  const caregiver = await browser.signedInAs(centre.caregiver, 'more');
  const fetched = caregiver.page.waitForResponse(/\/photo$/);

  await nurse.tap('Change photo');
  await chooseFiles(nurse, 'Choose photo', { 'empty.jpg': Buffer.of() });
  await nurse.sees('This file is empty.');
  await chooseFiles(nurse, 'Choose photo', { 'IMG_0042.PNG': PNG });
  await nurse.sees('Remove photo');

  await (await fetched).finished();
  await caregiver.setOffline(true);
  await caregiver.openTab('Residents');
  await expect
    .poll(() => caregiver.page.locator('img[src^="data:image/jpeg"]').count())
    .toBe(1);
});

test('a return from hospital asks for a medication review, which a nurse confirms', async () => {
  const centre = await addCentre(server);
  const { id } = await addResident(centre);
  const nurse = await browser.signedInAs(centre.nurse, `residents/${id}`);
  await nurse.tap('Mark as away');
  await nurse.tap('Hospital', 'radio');
  await nurse.type('Away from: time', '0530');
  await nurse.tap('Save');
  await nurse.sees('In hospital · Today, 05:30');

  await nurse.tap('Mark as back');
  await nurse.tap('Save');
  await nurse.sees('Medication review due');
  await nurse.tap('Confirm review');
  await nurse.tap('Yes, I have reviewed it');
  await nurse.sees('Medication reviewed by Kavitha Raman');
  await nurse.seesNo('Confirm review');
});

test('an admin deactivates a resident with a reason and a time, and readmits them', async () => {
  const centre = await addCentre(server);
  const { id } = await addResident(centre);
  const admin = await browser.signedInAs(centre.admin, `residents/${id}`);
  await admin.tap('Deactivate resident');
  await admin.tap('Deactivate');
  await admin.sees('Check the marked fields.');
  await admin.tap('Discharged', 'radio');
  await admin.type('Left at: date', '28022027');
  await admin.tap('Deactivate');
  await admin.sees('Discharged · Yesterday, 07:00');

  await admin.tap('Readmit resident');
  await admin.type('Room', '105');
  await admin.tap('Readmit');
  await admin.sees('Ward A · Room 105');
  await admin.sees('Medication review due');
});

test("an edit that meets a nurse's new allergy keeps the allergy and what was typed", async () => {
  const centre = await addCentre(server);
  const { id } = await addResident(centre);
  const admin = await browser.signedInAs(centre.admin, `residents/${id}/edit`);
  await admin.type('Room', '207');

  const nurse = await browser.signedInAs(centre.nurse, `residents/${id}`);
  await nurse.sees('Allergies not recorded');
  await nurse.tap('Edit allergies');
  await nurse.type('Allergies', 'Penicillin');
  await nurse.tap('Save');
  await nurse.seesNo('Allergies not recorded');

  await admin.tap('Save');
  await admin.sees('Someone else changed this first.');
  await admin.tap('Save');
  await admin.sees('Ward A · Room 207');
  expect((await ok(centre.nurse.get(`/residents/${id}`))).allergies).toBe(
    'Penicillin',
  );
});

test("a second correction of time away keeps what a colleague's first one changed", async () => {
  server.clock.set('2027-03-01 12:00');
  const centre = await addCentre(server);
  const path = `/residents/${(await addResident(centre)).id}`;
  const { version } = await ok(
    centre.nurse.post(`${path}/away`, { reason: 'hospital' }),
  );
  const stored = async () =>
    (await ok(centre.nurse.get(`${path}/absences`))).items[0];
  const nurse = await browser.signedInAs(centre.nurse, path.slice(1));
  await nurse.tap('Correct this entry');
  await nurse.tap('Home leave', 'radio');

  const starts_at = at('2027-03-01 09:00');
  await ok(
    centre.admin.patch(`${path}/absences/${(await stored()).id}`, {
      version,
      reason: 'hospital',
      starts_at,
    }),
  );
  await nurse.tap('Save');
  await nurse.sees('Someone else changed this first.');
  await nurse.tap('Save');
  await expect.poll(stored).toMatchObject({ reason: 'home_leave' });
  expect(await stored()).toMatchObject({ starts_at });
});
