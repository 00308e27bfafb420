import { expect, test } from 'vitest';
import { diallableNumber } from './index.ts';

test.each([
  '012-345 6789',
  '0123456789',
  '012.345.6789',
  '12-345 6789',
  '60123456789',
  '6012-3456789',
  '+60 12-345 6789',
  '+6 012 345 6789',
  '+60 012-345 6789',
  '0060123456789',
  '\u202a+60\u00a012\u2011345\u00a06789\u202c',
  '012-345 6789 (son)',
  'H/P: 012-3456789',
  '012-3456789 / 03-7956 1234',
  '012-3456789 or 019-8765432',
])('%s is one Malaysian mobile number', typed => {
  expect(diallableNumber(typed)).toBe('+60123456789');
});

test.each([
  ['011-2345 6789', '+601123456789'],
  ['(03) 7956 1234', '+60379561234'],
  ['088-212 345', '+6088212345'],
  ['+65 9123 4567', '+6591234567'],
  ['6591234567', '+6591234567'],
  ['012-345', null],
  ['012-345 678', null],
  ['ask at the clinic', null],
])('%s is dialled as %s', (typed, dialled) => {
  expect(diallableNumber(typed)).toBe(dialled);
});
