import { randomUUID } from 'node:crypto';
import { Database } from '@santun/server/platform/database/database';
import { DatabaseUnavailable } from '@santun/server/platform/database/driver';
import { beforeEach, expect, test, vi } from 'vitest';
import {
  addCentre,
  addResident,
  ok,
  startServer,
} from '../../server/test/index.ts';
import { useUp } from '../../server/test/rates.ts';
import { simulatedPhone } from '../support/device.ts';

const NOTES = ['Ate well', 'Bathed', 'Slept'];

const server = await startServer();
const centre = await addCentre(server);
const { caregiver } = centre;

let phone, url;
beforeEach(async () => {
  url = `/residents/${(await addResident(centre)).id}/notes`;
  phone = simulatedPhone(server.url);
  await phone.signIn(caregiver);
});

async function writeNotes() {
  for (const body of NOTES)
    await phone.queue.add({
      id: randomUUID(),
      url,
      body: { type: 'clinical', body },
      author: { id: caregiver.id },
      centre_id: centre.id,
    });
  await phone.queue.flush();
}
const states = () => phone.queue.writes.map(({ state }) => state);

async function expectAllSentUnasked() {
  await expect
    .poll(states, { timeout: 60_000 })
    .toEqual(['sent', 'sent', 'sent']);
  const { items } = await ok(caregiver.get(url));
  expect(items.map(({ body }) => body).sort()).toEqual(NOTES);
}

test('the queue keeps what meets a 429, and sends it in the next minute', async () => {
  const { access_token } = await phone.credentials.signInOf(caregiver.id);
  await useUp(server, access_token, { leaving: 1 });
  await writeNotes();
  expect(states()).toEqual(['sent', 'waiting', 'waiting']);
  server.clock.advance(1);
  await expectAllSentUnasked();
});

test('with the database away the app is offline, stays signed in, and sends on its return', async () => {
  server.expectFaults();
  let isOnline;
  phone.client.reachability.listen(value => (isOnline = value));
  server.clock.advance(20);
  const outage = vi
    .spyOn(server.get(Database).driver, 'withConnection')
    .mockRejectedValue(new DatabaseUnavailable());
  await writeNotes();
  expect([isOnline, ...states()]).toEqual([
    false,
    'waiting',
    'waiting',
    'waiting',
  ]);
  outage.mockRestore();
  await expectAllSentUnasked();
});
