import { compact, once, uniq } from 'es-toolkit';
import {
  ingredientRows,
  medicineNames,
  membersOf,
} from '../table/catalogue.ts';
import { EVERYDAY_ALLERGENS } from '../table/everyday-allergens.ts';
import { splitNames } from '../table/format.ts';
import { BROAD_GROUPS, CLASS_NAMES } from '../table/groups.ts';
import type { ClassOrIngredient, Ingredient } from '../table/sections.ts';
import { splitWords } from './clauses.ts';
import { soundKey } from './spelling.ts';
import { VOCABULARY, type WordRole } from './vocabulary.ts';

export type Meaning =
  | { kind: 'medicine'; ingredients: readonly Ingredient[] }
  | { kind: 'group'; group: string; members: readonly Ingredient[] }
  | { kind: 'everyday'; sourceOf: readonly Ingredient[] }
  | { kind: WordRole | 'unknown' };

export interface LexiconEntry {
  name: string;
  key: string;
  meaning: Meaning;
}

/** Below this, spaces matter: "as a" is not ASA. */
const SHORTEST_JOINED_KEY = 7;

export const lexiconEntries = once((): LexiconEntry[] => [
  ...EVERYDAY_ALLERGENS.flatMap(({ names, sourceOf }) =>
    entriesFor(splitNames(names), {
      kind: 'everyday',
      sourceOf: membersOf(sourceOf),
    }),
  ),
  ...Object.entries(BROAD_GROUPS).flatMap(([group, { names, members }]) =>
    groupEntries(group, names, members),
  ),
  ...uniq(compact(ingredientRows().map(row => row.drugClass))).flatMap(
    drugClass =>
      groupEntries(drugClass, CLASS_NAMES[drugClass] ?? '', [drugClass]),
  ),
  // Later entries win: "nitrate" is a salt and "tetracycline" an ingredient.
  ...Object.entries(VOCABULARY).flatMap(([role, words]) =>
    entriesFor(splitWords(words), { kind: role as WordRole }),
  ),
  ...medicineNames().flatMap(({ name, ingredients }) =>
    // Malay puts "asid" first, so an acid is also known without that word.
    entriesFor([name, name.replace(/ic acid$/, 'ic')], {
      kind: 'medicine',
      ingredients,
    }),
  ),
]);

const meaningByKey = once(
  () => new Map(lexiconEntries().map(({ key, meaning }) => [key, meaning])),
);

function entriesFor(names: string[], meaning: Meaning): LexiconEntry[] {
  return uniq(names).map(name => ({
    name,
    key: phraseKey(splitWords(name).map(soundKey)),
    meaning,
  }));
}

function groupEntries(
  group: string,
  otherNames: string,
  members: readonly ClassOrIngredient[],
): LexiconEntry[] {
  return entriesFor(
    [group, group.replace(/s$/, ''), ...splitNames(otherNames)],
    {
      kind: 'group',
      group,
      members: membersOf(members),
    },
  );
}

function phraseKey(wordKeys: readonly string[]): string {
  const joined = wordKeys.join('');
  return joined.length >= SHORTEST_JOINED_KEY ? joined : wordKeys.join(' ');
}

export function lookUp(wordKeys: readonly string[]): Meaning | undefined {
  return meaningByKey().get(phraseKey(wordKeys));
}

export function namesDrug({ kind }: Meaning): boolean {
  return kind === 'medicine' || kind === 'group';
}
