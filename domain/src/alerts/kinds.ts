/** What a person can switch on and off. */
export const ALERT_GROUPS = [
  'clinical',
  'reviews',
  'requests',
  'stock',
  'roster',
  'payslips',
] as const;
export type AlertGroup = (typeof ALERT_GROUPS)[number];

const GROUP_OF_KIND = {
  vitals_flagged: 'clinical',
  dose_missed: 'clinical',
  dose_conflict: 'clinical',
  allergy_conflict: 'clinical',
  incident_reported: 'clinical',
  drug_discrepancy: 'clinical',
  medication_review: 'reviews',
  write_held: 'reviews',
  request_submitted: 'requests',
  request_decided: 'requests',
  low_stock: 'stock',
  roster_published: 'roster',
  payslip_ready: 'payslips',
} as const satisfies Record<string, AlertGroup>;
export type AlertKind = keyof typeof GROUP_OF_KIND;

/** How long a clinical alert waits for an acknowledgement before it is escalated. */
export const ESCALATION_MINUTES = 10;

export function groupOf(kind: AlertKind): AlertGroup {
  return GROUP_OF_KIND[kind];
}

export function isClinical(kind: AlertKind): boolean {
  return groupOf(kind) === 'clinical';
}
