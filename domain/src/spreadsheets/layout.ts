import { maxBy, range } from 'es-toolkit';
import {
  LIST_FIELDS,
  MAX_IMPORT_ROWS,
  type FileColumn,
  type FileLayout,
  type ImportQuery,
  type ListField,
  type ListName,
} from '../imports/index.ts';
import { message, type Message } from '../text/index.ts';
import {
  isFilled,
  textOf,
  type Cell,
  type Sheet,
  type SheetRow,
} from './cells.ts';
import { fieldHeaded } from './vocabulary.ts';

/** How far down the headings may be, under a title and such. */
export const HEADER_DEPTH = 30;
const MAX_COLUMNS = 100;
const EXCERPT_LENGTH = 60;

/** Why a whole file cannot be read. */
export class FileFault extends Error {
  constructor(
    readonly code: string,
    readonly reason: Message,
    readonly detail?: Record<string, unknown>,
  ) {
    super(code);
  }
}

export const tooManyRows = (): FileFault =>
  new FileFault(
    'too_large',
    message('imports.tooManyRows', {
      max: MAX_IMPORT_ROWS.toLocaleString('en'),
    }),
  );

export const tooLargeOpened = (): FileFault =>
  new FileFault('too_large', message('imports.unpacksTooLarge'));

export interface Table {
  layout: FileLayout;
  /** The rows under the headings. */
  rows: SheetRow[];
}

export const excerptOf = (cell: Cell | undefined): string =>
  textOf(cell).slice(0, EXCERPT_LENGTH);

const letterOf = (index: number): string =>
  (index < 26 ? '' : letterOf(Math.floor(index / 26) - 1)) +
  String.fromCharCode(65 + (index % 26));

const knownHeadings = (list: ListName, { cells }: SheetRow): number =>
  new Set(
    cells
      .slice(0, MAX_COLUMNS)
      .flatMap(cell => fieldHeaded(list, excerptOf(cell)) ?? []),
  ).size;

interface Header {
  row: SheetRow;
  known: number;
  /** Known headings count most, and then the number of cells. */
  likeness: number;
}

/** The row near the top that is most like the list's headings. */
export function likeliestHeader(
  list: ListName,
  rows: SheetRow[],
): Header | undefined {
  const candidates = rows.slice(0, HEADER_DEPTH).map(row => {
    const known = knownHeadings(list, row);
    const width = row.cells.slice(0, MAX_COLUMNS).filter(isFilled).length;
    // One known word may be a title, or a value such as "unit".
    return {
      row,
      known,
      likeness: (known > 1 ? known : 0) * MAX_COLUMNS + width,
    };
  });
  return maxBy(candidates, ({ likeness }) => likeness);
}

function chooseSheet(list: ListName, sheets: Sheet[], asked?: number): Sheet {
  const fitting = sheets.filter((sheet, index) =>
    asked
      ? index + 1 === asked
      : sheets.length === 1 ||
        (likeliestHeader(list, sheet.rows)?.known ?? 0) > 1,
  );
  if (fitting[0] && fitting.length === 1) return fitting[0];
  const names = sheets.map(({ name }) => name);
  throw new FileFault('choose_sheet', message('imports.chooseSheet'), {
    sheets: names,
  });
}

function fieldsNamed(list: ListName, columns: string): (ListField | null)[] {
  return columns.split(',').map(name => {
    const field = LIST_FIELDS[list].find(known => known === name.trim());
    if (field || !name.trim()) return field ?? null;
    throw new FileFault('invalid', message('imports.unknownField', { name }));
  });
}

// With no headings at all, the widest row is somebody's record.
const holdsFigures = ({ cells }: SheetRow): boolean =>
  cells.some(cell => /^[\d.,/ -]+$|\d{5}/.test(excerptOf(cell)));

/** Finds the list in a file's sheets, and the field of each column. Throws a `FileFault`. */
export function tableIn(
  list: ListName,
  allSheets: Sheet[],
  query: Pick<ImportQuery, 'sheet' | 'columns'>,
): Table {
  const sheets = allSheets.filter(({ rows }) => rows.length > 0);
  if (sheets.length === 0)
    throw new FileFault('empty_file', message('files.empty'));
  const sheet = chooseSheet(list, sheets, query.sheet ?? undefined);
  const best = likeliestHeader(list, sheet.rows);
  const header =
    best && (best.known > 1 || !holdsFigures(best.row)) ? best.row : undefined;
  const rows = sheet.rows.filter(row => row.number > (header?.number ?? 0));
  if (rows.length === 0)
    throw new FileFault('empty_file', message('imports.noRows'));
  if (rows.length > MAX_IMPORT_ROWS) throw tooManyRows();
  if (best?.row.cells.slice(MAX_COLUMNS).some(isFilled))
    throw new FileFault(
      'too_large',
      message('imports.tooManyColumns', { max: MAX_COLUMNS }),
    );

  const byHand = query.columns && fieldsNamed(list, query.columns);
  const width = Math.min(best?.row.cells.length ?? 0, MAX_COLUMNS);
  const columns = range(width).map((index): FileColumn => {
    const heading = excerptOf(header?.cells[index]);
    const first = rows.find(({ cells }) => isFilled(cells[index]));
    return {
      letter: letterOf(index),
      heading,
      example: excerptOf(first?.cells[index]),
      field: byHand ? (byHand[index] ?? null) : fieldHeaded(list, heading),
    };
  });
  return {
    layout: {
      sheets: sheets.map(({ name }) => name),
      sheet: sheets.indexOf(sheet) + 1,
      header_row: header?.number ?? null,
      columns,
    },
    rows,
  };
}
