import { sortBy } from 'es-toolkit';
import type { StateCode } from '../centres/index.ts';
import { addDays, weekdayOf, type Day } from '../time/index.ts';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
const [FRIDAY, SATURDAY, SUNDAY] = [5, 6, 7];

interface Weekend {
  restDays: number[];
  /** A holiday that falls on this weekday is replaced. */
  replacedDay: number;
}

const USUAL_WEEKEND: Weekend = {
  restDays: [SATURDAY, SUNDAY],
  replacedDay: SUNDAY,
};
const OTHER_WEEKENDS: Partial<Record<StateCode, Weekend>> = {
  KDH: { restDays: [FRIDAY, SATURDAY], replacedDay: FRIDAY },
  KTN: { restDays: [FRIDAY, SATURDAY], replacedDay: SATURDAY },
  TRG: { restDays: [FRIDAY, SATURDAY], replacedDay: SATURDAY },
};

const weekendOf = (state: StateCode): Weekend =>
  OTHER_WEEKENDS[state] ?? USUAL_WEEKEND;

export interface Holiday {
  date: Day;
  name: string;
  /** Published as subject to change, as dates that follow the moon are. */
  may_move: boolean;
}

export interface ObservedHoliday extends Holiday {
  replaced_on: Day | null;
}

export interface HolidayList {
  year: number;
  holidays: ObservedHoliday[];
  /** False while these are only the published dates, which no admin has saved. */
  confirmed: boolean;
  version: number;
}

export function yearOf(day: Day): number {
  return Number(day.slice(0, 4));
}

export function isSameHoliday(one: Holiday, other: Holiday): boolean {
  return one.date === other.date && one.name === other.name;
}

export function usualWorkingWeek(state: StateCode): number[] {
  return WEEKDAYS.filter(
    weekday => !weekendOf(state).restDays.includes(weekday),
  );
}

/** The holidays in date order, each with its replacement day if it earns one. */
export function observeHolidays(
  holidays: Holiday[],
  state: StateCode,
  workingWeek: number[],
): ObservedHoliday[] {
  const daysOff = new Set(holidays.map(({ date }) => date));
  function takeWorkingDayAfter(date: Day): Day {
    let day = addDays(date, 1);
    while (daysOff.has(day) || !workingWeek.includes(weekdayOf(day)))
      day = addDays(day, 1);
    daysOff.add(day);
    return day;
  }
  return sortBy(holidays, ['date']).map(holiday => ({
    ...holiday,
    replaced_on:
      weekdayOf(holiday.date) === weekendOf(state).replacedDay
        ? takeWorkingDayAfter(holiday.date)
        : null,
  }));
}
