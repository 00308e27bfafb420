import { expect, test } from 'vitest';
import { read, residents } from '../../test/spreadsheets.ts';

const column = ({ entries }, field) => entries.map(entry => entry[field]);

test('a ditto mark takes the value above it', () => {
  const file = residents(
    { ward: 'Melati', allergies: 'Penicillin' },
    { ward: '"', allergies: '-sda-' },
    { ward: 'Ditto', allergies: 'Udang' },
  );
  expect(column(file, 'ward')).toEqual(['Melati', 'Melati', 'Melati']);
  expect(column(file, 'allergies')).toEqual([
    'Penicillin',
    'Penicillin',
    'Udang',
  ]);
});

test('a ward that is written once holds for those who live in beneath it', () => {
  const file = residents(
    { ward: 'Melati', status: 'Aktif' },
    { ward: '', status: 'Aktif' },
    { ward: 'Mawar', status: 'Aktif' },
    { ward: '', status: 'Homecare' },
  );
  expect(column(file, 'ward')).toEqual(['Melati', 'Melati', 'Mawar', '']);
  expect(file.warnings).toEqual(['3 ward imports.blankSo']);
  expect(residents({}, {}, { ward: '' }).errors).toEqual([
    '4 ward core.required',
  ]);
});

test('a reason for leaving can stand as the status', () => {
  expect(residents({ status: 'Meninggal' }).entries).toMatchObject([
    { status: 'inactive', left_reason: 'deceased' },
  ]);
});

test('"none" in one allergy column neither hides the other nor reads as an allergy', () => {
  const file = residents(
    { 'Alahan ubat': 'Tiada', 'Alahan makanan': 'Udang' },
    { drug: 'NKDA', food: 'Tiada' },
  );
  expect(column(file, 'allergies')).toEqual(['Udang', 'NKDA']);
});

test('"none" under food allergies does not answer for a blank under drug allergies', () => {
  const file = residents(
    { 'Food allergy': 'Nil', 'Drug allergy': '' },
    { food: 'NKFA', drug: 'NKDA' },
  );
  expect(column(file, 'allergies')).toEqual(['', 'NKDA']);
  expect(
    column(residents({ 'Alahan ubat/makanan': 'Tiada' }), 'allergies'),
  ).toEqual(['Tiada']);
});

test('Chinese that a plain CSV file has turned into question marks is pointed out in any cell', () => {
  const file = residents(
    { name: 'Tan Ah Kow ???', allergies: '???', diagnoses: 'Gout, ??' },
    { name: 'Lim Siew Lan', allergies: '?Penicillin', diagnoses: 'TIA?' },
  );
  expect(file.warnings).toEqual([
    '2 name imports.notUtf8',
    '2 allergies imports.notUtf8',
    '2 diagnoses imports.notUtf8',
  ]);
});

test('a phone number stored as a number gets its 0 back, unless it is ruined', () => {
  const file = residents(
    { Waris: 'Aminah', 'Tel waris': 123456789 },
    { kin: '', phone: 60123456789 },
    { kin: 'Wei', phone: 91234567 },
    { kin: 'Ravi', phone: '6.01235E+10' },
  );
  expect(column(file, 'emergency_contact')).toEqual([
    'Aminah; 0123456789',
    '60123456789',
    'Wei; 91234567',
  ]);
  expect(file.errors).toEqual(['5 emergency_contact imports.ruinedNumber']);
});

test('a heading among the rows is pointed out once', () => {
  expect(
    read('products', [
      { Bil: 'Barang lama', sku: '', name: '' },
      { Bil: '', sku: '', name: 'Disediakan oleh Mei' },
      { Bil: 3, sku: '', name: '' },
    ]),
  ).toMatchObject({
    warnings: ['2 null imports.note'],
    errors: ['3 null imports.oneCell'],
  });
});
