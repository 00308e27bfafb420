import { expect, test } from 'vitest';
import { birthDates, residents } from '../../test/spreadsheets.ts';

test.each([
  '03/04/1941',
  '3/4/1941',
  '3.4.1941',
  '03-04-1941',
  '3 4 1941',
  '3/4/41',
  '1941-04-03',
  '1941/4/3',
  '3 Apr 1941',
  '03-APR-41',
  '3hb April 1941',
  '3rd April, 1941',
  'April 3, 1941',
  'Thursday, 3 April 1941',
  '1941年4月3日',
  '03041941',
  '19410403',
  '03/04/1941 12:00:00 AM',
  '1941-04-03T00:00:00.000Z',
  3041941,
  15069,
  new Date('1941-04-03'),
])('%s is the 3rd of April', dob => {
  expect(residents({ dob })).toMatchObject({
    entries: [{ dob: '1941-04-03' }],
    warnings: [],
  });
});

test('Malay months are known', () => {
  expect(
    birthDates(
      residents(
        { dob: '1 Mac 1941' },
        { dob: '31 Ogos 1957' },
        { dob: '2-Dis-39' },
      ),
    ),
  ).toEqual(['1941-03-01', '1957-08-31', '1939-12-02']);
});

test.each(['31/02/1941', '1941', 1941, 85, 'April 1941', '3/4/941', 'unknown'])(
  '%s is refused',
  dob => {
    expect(residents({ dob }).errors).toEqual(['2 dob imports.notDate']);
  },
);

test('a year that fits either century is pointed out', () => {
  expect(residents({ dob: '15/4/25' })).toMatchObject({
    entries: [{ dob: '1925-04-15' }],
    warnings: ['2 dob imports.noCentury'],
  });
});

test('one month-first date is a slip where others are day first, and otherwise casts doubt', () => {
  const dates = [{ dob: '04/15/1941' }, { dob: '03/04/1941' }];
  expect(residents(...dates, { dob: '16/04/1941' }).errors).toEqual([
    '2 dob imports.monthFirst',
  ]);
  expect(residents(...dates).errors).toEqual([
    '2 dob imports.monthFirst',
    '3 dob imports.ambiguousDate',
  ]);
});

test('a file that is month first throughout is read so, with a warning where it matters', () => {
  const file = residents(
    { dob: '4/15/1941' },
    { dob: '4/3/1941', ic: '410403105123' },
    { dob: '4/5/1941' },
  );
  expect(birthDates(file)).toEqual(['1941-04-15', '1941-04-03', '1941-04-05']);
  expect(file.warnings).toEqual(['4 dob imports.readMonthFirst']);
});

test('03/04/1941, stored as March by an American spreadsheet, never imports as March', () => {
  const dob = new Date('1941-03-04');
  const leftAsText = { dob: '15/04/1941' };
  expect(birthDates(residents({ dob, ic: 410403105123 }, leftAsText))).toEqual([
    '1941-04-03',
    '1941-04-15',
  ]);
  expect(residents({ dob }, leftAsText).errors).toEqual([
    '2 dob imports.ambiguousDate',
  ]);
});
