import { expect, test } from 'vitest';
import { holdsEveryWord } from './search.ts';

test.each([
  ['', true],
  ['nestle', true],
  [' MLK-1  susu ', true],
  ['susu kopi', false],
])('searching for %j finds the milk: %s', (search, isFound) => {
  expect(holdsEveryWord(['Susu Nestlé', 'mlk-12'], search)).toBe(isFound);
});
