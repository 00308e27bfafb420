import { SERVER_TIME_HEADER } from '@santun/domain/core';
import { expect, test } from 'vitest';
import {
  addCentre,
  addResident,
  ok,
  startServer,
} from '../../server/test/index.ts';
import { addOrder, marOf, recordDose } from '../../server/test/medication.ts';
import { startBrowser } from '../support/browser.ts';

const server = await startServer();
const browser = await startBrowser(server.url);

const CHART = '**/mar/chart*';

/** A carer's phone that shows a dose as due, and that can then read its chart no more. */
async function phoneWithDoseDue() {
  server.clock.set('2027-03-01 07:00');
  const centre = await addCentre(server);
  const { caregiver, nurse } = centre;
  const resident = await addResident(centre, { allergies: 'NKDA' });
  await addOrder(nurse, resident);
  server.clock.set('2027-03-01 08:10');
  const [dose] = await marOf(nurse, resident);
  // The news has begun before the phone first reads, as on a ward with other phones.
  const colleague = await nurse.socket();
  colleague.send('follow', centre.id);
  await expect.poll(() => colleague.received('following')).toHaveLength(1);
  colleague.close();

  const phone = await browser.signedInAs(caregiver, '', {
    serviceWorkers: 'block',
  });
  const { page } = phone;
  let frames = '';
  await page.goto('about:blank');
  page.on('websocket', socket =>
    socket.on('framereceived', ({ payload }) => (frames += String(payload))),
  );
  const hears = words => expect.poll(() => frames).toContain(words);
  await page.goto(`${server.url}/app/residents/${resident.id}/mar`);
  await hears('following');
  await phone.sees(/^Due$/);
  await page.route(CHART, route =>
    route.fulfill({
      status: 500,
      headers: { [SERVER_TIME_HEADER]: server.clock.now() },
    }),
  );
  return { phone, hears, centre, nurse, resident, dose };
}

/** Has the phone read its chart, and holds the reply back. Gives a function that lets it arrive. */
async function slowRead({ phone, nurse, resident }) {
  const slow = [];
  await phone.page.route(
    CHART,
    async route => slow.push({ route, response: await route.fetch() }),
    { times: 1 },
  );
  await addOrder(nurse, resident, { drug: 'Senna', times: ['22:00'] });
  await expect.poll(() => slow.length).toBe(1);
  const [{ route, response }] = slow;
  return async () => {
    await route.fulfill({ response });
    await (await route.request().response()).finished();
    await phone.page.evaluate(() => new Promise(requestAnimationFrame));
  };
}

test("a colleague's dose shows without the phone asking for it", async () => {
  const { phone, nurse, dose } = await phoneWithDoseDue();
  await ok(recordDose(nurse, dose));
  await phone.sees(/^Given 08:1/);
});

test('a slow reply from before the dose does not undo it', async () => {
  const ward = await phoneWithDoseDue();
  const { phone, hears, nurse, dose } = ward;
  const arrive = await slowRead(ward);
  await ok(recordDose(nurse, dose));
  await hears('"status":"given"');
  await arrive();
  await phone.sees(/^Given 08:1/);
  await phone.sees(/^Senna/);
});

test('news that waited for a slow reply does not undo the read after it', async () => {
  const ward = await phoneWithDoseDue();
  const { phone, hears, centre, nurse, resident } = ward;
  const other = await addResident(centre, { name: 'Lim Ah Moi' });
  await phone.page.unroute(CHART);
  const arrive = await slowRead(ward);
  await addOrder(nurse, resident, { drug: 'Tonic', times: ['08:30'] });
  await hears('"drug":"Tonic"');
  const doses = await marOf(nurse, resident);
  const dose = doses.find(({ drug }) => drug === 'Tonic');

  // Just after a readmission there is no news, and the phone is told to read again.
  for (const change of [
    { version: 1, status: 'inactive', left_reason: 'discharged' },
    { version: 2, status: 'active' },
  ])
    await ok(centre.admin.patch(`/residents/${other.id}`, change));
  await hears(`"topic":"mar","id":"${other.id}"`);
  await ok(recordDose(nurse, dose));
  await hears(`"topic":"mar","id":"${resident.id}"`);
  // Changes are acted on in batches, and this one shows when.
  await Promise.all([
    phone.page.waitForRequest('**/residents'),
    addResident(centre, { name: 'Tan Ah Kow' }),
  ]);
  await arrive();
  await phone.settle();
  await phone.sees(/^Given 08:1/);
});
