import type { AttendanceRecord } from '@santun/domain/attendance';
import { message } from '@santun/domain/text';
import { addDays, type Day } from '@santun/domain/time';
import { between, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { nameOf } from '../accounts/names.ts';
import {
  found,
  prepared,
  takeTurn,
  violates,
} from '../platform/database/queries.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import { conflict } from '../platform/http/problem.ts';
import { attendance } from './attendance.tables.ts';

export const recordColumns = {
  ...omit(getTableColumns(attendance), ['clock_out_id']),
  corrected_by_name: nameOf<string | null>(attendance.corrected_by),
};

export const clockInColumn = sql`clock_in`.mapWith(attendance.clock_in);

/** The caller's open record, at whichever centre it is. */
export const selectOwnOpen = prepared(db =>
  db
    .select({
      id: sql<string>`id`,
      centre_id: sql<string>`centre_id`,
      centre_name: sql<string>`centre_name`,
      clock_in: clockInColumn,
    })
    .from(sql`own_open_attendance()`),
);

/** A day wider at each end, since a shift near midnight may be clocked on the other side of it. */
export function isAround([from, to]: [Day, Day]): SQL {
  return between(attendance.day, addDays(from, -1), addDays(to, 1));
}

export function recordsWhere(
  { db }: CentreScope,
  condition: SQL | undefined,
): Promise<AttendanceRecord[]> {
  return db.select(recordColumns).from(attendance).where(condition);
}

/** One person's writes take turns, since two that meet in an exclusion constraint can deadlock. */
export function lockAttendanceOf(
  scope: CentreScope,
  userId: string,
): Promise<void> {
  return takeTurn(scope, `attendance ${userId}`);
}

/** The record that a write returns, or the database's refusal in words. */
export async function stored(
  write: Promise<AttendanceRecord[]>,
): Promise<AttendanceRecord> {
  try {
    return found(await write);
  } catch (error) {
    if (violates(error, 'attendance_one_open'))
      throw conflict('already_clocked_in', message('attendance.anotherOpen'));
    if (violates(error, 'attendance_no_overlap'))
      throw conflict('attendance_overlap', message('attendance.overlap'));
    throw error;
  }
}
