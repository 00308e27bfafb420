import { SetupService } from '@santun/server/accounts/setup.service';
import { Outbox } from '@santun/server/platform/outbox/outbox';
import { describe, expect, test } from 'vitest';
import {
  addCentre,
  addResident,
  emptyDatabase,
  ok,
  PASSWORD,
  signIn,
  startServer,
} from '../../server/test/index.ts';
import { startMailbox } from '../../server/test/mailbox.ts';
import { addOrder, marOf } from '../../server/test/medication.ts';

const mailbox = await startMailbox();
const database = await emptyDatabase();
// All three meet an empty database at once. The last is set up like a command: with no mail server.
const [one, other, mailless] = await Promise.all(
  [mailbox.url, mailbox.url, ''].map(SMTP_URL =>
    startServer({ ...database, SMTP_URL }),
  ),
);
other.clock.now = mailless.clock.now = one.clock.now;
const onBoth = work => Promise.all([one, other].map(work));
const statusesOf = replies => replies.map(({ status }) => status).sort();
const onOther = ({ email, centreId }) => signIn(other.url, email, centreId);

test("each replica's set-up link opens on the other, and only one is ever used", async () => {
  const tokens = await onBoth(replica => replica.get(SetupService).issueLink());
  const replies = await onBoth((replica, index) =>
    replica.anonymous.post('/setup', {
      token: tokens[1 - index],
      centre_name: 'Kenanga',
      state: 'SGR',
      full_name: 'Farid Hassan',
      email: `manager${index}@example.com`,
      password: PASSWORD,
    }),
  );
  expect(statusesOf(replies)).toEqual([201, 403]);
});

test('replicas that started together share one signing key', async () => {
  const { nurse } = await addCentre(one);
  const headers = { authorization: `Bearer ${await nurse.token()}` };
  for (const { anonymous } of [other, mailless])
    expect(
      await ok(anonymous.send('GET', '/me', undefined, headers)),
    ).toMatchObject({ id: nurse.id });
});

test('an alert reaches a nurse on the other replica, who counts as connected only with the app in view', async () => {
  const centre = await addCentre(one);
  const socket = await (await onOther(centre.nurse)).socket();
  const vitals = `/residents/${(await addResident(centre)).id}/vitals`;
  const reading = await ok(centre.caregiver.post(vitals, { spo2: 89 }));
  await expect
    .poll(() => socket.received('alert'))
    .toMatchObject([{ kind: 'vitals_flagged' }]);

  for (const isInView of [true, false, true]) {
    socket.send('in_view', isInView);
    await expect
      .poll(() => ok(centre.caregiver.get(`/alerts/records/${reading.id}`)))
      .toMatchObject({ nurse_connected: isInView });
  }
});

test('messages sent through both at once are numbered without a gap, and all are heard on each', async () => {
  const centre = await addCentre(one);
  const [{ id: channelId }] = (await ok(centre.nurse.get('/channels'))).items;
  const sockets = [
    await centre.nurse.socket(),
    await (await onOther(centre.caregiver)).socket(),
  ];
  for (const socket of sockets) {
    socket.send('join', { channelId });
    await expect.poll(() => socket.received('joined')).toHaveLength(1);
  }
  const numbers = Array.from({ length: 40 }, (_, index) => index + 1);
  for (const number of numbers)
    sockets[number % 2].send('message', { channelId, body: `No. ${number}` });
  for (const socket of sockets)
    await expect
      .poll(() =>
        socket
          .received('message')
          .map(({ seq }) => seq)
          .sort((a, b) => a - b),
      )
      .toEqual(numbers);
});

describe('access ended on one replica ends at once on the other, which has just accepted the token', () => {
  test.each([
    [
      'signing out',
      401,
      (_centre, { tokens }) => one.anonymous.post('/auth/logout', tokens),
    ],
    [
      'a new password',
      401,
      ({ nurse }) =>
        nurse.post('/auth/password', {
          current_password: PASSWORD,
          new_password: 'nasi lemak sambal lebih',
        }),
    ],
    [
      'deactivation',
      403,
      ({ admin, nurse }) =>
        admin.patch(`/staff/${nurse.id}`, { active: false, version: 1 }),
    ],
  ])('by %s', async (_cause, status, end) => {
    const centre = await addCentre(one);
    const nurse = await onOther(centre.nurse);
    const socket = await nurse.socket();
    await ok(nurse.get('/residents'));
    await ok(end(centre, nurse));
    expect((await nurse.get('/residents')).status).toBe(status);
    expect(await socket.closed).toBe(1012);
  });
});

test('guesses at a password are counted together', async () => {
  const { email } = (await addCentre(one)).nurse;
  const replies = await Promise.all(
    Array.from({ length: 14 }, (_, index) =>
      [one, other][index % 2].anonymous.post('/auth/login', {
        email,
        password: `guess number ${index}`,
      }),
    ),
  );
  expect(statusesOf(replies)).toEqual([
    ...Array(10).fill(401),
    ...Array(4).fill(429),
  ]);
  const refused = replies.find(({ status }) => status === 429);
  expect(refused.headers.get('retry-after')).toBe('900');
});

test('with both running every job, a missed dose is marked, alerted and mailed once', async () => {
  const centre = await addCentre(one);
  const resident = await addResident(centre);
  await addOrder(centre.nurse, resident);
  for (const time of ['09:01', '09:12', '09:30']) {
    one.clock.set(`2027-03-01 ${time}`);
    await onBoth(replica => replica.runJobs());
    await onBoth(replica => replica.get(Outbox).flush());
  }
  expect(await marOf(centre.nurse, resident)).toMatchObject([
    { status: 'missed' },
  ]);
  expect((await ok(centre.nurse.get('/alerts'))).items).toHaveLength(1);
  expect(
    mailbox.unread.filter(({ to }) => to === centre.nurse.email),
  ).toHaveLength(1);
});

test('each mail is sent once, and a process with no mail server takes none', async () => {
  const subjects = Array.from({ length: 20 }, (_, index) => `Mail ${index}`);
  const to = 'many@example.com';
  await one.asSystem((await addCentre(one)).id, scope =>
    one.get(Outbox).mail(
      scope,
      subjects.map(subject => ({ to, subject, text: subject })),
    ),
  );
  await mailless.get(Outbox).flush();
  await onBoth(replica => replica.get(Outbox).flush());
  const sent = mailbox.unread.filter(mail => mail.to === to);
  expect(sent.map(({ subject }) => subject).sort()).toEqual(subjects.sort());
});
