import { expect, test } from 'vitest';
import { residents } from '../../test/spreadsheets.ts';

test.each([
  410403105123,
  '410403 10 5123',
  "'410403105123",
  '="410403105123"',
  '410403105123.00',
  '410,403,105,123',
  '4.10403105123E+11',
])('%s gives the birth date and gender', ic => {
  expect(residents({ ic, dob: '', sex: '' }).entries).toMatchObject([
    { ic_no: '410403-10-5123', dob: '1941-04-03', gender: 'male' },
  ]);
});

test.each(['4.10403E+11', '4,10403E+11', '4.1E+11', 410403000000, 10203100000])(
  '%s is ruined',
  ic => {
    expect(residents({ ic, dob: '', sex: '' }).errors).toEqual([
      '2 ic_no imports.ruinedNumber',
    ]);
  },
);

test.each([
  [10203100123, '3/2/2001', '010203-10-0123', []],
  [203100123, '3/2/2000', '000203-10-0123', []],
  [10203100123, '', '010203-10-0123', ['2 ic_no imports.zerosRestored']],
  [40110510512, '5/11/1940', '40110510512', ['2 ic_no imports.digitsMissing']],
  [203100123, '3/4/1941', '203100123', []],
])('%s, born "%s", is %s', (ic, dob, ic_no, warnings) => {
  expect(residents({ ic, dob })).toMatchObject({
    entries: [{ ic_no }],
    warnings,
  });
});

test('a mismatch warns, and the same number twice is an error', () => {
  expect(
    residents(
      { ic: '420403105124' },
      { ic: '420403-10-5124', dob: '', sex: '' },
    ),
  ).toMatchObject({
    entries: [{ dob: '1941-04-03', gender: 'male' }],
    warnings: ['2 dob imports.myKadDiffers', '2 gender imports.myKadDiffers'],
    errors: ['3 ic_no imports.repeated'],
  });
});
