import { boolean, type InferType } from 'yup';
import { choice, decimal, record, text, uuid, version } from '../core/index.ts';
import { message } from '../text/index.ts';
import { MOVEMENT_REASONS, PRODUCT_CATEGORIES } from './product.ts';

export const MAX_QUANTITY = 1_000_000;
const QUANTITY_PLACES = 3;

const quantity = decimal(0, MAX_QUANTITY, QUANTITY_PLACES).required();
const ringgit = decimal(0, 1_000_000, 2).required();

/** An amount to use, receive or ask for. */
export const someQuantity = quantity.test(
  'some',
  message('inventory.aboveZero'),
  value => value !== 0,
);

const productSchema = record({
  sku: text(40).required(),
  name: text(150).required(),
  category: choice(PRODUCT_CATEGORIES).required(),
  unit: text(20).required(),
  reorder_level: quantity,
  unit_cost: ringgit,
  unit_price: ringgit,
  discontinued: boolean(),
});

export const newProductSchema = productSchema.shape({
  id: uuid(),
  qty: quantity,
});
export type NewProduct = InferType<typeof newProductSchema>;

export const productEditSchema = productSchema
  .shape({ qty: quantity })
  .partial()
  .shape({ version: version() });
export type ProductEdit = Partial<Omit<NewProduct, 'id'>> & { version: number };

const movementFields = { id: uuid(), note: text(300) };

export const newMovementSchema = record({
  ...movementFields,
  reason: choice(MOVEMENT_REASONS).required(),
  delta: decimal(-MAX_QUANTITY, MAX_QUANTITY, QUANTITY_PLACES)
    .required()
    .test('moves', message('inventory.noChange'), delta => delta !== 0)
    .when('reason', {
      is: 'use',
      then: delta => delta.negative(message('inventory.useIsNegative')),
    })
    .when('reason', {
      is: 'receive',
      then: delta => delta.positive(message('inventory.aboveZero')),
    }),
});
export type NewMovement = InferType<typeof newMovementSchema>;

/** What is on the shelf. The server works out the adjustment. */
export const stockCountSchema = record({ ...movementFields, qty: quantity });
export type StockCount = InferType<typeof stockCountSchema>;

/** The stock form, which has no signs: an amount used or received or, for an adjustment, the count. */
export const stockEntrySchema = stockCountSchema.shape({
  reason: choice(MOVEMENT_REASONS).required(),
  qty: someQuantity.when('reason', { is: 'adjust', then: () => quantity }),
});
