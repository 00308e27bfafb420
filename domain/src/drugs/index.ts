export { checkAllergies } from './allergy-check.ts';
export type { AllergyCheck, AllergyQuery } from './allergy-check.ts';
export type { AllergyMatch, MatchReason } from './matches.ts';
export { controlledIngredients } from './controlled.ts';
export { ingredientsOf, isInsulin, sharedIngredients } from './ingredients.ts';
export type { DrugEntry, DrugRecognition } from './reading/drug-text.ts';
export { suggestDrugs, suggestIngredients } from './suggestions.ts';
export type { DrugSuggestion } from './suggestions.ts';
export type { Ingredient } from './table/sections.ts';
