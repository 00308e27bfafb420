import { once, sortBy, uniq, uniqBy, upperFirst } from 'es-toolkit';
import { splitWords } from './reading/clauses.ts';
import { isWithinSlips, soundKey } from './reading/spelling.ts';
import { medicineNames } from './table/catalogue.ts';
import { isBrand } from './table/format.ts';
import type { Ingredient } from './table/sections.ts';

interface DrugSuggestion {
  name: string;
  kind: 'generic' | 'brand';
  ingredients: readonly Ingredient[];
}

interface Spelling {
  plain: string;
  sound: string;
}

const SHORTEST_TEXT_WITH_A_SLIP = 5;
const LEADING_FORM = /^\s*(?:t|c|tab|cap|syr|inj|iv|im|sc|neb|mdi)[. ]+/i;

const FITS_BEST_FIRST: readonly ((
  name: Spelling,
  typed: Spelling,
) => boolean)[] = [
  (name, typed) => name.plain === typed.plain,
  (name, typed) => name.plain.startsWith(typed.plain),
  (name, typed) => name.plain.includes(` ${typed.plain}`),
  (name, typed) => name.sound.startsWith(typed.sound),
  (name, { sound }) =>
    sound.length >= SHORTEST_TEXT_WITH_A_SLIP &&
    name.sound[0] === sound[0] &&
    [-1, 0, 1].some(extra =>
      isWithinSlips(name.sound.slice(0, sound.length + extra), sound, 1),
    ),
];

/** Generics before brands, each in alphabetical order. */
const candidates = once(() =>
  sortBy(
    medicineNames().map(({ name, ingredients }) => ({
      ...spellingOf(name),
      suggestion: suggestionFor(name, ingredients),
    })),
    [({ suggestion }) => Number(suggestion.kind === 'brand'), 'plain'],
  ),
);

/** Generic names and brands for a type-ahead, best first. */
export function suggestDrugs(typed: string, limit: number): DrugSuggestion[] {
  return uniqBy(rankedFor(typed), ({ name }) => name).slice(0, limit);
}

/** Canonical ingredients, found by any of their names, best first. */
export function suggestIngredients(typed: string, limit: number): Ingredient[] {
  return uniq(rankedFor(typed).flatMap(({ ingredients }) => ingredients)).slice(
    0,
    limit,
  );
}

function rankedFor(text: string): DrugSuggestion[] {
  const typed = spellingOf(text.replace(LEADING_FORM, ''));
  if (typed.plain === '') return [];
  return FITS_BEST_FIRST.flatMap(fits =>
    candidates().filter(name => fits(name, typed)),
  ).map(({ suggestion }) => suggestion);
}

function spellingOf(text: string): Spelling {
  const words = splitWords(text.toLowerCase());
  return { plain: words.join(' '), sound: words.map(soundKey).join('') };
}

function suggestionFor(
  name: string,
  ingredients: readonly Ingredient[],
): DrugSuggestion {
  // An abbreviation or old spelling is offered under its proper name.
  return isBrand(name)
    ? { name, kind: 'brand', ingredients }
    : {
        name: upperFirst(ingredients.join(' + ')),
        kind: 'generic',
        ingredients,
      };
}
