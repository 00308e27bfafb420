import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { flagged, inboxOf, raiseAlert, summaryOf } from '../../test/alerts.ts';
import {
  addCentre,
  addMember,
  at,
  ok,
  openSocket,
  PASSWORD,
  startServer,
} from '../../test/index.ts';
import { startMailbox } from '../../test/mailbox.ts';
import { users } from '../accounts/accounts.tables.ts';
import { attendance } from '../attendance/attendance.tables.ts';
import { Outbox } from '../platform/outbox/outbox.ts';
import { shifts } from '../roster/roster.tables.ts';
import { AlertsService } from './alerts.service.ts';

const mailbox = await startMailbox();
const server = await startServer({
  SMTP_URL: mailbox.url,
  PUBLIC_URL: 'https://santun.example',
});
const replica =
  server.variables.DATABASE_URL && (await startServer(server.variables));

let centre, offDuty;
beforeEach(async () => {
  server.clock.advance(1);
  centre = await addCentre(server);
  offDuty = await addMember(server, centre.id, 'nurse', 'Grace Wong');
  for (const person of everyone())
    await ok(person.put('/me/push-token', { token: person.email }));
});

const everyone = () => [
  centre.caregiver,
  centre.nurse,
  offDuty,
  centre.admin,
  centre.management,
];
const emailsOf = people => people.map(({ email }) => email).sort();
const mute = (person, group) =>
  person.put('/alerts/preferences', { group, muted: true });

const raise = (overrides?) => raiseAlert(server, centre, overrides);

const clockIn = ({ id }) =>
  server.asSystem(centre.id, ({ db, now }) =>
    db.insert(attendance).values({
      centre_id: centre.id,
      user_id: id,
      day: '2027-03-01',
      clock_in: now,
    }),
  );

async function alerted() {
  const people = [];
  for (const person of everyone())
    if ((await inboxOf(person)).length > 0) people.push(person);
  return emailsOf(people);
}

/** What has left for this test's people, from any replica. */
async function sent() {
  const running = replica ? [server, replica] : [server];
  for (const each of running) await each.get(Outbox).flush();
  const isOurs = address => emailsOf(everyone()).includes(address);
  return {
    pushes: running
      .flatMap(({ pushes }) => pushes)
      .filter(({ token }) => isOurs(token)),
    mails: mailbox.unread.filter(({ to }) => isOurs(to)),
  };
}
const pushed = async () =>
  (await sent()).pushes.map(({ token }) => token).sort();

async function wait(minutes: number) {
  server.clock.advance(minutes);
  if (replica) replica.clock.now = server.clock.now;
  await Promise.all([server.runJobs(), replica?.runJobs()]);
}

