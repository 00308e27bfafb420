import { expect, test } from 'vitest';
import { withWholeFacts, withWholeFigures } from './phrases.ts';

test.each([
  ['08:00 · 500_mg · By_mouth', 1],
  ['5_mg · By_mouth\nEvery day at 08:00, 18:00', 1],
  ['2 tablets, crushed in 30 mL · Injected under the skin', 1],
  ['0.25_mg · Kavitha a/p Raman', 2],
  ['Not a row of facts', 1],
])('a line never ends at an underscore of %j', (marked, textScale) => {
  expect(withWholeFacts(marked.replaceAll('_', ' '), textScale)).toBe(
    marked.replaceAll('_', '\u00a0'),
  );
});

test.each([
  ['2_tablets, crushed in 30_mL, at 38.5_°C', 1],
  ['No bowels for 4_days, since Thu_11_Mar at 08:10 in the lounge', 1],
  ['Annual leave, 22_Mar to 24_Mar_2027', 1],
  ['Dose 0.25_mg, from 13 September 2027', 2],
  ['已 4_天未排便', 1],
  ['NEWS2 is high: call 012-345 6789', 1],
])('a date or an amount stays whole in %j', (marked, textScale) => {
  expect(withWholeFigures(marked.replaceAll('_', ' '), textScale)).toBe(
    marked.replaceAll('_', '\u00a0'),
  );
});
