// Only the server imports this, which keeps the numbering plans out of the app's bundle.
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

/**
 * Each number in the text that can be dialled, as `+60123456789`. A number is
 * Malaysian unless it starts with another country's code.
 */
export function diallableNumbers(typed: string): string[] {
  return typed
    .split(/[a-z/,;&\n]+/i)
    .flatMap(
      part =>
        [part, `+${part.replace(/\D/g, '')}`]
          .map(reading => parsePhoneNumberFromString(reading, 'MY'))
          .find(reading => reading?.isValid())?.number ?? [],
    );
}

/** The first of them, or null when there is none. */
export function diallableNumber(typed: string): string | null {
  return diallableNumbers(typed)[0] ?? null;
}
