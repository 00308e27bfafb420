import { deburr } from 'es-toolkit';

const plainly = (text: string): string => deburr(text).toLowerCase();

/** True when each typed word is some part of one of the texts, whatever its case or accents. */
export function holdsEveryWord(
  texts: readonly (string | undefined)[],
  search: string,
): boolean {
  if (!search) return true;
  const known = plainly(texts.join(' '));
  return plainly(search)
    .split(/\s+/)
    .every(word => known.includes(word));
}
