import { groupBy, isEqual, once, partition } from 'es-toolkit';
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
const SHORTEST_SHORTENING = 6;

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

  for (const guess of [
    asMisspelling,
    asGluedWords,
    asShortening,
    asClassMember,
  ]) {
    const meanings = guess(word);
    if (meanings.length > 0) return meanings;
  }
  return [];
}

/** One slip from one long name: near enough to count as that name. */
export function evidentMeaning(word: string): Meaning | undefined {
  const key = soundKey(word);
  const near = namesWithInitialOf(key).filter(entry =>
    isWithinSlips(key, entry.key, 1),
  );
  const [brands, generics] = partition(near, entry => isBrand(entry.name));
  const [nearest, ...rivals] = generics.length > 0 ? generics : brands;
  if (
    !nearest ||
    rivals.some(rival => !isEqual(rival.meaning, nearest.meaning))
  )
    return undefined;

  const shortest = isBrand(nearest.name) ? 8 : 7;
  return nearest.key.length >= shortest ? nearest.meaning : undefined;
}

function asMisspelling(word: string): Meaning[] {
  const key = soundKey(word);
  const candidates = namesWithInitialOf(key);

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
function slipsAllowed({ name, key, meaning }: LexiconEntry): number {
  if (key.length < (meaning.kind === 'group' ? 5 : 6)) return 0;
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

function asShortening(word: string): Meaning[] {
  const key = soundKey(word);
  if (key.length < SHORTEST_SHORTENING) return [];
  return namesWithInitialOf(key)
    .filter(entry => entry.key.startsWith(key) && /^[a-z]+$/.test(entry.name))
    .map(entry => entry.meaning);
}

function namesWithInitialOf(key: string): LexiconEntry[] {
  return drugNamesByInitial()[key.charAt(0)] ?? [];
}

function asClassMember(word: string): Meaning[] {
  const key = soundKey(word);
  return CLASS_STEMS.filter(([stem]) => stem.test(key)).map(([, group]) => ({
    kind: 'group',
    group,
    members: membersOf([group]),
  }));
}
