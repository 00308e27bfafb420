import { expect, test } from 'vitest';
import { residents } from '../../test/spreadsheets.ts';

test('allergies in two columns are both kept, and a dash is not recorded', () => {
  const { entries } = residents(
    { 'Alahan (ubat)': 'Penicillin', 'Alahan makanan': 'Udang' },
    { drug: '-', food: '' },
  );
  expect(entries.map(({ allergies }) => allergies)).toEqual([
    'Penicillin; Udang',
    '',
  ]);
});

test.each([
  [{ name: 'Jos\ufffd' }, 'name imports.notUtf8'],
  [{ name: '???' }, 'name imports.notUtf8'],
  [{ allergies: '#REF!' }, 'allergies imports.formulaError'],
  [{ room: '01-Feb' }, 'room imports.turnedIntoDate'],
  [{ room: new Date('2027-02-01') }, 'room imports.turnedIntoDate'],
  [{ room: '' }, 'room core.required'],
  [{ name: '', ic: '' }, 'null imports.notRecord'],
  [{ sex: 'X' }, 'gender imports.notChoice'],
  [{ passport: 'B7654321' }, 'ic_no imports.twoValues'],
  [{ status: 'Aktif', 'Tarikh keluar': '1/1/2027' }, 'status imports.hasLeft'],
])('%o is an error', (record, error) => {
  expect(residents(record).errors).toEqual([`2 ${error}`]);
});

test('a comma outside quotes cannot drop an allergy', () => {
  expect(
    residents({ allergies: '' }, { allergies: 'Udang', spilt: 'Penicillin' })
      .errors,
  ).toEqual(['3 null imports.extraCells']);
});
