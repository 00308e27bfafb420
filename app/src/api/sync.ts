import type { Decline, HeldWrite } from '@santun/domain/sync';
import { api, follows, refreshes } from './api.ts';

export const {
  useHeldWritesQuery,
  useDeclinedWritesQuery,
  useAcceptHeldWriteMutation,
  useDeclineHeldWriteMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    heldWrites: build.query<HeldWrite[], void>({
      query: () => ({ url: '/held-writes', allPages: true }),
      providesTags: follows('heldWrites'),
    }),
    declinedWrites: build.query<string[], void>({
      query: () => ({ url: '/held-writes/declined', allPages: true }),
      providesTags: follows('heldWrites'),
    }),
    acceptHeldWrite: build.mutation<HeldWrite, string>({
      query: id => ({
        method: 'POST',
        url: `/held-writes/${id}/accept`,
        data: {},
      }),
      invalidatesTags: refreshes('heldWrites'),
    }),
    declineHeldWrite: build.mutation<HeldWrite, Decline & { id: string }>({
      query: ({ id, ...data }) => ({
        method: 'POST',
        url: `/held-writes/${id}/decline`,
        data,
      }),
      invalidatesTags: refreshes('heldWrites'),
    }),
  }),
});
