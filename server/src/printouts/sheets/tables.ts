import { chunk, compact } from 'es-toolkit';
import type { Cell, Content, Paragraph, Table } from '../pdf/document.ts';

/** What is blank is left out. */
export type Optional<Item> = Item | '' | false | null | undefined;

export const strong = (text: string, size?: number): Paragraph => ({
  text,
  bold: true,
  ...(size && { size }),
});

export const small = (text: Optional<string>): Optional<Paragraph> =>
  text ? { text, size: 7.5, muted: true } : undefined;

export const cell = (...content: Optional<Content>[]): Cell => ({
  content: compact(content),
});

export const centred = (...content: Optional<Content>[]): Cell => ({
  ...cell(...content),
  align: 'centre',
});

export const heading = (text: string): Cell => ({
  content: [strong(text, 7.5)],
  fill: 'light',
});

/** A label with its value under it. */
export const fact = (label: string, ...value: Optional<Content>[]): Cell =>
  cell(small(label), ...value);

/** For text that is repeated on every page, where typed line breaks could fill it. */
export const oneLine = (text: string): string =>
  text.replace(/\s*\n\s*/g, '; ');

/** Keeps a figure on one line with its name and unit. */
export const unbroken = (text: string): string =>
  text.replaceAll(' ', '\u00a0');

export function tableOf(
  look: Table['look'],
  widths: number[],
  rows: Cell[][],
): Table {
  return { look, widths, bands: rows.map(row => ({ rows: [row] })) };
}

/** Facts side by side, so many to a row. */
export function factTable(
  title: string | undefined,
  columns: number,
  facts: Optional<Cell>[],
): Table {
  const rows = chunk(compact(facts), columns).map(row =>
    row.map((one, index) =>
      index === row.length - 1 ? { ...one, span: columns - index } : one,
    ),
  );
  return { ...tableOf('ruled', Array<number>(columns).fill(0), rows), title };
}

interface List {
  title?: string;
  columns: [heading: string, width: number][];
  rows: Cell[][];
  /** Repeated over the columns on each page. */
  reminder?: Cell;
  /** Said in place of no rows. Without it, an empty list is left out. */
  empty?: string;
}

export function listTable({
  title,
  columns,
  rows,
  reminder,
  empty,
}: List): Table[] {
  if (rows.length === 0)
    return empty ? [factTable(title, 1, [cell(empty)])] : [];
  const widths = columns.map(([, width]) => width);
  const head = [columns.map(([text]) => heading(text))];
  if (reminder) head.unshift([{ ...reminder, span: columns.length }]);
  return [{ ...tableOf('ruled', widths, rows), title, head }];
}

/** Labelled boxes to fill in by hand. */
export function blanks(labels: string[], height: number): Table {
  return {
    ...factTable(
      undefined,
      labels.length,
      labels.map(label => fact(label)),
    ),
    look: 'grid',
    minRowHeight: height,
  };
}
