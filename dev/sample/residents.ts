import {
  readMyKad,
  type CareStatus,
  type MyKadFacts,
  type NewResident,
  type Resident,
} from '@santun/domain/residents';
import { addDays } from '@santun/domain/time';
import { ResidentsService } from '@santun/server/residents/residents.service';
import { HISTORY_DAYS, type SampleHome } from './home.ts';
import { addTimeAway, completeProfile } from './profiles.ts';

/** A place is a ward's letter and a room, or a homecare client's address. */
type Entry = [
  name: string,
  myKad: string,
  place: string,
  care: CareStatus,
  allergies: string,
  contact: string,
];

const SELANGOR: Entry[] = [
  [
    'Hajah Aminah binti Abdullah',
    '410403-10-5124',
    'A101',
    'assisted',
    'Penicillin (rash)',
    'Razak bin Omar (son), 012-555 0141',
  ],
  [
    'Tan Ah Kow 陈亚九',
    '380912-10-5337',
    'A102',
    'high_dependency',
    'NKDA',
    'Tan Li Hua (daughter), 016-555 0178',
  ],
  [
    'Muthusamy a/l Veerappan',
    '440126-08-5271',
    'A103',
    'assisted',
    'Aspirin, udang',
    'Anand Muthusamy (son), 019-555 0112',
  ],
  [
    'Lee Siew Mooi 李秀梅',
    '360718-14-5082',
    'A104',
    'palliative',
    'Codeine',
    'Chong Kah Wai (nephew), 012-555 0163',
  ],
  [
    'Ismail bin Kassim',
    '470305-10-5519',
    'A105',
    'independent',
    'Tiada alahan ubat',
    'Noraini binti Ismail (daughter), 013-555 0127',
  ],
  [
    'Saraswathy a/p Ramasamy',
    '421130-05-5246',
    'A106',
    'assisted',
    '',
    'Priya Ganesan (granddaughter), 017-555 0190',
  ],
  [
    'Wong Kim Fatt 黄金发',
    '400222-08-5413',
    'B201',
    'assisted',
    'Sulfa drugs',
    'Wong Mei Kuen (daughter), 012-555 0104',
  ],
  [
    'Tengku Zaharah binti Tengku Abdul Rahman',
    '390614-03-5098',
    'B202',
    'high_dependency',
    'NKDA',
    'Tengku Iskandar (son), 019-555 0155',
  ],
  [
    'Gurdial Singh a/l Bachan Singh',
    '450809-08-5605',
    'B203',
    'independent',
    'No known allergies',
    'Harjit Kaur (wife), 016-555 0139',
  ],
  [
    'Mary Fernandez',
    '430501-04-5160',
    'B204',
    'assisted',
    'Ponstan (swollen eyes)',
    'Joseph Fernandez (son), 012-555 0186',
  ],
  [
    'Salmah binti Daud',
    '490117-10-5702',
    '14, Jalan SS 2/24, Petaling Jaya',
    'assisted',
    'Tiada',
    'Hanim binti Jaafar (daughter), 013-555 0172',
  ],
  [
    'Chin Yoke Lan 陈玉兰',
    '461023-14-5318',
    '8, Jalan USJ 4/6, Subang Jaya',
    'independent',
    '',
    'Kelvin Yap (son), 017-555 0118',
  ],
];

const KEDAH: Entry[] = [
  [
    'Haji Osman bin Lebai Mat',
    '390208-02-5143',
    'A1',
    'assisted',
    'Tiada alahan',
    'Shukri bin Osman (son), 019-555 0221',
  ],
  [
    'Che Puteh binti Hamid',
    '420719-02-5286',
    'A2',
    'high_dependency',
    'Alah Bactrim',
    'Rohani binti Said (daughter), 013-555 0248',
  ],
  [
    'Teoh Beng Hock 张明福',
    '410927-07-5031',
    'A3',
    'assisted',
    'Allopurinol',
    'Teoh Ai Ling (daughter), 012-555 0235',
  ],
  [
    'Letchumi a/p Perumal',
    '450312-02-5474',
    'A4',
    'independent',
    'NKDA',
    'Ravi Chandran (son), 016-555 0262',
  ],
  [
    'Eh Chuan a/l Din Keaw',
    '430630-02-5357',
    'A5',
    'assisted',
    '',
    'Malee a/p Eh Chuan (daughter), 017-555 0209',
  ],
  [
    'Mariam binti Long',
    '481104-09-5020',
    'Lot 212, Kampung Alor Mengkudu, Alor Setar',
    'assisted',
    'Ketam, udang',
    'Fauzi bin Ahmad (son), 019-555 0277',
  ],
];

const DISCHARGED: Entry = [
  'Rokiah binti Salleh',
  '500821-10-5446',
  'A107',
  'independent',
  'NKDA',
  'Azman bin Idris (son), 012-555 0197',
];

function placeOf(
  place: string,
): Pick<NewResident, 'status' | 'ward' | 'floor' | 'room' | 'address'> {
  const [, ward, room] = /^([A-Z])(\d+)$/.exec(place) ?? [];
  return room
    ? {
        status: 'active',
        ward: `Ward ${ward}`,
        floor: room.slice(0, -2) || 'G',
        room,
      }
    : { status: 'homecare', address: place };
}

async function admit(
  home: SampleHome,
  entry: Entry,
  overrides?: Partial<NewResident>,
): Promise<Resident> {
  const [name, ic_no, place, care_status, allergies, emergency_contact] = entry;
  const admin = await home.as(
    home.first('admin'),
    home.at(HISTORY_DAYS + 1, '10:00'),
  );
  return home.app.get(ResidentsService).create(admin, {
    name,
    ic_no,
    care_status,
    allergies,
    emergency_contact,
    ...placeOf(place),
    ...(readMyKad(ic_no, home.today) as MyKadFacts),
    ...overrides,
  });
}

export function admitFirstResident(home: SampleHome): Promise<Resident> {
  return admit(home, SELANGOR[0] as Entry);
}

export async function addResidents(home: SampleHome): Promise<void> {
  const entries = home.centre.state === 'SGR' ? SELANGOR : KEDAH;
  for (const [index, entry] of entries.entries()) {
    const admitted_on = addDays(
      home.today,
      -home.chance.between(HISTORY_DAYS + 1, index % 3 === 0 ? 900 : 150),
    );
    const resident = await admit(home, entry, { admitted_on });
    home.residents.push(await completeProfile(home, resident, index));
  }
  // She left before the month of history, so the other areas do not know of her.
  if (entries === SELANGOR)
    await admit(home, DISCHARGED, {
      admitted_on: addDays(home.today, -95),
      status: 'inactive',
      left_reason: 'discharged',
    });
  await addTimeAway(home);
}
