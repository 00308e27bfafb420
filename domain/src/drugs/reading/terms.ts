import { evidentMeaning, guessMeanings } from './guesses.ts';
import { lookUp, namesDrug, type Meaning } from './lexicon.ts';
import { soundKey } from './spelling.ts';

/** One or more words with a single meaning. */
export type Term = Meaning & {
  written: string;
  /** For an unknown word. A guess can raise a warning, but clears no doubt. */
  guesses?: readonly Meaning[];
};

const MOST_WORDS_IN_A_NAME = 4;
const MARKS_VARIANT_ANYWHERE = /^(?:plus|extra|duo|trio|comp|combi)$/i;

export function readTerms(words: readonly string[]): Term[] {
  const keys = words.map(soundKey);
  const terms: Term[] = [];

  for (let start = 0; start < words.length;) {
    const end = start + MOST_WORDS_IN_A_NAME;
    const [term, length] = readLongestTerm(
      words.slice(start, end),
      keys.slice(start, end),
    );
    terms.push(term);
    start += length;
  }
  return terms.map(settleVariant);
}

export function mayNameSubstance(term: Term): boolean {
  return namesDrug(term) || term.kind === 'everyday' || term.kind === 'unknown';
}

/** For statements of fact, where a loose guess would mislead. */
export function likelyMeaning(term: Term): Meaning {
  return term.kind === 'unknown'
    ? (evidentMeaning(term.written) ?? term)
    : term;
}

/** For warnings, where a miss costs more than a false alarm. */
export function possibleMeanings(term: Term): readonly Meaning[] {
  return term.guesses ?? [term];
}

/** Each run of neighbouring words that the table does not explain. */
export function unrecognisedPhrases(terms: readonly Term[]): string[] {
  return runsOf(
    terms,
    ({ kind }) => kind === 'unknown' || kind === 'variant',
  ).map(asWritten);
}

export function runsOf(
  terms: readonly Term[],
  belongs: (term: Term) => boolean,
): Term[][] {
  const runs: Term[][] = [[]];
  for (const term of terms) {
    if (belongs(term)) runs[runs.length - 1]?.push(term);
    else runs.push([]);
  }
  return runs.filter(run => run.length > 0);
}

export function asWritten(terms: readonly Term[]): string {
  return terms.map(term => term.written).join(' ');
}

function readLongestTerm(
  words: readonly string[],
  keys: readonly string[],
): [term: Term, wordCount: number] {
  for (let length = words.length; length > 0; length -= 1) {
    const meaning =
      lookUp(keys.slice(0, length)) ??
      lookUpSingular(keys.slice(0, length - 1), words[length - 1] ?? '');
    if (meaning)
      return [
        { ...meaning, written: words.slice(0, length).join(' ') },
        length,
      ];
  }

  const [written = ''] = words;
  return /^[a-z]$/i.test(written)
    ? [{ kind: 'variant', written }, 1]
    : [{ kind: 'unknown', written, guesses: guessMeanings(written) }, 1];
}

function lookUpSingular(
  leadingKeys: readonly string[],
  lastWord: string,
): Meaning | undefined {
  return /...s$/i.test(lastWord)
    ? lookUp([...leadingKeys, soundKey(lastWord.slice(0, -1))])
    : undefined;
}

/** The "D" of "Zyrtec-D" changes the product. The "T" of "T Zyrtec" does not. */
function settleVariant(term: Term, at: number, terms: readonly Term[]): Term {
  if (term.kind !== 'variant') return term;
  const qualified = /^co$/i.test(term.written)
    ? terms.slice(at + 1, at + 2)
    : terms.slice(
        MARKS_VARIANT_ANYWHERE.test(term.written) ? 0 : Math.max(0, at - 1),
        at,
      );
  return qualified.some(({ kind }) => kind === 'medicine')
    ? term
    : { kind: 'ordinary', written: term.written };
}
