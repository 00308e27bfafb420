export { checkAllergies } from './allergy-check.ts';
export type { AllergyCheck } from './allergy-check.ts';
export type { AllergyMatch } from './matches.ts';
export { controlledIngredients } from './controlled.ts';
export { ingredientsOf, isInsulin, sharedIngredients } from './ingredients.ts';
export type { DrugEntry } from './reading/drug-text.ts';
export { suggestDrugs, suggestIngredients } from './suggestions.ts';
