import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { noop } from 'es-toolkit';
import { OperatorError } from '../platform/settings.ts';
import type { BackupHeader, LineKind } from './format.ts';

const OPENING = 'santun {';

async function* textIn(file: string): AsyncGenerator<string> {
  try {
    yield* pipeline(createReadStream(file), createGunzip(), noop).setEncoding(
      'utf8',
    ) as AsyncIterable<string>;
  } catch (error) {
    const { syscall, message } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      syscall
        ? `${file} cannot be read: ${message}`
        : `${file} is cut off, damaged or not a Santun backup (${message}). Nothing was restored.`,
    );
  }
}

/** Node's line reader runs a thousand lines ahead, and each line can hold a whole upload. */
export async function* linesIn(
  file: string,
): AsyncGenerator<[kind: LineKind, json: string]> {
  let line: string | undefined;
  for await (const text of textIn(file)) {
    if (line === undefined && !text.startsWith(OPENING))
      throw new OperatorError(`${file} is not a Santun backup.`);
    const [rest, ...starts] = text.split('\n');
    line = `${line ?? ''}${rest}`;
    for (const start of starts) {
      const space = line.indexOf(' ');
      yield [line.slice(0, space) as LineKind, line.slice(space + 1)];
      line = start;
    }
  }
}

/** Reads to the end, where the checksum is, so that no damaged row reaches a database. */
export async function checkBackup(
  file: string,
): Promise<BackupHeader & { rows: number }> {
  let [header, end, rows] = ['', '{}', 0];
  for await (const [kind, json] of linesIn(file)) {
    if (kind === 'santun') header = json;
    else if (kind === 'row') rows++;
    else if (kind === 'end') end = json;
  }
  if ((JSON.parse(end) as { rows?: number }).rows !== rows)
    throw new OperatorError(`${file} is incomplete. Nothing was restored.`);
  return { ...(JSON.parse(header) as BackupHeader), rows };
}
