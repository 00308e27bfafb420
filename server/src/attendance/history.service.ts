import { Injectable } from '@nestjs/common';
import {
  lateArrivals,
  missedShifts,
  type AttendanceRecord,
  type HistoryQuery,
  type HistoryRecord,
  type PersonMonth,
} from '@santun/domain/attendance';
import type { Page } from '@santun/domain/core';
import type { Shift } from '@santun/domain/roster';
import { dayOf, monthEnd, monthStart, type Day } from '@santun/domain/time';
import { and, between, eq } from 'drizzle-orm';
import { awayBetween } from '../leave/leave-between.ts';
import { readPage } from '../platform/database/read-page.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { demand } from '../platform/http/problem.ts';
import { shifts } from '../roster/roster.tables.ts';
import { isPublished, shiftsBetween } from '../roster/shift-queries.ts';
import { attendance } from './attendance.tables.ts';
import { isAround, recordColumns, recordsWhere } from './records.ts';

const PAGE_SIZE = 200;

interface Asked {
  userId: string;
  days: [Day, Day];
}

function allowed(
  scope: MemberScope,
  { month, user_id = scope.userId }: PersonMonth,
): Asked {
  if (user_id !== scope.userId) demand(scope, 'attendance.manage');
  const day = month ?? dayOf(scope.now, scope.timezone);
  return { userId: user_id, days: [monthStart(day), monthEnd(day)] };
}

function rosteredAndWorked(
  scope: MemberScope,
  { userId, days }: Asked,
): Promise<[Shift[], AttendanceRecord[]]> {
  return Promise.all([
    shiftsBetween(scope, days, isPublished, eq(shifts.user_id, userId)),
    recordsWhere(scope, and(eq(attendance.user_id, userId), isAround(days))),
  ]);
}

/** One person's month. */
@Injectable()
export class HistoryService {
  async records(
    scope: MemberScope,
    query: HistoryQuery,
  ): Promise<Page<HistoryRecord>> {
    const asked = allowed(scope, query);
    const [work, { items, next }] = await Promise.all([
      rosteredAndWorked(scope, asked),
      readPage(scope.db.select(recordColumns).from(attendance), {
        where: and(
          eq(attendance.user_id, asked.userId),
          between(attendance.day, ...asked.days),
        ),
        by: attendance.clock_in,
        order: 'desc',
        cursor: query.cursor,
        size: PAGE_SIZE,
      }),
    ]);
    const late = lateArrivals(...work);
    return {
      items: items.map(record => ({
        ...record,
        late_minutes: late.get(record.id) ?? 0,
      })),
      next,
    };
  }

  async missed(scope: MemberScope, query: PersonMonth): Promise<Page<Shift>> {
    const asked = allowed(scope, query);
    const [work, away] = await Promise.all([
      rosteredAndWorked(scope, asked),
      awayBetween(scope, ...asked.days),
    ]);
    return { items: missedShifts(...work, away, scope.now), next: null };
  }
}
