import type { Day } from '../time/index.ts';

// The extension, a download's "(1)", and words that get run into the number.
const NOISE = /\.pdf$|\(\d\)(?=\.pdf$|$)|(pay)?slip|gaji|salary/gi;
// How each month's name begins, in English and in Malay.
const MONTHS =
  'jan feb ma[rc] apr may|mei jun jul aug|ogo sep o[ck]t nov dec|dis'.split(
    ' ',
  );
const MONTH_NAME = `(${MONTHS.join('|')})[a-z]*`;
const GAP = '[-_. ]?';

/** The month as people write it, so that "02" or "2027" is not taken for a staff number. */
function datePattern(month: Day): RegExp {
  const [year, number] = [month.slice(0, 4), month.slice(5, 7)];
  return new RegExp(
    `${MONTH_NAME}${GAP}(${year}|${year.slice(2)})(?!\\d)|${year}${GAP}${number}(?!\\d)|(^|\\D)${number}${GAP}${year}(?!\\d|${GAP}${number}(?!\\d))`,
    'i',
  );
}

const MONTH_NUMBER = '(0[1-9]|1[0-2])';

/** True when a file's name gives a month, and it is not the one that the file was put under. */
export function namesAnotherMonth(fileName: string, month: Day): boolean {
  const names = (name: string, number: string, year: string): boolean =>
    new RegExp(
      `(${name}|(^|\\D)${number})${GAP}${year}(?!\\d)|${year}${GAP}${number}(?!\\d)`,
      'i',
    ).test(fileName);
  const [year, number] = [month.slice(0, 4), month.slice(5, 7)];
  return (
    names(MONTH_NAME, MONTH_NUMBER, '20[2-4]\\d') &&
    !names(`(${MONTHS[Number(number) - 1]})[a-z]*`, number, year)
  );
}

/** Runs of letters and of digits, each between spaces: "SGR-007" is " sgr 007 ". */
function wordsOf(text: string): string {
  const runs = text
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .match(/[a-z]+|\d+/g);
  return ` ${runs?.join(' ') ?? ''} `;
}

/** "E7" is "E007". A bare "7" is not "007", as it could be a page or a day. */
const unpadded = (words: string): string =>
  words.replace(/([a-z]) 0+(?=\d)/g, '$1 ');

/** Everyone whose staff number is in a payslip's file name. Exactly one is a match. */
export function staffNamedIn<Person extends { staff_no: string }>(
  fileName: string,
  month: Day,
  staff: readonly Person[],
): Person[] {
  const name = wordsOf(
    fileName.replace(NOISE, ' ').replace(datePattern(month), ' '),
  );
  const looseName = unpadded(name);
  const named = staff
    .map(person => ({ person, number: unpadded(wordsOf(person.staff_no)) }))
    .filter(
      ({ number }) =>
        number.trim() &&
        (/[a-z]/.test(number) ? looseName : name).includes(number),
    );
  // "A12" names A12, and not also whoever is number 12.
  return named
    .filter(
      ({ number }) =>
        !named.some(
          other =>
            other.number !== number &&
            wordsOf(other.person.staff_no).includes(number),
        ),
    )
    .map(({ person }) => person);
}
