import type { Shift } from '@santun/domain/roster';
import { addDays, dayOf, type Day } from '@santun/domain/time';
import {
  and,
  between,
  eq,
  gt,
  lte,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import { takeTurn } from '../platform/database/queries.ts';
import type { CentreScope } from '../platform/database/scope.ts';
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

/** For shifts from a day on: published, and not given up for approved leave. */
export function isToBeWorked(from: Day | Placeholder): SQL {
  return sql`${isPublished} and not exists (
    select from members_away(${from}, null) away
    where away.user_id = ${shifts.user_id} and away.status = 'approved'
      and ${shifts.day} between away."from"::date and away."to"::date
  )`;
}

export function yesterdayAt({ now, timezone }: CentreScope): Day {
  return addDays(dayOf(now, timezone), -1);
}

const yesterday = sql.placeholder('yesterday');

/** Takes the values `now` and `yesterday`. */
export const isUnderWay = and(
  between(shifts.day, yesterday, sql`${yesterday}::date + 1`),
  lte(shifts.start, sql.placeholder('now')),
  gt(shifts.end, sql.placeholder('now')),
  isToBeWorked(yesterday),
);

/**
 * Two writes that meet in an exclusion constraint can deadlock. Roster writes are
 * few and their constraint spans centres, so they all take turns.
 */
export function lockRoster(scope: CentreScope): Promise<void> {
  return takeTurn(scope, 'roster');
}
