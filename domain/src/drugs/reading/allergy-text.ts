import { uniq } from 'es-toolkit';
import { isOnlyAboutFood } from '../../residents/index.ts';
import { splitClauses, type Clause } from './clauses.ts';
import { undeniedSubstances } from './denials.ts';
import { namesDrug } from './lexicon.ts';
import {
  asWritten,
  mayNameSubstance,
  readTerms,
  runsOf,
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

const LIST_SIGNS = /[/\\&+|*=>→•\t]+/g;
const LIST_NUMBERS = /\(\d\)/g;
const UNFINISHED_NEGATION = /\b(?:not|cannot|cant|never|tak|tidak)$/i;
const CONJUNCTION = /^(?:and|or|dan|atau|serta)$/i;
const HEADING_MARK = /[:(–—-]/;
const STATES_NONE =
  /\b(?:nk[dfm]*a|nil|none|(?:no|denies|tiada|takde|(?:tidak|tak) ada) (?:\w+ ){0,4}(?:allerg|alah|alerg)\w*)\b|\b(?:no|tiada|takde|xde|(?:tidak|tak) ada)\W*$/i;
const AILMENT =
  /^(?:pain|sakit|headache|pening|fever|demam|cough|batuk|cold|flu|asthma|asma|lelah|infection|gastri[ck]|diarrhoea|cirit|constipation|sleep|anxiety|pressure|bp|hypertension|diabetes|gout)$/i;

export function readAllergies(text: string): AllergyReading {
  // Spelt out, or "tiada alahan / aspirin" would read as a denial of aspirin.
  const spelledOut = text
    .replace(LIST_SIGNS, ' and ')
    .replace(LIST_NUMBERS, ',');
  const clauses = splitClauses(spelledOut).map(clause => ({
    ...clause,
    terms: readAllergyTerms(clause.words),
  }));
  if (clauses.length === 0)
    return { recorded: false, allergens: [], unrecognised: [] };

  // "Severe rash" does not say to what, and "no food allergy" leaves medicines open.
  const rulesOutMedicines = clauses.some(statesNone) && !isOnlyAboutFood(text);
  if (!clauses.some(namesSubstance) && !rulesOutMedicines) {
    return { recorded: true, allergens: [], unrecognised: [text.trim()] };
  }

  return {
    recorded: true,
    allergens: clauses.flatMap(allergensIn),
    unrecognised: uniq(
      clauses.flatMap((clause, at) => [
        ...unrecognisedPhrases(clause.terms),
        ...unnamedMedicines(clause, clauses[at + 1]).map(asWritten),
      ]),
    ),
  };
}

/** On its own in an allergy list, "pen" is penicillin and not an injector. */
function readAllergyTerms(words: readonly string[]): Term[] {
  const terms = readTerms(words);
  return terms.some(mayNameSubstance)
    ? terms
    : readTerms(words.map(word => word.replace(/^pen$/i, '$&icillin')));
}

function allergensIn(
  clause: ReadClause,
  at: number,
  clauses: readonly ReadClause[],
): Term[] {
  const remark = remarkOn(clause, clauses[at + 1]);
  const following = clauses[at + (remark ? 2 : 1)];
  const isInDoubt =
    (remark ?? clause).closingMark === '?' ||
    UNFINISHED_NEGATION.test(clauses[at - 1]?.words.join(' ') ?? '') ||
    (following !== undefined && takesBack(following));

  return isInDoubt
    ? clause.terms.filter(mayNameSubstance)
    : undeniedSubstances([...clause.terms, ...(remark?.terms ?? [])]);
}

/** The "tolerated" of "Panadol (tolerated)", which belongs with the name. */
function remarkOn(
  clause: ReadClause,
  next: ReadClause | undefined,
): ReadClause | undefined {
  if (clause.terms.length > 1 || !HEADING_MARK.test(clause.closingMark))
    return undefined;
  return next && !namesSubstance(next) && !HEADING_MARK.test(next.closingMark)
    ? next
    : undefined;
}

/** As the second half of "can take aspirin, but gets a rash" does. */
function takesBack(clause: ReadClause): boolean {
  return (
    has(clause.terms, 'reaction') &&
    !has(clause.terms, 'negator', 'medicine', 'group', 'everyday')
  );
}

/** The end of "seafood and a tablet", but not the heading in "Drugs: nil". */
function unnamedMedicines(
  clause: ReadClause,
  next: ReadClause | undefined,
): Term[][] {
  const answer = HEADING_MARK.test(clause.closingMark) ? next : undefined;
  const described = describedByAilment([
    ...clause.terms,
    ...(answer?.terms.slice(0, 1) ?? []),
  ]);
  const isAnswered = answer && (namesSubstance(answer) || statesNone(answer));
  if (described.length > 0 || isAnswered || statesNone(clause))
    return described;

  return runsOf(clause.terms, term => !CONJUNCTION.test(term.written)).filter(
    item => has(item, 'form', 'salt') && !item.some(mayNameSubstance),
  );
}

/** Only a drug's name right beside it says which "gout medicine" is meant. */
function describedByAilment(terms: readonly Term[]): Term[][] {
  const isAilment = ({ written }: Term): boolean => AILMENT.test(written);
  return runsOf(
    terms,
    term => term.kind === 'form' || isAilment(term) || namesDrug(term),
  ).filter(
    run => has(run, 'form') && run.some(isAilment) && !run.some(namesDrug),
  );
}

function statesNone({ words, closingMark }: ReadClause): boolean {
  return closingMark !== '?' && STATES_NONE.test(words.join(' '));
}

function namesSubstance({ terms }: ReadClause): boolean {
  return terms.some(mayNameSubstance);
}

function has(terms: readonly Term[], ...kinds: Term['kind'][]): boolean {
  return terms.some(term => kinds.includes(term.kind));
}
