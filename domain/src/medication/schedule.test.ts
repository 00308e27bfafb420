import { mapValues } from 'es-toolkit';
import { validate as isRfcUuid } from 'uuid';
import { describe, expect, test } from 'vitest';
import { at, entriesOn, orderOf } from '../../test/medication.ts';
import {
  dayOf,
  DEFAULT_TIMEZONE as timezone,
  eachDay,
  timeOf,
} from '../time/index.ts';
import { entryById, nextDoses } from './index.ts';

const timesOn = (order, day?) =>
  entriesOn(order, { day }).map(({ scheduled_at }) =>
    timeOf(scheduled_at, timezone),
  );
const statuses = (...args) => entriesOn(...args).map(({ status }) => status);

describe('the schedule', () => {
  test.each([
    [{ end: '2027-03-03' }, [1, 2, 3]],
    [{ weekdays: [1, 7] }, [1, 7, 8]],
    [{ every_days: 3, start: '2027-02-27' }, [2, 5, 8]],
    [{ pattern: 'once', start: '2027-03-04' }, [4]],
    [{ times: ['06:00'], start: '2027-02-01', end: '2027-03-02' }, [2]],
    [
      {
        pattern: 'as_needed',
        indication: 'Pain',
        min_gap_hours: 4,
        max_per_day: 4,
      },
      [],
    ],
  ])('%j falls on days %j, as its preview says', (fields, expected) => {
    const order = orderOf(fields);
    const days = eachDay('2027-02-27', '2027-03-08').filter(
      day => timesOn(order, day).length > 0,
    );
    expect(days.map(day => Number(day.slice(8)))).toEqual(expected);
    expect(
      nextDoses(order.versions, 3, timezone).map(dose => dayOf(dose, timezone)),
    ).toEqual(days);
  });

  test.each([
    ['08:00', '09:00', '10:00', '08:00'],
    ['08:00', '07:30', '10:00', '10:00'],
    ['10:00', '09:00', '08:00', '10:00'],
    ['08:00 20:00', '09:00', '10:00 22:00', '08:00 22:00'],
    ['08:00 20:00', '09:00', '08:00 14:00 20:00', '08:00 14:00 20:00'],
    ['08:00 14:00 20:00', '09:00', '20:00', '08:00 20:00'],
    ['20:00', '09:00', '08:00 20:00', '20:00'],
    ['08:00 14:00', '09:00', '12:00 18:00', '08:00 18:00'],
    ['08:00 14:00 20:00', '09:00', '12:00 18:00 23:00', '08:00 18:00 23:00'],
    ['22:00', '09:00', '08:00', '22:00'],
    ['00:00', '15:00', '22:00', '22:00'],
  ])(
    '%s, changed at %s to %s, gives %s today',
    (before, time, after, today) => {
      const order = orderOf(
        { times: before.split(' ') },
        { [time]: { times: after.split(' ') } },
      );
      expect([
        timesOn(order).join(' '),
        timesOn(order, '2027-03-02').join(' '),
      ]).toEqual([today, after]);
    },
  );

  test('a dose moved past midnight does not come twice in one night', () => {
    const times = ['00:00', '08:00', '16:00'];
    const order = orderOf(
      { times: ['06:00', '14:00', '22:00'] },
      { '09:00': { times }, '23:00': { times, dose: '10 mg' } },
    );
    expect(
      eachDay('2027-03-01', '2027-03-03').map(day => timesOn(order, day)),
    ).toEqual([['16:00', '22:00'], ['08:00', '16:00'], times]);
    expect(nextDoses(order.versions, 1, timezone)).toEqual([at('02 08:00')]);
  });

  test.each([
    [{ '21:30': '22:00' }, ['01 22:00', '02 22:00']],
    [{ '22:30': '22:00' }, ['02 00:00', '02 22:00']],
    [{ '22:30': '22:00', '22:40': '21:00' }, ['02 00:00', '02 21:00']],
    [{ '22:30': '22:00', '22:40': '23:00' }, ['01 23:00', '02 23:00']],
    [{ '22:30': '22:00', '22:40': '00:00' }, ['02 00:00', '03 00:00']],
    [{ '21:30': '22:00', '22:40': '21:00' }, ['01 22:00', '02 21:00']],
  ])(
    '00:00, moved as in %o, still gives one dose that night',
    (moves, doses) => {
      const order = orderOf(
        { times: ['00:00'] },
        mapValues(moves, time => ({ times: [time] })),
      );
      const scheduled = eachDay('2027-03-01', '2027-03-03')
        .flatMap(day => entriesOn(order, { day }))
        .map(({ scheduled_at }) => scheduled_at);
      expect(scheduled.slice(0, 2)).toEqual(doses.map(at));
      expect(nextDoses(order.versions, 1, timezone)).toEqual([
        scheduled.find(time => time > order.versions.at(-1).entered_at),
      ]);
    },
  );

  test('dropping 02:00 beside a 22:00 that has passed drops it that night', () => {
    const order = orderOf(
      { times: ['22:00', '02:00'] },
      { '22:30': { times: ['22:00'] } },
    );
    expect(timesOn(order, '2027-03-02')).toEqual(['22:00']);
  });

  test('each entry keeps the dose that it was for', () => {
    const order = orderOf(
      { times: ['08:00', '20:00'] },
      { '12:00': { dose: '10 mg' } },
    );
    expect(entriesOn(order).map(({ dose }) => dose)).toEqual(['5 mg', '10 mg']);
  });

  test('however a twice-daily order is moved, the day has the same two doses', () => {
    const hours = ['08:00', '11:00', '14:00', '22:00'];
    const pairs = hours.flatMap((first, index) =>
      hours.slice(index + 1).map(second => ({ times: [first, second] })),
    );
    const idsOf = order =>
      entriesOn(order)
        .map(({ id }) => id)
        .sort();
    for (const first of pairs)
      for (const second of pairs)
        for (const third of pairs)
          expect(
            idsOf(orderOf(first, { '09:00': second, '14:00': third })),
          ).toEqual(idsOf(orderOf(first)));
  });

  test('a dose’s id is a UUID that leads back to the dose', () => {
    const order = orderOf();
    const [entry] = entriesOn(order, { day: '2031-12-31' });
    expect(isRfcUuid(entry.id)).toBe(true);
    expect(
      entryById({ order, absences: [] }, entry.id, {
        now: at('07:00'),
        timezone,
      }),
    ).toEqual(entry);
  });
});

