import type { controlledDrugs as english } from '../en/controlled-drugs.ts';

export const controlledDrugs: typeof english = {};
