import { describe, expect, test } from 'vitest';
import { filledRows, readList, tableIn } from './index.ts';

const setting = {
  today: '2027-03-01',
  timezone: 'Asia/Kuala_Lumpur',
  language: 'en',
};

/** Reads records that are given by heading. A remark is its row, field and message. */
function read(list, records) {
  const grid = [Object.keys(records[0]), ...records.map(Object.values)];
  const table = tableIn(list, [{ name: '', rows: filledRows(grid) }], {});
  const { rows, errors, warnings } = readList(list, table, {}, setting);
  const brief = ({ row, field, reason }) => `${row} ${field} ${reason.key}`;
  return {
    entries: rows.map(({ entry }) => entry),
    errors: errors.map(brief),
    warnings: warnings.map(brief),
  };
}

const residents = (...records) =>
  read(
    'residents',
    records.map((record, index) => ({
      name: 'Tan',
      ic: `A123456${index}`,
      dob: '1941-04-03',
      sex: 'L',
      ward: 'A',
      room: '1',
      ...record,
    })),
  );
const products = (...records) =>
  read(
    'products',
    records.map((record, index) => ({
      sku: `S${index}`,
      name: 'Milk',
      unit: 'kg',
      ...record,
    })),
  );
const birthDates = ({ entries }) => entries.map(({ dob }) => dob);

describe('dates', () => {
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

  test.each([
    '31/02/1941',
    '1941',
    1941,
    85,
    'April 1941',
    '3/4/941',
    'unknown',
  ])('%s is refused', dob => {
    expect(residents({ dob }).errors).toEqual(['2 dob imports.notDate']);
  });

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
    expect(birthDates(file)).toEqual([
      '1941-04-15',
      '1941-04-03',
      '1941-04-05',
    ]);
    expect(file.warnings).toEqual(['4 dob imports.readMonthFirst']);
  });

  test('03/04/1941, stored as March by an American spreadsheet, never imports as March', () => {
    const dob = new Date('1941-03-04');
    const leftAsText = { dob: '15/04/1941' };
    expect(
      birthDates(residents({ dob, ic: 410403105123 }, leftAsText)),
    ).toEqual(['1941-04-03', '1941-04-15']);
    expect(residents({ dob }, leftAsText).errors).toEqual([
      '2 dob imports.ambiguousDate',
    ]);
  });
});

describe('identity numbers', () => {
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

  test.each([
    '4.10403E+11',
    '4,10403E+11',
    '4.1E+11',
    410403000000,
    10203100000,
  ])('%s is ruined', ic => {
    expect(residents({ ic, dob: '', sex: '' }).errors).toEqual([
      '2 ic_no imports.ruinedNumber',
    ]);
  });

  test.each([
    [10203100123, '3/2/2001', '010203-10-0123', []],
    [203100123, '3/2/2000', '000203-10-0123', []],
    [10203100123, '', '010203-10-0123', ['2 ic_no imports.zerosRestored']],
    [
      40110510512,
      '5/11/1940',
      '40110510512',
      ['2 ic_no imports.digitsMissing'],
    ],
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
});

describe('text', () => {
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
    [
      { status: 'Aktif', 'Tarikh keluar': '1/1/2027' },
      'status imports.hasLeft',
    ],
  ])('%o is an error', (record, error) => {
    expect(residents(record).errors).toEqual([`2 ${error}`]);
  });

  test('a comma outside quotes cannot drop an allergy', () => {
    expect(
      residents({ allergies: '' }, { allergies: 'Udang', spilt: 'Penicillin' })
        .errors,
    ).toEqual(['3 null imports.extraCells']);
  });
});

describe("an office's habits", () => {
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
});

describe('amounts', () => {
  test.each([
    'RM 1,250.00',
    'rm1250',
    'MYR 1,250',
    '1.250,00',
    '1\u00a0250,00 RM',
    '1.25E+03',
    1250.0000000000002,
  ])('%s is RM 1,250', cost => {
    expect(products({ cost }).entries).toMatchObject([{ unit_cost: 1250 }]);
  });

  test.each([
    ['1,250', '8.20', 1250],
    ['1,250', '8,20', 1.25],
    ['1.250', '8,20', 1250],
    ['1.250', '8', 1.25],
    ['12 KG', '8', 12],
    ['-', 'RM -', 0],
  ])('a quantity of %s beside a cost of %s is %s', (qty, cost, expected) => {
    expect(products({ qty, cost }).entries).toMatchObject([{ qty: expected }]);
  });

  test.each([
    ['1,250', 'imports.ambiguousNumber'],
    ['500 g', 'core.notNumber'],
    ['1,2,3', 'core.notNumber'],
    ['-1', 'core.outOfRange'],
    ['', 'core.required'],
  ])('a quantity of %s is refused', (qty, error) => {
    expect(products({ qty }).errors).toEqual([`2 qty ${error}`]);
  });

  test('another currency is refused', () => {
    expect(products({ cost: '$24.50' }).errors).toEqual([
      '2 unit_cost imports.notMoney',
    ]);
  });

  test('a blank that becomes 0 is pointed out', () => {
    expect(products({ price: '' })).toMatchObject({
      entries: [{ unit_price: 0 }],
      warnings: ['2 unit_price imports.blankSo'],
    });
  });
});
