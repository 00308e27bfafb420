import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  dayOf,
  eachDay,
  instantAt,
  isDay,
  mondayOf,
  monthEnd,
  monthStart,
  timeOf,
  weekdayOf,
  yearsBetween,
} from './index.ts';

const KL = 'Asia/Kuala_Lumpur';

test("the day is the centre's, not UTC's", () => {
  expect(dayOf('2027-03-01T16:30:00.000Z', KL)).toBe('2027-03-02');
  expect(timeOf('2027-03-01T16:30:00.000Z', KL)).toBe('00:30');
  expect(instantAt('2027-03-02', '00:30', KL)).toBe('2027-03-01T16:30:00.000Z');
});

test('the clock changes at its own minute, not at midnight', () => {
  const london = instant =>
    timeOf(`2027-03-${instant}:00.000Z`, 'Europe/London');
  expect(['27T23:59', '28T00:59', '28T01:00', '29T00:00'].map(london)).toEqual([
    '23:59',
    '00:59',
    '02:00',
    '01:00',
  ]);
});

test('a wall-clock time survives the trip through an instant', () => {
  fc.assert(
    fc.property(
      fc.nat(3000),
      fc.constantFrom('00:00', '08:00', '23:59'),
      fc.constantFrom(KL, 'Europe/London', 'Asia/Kolkata'),
      (days, time, zone) => {
        const day = addDays('2025-01-01', days);
        const instant = instantAt(day, time, zone);
        expect([dayOf(instant, zone), timeOf(instant, zone)]).toEqual([
          day,
          time,
        ]);
      },
    ),
    { seed: 1 },
  );
});

test.each(['2027-02-29', '2027-13-01', '0000-01-01', '2027-1-1', '01/02/2027'])(
  '%s is not a day',
  text => {
    expect(isDay(text)).toBe(false);
  },
);

test('weeks start on Monday and months have their own length', () => {
  expect(weekdayOf('2027-03-07')).toBe(7);
  expect(mondayOf('2027-03-07')).toBe('2027-03-01');
  expect(monthStart('2027-01-31', -2)).toBe('2026-11-01');
  expect(monthEnd('2028-02-10')).toBe('2028-02-29');
  expect(eachDay('2027-02-28', '2027-03-01')).toEqual([
    '2027-02-28',
    '2027-03-01',
  ]);
});

test('a year is complete on the anniversary', () => {
  expect(yearsBetween('1941-04-03', '2027-04-02')).toBe(85);
  expect(yearsBetween('1941-04-03', '2027-04-03')).toBe(86);
});
