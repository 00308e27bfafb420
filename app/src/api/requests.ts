import type { Page } from '@santun/domain/core';
import type { FileLink } from '@santun/domain/files';
import type {
  Decision,
  NewAbsence,
  NewRequest,
  RequestDetail,
  RequestQuery,
  StaffRequest,
  Withdrawal,
} from '@santun/domain/requests';
import { api, byCursor, follows, refreshes } from './api.ts';
import { forFileLink } from './files.ts';

export type RequestAction = 'approve' | 'reject' | 'cancel' | 'withdraw';

export const {
  useRequestsInfiniteQuery,
  useRequestQuery,
  useRequestAttachmentQuery,
  useSubmitRequestMutation,
  useRecordAbsenceMutation,
  useActOnRequestMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    requests: build.infiniteQuery<Page<StaffRequest>, RequestQuery, string>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam: cursor }) => ({
        url: '/requests',
        params: { ...queryArg, cursor },
      }),
      providesTags: [...follows('requests'), ...follows('staff')],
    }),
    request: build.query<RequestDetail, string>({
      query: id => ({ url: `/requests/${id}` }),
      // It shows a balance, shifts, other people's leave or the stock in hand.
      providesTags: (
        ['requests', 'workCalendar', 'shifts', 'products'] as const
      ).flatMap(topic => follows(topic)),
    }),
    requestAttachment: build.query<FileLink, string>({
      query: id => ({ url: `/requests/${id}/attachment` }),
      ...forFileLink,
    }),
    submitRequest: build.mutation<StaffRequest, NewRequest>({
      query: data => ({ method: 'POST', url: '/requests', data }),
      invalidatesTags: refreshes('requests'),
    }),
    recordAbsence: build.mutation<StaffRequest, NewAbsence>({
      query: data => ({ method: 'POST', url: '/requests/absences', data }),
      invalidatesTags: refreshes('requests'),
    }),
    actOnRequest: build.mutation<
      StaffRequest,
      { id: string; action: RequestAction; data: Decision | Withdrawal }
    >({
      query: ({ id, action, data }) => ({
        method: 'POST',
        url: `/requests/${id}/${action}`,
        data,
      }),
      invalidatesTags: [...refreshes('requests'), ...refreshes('products')],
    }),
  }),
});
