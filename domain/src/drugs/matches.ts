import { compact, minBy, sortBy, uniqBy } from 'es-toolkit';
import type { Meaning } from './reading/lexicon.ts';
import { isWithinSlips, soundKey } from './reading/spelling.ts';
import {
  mayNameSubstance,
  possibleMeanings,
  type Term,
} from './reading/terms.ts';
import { classOf, crossReacts, membersOf } from './table/catalogue.ts';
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

type MatchReason = (typeof REASONS_STRONGEST_FIRST)[number];

export interface AllergyMatch {
  /** The words of the allergy text that matched. */
  allergen: string;
  /** The canonical ingredient, or the drug's own word where it names none. */
  ingredient: string;
  reason: MatchReason;
  /** With `same_class`: the class in English, such as "penicillins". */
  drugClass?: string;
  /** Set when a word only resembles a known name. Word it as "may be". */
  guessed?: true;
}

type Link = Pick<AllergyMatch, 'reason' | 'drugClass'>;

/** One match for each allergen and ingredient, strongest first. */
export function findMatches(
  allergens: readonly Term[],
  drugTerms: readonly Term[],
): AllergyMatch[] {
  const substances = drugTerms.filter(mayNameSubstance);
  const matches = allergens.flatMap(allergen =>
    substances.flatMap(drug => matchTerms(allergen, drug)),
  );
  return uniqBy(sortBy(matches, [rank]), match =>
    `${match.allergen}|${match.ingredient}`.toLowerCase(),
  );
}

function matchTerms(allergen: Term, drug: Term): AllergyMatch[] {
  const guessed = allergen.kind === 'unknown' || drug.kind === 'unknown';
  const matches = possibleMeanings(allergen)
    .flatMap(feared =>
      possibleMeanings(drug).flatMap(given =>
        linksByIngredient(feared, given, drug.written),
      ),
    )
    .flatMap(([ingredient, link]): AllergyMatch[] =>
      link
        ? [
            {
              allergen: allergen.written,
              ingredient,
              ...link,
              ...(guessed && { guessed }),
            },
          ]
        : [],
    );

  return haveSameName(allergen, drug)
    ? [
        ...matches,
        {
          allergen: allergen.written,
          ingredient: drug.written,
          reason: 'same_name',
        },
      ]
    : matches;
}

function linksByIngredient(
  allergen: Meaning,
  drug: Meaning,
  written: string,
): [ingredient: string, link: Link | undefined][] {
  switch (drug.kind) {
    case 'medicine':
      return drug.ingredients.map(ingredient => [
        ingredient,
        linkTo(allergen, ingredient),
      ]);
    case 'group':
      return [[written, linkToAny(allergen, drug.group, drug.members)]];
    default:
      return [];
  }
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
  // A "sulphur allergy" nearly always means sulfonamides, so it reaches as far as they do.
  const feared = allergens.includes('sulfur')
    ? [...allergens, ...membersOf(['sulfonamides'])]
    : allergens;
  return feared.some(allergen => crossReacts(allergen, ingredient))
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