describe('who gets an alert', () => {
  test('a clocked-in nurse gets a clinical one in the inbox, live and by push', async () => {
    await clockIn(centre.nurse);
    await clockIn(centre.caregiver);
    const socket = await centre.nurse.socket();
    await raise();

    const [{ id }] = await inboxOf(centre.nurse);
    const data = { alert_id: id, centre_id: centre.id, kind: 'vitals_flagged' };
    expect(await alerted()).toEqual([centre.nurse.email]);
    await expect.poll(() => socket.received('alert')).toEqual([data]);
    expect((await sent()).pushes).toEqual([
      {
        token: centre.nurse.email,
        title: 'Abnormal vitals',
        body: 'Rumah Seri Kenanga. Open Santun for the details.',
        data,
      },
    ]);
  });

  test('a rostered nurse is on shift without clocking in', async () => {
    await server.asSystem(centre.id, ({ db }) =>
      db.insert(shifts).values({
        centre_id: centre.id,
        user_id: offDuty.id,
        kind: 'morning',
        day: '2027-03-01',
        start: at('2027-03-01 07:00'),
        end: at('2027-03-01 15:00'),
        published: true,
      }),
    );
    await raise();
    expect(await alerted()).toEqual([offDuty.email]);
  });

  test('with no nurse on shift, all nurses and management', async () => {
    await raise();
    expect(await alerted()).toEqual(
      emailsOf([centre.nurse, offDuty, centre.management]),
    );
  });

  test("a permission's holders less the exceptions, once for one key", async () => {
    const alert = {
      kind: 'request_submitted',
      to: { permission: 'requests.decide', except: [centre.admin.id] },
      once: 'request 1',
    };
    await Promise.all([raise(alert), raise(alert)]);
    expect(await inboxOf(centre.management)).toHaveLength(1);
    expect(await pushed()).toEqual([centre.management.email]);
  });

  test('nobody, when its cause is rolled back', async () => {
    const failing = server.asSystem(centre.id, async scope => {
      await server.get(AlertsService).raise(scope, flagged());
      throw new Error('deliberate');
    });
    await expect(failing).rejects.toThrow('deliberate');
    expect([await alerted(), await pushed()]).toEqual([[], []]);
  });

  test("a colleague and another centre's nurse can neither hear nor read it", async () => {
    const outsider = (await addCentre(server, 'Pusat Jagaan Damai')).nurse;
    const strangers = [centre.caregiver, outsider];
    const sockets = await Promise.all(strangers.map(({ socket }) => socket()));
    const own = await centre.nurse.socket();
    await raise();
    await expect.poll(() => own.received('alert')).toHaveLength(1);

    const [{ id }] = await inboxOf(centre.nurse);
    for (const stranger of strangers)
      expect((await stranger.get(`/alerts/${id}`)).status).toBe(404);
    expect((await outsider.post(`/alerts/${id}/acknowledge`)).status).toBe(404);
    expect(sockets.flatMap(socket => socket.received('alert'))).toEqual([]);
  });
});

describe('acknowledgement and escalation', () => {
  test('the first acknowledgement stands for everyone, and stops escalation', async () => {
    await raise();
    const path = `/alerts/${(await inboxOf(offDuty))[0].id}/acknowledge`;
    await ok(centre.nurse.post(path));
    expect(await ok(offDuty.post(path))).toMatchObject({
      acknowledged_by_name: 'Kavitha Raman',
    });
    expect((await summaryOf(centre.management)).urgent).toEqual([]);
    await wait(11);
    expect((await sent()).mails).toEqual([]);
  });

  test('other alerts are neither acknowledged nor escalated', async () => {
    await raise({ kind: 'low_stock', to: { users: [offDuty.id] } });
    const [{ id }] = await inboxOf(offDuty);
    expect((await offDuty.post(`/alerts/${id}/acknowledge`)).status).toBe(409);
    await wait(11);
    expect(await alerted()).toEqual([offDuty.email]);
  });

  test('after 10 minutes all nurses and management are told once, muted or not', async () => {
    await clockIn(centre.nurse);
    await ok(mute(centre.management, 'clinical'));
    await raise();
    await raise({ kind: 'dose_missed' });
    await wait(9);
    expect(await alerted()).toEqual([centre.nurse.email]);

    await wait(1);
    // Mail that is under way as the clock jumps would be taken for lost, and sent again.
    await sent();
    await wait(10);
    const responders = emailsOf([centre.nurse, offDuty, centre.management]);
    expect(await alerted()).toEqual(responders);
    const { mails, pushes } = await sent();
    expect(mails.map(({ to }) => to).sort()).toEqual(responders);
    expect(
      pushes.filter(({ token }) => token === centre.management.email),
    ).toMatchObject([{ title: 'Urgent: 2 clinical alerts are unanswered' }]);
  });

  test("push and mail are in the recipient's language and hold no resident data", async () => {
    await server.asSystem(centre.id, ({ db }) =>
      db.update(users).set({ language: 'ms' }).where(eq(users.id, offDuty.id)),
    );
    await raise();
    await wait(10);
    const { mails, pushes } = await sent();
    expect(JSON.stringify({ mails, pushes })).not.toMatch(/Kow|residents/);
    expect(mails.find(({ to }) => to === offDuty.email)).toMatchObject({
      subject: expect.stringMatching(/^Segera/),
      text: expect.stringContaining('https://santun.example/app/alerts'),
    });
    expect(pushes).toContainEqual(
      expect.objectContaining({
        token: offDuty.email,
        title: 'Tanda vital tidak normal',
      }),
    );
  });
});

