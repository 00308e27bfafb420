import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { INestApplication } from '@nestjs/common';
import { dayOf, DEFAULT_TIMEZONE } from '@santun/domain/time';
import { SetupService } from '../accounts/setup.service.ts';
import { Clock } from '../platform/clock.ts';
import { Jobs } from '../platform/jobs.ts';
import { Log } from '../platform/log.ts';
import { Settings } from '../platform/settings.ts';
import { LiveBackups } from './live-backups.ts';
import { PARTIAL, saveWhole } from './save-whole.ts';

const KEPT_BACKUPS = 7;
const DAILY_NAME = /^\d{4}-\d\d-\d\d\.santun/;

/**
 * An office computer has no administrator to schedule backups, so the server keeps
 * its own. It may be off at any set hour, so each hour asks whether today has one.
 */
export function keepDailyBackups(app: Pick<INestApplication, 'get'>): void {
  const folder = join(app.get(Settings).dataDir, 'backups');
  const backups = app.get(LiveBackups);
  const endingIn = async (ending: string): Promise<string[]> =>
    (await readdir(folder))
      .filter(name => DAILY_NAME.test(name) && name.endsWith(ending))
      .map(name => join(folder, name))
      .sort();

  app.get(Jobs).every('daily backup', 60, async () => {
    // Backups of an empty database must not rotate real ones away.
    if (await app.get(SetupService).isNeeded()) return;
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await backups.tidy();
    const today = dayOf(app.get(Clock).now(), DEFAULT_TIMEZONE);
    const file = join(folder, `${today}.santun`);
    const saved = await endingIn('.santun');
    if (saved.includes(file)) return;
    for (const cutOff of await endingIn(PARTIAL)) await rm(cutOff);
    await saveWhole(file, destination => backups.write(destination));
    app.get(Log).info('daily backup saved', { file });
    // One with a later date is from a clock that ran ahead, and takes no real day's place.
    const earlier = saved.filter(other => other < file);
    for (const old of earlier.slice(0, 1 - KEPT_BACKUPS)) await rm(old);
  });
}
