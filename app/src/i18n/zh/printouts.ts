import type { printouts as english } from '../en/printouts.ts';

export const printouts: typeof english = {};
