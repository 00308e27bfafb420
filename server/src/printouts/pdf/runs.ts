import { createRequire } from 'node:module';
import type { Bidi } from 'bidi-js';
import { sortBy } from 'es-toolkit';
import { familyFor, type Family } from './fonts.ts';

/** Text that one font draws in one direction. */
export interface Run {
  text: string;
  family: Family;
}

const PLAIN = /^[\n -~°·–]*$/;
const graphemes = new Intl.Segmenter();
// Its types describe an ES module, but Node is given CommonJS.
const bidi = (createRequire(import.meta.url)('bidi-js') as () => Bidi)();

export function charactersOf(text: string): string[] {
  return Array.from(graphemes.segment(text), ({ segment }) => segment);
}

const numberOf = (point: string): string =>
  `[U+${point.codePointAt(0)?.toString(16).toUpperCase().padStart(4, '0')}]`;

/** A character that no font has prints as its Unicode number, which can be looked up. A box could not. */
export function printable(typed: string): string {
  if (PLAIN.test(typed)) return typed;
  // A pasted direction mark could turn 10 into 01.
  const text = typed
    .normalize()
    .replace(/\p{Bidi_Control}/gu, '')
    .replace(/[^\S\n\u00a0]/g, ' ');
  return charactersOf(text)
    .map(character =>
      character === '\n' || familyFor(character)
        ? character
        : Array.from(character, numberOf).join(''),
    )
    .join('');
}

/** One printable line's runs, from left to right. */
export function runsOf(line: string): Run[] {
  if (PLAIN.test(line)) return [{ text: line, family: 'Inter' }];
  // A dot between facts counts as a letter, or Jawi would draw the next fact's number to its left.
  const embedding = bidi.getEmbeddingLevels(line.replaceAll('·', 'a'), 'ltr');
  const runs: (Run & { index: number; level: number })[] = [];
  for (const { segment, index } of graphemes.segment(line)) {
    const family = familyFor(segment) ?? 'Inter';
    const level = embedding.levels[index] ?? 0;
    const isRightToLeft = level % 2 === 1;
    const text =
      (isRightToLeft && bidi.getMirroredCharacter(segment)) || segment;
    // The font engine reverses Jawi and nothing else, so the exceptions are placed one by one.
    const followsFont = isRightToLeft === (family === 'NotoSansArabic');
    const last = runs.at(-1);
    if (followsFont && last?.family === family && last.level === level)
      last.text += text;
    else runs.push({ text, family, index, level });
  }
  const leftToRight = bidi.getReorderedIndices(line, embedding);
  return sortBy(runs, [({ index }) => leftToRight.indexOf(index)]);
}
