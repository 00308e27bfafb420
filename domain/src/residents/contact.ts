import { uniqBy } from 'es-toolkit';
import { findPhoneNumbersInText } from 'libphonenumber-js';

export interface CallableNumber {
  written: string;
  /** A `tel:` address. */
  uri: string;
}

/** The phone numbers in an emergency contact, which is free text. */
export function numbersToCall(contact: string): CallableNumber[] {
  const numbers = contact
    // Left in, these would read as the start of an extension.
    .split(/[,;/\n]/)
    .flatMap(part =>
      findPhoneNumbersInText(part, 'MY').map(
        ({ number, startsAt, endsAt }) => ({
          written: part.slice(startsAt, endsAt),
          uri: `tel:${number.number}`,
        }),
      ),
    );
  return uniqBy(numbers, ({ uri }) => uri);
}
