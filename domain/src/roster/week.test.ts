import { describe, expect, test } from 'vitest';
import { DEFAULT_TIMEZONE } from '../time/index.ts';
import { DEFAULT_PRESETS, spanOf } from './shift.ts';
import { coverOn, warningsFor } from './week.ts';

const DAY = '2027-03-01';
const staff = [
  { user_id: 'nurse', role: 'nurse', active: true },
  { user_id: 'former', role: 'nurse', active: false },
  { user_id: 'carer', role: 'caregiver', active: true },
];
const shift = (user_id, kind, times = DEFAULT_PRESETS[kind]) => ({
  user_id,
  kind,
  day: DAY,
  ...spanOf(DAY, times, DEFAULT_TIMEZONE),
});
const cover = (shifts, leave = []) =>
  coverOn(
    DAY,
    { presets: DEFAULT_PRESETS, shifts, leave },
    staff,
    DEFAULT_TIMEZONE,
  ).map(({ nurses, people }) => `${nurses}/${people}`);

describe('cover', () => {
  test('counts the nurses among the people on each care shift', () => {
    expect(
      cover([
        shift('nurse', 'morning'),
        shift('carer', 'morning'),
        shift('carer', 'night'),
      ]),
    ).toEqual(['1/2', '0/0', '0/1']);
  });

  test('counts a 12-hour shift towards both that it spans', () => {
    expect(
      cover([
        shift('nurse', 'morning', { start_time: '07:00', end_time: '19:00' }),
      ]),
    ).toEqual(['1/1', '1/1', '0/0']);
  });

  test('leaves out office hours and former staff', () => {
    expect(cover([shift('nurse', 'office'), shift('former', 'night')])).toEqual(
      ['0/0', '0/0', '0/0'],
    );
  });

  test.each([
    ['approved', '0/0'],
    ['pending', '1/1'],
  ])('with %s leave is %s', (status, expected) => {
    const leave = [{ user_id: 'nurse', status, from: DAY, to: DAY }];
    expect(cover([shift('nurse', 'morning')], leave)[0]).toBe(expected);
  });
});

test.each([
  [45 * 60, 6, []],
  [45 * 60 + 1, 6, ['overHours']],
  [28 * 60, 7, ['noRestDay']],
])('a week of %i minutes on %i days warns of %j', (minutes, days, warnings) => {
  expect(warningsFor({ minutes, days })).toEqual(warnings);
});
