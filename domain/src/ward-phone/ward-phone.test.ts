import { expect, test } from 'vitest';
import { isObviousPin, mayHavePassed } from './index.ts';

test.each([
  '000000',
  '123456',
  '987654',
  '567890',
  '121212',
  '111222',
  '123123',
  '123321',
  '112233',
  '147258',
])('%s is an obvious PIN', pin => expect(isObviousPin(pin)).toBe(true));

test.each(['482916', '700351', '135792'])('%s is allowed', pin =>
  expect(isObviousPin(pin)).toBe(false),
);

test.each([
  ['just under the limit', 179, 179, false],
  ['at the limit', 180, 180, true],
  ['asleep for an hour', 3600, 5, true],
  ['with the clock set back to the last touch', 0, 100, true],
  ['asleep, and then set back too far', -60, 5, true],
])('three minutes, %s', (_case, wall, steady, hasPassed) => {
  const since = { wallMs: 1e12, steadyMs: 0 };
  const now = { wallMs: 1e12 + wall * 1000, steadyMs: steady * 1000 };
  expect(mayHavePassed(3, since, now)).toBe(hasPassed);
});
