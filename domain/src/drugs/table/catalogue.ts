import { once } from 'es-toolkit';
import { COMBINATIONS } from './combinations.ts';
import { CROSS_REACTIONS } from './cross-reactions.ts';
import { splitNames, type Section } from './format.ts';
import {
  SECTIONS,
  type ClassOrIngredient,
  type DrugClass,
  type Ingredient,
} from './sections.ts';

interface IngredientRow {
  ingredient: Ingredient;
  drugClass: DrugClass | undefined;
  otherNames: string[];
}

interface MedicineName {
  name: string;
  ingredients: readonly Ingredient[];
}

export const ingredientRows = once((): IngredientRow[] =>
  SECTIONS.flatMap((section: Section) => Object.entries(section)).flatMap(
    ([heading, members]) =>
      Object.entries(members).map(([ingredient, names]) => ({
        ingredient: ingredient as Ingredient,
        drugClass: heading === 'unclassed' ? undefined : (heading as DrugClass),
        otherNames: splitNames(names),
      })),
  ),
);

/** Every generic name, spelling, abbreviation and brand in the table. */
export const medicineNames = once((): MedicineName[] => [
  ...ingredientRows().flatMap(({ ingredient, otherNames }) =>
    [ingredient, ...otherNames].map(name => ({
      name,
      ingredients: [ingredient],
    })),
  ),
  ...Object.entries(COMBINATIONS).flatMap(([recipe, names]) =>
    splitNames(names).map(name => ({
      name,
      ingredients: recipe.split(' + ') as Ingredient[],
    })),
  ),
]);

const classByIngredient = once(
  () => new Map(ingredientRows().map(row => [row.ingredient, row.drugClass])),
);

const crossReactingSets = once(() =>
  CROSS_REACTIONS.map(row => new Set(membersOf(row))),
);

export function classOf(ingredient: Ingredient): DrugClass | undefined {
  return classByIngredient().get(ingredient);
}

export function membersOf(entries: readonly ClassOrIngredient[]): Ingredient[] {
  const wanted = new Set<string | undefined>(entries);
  return ingredientRows()
    .filter(row => wanted.has(row.ingredient) || wanted.has(row.drugClass))
    .map(row => row.ingredient);
}

export function crossReacts(first: Ingredient, second: Ingredient): boolean {
  return crossReactingSets().some(set => set.has(first) && set.has(second));
}
