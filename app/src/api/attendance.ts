import type {
  AttendanceEdit,
  AttendanceOverview,
  AttendanceRecord,
  HistoryRecord,
  NewAttendance,
  PersonMonth,
} from '@santun/domain/attendance';
import type { Shift } from '@santun/domain/roster';
import { api, follows, refreshes } from './api.ts';

const followsWork = [
  ...follows('attendance'),
  ...follows('shifts'),
  ...follows('requests'),
];

export const {
  useAttendanceHistoryQuery,
  useMissedShiftsQuery,
  useAttendanceOverviewQuery,
  useAddAttendanceMutation,
  useCorrectAttendanceMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    attendanceHistory: build.query<HistoryRecord[], PersonMonth>({
      query: params => ({ url: '/attendance', params, allPages: true }),
      providesTags: followsWork,
    }),
    missedShifts: build.query<Shift[], PersonMonth>({
      query: params => ({ url: '/attendance/missed', params, allPages: true }),
      providesTags: followsWork,
    }),
    attendanceOverview: build.query<AttendanceOverview, void>({
      query: () => ({ url: '/attendance/overview' }),
      providesTags: followsWork,
    }),
    addAttendance: build.mutation<AttendanceRecord, NewAttendance>({
      query: data => ({ method: 'POST', url: '/attendance', data }),
      invalidatesTags: refreshes('attendance'),
    }),
    correctAttendance: build.mutation<
      AttendanceRecord,
      AttendanceEdit & { id: string }
    >({
      query: ({ id, ...data }) => ({
        method: 'PATCH',
        url: `/attendance/${id}`,
        data,
      }),
      invalidatesTags: refreshes('attendance'),
    }),
  }),
});
