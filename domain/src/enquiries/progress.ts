import { readMyKad, type ResidentFields } from '../residents/index.ts';
import type { Day } from '../time/index.ts';
import {
  OPEN_STAGES,
  type Enquiry,
  type EnquiryStage,
  type OpenStage,
} from './enquiry.ts';

export function isOpenStage(stage: EnquiryStage): stage is OpenStage {
  return OPEN_STAGES.includes(stage as OpenStage);
}

/** A follow-up is overdue from the day after its date. */
export function isOverdue(
  { next_follow_up }: Pick<Enquiry, 'next_follow_up'>,
  today: Day,
): boolean {
  return next_follow_up !== null && next_follow_up < today;
}

type Progress = Pick<
  Enquiry,
  'stage' | 'furthest_stage' | 'lost_reason' | 'next_follow_up'
>;

/** Fits these fields to the stage: only an open enquiry has a follow-up, and only a lost one a reason. */
export function settleProgress({
  stage = 'new',
  furthest_stage = 'new',
  lost_reason = null,
  next_follow_up = null,
}: Partial<Progress>): Progress {
  const isOpen = isOpenStage(stage);
  const isFurther =
    isOpen && OPEN_STAGES.indexOf(stage) > OPEN_STAGES.indexOf(furthest_stage);
  return {
    stage,
    furthest_stage: isFurther ? stage : furthest_stage,
    lost_reason: stage === 'lost' ? lost_reason : null,
    next_follow_up: isOpen ? next_follow_up : null,
  };
}

/** What an enquiry already tells of the person, for the resident form. */
export function residentFrom(
  enquiry: Enquiry,
  today: Day,
): Partial<ResidentFields> {
  const { contact_name, relationship, phone } = enquiry;
  const myKad = readMyKad(enquiry.prospect_ic_no, today);
  return {
    name: enquiry.prospect_name,
    ic_no: enquiry.prospect_ic_no,
    dob: myKad?.dob,
    gender: enquiry.prospect_gender ?? myKad?.gender,
    status: enquiry.prospect_status ?? 'active',
    care_status: enquiry.prospect_care_status ?? undefined,
    emergency_contact: relationship
      ? `${contact_name} (${relationship}), ${phone}`
      : `${contact_name}, ${phone}`,
  };
}
