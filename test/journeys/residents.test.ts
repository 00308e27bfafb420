import { expect, test } from 'vitest';
import { addCentre, startServer } from '../../server/test/index.ts';
import { startBrowser } from '../support/browser.ts';

const server = await startServer();
const browser = await startBrowser(server.url);

test('an admin with no residents adds one, who is listed under the Ward A filter', async () => {
  const centre = await addCentre(server);
  const admin = await browser.signedInAs(centre.admin, 'residents');
  await admin.sees('No residents yet');
  await admin.tap('Add resident');
  await admin.type('Full name', 'Tan Ah Kow');
  await admin.type('IC or passport number', '410403105123');
  expect(await admin.field('Date of birth').inputValue()).toBe('03/04/1941');
  await admin.type('Ward', 'Ward A');
  await admin.type('Room', '101');
  await admin.select('Care status', 'Assisted');
  await admin.tap('Save');

  await admin.sees('Ward A · Room 101');
  await admin.select('Ward', 'Ward A');
  await admin.sees('Tan Ah Kow');
});
