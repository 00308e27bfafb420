import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import {
  apiClient,
  emptyDatabase,
  ok,
  PASSWORD,
  residentFields,
} from '../../server/test/index.ts';
import { santun, serve } from '../support/command.ts';

const EMAIL = 'farid@example.com';

async function newFolder() {
  const variables = await emptyDatabase();
  onTestFinished(() => rm(variables.DATA_DIR, { recursive: true }));
  return variables;
}

async function managerAt(url: string, password = PASSWORD) {
  const { access_token } = await ok(
    apiClient(url).post('/auth/login', { email: EMAIL, password }),
  );
  const headers = { authorization: `Bearer ${access_token}` };
  const { memberships } = await ok(
    apiClient(url, async () => headers).get('/me'),
  );
  return apiClient(url, async () => ({
    ...headers,
    'x-centre-id': memberships[0].centre_id,
  }));
}

async function serveHomeWithResident(variables) {
  const server = await serve(variables);
  await expect.poll(() => server.output.stdout).toMatch(/token=\S+\n$/);
  const token = server.output.stdout.trim().split('token=')[1];
  await ok(
    apiClient(server.url).post('/setup', {
      token,
      centre_name: 'Kenanga',
      state: 'SGR',
      full_name: 'Farid',
      email: EMAIL,
      password: PASSWORD,
    }),
  );
  // Every kind of line break, since a backup is read line by line.
  const resident = await ok(
    (await managerAt(server.url)).post(
      '/residents',
      residentFields({ allergies: 'a\nb\u2028c\u2029"陈"\\' }),
    ),
  );
  return { ...server, resident };
}

const residentsAt = async (url: string, password?: string) =>
  (await ok((await managerAt(url, password)).get('/residents'))).items;

test('the embedded database takes one server, and keeps what it confirmed through a kill', async () => {
  const variables = await newFolder();
  const first = await serveHomeWithResident(variables);
  expect(await santun(['serve'], variables).ended).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Another Santun process'),
  });

  await first.stop('SIGKILL');
  const second = await serve(variables);
  expect(await residentsAt(second.url)).toEqual([first.resident]);
  expect(await second.stop()).toMatchObject({
    code: 0,
    stdout: expect.not.stringContaining('token='),
  });
}, 240_000);

test('a password and a backup are taken while the server runs, and restore only into an empty database', async () => {
  const [source, target] = [await newFolder(), await newFolder()];
  const [file, torn] = [
    join(source.DATA_DIR, 'whole.santun'),
    join(source.DATA_DIR, 'torn.santun'),
  ];
  const server = await serveHomeWithResident(source);
  expect(
    await santun(['password', 'nobody@example.com'], source, 'kopi o kosong\n')
      .ended,
  ).toMatchObject({ code: 1 });
  expect(
    await santun(['password', EMAIL], source, 'kopi o kosong\n').ended,
  ).toMatchObject({ code: 0 });
  expect(await santun(['backup', file], source).ended).toMatchObject({
    code: 0,
  });
  await server.stop();

  await writeFile(torn, (await readFile(file)).subarray(0, -40));
  expect(await santun(['restore', torn], target).ended).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('cannot be read'),
  });
  expect(await santun(['restore', file], target).ended).toMatchObject({
    code: 0,
  });
  expect(await santun(['restore', file], target).ended).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('never overwrites'),
  });
  expect(await residentsAt((await serve(target)).url, 'kopi o kosong')).toEqual(
    [server.resident],
  );
}, 240_000);

test('a wrong setting is named', async () => {
  const { code, stderr } = await santun(['serve'], {
    PORT: 'eighty',
    SMTP_URL: 'mail.example.com',
  }).ended;
  expect(code).toBe(1);
  expect(stderr.trim().split('\n').sort()).toEqual([
    'PORT: Enter a number.',
    'SMTP_URL: Enter an address that starts with smtps://',
  ]);
});
