import {
  medicalDetailsSchema,
  residentFormSchema,
  type Resident,
} from '@santun/domain/residents';
import { mapValues } from 'es-toolkit';

const FIELDS = { ...residentFormSchema.fields, ...medicalDetailsSchema.fields };

/** What any of the resident's forms holds. Each form's schema keeps its own part. */
export type ResidentDraft = Record<keyof typeof FIELDS, string>;

export function draftOf(resident: Partial<Resident>): ResidentDraft {
  return mapValues(FIELDS, (_field, name) => resident[name] ?? '');
}

/** Someone who moves to homecare gives up their room, and so leaves that ward's lists. */
export function withOnePlace<Fields extends Partial<Pick<Resident, 'status'>>>(
  fields: Fields,
): Fields {
  if (fields.status === 'homecare')
    return { ...fields, ward: '', floor: '', room: '' };
  return fields.status === 'active' ? { ...fields, address: '' } : fields;
}
