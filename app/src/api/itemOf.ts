import type { Reading } from './reading.ts';

/** One record of a whole list, so that it opens offline. Null: the list does not hold it. */
export function itemOf<Item extends { id: string }>(
  list: Reading<Item[]>,
  id: string | undefined,
): Reading<Item | null> {
  const item = list.currentData?.find(candidate => candidate.id === id);
  const isSettled = list.currentData && !list.isFetching;
  return { ...list, currentData: item ?? (isSettled ? null : undefined) };
}
