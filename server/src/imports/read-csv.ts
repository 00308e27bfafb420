import { MAX_IMPORT_ROWS, type ListName } from '@santun/domain/imports';
import {
  FileFault,
  filledRows,
  HEADER_DEPTH,
  likeliestHeader,
  tooManyRows,
  type Sheet,
} from '@santun/domain/spreadsheets';
import { message } from '@santun/domain/text';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import { maxBy } from 'es-toolkit';

const DELIMITERS = [',', ';', '\t'] as const;
// Empty rows count here, so there is room for several between records.
const MAX_LINES = 5 * MAX_IMPORT_ROWS;
// Excel obeys this first line and does not number it.
const DELIMITER_LINE = /^"?sep=."?(\r\n?|\n)/i;
const EMPTY_TAIL = /(?<![\s,;])[\s,;]+$/;

const AS_PEOPLE_WRITE: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  // The parser is slow over each row of another length, as an empty line is.
  skip_empty_lines: true,
};

const rowsOf = (
  text: string,
  delimiter: string,
  options: Options,
): string[][] =>
  parse(text, {
    ...AS_PEOPLE_WRITE,
    ...options,
    delimiter,
    // Trimming would swallow the tabs around an empty cell.
    ltrim: delimiter !== '\t',
  });

export function readCsv(list: ListName, wholeText: string): Sheet {
  const text = wholeText.replace(DELIMITER_LINE, '').replace(EMPTY_TAIL, '');
  // The right delimiter is the one that brings out the headings.
  const delimiter = maxBy(DELIMITERS, candidate => {
    const top = rowsOf(text, candidate, {
      to: 2 * HEADER_DEPTH,
      skip_records_with_error: true,
    });
    return likeliestHeader(list, filledRows(top))?.likeness ?? 0;
  });
  try {
    const rows: string[][] = [];
    rowsOf(text, delimiter, {
      to: MAX_LINES + 1,
      // Empty lines leave holes, so that each row keeps its number.
      on_record: (cells, { records, empty_lines }) =>
        (rows[records + empty_lines - 1] = cells),
    });
    if (rows.length > MAX_LINES) throw tooManyRows();
    return { name: '', rows: filledRows(rows) };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = Number(error.records) + Number(error.empty_lines) + 1;
    throw new FileFault('invalid', message('imports.openQuote', { row }));
  }
}
