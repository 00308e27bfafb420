import { expect, test } from 'vitest';
import { santun, serve } from '../support/command.ts';
import {
  EMAIL,
  newFolder,
  residentsAt,
  withResident,
} from '../support/operator.ts';

test('the embedded database takes one server, and keeps what it confirmed through a kill', async () => {
  const variables = await newFolder();
  const first = await withResident(await serve(variables));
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
});

test('a password is set while the server runs, and while it does not', async () => {
  const variables = await newFolder();
  const set = (email: string, password: string) =>
    santun(['password', email], variables, `${password}\n`).ended;
  const { url, resident, stop } = await withResident(await serve(variables));
  expect(await set('nobody@example.com', 'kopi o kosong')).toMatchObject({
    code: 1,
    stderr: 'No account has the address nobody@example.com.\n',
  });
  expect(await set(EMAIL, 'kopi o kosong')).toMatchObject({ code: 0 });
  expect(await residentsAt(url, 'kopi o kosong')).toEqual([resident]);

  await stop();
  expect(await set(EMAIL, 'milo ais tabur')).toMatchObject({ code: 0 });
  const again = await serve(variables);
  expect(await residentsAt(again.url, 'milo ais tabur')).toEqual([resident]);
});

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
