import { orderBy } from 'es-toolkit';
import type { Shift } from '../roster/index.ts';
import { dayOf, minutesBetween, type Instant } from '../time/index.ts';
import { latestClockOut, type AttendanceRecord, type HistoryRecord } from './record.ts';

/** What the clock button needs, with enough shifts to stay right for days offline. */
export interface ClockStatus {
  /** The person's last few records at this centre, the open one included. */
  recent: AttendanceRecord[];
  /** Their open record at another centre. */
  elsewhere: { centre_name: string; clock_in: Instant } | null;
  /** Their published shifts from yesterday on, in order. */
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
export interface Clocking {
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

const newestFirst = (records: Iterable<ShownRecord>): ShownRecord[] =>
  orderBy(
    [...records],
    ['clock_in', ({ clock_out }) => clock_out === null],
    ['desc'],
  );

/** Of records that come newest first, the one that says whether the person is in. */
export function lastRecord(
  records: readonly ShownRecord[],
): ShownRecord | undefined {
  return records.find(({ voided }) => !voided);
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

/** The server's records, newest first, with the clockings that they do not show yet. */
export function withClockings(
  records: readonly HistoryRecord[],
  clockings: readonly Clocking[],
  timezone: string,
): ShownRecord[] {
  const shown = new Map<string, ShownRecord>(
    records.map(record => [record.id, record]),
  );
  for (const clocking of clockings) {
    const { id, direction, at, offline, record } = clocking;
    if (record) {
      const known = shown.get(record.id);
      if (record.version > (known?.version ?? 0))
        shown.set(record.id, { ...known, ...record });
    } else if (direction === 'in') {
      if (!shown.has(id))
        shown.set(id, { ...openedBy(clocking, timezone), isPending: true });
    } else {
      const last = lastRecord(newestFirst(shown.values()));
      if (last?.clock_out === null)
        shown.set(last.id, {
          ...last,
          clock_out: at > last.clock_in ? at : last.clock_in,
          clock_out_offline: offline,
          overran: at > latestClockOut(last.clock_in),
          isPending: true,
        });
    }
  }
  return newestFirst(shown.values());
}
