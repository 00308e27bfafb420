import { describe, expect, test } from 'vitest';
import { DEFAULT_TIMEZONE, instantAt } from '../time/index.ts';
import { lateArrivals, workedMinutes } from './record.ts';
import { openRecord, withClockings } from './status.ts';

const at = time => instantAt('2027-03-01', time, DEFAULT_TIMEZONE);
const record = (id, start, end = null, more = {}) => ({
  id,
  user_id: 'siti',
  clock_in: at(start),
  clock_out: end && at(end),
  version: end ? 2 : 1,
  ...more,
});

test('hours agree with the times on screen, whatever the seconds', () => {
  const times = {
    clock_in: '2027-03-01T10:30:59.000Z',
    clock_out: '2027-03-01T23:10:01.000Z',
  };
  expect(
    workedMinutes([
      times,
      { ...times, voided: true },
      { ...times, overran: true },
    ]),
  ).toBe(760);
});

describe('lateness', () => {
  const shifts = [
    { user_id: 'siti', start: at('07:00'), end: at('14:00') },
    { user_id: 'siti', start: at('14:00'), end: at('21:00') },
  ];
  test.each([
    ['five minutes are forgiven', [record('a', '07:05', '14:00')], {}],
    ['six count in full', [record('a', '07:06', '14:00')], { a: 6 }],
    [
      'coming back from an errand is not late',
      [record('b', '11:00', '14:00'), record('a', '07:00', '10:00')],
      {},
    ],
    [
      'a double shift is one arrival',
      [record('a', '07:30', '21:00')],
      { a: 30 },
    ],
    [
      'a voided record is no arrival',
      [record('a', '07:00', '07:01', { voided: true }), record('b', '08:00')],
      { b: 60 },
    ],
  ])('%s', (_name, records, late) => {
    expect(Object.fromEntries(lateArrivals(shifts, records))).toEqual(late);
  });
});

describe("a phone's own clockings", () => {
  const tap = (id, direction, time, answer?) => ({
    id,
    direction,
    at: at(time),
    offline: true,
    record: answer,
  });
  const shown = (records, ...clockings) =>
    withClockings(records, clockings, DEFAULT_TIMEZONE);

  test('make whole records while it is offline', () => {
    expect(
      shown(
        [record('a', '00:10')],
        tap('b', 'out', '00:20'),
        tap('c', 'in', '00:30'),
        tap('d', 'out', '07:00'),
        tap('e', 'in', '21:00'),
      ),
    ).toMatchObject([
      { id: 'e', clock_out: null, isPending: true },
      { id: 'c', day: '2027-03-01', clock_out: at('07:00') },
      { id: 'a', clock_out: at('00:20'), clock_out_offline: true },
    ]);
  });

  test('show once when the answer was lost', () => {
    expect(shown([record('a', '07:00')], tap('a', 'in', '07:00'))).toHaveLength(
      1,
    );
  });

  const answered = tap('a', 'in', '07:00', record('a', '07:00'));

  test('stay over a list that is older than they are', () => {
    expect(
      openRecord(shown([record('z', '01:00', '02:00')], answered)).id,
    ).toBe('a');
  });

  test.each([
    ['closed since', record('a', '07:00', '14:00')],
    ['followed by a later one', record('b', '15:00', '16:00')],
  ])('do not reopen a record that was %s', (_name, fromServer) => {
    expect(shown([fromServer], answered)).toEqual([fromServer]);
  });
});
