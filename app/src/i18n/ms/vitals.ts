import type { vitals as english } from '../en/vitals.ts';

export const vitals: typeof english = {};
