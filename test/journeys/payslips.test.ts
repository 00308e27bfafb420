import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { textPdf } from '../../dev/sample/text-pdf.ts';
import {
  addCentre,
  addMember,
  ok,
  PDF,
  startServer,
  upload,
} from '../../server/test/index.ts';
import { startBrowser } from '../support/browser.ts';
import { chooseFiles } from '../support/files.ts';

const server = await startServer();
const browser = await startBrowser(server.url);

const viewerOf = ({ page }) => page.frameLocator('iframe');
const pageSeenBy = person =>
  viewerOf(person).getByRole('img').getAttribute('alt');

async function openedPayslip(content) {
  const { admin, caregiver } = await addCentre(server);
  const file_path = (await ok(upload(admin, content))).id;
  const payslip = await ok(
    admin.post('/payslips', {
      month: '2027-02-01',
      file_path,
      user_id: caregiver.id,
    }),
  );
  await ok(admin.post('/payslips/publish', { payslips: [payslip] }));
  return browser.signedInAs(caregiver, `payslips/${payslip.id}`);
}

test("a month's payslips are matched, confirmed, opened, replaced and withdrawn", async () => {
  const centre = await addCentre(server);
  const member = await addMember(server, centre.id, 'caregiver', 'Devi Nair', {
    staff_no: 'SGR008',
  });
  const devi = await browser.signedInAs(member, 'payslips');
  const admin = await browser.signedInAs(centre.admin, 'more');
  await admin.tap('Staff payslips');
  await chooseFiles(admin, 'Upload payslips', {
    'Slip Gaji sgr-008 Feb2027.PDF': textPdf(['Net 1,900.00']),
    'Scan0001.pdf': textPdf(['For Kavitha']),
    'SGR009.pdf': Buffer.from('Not a PDF'),
  });
  await admin.sees('SGR009.pdf: This must be a PDF.');
  await admin.tap(/Scan0001/);
  await admin.tap('Open PDF');
  expect(await pageSeenBy(admin)).toBe('For Kavitha');
  await admin.tap('Back');
  await admin.select('Staff member', 'Kavitha Raman');
  await admin.tap('Save');
  await devi.sees('No payslips yet');
  await admin.tap('Publish 2');
  await admin.tap('Publish');

  await devi.tap(/^February 2027/);
  expect(await pageSeenBy(devi)).toBe('Net 1,900.00');
  await devi.page.goBack();

  await admin.tap(/Devi Nair/);
  await chooseFiles(admin, 'Replace with another file', {
    'corrected.pdf': textPdf(['Net 2,100.00']),
  });
  await admin.tap('Publish 1');
  await admin.sees('This replaces one payslip that is already published');
  const refreshed = devi.page.waitForResponse(
    async reply =>
      reply.url().includes('/payslips?') &&
      (await reply.text()).includes('corrected.pdf'),
  );
  await admin.tap('Publish');
  await refreshed;
  await devi.settle();
  await devi.tap(/^February 2027/);
  expect(await pageSeenBy(devi)).toBe('Net 2,100.00');
  await devi.page.goBack();

  await admin.seesNo('Replaces the published one');
  await admin.tap(/Devi Nair/);
  await admin.tap('Withdraw');
  await admin.sees('Withdraw this payslip?');
  await admin.tap('Withdraw');
  await devi.sees('No payslips yet');
});

test('a password-protected payslip opens with its password', async () => {
  const carer = await openedPayslip(
    readFileSync(
      new URL('../fixtures/locked-with-900101.pdf', import.meta.url),
    ),
  );
  const password = viewerOf(carer).getByLabel('Password');
  await password.fill('123456');
  await password.press('Enter');
  await viewerOf(carer).getByText('That password is not right.').waitFor();
  await password.fill('900101');
  await password.press('Enter');
  expect(await pageSeenBy(carer)).toContain('1,234.00');
});

test('a damaged payslip says so, and can still be saved', async () => {
  const carer = await openedPayslip(PDF);
  await viewerOf(carer).getByText('This file is damaged.').waitFor();
  const [download] = await Promise.all([
    carer.page.waitForEvent('download'),
    carer.tap('Save a copy'),
  ]);
  expect(download.suggestedFilename()).toBe('payslip-2027-02.pdf');
});
