import type { Caller } from '../api/ApiClient.ts';
import { cachedKeys, forgetCached, moveCached } from './cache.ts';

// Reads whose reply is true for every member of a centre. Any other is personal.
const WARD_URL =
  /^\/residents$|^(\/residents\/[^/]+)?\/(mar|medications|vitals|notes|care-plans|daily-care|drug-registers|incidents|handover)(\/|$)/;

interface StoredList {
  key: string;
  owner: Caller;
  read: unknown[];
  isWards: boolean;
}

/** A list's key is `[caller, call or URL, …]`. Photos have no owner, and are left out. */
async function storedLists(): Promise<StoredList[]> {
  return (await cachedKeys())
    .filter(key => key.startsWith('['))
    .map(key => {
      const [owner, ...read] = JSON.parse(key) as [
        Caller,
        string | { url: string },
      ];
      const [call] = read;
      const url = typeof call === 'string' ? call : call.url;
      return { key, owner, read, isWards: WARD_URL.test(url) };
    });
}

/** Gives the next person the newest residents and charts that anyone read on this device. */
export async function takeOverWardLists(next: Caller): Promise<void> {
  for (const { key, owner, read, isWards } of await storedLists()) {
    const isColleagues =
      owner.centreId === next.centreId && owner.userId !== next.userId;
    if (isWards && isColleagues)
      await moveCached(key, JSON.stringify([next, ...read]));
  }
}

/** Forgets all but these people's own lists, and the ward's lists at their centres. */
export async function keepListsFor(callers: Caller[]): Promise<void> {
  const unneeded = (await storedLists()).filter(
    ({ owner, isWards }) =>
      !callers.some(
        ({ userId, centreId }) =>
          centreId === owner.centreId && (isWards || userId === owner.userId),
      ),
  );
  await forgetCached(unneeded.map(({ key }) => key));
}

export async function forgetPersonalLists(userId: string): Promise<void> {
  const personal = (await storedLists()).filter(
    ({ owner, isWards }) => owner.userId === userId && !isWards,
  );
  await forgetCached(personal.map(({ key }) => key));
}
