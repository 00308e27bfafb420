import { range } from 'es-toolkit';

// Android cannot read a very large row back, so an attachment is stored in parts.
const PART_LENGTH = 200_000;
const PART_MARK = '\n';

interface Owner {
  id: string;
  attachment_length?: number;
}

export const isPartKey = (key: string): boolean => key.includes(PART_MARK);

/** The storage keys of a write's attachment, in order. */
export function partKeys({ id, attachment_length = 0 }: Owner): string[] {
  return range(Math.ceil(attachment_length / PART_LENGTH)).map(
    index => `${id}${PART_MARK}${index}`,
  );
}

export function partsOf(
  owner: Owner,
  attachment: string,
): Record<string, string> {
  return Object.fromEntries(
    partKeys(owner).map((key, index) => [
      key,
      attachment.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH),
    ]),
  );
}
