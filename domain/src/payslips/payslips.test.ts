import { expect, test } from 'vitest';
import { namesAnotherMonth, payrollMonth, staffNamedIn } from './index.ts';

const STAFF = [
  'SGR001',
  'SGR007',
  'SGR010',
  'SGR070',
  'A12',
  '12',
  '02',
  '1',
  '27',
  '0045',
  '2027',
  'RSK/21/03',
  '',
].map(staff_no => ({ staff_no }));

test.each([
  ['SGR007.pdf', ['SGR007']],
  ['payslip_sgr-007_Feb2027.PDF', ['SGR007']],
  ['2027-02 SGR 007 Siti Aminah.pdf', ['SGR007']],
  ['PAYSLIPSGR007.pdf', ['SGR007']],
  ['SitiSGR007.pdf', ['SGR007']],
  ['Slip Gaji Februari 2027 - SGR7.pdf', ['SGR007']],
  ['SGR007 (1).pdf', ['SGR007']],
  ['SGR070_022027.pdf', ['SGR070']],
  ['Feb-27 0045.pdf', ['0045']],
  ['Payslip_0045_202702.pdf', ['0045']],
  ['Devi 0045.pdf', ['0045']],
  ['Devi (12).pdf', ['12']],
  ['12_2027-02.pdf', ['12']],
  ['02_2027-02.pdf', ['02']],
  ['2027_Feb2027.pdf', ['2027']],
  ['A12.pdf', ['A12']],
  ['RSK-21-03 Feb 2027.pdf', ['RSK/21/03']],
  ['SGR001-SGR010.pdf', ['SGR001', 'SGR010']],
  ['Payslip 02-2027.pdf', []],
  ['SGR0071.pdf', []],
  ['page 45.pdf', []],
  ['Siti Aminah.pdf', []],
  ['.pdf', []],
])('%s names %j', (fileName, numbers) => {
  expect(
    staffNamedIn(fileName, '2027-02-01', STAFF).map(({ staff_no }) => staff_no),
  ).toEqual(numbers);
});

test.each([
  ['SGR007 Jan2027.pdf', true],
  ['SGR007 Mac 2027.pdf', true],
  ['SGR007_2026-02.pdf', true],
  ['032027 SGR007.pdf', true],
  ['SGR007 Februari 2027.pdf', false],
  ['12_2027-02.pdf', false],
  ['SGR010_2027.pdf', false],
  ['Mariam SGR007.pdf', false],
])('under February 2027, %s is for another month: %s', (fileName, isOther) => {
  expect(namesAnotherMonth(fileName, '2027-02-01')).toBe(isOther);
});

test("an office works on last month's payslips until the 20th", () => {
  expect(['2027-01-05', '2027-01-20'].map(payrollMonth)).toEqual([
    '2026-12-01',
    '2027-01-01',
  ]);
});
