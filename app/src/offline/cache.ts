import { addHours, type Instant } from '@santun/domain/time';
import { reportCrash } from '../device/crashReports.ts';
import { cacheStorage } from '../device/storage.ts';
import {
  isPartKey,
  partCount,
  partKeys,
  partsOf,
  wholeKeyOf,
} from './parts.ts';

const REST_MS_PER_PART = 1000;
const KEPT_HOURS = 14 * 24;

interface Cached {
  value: unknown;
  fetchedAt: Instant;
}

interface Head {
  fetchedAt: Instant;
  parts: number;
}

/** Storing a large value would be felt, so its key then rests, and its next value waits here. */
const resting = new Map<string, { unwritten?: Cached }>();

// Escaped, so that no cut can fall between the halves of a rare character.
const escapeSurrogates = (json: string): string =>
  json.replace(
    /[\ud800-\udfff]/g,
    half => `\\u${half.charCodeAt(0).toString(16)}`,
  );

export async function readCached(key: string): Promise<Cached | undefined> {
  const unwritten = resting.get(key)?.unwritten;
  if (unwritten) return unwritten;
  // Most values have one part, which then takes one trip to storage.
  let stored = await cacheStorage.getMany([key, ...partKeys(key, 1)]);
  const head = stored[key];
  if (!head) return undefined;
  const { fetchedAt, parts } = JSON.parse(head) as Head;
  const keys = partKeys(key, parts);
  if (parts > 1) stored = await cacheStorage.getMany(keys);
  return {
    fetchedAt,
    value: JSON.parse(keys.map(part => stored[part]).join('')),
  };
}

function rest(key: string, ms: number): void {
  const pause: { unwritten?: Cached } = {};
  resting.set(key, pause);
  setTimeout(() => {
    if (resting.get(key) !== pause) return;
    resting.delete(key);
    if (pause.unwritten) writeCached(key, pause.unwritten).catch(reportCrash);
  }, ms);
}

export async function writeCached(key: string, cached: Cached): Promise<void> {
  const pause = resting.get(key);
  if (pause) return void (pause.unwritten = cached);
  const { value, fetchedAt } = cached;
  const json = escapeSurrogates(JSON.stringify(value));
  const head: Head = { fetchedAt, parts: partCount(json.length) };
  if (head.parts > 1) rest(key, head.parts * REST_MS_PER_PART);
  await cacheStorage.setMany({
    [key]: JSON.stringify(head),
    ...partsOf(key, json),
  });
}

export async function forgetCached(keys: string[]): Promise<void> {
  for (const key of keys) resting.delete(key);
  const stored = await cacheStorage.getAllKeys();
  await cacheStorage.removeMany(
    stored.filter(key => keys.includes(wholeKeyOf(key))),
  );
}

export async function cachedKeys(): Promise<string[]> {
  return (await cacheStorage.getAllKeys()).filter(key => !isPartKey(key));
}

/** If both keys hold something, the newer stays. */
export async function moveCached(from: string, to: string): Promise<void> {
  const [moved, present] = await Promise.all([
    readCached(from),
    readCached(to),
  ]);
  if (moved && moved.fetchedAt >= (present?.fetchedAt ?? ''))
    await writeCached(to, moved);
  await forgetCached([from]);
}

export async function forgetOldCached(now: Instant): Promise<void> {
  const keys = await cachedKeys();
  const heads = Object.entries(await cacheStorage.getMany(keys));
  const old = heads.filter(
    ([, head]) =>
      head && (JSON.parse(head) as Head).fetchedAt < addHours(now, -KEPT_HOURS),
  );
  await forgetCached(old.map(([key]) => key));
}

export function clearCache(): Promise<void> {
  resting.clear();
  return cacheStorage.clear();
}
