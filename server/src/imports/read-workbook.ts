import {
  FileFault,
  filledRows,
  tooLargeOpened,
  type Cell,
  type Sheet,
} from '@santun/domain/spreadsheets';
import { message } from '@santun/domain/text';
import { Unzip, UnzipInflate, unzipSync } from 'fflate';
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

const cellOf = (value: unknown): Cell =>
  typeof value === 'boolean' ? String(value) : ((value ?? '') as Cell);

export async function readWorkbook(archive: Uint8Array): Promise<Sheet[]> {
  try {
    refuseIfVast(archive);
    return (await readSheets(archive)).map(({ sheet, data }) => ({
      name: sheet,
      rows: filledRows(data.map(row => row.map(cellOf))),
    }));
  } catch (error) {
    if (error instanceof FileFault) throw error;
    throw new FileFault('unsupported_file', message('imports.notWorkbook'));
  }
}
