import { difference, intersection, orderBy, pick } from 'es-toolkit';
import type { Resident } from '../residents/index.ts';
import { addHours, type Instant } from '../time/index.ts';
import { concernsOf } from './assessment.ts';
import type { Scorable } from './news2.ts';
import {
  OBSERVATIONS,
  type Observations,
  type VitalReading,
} from './reading.ts';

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
 * The readings with a concern that nobody has measured again, each with its other
 * values brought up to date. So a normal glucose does not clear the low SpO2 before
 * it, nor does a pulse that is still fast clear the score that it was part of.
 */
export function stillAbnormal<Reading extends Scorable>(
  newestFirst: readonly Reading[],
): Reading[] {
  let latest: Partial<Observations> = {};
  return newestFirst.flatMap(reading => {
    const taken = OBSERVATIONS.filter(name => reading[name] !== null);
    const retaken = taken.filter(name => name in latest);
    const standing = { ...reading, ...pick(latest, retaken) };
    latest = { ...pick(reading, taken), ...latest };
    const concerns = intersection(concernsOf(reading), concernsOf(standing));
    return difference(concerns, retaken).length > 0 ? [standing] : [];
  });
}
