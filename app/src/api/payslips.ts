import type { Page } from '@santun/domain/core';
import type {
  NewPayslip,
  OpenedPayslip,
  Payslip,
  PayslipAssignment,
  Publication,
} from '@santun/domain/payslips';
import type { Day } from '@santun/domain/time';
import { api, byCursor, follows, refreshes } from './api.ts';
import { forFileLink } from './files.ts';

const providesTags = follows('payslips');
const invalidatesTags = refreshes('payslips');

export const {
  useOwnPayslipsInfiniteQuery,
  useMonthPayslipsQuery,
  usePayslipFileQuery,
  useAddPayslipMutation,
  useAssignPayslipMutation,
  usePublishPayslipsMutation,
  useWithdrawPayslipMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    ownPayslips: build.infiniteQuery<Page<Payslip>, void, string>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam }) => ({
        url: '/payslips',
        params: { cursor: pageParam },
      }),
      providesTags,
    }),
    monthPayslips: build.query<Payslip[], Day>({
      query: month => ({
        url: '/payslips/all',
        params: { month },
        allPages: true,
      }),
      providesTags,
    }),
    payslipFile: build.query<OpenedPayslip, string>({
      query: id => ({ url: `/payslips/${encodeURIComponent(id)}/file` }),
      ...forFileLink,
    }),
    addPayslip: build.mutation<Payslip, NewPayslip>({
      query: data => ({ method: 'POST', url: '/payslips', data }),
      invalidatesTags,
    }),
    assignPayslip: build.mutation<Payslip, PayslipAssignment & { id: string }>({
      query: ({ id, ...data }) => ({
        method: 'PATCH',
        url: `/payslips/${id}`,
        data,
      }),
      invalidatesTags,
    }),
    publishPayslips: build.mutation<void, Publication>({
      query: data => ({ method: 'POST', url: '/payslips/publish', data }),
      invalidatesTags,
    }),
    withdrawPayslip: build.mutation<void, string>({
      query: id => ({ method: 'DELETE', url: `/payslips/${id}` }),
      invalidatesTags,
    }),
  }),
});
