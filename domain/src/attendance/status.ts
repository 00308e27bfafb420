import { orderBy, unionBy } from 'es-toolkit';
import type { Shift } from '../roster/index.ts';
import { dayOf, minutesBetween, type Instant } from '../time/index.ts';
import {
  latestClockOut,
  type AttendanceRecord,
  type HistoryRecord,
} from './record.ts';

/** What the clock button needs, with enough shifts to stay right for days offline. */
export interface ClockStatus {
  /** The person's last few records at this centre, the open one included. */
  recent: AttendanceRecord[];
  /** Their open record at another centre. */
  elsewhere: { id: string; centre_name: string; clock_in: Instant } | null;
  /** Their published shifts from yesterday on, in order, less any on leave. */
  shifts: Shift[];
}

const LONGEST_DELIVERY_MINUTES = 2;

/** A phone may not know that it was offline, so a time that arrives late is marked too. */
export function arrivedLate(at: Instant, now: Instant): boolean {
  return minutesBetween(at, now) > LONGEST_DELIVERY_MINUTES;
}

/** The shift under way, or else the next. */
export function shiftToShow(
  shifts: readonly Shift[],
  now: Instant,
): Shift | undefined {
  return shifts.find(({ end }) => end > now);
}

export type ClockDirection = 'in' | 'out';

/** A tap on the clock button, as the phone remembers it. */
interface Clocking {
  id: string;
  user_id: string;
  direction: ClockDirection;
  at: Instant;
  offline: boolean;
  /** The server's answer, once there is one. */
  record?: AttendanceRecord;
}

export interface ShownRecord extends HistoryRecord {
  isPending?: boolean;
}

export function openRecord(
  records: readonly ShownRecord[],
): ShownRecord | undefined {
  return records.find(({ clock_out }) => clock_out === null);
}

const SECOND_TAP_MINUTES = 1;

/** True so soon after a clocking that another tap is probably a slip of the thumb. */
export function hasJustClocked(
  records: readonly ShownRecord[],
  now: Instant,
): boolean {
  return records.some(
    ({ clock_in, clock_out }) =>
      Math.abs(minutesBetween(clock_out ?? clock_in, now)) < SECOND_TAP_MINUTES,
  );
}

function openedBy(
  { id, user_id, at, offline }: Clocking,
  timezone: string,
): AttendanceRecord {
  return {
    id,
    user_id,
    day: dayOf(at, timezone),
    clock_in: at,
    clock_out: null,
    offline,
    clock_out_offline: false,
    clock_offset_ms: 0,
    overran: false,
    voided: false,
    corrected_by_name: null,
    correction_reason: null,
    version: 0,
  };
}

/** The record as a clocking leaves it, or nothing if the records already show it. */
function effectOf(
  clocking: Clocking,
  records: readonly ShownRecord[],
  timezone: string,
): ShownRecord | undefined {
  const { direction, at, offline, record } = clocking;
  const known = records.find(({ id }) => id === (record ?? clocking).id);
  if (record) {
    // An old answer must not bring back a record that has since left the list.
    const isNews = known
      ? record.version > known.version
      : records.every(({ clock_in }) => clock_in <= record.clock_in);
    return isNews ? { ...known, ...record } : undefined;
  }
  if (direction === 'in')
    return known
      ? undefined
      : { ...openedBy(clocking, timezone), isPending: true };
  const open = openRecord(records);
  return (
    open && {
      ...open,
      clock_out: at > open.clock_in ? at : open.clock_in,
      clock_out_offline: offline,
      overran: at > latestClockOut(open.clock_in),
      isPending: true,
    }
  );
}

/** The server's records, newest first, with the clockings that they do not show yet. */
export function withClockings(
  records: readonly HistoryRecord[],
  clockings: readonly Clocking[],
  timezone: string,
): ShownRecord[] {
  const shown = clockings.reduce<readonly ShownRecord[]>((soFar, clocking) => {
    const changed = effectOf(clocking, soFar, timezone);
    return changed ? unionBy([changed], soFar, ({ id }) => id) : soFar;
  }, records);
  return orderBy(shown, ['clock_in'], ['desc']);
}
