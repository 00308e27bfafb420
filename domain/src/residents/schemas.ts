import type { InferType, Schema } from 'yup';
import type { Permission } from '../access/index.ts';
import {
  choice,
  day,
  instant,
  integer,
  pageQuerySchema,
  record,
  text,
  uuid,
  version,
} from '../core/index.ts';
import { message } from '../text/index.ts';
import { LEAVING_REASONS } from './absences.ts';
import { standardNumber } from './identity-number.ts';
import {
  CARE_STATUSES,
  GENDERS,
  RESIDENT_STATUSES,
  RESUSCITATION_WISHES,
  type ResidentStatus,
} from './resident.ts';

const neededWhen = <Field extends Schema>(
  status: ResidentStatus,
  field: Field,
): Field =>
  field.when('status', { is: status, then: () => field.required() as Field });

const neededInHouse = neededWhen('active', text(40));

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

export const residentQuerySchema = pageQuerySchema.shape({
  ward: text(40),
  floor: text(40),
  status: choice(RESIDENT_STATUSES),
});
export type ResidentQuery = InferType<typeof residentQuerySchema>;

const leavingFields = {
  left_reason: choice(LEAVING_REASONS).nullable(),
  left_at: instant(),
};

/** A person at a form is asked for an address, which a program may leave out. */
export const addressedResidentSchema = residentSchema.shape({
  address: neededWhen('homecare', text(300)),
});

/** Likewise for why and when someone left. */
export const residentFormSchema = addressedResidentSchema.shape({
  left_reason: neededWhen('inactive', leavingFields.left_reason),
  left_at: neededWhen('inactive', leavingFields.left_at),
});

export const readmissionSchema = addressedResidentSchema.pick([
  'status',
  'ward',
  'floor',
  'room',
  'address',
]);

export const newResidentSchema = residentSchema.shape({
  ...leavingFields,
  id: uuid(),
  enquiry_id: uuid(),
});
export type NewResident = InferType<typeof newResidentSchema>;

export const deactivationSchema = residentFormSchema.pick([
  'status',
  'left_reason',
  'left_at',
]);

export const allergiesSchema = residentSchema.pick(['allergies']);

export const medicalDetailsSchema = record({
  diagnoses: text(1000),
  resuscitation: choice(RESUSCITATION_WISHES)
    .nullable()
    .transform((value: unknown, typed: unknown) =>
      typed === '' ? null : value,
    ),
  resuscitation_note: text(300),
});

const editOnly = medicalDetailsSchema.shape({
  ...leavingFields,
  version: version(),
  // Whether these are needed is judged on the record with the edit applied.
  ward: text(40),
  room: text(40),
  spo2_scale: integer(1, 2).nonNullable(),
  photo_id: uuid()
    .nullable()
    .transform((value: unknown, typed: unknown) =>
      typed === null ? null : value,
    ),
});
export const residentEditSchema = residentSchema
  .partial()
  .shape(editOnly.fields);
export type ResidentEdit = Partial<ResidentFields> & InferType<typeof editOnly>;

const FIELD_PERMISSIONS: Partial<Record<keyof ResidentEdit, Permission>> = {
  allergies: 'residents.writeClinical',
  diagnoses: 'residents.writeClinical',
  resuscitation: 'residents.writeClinical',
  resuscitation_note: 'residents.writeClinical',
  photo_id: 'residents.writeClinical',
  spo2_scale: 'vitals.setScale',
};

export function permissionToEdit(field: keyof ResidentEdit): Permission {
  return FIELD_PERMISSIONS[field] ?? 'residents.write';
}
