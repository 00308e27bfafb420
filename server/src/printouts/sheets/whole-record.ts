import type { Resident } from '@santun/domain/residents';
import type { MessageKey } from '@santun/domain/text';
import { eq } from 'drizzle-orm';
import { incidents } from '../../incidents/incidents.tables.ts';
import { readIncidents } from '../../incidents/read-incidents.ts';
import { medications } from '../../medication/medication.tables.ts';
import { readResident } from '../../residents/resident-rows.ts';
import type { Part, Table } from '../pdf/document.ts';
import { absenceTables } from './absences.ts';
import { carePlanHistory } from './care-plans.ts';
import { drugRegisters } from './controlled-drugs.ts';
import { currentMedicines } from './current-medicines.ts';
import { dailyCareHistory } from './daily-care.ts';
import { identityStrip, profileTables } from './identity.ts';
import { incidentPart } from './incident-report.ts';
import { chartPart, readMonth } from './mar-chart.ts';
import { monthsSinceFirst } from './months.ts';
import { noteHistory } from './notes.ts';
import { inSteps, readHistory, type Printing, type Sheet } from './printing.ts';
import { profileChanges } from './profile-changes.ts';
import { fact, factTable } from './tables.ts';
import { vitalsHistory } from './vitals.ts';

type Reader<Item> = (p: Printing, resident: Resident) => Promise<Item[]>;

interface Section {
  name: MessageKey;
  /** None, when nothing is recorded. */
  parts: Reader<Part>;
}

const incidentParts: Reader<Part> = async (p, resident) => {
  const newestFirst = await p.read(scope =>
    readIncidents(scope, eq(incidents.resident_id, resident.id)),
  );
  const parts: Part[] = [];
  for (const incident of newestFirst.reverse())
    parts.push(await incidentPart(p, incident, [identityStrip(p, resident)]));
  return parts;
};

const chartParts: Reader<Part> = async (p, resident) => {
  const months = await monthsSinceFirst(
    p,
    medications.created_at,
    eq(medications.resident_id, resident.id),
  );
  const parts: Part[] = [];
  for (const month of months) {
    const chart = await readMonth(p, resident, month);
    const hadLeft = resident.left_at && resident.left_at < month.from;
    if ((hadLeft ? chart.entries : chart.orders).length > 0)
      parts.push(await chartPart(p, resident, chart));
  }
  return parts;
};

const sectionOf = (name: MessageKey, read: Reader<Table>): Section => ({
  name,
  async parts(p, resident) {
    const tables = await read(p, resident);
    const header = [identityStrip(p, resident)];
    return tables.length > 0 ? [{ title: p.say(name), header, tables }] : [];
  },
});

const SECTIONS: Section[] = [
  sectionOf('residents.tabs.plan', carePlanHistory),
  sectionOf('residents.tabs.notes', noteHistory),
  sectionOf('residents.tabs.vitals', vitalsHistory),
  sectionOf('residents.tabs.care', dailyCareHistory),
  { name: 'residents.tabs.incidents', parts: incidentParts },
  sectionOf('controlledDrugs.title', drugRegisters),
  { name: 'printouts.mar.title', parts: chartParts },
];

export const wholeRecord: Sheet = async (p, { resident_id = '' }) => {
  const resident = await p.read(scope => readResident(scope, resident_id));
  const absences = await readHistory(p, (scope, query) =>
    p.sources.absences.history(scope, resident_id, query),
  );
  const sections = await inSteps(p, SECTIONS, async ({ name, parts }) => ({
    name: p.say(name),
    parts: await parts(p, resident),
  }));
  const namesOf = (hasRecords: boolean): string =>
    p.list(
      sections
        .filter(({ parts }) => parts.length > 0 === hasRecords)
        .map(({ name }) => name),
    );
  const contents = factTable(p.say('printouts.contents'), 2, [
    namesOf(true) && fact(p.say('printouts.follows'), namesOf(true)),
    namesOf(false) && fact(p.say('printouts.nothingRecorded'), namesOf(false)),
  ]);
  const front: Part = {
    title: p.say('printouts.kinds.whole_record'),
    header: [identityStrip(p, resident)],
    tables: [
      ...(await profileTables(p, resident)),
      contents,
      ...absenceTables(p, absences),
      ...(await currentMedicines(p, resident)),
      ...(await profileChanges(p, resident)),
    ],
  };
  return {
    about: { resident_id },
    parts: [front, ...sections.flatMap(({ parts }) => parts)],
  };
};
