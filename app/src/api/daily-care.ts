import {
  mergeCare,
  type CareEntry,
  type CareTargets,
  type CareTargetsEdit,
  type HeldCare,
} from '@santun/domain/daily-care';
import type { Day } from '@santun/domain/time';
import { api, follows, refreshes } from './api.ts';
import { heldQuery } from './heldQuery.ts';

const LARGE_HOME_RESIDENTS = 60;

export const {
  useHeldCareQuery,
  useCareEntriesQuery,
  useCareEntryQuery,
  useSetCareTargetsMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    heldCare: build.query<HeldCare, void>({
      queryFn: heldQuery({
        url: '/daily-care',
        merge: mergeCare,
        isLarge: ({ charts }) => charts.length > LARGE_HOME_RESIDENTS,
      }),
      // Merging already keeps the charts that did not change.
      structuralSharing: false,
      providesTags: [...follows('dailyCare'), ...follows('residents')],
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
