import type { Instant } from '../time/index.ts';

export const AWAY_REASONS = ['hospital', 'home_leave'] as const;
export type AwayReason = (typeof AWAY_REASONS)[number];

export const LEAVING_REASONS = [
  'discharged',
  'transferred',
  'deceased',
] as const;
export type LeavingReason = (typeof LEAVING_REASONS)[number];

/** A time out of the centre's care. Being away holds doses; being inactive cancels them. */
export interface ResidentAbsence {
  id: string;
  resident_id: string;
  kind: 'away' | 'inactive';
  reason: AwayReason | LeavingReason | null;
  starts_at: Instant;
  ends_at: Instant | null;
}
