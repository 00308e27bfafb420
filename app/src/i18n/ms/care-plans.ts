import type { carePlans as english } from '../en/care-plans.ts';

export const carePlans: typeof english = {};
