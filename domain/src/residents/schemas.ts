import type { InferType } from 'yup';
import type { Permission } from '../access/index.ts';
import {
  choice,
  day,
  instant,
  integer,
  record,
  text,
  uuid,
  version,
} from '../core/index.ts';
import { message } from '../text/index.ts';
import { LEAVING_REASONS } from './absences.ts';
import { standardNumber } from './identity-number.ts';
import { CARE_STATUSES, GENDERS, RESIDENT_STATUSES } from './resident.ts';

const neededInHouse = text(40).when('status', {
  is: 'active',
  then: field => field.required(),
});

export const residentSchema = record({
  name: text(150).required(),
  ic_no: text(30)
    .transform((value: unknown) =>
      typeof value === 'string' ? standardNumber(value) : value,
    )
    .required()
    .matches(/^(?=.*\d)[A-Z\d/-]{5,}$/, {
      message: message('residents.notIdentityNumber'),
      excludeEmptyString: true,
    }),
  dob: day().required(),
  gender: choice(GENDERS).required(),
  status: choice(RESIDENT_STATUSES).required(),
  ward: neededInHouse,
  floor: text(40),
  room: neededInHouse,
  address: text(300),
  care_status: choice(CARE_STATUSES).required(),
  allergies: text(1000),
  emergency_contact: text(300),
  admitted_on: day(),
});
export type ResidentFields = InferType<typeof residentSchema>;

export const newResidentSchema = residentSchema.shape({
  id: uuid(),
  enquiry_id: uuid(),
});
export type NewResident = InferType<typeof newResidentSchema>;

export const deactivationSchema = record({
  left_reason: choice(LEAVING_REASONS).required(),
  left_at: instant().required(),
});

const editOnly = record({
  version: version(),
  // Whether these are needed is judged on the record with the edit applied.
  ward: text(40),
  room: text(40),
  spo2_scale: integer(1, 2).nonNullable(),
  left_reason: choice(LEAVING_REASONS).nullable(),
  left_at: instant(),
});
export const residentEditSchema = residentSchema
  .partial()
  .shape(editOnly.fields);
export type ResidentEdit = Partial<ResidentFields> & InferType<typeof editOnly>;

const FIELD_PERMISSIONS: Partial<Record<keyof ResidentEdit, Permission>> = {
  allergies: 'residents.writeClinical',
  spo2_scale: 'vitals.setScale',
};

export function permissionToEdit(field: keyof ResidentEdit): Permission {
  return FIELD_PERMISSIONS[field] ?? 'residents.write';
}
