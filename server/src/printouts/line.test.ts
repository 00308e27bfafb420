import { CENTRE_HEADER, lastWorkEvent } from '@santun/domain/core';
import { eq } from 'drizzle-orm';
import { afterEach, expect, test, vi } from 'vitest';
import { addCentre, addResident, ok, startServer } from '../../test/index.ts';
import { auditEvents } from '../audit/audit.tables.ts';
import { Press } from './press.ts';

const server = await startServer();
const centre = await addCentre(server);
const { nurse } = centre;
const resident = await addResident(centre);
const REGISTER = { kind: 'register' };

afterEach(() => vi.restoreAllMocks());

/** Resolves once the printout has its place in the line. */
async function join() {
  const leaving = new AbortController();
  const response = await fetch(`${server.url}/printouts`, {
    method: 'POST',
    body: JSON.stringify(REGISTER),
    signal: leaving.signal,
    headers: {
      accept: 'text/event-stream',
      authorization: `Bearer ${await nurse.token()}`,
      'content-type': 'application/json',
      [CENTRE_HEADER]: centre.id,
    },
  });
  return { response, leave: () => leaving.abort() };
}

const registersMade = () =>
  server.asSystem(centre.id, ({ db }) =>
    db.$count(auditEvents, eq(auditEvents.action, 'printout.register')),
  );

test('ten bulky printouts wait in line, an urgent one passes them, and an abandoned one is dropped', async () => {
  const press = server.get(Press);
  const draw = press.draw.bind(press);
  // The first stays at the press until its caller leaves.
  const drawing = vi
    .spyOn(press, 'draw')
    .mockImplementationOnce(async (document, onDrawn, signal) => {
      await new Promise(resolve => signal.addEventListener('abort', resolve));
      return draw(document, onDrawn, signal);
    });
  const line = [];
  while (line.length < 10) line.push(await join());
  await expect
    .poll(() => drawing.mock.calls, { timeout: 60_000 })
    .toHaveLength(1);

  const { response } = await join();
  expect(response.status).toBe(429);
  expect(response.headers.has('retry-after')).toBe(true);
  await ok(
    nurse.post('/printouts', {
      kind: 'transfer_sheet',
      resident_id: resident.id,
    }),
  );

  const last = line.pop();
  for (const { leave } of line.reverse()) leave();
  expect(lastWorkEvent(await last.response.text()).reply.pages).toBe(1);
  expect(await registersMade()).toBe(1);
  expect(server.logLines.join()).not.toContain('request failed');
  await ok(nurse.post('/printouts', REGISTER));
});
