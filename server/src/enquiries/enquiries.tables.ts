import {
  ENQUIRY_SOURCES,
  ENQUIRY_STAGES,
  type EnquiryEvent,
  type LostReason,
  type OpenStage,
  type ProspectStatus,
} from '@santun/domain/enquiries';
import {
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  ownedByCentre,
  ownedColumns,
  refersTo,
  refersToMember,
} from '../centres/centre-owned.ts';
import { instant } from '../platform/database/columns.ts';
import {
  careStatus,
  gender,
  residentStatus,
} from '../residents/residents.tables.ts';

export const enquirySource = pgEnum('enquiry_source', ENQUIRY_SOURCES);
export const enquiryStage = pgEnum('enquiry_stage', ENQUIRY_STAGES);

const progressColumns = {
  stage: enquiryStage().notNull(),
  lost_reason: text().$type<LostReason>(),
  next_follow_up: date(),
};

export const enquiries = pgTable(
  'enquiries',
  {
    ...ownedColumns,
    version: integer().notNull().default(1),
    contact_name: text().notNull(),
    relationship: text().notNull().default(''),
    phone: text().notNull(),
    phone_e164: text(),
    source: enquirySource().notNull(),
    ...progressColumns,
    furthest_stage: enquiryStage().$type<OpenStage>().notNull(),
    notes: text().notNull().default(''),
    prospect_name: text().notNull().default(''),
    prospect_ic_no: text().notNull().default(''),
    prospect_age: smallint(),
    prospect_gender: gender(),
    prospect_status: residentStatus().$type<ProspectStatus>(),
    prospect_care_status: careStatus(),
    created_at: instant().notNull(),
    stage_changed_at: instant().notNull(),
  },
  table => [
    ...ownedByCentre(table),
    index().on(table.centre_id, table.stage, table.stage_changed_at, table.id),
    index().on(table.centre_id, table.created_at, table.id),
    index().on(table.centre_id, table.next_follow_up, table.id),
    index().on(table.centre_id, table.phone_e164),
  ],
);

export const enquiryEvents = pgTable(
  'enquiry_events',
  {
    ...ownedColumns,
    enquiry_id: uuid().notNull(),
    /** The version that this step made, which orders the history. */
    version: integer().notNull(),
    kind: text().$type<EnquiryEvent['kind']>().notNull(),
    ...progressColumns,
    comment: text().notNull().default(''),
    by: uuid().notNull(),
    at: instant().notNull(),
  },
  table => [
    ...ownedByCentre(table),
    refersTo(table, table.enquiry_id, enquiries),
    refersToMember(table, table.by),
    index().on(table.centre_id, table.enquiry_id, table.version),
  ],
);
