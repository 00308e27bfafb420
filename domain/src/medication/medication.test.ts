import { mapValues } from 'es-toolkit';
import { validate as isRfcUuid } from 'uuid';
import { describe, expect, test } from 'vitest';
import {
  dayOf,
  DEFAULT_TIMEZONE as timezone,
  eachDay,
  instantAt,
  timeOf,
} from '../time/index.ts';
import {
  allergyStanding,
  asNeededUse,
  bedsideProblems,
  concernsAbout,
  currentRound,
  dosePrefixOf,
  duplicatesOf,
  entriesOf,
  entryById,
  inMarOrder,
  nextDoses,
  nextVersion,
  orderSchema,
  periodOfDay,
  prescriptionOf,
  pressingRounds,
  roundOf,
  roundsPeriod,
  summariseRounds,
  weeklyDrugInDoubt,
} from './index.ts';

/** A time on Monday 1 March 2027, or on another day of that month: `02 00:10`. */
function at(when: string) {
  const [time, day = '01'] = when.split(' ').reverse();
  return instantAt(`2027-03-${day}`, time, timezone);
}

const prescribe = fields =>
  prescriptionOf(
    orderSchema.validateSync({
      drug: 'Amlodipine',
      dose: '5 mg',
      route: 'oral',
      times: ['08:00'],
      start: '2027-03-01',
      ...fields,
    }),
  );

/** An order entered at 07:00, and then changed at each of the given times. */
function orderOf(fields = {}, changes = {}, more = {}) {
  const versions = [];
  for (const [time, change] of Object.entries({ '07:00': {}, ...changes }))
    versions.push(
      nextVersion(
        versions.at(-1),
        prescribe({ ...fields, ...change }),
        at(time),
        'Kavitha',
      ),
    );
  const id = fields.drug ?? 'order';
  return {
    id,
    resident_id: 'tan',
    dose_prefix: dosePrefixOf(id),
    created_at: at('07:00'),
    stopped_at: null,
    override: null,
    records: [],
    versions,
    ...more,
  };
}

const entriesOn = (
  order,
  { day = '2027-03-01', now = '07:00', absences = [] } = {},
) =>
  inMarOrder(
    entriesOf({ order, absences }, periodOfDay(day, timezone), {
      now: at(now),
      timezone,
    }),
  );
const timesOn = (order, day?) =>
  entriesOn(order, { day }).map(({ scheduled_at }) =>
    timeOf(scheduled_at, timezone),
  );
const statuses = (...args) => entriesOn(...args).map(({ status }) => status);
const given = ({ id, scheduled_at }, time) => ({
  id: time,
  dose_id: id,
  order_version: 1,
  scheduled_at,
  status: 'given',
  by: 'siti',
  acted_at: at(time),
  given_at: at(time),
});

const doseOf = (order, entry, more = {}) => ({
  order,
  entry,
  allergies: 'NKDA',
  absences: [],
  others: [],
  ...more,
});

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

describe('rounds', () => {
  test.each([
    ['00:00', 'overnight'],
    ['04:59', 'overnight'],
    ['05:00', 'morning'],
    ['11:00', 'midday'],
    ['19:59', 'evening'],
    ['23:59', 'night'],
  ])('%s is in the %s round', (time, name) =>
    expect(roundOf(at(time), timezone)).toMatchObject({
      day: '2027-03-01',
      name,
    }),
  );

  test('an overdue, a due and the next round are pressing', () => {
    const order = orderOf({ times: ['08:00', '12:00', '18:00', '22:00'] });
    const rounds = summariseRounds(
      [{ entries: entriesOn(order, { now: '11:30' }) }],
      {
        now: at('11:30'),
        timezone,
      },
    );
    expect(pressingRounds(rounds)).toMatchObject([
      { name: 'morning', state: 'overdue', missed: 1, recorded: 0 },
      { name: 'midday', state: 'due' },
      { name: 'evening', state: 'next' },
    ]);
  });

  test('Monday’s 23:30 dose is on the round at 00:10, and recording it leaves Tuesday’s due', () => {
    const order = orderOf({ times: ['23:30'] });
    const moment = { now: at('02 00:10'), timezone };
    const rounds = () =>
      summariseRounds(
        [
          {
            entries: entriesOf(
              { order, absences: [] },
              roundsPeriod(moment),
              moment,
            ),
          },
        ],
        moment,
      );
    expect(currentRound(rounds(), moment.now)).toMatchObject({
      day: '2027-03-01',
      state: 'due',
    });
    order.records = [given(entriesOn(order)[0], '02 00:10')];
    expect(rounds().map(({ state }) => state)).toEqual([
      'done',
      'next',
      'later',
    ]);
  });
});