describe("a reading's author", () => {
  const subjectId = randomUUID();
  const response = () =>
    ok(centre.caregiver.get(`/alerts/readings/${subjectId}`));
  const isConnected = async () => (await response()).nurse_connected;

  test('sees whether an alerted nurse is connected to any replica, and who acknowledged', async () => {
    await clockIn(centre.nurse);
    await raise({ subjectId });
    await offDuty.socket();
    await centre.management.socket();
    expect(await isConnected()).toBe(false);

    await wait(0);
    const socket = await centre.nurse.socket(replica);
    await expect.poll(isConnected).toBe(true);
    socket.close();
    await expect.poll(isConnected).toBe(false);

    const { id } = (await response()).alert;
    await ok(centre.nurse.post(`/alerts/${id}/acknowledge`));
    expect((await response()).alert).toMatchObject({
      acknowledged_by_name: 'Kavitha Raman',
      acknowledged_at: server.clock.now(),
    });
  });

  // The embedded database has no replicas.
  if (replica)
    test('stops counting on a replica that has gone silent', async () => {
      await wait(0);
      await raise({ subjectId });
      await openSocket(replica.url, await centre.nurse.token());
      await expect.poll(isConnected).toBe(true);
      server.clock.advance(2);
      expect(await isConnected()).toBe(false);
      await wait(0);
      expect(await isConnected()).toBe(true);
    });
});

describe('muting', () => {
  test('a muted alert is listed and not pushed', async () => {
    await ok(mute(centre.admin, 'stock'));
    await raise({ kind: 'low_stock', to: { permission: 'stock.write' } });
    expect(await inboxOf(centre.admin)).toHaveLength(1);
    expect(await pushed()).toEqual([centre.management.email]);
  });

  test('a nurse on shift cannot mute clinical alerts, even beforehand', async () => {
    await ok(mute(centre.nurse, 'clinical'));
    await clockIn(centre.nurse);
    expect((await mute(centre.nurse, 'clinical')).status).toBe(409);
    const { items } = await ok(centre.nurse.get('/alerts/preferences'));
    expect(items[0]).toEqual({
      group: 'clinical',
      muted: false,
      can_mute: false,
    });
    await raise();
    expect(await pushed()).toEqual([centre.nurse.email]);
  });
});

describe('push tokens', () => {
  const tell = ({ id }) =>
    raise({ kind: 'payslip_ready', to: { users: [id] } });

  test("a shared phone gets only its latest user's pushes", async () => {
    const phone = centre.nurse.email;
    await ok(centre.caregiver.put('/me/push-token', { push_token: phone }));
    await tell(centre.nurse);
    expect(await pushed()).toEqual([]);
    await tell(centre.caregiver);
    expect(await pushed()).toEqual([phone]);
  });

  test('each phone gets pushes until it is signed out', async () => {
    const login = { email: offDuty.email, password: PASSWORD };
    const signIn = await ok(server.anonymous.post('/auth/login', login));
    const wardPhone = centre.admin.email;
    await ok(
      offDuty.send(
        'PUT',
        '/me/push-token',
        { token: wardPhone },
        { authorization: `Bearer ${signIn.access_token}` },
      ),
    );
    await tell(offDuty);
    await ok(server.anonymous.post('/auth/logout', signIn));
    await tell(offDuty);
    expect(await pushed()).toEqual(
      [wardPhone, offDuty.email, offDuty.email].sort(),
    );
  });

  test('null ends the pushes, and anything but a token is refused', async () => {
    for (const body of [
      {},
      { token: {} },
      { token: 'x'.repeat(2001) },
      { token: '锁' },
    ])
      expect((await offDuty.put('/me/push-token', body)).status).toBe(400);
    await ok(offDuty.put('/me/push-token', { token: null }));
    await tell(offDuty);
    expect(await pushed()).toEqual([]);
  });
});
