import { needOf } from '@santun/domain/controlled-drugs';
import { beforeEach, expect, test } from 'vitest';
import {
  ledgerOf,
  linesOf,
  MORPHINE,
} from '../../server/test/controlled-drugs.ts';
import {
  addCentre,
  addResident,
  at,
  ok,
  startServer,
} from '../../server/test/index.ts';
import { addOrder, marOf } from '../../server/test/medication.ts';
import { startBrowser } from '../support/browser.ts';
import { setPin, startSharing } from '../support/ward-phone.ts';

const server = await startServer();
const browser = await startBrowser(server.url);

let centre, resident;
beforeEach(async () => {
  server.clock.set('2027-03-01 07:00');
  centre = await addCentre(server);
  resident = await addResident(centre, { allergies: 'NKDA' });
});

/** An order with ten in stock since 07:00, all witnessed. */
async function stocked(fields = {}) {
  server.clock.set('2027-03-01 07:00');
  const order = await addOrder(centre.nurse, resident, {
    ...MORPHINE,
    ...fields,
  });
  const [opening] = await linesOf(centre.nurse, order);
  await ok(centre.management.post(`/drug-entries/${opening.id}/witness`));
  server.clock.set('2027-03-01 08:10');
  return order;
}

const needsOf = async order => (await linesOf(centre.nurse, order)).map(needOf);

test('a nurse is prompted to put morphine on the register, and a dose refused after it was drawn is waste', async () => {
  const nurse = await browser.signedInAs(
    centre.nurse,
    `medications/new?resident=${resident.id}`,
  );
  await nurse.type('Drug', 'Morphine');
  await nurse.type('Dose', '5 mg');
  await nurse.sees(/morphine is usually kept on the controlled-drug register/);
  await nurse.tap(/^Controlled drug/, 'switch');
  await nurse.tap('mL', 'radio');
  await nurse.type('Usually taken for one dose', '2,5');
  await nurse.type('In the cupboard now', '60');
  await nurse.tap('Save');
  await nurse.sees('1 controlled-drug entry awaits a witness');

  server.clock.set('2027-03-01 08:10');
  await nurse.reload();
  await nurse.openTab('Round');
  await nurse.tap(/^Morphine/);
  await nurse.sees('Record as given: 2.5 mL');
  await nurse.tap('Refused', 'radio');
  await nurse.tap(/^Taken out and thrown away/, 'switch');
  await nurse.type('Reason', 'Pushed the syringe away');
  await nurse.tap('Record as refused');
  const [{ medication_id: id }] = await marOf(centre.nurse, resident);
  await expect
    .poll(() => ledgerOf(centre.nurse, { id }))
    .toEqual(['opening 60 = 60', 'waste 2.5 = 57.5']);
});

test("the next user of a phone witnesses a colleague's unsent dose offline, and the witness waits for it", async () => {
  const order = await stocked();
  const phone = await browser.signedInAs(centre.nurse, '', {
    serviceWorkers: 'block',
  });
  await startSharing(phone, '482916');
  await phone.tap(/Lock, or change user/);
  await phone.tap('Sign in as someone else');
  await phone.signIn(centre.caregiver.email);
  await setPin(phone, '700351');
  await phone.sees('0 of 1 recorded');
  await phone.setOffline(true);
  await phone.openTab('Round');
  await phone.tap(/^Morphine/);
  await phone.tap('Record as given: 1 tablet');
  await phone.sees('Awaiting witness');

  await phone.tap(/Lock, or change user/);
  await phone.tap(/Kavitha Raman/);
  await phone.type('Your PIN', '482916');
  await phone.seesNo('Santun is locked');
  await phone.openTab('Home');
  await phone.tap('1 controlled-drug entry awaits a witness');
  await phone.sees('Dose given · 1 tablet');
  await phone.tap('Confirm');
  await phone.sees('Witnessed by Kavitha Raman');

  // The dose meets a fault at its first try, so a witness that did not wait would overtake it.
  let tries = 0;
  await phone.page.route('**/mar/*/records', async route => {
    if (++tries > 1) return route.continue();
    const response = await route.fetch({ url: `${server.url}/health` });
    return route.fulfill({
      response,
      status: 500,
      json: { code: 'server_fault', message: '' },
    });
  });
  await phone.setOffline(false);
  await expect.poll(() => needsOf(order)).toEqual([null, null]);
  expect((await linesOf(centre.nurse, order))[1]).toMatchObject({
    by: centre.caregiver.id,
    balance: 9,
    marks: [{ kind: 'witness', by: centre.nurse.id }],
  });
});

test('a blind count comes up short, a late dose accounts for it, and the nurse closes it', async () => {
  const order = await stocked();
  const other = await stocked({ drug: 'Lorazepam', times: ['21:00'] });
  server.clock.set('2027-03-01 08:40');
  const carer = await browser.signedInAs(
    centre.caregiver,
    'controlled-drugs/count',
  );
  await carer.control('textbox', /^Morphine/).fill('9');
  await carer.control('textbox', /^Lorazepam/).fill('10');
  await carer.seesNo(/10 tablets|Balance/);
  await carer.tap('Save');
  await carer.sees('Counted 9, expected 10');
  await carer.sees('10 tablets, as expected');

  const nurse = await browser.signedInAs(centre.nurse);
  await nurse.tap('2 controlled-drug entries await a witness');
  await nurse.tap('Confirm all 2 counts');
  await expect.poll(() => needsOf(other)).toEqual([null, null]);
  await nurse.tap('Back');
  await nurse.tap(/^Controlled-drug discrepancy to explain/);

  const [dose] = await marOf(centre.nurse, resident);
  await ok(
    centre.caregiver.post(`/mar/${dose.id}/records`, {
      status: 'given',
      quantity: 1,
      acted_at: at('2027-03-01 08:05'),
    }),
  );
  await nurse.sees(
    /arrived later: Dose given · 1 tablet · Siti Aminah · 08:05/,
  );
  await nurse.tap(/^Discrepancy ·/);
  await nurse.tap('Explain the discrepancy');
  await nurse.tap('Save');
  await nurse.sees('Discrepancy explained');
  expect(await needsOf(order)).toEqual([null, 'witness', null]);
});

test('a receipt that was mistyped offline is corrected before it is sent', async () => {
  const order = await stocked();
  const carer = await browser.signedInAs(
    centre.caregiver,
    `controlled-drugs/${order.id}`,
  );
  await carer.sees('10 tablets');
  await carer.setOffline(true);
  await carer.tap('Add entry');
  await carer.type('Quantity', '82');
  await carer.tap('Save');
  await carer.tap(/^Received/);
  await carer.tap('Correct or strike through');
  await carer.type('Reason', 'Digits swapped');
  await carer.type('Right quantity', '28');
  await carer.tap('Save');
  await carer.sees('38 tablets');

  await carer.setOffline(false);
  await carer.seesNo('Pending sync');
  await carer.sees('38 tablets');
  expect(await ledgerOf(centre.nurse, order)).toEqual([
    'opening 10 = 10',
    '(receipt 82)',
    'receipt 28 = 38',
  ]);
});
