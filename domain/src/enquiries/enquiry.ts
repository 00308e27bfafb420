import type { CareStatus, Gender } from '../residents/index.ts';
import type { Day, Instant } from '../time/index.ts';

export const ENQUIRY_SOURCES = [
  'phone',
  'whatsapp',
  'referral',
  'social_media',
] as const;
export type EnquirySource = (typeof ENQUIRY_SOURCES)[number];

export const OPEN_STAGES = ['new', 'follow_up', 'visit'] as const;
export type OpenStage = (typeof OPEN_STAGES)[number];

export const ENQUIRY_STAGES = [...OPEN_STAGES, 'admitted', 'lost'] as const;
export type EnquiryStage = (typeof ENQUIRY_STAGES)[number];

export const LOST_REASONS = [
  'cost',
  'went_elsewhere',
  'family_care',
  'no_bed',
  'needs_not_met',
  'passed_away',
  'no_reply',
  'other',
] as const;
export type LostReason = (typeof LOST_REASONS)[number];

/** The status that the person would have as a resident. */
export const PROSPECT_STATUSES = ['active', 'homecare'] as const;
export type ProspectStatus = (typeof PROSPECT_STATUSES)[number];

export interface Enquiry {
  id: string;
  centre_id: string;
  version: number;
  contact_name: string;
  /** What the contact is to the prospective resident. */
  relationship: string;
  /** As it was typed. */
  phone: string;
  /** The same in international form, or null when it cannot be dialled. */
  phone_e164: string | null;
  source: EnquirySource;
  stage: EnquiryStage;
  /** How far it came while it was open. */
  furthest_stage: OpenStage;
  lost_reason: LostReason | null;
  next_follow_up: Day | null;
  notes: string;
  prospect_name: string;
  prospect_ic_no: string;
  prospect_age: number | null;
  prospect_gender: Gender | null;
  prospect_status: ProspectStatus | null;
  prospect_care_status: CareStatus | null;
  /** The resident who was created from it. */
  resident_id: string | null;
  created_at: Instant;
  stage_changed_at: Instant;
}

/** One step of the history, with the enquiry as that step left it. */
export interface EnquiryEvent extends Pick<
  Enquiry,
  'stage' | 'lost_reason' | 'next_follow_up'
> {
  id: string;
  kind: 'created' | 'moved' | 'followed_up' | 'edited';
  comment: string;
  by: string;
  by_name: string;
  at: Instant;
}

export type EnquiryCounts = Record<OpenStage | 'overdue', number>;

export interface PhoneLookup extends Pick<Enquiry, 'phone_e164'> {
  /** The latest few from that number. */
  enquiries: Enquiry[];
}
