import type { Language } from './languages.ts';

const LATIN = { item: ', ', label: ': ', sentence: ' ', time: ', ' };

/** What goes between the parts. Hermes has no `Intl.ListFormat`. */
const JOINTS: Record<Language, typeof LATIN> = {
  en: LATIN,
  ms: LATIN,
  zh: { item: '、', label: '：', sentence: '', time: ' ' },
};

export function listOf(items: readonly string[], language: Language): string {
  return items.join(JOINTS[language].item);
}

export function labelled(
  label: string,
  value: string | number,
  language: Language,
): string {
  return [label, value].join(JOINTS[language].label);
}

export function paragraphOf(sentences: string[], language: Language): string {
  return sentences.join(JOINTS[language].sentence);
}

export function dayWithTime(
  day: string,
  time: string,
  language: Language,
): string {
  return [day, time].join(JOINTS[language].time);
}

/** Facts in a row, less the blank ones. */
export function dotted(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** "5 mg" is misread when a line ends inside it. */
export function withWholeAmounts(text: string): string {
  return text.replace(/(\d) (?=[a-z])/gi, '$1\u00a0');
}

const SHORT_FACT_LENGTH = 20;

/** Lets a line end between dotted facts, but not inside a short one. */
export function withWholeFacts(line: string, textScale = 1): string {
  if (!line.includes('·')) return line;
  return line.replace(/[^·\n ][^·\n]*[^·\n ]/g, fact =>
    fact.length * textScale <= SHORT_FACT_LENGTH
      ? fact.replace(/ /g, '\u00a0')
      : withWholeAmounts(fact),
  );
}
