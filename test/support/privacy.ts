import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { afterAll } from 'vitest';

const TOKEN_OR_IC = /eyJ[\w-]+\.[\w-]+|token=\S+|\b\d{6}-\d\d-\d{4}\b/g;

/** What a text holds of these residents' names and numbers, of any other IC, and of any token. */
export function secretsIn(text: string, residents): string[] {
  return residents
    .flatMap(({ name, ic_no }) => [name, ic_no, ic_no.replaceAll('-', '')])
    .filter(secret => text.includes(secret))
    .concat(text.match(TOKEN_OR_IC) ?? []);
}

/** Stands in for Sentry, which takes envelopes: lines of JSON. */
export async function startCrashCatcher(envelopes: string[]) {
  const sentry = createServer(async (request, response) => {
    envelopes.push(await text(request).catch(() => '{}'));
    response.setHeader('access-control-allow-origin', '*').end('{}');
  }).listen(0, '127.0.0.1');
  await once(sentry, 'listening');
  afterAll(() => void sentry.close());
  return { SENTRY_DSN: `http://key@127.0.0.1:${sentry.address().port}/1` };
}
