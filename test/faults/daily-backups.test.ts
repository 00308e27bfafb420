import { createWriteStream } from 'node:fs';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { keepDailyBackups } from '@santun/server/backups/daily-backups';
import { LiveBackups } from '@santun/server/backups/live-backups';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import {
  addCentre,
  addResident,
  startServer,
} from '../../server/test/index.ts';
import { rowsInBackup } from '../stored-data/fixture.ts';

const server = await startServer();
const centre = await addCentre(server);
const { DATA_DIR } = server.variables;

test('a computer that was off for days backs up when it starts, and keeps the last seven', async () => {
  const folder = join(DATA_DIR, 'backups');
  const earlier = range(20, 27).map(day => `2027-02-${day}.santun`);
  const cutOff = '2027-02-27.santun.0a1b2c3d.partial';
  await mkdir(folder);
  await mkdir(join(DATA_DIR, 'backup-in-progress'));
  for (const name of [...earlier, cutOff, 'mine.santun'])
    await writeFile(join(folder, name), '');
  const { id } = await addResident(centre);

  server.clock.set('2027-03-01 09:40');
  keepDailyBackups(server);
  await server.runJobs();

  expect(await readdir(folder)).toEqual([
    ...earlier.slice(1),
    '2027-03-01.santun',
    'mine.santun',
  ]);
  expect(await readdir(DATA_DIR)).not.toContain('backup-in-progress');
  expect(
    rowsInBackup(join(folder, '2027-03-01.santun')).residents,
  ).toMatchObject([{ id }]);
});

test('care is recorded throughout a backup, which holds one moment of it', async () => {
  const admitted = [(await addResident(centre)).id];
  const stalledDrive = new PassThrough({ highWaterMark: 1 });
  const backup = server.get(LiveBackups).write(stalledDrive);
  while (stalledDrive.readableLength === 0 && admitted.length < 200)
    admitted.push((await addResident(centre)).id);
  await expect
    .poll(() => stalledDrive.readableLength, { timeout: 300_000 })
    .toBeGreaterThan(0);
  admitted.push((await addResident(centre)).id);

  const file = join(DATA_DIR, 'busy.santun');
  await Promise.all([pipeline(stalledDrive, createWriteStream(file)), backup]);
  const { residents, audit_events } = rowsInBackup(file);
  const among = rows => admitted.filter(id => rows.some(row => row.id === id));
  const saved = among(residents);
  expect(saved).toContain(admitted[0]);
  expect(saved).toEqual(admitted.slice(0, saved.length));
  expect(saved.length).toBeLessThan(admitted.length);
  expect(among(audit_events)).toEqual(saved);
});
