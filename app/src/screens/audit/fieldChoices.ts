import type { AuditField, AuditNoun } from '@santun/domain/audit';
import type { ParseKeys } from 'i18next';

type TableOf<Key> = Key extends `${infer Head}.${infer Rest}`
  ? Head | `${Head}.${TableOf<Rest>}`
  : never;

/** The table of words for each field that holds one of a few values. Some depend on what was acted on. */
const CHOICES: Partial<
  Record<
    | AuditField
    | `${AuditNoun}.${'kind' | 'type' | 'status' | 'state' | 'category' | 'reason'}`,
    TableOf<ParseKeys>
  >
> = {
  gender: 'residents.genders',
  prospect_gender: 'residents.genders',
  care_status: 'residents.careStatuses',
  prospect_care_status: 'residents.careStatuses',
  prospect_status: 'enquiries.services',
  resuscitation: 'residents.medical.wishes',
  left_reason: 'residents.reasons',
  role: 'common.roles',
  timezone: 'accounts.timezones',
  route: 'medication.routes',
  administered_by: 'medication.order.givers',
  pattern: 'medication.patterns',
  site: 'medication.insulin.sites',
  stock_unit: 'controlledDrugs.units',
  consciousness: 'vitals.consciousness',
  meal: 'dailyCare.meals',
  detail: 'dailyCare.details',
  outcome: 'carePlans.outcomes',
  place: 'incidents.places',
  harm: 'incidents.harms',
  circumstances: 'incidents.circumstances',
  actions: 'incidents.actions',
  party: 'incidents.parties',
  shift: 'roster.kinds',
  stage: 'enquiries.stages',
  source: 'enquiries.sources',
  lost_reason: 'enquiries.lostReasons',
  'resident.status': 'residents.statuses',
  'resident.kind': 'residents.statuses',
  'resident.reason': 'residents.reasons',
  'dose.status': 'medication.statuses',
  'drugEntry.kind': 'controlledDrugs.kinds',
  'notes.type': 'notes.types',
  'dailyCare.kind': 'dailyCare.kinds',
  'incidents.kind': 'incidents.kinds',
  'alert.kind': 'alerts.kinds',
  'printout.kind': 'printouts.kinds',
  'shift.kind': 'roster.kinds',
  'request.kind': 'requests.kinds',
  'request.status': 'requests.statuses',
  'request.type': 'leave.types',
  'request.category': 'requests.categories',
  'absence.type': 'leave.types',
  'product.category': 'inventory.categories',
  'stock.reason': 'inventory.reasons',
  'centre.state': 'accounts.states',
  'heldWrite.state': 'audit.verdicts',
};

export function choicesOf(
  noun: AuditNoun,
  field: AuditField,
): string | undefined {
  return CHOICES[`${noun}.${field}` as keyof typeof CHOICES] ?? CHOICES[field];
}
