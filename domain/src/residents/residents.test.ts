import { describe, expect, test } from 'vitest';
import {
  allergyState,
  filterResidents,
  myKadMismatches,
  numbersToCall,
  placesOf,
  readMyKad,
  standardNumber,
} from './index.ts';

describe('a MyKad number', () => {
  test.each([
    ['410403-10-5123', { dob: '1941-04-03', gender: 'male' }],
    ['410403105124', { dob: '1941-04-03', gender: 'female' }],
    ['250101 02 5002', { dob: '1925-01-01', gender: 'female' }],
    ['010101-14-0001', { dob: '2001-01-01', gender: 'male' }],
    ['410231-10-5123', null],
    ['A1234567', null],
  ])('%s gives %j', (number, facts) => {
    expect(readMyKad(number, '2027-03-01')).toEqual(facts);
  });

  test('has one stored spelling', () => {
    expect(standardNumber('410403 10–5123')).toBe('410403-10-5123');
    expect(standardNumber('a 1234567')).toBe('A1234567');
  });

  test('disagrees with another day or gender, but not with another century', () => {
    const facts = { dob: '1915-04-03', gender: 'male' } as const;
    expect(
      myKadMismatches(facts, { dob: '2015-04-03', gender: 'male' }),
    ).toEqual([]);
    expect(
      myKadMismatches(facts, { dob: '1915-03-04', gender: 'female' }),
    ).toEqual(['dob', 'gender']);
  });
});

describe('search', () => {
  const residents = [
    {
      name: 'Tan Ah Kow 陈亚九',
      room: 'A-10',
      ic_no: '410403-10-5123',
      ward: 'Ward 10',
      floor: '1',
      status: 'active',
    },
    {
      name: 'Sa’adiah binti Omar',
      room: 'B2',
      ic_no: '380912-02-5566',
      ward: 'Ward 9',
      floor: '2',
      status: 'inactive',
    },
  ];
  const rooms = filter =>
    filterResidents(residents, filter).map(({ room }) => room);

  test.each(['ah kow', 'KOW TAN', '亚九', 'a10', '4104031', '10-5123'])(
    'finds %s',
    search => {
      expect(rooms({ search })).toEqual(['A-10']);
    },
  );

  test('ignores apostrophes and combines with filters', () => {
    expect(rooms({ search: "sa'adiah" })).toEqual(['B2']);
    expect(rooms({ search: 'saadiah', status: 'active' })).toEqual([]);
    expect(rooms({ ward: 'Ward 9', floor: '2' })).toEqual(['B2']);
  });

  test('wards are listed in walking order', () => {
    expect(placesOf(residents, 'ward')).toEqual(['Ward 9', 'Ward 10']);
  });
});

describe('allergies', () => {
  test('left blank are not recorded', () => {
    expect(allergyState('')).toBe('not_recorded');
  });

  test.each([
    'NKDA',
    'n.k.d.a.',
    'Nil',
    'No known allergies',
    'No known drug allergy.',
    'Tiada',
    'Tiada alahan ubat',
    'Tiada alahan yang diketahui',
    'Tidak',
    '无',
    '无已知药物过敏',
    '无。',
    'ＮＫＤＡ',
  ])('"%s" states none', text => {
    expect(allergyState(text)).toBe('none_known');
  });

  test.each([
    'Penicillin',
    'NKDA, prawns',
    'NKDA?',
    'No aspirin',
    'None except latex',
    'Tiada alahan ubat. Udang',
    'Unknown',
    '无花果',
  ])('"%s" stays an alarm', text => {
    expect(allergyState(text)).toBe('allergic');
  });
});

test.each([
  ['Razak (son), 012-555 0141', ['tel:+60125550141']],
  ['Mei 0165550178 / 03-7955 1234', ['tel:+60165550178', 'tel:+60379551234']],
  ['012-555 0141, 011-2555 0142', ['tel:+60125550141', 'tel:+601125550142']],
  ['Anand in Singapore +65 9123 4567', ['tel:+6591234567']],
  ['Anak-012 555 0141 082-555 014', ['tel:+60125550141', 'tel:+6082555014']],
  ['+6012-555 0141 (WhatsApp 60125550141)', ['tel:+60125550141']],
  ['Office (04) 733 1234', ['tel:+6047331234']],
  ['Ravi, IC 600412-05-5123', []],
  ['Daughter, 14 Jalan SS 2/24, 47300 PJ', []],
])('the contact "%s" can be called on %j', (contact, uris) => {
  expect(numbersToCall(contact).map(({ uri }) => uri)).toEqual(uris);
});
