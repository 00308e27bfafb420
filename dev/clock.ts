import {
  dayOf,
  DEFAULT_TIMEZONE,
  instantAt,
  toInstant,
  type TimeOfDay,
} from '@santun/domain/time';
import type { Clock } from '@santun/server/platform/clock';

/** Runs on from this time today, for seeing the morning round at any hour. */
export function clockStartingAt(time: TimeOfDay): Clock {
  const today = dayOf(toInstant(Date.now()), DEFAULT_TIMEZONE);
  const offsetMs =
    Date.parse(instantAt(today, time, DEFAULT_TIMEZONE)) - Date.now();
  return { now: () => toInstant(Date.now() + offsetMs) };
}
