import { sum, sumBy } from 'es-toolkit';
import type { Band, Cell, Paragraph, Photo, Table } from './document.ts';
import { LOOKS, type Look } from './looks.ts';
import type { TextLine, Typesetter } from './typesetter.ts';

// Centred text needs no gutter, and a chart's days have no room for one.
const CENTRED_PAD = 0.5;
const TITLE: Omit<Paragraph, 'text'> = { size: 10.5, bold: true };

/** A cell whose lines are known. `x` is from the table's left edge. */
export interface Box {
  cell: Cell;
  look: Look;
  x: number;
  width: number;
  lines: (TextLine | Photo)[];
}

export interface MeasuredRow {
  boxes: Box[];
  height: number;
}

export interface MeasuredBand {
  lead?: Box;
  rows: MeasuredRow[];
}

export interface MeasuredTable {
  head: MeasuredRow[];
  bands: MeasuredBand[];
  look: Look;
}

export const totalHeight = (items: { height: number }[]): number =>
  sumBy(items, ({ height }) => height);

export const boxHeight = ({ lines, look }: Box): number =>
  totalHeight(lines) + 2 * look.padY;

export const bandHeight = ({ lead, rows }: MeasuredBand): number =>
  Math.max(lead ? boxHeight(lead) : 0, totalHeight(rows));

export function rowOf(boxes: Box[], minHeight: number = 0): MeasuredRow {
  return { boxes, height: Math.max(minHeight, ...boxes.map(boxHeight)) };
}

export function measure(
  table: Table,
  tableWidth: number,
  typesetter: Typesetter,
): MeasuredTable {
  const look = LOOKS[table.look];
  const share =
    (tableWidth - sum(table.widths)) /
    table.widths.filter(width => !width).length;
  const widths = table.widths.map(width => width || share);

  function boxOf(cell: Cell, x: number, width: number, own: Look = look): Box {
    const room = width - 2 * (cell.align === 'centre' ? CENTRED_PAD : own.padX);
    const lines: Box['lines'] = [];
    for (const content of cell.content) {
      const item = typeof content === 'string' ? { text: content } : content;
      if ('photo' in item) lines.push(item);
      else lines.push(...typesetter.wrap(item, own.size, room));
    }
    return { cell, look: own, x, width, lines };
  }

  function boxesOf(cells: Cell[], firstColumn: number): Box[] {
    let column = firstColumn;
    let x = sum(widths.slice(0, column));
    return cells.map(cell => {
      const end = column + (cell.span ?? 1);
      const box = boxOf(cell, x, sum(widths.slice(column, end)));
      [column, x] = [end, x + box.width];
      return box;
    });
  }

  const bandOf = ({ lead, rows }: Band): MeasuredBand => ({
    lead: lead && boxesOf([lead], 0)[0],
    rows: rows.map(cells =>
      rowOf(boxesOf(cells, lead ? (lead.span ?? 1) : 0), table.minRowHeight),
    ),
  });

  const head = (table.head ?? []).map(cells => rowOf(boxesOf(cells, 0)));
  if (table.title) {
    const title = { content: [{ ...TITLE, text: table.title }] };
    head.unshift(
      rowOf([boxOf(title, 0, tableWidth, { ...LOOKS.plain, padY: 3 })]),
    );
  }
  return { head, bands: table.bands.map(bandOf), look };
}
