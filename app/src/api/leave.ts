import type {
  Adjustment,
  HolidayList,
  HolidayListEdit,
  LeaveAccount,
  LeavePolicy,
  LeavePreview,
  PolicyEdit,
  PreviewQuery,
} from '@santun/domain/leave';
import { api, follows, refreshes } from './api.ts';

const balanceSources = [
  ...follows('requests'),
  ...follows('workCalendar'),
  ...follows('staff'),
];

export const {
  useLeavePreviewQuery,
  useLeaveAccountQuery,
  useLeaveAccountsQuery,
  useAdjustLeaveMutation,
  useLeavePolicyQuery,
  useEditLeavePolicyMutation,
  useHolidaysQuery,
  useSaveHolidaysMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    leavePreview: build.query<LeavePreview, PreviewQuery>({
      query: params => ({ url: '/leave/preview', params }),
      // Not `requests`: leave that has just been sent would be found to overlap itself.
      providesTags: [...follows('workCalendar'), ...follows('shifts')],
      keepUnusedDataFor: 0,
      extraOptions: { isFleeting: true },
    }),
    leaveAccount: build.query<LeaveAccount, { userId: string; year: number }>({
      query: ({ userId, year }) => ({
        url: `/leave/balances/${userId}`,
        params: { year },
      }),
      providesTags: balanceSources,
    }),
    leaveAccounts: build.query<LeaveAccount[], number>({
      query: year => ({
        url: '/leave/balances',
        params: { year },
        allPages: true,
      }),
      providesTags: balanceSources,
    }),
    adjustLeave: build.mutation<LeaveAccount, Adjustment & { userId: string }>({
      query: ({ userId, ...data }) => ({
        method: 'PUT',
        url: `/leave/balances/${userId}`,
        data,
      }),
      invalidatesTags: refreshes('workCalendar'),
    }),
    leavePolicy: build.query<LeavePolicy, void>({
      query: () => ({ url: '/leave/policy' }),
      providesTags: [...follows('workCalendar'), ...follows('centres')],
    }),
    editLeavePolicy: build.mutation<LeavePolicy, PolicyEdit>({
      query: data => ({ method: 'PATCH', url: '/leave/policy', data }),
      invalidatesTags: refreshes('workCalendar'),
    }),
    holidays: build.query<HolidayList, number>({
      query: year => ({ url: '/leave/holidays', params: { year } }),
      providesTags: [...follows('workCalendar'), ...follows('centres')],
    }),
    saveHolidays: build.mutation<HolidayList, HolidayListEdit>({
      query: data => ({ method: 'PUT', url: '/leave/holidays', data }),
      invalidatesTags: refreshes('workCalendar'),
    }),
  }),
});
