import type { residents as english } from '../en/residents.ts';

export const residents: typeof english = {};
