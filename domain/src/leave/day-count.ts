import { uniq } from 'es-toolkit';
import {
  addDays,
  dayOf,
  eachDay,
  mondayOf,
  startOfDay,
  weekdayOf,
  type Day,
  type Instant,
} from '../time/index.ts';
import { yearOf, type ObservedHoliday } from './calendar.ts';
import { countsCalendarDays, type LeaveType } from './leave-types.ts';

export interface LeaveSpan {
  type: LeaveType;
  from: Day;
  to: Day;
}

interface WorkPattern {
  workingWeek: number[];
  holidays: ObservedHoliday[];
  /** The person's published shift days, over every week that the leave touches. */
  rosteredDays: Day[];
}

export interface DayCount {
  counted_days: Day[];
  /** True when a published roster decided any of the days. */
  follows_roster: boolean;
  /** The names of the holidays that saved a working day. */
  holidays: string[];
  /** Years that were counted by the working week, with no holidays to leave out. */
  years_without_holidays: number[];
}

/**
 * A sick person's shifts are covered first and the absence recorded later, so leave
 * that has begun also counts those taken from them since this moment.
 */
export function vacatedSince(
  from: Day,
  now: Instant,
  timezone: string,
): Instant | null {
  return from <= dayOf(now, timezone)
    ? startOfDay(addDays(from, -1), timezone)
    : null;
}

/** A week with published shifts goes by them; any other, by the working week less holidays. */
export function countLeaveDays(
  { type, from, to }: LeaveSpan,
  { workingWeek, holidays, rosteredDays }: WorkPattern,
): DayCount {
  const days = eachDay(from, to);
  if (countsCalendarDays(type))
    return {
      counted_days: days,
      follows_roster: false,
      holidays: [],
      years_without_holidays: [],
    };

  const rosteredWeeks = new Set(rosteredDays.map(mondayOf));
  const isInRosteredWeek = (day: Day): boolean =>
    rosteredWeeks.has(mondayOf(day));
  const holidayOn = (day: Day): string | undefined =>
    holidays.find(
      ({ date, replaced_on }) => day === date || day === replaced_on,
    )?.name;
  const usualDays = days.filter(
    day => !isInRosteredWeek(day) && workingWeek.includes(weekdayOf(day)),
  );

  return {
    counted_days: days.filter(
      day =>
        rosteredDays.includes(day) ||
        (usualDays.includes(day) && !holidayOn(day)),
    ),
    follows_roster: days.some(isInRosteredWeek),
    holidays: uniq(usualDays.flatMap(day => holidayOn(day) ?? [])),
    years_without_holidays: uniq(usualDays.map(yearOf)).filter(year =>
      holidays.every(({ date }) => yearOf(date) !== year),
    ),
  };
}
