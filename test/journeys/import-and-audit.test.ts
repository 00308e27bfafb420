import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { HOME_LIST, workbook } from '../../server/test/imports.ts';
import {
  addCentre,
  addResident,
  ok,
  PDF,
  startServer,
} from '../../server/test/index.ts';
import { startBrowser } from '../support/browser.ts';
import { chooseFiles } from '../support/files.ts';

const server = await startServer();
const browser = await startBrowser(server.url);

test("a home's list is matched by hand, corrected, imported and exported", async () => {
  const centre = await addCentre(server);
  const list = HOME_LIST.replace('Bilik', 'Katil');
  const admin = await browser.signedInAs(centre.admin, 'residents');
  await admin.tap('Import residents');
  await chooseFiles(admin, 'Choose a file', { 'list.xlsx': PDF });
  await admin.sees('This is a PDF.');
  await chooseFiles(admin, 'Choose a file', {
    'list.csv': Buffer.from(list.replace('410403-10-5123', '4.10403E+11')),
  });
  await admin.select('F · Katil', 'Room');
  await admin.tap('Check the rows');
  await admin.sees('Row 2, column B');
  await admin.sees('scientific notation');

  await chooseFiles(admin, 'Choose the corrected file', {
    'list.csv': Buffer.from(list),
  });
  await admin.sees('3 Apr 1941');
  await admin.sees('15 Apr 1941');
  await admin.tap('Import 2 residents');
  await admin.tap('View residents');
  await admin.sees('Room 102');

  await admin.tap('Import and export');
  const [download] = await Promise.all([
    admin.page.waitForEvent('download'),
    admin.tap('Export residents'),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^\ufeffName,.*陈美玲,410415-10-5124,1941-04-15,Female/s,
  );
});

test('products come from the chosen sheet of a workbook', async () => {
  const centre = await addCentre(server);
  const headings = ['Kod', 'Nama', 'Kuantiti'];
  const admin = await browser.signedInAs(centre.admin, 'more');
  await admin.tap('Import and export');
  await admin.tap('Import products');
  await chooseFiles(admin, 'Choose a file', {
    'stok.xlsx': await workbook({
      Dapur: [headings, ['D1', 'Beras', 5]],
      Stor: [headings, ['S1', 'Lampin', 40]],
    }),
  });
  await admin.tap('Stor');
  await admin.type('Unit', 'pek');
  await admin.tap('Check the rows');
  await admin.tap('Import 1 product');
  await admin.tap('View inventory');
  await admin.sees(/^40$/);
  await admin.sees(/^pek$/);
});

test('management finds who changed a room, and from what', async () => {
  const centre = await addCentre(server);
  const { id, version } = await addResident(centre);
  await addResident(centre, { name: 'Devi Nair' });
  await ok(
    centre.admin.patch(`/residents/${id}`, {
      version,
      room: '205',
      care_status: 'high_dependency',
    }),
  );
  const manager = await browser.signedInAs(centre.management, 'more');
  await manager.tap('Audit trail');
  await manager.sees('Lim Mei Ling registered Devi Nair');
  await manager.select('Resident', 'Tan Ah Kow · 205');

  await manager.seesNo('Lim Mei Ling registered Devi Nair');
  await manager.sees(
    'Room: 101 → 205 · Care status: Assisted → High dependency',
  );
  await manager.type('Search names or words', 'devi');
  await manager.sees('Nothing matches');
});
