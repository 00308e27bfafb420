import fs from 'node:fs';
import { join } from 'node:path';
import { keepDailyBackups } from '@santun/server/backups/daily-backups';
import { expect, test, vi } from 'vitest';
import {
  addCentre,
  addResident,
  startServer,
} from '../../server/test/index.ts';

const server = await startServer();
const centre = await addCentre(server);

// This rests on PGlite's internals, so an upgrade could silently undo it.
test('the embedded database syncs a write to disk before it is confirmed', async () => {
  await centre.admin.token();
  const fsync = vi.spyOn(fs, 'fsyncSync');
  await addResident(centre);
  expect(fsync).toHaveBeenCalled();
});

test('it keeps the last seven daily backups', async () => {
  keepDailyBackups(server);
  for (let day = 1; day <= 9; day++) {
    server.clock.set(`2027-03-0${day} 08:00`);
    await server.runJobs();
  }
  expect(
    fs.readdirSync(join(server.variables.DATA_DIR, 'backups')).sort(),
  ).toEqual([3, 4, 5, 6, 7, 8, 9].map(day => `2027-03-0${day}.santun`));
});

test('backups from a clock that ran ahead do not rotate newer ones away', async () => {
  for (const day of ['2027-02-01', '2027-02-02']) {
    server.clock.set(`${day} 08:00`);
    await server.runJobs();
  }
  expect(fs.readdirSync(join(server.variables.DATA_DIR, 'backups'))).toContain(
    '2027-02-01.santun',
  );
});
