import type { Day } from '@santun/domain/time';
import type { Timesheet } from '@santun/domain/timesheets';
import { api, follows } from './api.ts';

const SOURCES = [
  'attendance',
  'shifts',
  'requests',
  'staff',
  'workCalendar',
] as const;

export const { useTimesheetQuery } = api.injectEndpoints({
  endpoints: build => ({
    timesheet: build.query<Timesheet, Day>({
      query: month => ({ url: '/timesheet', params: { month } }),
      providesTags: SOURCES.flatMap(topic => follows(topic)),
    }),
  }),
});
