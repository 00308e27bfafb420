import { beforeEach, expect, test } from 'vitest';
import {
  addCentre,
  addMember,
  ok,
  PASSWORD,
  startServer,
} from '../../test/index.ts';
import { startMailbox } from '../../test/mailbox.ts';
import { Outbox } from '../platform/outbox/outbox.ts';
import { credentials } from './accounts.tables.ts';

const mailbox = await startMailbox();
const server = await startServer({ SMTP_URL: mailbox.url });
const centre = await addCentre(server);
const { post } = server.anonymous;
const NEW_PASSWORD = 'nasi lemak sambal lebih';

let person, email;
beforeEach(async () => {
  server.clock.advance(60);
  person = await addMember(server, centre.id, 'nurse');
  email = person.email;
});

async function askForCode() {
  await ok(post('/auth/reset', { email }));
  return (await mailbox.read(email)).code;
}
const verify = (code, address = email) =>
  post('/auth/reset/verify', { email: address, code });
const complete = grant =>
  post('/auth/reset/complete', { ...grant, new_password: NEW_PASSWORD });
const signInStatus = async password =>
  (await post('/auth/login', { email, password })).status;
const anyBut = code => (code === '000000' ? '000001' : '000000');

test('a mailed code sets a new password once, and ends every sign-in', async () => {
  await ok(person.get('/me'));
  const code = await askForCode();
  expect(code).toMatch(/^\d{6}$/);
  const stored = await server.asSystem(centre.id, ({ db }) =>
    db.select().from(credentials),
  );
  expect(
    stored.find(({ user_id }) => user_id === person.id).reset_code_hash,
  ).toMatch(/^\$argon2/);

  const replies = await Promise.all([verify(code), verify(code)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
  const grant = replies.find(({ status }) => status === 200).body;
  await ok(complete(grant));

  expect((await complete(grant)).body.code).toBe('reset_expired');
  expect([
    await signInStatus(PASSWORD),
    await signInStatus(NEW_PASSWORD),
  ]).toEqual([401, 200]);
  expect((await person.get('/me')).status).toBe(401);
});

test('an unknown address gets the same replies and limits, and no mail', async () => {
  async function repliesFor(address) {
    const replies = [await verify('123456', address)];
    for (let count = 0; count < 6; count++)
      replies.push(await post('/auth/reset', { email: address }));
    return replies.map(({ status, body }) => ({ status, body }));
  }
  const replies = await repliesFor('nobody@example.com');
  await server.get(Outbox).flush();
  expect(mailbox.unread).toEqual([]);
  expect(replies.map(({ status }) => status)).toEqual([
    400, 204, 204, 204, 204, 204, 429,
  ]);
  expect(await repliesFor(email)).toEqual(replies);
});

test("a code ends after ten minutes or a newer code, and is no use for another's address", async () => {
  const [older, newer] = [await askForCode(), await askForCode()];
  expect((await verify(older)).status).toBe(400);
  expect((await verify(newer, centre.admin.email)).status).toBe(400);
  server.clock.advance(10);
  expect((await verify(newer)).status).toBe(400);
});

test('a code takes five guesses, and an address fifteen a day', async () => {
  for (const status of [400, 400, 429]) {
    const code = await askForCode();
    for (let count = 0; count < 5; count++) await verify(anyBut(code));
    expect((await verify(code)).status).toBe(status);
    server.clock.advance(60);
  }
  server.clock.advance(24 * 60);
  expect((await verify(await askForCode())).status).toBe(200);
});

test('a reset lifts a sign-in lock', async () => {
  for (let count = 0; count < 10; count++) await signInStatus('a guess');
  expect(await signInStatus(PASSWORD)).toBe(429);
  await ok(complete(await ok(verify(await askForCode()))));
  expect(await signInStatus(NEW_PASSWORD)).toBe(200);
});

test('an access token cannot stand in for a code', async () => {
  expect((await complete({ reset_token: await person.token() })).status).toBe(
    403,
  );
});

test("the mail is in the person's saved language", async () => {
  await ok(person.put('/me/language', { language: 'ms' }));
  await ok(post('/auth/reset', { email }));
  expect((await mailbox.read(email)).subject).toBe(
    'Kod tetapan semula Santun anda',
  );
});
