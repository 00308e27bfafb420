import type { Page } from '@santun/domain/core';
import type {
  Enquiry,
  EnquiryCounts,
  EnquiryEdit,
  EnquiryEvent,
  EnquiryQuery,
  NewEnquiry,
  PhoneLookup,
  SourceFilter,
} from '@santun/domain/enquiries';
import { api, byCursor, follows, refreshes } from './api.ts';

// An enquiry names the resident who was created from it.
const followsWithResident = (id?: string): ReturnType<typeof follows> => [
  ...follows('enquiries', id),
  ...follows('residents'),
];

export const {
  useEnquiriesInfiniteQuery,
  useEnquiryCountsQuery,
  useEnquiryQuery,
  useEnquiryHistoryInfiniteQuery,
  useEnquirySearchQuery,
  usePhoneLookupQuery,
  useAddEnquiryMutation,
  useEditEnquiryMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    enquiries: build.infiniteQuery<Page<Enquiry>, EnquiryQuery, string>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam: cursor }) => ({
        url: '/enquiries',
        params: { ...queryArg, cursor },
      }),
      providesTags: followsWithResident(),
    }),
    enquiryCounts: build.query<EnquiryCounts, SourceFilter>({
      query: params => ({ url: '/enquiries/counts', params }),
      providesTags: follows('enquiries'),
    }),
    enquiry: build.query<Enquiry, string>({
      query: id => ({ url: `/enquiries/${id}` }),
      providesTags: (_enquiry, _failure, id) => followsWithResident(id),
    }),
    enquiryHistory: build.infiniteQuery<Page<EnquiryEvent>, string, string>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: id, pageParam: cursor }) => ({
        url: `/enquiries/${id}/history`,
        params: { cursor },
      }),
      providesTags: (_pages, _failure, id) => follows('enquiries', id),
    }),
    enquirySearch: build.query<Page<Enquiry>, string>({
      query: text => ({
        method: 'POST',
        url: '/enquiries/search',
        data: { text },
      }),
      extraOptions: { isFleeting: true },
      providesTags: followsWithResident(),
    }),
    phoneLookup: build.query<PhoneLookup, string>({
      query: phone => ({
        method: 'POST',
        url: '/enquiries/phone-lookup',
        data: { phone },
      }),
      extraOptions: { isFleeting: true },
      providesTags: follows('enquiries'),
    }),
    addEnquiry: build.mutation<Enquiry, NewEnquiry>({
      query: data => ({ method: 'POST', url: '/enquiries', data }),
      invalidatesTags: refreshes('enquiries'),
    }),
    editEnquiry: build.mutation<Enquiry, EnquiryEdit & { id: string }>({
      query: ({ id, ...data }) => ({
        method: 'PATCH',
        url: `/enquiries/${id}`,
        data,
      }),
      invalidatesTags: refreshes('enquiries'),
    }),
  }),
});
