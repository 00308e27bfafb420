import { skipToken } from '@reduxjs/toolkit/query';
import type { Resident, ResidentPhoto } from '@santun/domain/residents';
import { difference, isEqual } from 'es-toolkit';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { reportCrash } from '../device/crashReports.ts';
import { cacheStorage } from '../device/storage.ts';
import { forgetCached, readCached, writeCached } from '../offline/cache.ts';
import { callerOf } from '../redux/session.ts';
import type { store, StoreState } from '../redux/store.ts';
import { api } from './api.ts';
import { failureOf, isRefusal } from './failure.ts';
import { residentListApi } from './residents.ts';

type Portrayed = Pick<Resident, 'id' | 'photo_id'>;
type StoreDispatch = typeof store.dispatch;

// A photo never changes under its id, so it is kept until no resident has it.
const NEVER_OLD = '9999-01-01T00:00:00.000Z';

const keyOf = ({ photo_id }: Portrayed): string => `photo ${photo_id}`;
const isPhotoKey = (key: string): boolean => /^photo \S+$/.test(key);

const { residentPhoto } = api.injectEndpoints({
  endpoints: build => ({
    residentPhoto: build.query<string, Portrayed>({
      async queryFn(resident, { getState }, _options, call) {
        const caller = (): unknown =>
          callerOf((getState() as StoreState).session);
        const asker = caller();
        const stored = await readCached(keyOf(resident)).catch(reportCrash);
        if (stored) return { data: stored.value as string };

        const { data, error } = await call({
          url: `/residents/${resident.id}/photo`,
        });
        if (error) return { error };
        const { uri } = data as ResidentPhoto;
        if (isEqual(asker, caller()))
          await writeCached(keyOf(resident), {
            value: uri,
            fetchedAt: NEVER_OLD,
          }).catch(reportCrash);
        return { data: uri };
      },
      // Stored above, because an ordinary read would be fetched again each time it is shown.
      extraOptions: { isFleeting: true },
      keepUnusedDataFor: 20,
    }),
  }),
}).endpoints;

export function usePhotoOf({ id, photo_id }: Portrayed): string | undefined {
  return residentPhoto.useQuery(photo_id ? { id, photo_id } : skipToken)
    .currentData;
}

/** One at a time, so that the round's own calls never wait behind photos. */
async function storePhotos(
  residents: Resident[],
  dispatch: StoreDispatch,
  signal: AbortSignal,
): Promise<void> {
  const portrayed = residents.filter(({ photo_id }) => photo_id);
  const stored = (await cacheStorage.getAllKeys()).filter(isPhotoKey);
  await forgetCached(difference(stored, portrayed.map(keyOf)));
  const held = new Set(stored);
  for (const { id, photo_id, status } of portrayed) {
    if (signal.aborted) return;
    if (status === 'inactive' || held.has(keyOf({ id, photo_id }))) continue;
    const { error } = await dispatch(
      residentPhoto.initiate({ id, photo_id }, { subscribe: false }),
    );
    if (error && !isRefusal(failureOf(error))) return;
  }
}

/** Holds every profile and photo on the phone, whether or not its screen was ever opened. */
export function KeepResidents(): null {
  const dispatch = useDispatch<StoreDispatch>();
  const { currentData, fulfilledTimeStamp } =
    residentListApi.useResidentsQuery();
  // Runs after each read, so that a reconnection takes up what an outage cut short.
  useEffect(() => {
    if (!currentData) return;
    const run = new AbortController();
    storePhotos(currentData, dispatch, run.signal).catch(reportCrash);
    return () => run.abort();
  }, [currentData, fulfilledTimeStamp, dispatch]);
  return null;
}
