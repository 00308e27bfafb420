import type { NewProduct } from '@santun/domain/inventory';
import { auditAll } from '../audit/audit.ts';
import { insertAll } from '../platform/database/insert-all.ts';
import { takeTurn } from '../platform/database/queries.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { products, stockMovements } from './inventory.tables.ts';

/** Whoever gives out a SKU holds this. */
export const lockCatalogue = (scope: MemberScope): Promise<void> =>
  takeTurn(scope, `catalogue ${scope.centreId}`);

/** Each opening quantity is the product's first movement. */
export async function insertProducts(
  scope: MemberScope,
  entries: (NewProduct & { id: string })[],
): Promise<void> {
  const centre_id = scope.centreId;
  const openings = entries
    .filter(({ qty }) => qty > 0)
    .map(({ id, qty }) => ({
      centre_id,
      product_id: id,
      reason: 'receive' as const,
      delta: qty,
      qty_after: qty,
      by: scope.userId,
      at: scope.now,
    }));
  await insertAll(
    scope,
    products,
    entries.map(entry => ({ ...entry, centre_id })),
  );
  await insertAll(scope, stockMovements, openings);
  await auditAll(
    scope,
    openings.map(({ product_id, reason, delta }) => ({
      action: 'stock.move',
      subjectId: product_id,
      detail: { reason, delta },
    })),
  );
}
