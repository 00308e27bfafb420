/** Names separated by commas. Only a brand starts with a capital. */
export type NameList = string;

/**
 * Allergy class, then ingredient, then its other names. An allergy to one
 * member of a class warns for the rest, except under `unclassed`.
 */
export type Section = Record<string, Record<string, NameList>>;

export function splitNames(list: NameList): string[] {
  return list
    .split(',')
    .map(name => name.trim().replace(/\s+/g, ' '))
    .filter(name => name !== '');
}

export function isBrand(name: string): boolean {
  return /^[A-Z]/.test(name);
}
