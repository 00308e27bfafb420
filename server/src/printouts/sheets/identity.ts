import {
  ageOf,
  allergyState,
  byRoom,
  whereabouts,
  type Resident,
} from '@santun/domain/residents';
import { dotted } from '@santun/domain/text';
import { and, eq, type SQL } from 'drizzle-orm';
import { residents } from '../../residents/residents.tables.ts';
import type { Cell, Table } from '../pdf/document.ts';
import type { Printing } from './printing.ts';
import { careTargetTables } from './recent-care.ts';
import { cell, fact, factTable, oneLine, strong, tableOf } from './tables.ts';

const PHOTO_SIZE = 84;

export async function readResidents(
  { read }: Printing,
  ward: string | undefined,
  which: SQL | undefined,
): Promise<Resident[]> {
  const chosen = await read(({ db }) =>
    db
      .select()
      .from(residents)
      .where(and(which, ward ? eq(residents.ward, ward) : undefined)),
  );
  return byRoom(chosen);
}

export function birthOf(p: Printing, resident: Resident): string {
  const count = ageOf(resident, p.today, p.timezone);
  return dotted(p.day(resident.dob), p.say('residents.age', { count }));
}

export function statusOf(p: Printing, resident: Resident): string {
  const { status, left_reason, left_at, away_reason, away_since } = resident;
  if (left_at)
    return dotted(
      p.say(`residents.reasons.${left_reason ?? 'unstated'}`),
      p.moment(left_at),
    );
  return away_reason && away_since
    ? dotted(
        p.say(`residents.away.states.${away_reason}`),
        p.moment(away_since),
      )
    : p.say(`residents.statuses.${status}`);
}

export const orNotRecorded = (p: Printing, text?: string | null): string =>
  text || p.say('common.notRecorded');

export function nameCell(p: Printing, resident: Resident, size: number): Cell {
  return cell(
    strong(oneLine(resident.name), size),
    dotted(
      resident.ic_no,
      p.say('printouts.born', { day: p.day(resident.dob) }),
      oneLine(whereabouts(resident, p)),
    ),
  );
}

/** An allergy is white on black, so that no glance takes it for "none known". */
function allergyFact(p: Printing, allergies: string, size?: number): Cell {
  const box = fact(
    p.say('residents.allergies'),
    strong(orNotRecorded(p, allergies), size),
  );
  return allergyState(allergies) === 'allergic'
    ? { ...box, fill: 'dark' }
    : box;
}

export function allergyCell(p: Printing, { allergies }: Resident): Cell {
  return allergyFact(p, oneLine(allergies));
}

/** For the top of a list of medicines, where a drug's name on a line of its own would read as one of them. */
export function allergyLine(p: Printing, { allergies }: Resident): Cell {
  const named = orNotRecorded(p, oneLine(allergies));
  return cell(strong(p.labelled(p.say('residents.allergies'), named)));
}

export function identityStrip(p: Printing, resident: Resident): Table {
  return tableOf('boxed', [0], [[nameCell(p, resident, 12)]]);
}

/** What must be seen first: the allergies and the resuscitation wishes. */
function warnings(p: Printing, resident: Resident): Table {
  const { allergies, resuscitation, resuscitation_note } = resident;
  const wish =
    resuscitation && p.say(`residents.medical.wishes.${resuscitation}`);
  const wishes = fact(
    p.say('residents.medical.resuscitation'),
    strong(orNotRecorded(p, wish), 12),
    resuscitation_note,
  );
  return tableOf(
    'boxed',
    [0, 0],
    [
      [
        allergyFact(p, allergies, 12),
        resuscitation === 'do_not_attempt'
          ? { ...wishes, fill: 'dark' }
          : wishes,
      ],
    ],
  );
}

export async function profileTables(
  p: Printing,
  resident: Resident,
): Promise<Table[]> {
  const { photo_id, gender, care_status, admitted_on } = resident;
  const photo =
    photo_id && (await p.read(scope => p.sources.files.read(scope, photo_id)));
  const contact = fact(
    p.say('residents.emergencyContact'),
    strong(orNotRecorded(p, resident.emergency_contact), 9.5),
  );
  const rows = [
    [
      fact(p.say('residents.dob'), birthOf(p, resident)),
      fact(p.say('residents.gender'), p.say(`residents.genders.${gender}`)),
      fact(p.say('residents.icNo'), resident.ic_no),
    ],
    [
      fact(
        p.say('residents.admittedOn'),
        orNotRecorded(p, admitted_on && p.day(admitted_on)),
      ),
      fact(
        p.say('residents.careStatus'),
        p.say(`residents.careStatuses.${care_status}`),
      ),
      fact(p.say('residents.status'), statusOf(p, resident)),
    ],
    [{ ...contact, span: 3 }],
  ];
  const lead = photo
    ? cell({ photo: photo.content, height: PHOTO_SIZE })
    : undefined;
  return [
    warnings(p, resident),
    {
      look: 'ruled',
      widths: [...(lead ? [PHOTO_SIZE + 12] : []), 0, 0, 0],
      bands: [{ lead, rows }],
    },
    factTable(p.say('residents.medical.diagnoses'), 1, [
      cell({ text: orNotRecorded(p, resident.diagnoses), size: 9.5 }),
    ]),
    ...(await careTargetTables(p, resident)),
  ];
}
