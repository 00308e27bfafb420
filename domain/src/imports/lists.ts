import { can, type Role } from '../access/index.ts';
import { PRODUCT_CATEGORIES } from '../inventory/index.ts';
import {
  CARE_STATUSES,
  GENDERS,
  LEAVING_REASONS,
  RESIDENT_STATUSES,
} from '../residents/index.ts';
import { message, type Message } from '../text/index.ts';
import type { Day } from '../time/index.ts';

export const MAX_IMPORT_ROWS = 20_000;

/** Each list's fields, in the order of its template and its export. */
export const LIST_FIELDS = {
  residents: [
    'name',
    'ic_no',
    'dob',
    'gender',
    'ward',
    'floor',
    'room',
    'status',
    'care_status',
    'allergies',
    'diagnoses',
    'emergency_contact',
    'address',
    'admitted_on',
    'left_reason',
    'left_at',
  ],
  products: [
    'sku',
    'name',
    'category',
    'unit',
    'qty',
    'reorder_level',
    'unit_cost',
    'unit_price',
    'discontinued',
  ],
} as const;
export type ListName = keyof typeof LIST_FIELDS;
export type ListField = (typeof LIST_FIELDS)[ListName][number];

export const isCost = (field: ListField): boolean =>
  field === 'unit_cost' || field === 'unit_price';

export const fieldsShownTo = (role: Role, list: ListName): ListField[] =>
  LIST_FIELDS[list].filter(field => !isCost(field) || can(role, 'costs.read'));

/** What tells one record from another, whatever its case. */
export const KEY_FIELDS = { residents: 'ic_no', products: 'sku' } as const;

const CHOICES = {
  gender: GENDERS,
  status: RESIDENT_STATUSES,
  care_status: CARE_STATUSES,
  left_reason: LEAVING_REASONS,
  category: PRODUCT_CATEGORIES,
  discontinued: ['true', 'false'],
} as const;
export type ListChoice = (typeof CHOICES)[keyof typeof CHOICES][number];

export const FIELD_CHOICES: Partial<Record<ListField, readonly ListChoice[]>> =
  CHOICES;

/** For a row that does not say. The report always tells of their use. */
export const FALLBACKS: Partial<Record<ListField, string>> = {
  status: 'active',
  care_status: 'assisted',
  category: 'consumable',
  qty: '0',
  reorder_level: '0',
  unit_cost: '0',
  unit_price: '0',
};

export const headingOf = (field: ListField): Message =>
  message(`imports.headings.${field}`);

/** The words for a value, if its field is a choice. */
export function choiceLabel(
  field: ListField,
  value: string,
): Message | undefined {
  const choice = FIELD_CHOICES[field]?.find(option => option === value);
  return choice && message(`imports.choices.${choice}`);
}

export const listFileName = (list: ListName, day?: Day): string =>
  `${list}-${day ?? 'template'}.csv`;
