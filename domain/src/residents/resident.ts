import { dayOf, yearsBetween, type Day, type Instant } from '../time/index.ts';
import type { AwayReason, LeavingReason } from './absences.ts';

export const GENDERS = ['female', 'male'] as const;
export type Gender = (typeof GENDERS)[number];

export const RESIDENT_STATUSES = ['active', 'homecare', 'inactive'] as const;
export type ResidentStatus = (typeof RESIDENT_STATUSES)[number];

export const CARE_STATUSES = [
  'independent',
  'assisted',
  'high_dependency',
  'palliative',
] as const;
export type CareStatus = (typeof CARE_STATUSES)[number];

export const RESUSCITATION_WISHES = ['attempt', 'do_not_attempt'] as const;
export type ResuscitationWish = (typeof RESUSCITATION_WISHES)[number];

/** Every phone keeps every current resident's photo, so each must be small. */
export const MAX_PHOTO_KILOBYTES = 500;

export interface ResidentPhoto {
  id: string;
  /** The image itself, as a `data:` address. */
  uri: string;
}

export interface Resident {
  id: string;
  centre_id: string;
  version: number;
  name: string;
  ic_no: string;
  dob: Day;
  gender: Gender;
  ward: string;
  floor: string;
  room: string;
  /** Where a homecare client lives. */
  address: string;
  status: ResidentStatus;
  care_status: CareStatus;
  /** Blank means not recorded, which is not the same as none. */
  allergies: string;
  diagnoses: string;
  resuscitation: ResuscitationWish | null;
  /** Who decided, and where the signed form is. */
  resuscitation_note: string;
  emergency_contact: string;
  photo_id: string | null;
  admitted_on: Day | null;
  enquiry_id: string | null;
  /** Which of NEWS2's two oxygen scales applies: 1 or 2. */
  spo2_scale: number;
  away_reason: AwayReason | null;
  away_since: Instant | null;
  left_reason: LeavingReason | null;
  left_at: Instant | null;
  /** Set from a return or a readmission until a nurse has reviewed the medication. */
  review_due_since: Instant | null;
}

/** In completed years. It stops at death. */
export function ageOf(
  { dob, left_reason, left_at }: Resident,
  today: Day,
  timezone: string,
): number {
  return yearsBetween(
    dob,
    left_reason === 'deceased' && left_at ? dayOf(left_at, timezone) : today,
  );
}
