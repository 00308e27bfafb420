// The built server with the sample homes, in mid-round, for as long as its parent process wants it.
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Log } from '@santun/server/platform/log';
import { Settings } from '@santun/server/platform/settings';
import { createServer } from '@santun/server/server';
import { clockStartingAt } from '../../dev/clock.ts';
import { addSampleHomes } from '../../dev/sample/index.ts';

const DATA_DIR = await mkdtemp(join(tmpdir(), 'santun-sample-'));
const app = await createServer({
  settings: new Settings({ DATA_DIR }),
  clock: clockStartingAt('08:10', '2027-03-01'),
  log: new Log('error'),
});
await addSampleHomes(app);
await app.listen(0, '127.0.0.1');
process.send(await app.getUrl());

await once(process, 'disconnect');
await app.close();
await rm(DATA_DIR, { recursive: true });
