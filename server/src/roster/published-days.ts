import type { Day } from '@santun/domain/time';
import { and, between, eq } from 'drizzle-orm';
import type { CentreScope } from '../platform/database/scope.ts';
import { shifts } from './roster.tables.ts';

/** The days, in order, on which a person starts a published shift at this centre. */
export async function publishedShiftDays(
  { db }: CentreScope,
  userId: string,
  from: Day,
  to: Day,
): Promise<Day[]> {
  const rows = await db
    .selectDistinct({ day: shifts.day })
    .from(shifts)
    .where(
      and(
        eq(shifts.user_id, userId),
        between(shifts.day, from, to),
        eq(shifts.published, true),
      ),
    )
    .orderBy(shifts.day);
  return rows.map(({ day }) => day);
}
