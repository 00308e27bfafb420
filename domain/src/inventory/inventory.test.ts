import { expect, test } from 'vitest';
import { validate } from '../core/index.ts';
import {
  addQuantity,
  crossesLevel,
  filterProducts,
  marginOf,
  stockEntrySchema,
  stockValue,
} from './index.ts';

test.each([
  [24.5, 32, 23.4],
  [10, 10, 0],
  [0, 5, 100],
  [12, 10, -20],
  [7.9, 8, 1.3],
  [16.5, 0, null],
])(
  'a cost of %d and a price of %d make a margin of %s',
  (unit_cost, unit_price, margin) => {
    expect(marginOf({ unit_cost, unit_price })).toBe(margin);
  },
);

test('quantities and values are exact', () => {
  expect(addQuantity(0.1, 0.2)).toBe(0.3);
  expect(stockValue([{ qty: 1.005, unit_cost: 1 }])).toBe(1.01);
  expect(stockValue(Array(3).fill({ qty: 0.5, unit_cost: 0.01 }))).toBe(0.02);
  expect(stockValue([])).toBe(0);
});

test.each([
  [12, 9, true],
  [11, 10, true],
  [12, 10.001, false],
  [10, 9, false],
  [9, 12, false],
])(
  'with a level of 10, going from %d to %d is a crossing: %s',
  (before, after, crosses) => {
    const level = { reorder_level: 10, discontinued: false };
    expect(
      crossesLevel({ ...level, qty: before }, { ...level, qty: after }),
    ).toBe(crosses);
  },
);

test('the stock form takes 0 only as a count', () => {
  const accepts = (reason, qty) =>
    validate(stockEntrySchema, { reason, qty }).ok;
  expect(accepts('adjust', '0')).toBe(true);
  expect(accepts('use', '0')).toBe(false);
  expect(accepts('use', '-3')).toBe(false);
  expect(accepts('receive', '2,5')).toBe(true);
});

test('search finds words of the name or SKU in any order, and lists discontinued products last', () => {
  const products = [
    {
      name: 'Adult diapers, L',
      sku: 'CON-101',
      category: 'consumable',
      discontinued: true,
    },
    {
      name: 'Adult diapers, M',
      sku: 'CON-102',
      category: 'consumable',
      low_stock: true,
    },
    { name: 'Rice', sku: 'FNB-101', category: 'food_beverage' },
  ];
  const skus = filter => filterProducts(products, filter).map(({ sku }) => sku);
  expect(skus({ search: ' DIAPER adult' })).toEqual(['CON-102', 'CON-101']);
  expect(skus({ search: '101', category: 'food_beverage' })).toEqual([
    'FNB-101',
  ]);
  expect(skus({ onlyLow: true })).toEqual(['CON-102']);
});
