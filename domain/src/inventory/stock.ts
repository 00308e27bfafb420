import Big from 'big.js';
import type { CostedProduct, Product } from './product.ts';

type Level = Pick<Product, 'qty' | 'reorder_level' | 'discontinued'>;

export function isLow({ qty, reorder_level, discontinued }: Level): boolean {
  return !discontinued && qty <= reorder_level;
}

/** True for the one change that takes a product from above its level to at or below it. */
export function crossesLevel(before: Level, after: Level): boolean {
  return !isLow(before) && isLow(after);
}

export function addQuantity(qty: number, delta: number): number {
  return Big(qty).plus(delta).toNumber();
}

/** As a percentage of the price, to one decimal place. Null when the price is 0. */
export function marginOf({
  unit_cost,
  unit_price,
}: Pick<CostedProduct, 'unit_cost' | 'unit_price'>): number | null {
  if (unit_price === 0) return null;
  const profit = Big(unit_price).minus(unit_cost);
  return profit.times(100).div(unit_price).round(1).toNumber();
}

/** Quantity times cost, summed exactly and only then rounded to the sen. */
export function stockValue(
  products: readonly Pick<CostedProduct, 'qty' | 'unit_cost'>[],
): number {
  return products
    .reduce(
      (sum, { qty, unit_cost }) => sum.plus(Big(qty).times(unit_cost)),
      Big(0),
    )
    .round(2)
    .toNumber();
}
