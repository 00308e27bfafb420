import { uniqBy } from 'es-toolkit';

interface CallableNumber {
  written: string;
  /** A `tel:` address. */
  uri: string;
}

const digits = (count: string): string => `(?:[ )–-]{0,3}\\d){${count}}`;
// The digits after the trunk 0 or the country's 60. libphonenumber is too large for the app.
const NATIONAL = `1[15]${digits('8')}|[13]${digits('8')}|[4-9]${digits('7')}`;
const NUMBER = new RegExp(
  `(?<![\\d+]|\\d-)(?:(?:\\+?6[ -]?0[ -]?|0)(${NATIONAL})|\\+${digits('8,15')})(?!\\d)`,
  'g',
);

/** The phone numbers in an emergency contact, which is free text. */
export function numbersToCall(contact: string): CallableNumber[] {
  const numbers = [...contact.matchAll(NUMBER)].map(([written, national]) => ({
    written,
    uri: `tel:+${(national ? `60${national}` : written).replace(/\D/g, '')}`,
  }));
  return uniqBy(numbers, ({ uri }) => uri);
}
