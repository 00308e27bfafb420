import type { Schema } from 'yup';
import { message } from '../text/index.ts';
import { minutesBetween, type Instant } from '../time/index.ts';
import { instant, integer, uuid } from './fields.ts';

/** What every write that can wait in a phone's queue carries. */
export const bedsideFields = {
  id: uuid(),
  /** When the person acted, by the phone's corrected clock. */
  acted_at: instant(),
  /** The correction: the server's time less the phone's own. */
  clock_offset_ms: integer(-Number.MAX_SAFE_INTEGER, Number.MAX_SAFE_INTEGER),
};

export interface BedsideInput {
  id?: string;
  acted_at?: Instant | null;
  clock_offset_ms?: number | null;
}

export interface BedsideTimes {
  acted_at: Instant;
  synced_at: Instant;
  clock_offset_ms: number;
}

const LARGE_OFFSET_MS = 5 * 60_000;

/** Nobody acted after their record arrived, whatever their phone says. */
export function bedsideTimes(
  { acted_at, clock_offset_ms }: BedsideInput,
  now: Instant,
): BedsideTimes {
  return {
    acted_at: acted_at && acted_at < now ? acted_at : now,
    synced_at: now,
    clock_offset_ms: clock_offset_ms ?? 0,
  };
}

export function isLargeOffset(offsetMs: number): boolean {
  return Math.abs(offsetMs) >= LARGE_OFFSET_MS;
}

/** Has a form refuse a future time at once. The server would only say so after the next sync. */
export function pastOnly<
  Path extends string,
  Value extends Partial<Record<Path, Instant | null>>,
>(path: Path, now: () => Instant, schema: Schema<Value>): Schema<Value> {
  return schema.test(
    'past',
    ({ [path]: at }, { createError }) =>
      !at ||
      minutesBetween(now(), at) < 1 ||
      createError({ path, message: message('core.inFuture') }),
  );
}
