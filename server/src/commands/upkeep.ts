import { statSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline/promises';
import { newPassword } from '@santun/domain/accounts';
import { validate } from '@santun/domain/core';
import { translate } from '@santun/domain/text';
import { hashPassword } from '../accounts/secrets.ts';
import { writeBackup } from '../backups/backup.ts';
import { restoreBackup } from '../backups/restore.ts';
import { saveWhole } from '../backups/save-whole.ts';
import { openDriver } from '../platform/database/database.ts';
import type { Driver } from '../platform/database/driver.ts';
import type { Surroundings } from '../platform/platform.module.ts';
import { OperatorError, type Settings } from '../platform/settings.ts';
import { createServer } from '../server.ts';
import { runningServer } from './control.ts';
import { operationsOn, type Operations } from './operations.ts';

const PROGRESS_MS = 2000;

/** The server could not open the files that root would leave in its database. */
function checkAccount({ databaseUrl, dataDir }: Settings): void {
  if (databaseUrl || process.getuid?.() !== 0) return;
  if (statSync(dataDir, { throwIfNoEntry: false })?.uid)
    throw new OperatorError(
      `Run this as the account that owns ${dataDir}, not as root.`,
    );
}

/** The database as it stands. Unlike a server, this migrates nothing. */
async function withDriver(
  { settings, log }: Surroundings,
  work: (driver: Driver) => Promise<void>,
): Promise<void> {
  const driver = await openDriver(settings, log);
  await work(driver).finally(() => driver.close());
}

async function operationsFor(surroundings: Surroundings): Promise<Operations> {
  const { databaseUrl, dataDir } = surroundings.settings;
  if (!databaseUrl) {
    // Run from the wrong folder, a command would otherwise make a new, empty database.
    if (!statSync(join(dataDir, 'database'), { throwIfNoEntry: false }))
      throw new OperatorError(
        `There is no database in ${dataDir}. Set DATA_DIR or DATABASE_URL as for the server.`,
      );
    const server = await runningServer(dataDir);
    if (server) return server;
  }
  checkAccount(surroundings.settings);
  return {
    backUp: destination =>
      withDriver(surroundings, driver => writeBackup(driver, destination)),
    async setPassword(email, passwordHash) {
      const app = await createServer(surroundings);
      return operationsOn(app)
        .setPassword(email, passwordHash)
        .finally(() => app.close());
    },
  };
}

async function withProgress(
  work: Promise<void>,
  progress: () => string,
): Promise<void> {
  const report = (): void => console.error(progress());
  const timer = setInterval(report, PROGRESS_MS);
  report();
  await work.finally(() => clearInterval(timer));
}

/** One line of standard input. With no output stream, a terminal does not echo it. */
async function askSecret(question: string): Promise<string> {
  if (process.stdin.isTTY) console.error(question);
  const input = createInterface({
    input: process.stdin,
    terminal: process.stdin.isTTY,
  });
  const { value = '' } = (await input[Symbol.asyncIterator]().next()) as {
    value?: string;
  };
  input.close();
  return value;
}

export async function password(
  surroundings: Surroundings,
  email: string,
): Promise<void> {
  const operations = await operationsFor(surroundings);
  const typed = validate(
    newPassword.required(),
    await askSecret(`Type the new password for ${email}, then Enter:`),
  );
  if (!typed.ok)
    throw new OperatorError(
      `Password (from standard input): ${Object.values(typed.problems)
        .map(problem => translate(problem, 'en'))
        .join(' ')}`,
    );
  const passwordHash = await hashPassword(typed.value);
  if (!(await operations.setPassword(email.toLowerCase(), passwordHash)))
    throw new OperatorError(`No account has the address ${email}.`);
  console.log(
    `The password of ${email} is changed, and their sign-ins are ended.`,
  );
}

export async function backup(
  surroundings: Surroundings,
  file: string,
): Promise<void> {
  const operations = await operationsFor(surroundings);
  // An orderly exit removes the partial file, where death by the signal would leave it.
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => {
      throw new OperatorError('Interrupted. No backup was saved.');
    });
  await saveWhole(file, destination =>
    withProgress(operations.backUp(destination), () =>
      destination.bytesWritten > 0
        ? `${(destination.bytesWritten / 1e6).toFixed(1)} MB written`
        : 'Opening the database',
    ),
  ).catch((error: NodeJS.ErrnoException) => {
    throw error.syscall
      ? new OperatorError(`${file} was not saved: ${error.message}`)
      : error;
  });
  console.log(
    `Saved ${file}. It holds health records and is not encrypted, so keep it safe.`,
  );
}

export async function restore(
  surroundings: Surroundings,
  file: string,
): Promise<void> {
  checkAccount(surroundings.settings);
  let progress = `Checking ${file}`;
  await withProgress(
    withDriver(surroundings, driver =>
      restoreBackup(driver, file, (done, total) => {
        progress = `${done} of ${total} rows restored`;
      }),
    ),
    () => progress,
  );
  console.log(
    `Restored ${file}. Start the server, or restart it if it is running.`,
  );
}
