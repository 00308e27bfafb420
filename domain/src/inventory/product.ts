import type { Instant } from '../time/index.ts';

export const PRODUCT_CATEGORIES = [
  'consumable',
  'drug',
  'equipment',
  'food_beverage',
] as const;
export type ProductCategory = (typeof PRODUCT_CATEGORIES)[number];

export const MOVEMENT_REASONS = ['use', 'receive', 'adjust'] as const;
export type MovementReason = (typeof MOVEMENT_REASONS)[number];

/** A product as every role sees it. */
export interface Product {
  id: string;
  centre_id: string;
  /** Counts edits of the form. A movement leaves it alone. */
  version: number;
  sku: string;
  name: string;
  category: ProductCategory;
  unit: string;
  qty: number;
  reorder_level: number;
  /** No longer reordered, and so never low. */
  discontinued: boolean;
  low_stock: boolean;
}

/** A product as the roles with `costs.read` see it. */
export interface CostedProduct extends Product {
  unit_cost: number;
  unit_price: number;
  /** A percentage of the price, or null when the price is 0. */
  margin: number | null;
  value: number;
}

export function isCosted(product: Product): product is CostedProduct {
  return 'unit_cost' in product;
}

export interface StockMovement {
  id: string;
  centre_id: string;
  product_id: string;
  delta: number;
  reason: MovementReason;
  note: string;
  qty_after: number;
  by: string;
  by_name: string;
  at: Instant;
}

export interface LowStock {
  count: number;
  /** The few that are nearest to running out. */
  products: Product[];
}
