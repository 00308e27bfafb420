import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { request, type IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { json, text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { fastify } from 'fastify';
import { fingerprint, randomToken } from '../accounts/secrets.ts';
import { OperatorError } from '../platform/settings.ts';
import { isForOperator, type Operations } from './operations.ts';

// Only one process can open the embedded database, so a command asks the running
// server. The way in is a file that only the data folder's owner can read.

const HELLO_TIMEOUT_MS = 60_000;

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
  control.setErrorHandler((error: Error, _request, reply) =>
    reply
      .status(500)
      .send(
        isForOperator(error)
          ? error.message
          : 'The running server could not do that. Stop it and try again.',
      ),
  );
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

/** Not `fetch`, which gives up after five minutes: a large backup can take longer to begin. */
async function* ask(
  { url, token }: Door,
  path: string,
  body: unknown[] = [],
  signal?: AbortSignal,
): AsyncGenerator<Buffer> {
  const headers = { authorization: token, 'content-type': 'application/json' };
  const call = request(url + path, { method: 'POST', headers, signal });
  try {
    const [reply] = (await once(
      call.end(JSON.stringify(body)),
      'response',
    )) as [IncomingMessage];
    if (reply.statusCode !== 200) throw new OperatorError(await text(reply));
    yield* reply as AsyncIterable<Buffer>;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ECONNRESET') throw error;
    throw new OperatorError('The server stopped before it had finished.');
  }
}

/** The file outlives its server, and by now another program may have the port. */
async function openDoor(dataDir: string): Promise<Door | undefined> {
  try {
    const door = JSON.parse(await readFile(doorFile(dataDir), 'utf8')) as Door;
    const hello = ask(
      door,
      '/hello',
      [],
      AbortSignal.timeout(HELLO_TIMEOUT_MS),
    );
    return (await text(hello)) === fingerprint(door.token) ? door : undefined;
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
      backUp: destination => pipeline(ask(door, '/backup'), destination),
      setPassword: async (...body) =>
        (await json(ask(door, '/password', body))) === true,
    }
  );
}
