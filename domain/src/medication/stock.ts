import { decimal } from '../core/index.ts';

/** What a controlled drug is counted in. */
export const STOCK_UNITS = [
  'tablet',
  'capsule',
  'ml',
  'patch',
  'ampoule',
  'suppository',
] as const;
export type StockUnit = (typeof STOCK_UNITS)[number];

const MOST = 99_999;
const PLACES = 3;

type Quantity = ReturnType<typeof decimal>;

/** How much there is, which may be nothing. */
export const stockLevel = (): Quantity => decimal(0, MOST, PLACES);

/** How much comes in or goes out. */
export const stockQuantity = (): Quantity => decimal(0.001, MOST, PLACES);
