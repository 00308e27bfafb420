import { afterAll, expect, test } from 'vitest';
import { addCentre, apiClient, startServer } from '../../server/test/index.ts';
import { expectStoredOnce, startBusyWard } from '../support/busy-ward.ts';
import { serve } from '../support/command.ts';
import { startPostgres } from '../support/postgres.ts';
import { PROOF_TIMEOUT, report, sized } from '../support/size.ts';

const RESTARTS = sized(2, 10);

// A cluster tuned to confirm commits before it has written them must lose nothing either.
const cluster = await startPostgres(['synchronous_commit=off']);
afterAll(cluster.stop);
const preparing = await startServer({ DATABASE_URL: cluster.url });
const centre = await addCentre(preparing);
await preparing.stop();

test(
  `two replicas ride out ${RESTARTS} restarts of PostgreSQL, half of them crashes`,
  PROOF_TIMEOUT,
  async () => {
    const { variables } = preparing;
    const replicas = await Promise.all([serve(variables), serve(variables)]);
    const urls = replicas.map(({ url }) => url);
    const ward = await startBusyWard(urls, centre);

    /** A replica closes its sockets until it hears the database again, and apps dial again. */
    async function hearingSocket(nurse) {
      for (;;) {
        const socket = await nurse.socket();
        let isClosed = false;
        void socket.closed.then(() => (isClosed = true));
        await expect
          .poll(() => isClosed || socket.received('changed').length > 0)
          .toBe(true);
        if (!isClosed) return socket;
      }
    }

    for (let restarts = 0; restarts < RESTARTS; restarts++) {
      await ward.confirmsMore(50);
      const sockets = await Promise.all(ward.nurses.map(hearingSocket));
      await cluster.halt(restarts % 2 ? 'fast' : 'immediate');

      for (const { closed } of sockets) expect(await closed).toBe(1012);
      for (const { status, body, headers } of await Promise.all([
        ...urls.map(url => apiClient(url).get('/health')),
        ...ward.nurses.map(nurse => nurse.get('/residents')),
      ]))
        expect([status, body.code, headers.get('retry-after')]).toEqual([
          503,
          'unavailable',
          '2',
        ]);
      await cluster.resume();
    }
    await ward.confirmsMore(50);
    await Promise.all(ward.nurses.map(hearingSocket));
    await ward.finish();

    expect(Object.keys(ward.replies)).toEqual(['201', '503']);
    await expectStoredOnce(variables, ward.confirmed);
    report('Restarts', { restarts: RESTARTS, replies: ward.replies });
  },
);
