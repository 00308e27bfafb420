import { vacatedSince, type LeaveSpan } from '@santun/domain/leave';
import { weekAround } from '@santun/domain/roster';
import { mondayOf, type Day } from '@santun/domain/time';
import { sql } from 'drizzle-orm';
import { rowsOf } from '../platform/database/queries.ts';
import type { CentreScope } from '../platform/database/scope.ts';

/** For every week that the leave touches, and at every centre, since it excuses shifts at all of them. */
export async function rosteredDaysAround(
  scope: CentreScope,
  userId: string,
  { from, to }: LeaveSpan,
): Promise<Day[]> {
  const [first, last] = [mondayOf(from), weekAround(to)[1]];
  const since = vacatedSince(from, scope.now, scope.timezone);
  const rows = await rowsOf<{ day: Day }>(
    scope,
    sql`select day from rostered_days(${userId}, ${first}, ${last}, ${since})`,
  );
  return rows.map(({ day }) => day);
}
