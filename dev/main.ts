import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { SetupService } from '@santun/server/accounts/setup.service';
import { Clock } from '@santun/server/platform/clock';
import { Jobs } from '@santun/server/platform/jobs';
import { Log } from '@santun/server/platform/log';
import { Settings } from '@santun/server/platform/settings';
import { createServer } from '@santun/server/server';
import { clockStartingAt } from './clock.ts';
import { buildAppWithFakePush, fakePushSender } from './fake-push.ts';
import { startMailCatcher } from './mail-catcher.ts';
import { addSampleHomes } from './sample/index.ts';
import { LOGINS, SAMPLE_PASSWORD } from './sample/staff.ts';

const DATA_DIR = join(import.meta.dirname, 'data');

const { fresh, at } = parseArgs({
  options: { fresh: { type: 'boolean' }, at: { type: 'string' } },
}).values;
if (fresh || at) await rm(DATA_DIR, { recursive: true, force: true });

const mail = await startMailCatcher(({ to, subject, text }) =>
  console.log(`\nMail to ${to}: ${subject}\n${text}`),
);
// Only the address is taken from the environment, so that sample data never reaches a real database.
const settings = new Settings({
  PORT: process.env.PORT,
  HOST: process.env.HOST,
  DATA_DIR,
  SMTP_URL: mail.url,
});
const app = await createServer(
  {
    settings,
    clock: at ? clockStartingAt(at) : new Clock(),
    log: new Log(settings.logLevel),
    pushSender: fakePushSender,
  },
  await buildAppWithFakePush(),
);

if (await app.get(SetupService).isNeeded()) {
  console.log('Writing a month of sample history…');
  await addSampleHomes(app);
}
await app
  .enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true })
  .listen(settings.port, settings.host);
app.get(Jobs).start();

console.table(LOGINS);
console.log(
  `Every password is ${SAMPLE_PASSWORD}. Mail and push are printed here.`,
);
console.log(`Santun is running at ${await app.getUrl()}/app/`);
