import { describe, expect, test } from 'vitest';
import {
  addCentre,
  addMember,
  apiClient,
  ok,
  PASSWORD,
  startServer,
} from '../../test/index.ts';

const server = await startServer();
const centre = await addCentre(server);

const signIn = (email: string, password = PASSWORD) =>
  server.anonymous.post('/auth/login', { email, password });
const refresh = ({ refresh_token }) =>
  server.anonymous.post('/auth/refresh', { refresh_token });
const holding = (token: string) =>
  apiClient(server.url, async () => ({
    authorization: `Bearer ${token}`,
    'x-centre-id': centre.id,
  }));
const newCarer = () => addMember(server, centre.id, 'caregiver');

test('a person sees their role at each of their centres', async () => {
  const other = await addCentre(server, 'Pusat Jagaan Damai', 'KDH');
  await addMember(server, other.id, 'admin', centre.nurse);
  const { access_token } = await ok(
    signIn(` ${centre.nurse.email.toUpperCase()}`),
  );
  expect(
    (await ok(holding(access_token).get('/me'))).memberships,
  ).toMatchObject([
    { centre_id: other.id, centre_name: 'Pusat Jagaan Damai', role: 'admin' },
    { centre_id: centre.id, centre_name: centre.name, role: 'nurse' },
  ]);
});

test('a wrong password and an unknown address get the same reply', async () => {
  const [wrong, unknown] = [
    await signIn(centre.nurse.email, 'wrong'),
    await signIn('nobody@example.com'),
  ];
  expect([wrong.status, unknown.status]).toEqual([401, 401]);
  expect(wrong.body).toEqual(unknown.body);
});

test("guessing at one account is stopped for a while, and the rest of the shift's is not", async () => {
  const { email } = await newCarer();
  const guesses = await Promise.all(
    Array.from({ length: 14 }, () => signIn(email, 'guess')),
  );
  expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
  expect((await signIn(email)).status).toBe(429);
  for (let turn = 0; turn < 15; turn++) await ok(signIn(centre.nurse.email));
  server.clock.advance(15);
  expect((await signIn(email)).status).toBe(200);
});

describe('tokens', () => {
  test('an access token expires, and a refresh replaces it', async () => {
    const first = await ok(signIn(centre.nurse.email));
    server.clock.advance(16);
    expect((await holding(first.access_token).get('/me')).status).toBe(401);
    expect(
      (await holding((await ok(refresh(first))).access_token).get('/me'))
        .status,
    ).toBe(200);
  });

  test('a refresh whose reply was lost can be retried, and later reuse ends the sign-in', async () => {
    const first = await ok(signIn(centre.nurse.email));
    await ok(refresh(first));
    server.clock.advance(120);
    const third = await ok(refresh(await ok(refresh(first))));
    expect((await refresh(first)).status).toBe(401);
    expect((await refresh(third)).status).toBe(401);
    expect((await holding(third.access_token).get('/me')).status).toBe(401);
  });

  test('refresh and delivery tokens read nothing', async () => {
    const { refresh_token, delivery_token } = await ok(
      signIn(centre.nurse.email),
    );
    expect((await holding(refresh_token).get('/residents')).status).toBe(401);
    expect((await holding(delivery_token).get('/residents')).status).toBe(401);
  });
});

test('a new password needs the current one, and ends the other sign-ins', async () => {
  const { email } = await newCarer();
  const [here, elsewhere] = [await ok(signIn(email)), await ok(signIn(email))];
  const change = current_password =>
    holding(here.access_token).post('/auth/password', {
      current_password,
      new_password: 'kopi o kosong',
    });

  expect((await change('wrong')).body.fields).toHaveProperty(
    'current_password',
  );
  await ok(change(PASSWORD));
  expect((await holding(here.access_token).get('/me')).status).toBe(200);
  expect((await refresh(elsewhere)).status).toBe(401);
  expect([
    (await signIn(email)).status,
    (await signIn(email, 'kopi o kosong')).status,
  ]).toEqual([401, 200]);
});
