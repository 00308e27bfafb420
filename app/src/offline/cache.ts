import { addHours, type Instant } from '@santun/domain/time';
import { range } from 'es-toolkit';
import { reportCrash } from '../device/crashReports.ts';
import { cacheStorage } from '../device/storage.ts';

// Android cannot read a very large row back, so a long list is stored in parts.
const PART_LENGTH = 200_000;
const PART_MARK = '\n';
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

const partKey = (key: string, index: number): string =>
  `${key}${PART_MARK}${index}`;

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
  let stored = await cacheStorage.getMany([key, partKey(key, 0)]);
  const head = stored[key];
  if (!head) return undefined;
  const { fetchedAt, parts } = JSON.parse(head) as Head;
  const keys = range(parts).map(index => partKey(key, index));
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
  const head: Head = { fetchedAt, parts: Math.ceil(json.length / PART_LENGTH) };
  const entries = { [key]: JSON.stringify(head) };
  for (const index of range(head.parts))
    entries[partKey(key, index)] = json.slice(
      index * PART_LENGTH,
      (index + 1) * PART_LENGTH,
    );
  if (head.parts > 1) rest(key, head.parts * REST_MS_PER_PART);
  await cacheStorage.setMany(entries);
}

export async function forgetCached(keys: string[]): Promise<void> {
  for (const key of keys) resting.delete(key);
  const stored = await cacheStorage.getAllKeys();
  await cacheStorage.removeMany(
    stored.filter(key => keys.includes(key.split(PART_MARK)[0] ?? '')),
  );
}

export async function cachedKeys(): Promise<string[]> {
  return (await cacheStorage.getAllKeys()).filter(
    key => !key.includes(PART_MARK),
  );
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
