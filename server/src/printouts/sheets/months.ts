import { periodOf, type Period } from '@santun/domain/medication';
import {
  dayOf,
  monthStart,
  startOfDay,
  type Day,
  type Instant,
} from '@santun/domain/time';
import { min, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Printing } from './printing.ts';

export interface Month extends Period {
  firstDay: Day;
}

export function monthOf(day: Day, timezone: string): Month {
  const [firstDay, next] = [monthStart(day), monthStart(day, 1)];
  return {
    ...periodOf(
      startOfDay(firstDay, timezone),
      startOfDay(next, timezone),
      timezone,
    ),
    firstDay,
  };
}

/** Every month from that of the earliest of these rows to the present one. */
export async function monthsSinceFirst(
  { read, today, timezone }: Printing,
  time: AnyPgColumn<{ data: Instant }>,
  which: SQL | undefined,
): Promise<Month[]> {
  const [first] = await read(({ db }) =>
    db
      .select({ at: min(time) })
      .from(time.table)
      .where(which),
  );
  if (!first?.at) return [];
  const months: Month[] = [];
  const start = monthStart(dayOf(first.at, timezone));
  for (let day = start; day <= today; day = monthStart(day, 1))
    months.push(monthOf(day, timezone));
  return months;
}
