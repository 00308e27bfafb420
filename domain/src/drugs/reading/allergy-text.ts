import { uniq } from 'es-toolkit';
import { splitClauses, type Clause } from './clauses.ts';
import { undeniedSubstances } from './denials.ts';
import {
  mayNameSubstance,
  readTerms,
  unrecognisedPhrases,
  type Term,
} from './terms.ts';

interface AllergyReading {
  recorded: boolean;
  allergens: Term[];
  unrecognised: string[];
}

interface ReadClause extends Clause {
  terms: Term[];
}

const HEADING_MARK = /[:(–—-]/;
const STATES_NONE =
  /\b(?:nk[dfm]*a|nil|none|(?:no|denies|tiada|takde|(?:tidak|tak) ada) (?:\w+ ){0,4}(?:allerg|alah|alerg)\w*)\b|\b(?:no|tiada|takde|xde|(?:tidak|tak) ada)\W*$/i;

export function readAllergies(text: string): AllergyReading {
  const clauses = splitClauses(text).map(clause => ({
    ...clause,
    terms: readTerms(clause.words),
  }));
  if (clauses.length === 0)
    return { recorded: false, allergens: [], unrecognised: [] };

  // "Severe rash" reports an allergy without saying to what.
  if (!clauses.some(namesSubstance) && !STATES_NONE.test(text)) {
    return { recorded: true, allergens: [], unrecognised: [text.trim()] };
  }

  return {
    recorded: true,
    allergens: clauses.flatMap((clause, at) =>
      allergensIn(clause, clauses[at + 1]),
    ),
    unrecognised: uniq(
      clauses.flatMap((clause, at) =>
        leavesMedicineUnnamed(clause, clauses[at + 1])
          ? [clause.words.join(' ')]
          : unrecognisedPhrases(clause.terms),
      ),
    ),
  };
}

function allergensIn(clause: ReadClause, next: ReadClause | undefined): Term[] {
  const isInDoubt =
    clause.closingMark === '?' || (next !== undefined && takesBack(next));
  return isInDoubt
    ? clause.terms.filter(mayNameSubstance)
    : undeniedSubstances(clause.terms);
}

/** As the second half of "can take aspirin, but gets a rash" does. */
function takesBack(clause: ReadClause): boolean {
  return (
    has(clause, 'reaction') &&
    !has(clause, 'negator', 'medicine', 'group', 'everyday')
  );
}

/** True of "seafood, and a tablet", but not of the heading in "Drugs: nil". */
function leavesMedicineUnnamed(
  clause: ReadClause,
  next: ReadClause | undefined,
): boolean {
  if (namesSubstance(clause) || !has(clause, 'form', 'salt')) return false;
  const isAnsweredHeading =
    HEADING_MARK.test(clause.closingMark) &&
    next !== undefined &&
    (namesSubstance(next) || statesNone(next));
  return !isAnsweredHeading && !statesNone(clause);
}

function statesNone({ words }: ReadClause): boolean {
  return STATES_NONE.test(words.join(' '));
}

function namesSubstance({ terms }: ReadClause): boolean {
  return terms.some(mayNameSubstance);
}

function has({ terms }: ReadClause, ...kinds: Term['kind'][]): boolean {
  return terms.some(term => kinds.includes(term.kind));
}
