import type { Analytics, Period } from '@santun/domain/analytics';
import { api, follows } from './api.ts';

export const { useAnalyticsQuery } = api.injectEndpoints({
  endpoints: build => ({
    // Doses are not followed, or a round would recount a year of them at every tap.
    analytics: build.query<Analytics, Period>({
      query: params => ({ url: '/analytics', params }),
      providesTags: [...follows('enquiries'), ...follows('products')],
    }),
  }),
});
