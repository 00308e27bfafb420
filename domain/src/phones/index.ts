// Only the server imports this, which keeps the numbering plans out of the app's bundle.
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

/**
 * The first number in the text, as `+60123456789`, or null when none can be
 * dialled. A number is Malaysian unless it starts with another country's code.
 */
export function diallableNumber(typed: string): string | null {
  const readings = typed
    .split(/[a-z/,;&\n]+/i)
    .flatMap(part => [part, `+${part.replace(/\D/g, '')}`])
    .map(reading => parsePhoneNumberFromString(reading, 'MY'));
  return readings.find(reading => reading?.isValid())?.number ?? null;
}
