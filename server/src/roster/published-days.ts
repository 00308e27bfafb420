import type { Day } from '@santun/domain/time';
import { eq } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { CentreScope } from '../platform/database/scope.ts';
import { shifts } from './roster.tables.ts';
import { isPublished, shiftsBetween } from './shift-queries.ts';

/** The days, in order, on which a person starts a published shift at this centre. */
export async function publishedShiftDays(
  scope: CentreScope,
  userId: string,
  from: Day,
  to: Day,
): Promise<Day[]> {
  const own = await shiftsBetween(
    scope,
    [from, to],
    isPublished,
    eq(shifts.user_id, userId),
  );
  return uniq(own.map(({ day }) => day));
}
