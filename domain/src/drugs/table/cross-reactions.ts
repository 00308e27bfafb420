import type { ClassOrIngredient } from './sections.ts';

/** An allergy to anything in a row warns for the rest of that row. */
export const CROSS_REACTIONS: readonly (readonly ClassOrIngredient[])[] = [
  ['penicillins', 'cephalosporins', 'carbapenems'],
  ['salicylates', 'NSAIDs'],
];
