import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import {
  addCentre,
  addResident,
  startServer,
} from '../../server/test/index.ts';
import { addOrder } from '../../server/test/medication.ts';
import { readPdf } from '../../server/test/printouts.ts';
import { DESKTOP, startBrowser } from '../support/browser.ts';

const server = await startServer();
const browser = await startBrowser(server.url);
const centre = await addCentre(server);
const resident = await addResident(centre, { allergies: 'Penicillin' });
await addOrder(centre.nurse, resident);
for (let room = 1; room <= 12; room++)
  await addResident(centre, {
    name: `Neighbour ${room}`,
    ward: 'Ward B',
    room: `${room}`,
  });

const viewerOf = ({ page }) => page.frameLocator('iframe');
const seesPage = (person, name: RegExp) =>
  viewerOf(person).getByRole('img', { name }).waitFor();

test('a nurse has the transfer sheet in two taps from any tab, and saves it in Malay', async () => {
  const nurse = await browser.signedInAs(
    centre.nurse,
    `residents/${resident.id}`,
  );
  await nurse.tap('Vitals', 'tab');
  await nurse.tap('Print');
  await nurse.tap(/^Hospital transfer sheet/);
  await seesPage(nurse, /Tan Ah Kow.*Penicillin.*Amlodipine/);

  await nurse.setOffline(true);
  await nurse.tap('Bahasa Melayu', 'radio');
  await nurse.sees('The PDF was not made');
  await nurse.setOffline(false);
  await nurse.tap('Try again');
  await seesPage(nurse, /Borang pemindahan ke hospital/);

  const [download] = await Promise.all([
    nurse.page.waitForEvent('download'),
    nurse.tap('Save a copy'),
  ]);
  expect(download.suggestedFilename()).toBe(
    'transfer-sheet-2027-03-01-0700.pdf',
  );
  const { text } = await readPdf(await readFile(await download.path()));
  expect(text).toContain('Alahan Penicillin');
});

test("an administrator prints one ward's charts, and scrolls to the last", async () => {
  const admin = await browser.signedInAs(centre.admin, 'printouts', {
    viewport: DESKTOP,
  });
  await admin.tap(/^Monthly MAR chart/);
  await admin.tap('Ward B', 'radio');
  await admin.tap('Make the PDF');
  await seesPage(admin, /Page 1 of 12/);
  await viewerOf(admin).locator('.page').last().scrollIntoViewIfNeeded();
  await seesPage(admin, /Neighbour 12.*Page 12 of 12/);

  const [opened] = await Promise.all([
    admin.page
      .context()
      .waitForEvent('response', reply =>
        reply.url().includes('/files/content'),
      ),
    admin.tap('Print 12 pages'),
  ]);
  expect(opened.headers()['content-type']).toBe('application/pdf');
});
