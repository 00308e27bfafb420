import { tzOffset } from '@date-fns/tz';
import { memoize } from 'es-toolkit';
import { addDays, type Day } from './days.ts';

/** A moment as `toISOString` writes it. In that form instants sort as text. */
export type Instant = string;

/** A time on the centre's wall clock, as `HH:MM`. */
export type TimeOfDay = string;

export const DEFAULT_TIMEZONE = 'Asia/Kuala_Lumpur';

const MINUTE_MS = 60_000;

export function toInstant(moment: number | string | Date): Instant {
  return new Date(moment).toISOString();
}

export function addMinutes(instant: Instant, minutes: number): Instant {
  return toInstant(Date.parse(instant) + minutes * MINUTE_MS);
}

export function addHours(instant: Instant, hours: number): Instant {
  return addMinutes(instant, hours * 60);
}

export function startOfMinute(instant: Instant): Instant {
  return `${instant.slice(0, 16)}:00.000Z`;
}

/** Negative when `to` is the earlier, and not rounded. */
export function minutesBetween(from: Instant, to: Instant): number {
  return (Date.parse(to) - Date.parse(from)) / MINUTE_MS;
}

// Asking Intl is slow, above all on a phone. Null on a day when the clocks change.
const steadyOffsets = memoize((timezone: string) =>
  memoize((utcDay: Day) => {
    const offset = tzOffset(timezone, new Date(utcDay));
    return offset === tzOffset(timezone, new Date(addDays(utcDay, 1)))
      ? offset
      : null;
  }),
);

const offsetAt = (instant: Instant, timezone: string): number =>
  steadyOffsets(timezone)(instant.slice(0, 10)) ??
  tzOffset(timezone, new Date(instant));

const wallClock = (instant: Instant, timezone: string): string =>
  addMinutes(instant, offsetAt(instant, timezone));

export function dayOf(instant: Instant, timezone: string): Day {
  return wallClock(instant, timezone).slice(0, 10);
}

export function timeOf(instant: Instant, timezone: string): TimeOfDay {
  return wallClock(instant, timezone).slice(11, 16);
}

/** The moment at which the zone's clocks show this day and time. */
export function instantAt(
  day: Day,
  time: TimeOfDay,
  timezone: string,
): Instant {
  const wall = `${day}T${time}:00.000Z`;
  const estimate = addMinutes(wall, -offsetAt(wall, timezone));
  return addMinutes(wall, -offsetAt(estimate, timezone));
}

export function startOfDay(day: Day, timezone: string): Instant {
  return instantAt(day, '00:00', timezone);
}
