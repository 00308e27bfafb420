import {
  CARE_STATUSES,
  GENDERS,
  RESIDENT_STATUSES,
  type AwayReason,
  type LeavingReason,
  type ResidentAbsence,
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
} from '../centres/centre-owned.ts';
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
    admitted_on: date(),
    enquiry_id: uuid(),
    spo2_scale: smallint().notNull().default(1),
    away_reason: text().$type<AwayReason>(),
    away_since: instant(),
    left_reason: text().$type<LeavingReason>(),
    left_at: instant(),
  },
  table => [
    ...ownedByCentre(table),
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
  },
  table => [
    ...ownedByCentre(table),
    refersTo(table, table.resident_id, residents),
    index().on(table.centre_id, table.ends_at),
  ],
);
