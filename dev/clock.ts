import {
  dayOf,
  DEFAULT_TIMEZONE,
  instantAt,
  toInstant,
  type Day,
  type TimeOfDay,
} from '@santun/domain/time';
import type { Clock } from '@santun/server/platform/clock';

/** Runs on from this time, for seeing the morning round at any hour. */
export function clockStartingAt(
  time: TimeOfDay,
  day: Day = dayOf(toInstant(Date.now()), DEFAULT_TIMEZONE),
): Clock {
  const offsetMs =
    Date.parse(instantAt(day, time, DEFAULT_TIMEZONE)) - Date.now();
  return { now: () => toInstant(Date.now() + offsetMs) };
}
