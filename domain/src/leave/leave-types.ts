export const LEAVE_TYPES = [
  'annual',
  'sick',
  'hospitalisation',
  'maternity',
  'paternity',
  'compassionate',
  'unpaid',
] as const;
export type LeaveType = (typeof LEAVE_TYPES)[number];
