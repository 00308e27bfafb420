import { expect, test } from 'vitest';
import { translate } from '../text/index.ts';
import {
  choice,
  day,
  decimal,
  email,
  instant,
  integer,
  record,
  text,
  uuid,
  validate,
} from './index.ts';

function read(schema, input, language = 'en') {
  const result = validate(record({ field: schema }), { field: input });
  return result.ok
    ? result.value.field
    : translate(Object.values(result.problems)[0], language);
}

test.each([
  ['36,8', 36.8],
  [' 36.8 ', 36.8],
  ['37.', 37],
  ['', null],
  ['3 7', 'Enter a number.'],
  ['0x25', 'Enter a number.'],
  ['37,000', 'Enter a number.'],
  [[37], 'Enter a number.'],
  [true, 'Enter a number.'],
  ['50', 'Enter a number from 30 to 44.'],
  [36.85, 'Use one decimal place at most.'],
])('the number %j reads as %j', (typed, expected) => {
  expect(read(decimal(30, 44, 1), typed)).toBe(expected);
});

test('problems are told in the language asked for', () => {
  expect(read(integer(1, 5), 9, 'ms')).toBe('Masukkan nombor dari 1 hingga 5.');
});

test('text is trimmed, in any script, and must be storable', () => {
  expect(read(text(20), ' 陈美玲 🙂 ')).toBe('陈美玲 🙂');
  expect(read(text(20), null)).toBe('');
  expect(read(text(20), 'a\0b')).toMatch(/cannot be stored/);
  expect(read(text(20), 'a\ud83d')).toMatch(/cannot be stored/);
  expect(read(email(), ' Siti@Example.COM')).toBe('siti@example.com');
});

test('dates must exist, and instants are rewritten in UTC', () => {
  expect(read(day(), '2027-02-30')).toBe('Enter a real date.');
  expect(read(instant(), '2027-03-01T08:00+08:00')).toBe(
    '2027-03-01T00:00:00.000Z',
  );
  expect(read(instant(), '2027-03-01T08:00')).toBe('Enter a date and a time.');
});

test('ids of any UUID version are taken', () => {
  expect(read(uuid(), '0192F0C1-7C2E-7ABC-8DEF-0123456789AB')).toBe(
    '0192f0c1-7c2e-7abc-8def-0123456789ab',
  );
});

test('unknown keys are dropped, whatever their name', () => {
  const body = { name: 'Ali', centre_id: 'x', toString: 1, constructor: 2 };
  expect(validate(record({ name: text(9) }), body)).toEqual({
    ok: true,
    value: { name: 'Ali' },
  });
  expect(read(text(9), { toString: 1 })).toBe('The request could not be read.');
});

test('an unanswered choice asks for a choice, and an empty box for text', () => {
  const schema = record({
    kind: choice(['fall']).required(),
    note: text(10).required(),
  });
  expect(validate(schema, { kind: '', note: '' })).toMatchObject({
    problems: { kind: { key: 'core.choose' }, note: { key: 'core.required' } },
  });
});
