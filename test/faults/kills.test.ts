import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { Chance } from '../../dev/sample/chance.ts';
import { addCentre, startServer } from '../../server/test/index.ts';
import { expectStoredOnce, startBusyWard } from '../support/busy-ward.ts';
import { serve } from '../support/command.ts';
import { PROOF_TIMEOUT, report, sized } from '../support/size.ts';
import { reservedPort } from '../support/ports.ts';

const KILLS = sized(3, 50);

const preparing = await startServer();
const centre = await addCentre(preparing);
await preparing.stop();

test(
  `${KILLS} hard kills during writes lose no confirmed write, and double none`,
  PROOF_TIMEOUT,
  async () => {
    const chance = new Chance(20270301);
    const variables = { ...preparing.variables, PORT: await reservedPort() };
    let server = await serve(variables);
    async function kill() {
      await server.stop('SIGKILL');
      // The next start would otherwise wait ten seconds for the lock to go stale.
      const lock = join(variables.DATA_DIR, 'database.lock');
      await rm(lock, { recursive: true, force: true });
    }

    const ward = await startBusyWard([server.url], centre);
    for (let kills = 0; kills < KILLS; kills++) {
      await ward.confirmsMore(chance.between(4, 24));
      await kill();
      server = await serve(variables);
      await ward.refreshTokens();
    }
    await ward.finish();
    await kill();

    expect(Object.keys(ward.replies)).toEqual(['0', '201']);
    await expectStoredOnce(variables, ward.confirmed);
    report('Kills', { kills: KILLS, confirmed: ward.confirmed.length });
  },
);
