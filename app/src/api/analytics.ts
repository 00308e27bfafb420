import type { Analytics, DoseFigures, Period } from '@santun/domain/analytics';
import { api, follows } from './api.ts';

export const { useAnalyticsQuery, useDoseFiguresQuery } = api.injectEndpoints({
  endpoints: build => ({
    analytics: build.query<Analytics, Period>({
      query: params => ({ url: '/analytics', params }),
      providesTags: [...follows('enquiries'), ...follows('products')],
    }),
    // Follows nothing, or a round would recount a year of doses at every tap.
    doseFigures: build.query<DoseFigures, Period>({
      query: params => ({ url: '/analytics/doses', params }),
    }),
  }),
});