describe('cautions', () => {
  test.each([
    [{ drug: 'Methotrexate' }, 'methotrexate'],
    [{ drug: 'metotreksat', weekdays: [1, 4] }, 'methotrexate'],
    [{ drug: 'Methotrexate', weekdays: [1] }, undefined],
    [{ drug: 'Methotrexate', every_days: 7 }, undefined],
    [{ drug: 'Alendronate', dose: '70mg' }, 'alendronate'],
    [{ drug: 'Fosamax Plus', dose: '1 tablet' }, 'alendronate'],
    [{ drug: 'Alendronate', dose: '10 mg' }, undefined],
  ])('%j is questioned as %s', (fields, drug) =>
    expect(weeklyDrugInDoubt(prescribe(fields))).toBe(drug),
  );

  test('one ingredient in two active orders is found, whatever the brand', () => {
    const orders = [
      orderOf({ drug: 'Ultracet' }),
      orderOf({ drug: 'PCM' }, {}, { stopped_at: at('07:00') }),
      orderOf(),
    ];
    expect(
      duplicatesOf({ drug: 'Panadol' }, undefined, orders, '2027-03-01'),
    ).toEqual([{ drug: 'Ultracet', ingredients: ['paracetamol'] }]);
  });

  test('an override lasts until the allergies or the order change', () => {
    const override = { allergies: 'Penicillin', order_version: 1 };
    const asks = (allergies, changes = {}) =>
      allergyStanding(
        orderOf({ drug: 'Augmentin' }, changes, { override }),
        allergies,
      ).needsOverride;
    expect([
      asks('Penicillin'),
      asks('Penicillin, sulfa'),
      asks('Penicillin', { '09:00': { dose: '1 g' } }),
    ]).toEqual([false, true, true]);
  });

  test('the bedside asks for insulin’s units and site, and for an answer to each warning', () => {
    const order = orderOf(
      { drug: 'Mixtard' },
      { '08:05': { dose: '8 units' } },
    );
    const dose = doseOf(order, entriesOn(order)[0], { allergies: 'Mixtard' });
    const problems = bedsideProblems(
      dose,
      { status: 'given', given_at: at('08:10') },
      at('08:10'),
    );
    expect(Object.keys(problems).sort()).toEqual([
      'override_reason',
      'reason',
      'site',
      'units',
    ]);
  });

  test.each([
    [{ times: ['08:00', '14:00'] }, '11:00', '14:00', []],
    [{ times: ['08:00', '14:00'] }, '11:01', '14:00', ['too_close']],
    [{ times: ['08:00', '14:00'] }, '14:30', '14:00', ['too_close']],
    [{ weekdays: [1] }, '08:00', '03 08:00', ['too_close']],
    [{ weekdays: [1, 2] }, '08:00', '02 08:00', []],
    [{ every_days: 3 }, '08:00', '02 08:00', ['too_close']],
  ])(
    'under %j, doses given at %s and %s raise %j',
    (fields, first, second, concerns) => {
      const order = orderOf(
        fields,
        {},
        { records: [given({ id: 'other' }, first)] },
      );
      expect(
        concernsAbout(doseOf(order, entriesOn(order).at(-1)), at(second)),
      ).toEqual(concerns);
    },
  );

  test('an absence counts against a dose by when it was given', () => {
    const order = orderOf();
    const absences = [
      { kind: 'away', starts_at: at('08:30'), ends_at: at('08:50') },
    ];
    const dose = doseOf(order, entriesOn(order, { absences })[0], { absences });
    expect(
      ['08:05', '08:40', '08:55'].map(time => concernsAbout(dose, at(time))),
    ).toEqual([[], ['resident_absent'], []]);
  });

  test('the next as-needed dose waits for the gap, and then for the maximum', () => {
    const order = orderOf({
      pattern: 'as_needed',
      indication: 'Pain',
      min_gap_hours: 4,
      max_per_day: 2,
    });
    const useAfter = (...times) =>
      asNeededUse(
        order.versions[0],
        times.map(time => given({ id: time }, time)),
        at('13:00'),
      );
    expect(useAfter('08:00').nextAllowedAt).toBeUndefined();
    expect(useAfter('12:00').nextAllowedAt).toBe(at('16:00'));
    expect(useAfter('08:00', '12:00')).toEqual({
      lastGivenAt: at('12:00'),
      countIn24Hours: 2,
      nextAllowedAt: at('02 08:00'),
    });
  });
});
