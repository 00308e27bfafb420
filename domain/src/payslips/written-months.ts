import { MONTH_NAMES, type Day } from '../time/index.ts';

const DAY = '[0-3]\\d';
const GAP = "[-_., ']{0,2}";

/** The ways in which a file's name gives a month or one of its days. Each argument is a pattern. */
function writtenForms(name: string, number: string, shortYear: string): RegExp {
  const year = `20${shortYear}`;
  const forms = [
    `${DAY}[-.]?${number}[-.]?${year}`,
    `${year}[-.]?${number}[-.]?${DAY}`,
    `${year}${GAP}${number}`,
    `${number}${GAP}${year}(?!${GAP}${number}(?!\\d))`,
  ];
  return new RegExp(
    `(?:(?<!\\d)(?:${forms.join('|')})|(?<![a-z])${name}${GAP}(?:${DAY}, ${year}|${year}|${shortYear}))(?!\\d)`,
    'gi',
  );
}

export function writtenMonth(month: Day): RegExp {
  const number = Number(month.slice(5, 7));
  const name = `(?:${MONTH_NAMES[number - 1]})`;
  return writtenForms(name, `0?${number}`, month.slice(2, 4));
}

/** Any month of its year, or of the year on each side. */
export function writtenMonthsAround(month: Day): RegExp {
  const year = Number(month.slice(2, 4));
  return writtenForms(
    `(?:${MONTH_NAMES.join('|')})`,
    '(?:0[1-9]|1[0-2])',
    `(?:${year - 1}|${year}|${year + 1})`,
  );
}
