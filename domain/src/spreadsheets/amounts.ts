import { message } from '../text/index.ts';
import { textOf, unreadable, type Cell, type CellReading } from './cells.ts';

type DecimalMark = '.' | ',';

const WRITTEN = {
  '.': /^[+-]?(\d*|[1-9]\d{0,2}([, ]\d{3})+)(\.\d*)?(e[+-]\d\d?)?$/,
  ',': /^[+-]?(\d*|[1-9]\d{0,2}([. ]\d{3})+)(,\d*)?(e[+-]\d\d?)?$/,
};

const figureIn = (cell: Cell): string =>
  textOf(cell)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/^(rm|myr) ?| ?(rm|myr)$/, '')
    .trim();

function amountBy(mark: DecimalMark, figure: string): number | undefined {
  if (!/\d/.test(figure) || !WRITTEN[mark].test(figure)) return undefined;
  const parts = figure.split(mark).map(part => part.replace(/[., ]/g, ''));
  return Number(parts.join('.'));
}

/** The marks that a file's amounts show beyond doubt, as 24.50 does and 1,250 does not. */
export function decimalMarksIn(cells: Cell[]): DecimalMark[] {
  const figures = cells.filter(cell => typeof cell === 'string').map(figureIn);
  const shows = (mark: DecimalMark, other: DecimalMark): DecimalMark[] =>
    figures.some(
      figure => WRITTEN[mark].test(figure) && !WRITTEN[other].test(figure),
    )
      ? [mark]
      : [];
  return [...shows('.', ','), ...shows(',', '.')];
}

function readFigure(
  figure: string,
  marks: DecimalMark[],
): CellReading | undefined {
  // How the accounting format shows nothing.
  if (figure === '-') return { value: '0' };
  const byPoint = amountBy('.', figure);
  const byComma = amountBy(',', figure);
  if (byPoint === undefined && byComma === undefined) return undefined;
  if (byPoint === undefined || byComma === undefined || byPoint === byComma)
    return { value: String(byPoint ?? byComma) };
  return marks.length === 1
    ? { value: String(marks[0] === '.' ? byPoint : byComma) }
    : unreadable(
        message('imports.ambiguousNumber', { one: byPoint, other: byComma }),
      );
}

export function readMoney(cell: Cell, marks: DecimalMark[]): CellReading {
  if (typeof cell === 'number') return { value: textOf(cell) };
  // Ringgit have two decimal places, so the comma in 1,250 marks thousands.
  return (
    readFigure(figureIn(cell), marks.length > 0 ? marks : ['.']) ??
    unreadable(message('imports.notMoney'))
  );
}

/** The row's own unit may follow the number. Any other would change its meaning. */
export function readQuantity(
  cell: Cell,
  marks: DecimalMark[],
  unit: string,
): CellReading {
  if (typeof cell === 'number') return { value: textOf(cell) };
  const written = figureIn(cell);
  const [, figure = written, word] =
    /^([\d., ]+)(\p{L}.*)$/u.exec(written) ?? [];
  return (
    readFigure(
      word === unit.toLowerCase() ? figure.trim() : written,
      marks.length === 0 && !written.includes(',') ? ['.'] : marks,
    ) ?? unreadable(message('core.notNumber'))
  );
}
