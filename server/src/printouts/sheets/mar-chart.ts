import {
  chartEntries,
  inMarOrder,
  type Chart,
  type MarEntry,
} from '@santun/domain/medication';
import { MOST_CHARTS } from '@santun/domain/printouts';
import type { Resident } from '@santun/domain/residents';
import { dotted, message } from '@santun/domain/text';
import { monthEnd } from '@santun/domain/time';
import {
  and,
  between,
  eq,
  gte,
  isNull,
  lt,
  lte,
  ne,
  or,
  sql,
} from 'drizzle-orm';
import {
  doseRecords,
  medications,
} from '../../medication/medication.tables.ts';
import { lastsUntil, readChart } from '../../medication/read-chart.ts';
import type { CentreScope } from '../../platform/database/scope.ts';
import { invalid } from '../../platform/http/problem.ts';
import { readResident } from '../../residents/resident-rows.ts';
import { residents } from '../../residents/residents.tables.ts';
import type { Part } from '../pdf/document.ts';
import { absenceTables } from './absences.ts';
import { allergyCell, nameCell, readResidents } from './identity.ts';
import { marGrid } from './mar-grid.ts';
import { codeKey, initialsFor, signatureKey } from './mar-key.ts';
import { doseNotes, needsNote } from './mar-notes.ts';
import { monthOf, type Month } from './months.ts';
import { orderChanges, readStops } from './orders.ts';
import { inSteps, type Printing, type Sheet } from './printing.ts';
import { tableOf } from './tables.ts';

/** One resident's month. */
interface MonthChart extends Chart {
  month: Month;
  /** Earliest first. */
  entries: MarEntry[];
}

function readOrders(
  scope: CentreScope,
  residentId: string,
  month: Month,
): Promise<Chart> {
  // A dose can be reported after its order has ended.
  const hasRecords = sql`exists (select from ${doseRecords} where ${and(
    eq(doseRecords.medication_id, medications.id),
    between(doseRecords.day, month.firstDay, monthEnd(month.firstDay)),
  )})`;
  const isOfMonth = and(
    lastsUntil(month.firstDay),
    lt(medications.created_at, month.until),
  );
  return readChart(scope, month, {
    residentId,
    only: or(isOfMonth, hasRecords),
  });
}

export async function readMonth(
  p: Printing,
  { id }: Resident,
  month: Month,
): Promise<MonthChart> {
  const chart = await p.read(scope => readOrders(scope, id, month));
  return {
    ...chart,
    month,
    entries: inMarOrder(chartEntries(chart, month, p)),
  };
}

export async function chartPart(
  p: Printing,
  resident: Resident,
  chart: MonthChart,
): Promise<Part> {
  const { month, entries, orders, absences } = chart;
  const stops = await p.read(scope => readStops(scope, resident.id));
  const records = entries.flatMap(entry => entry.records);
  const initials = initialsFor(records);
  const noted = entries.filter(entry => !entry.as_needed && needsNote(entry));
  const asNeeded = entries.filter(entry => entry.as_needed);
  const identity = [nameCell(p, resident, 12), allergyCell(p, resident)];
  return {
    isLandscape: true,
    title: dotted(
      p.say('printouts.mar.title'),
      p.day(month.firstDay, 'monthYear'),
    ),
    header: [tableOf('boxed', [0, 0], [identity]), codeKey(p)],
    tables: [
      marGrid(p, chart, { initials, noted }),
      ...signatureKey(p, records, initials),
      ...doseNotes(p, p.say('printouts.mar.notes'), noted),
      ...doseNotes(p, p.say('medication.asNeeded.given'), asNeeded),
      ...orderChanges(p, orders, stops, month),
      ...absenceTables(
        p,
        absences.filter(({ starts_at }) => starts_at < month.until),
      ),
    ],
  };
}

/** Whoever was in the centre's care at some time in the month, even if they have left since. */
async function residentsOf(
  p: Printing,
  ward: string | undefined,
  month: Month,
): Promise<Resident[]> {
  const { id, status, left_at, admitted_on } = residents;
  const hadOrders = sql`exists (select from ${medications} where ${and(
    eq(medications.resident_id, id),
    lt(medications.created_at, month.until),
  )})`;
  const chosen = await readResidents(
    p,
    ward,
    and(
      or(
        isNull(admitted_on),
        lte(admitted_on, monthEnd(month.firstDay)),
        hadOrders,
      ),
      or(ne(status, 'inactive'), gte(left_at, month.from)),
    ),
  );
  if (chosen.length === 0) throw invalid({ '': message('printouts.nobody') });
  if (chosen.length > MOST_CHARTS)
    throw invalid({ '': message('printouts.tooMany', { max: MOST_CHARTS }) });
  return chosen;
}

export const marChart: Sheet = async (p, { resident_id, ward, date }) => {
  const month = monthOf(date ?? p.today, p.timezone);
  const chosen = resident_id
    ? [await p.read(scope => readResident(scope, resident_id))]
    : await residentsOf(p, ward, month);
  return {
    about: {
      ...(resident_id ? { resident_id } : { ward }),
      date: month.firstDay,
    },
    parts: await inSteps(p, chosen, async resident =>
      chartPart(p, resident, await readMonth(p, resident, month)),
    ),
  };
};
