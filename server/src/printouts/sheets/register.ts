import {
  allergyState,
  RESIDENT_STATUSES,
  whereabouts,
  type Resident,
} from '@santun/domain/residents';
import { dotted } from '@santun/domain/text';
import { ne } from 'drizzle-orm';
import { residents } from '../../residents/residents.tables.ts';
import type { Cell } from '../pdf/document.ts';
import { birthOf, orNotRecorded, readResidents, statusOf } from './identity.ts';
import type { Printing, Sheet } from './printing.ts';
import { cell, listTable, small, strong, tableOf } from './tables.ts';

function rowOf(p: Printing, resident: Resident, index: number): Cell[] {
  const { name, ic_no, gender, floor, care_status, admitted_on } = resident;
  const isElsewhere = Boolean(resident.away_reason ?? resident.left_at);
  return [
    cell(small(String(index + 1))),
    cell(strong(name), ic_no),
    cell(birthOf(p, resident), p.say(`residents.genders.${gender}`)),
    cell(
      whereabouts(resident, p),
      floor && small(p.say('residents.floorNamed', { floor })),
    ),
    cell(orNotRecorded(p, admitted_on && p.day(admitted_on))),
    cell(
      { text: statusOf(p, resident), bold: isElsewhere },
      small(p.say(`residents.careStatuses.${care_status}`)),
    ),
    cell({
      text: orNotRecorded(p, resident.allergies),
      bold: allergyState(resident.allergies) === 'allergic',
    }),
    cell(orNotRecorded(p, resident.emergency_contact)),
  ];
}

function headcount(p: Printing, listed: Resident[]): string {
  const counts = [...RESIDENT_STATUSES, 'away' as const].map(wanted => {
    const { length } = listed.filter(
      ({ status, away_reason }) => (away_reason ? 'away' : status) === wanted,
    );
    return (
      length > 0 &&
      p.labelled(p.say(`residents.statuses.${wanted}`), String(length))
    );
  });
  return dotted(p.say('residents.count', { count: listed.length }), ...counts);
}

export const register: Sheet = async (p, { ward, with_former }) => {
  const listed = await readResidents(
    p,
    ward,
    with_former ? undefined : ne(residents.status, 'inactive'),
  );
  const tables = RESIDENT_STATUSES.flatMap(status =>
    listTable({
      title: p.say(`printouts.register.${status}`),
      columns: [
        ['', 28],
        [p.say('residents.resident'), 0],
        [p.say('residents.dob'), 112],
        [p.say('printouts.register.place'), 92],
        [p.say('residents.admittedOn'), 76],
        [p.say('residents.status'), 98],
        [p.say('residents.allergies'), 92],
        [p.say('residents.emergencyContact'), 128],
      ],
      rows: listed
        .filter(resident => resident.status === status)
        .map((resident, index) => rowOf(p, resident, index)),
    }),
  );
  const title = dotted(p.say('printouts.kinds.register'), ward, p.day(p.today));
  const header = [tableOf('plain', [0], [[cell(headcount(p, listed))]])];
  return {
    about: { ward, with_former },
    parts: [{ isLandscape: true, title, header, tables }],
  };
};
