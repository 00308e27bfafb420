import { expect, test } from 'vitest';
import { ok, PASSWORD, startServer } from '../../test/index.ts';
import { SetupService } from './setup.service.ts';

const server = await startServer();
const issueLink = () => server.get(SetupService).issueLink();
const setUp = (token, email = 'farid@example.com') =>
  server.anonymous.post('/setup', {
    token,
    centre_name: 'Rumah Seri Kenanga',
    state: 'SGR',
    full_name: 'Farid Hassan',
    email,
    password: PASSWORD,
  });

test('a guessed or expired link sets nothing up', async () => {
  const token = await issueLink();
  server.clock.advance(24 * 60);
  expect([(await setUp('guess')).status, (await setUp(token)).status]).toEqual([
    403, 403,
  ]);
  expect((await ok(server.anonymous.get('/info'))).needs_setup).toBe(true);
});

test('the link makes one manager, once, and signs nobody in', async () => {
  const token = await issueLink();
  const emails = ['farid@example.com', 'other@example.com'];
  const replies = await Promise.all(emails.map(email => setUp(token, email)));
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 403]);
  expect(JSON.stringify(replies)).not.toContain('access_token');
  expect(await issueLink()).toBeNull();

  const email = emails[replies.findIndex(({ status }) => status === 201)];
  expect(
    (await server.anonymous.post('/auth/login', { email, password: PASSWORD }))
      .status,
  ).toBe(200);
});
