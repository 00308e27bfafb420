import { describe, expect, test } from 'vitest';
import {
  at,
  entriesOn,
  given,
  orderOf,
  prescribe,
} from '../../test/medication.ts';
import { validate } from '../core/index.ts';
import {
  allergyStanding,
  asNeededUse,
  bedsideProblems,
  concernsAbout,
  doseFormSchema,
  duplicatesOf,
  weeklyDrugInDoubt,
} from './index.ts';

const doseOf = (order, entry, more = {}) => ({
  order,
  entry,
  allergies: 'NKDA',
  absences: [],
  others: [],
  ...more,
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

test.each([
  [{ status: 'given' }, ['given_at', 'quantity', 'units']],
  [{ status: 'held' }, []],
  [{ status: 'refused', was_drawn: true }, ['quantity']],
  [{ status: 'entered_in_error', was_drawn: true }, []],
])('with %o the dose form faults only the boxes in view', (chosen, faulty) => {
  const typed = { units: '0', quantity: '0', given_at: '08:', reason: 'Low' };
  const { problems = {} } = validate(doseFormSchema, { ...typed, ...chosen });
  expect(Object.keys(problems).sort()).toEqual(faulty);
});
