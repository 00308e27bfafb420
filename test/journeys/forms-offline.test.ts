import { expect, test } from 'vitest';
import {
  addCentre,
  addResident,
  ok,
  startServer,
} from '../../server/test/index.ts';
import { startBrowser } from '../support/browser.ts';

const server = await startServer();
const browser = await startBrowser(server.url);
const centre = await addCentre(server);

const WARNING = 'This form needs a connection.';

test('a form that needs the server says so before anything is typed, and keeps what is', async () => {
  const nurse = await browser.signedInAs(centre.nurse, 'claims');
  await nurse.setOffline(true);
  await nurse.tap('New claim');
  await nurse.sees(WARNING);
  await nurse.type('Amount (RM)', '12');
  await nurse.select('Category', 'Training');
  await nurse.tap('Send for approval');
  await nurse.sees("Can't reach server");

  await nurse.setOffline(false);
  await nurse.tap('Send for approval');
  await nurse.sees('RM 12.00');
  expect((await ok(centre.nurse.get('/requests'))).items).toMatchObject([
    { payload: { amount_myr: 12, category: 'training' } },
  ]);
});

test('bedside forms, which save to the device, give no warning', async () => {
  await addResident(centre, { name: 'Tan Ah Kow' });
  const carer = await browser.signedInAs(centre.caregiver);
  await carer.setOffline(true);
  for (const [action, button] of [
    ['Record vitals', 'Save'],
    ['Add note', 'Save'],
    ['Report incident', 'Next'],
  ]) {
    await carer.goTo('');
    await carer.tap('Quick actions');
    await carer.tap(action);
    await carer.tap(/Tan Ah Kow/);
    await carer.control('button', button).waitFor();
    await carer.sees('Offline');
    await carer.seesNo(WARNING);
  }
});

test('sign-in warns while offline, and stops by itself when the connection is back', async () => {
  const person = await browser.open();
  await person.sees('Forgot password?');
  await person.setOffline(true);
  await person.sees(WARNING);
  await person.type('E-mail', centre.nurse.email);
  await person.setOffline(false);
  await person.seesNo(WARNING);
  expect(await person.field('E-mail').inputValue()).toBe(centre.nurse.email);
});

test('a wrong guess that the server is out of reach does not block the form', async () => {
  const person = await browser.open('', { serviceWorkers: 'block' });
  await person.page.route('**/info', route => route.abort());
  await person.reload();
  await person.sees(WARNING);
  await person.signIn(centre.nurse.email);
  await person.sees(/Unread messages/);
});
