import type { Resident } from '@santun/domain/residents';
import { api } from '../../../app/src/api/api.ts';
import {
  cachedKeys,
  clearCache,
  readCached,
  writeCached,
} from '../../../app/src/offline/cache.ts';
import { store } from '../../../app/src/redux/store.ts';
import type { Stop } from './stop.ts';

export type Forget = (next: Stop) => Promise<void>;

/** A stop about one resident keeps the list of residents, without which it would never reach its own reads. */
export async function startForgetting(): Promise<Forget> {
  const key =
    (await cachedKeys()).find(each => each.includes('"/residents"')) ?? '';
  const held = await readCached(key);
  const residents = (held?.value ?? []) as Resident[];
  return async ({ params = {} }) => {
    await clearCache();
    if (held && residents.some(({ id }) => Object.values(params).includes(id)))
      await writeCached(key, held);
    store.dispatch(api.util.resetApiState());
  };
}
