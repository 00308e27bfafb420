import { isLargeOffset, type BedsideTimes } from '../core/index.ts';
import type { Voice } from '../text/index.ts';
import { minutesBetween } from '../time/index.ts';

// Any less is the ordinary time that a write takes to arrive.
const LATE_SYNC_MINUTES = 2;

/** What was made online has only its own time. */
export type Timed = Pick<BedsideTimes, 'acted_at'> & Partial<BedsideTimes>;

/** What a reader of a record's history should know of its times. */
export function timingNotes(
  { acted_at, synced_at = acted_at, clock_offset_ms: offset = 0 }: Timed,
  { say, moment, duration }: Voice,
): Record<'lateSync' | 'wrongClock', string | false> {
  return {
    lateSync:
      minutesBetween(acted_at, synced_at) >= LATE_SYNC_MINUTES &&
      say('amendments.syncedLater', { when: moment(synced_at) }),
    wrongClock:
      isLargeOffset(offset) &&
      say(offset > 0 ? 'amendments.clockSlow' : 'amendments.clockFast', {
        by: duration(Math.abs(offset) / 60_000),
      }),
  };
}
