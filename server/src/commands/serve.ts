import { pathToFileURL } from 'node:url';
import { once } from 'es-toolkit';
import { SetupService } from '../accounts/setup.service.ts';
import { keepDailyBackups } from '../backups/daily-backups.ts';
import { Jobs } from '../platform/jobs.ts';
import type { PushSender } from '../platform/outbox/senders.ts';
import type { Surroundings } from '../platform/platform.module.ts';
import { OperatorError } from '../platform/settings.ts';
import { Shutdown } from '../platform/shutdown.ts';
import { createServer } from '../server.ts';
import { listenForCommands } from './control.ts';
import { operationsOn } from './operations.ts';

async function loadPushSender(path: string): Promise<PushSender> {
  const sender = (await import(
    pathToFileURL(path).href
  )) as Partial<PushSender>;
  if (typeof sender.send !== 'function')
    throw new OperatorError(`PUSH_SENDER: ${path} exports no send function.`);
  return sender as PushSender;
}

export async function serve(surroundings: Surroundings): Promise<void> {
  const { port, host, publicUrl, pushSenderPath, databaseUrl, dataDir } =
    surroundings.settings;
  const pushSender = pushSenderPath
    ? await loadPushSender(pushSenderPath)
    : undefined;
  const app = await createServer({ ...surroundings, pushSender });
  const setupToken = await app.get(SetupService).issueLink();
  try {
    await app.listen(port, host);
  } catch (error) {
    await app.close();
    throw new OperatorError(
      `Cannot listen on ${host}:${port}. Set another PORT or HOST. (${(error as Error).message})`,
    );
  }
  if (!databaseUrl) {
    keepDailyBackups(app);
    await listenForCommands(dataDir, operationsOn(app));
  }
  app.get(Jobs).start();
  const stop = once(async () => {
    await app.get(Shutdown).run(app);
    process.exit(0);
  });
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => void stop());

  const address = publicUrl ?? (await app.getUrl());
  console.log(`Santun is running at ${address}/app/`);
  if (setupToken)
    console.log(
      `Set up the first centre at ${address}/app/setup?token=${setupToken}`,
    );
}
