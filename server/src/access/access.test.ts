import { expect, test } from 'vitest';
import {
  addCentre,
  addResident,
  ok,
  openSocket,
  PASSWORD,
  residentFields,
  startServer,
} from '../../test/index.ts';
import { Log } from '../platform/log.ts';
import { residents } from '../residents/residents.tables.ts';

const server = await startServer();
const [ours, theirs] = [
  await addCentre(server),
  await addCentre(server, 'Pusat Jagaan Damai'),
];
const openApi = await ok(server.anonymous.get('/openapi.json'));

test('OpenAPI describes bodies by their fields', () => {
  const { schema } =
    openApi.paths['/residents'].post.requestBody.content['application/json'];
  expect(schema.required).toContain('ic_no');
  expect(schema.properties.gender.enum).toEqual(['female', 'male']);
});

test('every failure has the one error shape', async () => {
  const post = (body: string) =>
    fetch(`${server.url}/auth/login`, {
      method: 'POST',
      body,
      headers: { 'content-type': 'application/json' },
    });
  const replies = [
    await post('{"email":'),
    await post('[]'),
    await fetch(`${server.url}/nowhere`),
    await fetch(`${server.url}/residents/%zz`),
    await post(`"${'x'.repeat(300_000)}"`),
  ];
  expect(replies.map(({ status }) => status)).toEqual([
    400, 400, 404, 400, 413,
  ]);
  for (const reply of replies)
    expect(await reply.json()).toMatchObject({
      code: expect.stringMatching(/^[a-z_]+$/),
      message: expect.any(String),
    });
});

test("errors come in the caller's language", async () => {
  const { body } = await ours.admin.send(
    'POST',
    '/residents',
    residentFields({ name: '' }),
    { 'accept-language': 'ms-MY' },
  );
  expect(body).toEqual({
    code: 'invalid',
    message: 'Semak ruangan yang bertanda.',
    fields: { name: 'Sila isi ruangan ini.' },
  });
});

test('background reads that are refused give up their turn to the rest', async () => {
  const queries = ['mark=x', 'mark=x', 'mark=x', '', '', ''];
  const replies = await Promise.all(
    queries.map(query => ours.nurse.get(`/mar/chart?${query}`)),
  );
  expect(replies.map(({ status }) => status)).toEqual([
    400, 400, 400, 200, 200, 200,
  ]);
});

test("a socket hears only its user's centres", async () => {
  const [ourSocket, theirSocket] = [
    await ours.nurse.socket(),
    await theirs.nurse.socket(),
  ];
  const [ourResident, theirResident] = [
    await addResident(ours),
    await addResident(theirs),
  ];
  await expect
    .poll(() => theirSocket.received('changed'))
    .toEqual([
      { centre_id: theirs.id, topic: 'residents', id: theirResident.id },
    ]);
  await expect
    .poll(() => ourSocket.received('changed'))
    .toEqual([{ centre_id: ours.id, topic: 'residents', id: ourResident.id }]);
});

test('a socket ends with its sign-in', async () => {
  const signIn = await ok(
    server.anonymous.post('/auth/login', {
      email: ours.nurse.email,
      password: PASSWORD,
    }),
  );
  const socket = await openSocket(server.url, signIn.access_token);
  await server.anonymous.post('/auth/logout', signIn);
  await socket.closed;
  expect(await (await openSocket(server.url, signIn.access_token)).closed).toBe(
    4401,
  );
});

test('logs hold no name, IC number, address or token, even when a query fails', async () => {
  const resident = await addResident(ours, { name: 'Zaiton\n    at Rahsia' });
  const failure = await server
    .asSystem(ours.id, ({ db }) => db.insert(residents).values(resident))
    .catch(error => error);
  server.expectFaults();
  server.get(Log).error('a deliberate failure', failure);
  await server.anonymous.get(`/health?token=${await ours.nurse.token()}`);

  const log = server.logLines.join('');
  expect(log).toContain('23505');
  for (const secret of [
    'Zaiton',
    'Rahsia',
    resident.ic_no,
    ours.nurse.email,
    'eyJ',
  ])
    expect(log).not.toContain(secret);
});
