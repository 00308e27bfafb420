import { Injectable } from '@nestjs/common';
import {
  arrivalFor,
  needsFixing,
  type AttendanceOverview,
  type ClockStatus,
} from '@santun/domain/attendance';
import { and, desc, eq, getTableColumns, gte, isNull, sql } from 'drizzle-orm';
import { partition, pick } from 'es-toolkit';
import { nameOf } from '../accounts/names.ts';
import { memberships } from '../centres/centres.tables.ts';
import { prepared } from '../platform/database/queries.ts';
import type { CentreScope, MemberScope } from '../platform/database/scope.ts';
import { shifts } from '../roster/roster.tables.ts';
import {
  isToBeWorked,
  isUnderWay,
  yesterdayAt,
} from '../roster/shift-queries.ts';
import { attendance } from './attendance.tables.ts';
import { recordColumns, recordsWhere, selectOwnOpen } from './records.ts';

const OVERVIEW_LIMIT = 500;
const STATUS_RECORDS = 5;
const STATUS_SHIFTS = 7;

const selectRecent = prepared(db => {
  const isOwn = eq(attendance.user_id, sql.placeholder('userId'));
  const latest = db
    .select(recordColumns)
    .from(attendance)
    .where(isOwn)
    .orderBy(desc(attendance.day), desc(attendance.clock_in))
    .limit(STATUS_RECORDS);
  return db
    .select(recordColumns)
    .from(attendance)
    .where(and(isOwn, isNull(attendance.clock_out)))
    .union(latest);
});

const selectComingShifts = prepared(db =>
  db
    .select()
    .from(shifts)
    .where(
      and(
        eq(shifts.user_id, sql.placeholder('userId')),
        gte(shifts.day, sql.placeholder('yesterday')),
        isToBeWorked(sql.placeholder('yesterday')),
      ),
    )
    .orderBy(shifts.day, shifts.start)
    .limit(STATUS_SHIFTS),
);

/** How things stand now, for one person or for the centre. */
@Injectable()
export class AttendanceService {
  async status(scope: MemberScope): Promise<ClockStatus> {
    const { userId } = scope;
    const [[open], recent, coming] = await Promise.all([
      selectOwnOpen(scope).execute(),
      selectRecent(scope).execute({ userId }),
      selectComingShifts(scope).execute({
        userId,
        yesterday: yesterdayAt(scope),
      }),
    ]);
    return {
      recent,
      elsewhere:
        open && open.centre_id !== scope.centreId
          ? pick(open, ['id', 'centre_name', 'clock_in'])
          : null,
      shifts: coming,
    };
  }

  async overview(scope: CentreScope): Promise<AttendanceOverview> {
    const { db, now } = scope;
    const [unsettled, underWay, lately] = await Promise.all([
      db
        .select({
          ...recordColumns,
          full_name: nameOf<string>(attendance.user_id),
        })
        .from(attendance)
        .where(sql`${attendance.clock_out} is null or ${attendance.overran}`)
        .orderBy(desc(attendance.clock_in))
        .limit(OVERVIEW_LIMIT),
      db
        .select({
          ...getTableColumns(shifts),
          full_name: nameOf<string>(shifts.user_id),
        })
        .from(shifts)
        .innerJoin(memberships, eq(memberships.user_id, shifts.user_id))
        .where(and(isUnderWay, memberships.active))
        .orderBy(shifts.start)
        .execute({ now, yesterday: yesterdayAt(scope) }),
      recordsWhere(scope, gte(attendance.day, yesterdayAt(scope))),
    ]);
    const [to_fix, present] = partition(unsettled, record =>
      needsFixing(record, now),
    );
    return {
      present,
      awaited: underWay.filter(shift => !arrivalFor(shift, lately)),
      to_fix,
    };
  }
}
