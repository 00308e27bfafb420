import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  arrivedLate,
  latestClockOut,
  type AttendanceRecord,
  type ClockDirection,
  type ClockingInput,
  type ClockInInput,
} from '@santun/domain/attendance';
import { bedsideTimes } from '@santun/domain/core';
import { message, type Message } from '@santun/domain/text';
import { dayOf, minutesBetween, type Instant } from '@santun/domain/time';
import { and, eq, sql } from 'drizzle-orm';
import { claimWrite } from '../audit/audit.ts';
import { found } from '../platform/database/queries.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { conflict, invalid, notInFuture } from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { attendance } from './attendance.tables.ts';
import {
  clockInColumn,
  lockAttendanceOf,
  recordColumns,
  recordsWhere,
  selectOwnOpen,
  stored,
} from './records.ts';

function readClocking(
  scope: MemberScope,
  input: ClockingInput,
): { at: Instant; offline: boolean; clock_offset_ms: number } {
  const { acted_at, clock_offset_ms } = bedsideTimes(input, scope.now);
  const at = notInFuture(scope, 'at', input.at ?? acted_at);
  const offline = Boolean(input.offline) || arrivedLate(at, scope.now);
  return { at, offline, clock_offset_ms };
}

const inElsewhere = (open: { centre_name: string }): Message =>
  message('attendance.inElsewhere', { centre: open.centre_name });

/** A person's own clocking in and out. */
@Injectable()
export class ClockingService {
  async clockIn(
    scope: MemberScope,
    { id = randomUUID(), ...input }: ClockInInput,
  ): Promise<AttendanceRecord> {
    if (!(await this.claim(scope, 'in', id, input)))
      return found(await recordsWhere(scope, eq(attendance.id, id)));

    const { at, ...marks } = readClocking(scope, input);
    const [open] = await selectOwnOpen(scope).execute();
    if (open?.centre_id === scope.centreId)
      throw conflict('already_clocked_in', message('attendance.alreadyIn'));
    if (open) {
      if (open.id !== input.forgotten_id)
        throw conflict('already_clocked_in', inElsewhere(open));
      await scope.db.execute(sql`select close_own_forgotten_attendance(${at})`);
      announce(
        { ...scope, centreId: open.centre_id },
        'attendance',
        scope.userId,
      );
    }
    announce(scope, 'attendance', scope.userId);
    return stored(
      scope.db
        .insert(attendance)
        .values({
          ...marks,
          id,
          centre_id: scope.centreId,
          user_id: scope.userId,
          day: dayOf(at, scope.timezone),
          clock_in: at,
        })
        .returning(recordColumns),
    );
  }

  async clockOut(
    scope: MemberScope,
    { id = randomUUID(), ...input }: ClockingInput,
  ): Promise<AttendanceRecord> {
    if (!(await this.claim(scope, 'out', id, input)))
      return found(
        await recordsWhere(
          scope,
          and(
            eq(attendance.user_id, scope.userId),
            eq(attendance.clock_out_id, id),
          ),
        ),
      );

    const { at, offline } = readClocking(scope, input);
    const [open] = await selectOwnOpen(scope).execute();
    if (open?.centre_id !== scope.centreId)
      throw conflict(
        'not_clocked_in',
        open ? inElsewhere(open) : message('attendance.notIn'),
      );
    // Within a minute it is only a rounded time, or two devices' clocks.
    if (minutesBetween(at, open.clock_in) >= 1) {
      const reason = message('attendance.outBeforeIn');
      throw invalid({ '': reason, at: reason });
    }
    const clock_out =
      at < open.clock_in
        ? open.clock_in
        : await this.shortOfNextRecord(scope, open.clock_in, at);
    announce(scope, 'attendance', scope.userId);
    return stored(
      scope.db
        .update(attendance)
        .set({
          clock_out,
          clock_out_id: id,
          clock_out_offline: offline,
          overran: clock_out > latestClockOut(open.clock_in),
          version: sql`${attendance.version} + 1`,
        })
        .where(eq(attendance.id, open.id))
        .returning(recordColumns),
    );
  }

  private async claim(
    scope: MemberScope,
    direction: ClockDirection,
    id: string,
    detail: ClockingInput,
  ): Promise<boolean> {
    await lockAttendanceOf(scope, scope.userId);
    return claimWrite(scope, id, {
      action: `attendance.clock_${direction}`,
      subjectId: scope.userId,
      detail,
    });
  }

  /** A clock-in that synced late may lie before time already recorded from another device. */
  private async shortOfNextRecord(
    { db }: MemberScope,
    clockIn: Instant,
    clockOut: Instant,
  ): Promise<Instant> {
    const [next] = await db
      .select({ clock_in: clockInColumn })
      .from(sql`own_next_clock_in(${clockIn})`);
    return next && next.clock_in < clockOut ? next.clock_in : clockOut;
  }
}
