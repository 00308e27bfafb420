import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import {
  addCentre,
  addMember,
  at,
  ok,
  PASSWORD,
  startServer,
} from '../../test/index.ts';
import { startMailbox } from '../../test/mailbox.ts';
import { credentials } from '../accounts/accounts.tables.ts';

const mailbox = await startMailbox();
const server = await startServer({
  SMTP_URL: mailbox.url,
  PUBLIC_URL: 'https://santun.example.com',
});
const [ours, theirs] = [
  await addCentre(server),
  await addCentre(server, 'Pusat Jagaan Damai'),
];
const { post } = server.anonymous;
const OWN_PASSWORD = 'roti canai banjir';

const newcomer = (overrides = {}) => ({
  id: randomUUID(),
  full_name: 'Aina Sofea',
  email: `${randomUUID()}@example.com`,
  role: 'nurse',
  ...overrides,
});
async function invite(overrides = {}, sender = ours.admin) {
  const person = newcomer(overrides);
  const reply = await ok(sender.post('/staff', person));
  return { ...person, ...(await mailbox.read(person.email)), reply };
}
const accept = (code, password = OWN_PASSWORD) =>
  post('/invitations/accept', { code, password });
const signInStatus = async (email, password) =>
  (await post('/auth/login', { email, password })).status;
const listed = async (path, address) =>
  (await ok(ours.admin.get(path))).items.filter(
    ({ email }) => email === address,
  );

test('a new person accepts once, with a password of their own', async () => {
  const { email, code, link } = await invite({
    staff_no: 'N-7',
    joined_on: '2027-03-08',
  });
  expect(link).toBe(`https://santun.example.com/app/invitation?code=${code}`);
  expect(await listed('/staff', email)).toEqual([]);
  expect(
    await ok(post('/invitations/preview', { code: code.toLowerCase() })),
  ).toEqual({
    centre_name: ours.name,
    email,
    role: 'nurse',
    has_password: false,
  });
  expect((await accept(code, 'short')).body.fields).toHaveProperty('password');

  const replies = await Promise.all([accept(code), accept(code)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 404]);
  expect(await signInStatus(email, OWN_PASSWORD)).toBe(200);
  expect(await listed('/staff', email)).toMatchObject([
    { role: 'nurse', staff_no: 'N-7', joined_on: '2027-03-08' },
  ]);
  expect(await listed('/invitations', email)).toEqual([]);
});

test('an existing account looks like a new one to the admin, and joins with its own password', async () => {
  const { email } = theirs.nurse;
  const [known, unknown] = [await invite({ email }), await invite()];
  expect(known.reply).toEqual(unknown.reply);
  const [other] = await listed('/invitations', unknown.email);
  expect(await listed('/invitations', email)).toEqual([
    { ...other, id: known.id, email },
  ]);

  expect((await accept(known.code, 'not her password')).status).toBe(401);
  await ok(accept(known.code, PASSWORD));
  const me = await ok(theirs.nurse.get('/me'));
  expect([me.full_name, me.memberships.length]).toEqual(['Kavitha Raman', 2]);
});

test('accepting ends a temporary password that another centre gave the address', async () => {
  const { id, email } = await addMember(server, theirs.id, 'caregiver');
  await server.asSystem(theirs.id, ({ db }) =>
    db
      .update(credentials)
      .set({
        temporary_until: at('2028-01-01 00:00'),
        given_by: theirs.admin.id,
      })
      .where(eq(credentials.user_id, id)),
  );
  await ok(accept((await invite({ email })).code));
  expect([
    await signInStatus(email, PASSWORD),
    await signInStatus(email, OWN_PASSWORD),
  ]).toEqual([401, 200]);
});

test('a repeated request invites once, and a second invitation is refused', async () => {
  const person = newcomer();
  await Promise.all([1, 2, 3].map(() => ok(ours.admin.post('/staff', person))));
  expect(await listed('/invitations', person.email)).toHaveLength(1);
  const again = await ours.admin.post(
    '/staff',
    newcomer({ email: person.email }),
  );
  expect(again.body.code).toBe('already_invited');
});

test('a code ends after seven days, a resend or a withdrawal', async () => {
  const { id, email, code } = await invite();
  const resend = () => ours.admin.post(`/invitations/${id}/resend`);
  expect((await resend()).status).toBe(429);
  server.clock.advance(7 * 24 * 60);
  expect((await accept(code)).status).toBe(404);

  await ok(resend());
  const resent = await mailbox.read(email);
  expect((await accept(code)).status).toBe(404);
  await ok(post('/invitations/preview', { code: resent.code }));
  await ok(ours.admin.delete(`/invitations/${id}`));
  expect((await accept(resent.code)).status).toBe(404);
});

test("an admin cannot touch a senior role's invitation, or another centre's", async () => {
  const { id } = await invite({ role: 'admin' }, ours.management);
  const replies = [
    await ours.admin.post(`/invitations/${id}/resend`),
    await ours.admin.delete(`/invitations/${id}`),
    await theirs.management.delete(`/invitations/${id}`),
  ];
  expect(replies.map(({ status }) => status)).toEqual([403, 403, 404]);
});

test("a deactivated admin's invitations lapse", async () => {
  const admin = await addMember(server, ours.id, 'admin');
  const { code } = await invite({}, admin);
  await ok(
    ours.management.patch(`/staff/${admin.id}`, { active: false, version: 1 }),
  );
  expect((await accept(code)).status).toBe(404);
});

test('with a mail server there are no temporary passwords', async () => {
  const password = { temporary_password: 'sementara 123' };
  for (const { body } of [
    await ours.management.post('/staff', newcomer(password)),
    await ours.management.put(
      `/staff/${ours.nurse.id}/temporary-password`,
      password,
    ),
  ])
    expect(body.fields).toHaveProperty('temporary_password');
});

test('an invitation can be sent in Malay', async () => {
  expect((await invite({ language: 'ms' })).subject).toBe(
    'Sertai Rumah Seri Kenanga di Santun',
  );
});
