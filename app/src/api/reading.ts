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

type Result<Data> = Omit<Reading<Data>, 'refetch'>;

/** A `selectFromResult` under which a refresh that brings nothing new draws nothing again. */
export function quietly<Data>({
  currentData,
  error,
  isFetching,
  endpointName,
  originalArgs,
}: Result<Data>): Result<Data> {
  return {
    currentData,
    error,
    isFetching: isFetching && (currentData === undefined || Boolean(error)),
    endpointName,
    originalArgs,
  };
}

/** The items loaded so far of a list that grows as it is scrolled. */
export function loadedItems<Item>({
  currentData,
}: {
  currentData?: { pages: Page<Item>[] };
}): Item[] {
  return currentData?.pages.flatMap(({ items }) => items) ?? [];
}
