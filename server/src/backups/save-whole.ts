import { randomUUID } from 'node:crypto';
import { existsSync, rmSync, type WriteStream } from 'node:fs';
import { open, rename } from 'node:fs/promises';
import { dirname } from 'node:path';
import { noop } from 'es-toolkit';
import { OperatorError } from '../platform/settings.ts';

export const PARTIAL = '.partial';

function checkFree(file: string): void {
  if (existsSync(file))
    throw new OperatorError(`${file} exists already. Choose another name.`);
}

async function syncFolder(folder: string): Promise<void> {
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

/** The file is its owner's alone, and gets its name only once it is whole and on disk. */
export async function saveWhole(
  file: string,
  write: (destination: WriteStream) => Promise<void>,
): Promise<void> {
  checkFree(file);
  const partial = `${file}.${randomUUID().slice(0, 8)}${PARTIAL}`;
  const discard = (): void => rmSync(partial, { force: true });
  const handle = await open(partial, 'wx', 0o600);
  const destination = handle.createWriteStream({ flush: true });
  process.once('exit', discard);
  try {
    await write(destination);
    checkFree(file);
    await rename(partial, file);
    // Windows and some network drives cannot sync a folder.
    await syncFolder(dirname(file)).catch(noop);
  } finally {
    destination.destroy();
    process.off('exit', discard);
    discard();
  }
}
