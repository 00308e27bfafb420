import type { LeaveType } from '@santun/domain/leave';
import { message } from '@santun/domain/text';
import { addDays, mondayOf, type Day } from '@santun/domain/time';
import { say } from '../../i18n/i18n.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useToday } from '../../offline/useNow.ts';

export function leaveTypeName(type: LeaveType): string {
  return say(message(`leave.types.${type}`));
}

export function useDayRange(): (range: { from: Day; to: Day }) => string {
  const { nearDay } = useFormat();
  return ({ from, to }) =>
    from === to ? nearDay(from) : `${nearDay(from)} – ${nearDay(to)}`;
}

export function useWeekdayName(): (weekday: number) => string {
  const { day } = useFormat();
  const monday = mondayOf(useToday());
  return weekday => day(addDays(monday, weekday - 1), 'longWeekday');
}
