import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import type { Page } from '@santun/domain/core';
import type { Instant } from '@santun/domain/time';
import type { AxiosRequestConfig } from 'axios';
import { isEqual } from 'es-toolkit';
import { reportCrash } from '../device/crashReports.ts';
import { forgetCached, readCached, writeCached } from '../offline/cache.ts';
import { callerOf, type SessionState } from '../redux/session.ts';
import { client, clock } from './client.ts';
import { failureOf, isRefusal, type Failure } from './failure.ts';

export interface Call extends Pick<
  AxiosRequestConfig<unknown>,
  'url' | 'method' | 'data' | 'timeout'
> {
  params?: object;
  /** Follows a list's cursor to its end, and yields the items as one array. */
  allPages?: boolean;
}

interface CallOptions {
  /** Keeps a reply that expires, such as a signed URL, out of the phone's storage. */
  isFleeting?: boolean;
  /** For the calls that need no sign-in. */
  isPublic?: boolean;
}

export interface ReadMeta {
  fetchedAt: Instant;
  isFromStorage: boolean;
}

interface State {
  session: SessionState;
  api: { queries: Record<string, { data?: unknown } | undefined> };
}

async function send({
  allPages,
  ...config
}: Call & Pick<AxiosRequestConfig, 'caller'>): Promise<unknown> {
  if (!allPages) return client.request(config);
  const items: unknown[] = [];
  let cursor: string | null | undefined;
  do {
    const page: Page<unknown> = await client.request({
      ...config,
      params: { ...config.params, cursor },
    });
    items.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return items;
}

/** A read that has nothing to show yet answers from storage, and is then fetched afresh. */
export const baseQuery: BaseQueryFn<
  Call,
  unknown,
  Failure,
  CallOptions,
  ReadMeta
> = async (
  call,
  { getState, type, queryCacheKey = '' },
  { isFleeting, isPublic } = {},
) => {
  const state = (): State => getState() as State;
  const caller = isPublic ? undefined : callerOf(state().session);
  const key =
    caller && type === 'query' && !isFleeting && JSON.stringify([caller, call]);

  if (key && state().api.queries[queryCacheKey]?.data === undefined) {
    const stored = await readCached(key).catch(reportCrash);
    if (stored)
      return {
        data: stored.value,
        meta: { fetchedAt: stored.fetchedAt, isFromStorage: true },
      };
  }
  try {
    const value = await send({ ...call, caller });
    const fetchedAt = clock.now();
    // A reply that lands after a sign-out or a switch must not refill the cleared cache.
    if (key && isEqual(caller, callerOf(state().session)))
      writeCached(key, { value, fetchedAt }).catch(reportCrash);
    return { data: value, meta: { fetchedAt, isFromStorage: false } };
  } catch (error) {
    const failure = failureOf(error);
    if (key && isRefusal(failure)) forgetCached([key]).catch(reportCrash);
    return { error: failure };
  }
};
