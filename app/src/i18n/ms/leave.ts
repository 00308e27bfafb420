import type { leave as english } from '../en/leave.ts';

export const leave: typeof english = {};
