import { isEqual, isPlainObject, partition } from 'es-toolkit';

/** The only parts of an event's detail that leave the server, in the order in which they are read. */
// prettier-ignore
const AUDIT_FIELDS = [
  'kind', 'type', 'status', 'state', 'stage', 'outcome', 'done',
  // People
  'name', 'full_name', 'user_id', 'email', 'role', 'staff_no', 'joined_on', 'active',
  'ic_no', 'dob', 'gender', 'ward', 'floor', 'room', 'address', 'care_status', 'allergies',
  'diagnoses', 'resuscitation', 'resuscitation_note', 'emergency_contact', 'photo_id',
  'admitted_on', 'spo2_scale', 'left_reason', 'left_at', 'starts_at', 'ends_at',
  // Medication
  'drug', 'dose', 'route', 'instructions', 'ingredients', 'administered_by', 'pattern',
  'times', 'weekdays', 'every_days', 'indication', 'min_gap_hours', 'max_per_day',
  'stock_unit', 'dose_quantity', 'opening_quantity', 'given_at', 'units', 'site', 'quantity',
  // Care
  'systolic', 'diastolic', 'spo2', 'temp_c', 'pulse', 'glucose_mmol', 'resp_rate',
  'on_oxygen', 'consciousness', 'taken_at', 'meal', 'detail', 'volume_ml', 'weight_kg',
  'turn_every_hours', 'fluid_target_ml', 'fluid_limit_ml', 'goal', 'review_date', 'tasks',
  'title', 'repeat', 'due_on', 'occurred_at', 'place', 'harm', 'circumstances', 'description', 'actions',
  'action_note', 'told', 'party',
  // Work
  'week', 'month', 'year', 'day', 'date', 'shift', 'at', 'start', 'end', 'start_time',
  'end_time', 'clock_in', 'clock_out', 'offline', 'voided', 'morning', 'afternoon', 'night',
  'office', 'from', 'to', 'amount_myr', 'holidays', 'working_week', 'annual', 'sick',
  'hospitalisation', 'maternity', 'paternity', 'under_2', 'under_5', 'from_5',
  // The office
  'product_id', 'sku', 'category', 'unit', 'qty', 'delta', 'reorder_level', 'unit_cost', 'unit_price',
  'discontinued', 'contact_name', 'relationship', 'phone', 'source', 'prospect_name',
  'prospect_ic_no', 'prospect_age', 'prospect_gender', 'prospect_status',
  'prospect_care_status', 'next_follow_up', 'lost_reason', 'published', 'replaced',
  'file_name', 'pages', 'people', 'rows', 'added', 'with_former', 'timezone',
  // In people's own words
  'body', 'note', 'notes', 'remark', 'comment', 'reason', 'override_reason',
  'correction_reason', 'withdrawal_reason', 'acted_at',
] as const;
export type AuditField = (typeof AUDIT_FIELDS)[number];

export type FactValue =
  | string
  | number
  | boolean
  | null
  | FactValue[]
  | { [Field in AuditField]?: FactValue };

export interface AuditFact {
  field: AuditField;
  /** Present only for a value that the action changed. */
  before?: FactValue;
  value: FactValue;
}

type Detail = Record<string, unknown>;
type NameOf = (id: string) => string | null;

const objectIn = (value: unknown): Detail =>
  isPlainObject(value) ? value : {};

function shown(field: AuditField, value: unknown, nameOf: NameOf): FactValue {
  if (value == null || value === '' || isEqual(value, [])) return null;
  if (Array.isArray(value))
    return value.map(item => shown(field, item, nameOf));
  if (isPlainObject(value))
    return Object.fromEntries(
      factsIn(value, nameOf).map(fact => [fact.field, fact.value]),
    );
  if (field === 'user_id' || field === 'product_id')
    return nameOf(value as string);
  return field === 'photo_id' || value;
}

const flattened = (detail: Detail): Detail => ({
  ...detail,
  ...objectIn(detail.payload),
  ...objectIn(detail.entitlements),
});

/** What an event's detail says, with whatever it changed first. */
export function factsIn(detail: Detail, nameOf: NameOf): AuditFact[] {
  const earlier = flattened(objectIn(detail.before));
  const later = { ...earlier, ...flattened(objectIn(detail.after ?? detail)) };
  const facts = AUDIT_FIELDS.flatMap((field): AuditFact[] => {
    const value = shown(field, later[field], nameOf);
    const before = shown(field, earlier[field], nameOf);
    if (value === null && before === null) return [];
    return field in earlier && !isEqual(earlier[field], later[field])
      ? [{ field, before, value }]
      : [{ field, value }];
  });
  return partition(facts, fact => 'before' in fact).flat();
}
