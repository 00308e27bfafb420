import type { LeaveType, TimeAway } from '@santun/domain/leave';
import type { Day } from '@santun/domain/time';
import { and, gte, inArray, lte, sql } from 'drizzle-orm';
import { nameOf } from '../accounts/names.ts';
import { rowsOf } from '../platform/database/queries.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import { requests } from '../requests/requests.tables.ts';

interface HeldLeave extends Omit<TimeAway, 'elsewhere'> {
  /** For the person and their approvers only: it can tell of an illness. */
  type: LeaveType;
  /** The days that count against a balance, within the range asked for. */
  counted_days: Day[];
}

/** The centre's pending and approved leave that touches these days. */
export async function leaveBetween(
  { db }: CentreScope,
  from: Day,
  to: Day,
): Promise<HeldLeave[]> {
  const rows = await db
    .select({
      id: requests.id,
      user_id: requests.requester,
      full_name: nameOf<string>(requests.requester),
      status: sql<HeldLeave['status']>`${requests.status}`,
      type: sql<LeaveType>`${requests.payload} ->> 'type'`,
      from: sql<Day>`${requests.payload} ->> 'from'`,
      to: sql<Day>`${requests.payload} ->> 'to'`,
      counted_days: requests.counted_days,
    })
    .from(requests)
    .where(
      and(
        gte(requests.leave_to, from),
        lte(requests.leave_from, to),
        inArray(requests.status, ['pending', 'approved']),
      ),
    )
    .orderBy(requests.leave_from, requests.id);
  return rows.map(leave => ({
    ...leave,
    counted_days: leave.counted_days.filter(day => day >= from && day <= to),
  }));
}

/** When the centre's staff are on leave, at whichever centre they applied. */
export function awayBetween(
  scope: CentreScope,
  from: Day,
  to: Day,
): Promise<TimeAway[]> {
  return rowsOf(scope, sql`select * from members_away(${from}, ${to})`);
}
