import { can } from '@santun/domain/access';
import {
  isLow,
  marginOf,
  stockValue,
  type CostedProduct,
  type Product,
} from '@santun/domain/inventory';
import { eq } from 'drizzle-orm';
import { found } from '../platform/database/queries.ts';
import type { CentreScope, MemberScope } from '../platform/database/scope.ts';
import { products } from './inventory.tables.ts';

export type ProductRow = typeof products.$inferSelect;

/** Holds the row until the transaction ends, so that changes to one product take turns. */
export async function lockProduct(
  { db }: CentreScope,
  id: string,
): Promise<ProductRow> {
  return found(
    await db
      .select()
      .from(products)
      .where(eq(products.id, id))
      .for('no key update'),
  );
}

/** The only way from a row to a reply, so that costs reach no role that may not see them. */
export function shownTo(
  { role }: MemberScope,
  row: ProductRow,
): Product | CostedProduct {
  const { unit_cost, unit_price, ...open } = row;
  const product = { ...open, low_stock: isLow(row) };
  if (!can(role, 'costs.read')) return product;
  return {
    ...product,
    unit_cost,
    unit_price,
    margin: marginOf(row),
    value: stockValue([row]),
  };
}
