import { once } from 'node:events';
import { createServer } from 'node:net';
import { Outbox } from '@santun/server/platform/outbox/outbox';
import { expect, onTestFinished, test } from 'vitest';
import { startMailCatcher } from '../../dev/mail-catcher.ts';
import {
  addCentre,
  addResident,
  ok,
  startServer,
} from '../../server/test/index.ts';
import { reservedPort } from '../support/ports.ts';

const port = await reservedPort();
const server = await startServer({ SMTP_URL: `smtp://127.0.0.1:${port}` });
const failures = () =>
  server.logLines.filter(line => line.includes('delivery failed')).length;

/** Causes two mails, then sees an alert through by socket and push. Resolves to their addresses. */
async function workThroughOutage() {
  const centre = await addCentre(server);
  const { admin, nurse, caregiver } = centre;
  const invited = `invited.by.${admin.email}`;
  await ok(server.anonymous.post('/auth/reset', { email: caregiver.email }));
  await ok(
    admin.post('/staff', { full_name: 'Aina', email: invited, role: 'nurse' }),
  );

  const socket = await nurse.socket();
  await ok(nurse.put('/me/push-token', { token: nurse.id }));
  const resident = await addResident(centre);
  await ok(caregiver.post(`/residents/${resident.id}/vitals`, { spo2: 89 }));
  await expect.poll(() => socket.received('alert')).toHaveLength(1);
  await expect
    .poll(() => server.pushes.map(({ token }) => token))
    .toContain(nurse.id);
  return [invited, caregiver.email];
}

async function mailedOnReturn() {
  await server.get(Outbox).flush();
  const addresses = [];
  const catcher = await startMailCatcher(({ to }) => addresses.push(to), port);
  onTestFinished(catcher.close);
  for (const minutes of [2, 2]) {
    server.clock.advance(minutes);
    await server.runJobs();
  }
  return addresses.sort();
}

test('a mail server that refuses connections delays nothing, and gets each mail once on its return', async () => {
  server.expectFaults();
  const addresses = await workThroughOutage();
  await expect.poll(failures).toBe(2);
  expect(await mailedOnReturn()).toEqual(addresses);
});

test('nor does one that accepts them and says nothing', async () => {
  server.expectFaults();
  const held = [];
  const silent = createServer(socket => held.push(socket));
  await once(silent.listen(port, '127.0.0.1'), 'listening');
  const failuresBefore = failures();

  const addresses = await workThroughOutage();
  // All of that was done while the first mail was still waiting for a greeting.
  await expect.poll(() => held).toHaveLength(1);
  expect(failures()).toBe(failuresBefore);

  silent.close();
  held[0].destroy();
  expect(await mailedOnReturn()).toEqual(addresses);
});

test('an invitation that is withdrawn or sent again meanwhile mails no dead code', async () => {
  server.expectFaults();
  const { admin } = await addCentre(server);
  for (const full_name of ['Aina', 'Bala'])
    await ok(
      admin.post('/staff', {
        full_name,
        email: `${full_name}.${admin.email}`,
        role: 'nurse',
      }),
    );
  const [withdrawn, resent] = (await ok(admin.get('/invitations'))).items;
  server.clock.advance(1);
  await ok(admin.delete(`/invitations/${withdrawn.id}`));
  await ok(admin.post(`/invitations/${resent.id}/resend`));
  const mailed = await mailedOnReturn();
  expect(mailed.filter(to => to.endsWith(admin.email))).toEqual([resent.email]);
});

test('mail that is waiting still goes after the clock is set back', async () => {
  server.expectFaults();
  server.clock.advance(8 * 60);
  const addresses = await workThroughOutage();
  await server.get(Outbox).flush();
  server.clock.advance(-8 * 60);
  expect(await mailedOnReturn()).toEqual(expect.arrayContaining(addresses));
});
