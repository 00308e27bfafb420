import { actionsTaken, incidentFacts } from '@santun/domain/incidents';
import type { Resident } from '@santun/domain/residents';
import { dotted } from '@santun/domain/text';
import { addHours } from '@santun/domain/time';
import { and, eq, gte, not } from 'drizzle-orm';
import { careEntries } from '../../daily-care/daily-care.tables.ts';
import { careOf, readCareEntries } from '../../daily-care/read-entries.ts';
import { incidents } from '../../incidents/incidents.tables.ts';
import { readIncidents } from '../../incidents/read-incidents.ts';
import { readResident } from '../../residents/resident-rows.ts';
import type { Table } from '../pdf/document.ts';
import { currentMedicines } from './current-medicines.ts';
import { describeEntry } from './daily-care.ts';
import { identityStrip, profileTables } from './identity.ts';
import type { Printing, Sheet } from './printing.ts';
import { lastIntake } from './recent-care.ts';
import { blanks, cell, listTable, small, strong } from './tables.ts';
import { assessmentOf, describeReading } from './vitals.ts';

const INCIDENT_DAYS = 30;

async function latestVitals(p: Printing, { id }: Resident): Promise<Table[]> {
  const { items } = await p.read(scope => p.sources.readings.latest(scope, id));
  const isWeight = and(eq(careEntries.kind, 'weight'), not(careEntries.struck));
  const weights = await p.read(scope =>
    readCareEntries(scope, and(careOf([id]), isWeight), 1),
  );
  return listTable({
    title: p.say('printouts.transfer.vitals'),
    columns: [
      [p.say('printouts.when'), 104],
      [p.say('printouts.record'), 0],
      [p.say('printouts.assessment'), 110],
    ],
    rows: [
      ...items.map(reading => [
        cell(p.moment(reading.taken_at)),
        cell(describeReading(p, reading)),
        assessmentOf(p, reading),
      ]),
      ...weights.map(entry => [
        cell(p.moment(entry.occurred_at)),
        cell(describeEntry(p, entry)),
        cell(),
      ]),
    ],
    empty: p.say('common.notRecorded'),
  });
}

async function recentIncidents(
  p: Printing,
  { id }: Resident,
): Promise<Table[]> {
  const recent = await p.read(scope =>
    readIncidents(
      scope,
      and(
        eq(incidents.resident_id, id),
        gte(incidents.occurred_at, addHours(p.now, -24 * INCIDENT_DAYS)),
        not(incidents.struck),
      ),
    ),
  );
  return listTable({
    title: p.say('printouts.transfer.incidents', { days: INCIDENT_DAYS }),
    columns: [
      [p.say('printouts.when'), 104],
      [p.say('incidents.fields.kind'), 0],
    ],
    rows: recent.map(incident => [
      cell(p.moment(incident.occurred_at)),
      cell(
        strong(
          dotted(
            p.say(`incidents.kinds.${incident.kind}`),
            ...incidentFacts(incident).map(p.tell),
          ),
        ),
        incident.description,
        small(actionsTaken(incident, p)),
        // What followed, such as drowsiness, is often the reason for the transfer.
        ...incident.entries.map(
          ({ kind, acted_at, body }) =>
            kind === 'follow_up' &&
            body &&
            p.labelled(p.moment(acted_at), body),
        ),
      ),
    ]),
    empty: p.say('printouts.nothingRecorded'),
  });
}

export const transferSheet: Sheet = async (p, { resident_id = '' }) => {
  const resident = await p.read(scope => readResident(scope, resident_id));
  const tables = [
    ...(await profileTables(p, resident)),
    blanks(
      [
        p.say('printouts.transfer.reason'),
        p.say('printouts.transfer.handedOver'),
      ],
      46,
    ),
    ...(await latestVitals(p, resident)),
    ...(await recentIncidents(p, resident)),
    ...(await currentMedicines(p, resident)),
    ...(await lastIntake(p, resident)),
  ];
  const title = p.say('printouts.kinds.transfer_sheet');
  return {
    about: { resident_id },
    parts: [{ title, header: [identityStrip(p, resident)], tables }],
  };
};
