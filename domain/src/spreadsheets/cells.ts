import Big from 'big.js';
import { message, type Message } from '../text/index.ts';

/** A CSV file has only text. A workbook's date is midnight UTC, plus any time of day. */
export type Cell = string | number | Date;

export interface SheetRow {
  number: number;
  cells: Cell[];
}

export interface Sheet {
  name: string;
  /** Without the empty ones. */
  rows: SheetRow[];
}

/** A cell as a form would hold it, or why it cannot be read. */
export interface CellReading {
  value: string;
  error?: Message;
  warning?: Message;
}

export const unreadable = (error: Message): CellReading => ({
  value: '',
  error,
});

// A spreadsheet keeps 15 digits. Any beyond them are the noise of binary fractions.
const SPREADSHEET_DIGITS = 15;
// An export puts an apostrophe before whatever a spreadsheet would run.
const ESCAPED_FORMULA = /^'+[=+\-@＝＋－＠]/;
const TEXT_FORMULA = /^="([^"]*)"$/;
const FORMULA_ERROR =
  /^#(N\/A|NAME\?|(DIV\/0|NULL|NUM|REF|SPILL|VALUE)!|#{3,})$/;
const SCIENTIFIC = /^(\d)(?:[.,](\d+))?E\+(\d\d?)$/i;
const DAY_AND_MONTH =
  /^\d\d?-(jan|feb|ma[cry]|apr|mei|ju[nl]|aug|ogos?|sep|o[ck]t|nov|dec|dis)$/i;

/** Text that only looks escaped gets an apostrophe of its own, and so reads back whole. */
export const keepApostrophe = (text: string): string =>
  ESCAPED_FORMULA.test(text) ? `'${text}` : text;

export function textOf(cell: Cell | undefined = ''): string {
  if (typeof cell === 'number')
    return String(Number(cell.toPrecision(SPREADSHEET_DIGITS)));
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '#NUM!';
  const text = cell
    .normalize()
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\ufeff]/g, '')
    .replace(/[\u00a0\u202f]/g, ' ')
    .trim();
  return ESCAPED_FORMULA.test(text)
    ? text.slice(1)
    : text.replace(TEXT_FORMULA, '$1');
}

export const isFilled = (cell: Cell | undefined): boolean =>
  textOf(cell) !== '';

export const filledRows = (grid: Cell[][]): SheetRow[] =>
  grid.flatMap((cells, index) =>
    cells.some(isFilled) ? { number: index + 1, cells } : [],
  );

export const isFailedFormula = (cell: Cell): boolean =>
  FORMULA_ERROR.test(textOf(cell));

/** Harm that a cell of any field can come to on its way here. */
export function damageTo(cell: Cell): Message | undefined {
  if (textOf(cell).includes('\ufffd')) return message('imports.notUtf8');
  if (isFailedFormula(cell)) return message('imports.formulaError');
  return undefined;
}

/** Excel's plain CSV writes ? for each Chinese or Tamil letter, but people type these too. */
export const doubtAbout = (cell: Cell): Message | undefined =>
  textOf(cell).includes('??') ? message('imports.notUtf8') : undefined;

export function readLine(cell: Cell): CellReading {
  const value = textOf(cell)
    .split(/[\t\r\n]+/)
    .map(line => line.trim())
    .join(' ');
  // What Excel's plain CSV makes of Chinese and Tamil.
  return /^\?[? ]+$/.test(value)
    ? unreadable(message('imports.notUtf8'))
    : { value };
}

/** A label such as a room or a SKU, which a spreadsheet may have taken for a number or a date. */
export function readCode(cell: Cell): CellReading {
  const line = readLine(cell);
  const code = line.value.replace(/[０-９]/g, digit => digit.normalize('NFKC'));
  if (cell instanceof Date || DAY_AND_MONTH.test(code))
    return unreadable(message('imports.turnedIntoDate'));
  if (typeof cell === 'number' && cell >= 10 ** SPREADSHEET_DIGITS)
    return unreadable(message('imports.ruinedNumber'));
  const [, first, rest = '', exponent] = SCIENTIFIC.exec(code) ?? [];
  if (!first) return { ...line, value: code.replace(/^(\d{3,})\.0+$/, '$1') };
  return rest.length < Number(exponent)
    ? unreadable(message('imports.ruinedNumber'))
    : { value: Big(`${first}.${rest}e${exponent}`).toFixed() };
}

// A mobile or Klang Valley number without its 0. Eight digits could be Singapore's.
const LOST_ITS_ZERO = /(?<=^|; )(?=(1\d{8,9}|3\d{8})($|; ))/g;

/** Names and phone numbers, which a spreadsheet may have stored as numbers. */
export function readContact(cell: Cell): CellReading {
  const text = textOf(cell);
  return text.split('; ').some(part => SCIENTIFIC.test(part))
    ? unreadable(message('imports.ruinedNumber'))
    : { value: text.replace(LOST_ITS_ZERO, '0') };
}
