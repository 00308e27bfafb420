import { expect, test } from 'vitest';
import { percentage, presetPeriod, trendMonths } from './index.ts';

test.each([
  [3, 10, 30],
  [1, 3, 33.3],
  [2, 3, 66.7],
  [23, 80, 28.8],
  [0, 4, 0],
  [0, 0, null],
])('%d of %d is %s per cent', (part, whole, rate) => {
  expect(percentage(part, whole)).toBe(rate);
});

test.each([
  ['this_month', '2028-01-01', '2028-01-31'],
  ['last_month', '2027-12-01', '2027-12-31'],
  ['six_months', '2027-08-01', '2028-01-31'],
  ['this_year', '2028-01-01', '2028-01-31'],
])('on 31 January, %s runs from %s to %s', (preset, from, to) => {
  expect(presetPeriod(preset, '2028-01-31')).toEqual({ from, to });
});

test.each([
  ['2027-03-01', '2027-03-31', '2026-10-01', '2027-03-01'],
  ['2026-02-15', '2026-09-02', '2026-02-01', '2026-09-01'],
  ['1900-01-01', '2199-12-31', '2026-04-01', '2027-03-01'],
])('the trend for %s to %s runs from %s to %s', (from, to, first, last) => {
  const months = trendMonths({ from, to }, '2027-03-10');
  expect([months[0], months.at(-1)]).toEqual([first, last]);
});
