import { can, type Role } from '../access/index.ts';
import { PRODUCT_CATEGORIES } from '../inventory/index.ts';
import {
  CARE_STATUSES,
  GENDERS,
  LEAVING_REASONS,
  RESIDENT_STATUSES,
} from '../residents/index.ts';
import { message, type Message, type MessageKey } from '../text/index.ts';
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

interface Choice<Value> {
  value: Value;
  label: Message;
}

const worded = <Value extends string>(
  values: readonly Value[],
  keyOf: (value: Value) => MessageKey,
): Choice<Value>[] =>
  values.map(value => ({ value, label: message(keyOf(value)) }));

const CHOICES = {
  gender: worded(GENDERS, value => `residents.genders.${value}`),
  status: worded(RESIDENT_STATUSES, value => `residents.statuses.${value}`),
  care_status: worded(
    CARE_STATUSES,
    value => `residents.careStatuses.${value}`,
  ),
  left_reason: worded(LEAVING_REASONS, value => `residents.reasons.${value}`),
  category: worded(
    PRODUCT_CATEGORIES,
    value => `inventory.categories.${value}`,
  ),
  discontinued: worded(['true', 'false'], value => `imports.answers.${value}`),
};
export type ListChoice =
  (typeof CHOICES)[keyof typeof CHOICES][number]['value'];

export const FIELD_CHOICES: Partial<Record<ListField, Choice<ListChoice>[]>> =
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
  return FIELD_CHOICES[field]?.find(choice => choice.value === value)?.label;
}

export const listFileName = (list: ListName, day?: Day): string =>
  `${list}-${day ?? 'template'}.csv`;
