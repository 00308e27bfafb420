import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@santun/domain/core';
import type {
  NewProduct,
  Product,
  ProductEdit,
} from '@santun/domain/inventory';
import { message } from '@santun/domain/text';
import { and, eq, ne, sql } from 'drizzle-orm';
import { auditEdit, changesTo, claimWrite } from '../audit/audit.ts';
import { found } from '../platform/database/queries.ts';
import { readPage } from '../platform/database/read-page.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import {
  checkVersion,
  fieldConflict,
  invalid,
} from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { products } from './inventory.tables.ts';
import { LowStockService } from './low-stock.service.ts';
import { insertProducts, lockCatalogue } from './new-products.ts';
import { lockProduct, shownTo } from './product-rows.ts';

const PAGE_SIZE = 500;

@Injectable()
export class ProductsService {
  constructor(private readonly lowStock: LowStockService) {}

  async list(
    scope: MemberScope,
    { cursor }: PageQuery,
  ): Promise<Page<Product>> {
    const { items, next } = await readPage(scope.db.select().from(products), {
      by: products.name,
      order: 'asc',
      cursor,
      size: PAGE_SIZE,
    });
    return { items: items.map(row => shownTo(scope, row)), next };
  }

  async get(scope: MemberScope, id: string): Promise<Product> {
    return shownTo(
      scope,
      found(await scope.db.select().from(products).where(eq(products.id, id))),
    );
  }

  async create(
    scope: MemberScope,
    { id = randomUUID(), ...fields }: NewProduct,
  ): Promise<Product> {
    const isNew = await claimWrite(scope, id, {
      action: 'product.create',
      subjectId: id,
      detail: fields,
    });
    if (isNew) {
      await this.checkSku(scope, id, fields.sku);
      await insertProducts(scope, [{ ...fields, id }]);
      announce(scope, 'products', id);
    }
    return this.get(scope, id);
  }

  async edit(
    scope: MemberScope,
    id: string,
    { version, ...edit }: ProductEdit,
  ): Promise<Product> {
    const current = await lockProduct(scope, id);
    checkVersion(shownTo(scope, current), version);
    const changes = changesTo(current, edit);
    if ('qty' in changes)
      throw invalid({ qty: message('inventory.onlyByMovement') });
    if (changes.sku) await this.checkSku(scope, id, changes.sku);

    await auditEdit(scope, 'product.edit', current, changes);
    const edited = found(
      await scope.db
        .update(products)
        .set({ ...changes, version: version + 1 })
        .where(eq(products.id, id))
        .returning(),
    );
    await this.lowStock.alertOnCrossing(scope, current, edited);
    announce(scope, 'products', id);
    return shownTo(scope, edited);
  }

  private async checkSku(
    scope: MemberScope,
    id: string,
    sku: string,
  ): Promise<void> {
    await lockCatalogue(scope);
    const [holder] = await scope.db
      .select({ name: products.name })
      .from(products)
      .where(
        and(sql`lower(${products.sku}) = lower(${sku})`, ne(products.id, id)),
      );
    if (!holder) return;
    const reason = message('inventory.duplicateSku', holder);
    throw fieldConflict('duplicate_sku', 'sku', reason);
  }
}
