import { ingredientsOf } from './ingredients.ts';
import { classOf } from './table/catalogue.ts';
import type { ClassOrIngredient, Ingredient } from './table/sections.ts';

// Model-labelled, and no statement of the law: it only prompts the nurse, who decides.
const USUALLY_CONTROLLED: readonly (ClassOrIngredient | undefined)[] = [
  'barbiturates',
  'benzodiazepines',
  'buprenorphine',
  'dihydrocodeine',
  'fentanyl',
  'methadone',
  'morphine',
  'oxycodone',
  'pethidine',
  'zolpidem',
  'zopiclone',
];

/** The ingredients for which a drug is usually kept on a register. */
export function controlledIngredients(
  drug: string,
  named?: readonly string[],
): Ingredient[] {
  return ingredientsOf(drug, named).filter(
    ingredient =>
      USUALLY_CONTROLLED.includes(ingredient) ||
      USUALLY_CONTROLLED.includes(classOf(ingredient)),
  );
}
