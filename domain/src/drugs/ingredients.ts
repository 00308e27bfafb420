import { intersectionBy, uniq } from 'es-toolkit';
import {
  ingredientsIn,
  readDrug,
  type DrugEntry,
} from './reading/drug-text.ts';
import { soundKey } from './reading/spelling.ts';
import { likelyMeaning } from './reading/terms.ts';
import { classOf } from './table/catalogue.ts';
import type { Ingredient } from './table/sections.ts';

/** The table's ingredients in a drug's name and in what a nurse named for it. */
export function ingredientsOf(
  drug: string,
  named?: readonly string[],
): Ingredient[] {
  return ingredientsIn(readDrug({ drug, ingredients: named }).terms);
}

export function isInsulin(drug: string, named?: readonly string[]): boolean {
  const { terms } = readDrug({ drug, ingredients: named });
  return (
    ingredientsIn(terms).map(classOf).includes('insulins') ||
    terms
      .map(likelyMeaning)
      .some(meaning => meaning.kind === 'group' && meaning.group === 'insulins')
  );
}

/** What two orders both hold. Names outside the table are compared as written. */
export function sharedIngredients(
  first: DrugEntry,
  second: DrugEntry,
): string[] {
  return intersectionBy(contentsOf(first), contentsOf(second), soundKey);
}

function contentsOf({ drug, ingredients = [] }: DrugEntry): string[] {
  return uniq(
    [drug, ...ingredients].flatMap(name => {
      const { terms, unrecognised } = readDrug({ drug: name });
      const known = ingredientsIn(terms);
      return known.length > 0 ? known : unrecognised;
    }),
  );
}
