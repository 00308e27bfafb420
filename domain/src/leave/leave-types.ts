/** The types whose entitlement grows with the years of service. */
export const SERVICE_TYPES = ['annual', 'sick'] as const;
export type ServiceType = (typeof SERVICE_TYPES)[number];

export const FIXED_TYPES = [
  'hospitalisation',
  'maternity',
  'paternity',
] as const;
export type FixedType = (typeof FIXED_TYPES)[number];

/** The types that have a balance. */
export const ENTITLED_TYPES = [...SERVICE_TYPES, ...FIXED_TYPES] as const;
export type EntitledType = (typeof ENTITLED_TYPES)[number];

export const LEAVE_TYPES = [
  ...ENTITLED_TYPES,
  'compassionate',
  'unpaid',
] as const;
export type LeaveType = (typeof LEAVE_TYPES)[number];

export function growsWithService(type: LeaveType): type is ServiceType {
  return SERVICE_TYPES.some(candidate => candidate === type);
}

export function countsCalendarDays(type: LeaveType): boolean {
  return type === 'maternity' || type === 'paternity';
}

export function takesCertificate(type: LeaveType): boolean {
  return type === 'sick' || type === 'hospitalisation' || type === 'maternity';
}
