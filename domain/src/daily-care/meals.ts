import type { Moment } from '../medication/index.ts';
import {
  addDays,
  addHours,
  dayOf,
  eachDay,
  instantAt,
  startOfDay,
  timeOf,
  type Day,
  type Instant,
  type TimeOfDay,
} from '../time/index.ts';

export const MEALS = ['breakfast', 'lunch', 'tea', 'dinner', 'supper'] as const;
export type Meal = (typeof MEALS)[number];

// Breakfast opens early enough for sahur.
const MEAL_TIMES: Record<Meal, { opens: TimeOfDay; usual: TimeOfDay }> = {
  breakfast: { opens: '04:00', usual: '08:00' },
  lunch: { opens: '11:00', usual: '12:30' },
  tea: { opens: '14:45', usual: '15:30' },
  dinner: { opens: '17:00', usual: '18:30' },
  supper: { opens: '20:30', usual: '21:00' },
};

const NIGHT_HOURS = 12;

/** One meal of one day. */
export interface Sitting {
  day: Day;
  meal: Meal;
}

/** The day whose meal this was. Until breakfast opens, any other meal is still the evening's. */
export function dayOfSitting(meal: Meal, at: Instant, timezone: string): Day {
  const day = dayOf(at, timezone);
  return meal !== 'breakfast' &&
    timeOf(at, timezone) < MEAL_TIMES.breakfast.opens
    ? addDays(day, -1)
    : day;
}

/** A phone holds all of today's entries and, until noon, the night shift's. */
export function heldSince({ now, timezone }: Moment): Instant {
  const midnight = startOfDay(dayOf(now, timezone), timezone);
  const night = addHours(now, -NIGHT_HOURS);
  return night < midnight ? night : midnight;
}

/** The sittings that have opened and that a phone holds whole. The last is the current one. */
export function recentSittings(moment: Moment): Sitting[] {
  const { now, timezone } = moment;
  const since = heldSince(moment);
  return eachDay(dayOf(since, timezone), dayOf(now, timezone))
    .flatMap(day => MEALS.map(meal => ({ day, meal })))
    .filter(({ day, meal }) => {
      const opensAt = instantAt(day, MEAL_TIMES[meal].opens, timezone);
      return since <= opensAt && opensAt <= now;
    });
}

/**
 * When a meal that is written up afterwards was eaten, so that supper recorded
 * past midnight stays on its own day. Null while the sitting is still on.
 */
export function backdatedTo(
  { day, meal }: Sitting,
  moment: Moment,
): Instant | null {
  const isOn =
    day === dayOf(moment.now, moment.timezone) &&
    meal === recentSittings(moment).at(-1)?.meal;
  return isOn ? null : instantAt(day, MEAL_TIMES[meal].usual, moment.timezone);
}
