import type { Topic } from '@santun/domain/core';
import type { Home } from '@santun/domain/home';
import { api, follows } from './api.ts';

const SHOWN_ON_HOME: Topic[] = [
  'attendance',
  'channels',
  'enquiries',
  'heldWrites',
  'incidents',
  'products',
  'requests',
  'residents',
  'shifts',
  'vitals',
];

export const { useHomeQuery } = api.injectEndpoints({
  endpoints: build => ({
    home: build.query<Home, void>({
      query: () => ({ url: '/home' }),
      providesTags: SHOWN_ON_HOME.flatMap(topic => follows(topic)),
    }),
  }),
});
