import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  correctionSchema,
  latestClockOut,
  type AttendanceEdit,
  type AttendanceRecord,
  type Correction,
  type NewAttendance,
} from '@santun/domain/attendance';
import { message } from '@santun/domain/text';
import { dayOf } from '@santun/domain/time';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { auditEdit, claimWrite } from '../audit/audit.ts';
import { memberships } from '../centres/centres.tables.ts';
import { found } from '../platform/database/queries.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import {
  checkVersion,
  invalid,
  notInFuture,
  parse,
} from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { StaffService } from '../staff/staff.service.ts';
import { attendance } from './attendance.tables.ts';
import {
  lockAttendanceOf,
  recordColumns,
  recordsWhere,
  stored,
} from './records.ts';

type Corrected = Omit<typeof attendance.$inferInsert, 'centre_id' | 'user_id'>;

function columnsOf(
  scope: MemberScope,
  { voided = false, reason, ...times }: Correction,
): Corrected {
  const clock_in = notInFuture(scope, 'clock_in', times.clock_in);
  const clock_out =
    times.clock_out && notInFuture(scope, 'clock_out', times.clock_out);
  if (!clock_out && !voided && scope.now > latestClockOut(clock_in))
    throw invalid({ clock_out: message('core.required') });
  return {
    day: dayOf(clock_in, scope.timezone),
    clock_in,
    // A voided record must not stay open, or its person could never clock in.
    clock_out: clock_out ?? (voided ? clock_in : null),
    overran: false,
    voided,
    corrected_by: scope.userId,
    correction_reason: reason,
  };
}

/** A leaver could never clock out, so an open record would keep them from clocking in anywhere. */
async function closeForFixing(
  scope: MemberScope,
  userId: string,
): Promise<void> {
  await lockAttendanceOf(scope, userId);
  await scope.db
    .update(attendance)
    .set({
      clock_out: sql`greatest(${attendance.clock_in}, ${scope.now})`,
      overran: true,
      version: sql`${attendance.version} + 1`,
    })
    .where(and(eq(attendance.user_id, userId), isNull(attendance.clock_out)));
  announce(scope, 'attendance', userId);
}

/** What the office does to anyone's attendance, always with a reason. */
@Injectable()
export class CorrectionsService {
  constructor(staff: StaffService) {
    staff.onDeactivated(closeForFixing);
  }

  async add(
    scope: MemberScope,
    { id = randomUUID(), ...detail }: NewAttendance,
  ): Promise<AttendanceRecord> {
    // Asked first, because the constraints would answer for any centre's staff.
    const { user_id } = found(
      await scope.db
        .select()
        .from(memberships)
        .where(eq(memberships.user_id, detail.user_id)),
    );
    await lockAttendanceOf(scope, user_id);
    const event = { action: 'attendance.add', subjectId: id, detail } as const;
    if (!(await claimWrite(scope, id, event))) return this.get(scope, id);

    announce(scope, 'attendance', user_id);
    return stored(
      scope.db
        .insert(attendance)
        .values({
          ...columnsOf(scope, detail),
          id,
          user_id,
          centre_id: scope.centreId,
        })
        .returning(recordColumns),
    );
  }

  async correct(
    scope: MemberScope,
    id: string,
    { version, ...edit }: AttendanceEdit,
  ): Promise<AttendanceRecord> {
    const { user_id } = await this.get(scope, id);
    await lockAttendanceOf(scope, user_id);
    // Read again, as the person may have clocked out while this waited.
    const current = await this.get(scope, id);
    checkVersion(current, version);
    const changes = columnsOf(
      scope,
      parse(correctionSchema, { ...current, ...edit }),
    );

    await auditEdit(scope, 'attendance.correct', current, changes);
    announce(scope, 'attendance', user_id);
    return stored(
      scope.db
        .update(attendance)
        .set({ ...changes, version: version + 1 })
        .where(eq(attendance.id, id))
        .returning(recordColumns),
    );
  }

  private async get(scope: MemberScope, id: string): Promise<AttendanceRecord> {
    return found(await recordsWhere(scope, eq(attendance.id, id)));
  }
}
