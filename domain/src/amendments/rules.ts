import { can, type Actor, type Permission } from '../access/index.ts';
import type { BedsideTimes } from '../core/index.ts';
import { minutesBetween, type Instant } from '../time/index.ts';
import type { KeptRecord } from './amendment.ts';
import type { AmendmentInput } from './schemas.ts';

const AUTHOR_WINDOW_MINUTES = 120;
const OFFLINE_GRACE_MINUTES = 48 * 60;
const CLOCK_SLACK_MINUTES = 5;

/**
 * When an amendment counts as made. Only its phone vouches for `acted_at`, so that
 * is not believed of a time before the last change, or long before it arrived.
 */
export function believedTime(
  { acted_at, synced_at }: Pick<BedsideTimes, 'acted_at' | 'synced_at'>,
  lastChange: { acted_at: Instant },
): Instant {
  const isBelievable =
    minutesBetween(acted_at, lastChange.acted_at) <= CLOCK_SLACK_MINUTES &&
    minutesBetween(acted_at, synced_at) <= OFFLINE_GRACE_MINUTES;
  return isBelievable ? acted_at : synced_at;
}

/** The author for two hours from the first recording, and a nurse always. */
export function mayAmend(
  first: { author: string; acted_at: Instant },
  { userId, role }: Actor,
  actedAt: Instant,
  permission: Permission = 'care.record',
): boolean {
  if (can(role, 'records.correct')) return true;
  return (
    can(role, permission) &&
    userId === first.author &&
    minutesBetween(first.acted_at, actedAt) <= AUTHOR_WINDOW_MINUTES
  );
}

type Basis = Pick<AmendmentInput, 'version' | 'previous_id'>;

/** How an amendment names the state of the record that it was made on. */
export function basisOf({ version, amendments }: KeptRecord<unknown>): Basis {
  return { version, previous_id: amendments.at(-1)?.id };
}

/**
 * An offline phone numbers its own versions, so its second may not be the
 * server's second. The id of the amendment before tells them apart.
 */
export function isMadeOn(
  record: KeptRecord<unknown>,
  { version, previous_id }: Basis,
): boolean {
  return (
    version === record.version &&
    (!previous_id || previous_id === basisOf(record).previous_id)
  );
}
