import type { DrugLine, LinedRegister } from '@santun/domain/controlled-drugs';
import type { Page } from '@santun/domain/core';
import { api, byCursor, follows, refreshes } from './api.ts';

export const {
  useOpenRegistersQuery,
  useClosedRegistersInfiniteQuery,
  useDrugRegisterQuery,
  useDrugLinesInfiniteQuery,
  useExplainDrugEntryMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    openRegisters: build.query<LinedRegister[], void>({
      query: () => ({ url: '/drug-registers', allPages: true }),
      // A register bears its order's drug, and closes with the order or its resident's stay.
      providesTags: [
        ...follows('controlledDrugs'),
        ...follows('medications'),
        ...follows('residents'),
      ],
    }),
    closedRegisters: build.infiniteQuery<Page<LinedRegister>, void, string>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam: cursor }) => ({
        url: '/drug-registers',
        params: { closed: true, cursor },
      }),
      providesTags: [...follows('controlledDrugs'), ...follows('medications')],
    }),
    drugRegister: build.query<LinedRegister, string>({
      query: id => ({ url: `/drug-registers/${id}` }),
      providesTags: (_register, _error, id) => follows('controlledDrugs', id),
    }),
    drugLines: build.infiniteQuery<Page<DrugLine>, string, string>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: id, pageParam: cursor }) => ({
        url: `/drug-registers/${id}/entries`,
        params: { cursor },
      }),
      providesTags: (_pages, _error, id) => follows('controlledDrugs', id),
    }),
    explainDrugEntry: build.mutation<
      DrugLine,
      { entryId: string; id: string; note: string }
    >({
      query: ({ entryId, ...data }) => ({
        method: 'POST',
        url: `/drug-entries/${entryId}/explain`,
        data,
      }),
      invalidatesTags: refreshes('controlledDrugs'),
    }),
  }),
});
