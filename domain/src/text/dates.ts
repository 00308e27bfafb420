import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ms } from 'date-fns/locale/ms';
import { zhCN } from 'date-fns/locale/zh-CN';
import { parseISO } from 'date-fns/parseISO';
import type { Language } from './languages.ts';

const DAY_FIRST = {
  date: 'd MMM yyyy',
  longDate: 'd MMMM yyyy',
  dayMonth: 'd MMM',
  rangeStart: 'd MMM',
  rangeEnd: 'd MMM yyyy',
  weekdayDate: 'EEE d MMM',
  longWeekdayDate: 'EEEE d MMMM',
  monthYear: 'MMMM yyyy',
  shortMonthYear: 'MMM yyyy',
  month: 'MMM',
  weekday: 'EEE',
  longWeekday: 'EEEE',
  dayOfMonth: 'd',
};

export type DayStyle = keyof typeof DAY_FIRST;

const YEAR_FIRST: Record<DayStyle, string> = {
  date: 'yyyy年M月d日',
  longDate: 'yyyy年M月d日',
  dayMonth: 'M月d日',
  rangeStart: 'yyyy年M月d日',
  rangeEnd: 'M月d日',
  weekdayDate: 'M月d日 EEE',
  longWeekdayDate: 'M月d日 EEEE',
  monthYear: 'yyyy年M月',
  shortMonthYear: 'yyyy年M月',
  month: 'M月',
  weekday: 'EEE',
  longWeekday: 'EEEE',
  dayOfMonth: 'd',
};

const CALENDARS = {
  en: { locale: enGB, patterns: DAY_FIRST },
  ms: { locale: ms, patterns: DAY_FIRST },
  zh: { locale: zhCN, patterns: YEAR_FIRST },
};

/** 1941-04-03 as 3 Apr 1941, or as 1941年4月3日. */
export function formatDay(
  day: string,
  language: Language,
  style: DayStyle = 'date',
): string {
  const { locale, patterns } = CALENDARS[language];
  return format(parseISO(day), patterns[style], { locale });
}
