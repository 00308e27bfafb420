import { expect, test } from 'vitest';
import { addCentre, ok, PASSWORD, startServer } from '../../test/index.ts';
import { startMailbox } from '../../test/mailbox.ts';

const mailbox = await startMailbox();
const server = await startServer({ SMTP_URL: mailbox.url });
const { admin, nurse } = await addCentre(server);

const runAhead = () => server.clock.set('2028-03-01 08:00');
const putRight = () => server.clock.set('2027-03-01 08:00');

test('a sign-in lock ends when a clock that ran ahead is put right, but not for a replica that is a little behind', async () => {
  const signIn = async (password: string) =>
    (
      await server.anonymous.post('/auth/login', {
        email: nurse.email,
        password,
      })
    ).status;
  runAhead();
  for (let tries = 0; tries < 10; tries++) await signIn('a wrong guess');
  server.clock.advance(-2);
  expect(await signIn(PASSWORD)).toBe(429);
  putRight();
  expect(await signIn(PASSWORD)).toBe(200);
});

test('an invitation from that time can be sent again', async () => {
  runAhead();
  await ok(
    admin.post('/staff', {
      full_name: 'Aina',
      email: 'aina@example.com',
      role: 'nurse',
    }),
  );
  await mailbox.read('aina@example.com');
  putRight();
  const [{ id }] = (await ok(admin.get('/invitations'))).items;
  expect((await admin.post(`/invitations/${id}/resend`)).status).toBe(204);
  await mailbox.read('aina@example.com');
});
