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
