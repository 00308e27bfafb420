import { chunk } from 'es-toolkit';

/** The words between two punctuation marks. */
export interface Clause {
  words: string[];
  closingMark: string;
}

const ACCENTS_AND_INVISIBLES = /[\u0300-\u036f]|[\u00ad\u200b-\u200d'’]/g;
const PUNCTUATION = /([,;:.!?()[\]\n\r–—、。]|\s-|-\s)/;
const BEFORE_CONTRAST =
  /\b(?=(?:but|except|however|although|tapi|tetapi|kecuali|selain|melainkan|namun|cuma)\b)/gi;
const DOTTED_INITIALS = /\b(?:[a-z]\.){2,}[a-z]\b/gi;
const SPACED_CODE = /\b(b(?=[ -](?:1|6|12)\b)|df(?=[ -]118))[ -]/gi;
const ONE_LETTER_UNIT = /\d ?[gu]\b|\b[wv]\/[wv]\b|\bx ?\d/gi;

// Digits are strengths and are dropped, except in a few names such as B12.
const WORD =
  /(?:b12|b[126]|d[23]|k1|q10|df118|\b5-?asa\b)(?!\d)|[a-z]+|[\u0370-\u1fff\u3040-\ud7ff]+/gi;

export function splitWords(text: string): string[] {
  return text.match(WORD) ?? [];
}

export function splitClauses(text: string): Clause[] {
  const pieces = text
    .normalize('NFKD')
    .replace(ACCENTS_AND_INVISIBLES, '')
    .normalize('NFC')
    .replace(DOTTED_INITIALS, initials => initials.replace(/\./g, ''))
    .replace(SPACED_CODE, '$1')
    .replace(ONE_LETTER_UNIT, ' ')
    .replace(BEFORE_CONTRAST, ',')
    .split(PUNCTUATION);

  return chunk(pieces, 2)
    .map(([body = '', mark = '']) => ({
      words: splitWords(body),
      closingMark: mark.trim(),
    }))
    .filter(clause => clause.words.length > 0);
}
