import { range } from 'es-toolkit';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { ChangeLine } from './change-line.ts';

const change = (topic, id?) => ({ centre_id: 'ours', topic, id });
let heard, isBusy, line;

beforeEach(() => {
  vi.useFakeTimers();
  [heard, isBusy] = [[], false];
  line = new ChangeLine<number>(
    (phone, told) => (heard[phone] ??= []).push(told),
    () => isBusy,
  );
});
afterEach(() => vi.useRealTimers());

test('a hundred phones hear of a change at once, and again after a quiet second', () => {
  line.add(range(100), change('mar', 'Tan'));
  vi.advanceTimersByTime(1000);
  line.add(range(100), change('mar', 'Lim'));
  expect(heard[99]).toEqual([change('mar', 'Tan'), change('mar', 'Lim')]);
});

test('a phone that has to wait hears of each topic once, with the record if only one changed', () => {
  line.add(range(101), change('mar', 'Tan'));
  for (const id of ['Lim', 'Tan']) line.add([100], change('mar', id));
  for (const id of ['Lim', 'Lim']) line.add([100], change('vitals', id));
  line.add([100], { ...change('mar', 'Goh'), centre_id: 'theirs' });
  expect(heard[100]).toBeUndefined();

  vi.advanceTimersByTime(20);
  expect(heard[100]).toEqual([
    change('mar'),
    change('vitals', 'Lim'),
    { ...change('mar', 'Goh'), centre_id: 'theirs' },
  ]);
});

test('a busy server tells fewer, but new changes never keep the last in line waiting', () => {
  isBusy = true;
  const keepChanging = seconds => {
    for (const second of range(seconds)) {
      line.add(range(150), change('mar', String(second)));
      vi.advanceTimersByTime(1000);
    }
  };
  keepChanging(5);
  expect(heard.length).toBeLessThan(130);
  keepChanging(6);
  expect(heard.length).toBe(150);
});

test('a phone that has lost its access hears nothing more', () => {
  line.add(range(102), change('mar'));
  line.remove(100);
  vi.advanceTimersByTime(1000);
  expect([heard[100], heard[101]]).toEqual([undefined, [change('mar')]]);
});
