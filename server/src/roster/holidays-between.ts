import { yearOf } from '@santun/domain/leave';
import type { RosterHoliday } from '@santun/domain/roster';
import type { Day } from '@santun/domain/time';
import { compact, range } from 'es-toolkit';
import type { CalendarService } from '../leave/calendar.service.ts';
import type { CentreScope } from '../platform/database/scope.ts';

/** The centre's holidays on these days, replacement days included. */
export async function holidaysBetween(
  calendar: CalendarService,
  scope: CentreScope,
  [from, to]: [Day, Day],
): Promise<RosterHoliday[]> {
  const years = await Promise.all(
    range(yearOf(from), yearOf(to) + 1).map(year =>
      calendar.holidays(scope, year),
    ),
  );
  return years
    .flatMap(({ holidays }) => holidays)
    .flatMap(({ date, replaced_on, name }) =>
      compact([date, replaced_on]).map(day => ({ day, name })),
    )
    .filter(({ day }) => from <= day && day <= to);
}
