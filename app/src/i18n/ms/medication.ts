import type { medication as english } from '../en/medication.ts';

export const medication: typeof english = {};
