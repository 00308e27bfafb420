import { partition } from 'es-toolkit';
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
  const words = search.toLowerCase().split(/\s+/);
  const matching = products.filter(product => {
    const searchable = `${product.name} ${product.sku}`.toLowerCase();
    return (
      (!category || product.category === category) &&
      (!onlyLow || product.low_stock) &&
      words.every(word => searchable.includes(word))
    );
  });
  return partition(matching, ({ discontinued }) => !discontinued).flat();
}
