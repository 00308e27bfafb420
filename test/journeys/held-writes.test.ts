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

/** A carer queues a dose offline, and is made an admin before it is sent. */
async function queueDoseAndLoseRole() {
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
  const held = async () => (await ok(nurse.get('/held-writes'))).items;
  return {
    phone,
    mar,
    async reconnect() {
      await phone.setOffline(false);
      await expect.poll(held).toHaveLength(1);
    },
    async decline() {
      const [{ id }] = await held();
      await ok(
        nurse.post(`/held-writes/${id}/decline`, { reason: 'Not given' }),
      );
    },
  };
}

test('a dose queued by someone who is then made an admin goes to a nurse, and leaves the phone when declined', async () => {
  const { phone, mar, reconnect, decline } = await queueDoseAndLoseRole();
  await reconnect();
  await phone.page.goto(`${server.url}/app/${mar}`);
  await phone.sees(/^Given 08:1/);
  await decline();
  await phone.sees(/^Due$/);
});

test('it also leaves a phone that hears of the decline while still waiting for the reply', async () => {
  const { phone, reconnect, decline } = await queueDoseAndLoseRole();
  const heardOfDecline = phone.page.waitForResponse(
    async reply =>
      reply.url().includes('/held-writes/declined') &&
      (await reply.json()).items.length > 0,
  );
  await phone.page.route('**/held-writes', async route => {
    const response = await route.fetch();
    await heardOfDecline;
    await phone.sees('Pending sync');
    await route.fulfill({ response });
  });
  await reconnect();
  await decline();
  await phone.sees(/^Due$/);
});
