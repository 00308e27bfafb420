import fc from 'fast-check';
import { expect, test } from 'vitest';
import { STATES } from '../centres/index.ts';
import { addDays } from '../time/index.ts';
import {
  countLeaveDays,
  EMPLOYMENT_ACT,
  entitlementOf,
  holidayName,
  observeHolidays,
  publishedHolidays,
  serviceBand,
  usualWorkingWeek,
} from './index.ts';

function patternOf(state, rosteredDays = []) {
  const workingWeek = usualWorkingWeek(state);
  const holidays = observeHolidays(
    publishedHolidays(state, 2027),
    state,
    workingWeek,
  );
  return { workingWeek, holidays, rosteredDays };
}
const count = (from, to, pattern = patternOf('SGR'), type = 'annual') =>
  countLeaveDays({ type, from, to }, pattern);

test('Kedah, Kelantan and Terengganu rest on Friday and Saturday, and the rest on Saturday and Sunday', () => {
  for (const state of STATES)
    expect(usualWorkingWeek(state)).toEqual(
      ['KDH', 'KTN', 'TRG'].includes(state) ? [1, 2, 3, 4, 7] : [1, 2, 3, 4, 5],
    );
});

test.each([
  // Friday, Saturday and Sunday, 2 to 4 April
  ['KDH', ['2027-04-04', null, null]],
  ['KTN', [null, '2027-04-04', null]],
  ['TRG', [null, '2027-04-04', null]],
  ['JHR', [null, null, '2027-04-05']],
])('in %s a weekend holiday is replaced on %j', (state, expected) => {
  const replacements = ['2027-04-02', '2027-04-03', '2027-04-04'].map(
    date =>
      observeHolidays([{ date }], state, usualWorkingWeek(state))[0]
        .replaced_on,
  );
  expect(replacements).toEqual(expected);
});

test('a replacement passes over a holiday that follows it', () => {
  expect(count('2027-06-07', '2027-06-09')).toMatchObject({
    counted_days: ['2027-06-09'],
    holidays: ['Hari Keputeraan Yang di-Pertuan Agong', 'Awal Muharam'],
  });
});

test('a rostered week goes by its shifts, holidays included, and the next by the working week', () => {
  const pattern = patternOf('SGR', ['2027-03-08', '2027-03-10', '2027-03-14']);
  expect(count('2027-03-09', '2027-03-16', pattern).counted_days).toEqual([
    '2027-03-10',
    '2027-03-14',
    '2027-03-15',
    '2027-03-16',
  ]);
});

test('maternity and paternity leave count calendar days', () => {
  expect(
    count('2027-03-01', '2027-06-06', undefined, 'maternity').counted_days,
  ).toHaveLength(98);
  expect(
    count('2027-03-08', '2027-03-14', undefined, 'paternity').counted_days,
  ).toHaveLength(7);
});

test('a count names the years that have no holidays', () => {
  expect(count('2027-12-30', '2028-01-04').years_without_holidays).toEqual([
    2028,
  ]);
});

test('leave counts the same days whether it is asked for whole or in two parts', () => {
  const dayAt = offset => addDays('2027-01-01', offset);
  fc.assert(
    fc.property(
      fc.constantFrom(...STATES),
      fc.array(fc.nat(364).map(dayAt), { maxLength: 40 }),
      fc.tuple(fc.nat(364), fc.nat(20), fc.nat(20)),
      (state, rostered, [start, first, second]) => {
        const days = (from, to) =>
          count(dayAt(from), dayAt(to), patternOf(state, rostered))
            .counted_days;
        const [cut, end] = [start + first, start + first + 1 + second];
        expect([...days(start, cut), ...days(cut + 1, end)]).toEqual(
          days(start, end),
        );
      },
    ),
    { seed: 2027 },
  );
});

test.each([
  ['2025-03-02', 8, 14],
  ['2025-03-01', 12, 18],
  ['2022-03-02', 12, 18],
  ['2022-03-01', 16, 22],
])(
  'on 1 March 2027, joining on %s gives %i annual and %i sick days',
  (joined, annual, sick) => {
    const band = serviceBand(joined, 2027, '2027-03-01');
    expect(
      ['annual', 'sick', 'hospitalisation', 'maternity', 'paternity'].map(
        type => entitlementOf(EMPLOYMENT_ACT, type, band),
      ),
    ).toEqual([annual, sick, 60, 98, 7]);
  },
);

test.each([
  ['Hari Pekerja', 'en', 'Labour Day'],
  ['Hari Pekerja', 'ms', 'Hari Pekerja'],
  ['Hari Pekerja', 'zh', '劳动节'],
  ['Deepavali', 'en', 'Deepavali'],
  ['Cuti Peristiwa', 'zh', 'Cuti Peristiwa'],
  ['constructor', 'en', 'constructor'],
])('the holiday stored as %s reads in %s as %s', (stored, language, shown) => {
  expect(holidayName(stored, language)).toBe(shown);
});

test('every published holiday has an English and a Chinese name', () => {
  for (const { name } of STATES.flatMap(state =>
    publishedHolidays(state, 2027),
  )) {
    expect(holidayName(name, 'en')).not.toMatch(/Hari (?!Raya)|Tahun/);
    expect(holidayName(name, 'zh')).not.toMatch(/[a-z]/);
  }
});
