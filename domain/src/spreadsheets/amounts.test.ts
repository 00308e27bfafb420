import { expect, test } from 'vitest';
import { products } from '../../test/spreadsheets.ts';

test.each([
  'RM 1,250.00',
  'rm1250',
  'MYR 1,250',
  '1.250,00',
  '1\u00a0250,00 RM',
  '1.25E+03',
  1250.0000000000002,
])('%s is RM 1,250', cost => {
  expect(products({ cost }).entries).toMatchObject([{ unit_cost: 1250 }]);
});

test.each([
  ['1,250', '8.20', 1250],
  ['1,250', '8,20', 1.25],
  ['1.250', '8,20', 1250],
  ['1.250', '8', 1.25],
  ['12 KG', '8', 12],
  ['-', 'RM -', 0],
])('a quantity of %s beside a cost of %s is %s', (qty, cost, expected) => {
  expect(products({ qty, cost }).entries).toMatchObject([{ qty: expected }]);
});

test.each([
  ['1,250', 'imports.ambiguousNumber'],
  ['500 g', 'core.notNumber'],
  ['1,2,3', 'core.notNumber'],
  ['-1', 'core.outOfRange'],
  ['', 'core.required'],
])('a quantity of %s is refused', (qty, error) => {
  expect(products({ qty }).errors).toEqual([`2 qty ${error}`]);
});

test('another currency is refused', () => {
  expect(products({ cost: '$24.50' }).errors).toEqual([
    '2 unit_cost imports.notMoney',
  ]);
});

test('a blank that becomes 0 is pointed out', () => {
  expect(products({ price: '' })).toMatchObject({
    entries: [{ unit_price: 0 }],
    warnings: ['2 unit_price imports.blankSo'],
  });
});
