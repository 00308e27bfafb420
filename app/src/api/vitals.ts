import type { Page } from '@santun/domain/core';
import type {
  TrendPoint,
  TrendQuery,
  VitalReading,
} from '@santun/domain/vitals';
import { api, byCursor, follows } from './api.ts';

export const {
  useVitalsInfiniteQuery,
  useVitalReadingQuery,
  useLatestVitalsQuery,
  useVitalsTrendQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    vitals: build.infiniteQuery<Page<VitalReading>, string, string>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: residentId, pageParam: cursor }) => ({
        url: `/residents/${residentId}/vitals`,
        params: { cursor },
      }),
      providesTags: (_pages, _error, residentId) =>
        follows('vitals', residentId),
    }),
    vitalReading: build.query<VitalReading, string>({
      query: id => ({ url: `/vitals/${id}` }),
      providesTags: reading => follows('vitals', reading?.resident_id),
    }),
    latestVitals: build.query<VitalReading[], string>({
      query: residentId => ({
        url: `/residents/${residentId}/vitals/latest`,
        allPages: true,
      }),
      providesTags: (_readings, _error, residentId) =>
        follows('vitals', residentId),
    }),
    vitalsTrend: build.query<TrendPoint[], TrendQuery & { residentId: string }>(
      {
        query: ({ residentId, ...params }) => ({
          url: `/residents/${residentId}/vitals/trend`,
          params,
          allPages: true,
        }),
        providesTags: (_points, _error, { residentId }) =>
          follows('vitals', residentId),
      },
    ),
  }),
});
