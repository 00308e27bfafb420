import { expect, test } from 'vitest';
import { PNG } from '../../server/test/files.ts';
import { addCentre, ok, startServer } from '../../server/test/index.ts';
import { DESKTOP, startBrowser } from '../support/browser.ts';

const server = await startServer();
const browser = await startBrowser(server.url);

test('an admin approves three days of leave, and the caregiver sees it and is told', async () => {
  const centre = await addCentre(server);
  const caregiver = await browser.signedInAs(centre.caregiver, 'leave');
  await caregiver.tap('Apply for leave');
  await caregiver.setOffline(true);
  await caregiver.type('First day', '08032027');
  await caregiver.type('Last day', '12032027');
  await caregiver.sees('counted when the connection is back');
  await caregiver.setOffline(false);
  await caregiver.sees(/^3 days$/);
  await caregiver.sees('Not counted: Hari Raya Puasa');
  await caregiver.sees('5 days left');
  await caregiver.type('Reason', 'Balik kampung');
  await caregiver.tap('Send for approval');
  await caregiver.sees(/^Pending$/);

  const admin = await browser.signedInAs(centre.admin, 'approvals');
  await admin.tap(/^Review/);
  await admin.sees('Nobody else has leave on these days.');
  await admin.tap('Approve with a comment');
  await admin.type('Comment', 'Selamat Hari Raya');
  await admin.tap('Approve');
  await admin.sees('Nothing is waiting');

  await caregiver.sees(/^Approved$/);
  await caregiver.sees('3 of 8 taken');
  await caregiver.tap('Back');
  await caregiver.tap(/^Alerts/);
  await caregiver.text('Lim Mei Ling approved your leave.').first().click();
  await caregiver.sees('Selamat Hari Raya');
});

test('a claim of RM 650 with a receipt offers an admin no Approve, and waits for management', async () => {
  const centre = await addCentre(server);
  const nurse = await browser.signedInAs(centre.nurse, 'claims');
  await nurse.tap('New claim');
  await nurse.type('Amount (RM)', '650');
  await nurse.select('Category', 'Training');
  const chooser = nurse.page.waitForEvent('filechooser');
  await nurse.tap('Choose photo');
  await (
    await chooser
  ).setFiles({ name: 'receipt.png', mimeType: 'image/png', buffer: PNG });
  await nurse.control('button', /^Remove/).waitFor();
  await nurse.tap('Send for approval');
  await nurse.sees('RM 650.00');

  const admin = await browser.signedInAs(centre.admin, 'approvals');
  await admin.tap(/Kavitha Raman/);
  await admin.sees('Management decides claims over RM 500.00.');
  expect(await admin.control('button', 'Approve').count()).toBe(0);
  await admin.tap(/^Receipt/);
  await admin.page.frameLocator('iframe').locator('img, canvas').waitFor();

  const manager = await browser.signedInAs(centre.management, 'approvals', {
    viewport: DESKTOP,
  });
  await manager.tap(/^Review/);
  await manager.tap('Approve');
  await manager.sees('Approved by Farid Hassan');
  await nurse.sees(/^Approved$/);
});

test('a published holiday is edited in English, and keeps its stored name', async () => {
  const centre = await addCentre(server);
  const admin = await browser.signedInAs(centre.admin, 'leave/staff');
  await admin.tap('Holidays');
  await admin.tap(/^Labour Day/);
  expect(await admin.field('Name').inputValue()).toBe('Labour Day');
  await admin.type('Date', '04052027');
  await admin.tap('Save');
  await admin.sees('Tuesday 4 May');
  const { holidays } = await ok(centre.admin.get('/leave/holidays?year=2027'));
  expect(holidays).toContainEqual(
    expect.objectContaining({ name: 'Hari Pekerja', date: '2027-05-04' }),
  );
});

test('an admin adds a holiday, records an absence across it, and withdraws that', async () => {
  const centre = await addCentre(server);
  const admin = await browser.signedInAs(centre.admin, 'leave/staff');
  await admin.tap('Holidays');
  await admin.sees('Not confirmed yet');
  await admin.tap('Add holiday');
  await admin.type('Name', 'Cuti Peristiwa');
  await admin.type('Date', '25022027');
  await admin.tap('Save');
  await admin.sees('Thursday 25 February');
  await admin.tap('Next');
  await admin.sees('No holidays for 2028 yet');
  await admin.tap('Back');

  await admin.tap(/Siti Aminah/);
  await admin.tap('Record absence');
  await admin.type('First day', '25022027');
  await admin.type('Last day', '26022027');
  await admin.tap('Save');
  await admin.sees('1 of 14 taken');

  await admin.tap(/^Sick leave/);
  await admin.tap('Withdraw');
  await admin.type('Reason', 'It was another Siti');
  await admin.tap('Withdraw');
  await admin.sees('0 of 14 taken');
});
