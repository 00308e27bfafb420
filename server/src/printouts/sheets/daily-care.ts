import {
  describeCare,
  describeFluids,
  fluidTotals,
  type CareContent,
  type CareEntry,
} from '@santun/domain/daily-care';
import type { Resident } from '@santun/domain/residents';
import { dotted } from '@santun/domain/text';
import { dayOf, type Day } from '@santun/domain/time';
import { groupBy } from 'es-toolkit';
import { careEntries } from '../../daily-care/daily-care.tables.ts';
import {
  careOf,
  readCareEntries,
  thoseCounted,
} from '../../daily-care/read-entries.ts';
import type { Band, Table } from '../pdf/document.ts';
import { withHistory } from './history.ts';
import { monthsSinceFirst } from './months.ts';
import type { Printing } from './printing.ts';
import { cell, heading, small, strong } from './tables.ts';

export function describeEntry(p: Printing, entry: CareContent): string {
  return dotted(...describeCare(entry).map(p.tell), entry.remark);
}

function dayBand(
  p: Printing,
  day: Day,
  newestFirst: CareEntry[],
  counted: Set<CareEntry>,
): Band {
  const fluids = fluidTotals(newestFirst.filter(one => counted.has(one)));
  return {
    lead: cell(
      strong(p.day(day)),
      ...describeFluids(fluids).map(total => small(p.tell(total))),
    ),
    rows: newestFirst
      .toReversed()
      .map(entry => [
        cell(p.time(entry.occurred_at)),
        cell(
          ...withHistory<CareContent>(p, entry, said =>
            dotted(
              said.occurred_at !== entry.occurred_at &&
                p.moment(said.occurred_at),
              describeEntry(p, said),
            ),
          ),
          !entry.struck &&
            !counted.has(entry) &&
            strong(p.say('dailyCare.replaced'), 7.5),
        ),
        cell(entry.author_name),
      ]),
  };
}

export async function dailyCareHistory(
  p: Printing,
  { id }: Resident,
): Promise<Table[]> {
  const months = await monthsSinceFirst(
    p,
    careEntries.occurred_at,
    careOf([id]),
  );
  const bands: Band[] = [];
  for (const month of months) {
    const entries = await p.read(scope =>
      readCareEntries(scope, careOf([id], month)),
    );
    const counted = new Set(
      await p.read(scope => thoseCounted(scope, entries)),
    );
    const byDay = groupBy(entries, entry =>
      dayOf(entry.occurred_at, p.timezone),
    );
    for (const day of month.days)
      if (byDay[day]) bands.push(dayBand(p, day, byDay[day], counted));
  }
  const head = (['day', 'time', 'record', 'by'] as const).map(column =>
    heading(p.say(`printouts.${column}`)),
  );
  return bands.length > 0
    ? [{ look: 'ruled', widths: [104, 40, 0, 140], head: [head], bands }]
    : [];
}
