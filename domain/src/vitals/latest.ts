import { orderBy } from 'es-toolkit';
import type { Resident } from '../residents/index.ts';
import { addHours, type Instant } from '../time/index.ts';
import { needsNurse } from './assessment.ts';
import type { Scorable } from './news2.ts';
import { OBSERVATIONS, type VitalReading } from './reading.ts';

export type StandingReading = Scorable & Pick<VitalReading, 'id' | 'taken_at'>;

/** A resident with abnormal values that nobody has measured again. */
export interface AbnormalVitals {
  resident: Resident;
  /** Newest first, and never empty. */
  readings: StandingReading[];
}

export function newestAbnormalFirst(list: AbnormalVitals[]): AbnormalVitals[] {
  return orderBy(list, [({ readings }) => readings[0]?.taken_at], ['desc']);
}

/** A reading from before this no longer says how a resident is now. */
export function recentSince(now: Instant): Instant {
  return addHours(now, -24);
}

/**
 * The readings that still need a nurse once every value that was measured again
 * is taken out. So a normal glucose does not clear the low SpO2 before it.
 */
export function stillAbnormal<Reading extends Scorable>(
  newestFirst: readonly Reading[],
): Reading[] {
  const replaced: Partial<Record<keyof Scorable, null>> = {};
  return newestFirst
    .map(reading => {
      const standing = { ...reading, ...replaced };
      for (const name of OBSERVATIONS)
        if (reading[name] !== null) replaced[name] = null;
      return standing;
    })
    .filter(needsNurse);
}
