import { MOVEMENT_REASONS, PRODUCT_CATEGORIES } from '@santun/domain/inventory';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  numeric,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  ownedByCentre,
  ownedColumns,
  refersTo,
  refersToMember,
} from '../centres/centre-owned.ts';
import { instant } from '../platform/database/columns.ts';

export const productCategory = pgEnum('product_category', PRODUCT_CATEGORIES);
export const movementReason = pgEnum('movement_reason', MOVEMENT_REASONS);

// Few enough digits that each value survives the trip through a JSON number.
const QUANTITY = { precision: 10, scale: 3, mode: 'number' } as const;
const RINGGIT = { precision: 9, scale: 2, mode: 'number' } as const;

export const products = pgTable(
  'products',
  {
    ...ownedColumns,
    version: integer().notNull().default(1),
    sku: text().notNull(),
    name: text().notNull(),
    category: productCategory().notNull(),
    unit: text().notNull(),
    qty: numeric(QUANTITY).notNull().default(0),
    reorder_level: numeric(QUANTITY).notNull(),
    unit_cost: numeric(RINGGIT).notNull(),
    unit_price: numeric(RINGGIT).notNull(),
    discontinued: boolean().notNull().default(false),
  },
  table => [
    ...ownedByCentre(table),
    uniqueIndex('products_sku').on(table.centre_id, sql`lower(${table.sku})`),
    index().on(table.centre_id, table.name, table.id),
    check('products_qty_not_negative', sql`${table.qty} >= 0`),
  ],
);

export const stockMovements = pgTable(
  'stock_movements',
  {
    ...ownedColumns,
    /** Drawn under the product's lock, so it orders a history where `at` cannot. */
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    product_id: uuid().notNull(),
    delta: numeric(QUANTITY).notNull(),
    reason: movementReason().notNull(),
    note: text().notNull().default(''),
    qty_after: numeric(QUANTITY).notNull(),
    by: uuid().notNull(),
    at: instant().notNull(),
  },
  table => [
    ...ownedByCentre(table),
    refersTo(table, table.product_id, products),
    refersToMember(table, table.by),
    index().on(table.centre_id, table.product_id, table.sequence, table.id),
  ],
);
