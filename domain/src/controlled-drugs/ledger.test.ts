import { describe, expect, test } from 'vitest';
import { controlledIngredients } from '../drugs/index.ts';
import {
  differenceOf,
  entryPostings,
  strikePostings,
  usualQuantity,
  withPostings,
} from './index.ts';

const at = hour => `2027-03-01T0${hour}:00:00.000Z`;
const signature = hour => ({ id: `${hour}`, by: 'siti', acted_at: at(hour) });

const DAY = [
  ['receipt', 10.3],
  ['dose', 0.1],
  ['count', 10],
  ['waste', 0.2],
  ['return', 10],
].map(([kind, quantity], hour) =>
  entryPostings({ opened_at: at(0) }, { kind, quantity }, signature(hour)),
);

const ledgerOf = postings => postings.reduce(withPostings, []);

const orderings = items =>
  items.length === 0
    ? [[]]
    : items.flatMap(first =>
        orderings(items.filter(item => item !== first)).map(rest => [
          first,
          ...rest,
        ]),
      );

describe('a ledger', () => {
  test('is the same in whatever order its entries arrive, and however often', () => {
    for (const arrivals of orderings(DAY))
      expect(
        ledgerOf([...arrivals, ...arrivals]).map(line => [
          line.balance,
          differenceOf(line),
        ]),
      ).toEqual([
        [10.3, 0],
        [10.2, 0],
        [10, -0.2],
        [9.8, 0],
        [-0.2, -0.2],
      ]);
  });

  test('stays right on a phone that holds only some of its lines', () => {
    const whole = ledgerOf(DAY.filter((_postings, hour) => hour !== 2));
    const [receipt, , , returned] = whole;
    const correction = strikePostings(receipt, { quantity: 12 }, signature(9));
    for (const held of [whole, [receipt, returned]])
      expect(withPostings(held, correction).at(-1).balance).toBe(1.7);
  });
});

test('a stated quantity is offered only for the dose that it was stated for', () => {
  const versions = [
    { version: 1, drug: 'Morphine', dose: '5 mg', dose_quantity: null },
    { version: 2, drug: 'Morphine', dose: '10 mg', dose_quantity: null },
    { version: 3, drug: 'Morphine', dose: '10 mg', dose_quantity: 2 },
  ];
  expect([1, 2, 3].map(number => usualQuantity({ versions }, number))).toEqual([
    undefined,
    2,
    2,
  ]);
});

test.each([
  ['MST Continus 10 mg', ['morphine']],
  ['sirap morfin', ['morphine']],
  ['Ativan', ['lorazepam']],
  ['Paracetamol', []],
])('%s suggests the register for %o', (drug, ingredients) =>
  expect(controlledIngredients(drug)).toEqual(ingredients),
);
