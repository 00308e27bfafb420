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

export const { useTimesheetQuery, useExportTimesheetMutation } =
  api.injectEndpoints({
    endpoints: build => ({
      timesheet: build.query<Timesheet, Day>({
        query: month => ({ url: '/timesheet', params: { month } }),
        providesTags: SOURCES.flatMap(topic => follows(topic)),
      }),
      // A mutation, so that payroll never gets a cached copy and every export is audited.
      exportTimesheet: build.mutation<string, Day>({
        query: month => ({ url: '/timesheet/csv', params: { month } }),
        // Reading a reply as text drops the byte order mark that Excel needs.
        transformResponse: (csv: string) => csv.replace(/^\ufeff?/, '\ufeff'),
      }),
    }),
  });
