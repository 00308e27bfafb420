import { isDay, type Day } from '../time/index.ts';
import type { Gender } from './resident.ts';

const MYKAD = /^(\d\d)(\d\d)(\d\d)(\d\d)(\d{4})$/;

// A MyKad has no century. In a care home "25" is far likelier 1925 than 2025.
const YOUNGEST_LIKELY_AGE = 16;

export const latestLikelyBirthYear = (today: Day): number =>
  Number(today.slice(0, 4)) - YOUNGEST_LIKELY_AGE;

/** The number without the dashes, spaces and case that people type freely. */
export function bareNumber(typed: string): string {
  return typed.replace(/[\s\-‐-―]/g, '').toUpperCase();
}

/** The one spelling in which a number is stored, so that duplicates meet. */
export function standardNumber(typed: string): string {
  return bareNumber(typed).replace(MYKAD, '$1$2$3-$4-$5');
}

export interface MyKadFacts {
  dob: Day;
  gender: Gender;
}

/** What a MyKad number says of its holder. Null for old ICs and passports. */
export function readMyKad(typed: string, today: Day): MyKadFacts | null {
  const [, year, month, date, , serial] = MYKAD.exec(bareNumber(typed)) ?? [];
  if (!year) return null;
  const century =
    2000 + Number(year) <= latestLikelyBirthYear(today) ? '20' : '19';
  const dob = `${century}${year}-${month}-${date}`;
  return isDay(dob)
    ? { dob, gender: Number(serial) % 2 ? 'male' : 'female' }
    : null;
}

/** The entered facts that contradict the number. Any century agrees with it. */
export function myKadMismatches(
  facts: MyKadFacts,
  entered: { dob?: string; gender?: string },
): (keyof MyKadFacts)[] {
  const mismatches: (keyof MyKadFacts)[] = [];
  if (
    entered.dob &&
    isDay(entered.dob) &&
    entered.dob.slice(2) !== facts.dob.slice(2)
  )
    mismatches.push('dob');
  if (entered.gender && entered.gender !== facts.gender)
    mismatches.push('gender');
  return mismatches;
}
