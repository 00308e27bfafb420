import { expect, test } from 'vitest';
import { namesAnotherMonth, payrollMonth, staffNamedIn } from './index.ts';

const NAMES = {
  SGR007: 'Siti Aminah binti Yusof',
  '0045': 'Devi a/p Raman',
  SGR001: 'Tan Mei',
  SGR010: 'Tan Mei Ling',
  '': '陈美玲',
};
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
  '28',
  '202603',
  '0045',
  '2027',
  'RSK/21/03',
  '',
].map(staff_no => ({ staff_no, full_name: NAMES[staff_no] ?? 'Ahmad' }));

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
  ['Devi (12) Feb 2027.pdf', ['12']],
  ['Devi (0045).pdf', ['0045']],
  ['Payslip Feb 2027-1.pdf', []],
  ['Payslip Feb 2027-12.pdf', []],
  ['Payslip Feb 2027 12.pdf', []],
  ['Payslip Feb 2027 (12).pdf', []],
  ['Payslip (12) (1).pdf', []],
  ['Payslip-27-1.pdf', []],
  ['Payslip_2027-02-1.pdf', []],
  ['Payslip 0045-1.pdf', ['0045']],
  ['SGR007-12.pdf', ['SGR007']],
  ['Tan Mei Ling-1.pdf', ['SGR010']],
  ['Payslip Feb 2027-0045.pdf', ['0045']],
  ['Payslip Feb 2027 - 12.pdf', ['12']],
  ['12.pdf', ['12']],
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
  ['Payslip 12 28-02-2027.pdf', ['12']],
  ['12_2027-02-28.pdf', ['12']],
  ['12_2027_2.pdf', ['12']],
  ['Payslip_12_02_2027.pdf', ['12']],
  ['12 Feb 28, 2027.pdf', ['12']],
  ["12 Feb'27 v1(1)(1).pdf", ['12']],
  ['000012.pdf', ['12']],
  ['A-12-02-2027.pdf', ['A12']],
  ['202603_202702.pdf', ['202603']],
  ['Junaidah_27.pdf', ['27']],
  ['Payslip%20ＳＧＲ００７.pdf', ['SGR007']],
  ['Payslips_Part12.pdf', []],
  ['Payslip Feb 2027-pages-1.pdf', []],
  ['DOC-20270301-WA0012.pdf', []],
  ['Scan 2027-03-01 10.12.45.pdf', []],
  ['Ahmad 850101-12-0045.pdf', []],
  ['Payslip-February-2027-SITI_AMINAH_BT_YUSOF.pdf', ['SGR007']],
  ['TanMeiLing.pdf', ['SGR010']],
  ['陈美玲2月工资单.pdf', ['']],
  ['0045 Devi AP Raman 28 Feb 2027.pdf', ['0045']],
  ['12. Devi AP Raman.pdf', ['12', '0045']],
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
  ['SGR007 Jan-27.pdf', true],
  ['SGR007 20270131.pdf', true],
  ['12_2027_2.pdf', false],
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
