import { STATES, type StateCode } from '../centres/index.ts';
import type { Day } from '../time/index.ts';
import { yearOf, type Holiday } from './calendar.ts';

const EVERYWHERE = STATES.join(' ');
const MAY_MOVE = true;

// The Cabinet Division's table, from third-party transcriptions. It has no
// replacement days and no holidays declared at short notice.
const PUBLISHED: [date: Day, name: string, states: string, mayMove?: true][] = [
  ['2027-01-01', 'Tahun Baharu', 'KUL LBN MLK NSN PHG PJY PNG PRK SBH SGR SWK'],
  ['2027-01-06', 'Israk dan Mikraj', 'KDH NSN PLS TRG'],
  [
    '2027-01-14',
    'Hari Keputeraan Yang di-Pertuan Besar Negeri Sembilan',
    'NSN',
  ],
  ['2027-01-22', 'Thaipusam', 'JHR KUL NSN PJY PNG PRK SGR'],
  ['2027-02-01', 'Hari Wilayah Persekutuan', 'KUL LBN PJY'],
  ['2027-02-06', 'Tahun Baharu Cina', EVERYWHERE],
  ['2027-02-07', 'Tahun Baharu Cina (Hari Kedua)', EVERYWHERE],
  ['2027-02-08', 'Awal Ramadan', 'JHR KDH', MAY_MOVE],
  ['2027-02-20', 'Hari Pengisytiharan Tarikh Kemerdekaan', 'MLK'],
  ['2027-02-24', 'Nuzul Al-Quran', 'KTN KUL LBN PHG PJY PLS PNG PRK SGR TRG'],
  ['2027-03-04', 'Ulang Tahun Pertabalan Sultan Terengganu', 'TRG'],
  ['2027-03-10', 'Hari Raya Puasa', EVERYWHERE, MAY_MOVE],
  ['2027-03-11', 'Hari Raya Puasa (Hari Kedua)', EVERYWHERE, MAY_MOVE],
  ['2027-03-12', 'Hari Raya Puasa (Hari Ketiga)', 'MLK'],
  ['2027-03-23', 'Hari Keputeraan Sultan Johor', 'JHR'],
  ['2027-03-26', 'Good Friday', 'SBH SWK'],
  ['2027-03-30', 'Hari Jadi Yang di-Pertua Negeri Sabah', 'SBH'],
  ['2027-04-26', 'Hari Keputeraan Sultan Terengganu', 'TRG'],
  ['2027-05-01', 'Hari Pekerja', EVERYWHERE],
  ['2027-05-16', 'Hari Arafah', 'KTN TRG'],
  ['2027-05-17', 'Hari Raya Qurban', EVERYWHERE, MAY_MOVE],
  ['2027-05-17', 'Hari Keputeraan Raja Perlis', 'PLS'],
  ['2027-05-18', 'Hari Raya Qurban (Hari Kedua)', 'KDH KTN PLS TRG', MAY_MOVE],
  ['2027-05-20', 'Hari Wesak', EVERYWHERE],
  ['2027-05-22', 'Hari Hol Almarhum Sultan Ahmad Shah', 'PHG'],
  ['2027-05-30', 'Pesta Kaamatan', 'LBN SBH'],
  ['2027-05-31', 'Pesta Kaamatan', 'LBN SBH'],
  ['2027-06-01', 'Hari Gawai Dayak', 'SWK'],
  ['2027-06-02', 'Hari Gawai Dayak', 'SWK'],
  ['2027-06-06', 'Awal Muharam', EVERYWHERE],
  ['2027-06-07', 'Hari Keputeraan Yang di-Pertuan Agong', EVERYWHERE],
  ['2027-06-20', 'Hari Keputeraan Sultan Kedah', 'KDH'],
  ['2027-07-07', 'Ulang Tahun Perisytiharan Tapak Warisan Dunia', 'PNG'],
  ['2027-07-10', 'Hari Jadi Yang di-Pertua Negeri Pulau Pinang', 'PNG'],
  ['2027-07-11', 'Hari Hol Almarhum Sultan Iskandar', 'JHR'],
  ['2027-07-22', 'Hari Kemerdekaan Sarawak', 'SWK'],
  ['2027-07-30', 'Hari Keputeraan Sultan Pahang', 'PHG'],
  ['2027-08-15', 'Maulidur Rasul', EVERYWHERE],
  ['2027-08-24', 'Hari Jadi Yang di-Pertua Negeri Melaka', 'MLK'],
  ['2027-08-31', 'Hari Kebangsaan', EVERYWHERE],
  ['2027-09-16', 'Hari Malaysia', EVERYWHERE],
  ['2027-09-29', 'Hari Keputeraan Sultan Kelantan', 'KTN'],
  ['2027-09-30', 'Hari Keputeraan Sultan Kelantan', 'KTN'],
  ['2027-10-09', 'Hari Jadi Yang di-Pertua Negeri Sarawak', 'SWK'],
  [
    '2027-10-28',
    'Deepavali',
    'JHR KDH KTN KUL LBN MLK NSN PHG PJY PLS PNG PRK SBH SGR TRG',
    MAY_MOVE,
  ],
  ['2027-11-05', 'Hari Keputeraan Sultan Perak', 'PRK'],
  ['2027-12-11', 'Hari Keputeraan Sultan Selangor', 'SGR'],
  ['2027-12-24', 'Christmas Eve', 'SBH'],
  ['2027-12-25', 'Hari Krismas', EVERYWHERE],
  ['2027-12-26', 'Israk dan Mikraj', 'KDH NSN PLS TRG'],
];

/** What a centre starts with, until an admin has confirmed its own list for the year. */
export function publishedHolidays(state: StateCode, year: number): Holiday[] {
  return PUBLISHED.filter(
    ([date, , states]) => yearOf(date) === year && states.includes(state),
  ).map(([date, name, , may_move = false]) => ({ date, name, may_move }));
}
