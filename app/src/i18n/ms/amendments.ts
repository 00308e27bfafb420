import type { amendments as english } from '../en/amendments.ts';

export const amendments: typeof english = {};
