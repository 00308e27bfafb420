import { once } from 'node:events';
import { request } from 'node:http';
import { expect, test } from 'vitest';
import {
  addCentre,
  addResident,
  apiClient,
  ok,
  signIn,
  startServer,
} from '../../server/test/index.ts';
import { serve } from '../support/command.ts';

const staying = await startServer();

test('a replica that is told to stop turns a balancer away, tells its sockets and finishes what has begun', async () => {
  const centre = await addCentre(staying);
  const notes = `/residents/${(await addResident(centre)).id}/notes`;
  const leaving = await serve({ ...staying.variables, DRAIN_SECONDS: '15' });
  const nurse = await signIn(leaving.url, centre.nurse.email, centre.id);
  const socket = await nurse.socket();
  const begun = request(leaving.url + notes, {
    method: 'POST',
    headers: {
      ...nurse.headers,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(begun, 'continue');

  const ended = leaving.stop('SIGTERM');
  await expect
    .poll(() => apiClient(leaving.url).get('/health'))
    .toMatchObject({ status: 503 });
  await ok(nurse.get('/residents'));
  expect(await socket.closed).toBe(1001);

  begun.end(JSON.stringify({ type: 'clinical', body: 'Slept well' }));
  const [reply] = await once(begun, 'response');
  expect(reply.resume().statusCode).toBe(201);
  expect(await ended).toMatchObject({ code: 0 });
  expect((await ok(centre.nurse.get(notes))).items).toHaveLength(1);
});
