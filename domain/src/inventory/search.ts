import { partition } from 'es-toolkit';
import { holdsEveryWord } from '../text/index.ts';
import type { Product } from './product.ts';

interface ProductFilter {
  search?: string;
  category?: string;
  onlyLow?: boolean;
}

/** Every typed word must be some part of the name or the SKU. Discontinued products come last. */
export function filterProducts(
  products: readonly Product[],
  { search = '', category, onlyLow }: ProductFilter,
): Product[] {
  const matching = products.filter(
    product =>
      (!category || product.category === category) &&
      (!onlyLow || product.low_stock) &&
      holdsEveryWord([product.name, product.sku], search),
  );
  return partition(matching, ({ discontinued }) => !discontinued).flat();
}
