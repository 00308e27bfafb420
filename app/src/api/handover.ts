import type {
  Handover,
  HandoverKey,
  LatestHandovers,
} from '@santun/domain/handover';
import type { Topic } from '@santun/domain/core';
import { api, follows } from './api.ts';

const QUIET_TOPICS: Topic[] = ['handovers', 'incidents', 'shifts'];

/** What a handover is built from. */
export const HANDED_TOPICS: Topic[] = [
  'dailyCare',
  'incidents',
  'mar',
  'medications',
  'notes',
  'residents',
  'vitals',
];

export const { useHandoverQuery, useLatestHandoversQuery } =
  api.injectEndpoints({
    endpoints: build => ({
      handover: build.query<Handover, HandoverKey>({
        query: params => ({ url: '/handover', params }),
        providesTags: [...QUIET_TOPICS, ...HANDED_TOPICS].flatMap(topic =>
          follows(topic),
        ),
      }),
      // Every phone holds this, so it is polled and not built again at each dose.
      latestHandovers: build.query<LatestHandovers, void>({
        query: () => ({ url: '/handover/latest' }),
        providesTags: QUIET_TOPICS.flatMap(topic => follows(topic)),
      }),
    }),
  });
