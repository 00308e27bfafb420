import { sumBy } from 'es-toolkit';
import {
  addDays,
  instantAt,
  minutesBetween,
  timeOf,
  type Day,
  type Instant,
  type TimeOfDay,
} from '../time/index.ts';

/** The shifts that look after residents around the clock. */
export const CARE_SHIFT_KINDS = ['morning', 'afternoon', 'night'] as const;
export const SHIFT_KINDS = [...CARE_SHIFT_KINDS, 'office'] as const;
export type ShiftKind = (typeof SHIFT_KINDS)[number];

/** No shift is longer, so a longer attendance record is a forgotten clock-out. */
export const LONGEST_SHIFT_HOURS = 16;

export interface Span {
  start: Instant;
  end: Instant;
}

export interface Shift extends Span {
  id: string;
  centre_id: string;
  user_id: string;
  kind: ShiftKind;
  /** The centre's day on which it starts. */
  day: Day;
  ward: string;
  published: boolean;
  version: number;
}

export interface ShiftTimes {
  start_time: TimeOfDay;
  end_time: TimeOfDay;
}

export type ShiftPresets = Record<ShiftKind, ShiftTimes> & { version: number };

export const DEFAULT_PRESETS: ShiftPresets = {
  morning: { start_time: '07:00', end_time: '14:00' },
  afternoon: { start_time: '14:00', end_time: '21:00' },
  night: { start_time: '21:00', end_time: '07:00' },
  office: { start_time: '09:00', end_time: '17:00' },
  version: 0,
};

/** An end that is not after the start falls on the next day. */
export function spanOf(
  day: Day,
  { start_time, end_time }: ShiftTimes,
  timezone: string,
): Span {
  const lastDay = end_time > start_time ? day : addDays(day, 1);
  return {
    start: instantAt(day, start_time, timezone),
    end: instantAt(lastDay, end_time, timezone),
  };
}

export function timesOf({ start, end }: Span, timezone: string): ShiftTimes {
  return {
    start_time: timeOf(start, timezone),
    end_time: timeOf(end, timezone),
  };
}

export function overlaps(one: Span, other: Span): boolean {
  return one.start < other.end && other.start < one.end;
}

export function totalMinutes(spans: readonly Span[]): number {
  return sumBy(spans, ({ start, end }) => minutesBetween(start, end));
}
