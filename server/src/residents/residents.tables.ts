import {
  CARE_STATUSES,
  GENDERS,
  RESIDENT_STATUSES,
  type AwayReason,
  type LeavingReason,
  type ResidentAbsence,
  type ResuscitationWish,
} from '@santun/domain/residents';
import {
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  ownedByCentre,
  ownedColumns,
  refersTo,
  refersToMember,
} from '../centres/centre-owned.ts';
import { files } from '../files/files.tables.ts';
import { instant } from '../platform/database/columns.ts';

export const gender = pgEnum('gender', GENDERS);
export const residentStatus = pgEnum('resident_status', RESIDENT_STATUSES);
export const careStatus = pgEnum('care_status', CARE_STATUSES);

export const residents = pgTable(
  'residents',
  {
    ...ownedColumns,
    version: integer().notNull().default(1),
    name: text().notNull(),
    ic_no: text().notNull(),
    dob: date().notNull(),
    gender: gender().notNull(),
    ward: text().notNull().default(''),
    floor: text().notNull().default(''),
    room: text().notNull().default(''),
    address: text().notNull().default(''),
    status: residentStatus().notNull(),
    care_status: careStatus().notNull(),
    allergies: text().notNull().default(''),
    emergency_contact: text().notNull().default(''),
    diagnoses: text().notNull().default(''),
    resuscitation: text().$type<ResuscitationWish>(),
    resuscitation_note: text().notNull().default(''),
    photo_id: uuid(),
    admitted_on: date(),
    enquiry_id: uuid(),
    spo2_scale: smallint().notNull().default(1),
    away_reason: text().$type<AwayReason>(),
    away_since: instant(),
    left_reason: text().$type<LeavingReason>(),
    left_at: instant(),
    review_due_since: instant(),
  },
  table => [
    ...ownedByCentre(table),
    refersTo(table, table.photo_id, files),
    unique().on(table.centre_id, table.ic_no),
    unique().on(table.centre_id, table.enquiry_id),
    index().on(table.centre_id, table.name, table.id),
  ],
);

export const residentAbsences = pgTable(
  'resident_absences',
  {
    ...ownedColumns,
    resident_id: uuid().notNull(),
    kind: text().$type<ResidentAbsence['kind']>().notNull(),
    reason: text().$type<AwayReason | LeavingReason>(),
    starts_at: instant().notNull(),
    ends_at: instant(),
    note: text().notNull().default(''),
    reviewed_by: uuid(),
    reviewed_at: instant(),
  },
  table => [
    ...ownedByCentre(table),
    refersTo(table, table.resident_id, residents),
    refersToMember(table, table.reviewed_by),
    index().on(table.centre_id, table.ends_at),
    index().on(table.centre_id, table.resident_id, table.starts_at),
  ],
);
