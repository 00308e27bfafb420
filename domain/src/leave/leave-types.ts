export const ENTITLED_TYPES = [
  'annual',
  'sick',
  'hospitalisation',
  'maternity',
  'paternity',
] as const;
/** A type of leave that has a balance. */
export type EntitledType = (typeof ENTITLED_TYPES)[number];

export const LEAVE_TYPES = [
  ...ENTITLED_TYPES,
  'compassionate',
  'unpaid',
] as const;
export type LeaveType = (typeof LEAVE_TYPES)[number];

export function countsCalendarDays(type: LeaveType): boolean {
  return type === 'maternity' || type === 'paternity';
}
