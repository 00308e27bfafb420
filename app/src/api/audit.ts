import type { AuditPage, AuditSearch } from '@santun/domain/audit';
import { api, byCursor } from './api.ts';

export const { useAuditTrailInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    auditTrail: build.infiniteQuery<AuditPage, AuditSearch, string>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam: cursor }) => ({
        method: 'POST',
        url: '/audit/search',
        data: { ...queryArg, cursor },
      }),
      // Every write adds to it, so it is read afresh for each search and never stored.
      keepUnusedDataFor: 0,
      extraOptions: { isFleeting: true },
    }),
  }),
});
