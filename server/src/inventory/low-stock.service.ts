import { Injectable } from '@nestjs/common';
import { crossesLevel, type LowStock } from '@santun/domain/inventory';
import { message } from '@santun/domain/text';
import { and, lte, not, sql } from 'drizzle-orm';
import { AlertsService } from '../alerts/alerts.service.ts';
import { prepared } from '../platform/database/queries.ts';
import type { CentreScope, MemberScope } from '../platform/database/scope.ts';
import { products } from './inventory.tables.ts';
import { shownTo, type ProductRow } from './product-rows.ts';

const SUMMARY_SIZE = 3;

const selectLowest = prepared(db =>
  db
    .select({ row: products, count: sql`count(*) over ()`.mapWith(Number) })
    .from(products)
    .where(
      and(
        not(products.discontinued),
        lte(products.qty, products.reorder_level),
      ),
    )
    .orderBy(
      sql`${products.qty} / nullif(${products.reorder_level}, 0) nulls first`,
      products.name,
    )
    .limit(SUMMARY_SIZE),
);

@Injectable()
export class LowStockService {
  constructor(private readonly alerts: AlertsService) {}

  async summary(scope: MemberScope): Promise<LowStock> {
    const lowest = await selectLowest(scope).execute();
    return {
      count: lowest[0]?.count ?? 0,
      products: lowest.map(({ row }) => shownTo(scope, row)),
    };
  }

  /** `before` must have been read under the row's lock, or two changes could each see the crossing. */
  async alertOnCrossing(
    scope: CentreScope,
    before: ProductRow,
    after: ProductRow,
  ): Promise<void> {
    if (!crossesLevel(before, after)) return;
    const { id, name, qty, unit, reorder_level: level } = after;
    await this.alerts.raise(scope, {
      kind: 'low_stock',
      to: { permission: 'stock.write' },
      text: message('inventory.low', { name, qty, unit, level }),
      link: `inventory/${id}`,
      subjectId: id,
    });
  }
}
