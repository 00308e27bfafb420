import { join } from 'node:path';
import type { PushSender } from '@santun/server/platform/outbox/senders';
import { build } from 'vite';

const WEB = join(import.meta.dirname, '../app/web');
const DEV_APP = join(import.meta.dirname, 'app');

/** Prints each push, with the line that taps it from the browser's console. */
export const fakePushSender: PushSender = {
  send({ token, ...message }) {
    const tap = JSON.stringify({ ...message, opened: true });
    console.log(`\nPush to ${token}: ${message.title}\nfakePush.emit(${tap})`);
    return Promise.resolve();
  },
};

/** Builds the browser app from the entry that has the local push service, and returns its folder. */
export async function buildAppWithFakePush(
  outDir: string = join(DEV_APP, 'dist'),
): Promise<string> {
  await build({
    configFile: join(WEB, 'vite.config.mts'),
    resolve: { alias: { './main.ts': join(DEV_APP, 'main.ts') } },
    build: { outDir },
  });
  return outDir;
}
