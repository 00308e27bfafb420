import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@santun/domain/core';
import {
  addQuantity,
  MAX_QUANTITY,
  type NewMovement,
  type StockCount,
  type StockMovement,
} from '@santun/domain/inventory';
import { message } from '@santun/domain/text';
import { eq, getTableColumns } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { nameOf } from '../accounts/names.ts';
import { claimWrite } from '../audit/audit.ts';
import { found } from '../platform/database/queries.ts';
import { readPage } from '../platform/database/read-page.ts';
import type { CentreScope, MemberScope } from '../platform/database/scope.ts';
import { conflict, invalid } from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { products, stockMovements } from './inventory.tables.ts';
import { LowStockService } from './low-stock.service.ts';
import { lockProduct, type ProductRow } from './product-rows.ts';

const PAGE_SIZE = 50;

const movementColumns = {
  ...omit(getTableColumns(stockMovements), ['sequence']),
  by_name: nameOf(stockMovements.by),
};

/** The movements, which are the only way that a quantity changes. */
@Injectable()
export class StockService {
  constructor(private readonly lowStock: LowStockService) {}

  history(
    { db }: CentreScope,
    productId: string,
    { cursor }: PageQuery,
  ): Promise<Page<StockMovement>> {
    return readPage(db.select(movementColumns).from(stockMovements), {
      where: eq(stockMovements.product_id, productId),
      by: stockMovements.sequence,
      order: 'desc',
      cursor,
      size: PAGE_SIZE,
    });
  }

  /** Throws a 409 `insufficient_stock` rather than go below zero. */
  async move(
    scope: MemberScope,
    productId: string,
    { id = randomUUID(), ...movement }: NewMovement,
  ): Promise<StockMovement> {
    const product = await lockProduct(scope, productId);
    const isNew = await claimWrite(scope, id, {
      action: 'stock.move',
      subjectId: productId,
      detail: movement,
    });
    if (isNew) await this.apply(scope, product, { ...movement, id });
    return this.get(scope, id);
  }

  /** Adjusts by whatever brings the quantity to the count, even by nothing. */
  async count(
    scope: MemberScope,
    productId: string,
    { id = randomUUID(), qty, note }: StockCount,
  ): Promise<StockMovement> {
    const product = await lockProduct(scope, productId);
    const isNew = await claimWrite(scope, id, {
      action: 'stock.count',
      subjectId: productId,
      detail: { qty, note },
    });
    const delta = addQuantity(qty, -product.qty);
    if (isNew)
      await this.apply(scope, product, { id, reason: 'adjust', delta, note });
    return this.get(scope, id);
  }

  private async apply(
    scope: MemberScope,
    product: ProductRow,
    movement: NewMovement,
  ): Promise<void> {
    const { id, name, qty, unit } = product;
    const qty_after = addQuantity(qty, movement.delta);
    if (qty_after < 0)
      throw conflict(
        'insufficient_stock',
        message('inventory.notEnough', { name, qty, unit }),
        { detail: { qty } },
      );
    if (qty_after > MAX_QUANTITY)
      throw invalid({
        '': message('inventory.tooMuch', { max: MAX_QUANTITY }),
      });

    await scope.db.insert(stockMovements).values({
      ...movement,
      centre_id: scope.centreId,
      product_id: id,
      qty_after,
      by: scope.userId,
      at: scope.now,
    });
    await scope.db
      .update(products)
      .set({ qty: qty_after })
      .where(eq(products.id, id));
    await this.lowStock.alertOnCrossing(scope, product, {
      ...product,
      qty: qty_after,
    });
    announce(scope, 'products', id);
  }

  private async get({ db }: CentreScope, id: string): Promise<StockMovement> {
    return found(
      await db
        .select(movementColumns)
        .from(stockMovements)
        .where(eq(stockMovements.id, id)),
    );
  }
}
