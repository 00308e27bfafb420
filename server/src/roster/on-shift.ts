import { LONGEST_SHIFT_HOURS } from '@santun/domain/roster';
import { addHours } from '@santun/domain/time';
import { and, gte, inArray, isNull, sql } from 'drizzle-orm';
import { attendance } from '../attendance/attendance.tables.ts';
import { memberships } from '../centres/centres.tables.ts';
import { prepared } from '../platform/database/queries.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import { shifts } from './roster.tables.ts';
import { isUnderWay, yesterdayAt } from './shift-queries.ts';

const selectOnShift = prepared(db => {
  const clockedIn = db
    .select({ user_id: attendance.user_id })
    .from(attendance)
    .where(
      and(
        gte(attendance.clock_in, sql.placeholder('earliest')),
        isNull(attendance.clock_out),
      ),
    );
  const rostered = db
    .select({ user_id: shifts.user_id })
    .from(shifts)
    .where(isUnderWay);
  return db
    .select({ user_id: memberships.user_id })
    .from(memberships)
    .where(
      and(
        memberships.active,
        inArray(memberships.user_id, clockedIn.unionAll(rostered)),
      ),
    );
});

/**
 * The active members who are clocked in here or on a published shift now. A
 * record forgotten open does not count, or alerts would stop at someone at home.
 */
export async function onShiftUserIds(scope: CentreScope): Promise<string[]> {
  const members = await selectOnShift(scope).execute({
    now: scope.now,
    yesterday: yesterdayAt(scope),
    earliest: addHours(scope.now, -LONGEST_SHIFT_HOURS),
  });
  return members.map(({ user_id }) => user_id);
}
