import { expect, test } from 'vitest';
import { withWholeFacts } from './phrases.ts';

test.each([
  ['08:00 · 500_mg · By_mouth', 1],
  ['5_mg · By_mouth\nEvery day at 08:00, 18:00', 1],
  ['2_tablets, crushed in 30_mL · Injected under the skin', 1],
  ['Dose 0.25_mg · Kavitha a/p Raman', 2],
  ['Not a row of facts', 1],
])('a line never ends at an underscore of %j', (marked, textScale) => {
  expect(withWholeFacts(marked.replaceAll('_', ' '), textScale)).toBe(
    marked.replaceAll('_', '\u00a0'),
  );
});
