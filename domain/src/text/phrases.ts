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

const SHORT_PHRASE_LENGTH = 20;

/** One that is too long for a line is left to wrap, or it would break inside a word. */
function keptWhole(phrase: string, textScale: number): string {
  return phrase.length * textScale <= SHORT_PHRASE_LENGTH
    ? phrase.replace(/ /g, '\u00a0')
    : phrase;
}

const TIME = /\d+:\d+/;
const DATE = /(\b[A-Z][a-z]{2} )?\b\d\d? [A-Z][a-z]{2,}( \d{4})?/;
const AMOUNT = /\b\d[\d.,]* [a-zA-Z°\u4e00-\u9fff][a-zA-Z]*/;
// A time is matched only so that its minutes are not taken for an amount.
const FIGURE = new RegExp(
  `${TIME.source}|${DATE.source}|${AMOUNT.source}`,
  'g',
);

/** "5 mg" or "Mon 8 Mar" is misread when a line ends inside it. */
export function withWholeFigures(text: string, textScale = 1): string {
  return text.replace(FIGURE, figure => keptWhole(figure, textScale));
}

/** Lets a line end between dotted facts, but not inside a short one. */
export function withWholeFacts(line: string, textScale = 1): string {
  if (!line.includes('·')) return line;
  return line.replace(/[^·\n ][^·\n]*[^·\n ]/g, fact =>
    keptWhole(fact, textScale),
  );
}
