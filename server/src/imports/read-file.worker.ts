import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import type { FileLayout, ImportQuery, ListName } from '@santun/domain/imports';
import {
  FileFault,
  readList,
  tableIn,
  type ReadList,
  type Setting,
  type Sheet,
} from '@santun/domain/spreadsheets';
import { message, type MessageKey } from '@santun/domain/text';
import { pick } from 'es-toolkit';
import { readCsv } from './read-csv.ts';
import { readWorkbook } from './read-workbook.ts';

export interface ReadingTask {
  list: ListName;
  content: Uint8Array;
  query: ImportQuery;
  setting: Setting;
}

export type ReadFile<List extends ListName> = ReadList<List> & {
  layout: FileLayout;
};

/** A thrown error would lose its fields on the way out of the thread. */
export type Refusal = Pick<FileFault, 'code' | 'reason' | 'detail'>;

const unsupported = (reason: MessageKey): FileFault =>
  new FileFault('unsupported_file', message(reason));

/** Goes by the content, since a file's name and declared type are only claims. */
async function sheetsIn(list: ListName, content: Buffer): Promise<Sheet[]> {
  const start = content.toString('latin1', 0, 4);
  if (start === 'PK\x03\x04') return readWorkbook(content);
  if (start === '%PDF') throw unsupported('imports.pdf');
  // Office's older container, which also wraps a workbook that has a password.
  if (start === '\xd0\xcf\x11\xe0')
    throw unsupported(
      content.includes('EncryptedPackage', 0, 'utf16le')
        ? 'imports.locked'
        : 'imports.oldExcel',
    );
  const text = legacyHookDecode(content);
  if (/^[^\r\n]*\0|\0\0|^\s*</.test(text.slice(0, 1024)))
    throw unsupported('imports.notSpreadsheet');
  return [readCsv(list, text)];
}

export default async function readFile({
  list,
  content,
  query,
  setting,
}: ReadingTask): Promise<ReadFile<ListName> | Refusal> {
  try {
    const sheets = await sheetsIn(list, Buffer.from(content));
    const table = tableIn(list, sheets, query);
    return { ...readList(list, table, query, setting), layout: table.layout };
  } catch (error) {
    if (!(error instanceof FileFault)) throw error;
    return pick(error, ['code', 'reason', 'detail']);
  }
}
