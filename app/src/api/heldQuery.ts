import type { BaseQueryApi, QueryReturnValue } from '@reduxjs/toolkit/query';
import type { Held } from '@santun/domain/sync';
import { startOfMinute } from '@santun/domain/time';
import { isEqual } from 'es-toolkit';
import { reportCrash } from '../device/crashReports.ts';
import {
  forgetCached,
  readCached,
  supersedeCached,
  writeCached,
} from '../offline/cache.ts';
import { callerOf, type SessionState } from '../redux/session.ts';
import type { ReadMeta } from './baseQuery.ts';
import { client } from './client.ts';
import { failureOf, isRefusal, type Failure } from './failure.ts';

/** The socket brings changes as they happen. This is for the passing of time, and a busy server. */
export const HELD_POLLING = { pollingInterval: 300_000 };

interface Source<Data> {
  url: string;
  merge: (held: Data | undefined, reply: Data) => Data;
  /** Storing it would be felt, so that is done only once a minute. */
  isLarge: (data: Data) => boolean;
}

interface State<Data> {
  session: SessionState;
  api: { queries: Record<string, { data?: Data } | undefined> };
}

/**
 * A `queryFn` like any stored read, except that it asks only for what has
 * changed: every record made in the centre refreshes it on every phone. Its data
 * is frozen, or Immer would walk through every record.
 */
export function heldQuery<Data extends Held>({
  url,
  merge,
  isLarge,
}: Source<Data>) {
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
      const canWait =
        held &&
        isLarge(value) &&
        startOfMinute(held.as_of) === startOfMinute(value.as_of);
      if (isEqual(caller, callerOf(state().session))) {
        const cached = { value, fetchedAt: value.as_of };
        if (canWait) supersedeCached(key, cached);
        else writeCached(key, cached).catch(reportCrash);
      }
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
