import type { InferType } from 'yup';
import type { Permission } from '../access/index.ts';
import { choice, instant, record, text, uuid, version } from '../core/index.ts';
import type { Instant } from '../time/index.ts';

const AWAY_REASONS = ['hospital', 'home_leave'] as const;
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

/** An absence as the profile's history shows it. */
export interface AbsenceEntry extends ResidentAbsence {
  note: string;
  /** When a nurse confirmed the medication review that its end asked for. */
  reviewed_at: Instant | null;
  reviewer_name: string | null;
}

export const departureSchema = record({
  id: uuid(),
  reason: choice(AWAY_REASONS).required(),
  at: instant(),
  note: text(300),
});
export type Departure = InferType<typeof departureSchema>;

export const returnSchema = record({ id: uuid(), at: instant() });
export type Return = InferType<typeof returnSchema>;

export const REASONS_FOR: Record<
  ResidentAbsence['kind'],
  readonly (AwayReason | LeavingReason)[]
> = {
  away: AWAY_REASONS,
  inactive: LEAVING_REASONS,
};

export function permissionToCorrect({ kind }: ResidentAbsence): Permission {
  return kind === 'away' ? 'residents.writeClinical' : 'residents.write';
}

/** The version is the resident's. */
export const absenceCorrectionSchema = record({
  version: version(),
  reason: choice([...AWAY_REASONS, ...LEAVING_REASONS]).required(),
  starts_at: instant().required(),
  ends_at: instant(),
});
export type AbsenceCorrection = InferType<typeof absenceCorrectionSchema>;
