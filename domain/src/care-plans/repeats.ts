import { isEqual, range, uniq } from 'es-toolkit';
import { fallsOn, weekdayName, type DayRule } from '../medication/index.ts';
import type { Voice } from '../text/index.ts';
import { addDays, daysBetween, type Day } from '../time/index.ts';

export const REPEAT_PATTERNS = ['daily', 'weekdays', 'interval'] as const;

/** Its `start` is the first day on which it is due. */
export interface Repeat extends DayRule {
  pattern: (typeof REPEAT_PATTERNS)[number];
}

/** The nearest day on which it falls, looking back or ahead from this one. */
function nearestDay(rule: DayRule, day: Day, direction: -1 | 1): Day {
  return (
    range(rule.every_days ?? 7)
      .map(distance => addDays(day, direction * distance))
      .find(candidate => fallsOn(rule, candidate)) ?? rule.start
  );
}

/** The last day on which it came round or, until then, the first on which it will. */
export function dueDayOf(repeat: Repeat, today: Day): Day {
  return nearestDay(repeat, today, -1);
}

/** Newest first. */
export function dueDaysUpTo(repeat: Repeat, last: Day, count: number): Day[] {
  const reach = count * (repeat.every_days ?? 7);
  return range(Math.min(reach, daysBetween(repeat.start, last) + 1))
    .map(daysAgo => addDays(last, -daysAgo))
    .filter(day => fallsOn(repeat, day))
    .slice(0, count);
}

/** A new or changed rule starts today at the earliest, so that it makes no past day missed. */
export function repeatFrom(
  asked: Pick<Repeat, 'pattern'> & {
    [Field in keyof DayRule]?: DayRule[Field] | null;
  },
  today: Day,
  former?: Repeat | null,
): Repeat {
  const fromToday = (rule: Repeat): Repeat => ({
    ...rule,
    start: nearestDay(rule, rule.start > today ? rule.start : today, 1),
  });
  const repeat = fromToday({
    pattern: asked.pattern,
    start: asked.start ?? today,
    weekdays: asked.weekdays ? uniq(asked.weekdays).sort() : null,
    every_days: asked.every_days ?? null,
  });
  return former && isEqual(repeat, fromToday(former)) ? former : repeat;
}

export function describeRepeat(repeat: Repeat, voice: Voice): string {
  return voice.say(`carePlans.repeats.${repeat.pattern}`, {
    days: voice.list(
      repeat.weekdays?.map(day => weekdayName(day, voice)) ?? [],
    ),
    every: repeat.every_days ?? '',
  });
}
