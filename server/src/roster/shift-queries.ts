import type { Shift } from '@santun/domain/roster';
import { addDays, dayOf, type Day } from '@santun/domain/time';
import { and, between, eq, gt, lte, notExists, type SQL } from 'drizzle-orm';
import { takeTurn } from '../platform/database/queries.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import { requests } from '../requests/requests.tables.ts';
import { shifts } from './roster.tables.ts';

export const isPublished = eq(shifts.published, true);

export function shiftsBetween(
  { db }: CentreScope,
  [from, to]: [Day, Day],
  ...conditions: (SQL | undefined)[]
): Promise<Shift[]> {
  return db
    .select()
    .from(shifts)
    .where(and(between(shifts.day, from, to), ...conditions))
    .orderBy(shifts.start, shifts.id);
}

/** Published, running now, and not given up for approved leave. */
export function isUnderWay({
  db,
  now,
  timezone,
}: CentreScope): SQL | undefined {
  const today = dayOf(now, timezone);
  const leaveThatDay = db
    .select({ id: requests.id })
    .from(requests)
    .where(
      and(
        eq(requests.requester, shifts.user_id),
        eq(requests.status, 'approved'),
        between(shifts.day, requests.leave_from, requests.leave_to),
      ),
    );
  return and(
    between(shifts.day, addDays(today, -1), today),
    isPublished,
    lte(shifts.start, now),
    gt(shifts.end, now),
    notExists(leaveThatDay),
  );
}

/**
 * Two writes that meet in an exclusion constraint can deadlock. Roster writes are
 * few and their constraint spans centres, so they all take turns.
 */
export function lockRoster(scope: CentreScope): Promise<void> {
  return takeTurn(scope, 'roster');
}
