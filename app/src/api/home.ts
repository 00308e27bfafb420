import type { Topic } from '@santun/domain/core';
import type { Home } from '@santun/domain/home';
import { abnormalVitalsAfter } from '@santun/domain/news';
import { api, follows, followsNews } from './api.ts';
import { takesNews } from './takesNews.ts';

const HOME = { url: '/home' };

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
];

export const homeApi = api.injectEndpoints({
  endpoints: build => ({
    home: build.query<Home, void>({
      query: () => HOME,
      onCacheEntryAdded: takesNews<Home>('vitals', HOME, (home, news) => ({
        ...home,
        abnormal_vitals: abnormalVitalsAfter(home.abnormal_vitals, news),
      })),
      providesTags: [
        ...SHOWN_ON_HOME.flatMap(topic => follows(topic)),
        ...followsNews('vitals'),
      ],
    }),
  }),
});

export const { useHomeQuery } = homeApi;
