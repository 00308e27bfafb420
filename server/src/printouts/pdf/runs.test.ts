import { expect, test } from 'vitest';
import { printable, runsOf } from './runs.ts';

const leftToRight = (typed: string) =>
  runsOf(printable(typed)).map(({ text }) => text);

test('Jawi runs from right to left, and leaves the next fact in its place', () => {
  expect(leftToRight('By محمد علي · 10 mg')).toEqual([
    'By ',
    'علي',
    ' ',
    'محمد',
    ' · 10 mg',
  ]);
});

test('a direction mark reverses nothing', () => {
  expect(leftToRight('Warfarin\u202e 10 mg')).toEqual(['Warfarin 10 mg']);
});

test('a Tamil word reaches its font whole, so that its vowel signs are shaped', () => {
  expect(runsOf('a/l கோவிந்தன்')).toMatchObject([
    { text: 'a/l ', family: 'Inter' },
    { text: 'கோவிந்தன்', family: 'NotoSansTamil' },
  ]);
});
