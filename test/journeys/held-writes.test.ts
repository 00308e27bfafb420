import { expect, test } from 'vitest';
import {
  addCentre,
  addResident,
  ok,
  startServer,
} from '../../server/test/index.ts';
import { addOrder } from '../../server/test/medication.ts';
import { startBrowser } from '../support/browser.ts';

const server = await startServer();
const browser = await startBrowser(server.url);

test('a dose queued by someone who is then made an admin goes to a nurse, and leaves the phone when declined', async () => {
  server.clock.set('2027-03-01 07:00');
  const centre = await addCentre(server);
  const { caregiver, nurse, management } = centre;
  const resident = await addResident(centre, { allergies: 'NKDA' });
  await addOrder(nurse, resident);
  server.clock.set('2027-03-01 08:10');
  const mar = `residents/${resident.id}/mar`;

  const phone = await browser.signedInAs(caregiver, mar);
  await phone.tap(/^Amlodipine/);
  await phone.setOffline(true);
  await phone.tap('Record as given');
  await phone.sees('Pending sync');
  await ok(
    management.patch(`/staff/${caregiver.id}`, { version: 1, role: 'admin' }),
  );
  await phone.setOffline(false);
  const held = async () => (await ok(nurse.get('/held-writes'))).items;
  await expect.poll(held).toHaveLength(1);

  await phone.page.goto(`${server.url}/app/${mar}`);
  await phone.sees(/^Given 08:1/);
  const [{ id }] = await held();
  await ok(nurse.post(`/held-writes/${id}/decline`, { reason: 'Not given' }));
  await phone.sees(/^Due$/);
});
