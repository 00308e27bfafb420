import { createApi } from '@reduxjs/toolkit/query/react';
import { TOPICS, type Page, type Topic } from '@santun/domain/core';
import { baseQuery } from './baseQuery.ts';

/** Each area adds its endpoints to this, in the file beside it that bears its name. */
export const api = createApi({
  baseQuery,
  tagTypes: TOPICS,
  keepUnusedDataFor: 300,
  refetchOnMountOrArgChange: 60,
  endpoints: () => ({}),
});

type Tag = { type: Topic; id?: string };

const ANY = 'any';

/** For a read: follows one record or resident of a topic or, with no id, all of them. */
export function follows(topic: Topic, id: string = ANY): Tag[] {
  return [{ type: topic, id }];
}

/** For a write: refreshes the reads that follow this id or, with no id, the whole topic. */
export function refreshes(topic: Topic, id?: string): Tag[] {
  return id ? [...follows(topic, id), ...follows(topic)] : [{ type: topic }];
}

/** The `infiniteQueryOptions` of a list that grows as it is scrolled. */
export const byCursor = {
  initialPageParam: '',
  getNextPageParam: ({ next }: Page<unknown>): string | null => next,
};
