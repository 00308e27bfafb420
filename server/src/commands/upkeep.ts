import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline/promises';
import { newPassword } from '@santun/domain/accounts';
import { validate } from '@santun/domain/core';
import { translate } from '@santun/domain/text';
import { hashPassword } from '../accounts/secrets.ts';
import { saveWhole } from '../backups/backup.ts';
import { restoreBackup } from '../backups/restore.ts';
import { openDriver } from '../platform/database/database.ts';
import type { Surroundings } from '../platform/platform.module.ts';
import { OperatorError } from '../platform/settings.ts';
import { createServer } from '../server.ts';
import { runningServer } from './control.ts';
import { operationsOn, type Operations } from './operations.ts';

const PROGRESS_MS = 2000;

async function operate<Result>(
  surroundings: Surroundings,
  work: (operations: Operations) => Promise<Result>,
): Promise<Result> {
  const { databaseUrl, dataDir } = surroundings.settings;
  if (!databaseUrl) {
    // Run from the wrong folder, a backup would otherwise save a new, empty database.
    if (!existsSync(join(dataDir, 'database')))
      throw new OperatorError(
        `There is no database in ${dataDir}. Set DATA_DIR or DATABASE_URL as for the server.`,
      );
    const server = await runningServer(dataDir);
    if (server) return work(server);
  }
  const app = await createServer(surroundings);
  try {
    return await work(operationsOn(app));
  } finally {
    await app.close();
  }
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
  const wasSet = await operate(surroundings, operations =>
    operations.setPassword(email.toLowerCase(), passwordHash),
  );
  if (!wasSet) throw new OperatorError(`No account has the address ${email}.`);
  console.log(
    `The password of ${email} is changed, and their sign-ins are ended.`,
  );
}

export async function backup(
  surroundings: Surroundings,
  file: string,
): Promise<void> {
  if (existsSync(file))
    throw new OperatorError(`${file} exists already. Choose another name.`);
  await saveWhole(file, async destination => {
    const progress = setInterval(
      () =>
        console.error(
          `${(destination.bytesWritten / 1e6).toFixed(1)} MB written`,
        ),
      PROGRESS_MS,
    );
    await operate(surroundings, operations =>
      operations.backUp(destination),
    ).finally(() => clearInterval(progress));
  });
  console.log(
    `Saved ${file}. It holds health records and is not encrypted, so keep it safe.`,
  );
}

export async function restore(
  { settings, log }: Surroundings,
  file: string,
): Promise<void> {
  const driver = await openDriver(settings, log);
  try {
    await restoreBackup(driver, file, table =>
      console.error(`Restoring ${table}`),
    );
  } finally {
    await driver.close();
  }
  console.log(
    `Restored ${file}. Start the server, or restart it if it is running.`,
  );
}
