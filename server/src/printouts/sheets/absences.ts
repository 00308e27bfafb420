import type { AbsenceEntry, ResidentAbsence } from '@santun/domain/residents';
import { sortBy } from 'es-toolkit';
import type { Table } from '../pdf/document.ts';
import type { Printing } from './printing.ts';
import { cell, listTable, small, strong } from './tables.ts';

export function absenceTables(
  p: Printing,
  absences: (ResidentAbsence & Partial<AbsenceEntry>)[],
): Table[] {
  return listTable({
    title: p.say('residents.away.title'),
    columns: [
      [p.say('residents.away.from'), 104],
      [p.say('residents.away.backAt'), 104],
      [p.say('residents.away.reason'), 0],
    ],
    rows: sortBy(absences, ['starts_at']).map(
      ({
        starts_at,
        ends_at,
        reason,
        note,
        reviewed_at,
        reviewer_name: name,
      }) => [
        cell(p.moment(starts_at)),
        cell(ends_at && p.moment(ends_at)),
        cell(
          strong(p.say(`residents.reasons.${reason ?? 'unstated'}`)),
          note,
          name &&
            reviewed_at &&
            small(
              p.say('residents.review.by', {
                name,
                when: p.moment(reviewed_at),
              }),
            ),
        ),
      ],
    ),
  });
}
