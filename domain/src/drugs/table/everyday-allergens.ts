import type { NameList } from './format.ts';
import type { ClassOrIngredient } from './sections.ts';

/** Foods and surroundings, with any medicines that are made from them. */
export const EVERYDAY_ALLERGENS: readonly {
  names: NameList;
  sourceOf: readonly ClassOrIngredient[];
}[] = [{ names: 'seafood, prawn, udang, ketam', sourceOf: ['glucosamine'] }];
