import { StreamableFile } from '@nestjs/common';
import { stringify } from 'csv-stringify/sync';

export type CsvRows = (string | number)[][];

/** A download that a spreadsheet opens with every name whole and no formula run. */
export function csvFile(name: string, rows: CsvRows): StreamableFile {
  const csv = stringify(rows, {
    // Without the mark, Excel reads Chinese and Tamil names in the computer's own code page.
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    // A spreadsheet may start a new cell, and so a formula, at any of these.
    quoted_match: /[;\t\n]/,
  });
  return new StreamableFile(Buffer.from(csv), {
    type: 'text/csv; charset=utf-8',
    disposition: `attachment; filename="${name}"`,
  });
}
