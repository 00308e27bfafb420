import { createApi } from '@reduxjs/toolkit/query/react';
import { TOPICS, type Page, type Topic } from '@santun/domain/core';
import { baseQuery } from './baseQuery.ts';

/** Each area adds its endpoints to this, in the file beside it that bears its name. */
export const api = createApi({
  baseQuery,
  tagTypes: TOPICS,
  // By default one request that hangs would hold up every refresh.
  invalidationBehavior: 'immediately',
  keepUnusedDataFor: 300,
  refetchOnMountOrArgChange: 60,
  endpoints: () => ({}),
});

type Tag = { type: Topic; id?: string };

const ANY = 'any';
const NEWS = 'news';

/** For a read: follows one record or resident of a topic or, with no id, all of them. */
export function follows(topic: Topic, id: string = ANY): Tag[] {
  return [{ type: topic, id }];
}

/** For a read that `takesNews`: follows all of a topic that the news does not tell. */
export function followsNews(topic: Topic): Tag[] {
  return follows(topic, NEWS);
}

/** For a change that the news tells: refreshes only the reads that do not take it. */
export function refreshesBesideNews(topic: Topic, id: string): Tag[] {
  return [...follows(topic, id), ...follows(topic)];
}

/** For a write: refreshes the reads that follow this id or, with no id, the whole topic. */
export function refreshes(topic: Topic, id?: string): Tag[] {
  return id
    ? [...refreshesBesideNews(topic, id), ...followsNews(topic)]
    : [{ type: topic }];
}

/** The `infiniteQueryOptions` of a list that grows as it is scrolled. */
export const byCursor = {
  initialPageParam: '',
  getNextPageParam: ({ next }: Page<unknown>): string | null => next,
};
