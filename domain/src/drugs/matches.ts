import { compact, minBy, sortBy, uniqBy } from 'es-toolkit';
import type { Meaning } from './reading/lexicon.ts';
import { isWithinSlips, soundKey } from './reading/spelling.ts';
import { meaningsOf, type Term } from './reading/terms.ts';
import { classOf, crossReacts } from './table/catalogue.ts';
import { BROAD_GROUPS } from './table/groups.ts';
import type { Ingredient } from './table/sections.ts';

const REASONS_STRONGEST_FIRST = [
  'same_ingredient',
  'same_name',
  'same_class',
  'cross_reaction',
] as const;
const SHORTEST_NAME = 3;
const SHORTEST_NAME_WITH_A_SLIP = 7;

export type MatchReason = (typeof REASONS_STRONGEST_FIRST)[number];

export interface AllergyMatch {
  /** The words of the allergy text that matched. */
  allergen: string;
  /** The canonical ingredient, or the drug's own word where it names none. */
  ingredient: string;
  reason: MatchReason;
  /** With `same_class`: the class in English, such as "penicillins". */
  drugClass?: string;
}

type Link = Pick<AllergyMatch, 'reason' | 'drugClass'>;

/** One match for each allergen and ingredient, strongest first. */
export function findMatches(
  allergens: readonly Term[],
  drugTerms: readonly Term[],
): AllergyMatch[] {
  const matches = allergens.flatMap(allergen =>
    drugTerms.flatMap(drug => matchTerms(allergen, drug)),
  );
  return uniqBy(sortBy(matches, [rank]), match =>
    `${match.allergen}|${match.ingredient}`.toLowerCase(),
  );
}

function matchTerms(allergen: Term, drug: Term): AllergyMatch[] {
  const matches: AllergyMatch[] = [];
  const add = (ingredient: string, link: Link | undefined): void => {
    if (link) matches.push({ allergen: allergen.written, ingredient, ...link });
  };

  for (const feared of meaningsOf(allergen)) {
    for (const given of meaningsOf(drug)) {
      if (given.kind === 'medicine') {
        given.ingredients.forEach(ingredient =>
          add(ingredient, linkTo(feared, ingredient)),
        );
      } else if (given.kind === 'group') {
        add(drug.written, linkToAny(feared, given.group, given.members));
      }
    }
  }
  if (haveSameName(allergen, drug)) add(drug.written, { reason: 'same_name' });
  return matches;
}

function linkTo(allergen: Meaning, ingredient: Ingredient): Link | undefined {
  switch (allergen.kind) {
    case 'medicine': {
      if (allergen.ingredients.includes(ingredient))
        return { reason: 'same_ingredient' };
      const drugClass = classOf(ingredient);
      return drugClass && allergen.ingredients.map(classOf).includes(drugClass)
        ? { reason: 'same_class', drugClass }
        : crossReaction(allergen.ingredients, ingredient);
    }
    case 'group':
      if (allergen.members.includes(ingredient))
        return { reason: 'same_class', drugClass: allergen.group };
      // "Antibiotics" is too loose to reach diuretics by way of sulfonamides.
      return allergen.group in BROAD_GROUPS
        ? undefined
        : crossReaction(allergen.members, ingredient);
    case 'everyday':
      return allergen.sourceOf.includes(ingredient)
        ? { reason: 'cross_reaction' }
        : undefined;
    default:
      return undefined;
  }
}

/** An order for "insulin" or a "steroid cream" could hold any member. */
function linkToAny(
  allergen: Meaning,
  group: string,
  members: readonly Ingredient[],
): Link | undefined {
  const links = members.map((member): Link | undefined => {
    const link = linkTo(allergen, member);
    return link?.reason === 'same_ingredient'
      ? { reason: 'same_class', drugClass: group }
      : link;
  });
  return minBy(compact(links), rank);
}

function crossReaction(
  allergens: readonly Ingredient[],
  ingredient: Ingredient,
): Link | undefined {
  return allergens.some(allergen => crossReacts(allergen, ingredient))
    ? { reason: 'cross_reaction' }
    : undefined;
}

function haveSameName(allergen: Term, drug: Term): boolean {
  if (allergen.kind !== drug.kind) return false;
  if (drug.kind !== 'unknown' && drug.kind !== 'everyday') return false;

  const key = soundKey(drug.written);
  // Two Chinese characters make a name, where two Latin letters do not.
  if (key.length < SHORTEST_NAME && /^[a-z]/.test(key)) return false;
  const slips = key.length >= SHORTEST_NAME_WITH_A_SLIP ? 1 : 0;
  return isWithinSlips(soundKey(allergen.written), key, slips);
}

function rank({ reason }: Link): number {
  return REASONS_STRONGEST_FIRST.indexOf(reason);
}
