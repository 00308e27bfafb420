import type { Table } from './document.ts';

/** Greys only, so that a page reads the same from any printer or photocopier. */
export const INKS = {
  text: '#000000',
  muted: '#4d4d4d',
  rule: '#9a9a9a',
  light: '#e9e9e9',
  dark: '#262626',
  paper: '#ffffff',
};

export interface Look {
  size: number;
  padX: number;
  padY: number;
  /** The thickness of its lines. */
  rule: number;
  /** Has lines around each cell, and not only under it. */
  isFramed?: boolean;
  spaceAfter: number;
}

export const LOOKS: Record<Table['look'], Look> = {
  plain: { size: 9, padX: 0, padY: 1, rule: 0, spaceAfter: 5 },
  ruled: { size: 8.5, padX: 4, padY: 3, rule: 0.3, spaceAfter: 11 },
  grid: {
    size: 8.5,
    padX: 4,
    padY: 3,
    rule: 0.5,
    isFramed: true,
    spaceAfter: 9,
  },
  chart: {
    size: 7,
    padX: 4,
    padY: 2,
    rule: 0.3,
    isFramed: true,
    spaceAfter: 9,
  },
  boxed: {
    size: 9,
    padX: 7,
    padY: 5,
    rule: 1.2,
    isFramed: true,
    spaceAfter: 9,
  },
};
