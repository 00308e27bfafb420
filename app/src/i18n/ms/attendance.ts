import type { attendance as english } from '../en/attendance.ts';

export const attendance: typeof english = {};
