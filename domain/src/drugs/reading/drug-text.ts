import { isSubset, uniq } from 'es-toolkit';
import { classOf } from '../table/catalogue.ts';
import type { Ingredient } from '../table/sections.ts';
import { splitClauses } from './clauses.ts';
import { namesDrug } from './lexicon.ts';
import {
  asWritten,
  likelyMeaning,
  readTerms,
  unrecognisedPhrases,
  type Term,
} from './terms.ts';

export interface DrugEntry {
  /** The drug as written on the order. */
  drug: string;
  /** What a nurse named for a drug that the table does not know. */
  ingredients?: readonly string[];
}

export type DrugRecognition = 'known' | 'partly_known' | 'unknown';

interface DrugReading {
  terms: Term[];
  recognition: DrugRecognition;
  unrecognised: string[];
}

/** "80/12.5mg" is two ingredients, where "250mg/5ml" is one. */
const STRENGTH_LIST =
  /\d(?:\s*(?:mg|mcg)?\s*[/+]\s*[\d.]+(?![\d.]|\s*(?:ml|g|h|dos)))+/i;
/** Ward shorthand for five days, two weeks or half a tablet. */
const DURATION_OR_FRACTION = /\b\d{1,2}\/(?:7|12|52)(?![\d.])|\b1\/[24]\b/g;
/** As "b.d." and "s/c" are once split into words. */
const INITIALS = /(?: [a-z]\b){2,}/gi;

export function readDrug({ drug, ingredients = [] }: DrugEntry): DrugReading {
  const label = readName(drug);
  const named = ingredients.filter(name => name.trim() !== '').map(readName);
  const terms = [label, ...named].flatMap(reading => reading.terms);

  // The nurse's list answers for whatever the label left open.
  const deciding = named.length > 0 ? named : [label];
  return {
    terms,
    recognition: recognitionOf(
      terms,
      deciding.every(reading => reading.recognition === 'known'),
    ),
    unrecognised: uniq(deciding.flatMap(reading => reading.unrecognised)),
  };
}

export function ingredientsIn(terms: readonly Term[]): Ingredient[] {
  return uniq(
    terms
      .map(likelyMeaning)
      .flatMap(meaning =>
        meaning.kind === 'medicine' ? meaning.ingredients : [],
      ),
  );
}

/** In "Panadol tablet Cold & Flu" the form parts a brand from the words that add an ingredient. */
function withNamesRejoined(terms: Term[]): Term[] {
  const rest = terms.filter(({ kind }) => kind !== 'form');
  if (rest.length === terms.length || rest.length < 2) return terms;
  const rejoined = readTerms(asWritten(rest).replace(INITIALS, '').split(' '));
  const found = ingredientsIn(terms);
  return [
    ...terms,
    ...rejoined.filter(
      term =>
        term.kind === 'variant' || !isSubset(found, ingredientsIn([term])),
    ),
  ];
}

function readName(text: string): DrugReading {
  const terms = withNamesRejoined(
    readTerms(splitClauses(text).flatMap(clause => clause.words)),
  );
  const ingredients = ingredientsIn(terms);
  const unrecognised = unrecognisedPhrases(terms);
  const namesOnlyAClass = terms.some(
    term =>
      term.kind === 'group' &&
      !term.members.some(member => ingredients.includes(member)),
  );
  const isComplete =
    unrecognised.length === 0 &&
    !namesOnlyAClass &&
    accountsForStrengths(ingredients, text);

  return { terms, unrecognised, recognition: recognitionOf(terms, isComplete) };
}

function accountsForStrengths(
  ingredients: readonly Ingredient[],
  text: string,
): boolean {
  // The "30/70" of a premixed insulin is a ratio of one ingredient's two forms.
  if (ingredients.some(ingredient => classOf(ingredient) === 'insulins'))
    return true;
  const strengths = STRENGTH_LIST.exec(text.replace(DURATION_OR_FRACTION, ''));
  return ingredients.length >= (strengths?.[0].split(/[/+]/).length ?? 1);
}

function recognitionOf(
  terms: readonly Term[],
  isComplete: boolean,
): DrugRecognition {
  if (isComplete) return 'known';
  return terms.some(namesDrug) ? 'partly_known' : 'unknown';
}
