import type { Page } from '@santun/domain/core';

/** The part of a query hook's result that the kit's views need. */
export interface Reading<Data> {
  /** Never `data`, which keeps showing the last resident's records while the next one's load. */
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
  endpointName?: string;
  originalArgs?: unknown;
}

/** The items loaded so far of a list that grows as it is scrolled. */
export function loadedItems<Item>({
  currentData,
}: {
  currentData?: { pages: Page<Item>[] };
}): Item[] {
  return currentData?.pages.flatMap(({ items }) => items) ?? [];
}
