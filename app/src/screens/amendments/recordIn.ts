import type { Reading } from '../../api/reading.ts';

export interface Listing<Stored> {
  reading: Reading<unknown>;
  records: Stored[];
}

/**
 * One record of a list, for `Loaded`. It is there offline, and while still pending.
 * `alone` is its own read, for when it lies beyond the pages that have loaded.
 */
export function recordIn<Stored extends { id: string }>(
  { reading, records }: Listing<Stored>,
  id: string,
  alone?: Reading<Stored | null>,
): Reading<Stored | null> {
  const listed = records.find(record => record.id === id);
  if (!listed && alone) return alone;
  const isSettled = reading.currentData && !reading.isFetching;
  return { ...reading, currentData: listed ?? (isSettled ? null : undefined) };
}

/** So that a mistyped link cannot open one resident's record under another's name. */
export function ofResident<Stored extends { resident_id: string }>(
  reading: Reading<Stored>,
  residentId: string,
): Reading<Stored | null> {
  const owner = reading.currentData?.resident_id ?? residentId;
  return owner === residentId ? reading : { ...reading, currentData: null };
}
