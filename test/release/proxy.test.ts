import { execFileSync, spawn } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { PROGRESS_TYPE } from '@santun/domain/core';
import { MAX_FILE_BYTES } from '@santun/domain/files';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  apiClient,
  ok,
  openSocket,
  PASSWORD,
  PDF,
  residentFields,
  upload,
} from '../../server/test/index.ts';
import { serve } from '../support/command.ts';
import { EMAIL, managerAt, withResident } from '../support/operator.ts';
import { startPostgres } from '../support/postgres.ts';
import { reservedPort } from '../support/ports.ts';

const CERTIFICATE =
  'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -keyout privkey.pem -out fullchain.pem';

/** deploy/nginx.conf, with nothing changed but its ports and folders. */
async function startNginx([first, second]) {
  const [cwd, port] = [
    await mkdtemp(join(tmpdir(), 'santun-nginx-')),
    await reservedPort(),
  ];
  execFileSync('openssl', CERTIFICATE.split(' '), { cwd, stdio: 'ignore' });
  vi.stubEnv('NODE_TLS_REJECT_UNAUTHORIZED', '0');
  const site = (await readFile('deploy/nginx.conf', 'utf8'))
    .replace('127.0.0.1:3000', new URL(first.url).host)
    .replace('#server 127.0.0.1:3001', `server ${new URL(second.url).host}`)
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace('listen 80', `listen 127.0.0.1:${await reservedPort()}`)
    .replaceAll(/\/etc\/ssl\/santun|\/var\/log\/nginx/g, cwd);
  const scratch = ['client_body', 'proxy', 'fastcgi', 'scgi', 'uwsgi']
    .map(name => `${name}_temp_path ${name};`)
    .join('');
  await writeFile(
    join(cwd, 'nginx.conf'),
    `user ${userInfo().username}; daemon off; pid pid; error_log main.log; events {} http { ${scratch} access_log off; ${site} }`,
  );
  const nginx = spawn('nginx', ['-p', cwd, '-c', 'nginx.conf'], {
    stdio: 'inherit',
    env: { PATH: `${process.env.PATH}:/usr/sbin` },
  });
  onTestFinished(async () => {
    nginx.kill();
    await rm(cwd, { recursive: true, force: true });
  });
  const url = `https://127.0.0.1:${port}`;
  await expect.poll(() => ok(apiClient(url).get('/health'))).toBeTruthy();
  return {
    url,
    logs: () => String(execFileSync('sh', ['-c', 'cat *.log'], { cwd })),
  };
}

test('nginx carries sockets, the largest upload and progress to two replicas, and logs no query', async () => {
  const postgres = await startPostgres(['fsync=off']);
  onTestFinished(() => postgres.stop());
  const variables = { DATABASE_URL: postgres.url };
  const first = await withResident(await serve(variables));
  const second = await serve(variables);
  const { url, logs } = await startNginx([first, second]);
  const manager = await managerAt(url);
  const { access_token } = await ok(
    apiClient(url).post('/auth/login', { email: EMAIL, password: PASSWORD }),
  );
  async function expectLiveSockets() {
    const sockets = [
      await openSocket(url, access_token),
      await openSocket(url, access_token),
    ];
    await ok(manager.post('/residents', residentFields()));
    for (const socket of sockets) {
      await expect.poll(() => socket.received('changed')).not.toEqual([]);
      socket.close();
    }
  }

  await expectLiveSockets();
  await ok(upload(manager, Buffer.concat([PDF], MAX_FILE_BYTES)));
  const sheet = { kind: 'whole_record', resident_id: first.resident.id };
  expect(
    await ok(
      manager.send('POST', '/printouts', sheet, { accept: PROGRESS_TYPE }),
    ),
  ).toMatch(/"progress".*"reply"/s);

  await first.stop('SIGKILL');
  await expectLiveSockets();
  await expect.poll(logs).toContain('GET /ws 101');
  for (const replica of [first, second])
    expect(logs()).toContain(new URL(replica.url).host);
  expect(logs()).not.toMatch(/\?|token/);
});
