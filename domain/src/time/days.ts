/** A date with no time and no zone, as `YYYY-MM-DD`. Days sort as text. */
export type Day = string;

const DAY_MS = 86_400_000;

// A bare date parses as midnight UTC, where every day is 24 hours long.
const dayFrom = (epochMs: number): Day =>
  new Date(epochMs).toISOString().slice(0, 10);

/** True for a real date from 1900 to 2199. */
export function isDay(text: string): boolean {
  if (!/^(19|20|21)\d\d-\d\d-\d\d$/.test(text)) return false;
  const epochMs = Date.parse(text);
  return !Number.isNaN(epochMs) && dayFrom(epochMs) === text;
}

export function addDays(day: Day, count: number): Day {
  return dayFrom(Date.parse(day) + count * DAY_MS);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Every day from `from` to `to`, both included. */
export function eachDay(from: Day, to: Day): Day[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) =>
    addDays(from, index),
  );
}

/** 1 for Monday to 7 for Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay() || 7;
}

export function mondayOf(day: Day): Day {
  return addDays(day, 1 - weekdayOf(day));
}

/** The first day of the month that lies `monthsLater` after the day's own. */
export function monthStart(day: Day, monthsLater: number = 0): Day {
  const date = new Date(day);
  return dayFrom(
    Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthsLater),
  );
}

export function monthEnd(day: Day): Day {
  return addDays(monthStart(day, 1), -1);
}

/** Completed years, as for an age or a length of service. */
export function yearsBetween(from: Day, to: Day): number {
  const years = Number(to.slice(0, 4)) - Number(from.slice(0, 4));
  return to.slice(5) < from.slice(5) ? years - 1 : years;
}
