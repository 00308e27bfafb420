import {
  mergeCare,
  type CareEntry,
  type CareTargets,
  type CareTargetsEdit,
  type HeldCare,
} from '@santun/domain/daily-care';
import type { Day } from '@santun/domain/time';
import { api, follows, followsNews, refreshes } from './api.ts';
import { heldQuery } from './heldQuery.ts';

export const {
  useHeldCareQuery,
  useCareEntriesQuery,
  useCareEntryQuery,
  useSetCareTargetsMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    heldCare: build.query<HeldCare, void>({
      ...heldQuery({
        url: '/daily-care',
        topic: 'dailyCare',
        merge: mergeCare,
        sequelIn: news => news.daily_care,
      }),
      providesTags: [...followsNews('dailyCare'), ...follows('residents')],
    }),
    careEntries: build.query<
      CareEntry[],
      { residentId: string; from: Day; to: Day }
    >({
      query: ({ residentId, ...params }) => ({
        url: `/residents/${residentId}/daily-care`,
        params,
        allPages: true,
      }),
      providesTags: (_entries, _error, { residentId }) =>
        follows('dailyCare', residentId),
    }),
    careEntry: build.query<CareEntry, string>({
      query: id => ({ url: `/daily-care/${id}` }),
      providesTags: entry => follows('dailyCare', entry?.resident_id),
    }),
    setCareTargets: build.mutation<
      CareTargets,
      CareTargetsEdit & { residentId: string }
    >({
      query: ({ residentId, ...data }) => ({
        method: 'PUT',
        url: `/residents/${residentId}/care-targets`,
        data,
      }),
      invalidatesTags: refreshes('dailyCare'),
    }),
  }),
});
