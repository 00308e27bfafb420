import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { INestApplication } from '@nestjs/common';
import { dayOf, DEFAULT_TIMEZONE } from '@santun/domain/time';
import { SetupService } from '../accounts/setup.service.ts';
import { Clock } from '../platform/clock.ts';
import { Database } from '../platform/database/database.ts';
import { Jobs } from '../platform/jobs.ts';
import { Settings } from '../platform/settings.ts';
import { saveWhole, writeBackup } from './backup.ts';

const KEPT_BACKUPS = 7;
const DAILY_NAME = /^\d{4}-\d\d-\d\d\.santun$/;

/** An office computer has no administrator to schedule backups, so the server keeps its own. */
export function keepDailyBackups(app: Pick<INestApplication, 'get'>): void {
  const folder = join(app.get(Settings).dataDir, 'backups');
  app.get(Jobs).every('daily backup', 60, async () => {
    // Backups of an empty database must not rotate real ones away.
    if (await app.get(SetupService).isNeeded()) return;
    await mkdir(folder, { recursive: true, mode: 0o700 });
    const name = `${dayOf(app.get(Clock).now(), DEFAULT_TIMEZONE)}.santun`;
    const earlier = (await readdir(folder))
      .filter(file => DAILY_NAME.test(file))
      .sort();
    if (earlier.includes(name)) return;
    await saveWhole(join(folder, name), destination =>
      writeBackup(app.get(Database).driver, destination),
    );
    for (const old of earlier.slice(0, 1 - KEPT_BACKUPS))
      await rm(join(folder, old));
  });
}
