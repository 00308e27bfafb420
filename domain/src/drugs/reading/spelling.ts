const LONGEST_ABBREVIATION = 3;

const SOUND_RULES: readonly (readonly [RegExp, string])[] = [
  [/ph/g, 'f'],
  [/th/g, 't'],
  [/y/g, 'i'],
  [/[ao]e/g, 'e'],
  [/c(?=[ei])|z/g, 's'],
  [/ch?|q/g, 'k'],
  [/x/g, 'ks'],
  [/([a-z])\1+/g, '$1'],
  [/(.{4})e$/, '$1'],
];

/** One key for English and Malay spellings: "cephalexin" and "sefaleksin". */
export function soundKey(word: string): string {
  const lower = word.toLowerCase();
  // "Co-trimoxazole" has to agree with "cotrimoxazole".
  if (lower === 'co') return 'ko';
  if (lower.length <= LONGEST_ABBREVIATION) return lower;
  return SOUND_RULES.reduce(
    (key, [letters, sound]) => key.replace(letters, sound),
    lower,
  );
}

/** A slip is one letter added, dropped, changed or swapped with the next. */
export function isWithinSlips(
  first: string,
  second: string,
  slips: number,
): boolean {
  if (first === second) return true;
  if (slips === 0 || Math.abs(first.length - second.length) > slips)
    return false;

  let at = 0;
  while (first[at] === second[at]) at += 1;
  const restAgrees = (skipFirst: number, skipSecond: number): boolean =>
    isWithinSlips(
      first.slice(at + skipFirst),
      second.slice(at + skipSecond),
      slips - 1,
    );
  const swapped = first[at] === second[at + 1] && first[at + 1] === second[at];

  return (
    restAgrees(1, 1) ||
    restAgrees(1, 0) ||
    restAgrees(0, 1) ||
    (swapped && restAgrees(2, 2))
  );
}
