import { sortBy, sumBy } from 'es-toolkit';
import {
  isOnLeave,
  LONGEST_SHIFT_HOURS,
  overlaps,
  type RosterLeave,
  type Shift,
  type Span,
} from '../roster/index.ts';
import {
  addHours,
  minutesBetween,
  startOfMinute,
  type Day,
  type Instant,
} from '../time/index.ts';

export interface AttendanceRecord {
  id: string;
  user_id: string;
  /** The centre's day on which it starts. */
  day: Day;
  clock_in: Instant;
  clock_out: Instant | null;
  /** The clock-in's time is the device's word, not the server's. */
  offline: boolean;
  clock_out_offline: boolean;
  clock_offset_ms: number;
  /** Closed too late to be believed, or without a clock-out, and not yet corrected. */
  overran: boolean;
  /** Entered in error. It stays in the history and counts for nothing. */
  voided: boolean;
  corrected_by_name: string | null;
  correction_reason: string | null;
  version: number;
}

/** All that hours, lateness and absence are worked out from. */
export const CLOCKED_FIELDS = [
  'id',
  'user_id',
  'day',
  'clock_in',
  'clock_out',
  'overran',
  'voided',
] as const;
export const ROSTERED_FIELDS = ['user_id', 'day', 'start', 'end'] as const;
export type Clocked = Pick<AttendanceRecord, (typeof CLOCKED_FIELDS)[number]>;
export type Rostered = Pick<Shift, (typeof ROSTERED_FIELDS)[number]>;

export interface HistoryRecord extends AttendanceRecord {
  /** Absent from a record that only the phone has. */
  late_minutes?: number;
}

export type Named<Item> = Item & { full_name: string };

export interface AttendanceOverview {
  present: Named<AttendanceRecord>[];
  /** Shifts under way that nobody has clocked in for. */
  awaited: Named<Shift>[];
  to_fix: Named<AttendanceRecord>[];
}

const LATE_AFTER_MINUTES = 5;

/** The last moment at which a clock-out is believed. */
export function latestClockOut(clockIn: Instant): Instant {
  return addHours(clockIn, LONGEST_SHIFT_HOURS);
}

export function needsFixing(
  { clock_in, clock_out, overran }: Clocked,
  now: Instant,
): boolean {
  return clock_out ? overran : now > latestClockOut(clock_in);
}

// Seconds are dropped first, so that a duration agrees with the times on screen.
const wholeMinutes = (from: Instant, to: Instant): number =>
  minutesBetween(startOfMinute(from), startOfMinute(to));

/** Records that are open, voided or waiting to be fixed add nothing. */
export function workedMinutes(records: readonly Clocked[]): number {
  return sumBy(records, ({ clock_in, clock_out, overran, voided }) =>
    clock_out && !overran && !voided ? wholeMinutes(clock_in, clock_out) : 0,
  );
}

export function workedDays(records: readonly Clocked[]): number {
  const counted = records.filter(record => workedMinutes([record]) > 0);
  return new Set(counted.map(({ day }) => day)).size;
}

function presenceOf({ clock_in, clock_out, overran }: Clocked): Span {
  return {
    start: clock_in,
    end: clock_out && !overran ? clock_out : latestClockOut(clock_in),
  };
}

function arrivalFinder(
  records: readonly Clocked[],
): (shift: Rostered) => Clocked | undefined {
  const stays = sortBy(records, ['clock_in'])
    .filter(({ voided }) => !voided)
    .map(record => ({ record, presence: presenceOf(record) }));
  return shift =>
    stays.find(
      ({ record, presence }) =>
        overlaps(shift, presence) && record.user_id === shift.user_id,
    )?.record;
}

/** The record with which a shift's person first turned up for it. */
export function arrivalFor(
  shift: Rostered,
  records: readonly Clocked[],
): Clocked | undefined {
  const own = records.filter(({ user_id }) => user_id === shift.user_id);
  return arrivalFinder(own)(shift);
}

/** The shifts that ended with neither an arrival nor approved leave. */
export function missedShifts<Planned extends Rostered>(
  shifts: readonly Planned[],
  records: readonly Clocked[],
  leave: readonly RosterLeave[],
  now: Instant,
): Planned[] {
  const arrivalOf = arrivalFinder(records);
  return shifts.filter(
    shift => shift.end <= now && !arrivalOf(shift) && !isOnLeave(leave, shift),
  );
}

/** Minutes late, by the id of each record that was. */
export function lateArrivals(
  shifts: readonly Rostered[],
  records: readonly Clocked[],
): Map<string, number> {
  const arrivalOf = arrivalFinder(records);
  const late = new Map<string, number>();
  for (const shift of shifts) {
    const arrival = arrivalOf(shift);
    if (!arrival) continue;
    const minutes = wholeMinutes(shift.start, arrival.clock_in);
    if (minutes > LATE_AFTER_MINUTES) late.set(arrival.id, minutes);
  }
  return late;
}
