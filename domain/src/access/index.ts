export const ROLES = ['caregiver', 'nurse', 'admin', 'management'] as const;
export type Role = (typeof ROLES)[number];

/** Whoever a rule is asked about. */
export interface Actor {
  userId: string;
  role: Role;
}

const CARERS = ['caregiver', 'nurse'] as const;
const NURSES = ['nurse'] as const;
const NURSES_AND_OFFICE = ['nurse', 'admin', 'management'] as const;
const OFFICE = ['admin', 'management'] as const;
const MANAGEMENT = ['management'] as const;

/** The server enforces this table, and the app reads it to decide what to show. */
const GRANTS = {
  /** One's own alerts, attendance, leave, claims, stock requests and payslips. */
  'own.work': ROLES,
  'residents.read': ROLES,
  'messages.use': ROLES,
  'roster.read': ROLES,
  'stock.read': ROLES,
  'incidents.report': ROLES,

  /** Vitals, doses, clinical notes, care tasks and daily care. */
  'care.record': CARERS,

  'orders.write': NURSES,
  'carePlans.write': NURSES,
  'notes.writeMedical': NURSES,
  'records.correct': NURSES,
  'vitals.setScale': NURSES,
  'handover.give': NURSES,

  /** Allergies, diagnoses, resuscitation wishes and away periods. */
  'residents.writeClinical': NURSES_AND_OFFICE,
  'printouts.make': NURSES_AND_OFFICE,
  'alerts.acknowledge': ['nurse', 'management'],
  'incidents.signOff': ['nurse', 'management'],
  'drugs.explain': ['nurse', 'management'],
  'drugs.witness': [...CARERS, 'management'],

  'residents.write': OFFICE,
  'roster.write': OFFICE,
  'attendance.manage': OFFICE,
  'leave.manage': OFFICE,
  'enquiries.manage': OFFICE,
  'stock.write': OFFICE,
  'costs.read': OFFICE,
  'payslips.manage': OFFICE,
  'channels.manage': OFFICE,
  'staff.manage': OFFICE,
  'requests.decide': OFFICE,

  'requests.decideLarge': MANAGEMENT,
  'analytics.read': MANAGEMENT,
  'audit.read': MANAGEMENT,
  'centres.manage': MANAGEMENT,
  /** Granting, changing or ending an admin or management role. */
  'staff.manageSenior': MANAGEMENT,
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof GRANTS;

export function rolesWith(permission: Permission): readonly Role[] {
  return GRANTS[permission];
}

export function can(role: Role, permission: Permission): boolean {
  return rolesWith(permission).includes(role);
}
