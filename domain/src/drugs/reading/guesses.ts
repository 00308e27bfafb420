import { groupBy, once } from 'es-toolkit';
import { membersOf } from '../table/catalogue.ts';
import { isBrand } from '../table/format.ts';
import type { DrugClass } from '../table/sections.ts';
import {
  lexiconEntries,
  lookUp,
  namesDrug,
  type LexiconEntry,
  type Meaning,
} from './lexicon.ts';
import { isWithinSlips, soundKey } from './spelling.ts';

const SHORTEST_GUESSED_WORD = 5;
const LONGEST_GUESSED_WORD = 40;
const SHORTEST_GLUED_PART = 3;

/** Parts of generic names that give away the class, spelt as sound keys. */
const CLASS_STEMS: readonly (readonly [RegExp, DrugClass])[] = [
  [/silin$|^amoks/, 'penicillins'],
  [/^sef/, 'cephalosporins'],
  [/penem$/, 'carbapenems'],
  [/tromisin$/, 'macrolides'],
  [/oksasin$/, 'quinolones'],
  [/siklin$/, 'tetracyclines'],
  [/^sulfa/, 'sulfonamides'],
  [/konasol$/, 'azole antifungals'],
  [/(profen|fenak|oksikam|koksib)$/, 'NSAIDs'],
  [/(kodon|morfon|fentanil)$/, 'opioids'],
  [/...pril$/, 'ACE inhibitors'],
  [/sartan$/, 'angiotensin receptor blockers'],
  [/olol$/, 'beta blockers'],
  [/dipin$/, 'dihydropyridines'],
  [/tiasid$/, 'thiazides'],
  [/vastatin$/, 'statins'],
  [/parin$/, 'heparins'],
  [/gliptin$/, 'gliptins'],
  [/(asepam|asolam)$/, 'benzodiazepines'],
];

const drugNamesByInitial = once(() =>
  groupBy(
    lexiconEntries().filter(entry => namesDrug(entry.meaning)),
    entry => entry.key.charAt(0),
  ),
);

/** What a word that is not in the lexicon may stand for. Ties are all kept. */
export function guessMeanings(word: string): Meaning[] {
  if (word.length < SHORTEST_GUESSED_WORD || word.length > LONGEST_GUESSED_WORD)
    return [];

  for (const guess of [asMisspelling, asGluedWords, asClassMember]) {
    const meanings = guess(word);
    if (meanings.length > 0) return meanings;
  }
  return [];
}

function asMisspelling(word: string): Meaning[] {
  const key = soundKey(word);
  const candidates = drugNamesByInitial()[key.charAt(0)] ?? [];

  for (const slips of [1, 2]) {
    const near = candidates.filter(
      entry =>
        slips <= slipsAllowed(entry) && isWithinSlips(key, entry.key, slips),
    );
    if (near.length > 0) return near.map(entry => entry.meaning);
  }
  return [];
}

// Short names and brands sit close to unrelated ones, so they get less room.
function slipsAllowed({ name, key }: LexiconEntry): number {
  if (key.length < 6) return 0;
  return key.length < 9 || isBrand(name) ? 1 : 2;
}

function asGluedWords(word: string): Meaning[] {
  const lastCut = word.length - SHORTEST_GLUED_PART;
  for (let cut = SHORTEST_GLUED_PART; cut <= lastCut; cut += 1) {
    const head = lookUp([soundKey(word.slice(0, cut))]);
    const tail = head && lookUp([soundKey(word.slice(cut))]);
    if (head && tail) return [head, tail].filter(namesDrug);
  }
  return [];
}

function asClassMember(word: string): Meaning[] {
  const key = soundKey(word);
  return CLASS_STEMS.filter(([stem]) => stem.test(key)).map(([, group]) => ({
    kind: 'group',
    group,
    members: membersOf([group]),
  }));
}
