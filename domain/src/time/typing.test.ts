import { expect, test } from 'vitest';
import { punctuateDay, punctuateTime, readDay, readTime } from './index.ts';

const keyByKey = (keys: string, punctuate) =>
  [...keys].reduce((text, key) => punctuate(text + key), '');

test.each(['03041941', '03/04/1941', '3/4/1941', '3-4-1941', '03.04.1941'])(
  '%s is the third of April, typed or pasted',
  keys => {
    expect([
      readDay(keyByKey(keys, punctuateDay)),
      readDay(punctuateDay(keys)),
    ]).toEqual(['1941-04-03', '1941-04-03']);
  },
);

test.each([
  ['0830', '08:30'],
  ['830', '08:30'],
  ['8.30', '08:30'],
  ['23:30', '23:30'],
])('%s is the time %s', (keys, time) => {
  expect(readTime(keyByKey(keys, punctuateTime))).toBe(time);
});

test('what is not a date or a time stays as it was typed', () => {
  expect([
    readDay('31/02/1941'),
    readDay('3/4/41'),
    readTime('25:00'),
    readTime(''),
  ]).toEqual(['31/02/1941', '3/4/41', '25:00', '']);
});
