import { boolean, type InferType } from 'yup';
import {
  choice,
  day,
  integer,
  pageQuerySchema,
  record,
  text,
  uuid,
  version,
} from '../core/index.ts';
import { CARE_STATUSES, GENDERS } from '../residents/index.ts';
import { message } from '../text/index.ts';
import {
  ENQUIRY_SOURCES,
  ENQUIRY_STAGES,
  LOST_REASONS,
  PROSPECT_STATUSES,
} from './enquiry.ts';

// A number that cannot be dialled only draws a warning: half a number is still a lead.
const phone = text(60)
  .required()
  .matches(/\d{3}|(\d\D*){7}/, {
    message: message('enquiries.notPhone'),
    excludeEmptyString: true,
  });

export const enquirySchema = record({
  contact_name: text(150).required(),
  phone,
  relationship: text(40),
  source: choice(ENQUIRY_SOURCES).required(),
  prospect_name: text(150),
  prospect_ic_no: text(30),
  prospect_age: integer(0, 130),
  prospect_gender: choice(GENDERS).nullable(),
  prospect_status: choice(PROSPECT_STATUSES).nullable(),
  prospect_care_status: choice(CARE_STATUSES).nullable(),
  next_follow_up: day(),
  notes: text(2000),
});
export type EnquiryFields = InferType<typeof enquirySchema>;

const progress = record({
  stage: choice(ENQUIRY_STAGES),
  lost_reason: choice(LOST_REASONS).nullable(),
  /** What happened, for the history. */
  comment: text(1000),
});

export const newEnquirySchema = enquirySchema.shape({
  ...progress.fields,
  id: uuid(),
});
export type NewEnquiry = EnquiryFields &
  InferType<typeof progress> & { id?: string };

export const enquiryEditSchema = enquirySchema
  .partial()
  .shape({ ...progress.fields, version: version() });
export type EnquiryEdit = Partial<Omit<NewEnquiry, 'id'>> & { version: number };

/** The app always asks why an enquiry was lost. A script need not say. */
export const enquiryUpdateSchema = progress.shape({
  next_follow_up: day(),
  lost_reason: choice(LOST_REASONS).when('stage', {
    is: 'lost',
    then: reason => reason.required(),
  }),
});

export const sourceFilterSchema = record({ source: choice(ENQUIRY_SOURCES) });
export type SourceFilter = InferType<typeof sourceFilterSchema>;

export const enquiryQuerySchema = pageQuerySchema.shape({
  source: choice(ENQUIRY_SOURCES),
  stage: choice(ENQUIRY_STAGES),
  overdue: boolean(),
});
export type EnquiryQuery = InferType<typeof enquiryQuerySchema>;

export const phoneLookupSchema = record({ phone });
export const enquirySearchSchema = record({ text: text(150).required() });
