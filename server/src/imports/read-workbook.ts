import {
  FileFault,
  filledRows,
  tooLargeOpened,
  type Cell,
  type Sheet,
} from '@santun/domain/spreadsheets';
import { message } from '@santun/domain/text';
import { mapValues } from 'es-toolkit';
import {
  strFromU8,
  strToU8,
  Unzip,
  UnzipInflate,
  unzipSync,
  zipSync,
} from 'fflate';
import readSheets from 'read-excel-file/universal';

// Several times what the largest list takes.
const MAX_UNPACKED_BYTES = 64 * 1024 * 1024;
const STEP_BYTES = 4096;

/** An archive can understate its size, so what it really yields is counted as well. */
function refuseIfVast(archive: Uint8Array): void {
  let stated = 0;
  unzipSync(archive, {
    filter: ({ originalSize }) => {
      stated += originalSize;
      return false;
    },
  });
  let yielded = 0;
  const unzip = new Unzip(entry => {
    entry.ondata = (error, data) => (yielded += error ? 0 : data.length);
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < archive.length; at += STEP_BYTES) {
    unzip.push(archive.subarray(at, at + STEP_BYTES));
    if (Math.max(stated, yielded) > MAX_UNPACKED_BYTES) throw tooLargeOpened();
  }
}

/** The reader gives a failed formula as a blank, so its cell is first retyped as text, such as `#REF!`. */
function withErrorsAsText(archive: Uint8Array): Uint8Array {
  const parts = mapValues(unzipSync(archive), (part, name) =>
    /worksheets\/[^/]+\.xml$/.test(String(name))
      ? strToU8(strFromU8(part).replaceAll(' t="e"', ' t="str"'))
      : part,
  );
  return zipSync(parts, { level: 0 });
}

const cellOf = (value: unknown): Cell =>
  typeof value === 'boolean' ? String(value) : ((value ?? '') as Cell);

export async function readWorkbook(archive: Uint8Array): Promise<Sheet[]> {
  try {
    refuseIfVast(archive);
    const sheets = await readSheets(withErrorsAsText(archive));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: filledRows(data.map(row => row.map(cellOf))),
    }));
  } catch (error) {
    if (error instanceof FileFault) throw error;
    throw new FileFault('unsupported_file', message('imports.notWorkbook'));
  }
}
