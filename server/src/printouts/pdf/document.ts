import type { Language } from '@santun/domain/text';

// A printout as plain data, which can cross to the thread that draws it. Lengths are points.

export interface Paragraph {
  text: string;
  size?: number;
  bold?: boolean;
  muted?: boolean;
  struck?: boolean;
}

export interface Photo {
  photo: Uint8Array;
  height: number;
}

export type Content = string | Paragraph | Photo;

export interface Cell {
  content: Content[];
  align?: 'centre' | 'right';
  /** A dark cell has white text. */
  fill?: 'light' | 'dark';
  /** How many columns it covers. */
  span?: number;
}

/** Rows that stay on one page if they can. */
export interface Band {
  /** Fills the first column beside all the rows, and is repeated if they run over. */
  lead?: Cell;
  rows: Cell[][];
}

/** Everything on a page is a table, so that one piece of code wraps text and turns pages. */
export interface Table {
  /** Repeated, with the head, on each page that the table reaches. */
  title?: string;
  head?: Cell[][];
  /** Columns of width 0 share what is left. */
  widths: number[];
  bands: Band[];
  look: 'plain' | 'ruled' | 'grid' | 'chart' | 'boxed';
  minRowHeight?: number;
}

/** Begins on a new page. */
export interface Part {
  isLandscape?: boolean;
  title: string;
  /** Under the title of every page: whose it is. */
  header: Table[];
  tables: Table[];
}

export interface PrintedDocument {
  title: string;
  language: Language;
  centreName: string;
  /** At the foot of every page. */
  printedBy: string;
  parts: Part[];
}

export interface DrawnDocument {
  pdf: Uint8Array;
  pages: number;
}
