import type { Reading } from '../../api/reading.ts';

export interface Listing<Stored> {
  reading: Reading<unknown>;
  records: Stored[];
}

/** One record of a list, for `Loaded`. It is there offline, and while still pending. */
export function recordIn<Stored extends { id: string }>(
  { reading, records }: Listing<Stored>,
  id: string,
): Reading<Stored | null> {
  const isSettled = reading.currentData && !reading.isFetching;
  return {
    ...reading,
    currentData:
      records.find(record => record.id === id) ??
      (isSettled ? null : undefined),
  };
}
