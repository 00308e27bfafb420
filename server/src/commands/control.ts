import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { fastify } from 'fastify';
import { fingerprint, randomToken } from '../accounts/secrets.ts';
import { OperatorError } from '../platform/settings.ts';
import type { Operations } from './operations.ts';

// Only one process can open the embedded database, so a command asks the running
// server. The way in is a file that only the data folder's owner can read.

interface Door {
  url: string;
  token: string;
}

const doorFile = (dataDir: string): string => join(dataDir, 'control.json');

export async function listenForCommands(
  dataDir: string,
  operations: Operations,
): Promise<void> {
  const token = randomToken();
  const control = fastify();
  control.addHook('onRequest', async ({ headers }, reply) => {
    if (fingerprint(headers.authorization ?? '') !== fingerprint(token))
      return reply.status(403).send();
  });
  control.post('/hello', () => fingerprint(token));
  control.post<{ Body: [string, string] }>('/password', ({ body }) =>
    operations.setPassword(...body),
  );
  control.post('/backup', () => {
    const backup = new PassThrough();
    operations.backUp(backup).catch((error: Error) => backup.destroy(error));
    return backup;
  });
  const door: Door = {
    token,
    url: await control.listen({ host: '127.0.0.1', port: 0 }),
  };
  await rm(doorFile(dataDir), { force: true });
  await writeFile(doorFile(dataDir), JSON.stringify(door), { mode: 0o600 });
}

async function ask(
  { url, token }: Door,
  path: string,
  body: unknown[] = [],
): Promise<Response> {
  const headers = { authorization: token, 'content-type': 'application/json' };
  const response = await fetch(url + path, {
    method: 'POST',
    headers,
    body: JSON.stringify(body),
  });
  if (!response.ok)
    throw new OperatorError('The running server could not do that.');
  return response;
}

/** The file outlives its server, and by now another program may have the port. */
async function openDoor(dataDir: string): Promise<Door | undefined> {
  try {
    const door = JSON.parse(await readFile(doorFile(dataDir), 'utf8')) as Door;
    return (await (await ask(door, '/hello')).text()) ===
      fingerprint(door.token)
      ? door
      : undefined;
  } catch {
    return undefined;
  }
}

export async function runningServer(
  dataDir: string,
): Promise<Operations | undefined> {
  const door = await openDoor(dataDir);
  return (
    door && {
      backUp: async destination =>
        pipeline((await ask(door, '/backup')).body ?? [], destination),
      setPassword: async (...body) =>
        (await (await ask(door, '/password', body)).json()) === true,
    }
  );
}
