import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Topic } from '@santun/domain/core';
import type { News } from '@santun/domain/news';
import { reportCrash } from '../device/crashReports.ts';
import { writeCached } from '../offline/cache.ts';
import { callerOf, type SessionState } from '../redux/session.ts';
import { readDated, readKey } from '../redux/status.ts';
import { api, followsNews } from './api.ts';
import type { Call } from './baseQuery.ts';
import { live } from './client.ts';

interface Lifecycle<Data> {
  dispatch: ThunkDispatch<unknown, unknown, UnknownAction>;
  getState: () => unknown;
  getCacheEntry: () => {
    data?: Data;
    endpointName?: string;
    requestId?: string;
    isSuccess: boolean;
  };
  updateCachedData: (recipe: () => Data) => unknown;
  cacheEntryRemoved: Promise<void>;
}

/**
 * An `onCacheEntryAdded` for a read that the news keeps up to date. `apply` gives
 * nothing when the phone has missed something, and the read is then fetched.
 */
export function takesNews<Data extends object>(
  topic: Topic,
  storedAs: Call | string,
  apply: (held: Data, news: News) => Data | undefined,
) {
  return async (_args: void, entry: Lifecycle<Data>): Promise<void> => {
    const { dispatch } = entry;
    const { endpointName } = entry.getCacheEntry();
    const fetching = (): Promise<unknown> | undefined =>
      dispatch(
        api.util.getRunningQueryThunk(
          endpointName as never,
          undefined as never,
        ),
      );

    async function take(news: News, lastRequest?: string): Promise<void> {
      // A reply that is on its way may be older than this, and must not undo it.
      while (fetching()) await fetching();
      const { data: held, requestId, isSuccess } = entry.getCacheEntry();
      // One that was asked for since is newer, and must not be undone.
      if (isSuccess && requestId !== lastRequest) return;
      const { session } = entry.getState() as { session: SessionState };
      const caller = callerOf(session);
      if (caller?.centreId !== news.centre_id) return;
      const value = held && apply(held, news);
      if (!value)
        return void dispatch(api.util.invalidateTags(followsNews(topic)));
      if (value === held) return;
      const fetchedAt = news.as_of;
      // Frozen, or Immer would walk through every record.
      entry.updateCachedData(() => Object.freeze(value));
      dispatch(readDated({ key: readKey({ endpointName }), fetchedAt }));
      const key = JSON.stringify([caller, storedAs]);
      writeCached(key, { value, fetchedAt }).catch(reportCrash);
    }

    let taking = Promise.resolve();
    const stop = live.frames.listen(({ event, data }) => {
      const news = data as News;
      if (event !== 'news' || !news.residents[topic]) return;
      const { requestId } = entry.getCacheEntry();
      taking = taking.then(() => take(news, requestId)).catch(reportCrash);
    });
    await entry.cacheEntryRemoved;
    stop();
  };
}
