import {
  DAILY_CARE,
  type CareChart,
  type CareEntry,
  type CareFields,
} from '@santun/domain/daily-care';
import { addMinutes, type Instant } from '@santun/domain/time';
import { differenceBy, sortBy } from 'es-toolkit';
import type { QueuedWrite } from '../../offline/WriteQueue.ts';
import {
  authorOf,
  newRecord,
  withQueued,
  type Local,
} from '../amendments/withQueued.ts';

export type LocalEntry = Local<CareEntry>;

export function isAccepted({ write }: LocalEntry): boolean {
  return write?.state !== 'rejected';
}

/**
 * The writes that a reply may lack. One that was sent well before it is either in
 * the reply or has since been struck or moved, and must not come back.
 */
export function writesSince(
  writes: QueuedWrite[],
  fetchedAt: Instant | undefined,
): QueuedWrite[] {
  const since = fetchedAt ? addMinutes(fetchedAt, -1) : '';
  return writes.filter(
    ({ topic, sent_at = since }) => topic === 'dailyCare' && sent_at >= since,
  );
}

function recordOf(write: QueuedWrite): CareEntry {
  const fields = write.body as CareFields;
  return {
    ...newRecord(write),
    ...fields,
    occurred_at: fields.occurred_at ?? write.acted_at,
    ...authorOf(write),
  };
}

/** One resident's entries with their writes laid over them, newest first. */
export function withWrites(
  items: CareEntry[],
  writes: QueuedWrite[],
): LocalEntry[] {
  const pages = [{ items, next: null }];
  return withQueued(DAILY_CARE, { pages, writes, recordOf });
}

/** The chart as it will be once the server has this phone's writes. */
export function chartWith(chart: CareChart, local: LocalEntry[]): CareChart {
  const entries = local.filter(isAccepted);
  const weighings = [
    ...differenceBy(chart.weighings, entries, ({ id }) => id),
    ...entries
      .flatMap(({ id, occurred_at, weight_kg, struck }) =>
        weight_kg && !struck ? [{ id, occurred_at, weight_kg }] : [],
      )
      .reverse(),
  ];
  return { ...chart, entries, weighings: sortBy(weighings, ['occurred_at']) };
}
