import type { BaseQueryApi, QueryReturnValue } from '@reduxjs/toolkit/query';
import type { Topic } from '@santun/domain/core';
import { heldAfter, type News, type Sequel } from '@santun/domain/news';
import type { Held } from '@santun/domain/sync';
import { isEqual } from 'es-toolkit';
import { reportCrash } from '../device/crashReports.ts';
import { forgetCached, readCached, writeCached } from '../offline/cache.ts';
import { callerOf, type SessionState } from '../redux/session.ts';
import type { ReadMeta } from './baseQuery.ts';
import { client } from './client.ts';
import { failureOf, isRefusal, type Failure } from './failure.ts';
import { takesNews } from './takesNews.ts';

/** The socket brings changes as they happen. This is for the passing of time. */
export const HELD_POLLING = { pollingInterval: 300_000 };

interface Source<Data extends Held> {
  url: string;
  topic: Topic;
  merge: (held: Data | undefined, reply: Data) => Data;
  sequelIn: (news: News) => Sequel<Data> | undefined;
}

interface State<Data> {
  session: SessionState;
  api: { queries: Record<string, { data?: Data } | undefined> };
}

/** Its data is frozen, or Immer would walk through every record. */
function catchingUp<Data extends Held>({ url, merge }: Source<Data>) {
  return async (
    _args: void,
    { getState, queryCacheKey = '' }: BaseQueryApi,
  ): Promise<QueryReturnValue<Data, Failure, ReadMeta>> => {
    const state = getState as () => State<Data>;
    const held = state().api.queries[queryCacheKey]?.data;
    const caller = callerOf(state().session);
    const key = JSON.stringify([caller, url]);
    const stored = held ? undefined : await readCached(key).catch(reportCrash);
    if (stored)
      return {
        data: Object.freeze(stored.value as Data),
        meta: { fetchedAt: stored.fetchedAt, isFromStorage: true },
      };
    try {
      const value = merge(
        held,
        await client.request<Data>({
          url,
          params: { since: held?.as_of, mark: held?.mark },
          caller,
        }),
      );
      if (isEqual(caller, callerOf(state().session)))
        writeCached(key, { value, fetchedAt: value.as_of }).catch(reportCrash);
      return {
        data: Object.freeze(value),
        meta: { fetchedAt: value.as_of, isFromStorage: false },
      };
    } catch (error) {
      if (isRefusal(failureOf(error))) forgetCached([key]).catch(reportCrash);
      return { error: failureOf(error) };
    }
  };
}

/** Defines a stored read of the whole centre, which asks only for what has changed and takes the news. */
export function heldQuery<Data extends Held>(
  source: Source<Data>,
): {
  queryFn: ReturnType<typeof catchingUp<Data>>;
  onCacheEntryAdded: ReturnType<typeof takesNews<Data>>;
  structuralSharing: false;
} {
  const { url, topic, merge, sequelIn } = source;
  return {
    queryFn: catchingUp(source),
    onCacheEntryAdded: takesNews<Data>(topic, url, (held, news) =>
      heldAfter(held, sequelIn(news), merge),
    ),
    // Merging already keeps whatever did not change.
    structuralSharing: false,
  };
}
