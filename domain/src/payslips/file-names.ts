import { intersection, union } from 'es-toolkit';
import type { Day } from '../time/index.ts';
import { writtenMonth, writtenMonthsAround } from './written-months.ts';

interface Named {
  staff_no: string;
  full_name: string;
}

// The extension, a download's "(1)", and words that get run into their neighbours.
const WRAPPING =
  /\.pdf|\(\d{1,3}\)(?= ?(\.pdf|\(|$))|%20|(pay)?slip|gaji|salary/gi;
// An IC, a time of day, a Chinese date, and the counters of scanners and PDF splitters.
const OTHER_NUMBERS =
  /\d{6}-\d\d-\d{4}|(?<!\d)\d\d(\.\d\d){1,2}(?!\d)|\d+[年月日]|(?<![a-z])(pages?|part|copy|scan|img|wa|v)[-_ ]?\d+/gi;
// What Safari and file managers put after a name that is already taken: "-3" or " 3".
const COPY_NUMBERS = /(?<!-)([- ][1-9]\d?)+\s*$/;
// Bin, binti, a/l, a/p and anak, which are shortened or left out at will.
const CHILD_OF = / (b|bin|bte?|binti|a ?[lp]|anak)(?= )/g;

const unwrapped = (fileName: string): string =>
  fileName
    .normalize('NFKC')
    .replace(WRAPPING, ' ')
    .replace(/([a-z])([A-Z])/g, '$1 $2');

/** "SGR-007" is " sgr 007 ". Each Tamil or Chinese character is a word. */
function wordsOf(text: string): string {
  const runs = unwrapped(text)
    .toLowerCase()
    .match(/[a-z]+|\d+|[\u0b80-\u0bff\u4e00-\u9fff]/g);
  return ` ${runs?.join(' ') ?? ''} `;
}

const numberOf = ({ staff_no }: Named): string => wordsOf(staff_no);
const nameOf = ({ full_name }: Named): string =>
  wordsOf(full_name).replace(CHILD_OF, '');

/** "E7" is "E007", and "0045" is "45". A bare "7" is not "007", as it could be a page or a day. */
function holdsNumber(words: string, number: string): boolean {
  const padded = number
    .replace(/(?<=\D )0+(?=\d)/g, '')
    .replace(/\d+/g, '0*$&');
  return number.trim() !== '' && new RegExp(padded).test(words);
}

/** A single Latin word is too common to stand for a person. */
const holdsName = (words: string, name: string): boolean =>
  !/^[a-z]*$/.test(name.trim()) && words.includes(name);

/** "Tan Mei Ling" does not also name Tan Mei, nor "A12B" A12. */
function fullest<Person>(
  people: Person[],
  keyOf: (person: Person) => string,
): Person[] {
  const keys = people.map(keyOf);
  return people.filter(person => {
    const own = keyOf(person);
    return !keys.some(key => key !== own && key.includes(own));
  });
}

function staffNumberedIn<Person extends Named>(
  fileName: string,
  month: Day,
  staff: readonly Person[],
): Person[] {
  const holders = (text: string, among: readonly Person[]): Person[] => {
    const words = wordsOf(text);
    return among.filter(person => holdsNumber(words, numberOf(person)));
  };
  const lettered = holders(
    fileName,
    staff.filter(({ staff_no }) => /[a-z]/i.test(staff_no)),
  );
  if (lettered.length > 0) return lettered;

  // A staff number can itself look like a date, or be an IC.
  const unlessStaffNumber = (found: string): string =>
    staff.some(({ staff_no }) => staff_no === found) ? found : '_';
  const others = [
    writtenMonth(month),
    writtenMonthsAround(month),
    OTHER_NUMBERS,
    COPY_NUMBERS,
  ];
  return holders(
    others.reduce(
      (text, pattern) => text.replace(pattern, unlessStaffNumber),
      unwrapped(fileName),
    ),
    staff,
  );
}

/**
 * Everyone whose staff number or full name is in a payslip's file name, unless
 * someone has both. Exactly one is a match.
 */
export function staffNamedIn<Person extends Named>(
  fileName: string,
  month: Day,
  staff: readonly Person[],
): Person[] {
  const words = wordsOf(fileName).replace(CHILD_OF, '');
  const byNumber = fullest(staffNumberedIn(fileName, month, staff), numberOf);
  const byName = fullest(
    staff.filter(person => holdsName(words, nameOf(person))),
    nameOf,
  );
  const byBoth = intersection(byNumber, byName);
  return byBoth.length > 0 ? byBoth : union(byNumber, byName);
}

/** True when a file's name gives a month, and it is not the one that the file was put under. */
export function namesAnotherMonth(fileName: string, month: Day): boolean {
  const text = unwrapped(fileName);
  return (
    writtenMonthsAround(month).test(text) && !writtenMonth(month).test(text)
  );
}