describe('an unrecorded dose', () => {
  const thrice = { times: ['08:00', '14:00', '20:00'] };
  const absence = (kind, from, to?) => ({
    absences: [{ kind, starts_at: at(from), ends_at: to ? at(to) : null }],
    now: '23:00',
  });

  test('becomes missed after 60 minutes, unless the client or family gives it', () => {
    expect(
      ['08:59', '09:01'].flatMap(now => statuses(orderOf(), { now })),
    ).toEqual(['due', 'missed']);
    expect(
      statuses(orderOf({ administered_by: 'family' }), { now: '23:00' }),
    ).toEqual(['due']);
  });

  test('is held while the resident is away, and cancelled while they are inactive', () => {
    expect(
      statuses(orderOf(thrice), absence('away', '08:20', '15:00')),
    ).toEqual(['held', 'held', 'missed']);
    expect(statuses(orderOf(thrice), absence('inactive', '12:00'))).toEqual([
      'missed',
    ]);
    expect(
      statuses(orderOf(thrice), absence('inactive', '12:00', '18:00')),
    ).toEqual(['missed', 'missed']);
  });

  test('is cancelled by a stop unless it was already missed, and stays listed if it was due', () => {
    const stoppedAt = time =>
      statuses(orderOf(thrice, {}, { stopped_at: at(time) }), { now: '23:00' });
    expect(['07:00', '08:30', '10:00'].map(stoppedAt)).toEqual([
      [],
      ['cancelled'],
      ['missed'],
    ]);
  });
});
