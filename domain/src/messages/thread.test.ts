import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { extendRun } from './thread.ts';

const extend = (run: number[], arrived: number[]) =>
  extendRun(
    run.map(seq => ({ seq })),
    arrived.map(seq => ({ seq })),
  ).map(({ seq }) => seq);

test.each([
  { run: [4, 5], arrived: [6, 5, 3], held: [3, 4, 5, 6] },
  { run: [4, 5], arrived: [7, 2], held: [4, 5] },
  { run: [], arrived: [1, 2], held: [1, 2] },
  { run: [], arrived: [2], held: [] },
])('$run with $arrived holds $held', ({ run, arrived, held }) => {
  expect(extend(run, arrived)).toEqual(held);
});

test('whatever frames are lost, repeated or late, catching up gives each message once', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 8 })), frames => {
      const run = frames.reduce((held, seq) => extend(held, [seq]), []);
      const missed = range((run.at(-1) ?? 0) + 1, 9);
      expect(extend(run, missed)).toEqual(range(1, 9));
    }),
    { seed: 1 },
  );
});
