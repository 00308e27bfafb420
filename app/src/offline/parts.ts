import { range } from 'es-toolkit';

// Android cannot read a very large row back, so a long text is stored in parts.
const PART_LENGTH = 200_000;
const PART_MARK = '\n';

export const isPartKey = (key: string): boolean => key.includes(PART_MARK);

/** The key that a part belongs to. Any other key is its own. */
export const wholeKeyOf = (key: string): string =>
  key.split(PART_MARK)[0] ?? key;

export const partCount = (length: number): number =>
  Math.ceil(length / PART_LENGTH);

export function partKeys(key: string, count: number): string[] {
  return range(count).map(index => `${key}${PART_MARK}${index}`);
}

export function partsOf(key: string, text: string): Record<string, string> {
  return Object.fromEntries(
    partKeys(key, partCount(text.length)).map((part, index) => [
      part,
      text.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH),
    ]),
  );
}
