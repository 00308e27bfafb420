import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { INestApplication } from '@nestjs/common';
import type { Role } from '@santun/domain/access';
import { DEFAULT_TIMEZONE, instantAt } from '@santun/domain/time';
import { hashPassword } from '@santun/server/accounts/secrets';
import { centres } from '@santun/server/centres/centres.tables';
import { Database } from '@santun/server/platform/database/database';
import { found } from '@santun/server/platform/database/queries';
import { Log } from '@santun/server/platform/log';
import { Settings } from '@santun/server/platform/settings';
import { createServer } from '@santun/server/server';
import { eq } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import { SampleHome } from '../sample/home.ts';
import { addSampleHomes } from '../sample/index.ts';
import { admitFirstResident } from '../sample/residents.ts';
import {
  emailOf,
  HOME_PLANS,
  SAMPLE_PASSWORD,
  type HomePlan,
} from '../sample/staff.ts';
import type { Records } from './guide.ts';
import { buildGuidedApp } from './guided-app.ts';
import { findRecords } from './records.ts';

/** A Monday, in the middle of the morning round. */
export const NOW = instantAt('2027-03-15', '08:10', DEFAULT_TIMEZONE);

const SAMPLE = found(HOME_PLANS);

function newHome(name: string, tag: string): HomePlan {
  const staff = uniqBy(SAMPLE.staff, ([, , role]) => role);
  return {
    ...SAMPLE,
    name,
    staff: staff.map(([login, ...rest]) => [`${login}.${tag}`, ...rest]),
  };
}

const HOMES = {
  sample: SAMPLE,
  bare: newHome('Rumah Melur', 'melur'),
  oneResident: newHome('Rumah Cempaka', 'cempaka'),
};
export type HomeName = keyof typeof HOMES;

export interface Site {
  url: string;
  loginAt(
    home: HomeName,
    role: Role,
  ): Promise<{ email: string; records: Records }>;
  close(): Promise<void>;
}

async function addNewHomes(app: INestApplication): Promise<void> {
  const hash = await hashPassword(SAMPLE_PASSWORD);
  await app.get(Database).transaction(async transaction => {
    await SampleHome.open(app, transaction, HOMES.bare, hash);
    await admitFirstResident(
      await SampleHome.open(app, transaction, HOMES.oneResident, hash),
    );
  });
}

/** A server whose clock stands still, with the sample homes and two that have just opened. */
export async function openSite(environment: object = {}): Promise<Site> {
  const folder = await mkdtemp(join(tmpdir(), 'santun-tour-'));
  const app = await createServer(
    {
      settings: new Settings({
        DATA_DIR: join(folder, 'data'),
        ...environment,
      }),
      clock: { now: () => NOW },
      log: new Log('error'),
    },
    await buildGuidedApp(join(folder, 'app')),
  );
  await addSampleHomes(app);
  await addNewHomes(app);
  await app.listen(0, '127.0.0.1');
  const database = app.get(Database);
  return {
    url: await app.getUrl(),
    async loginAt(home, role) {
      const { name, staff } = HOMES[home];
      const email = emailOf(found(staff.filter(post => post[2] === role))[0]);
      const { id } = found(
        await database.driver.withOwner(({ db }) =>
          db.select().from(centres).where(eq(centres.name, name)),
        ),
      );
      const records = await database.asSystem(id, scope =>
        findRecords(scope, email),
      );
      return { email, records };
    },
    async close() {
      await app.close();
      await rm(folder, { recursive: true });
    },
  };
}
