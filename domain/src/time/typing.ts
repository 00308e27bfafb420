import { isDay } from './days.ts';

// A number pad has no slash or colon, so they are added as the digits arrive.

export const isTimeOfDay = (text: string): boolean =>
  /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

export function punctuateDay(typed: string): string {
  return typed
    .replace(/^(\d\d)(\d{1,6})$/, '$1/$2')
    .replace(/^(\d\d?\/\d\d)(\d{1,4})$/, '$1/$2');
}

/** A date typed day first as a `Day`, or else the text as it is. */
export function readDay(typed: string): string {
  const [, date = '', month = '', year] =
    /^(\d\d?)[/.\- ](\d\d?)[/.\- ](\d{4})$/.exec(typed.trim()) ?? [];
  const day = `${year}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`;
  return isDay(day) ? day : typed;
}

export function typedDay(day: string): string {
  return isDay(day) ? day.split('-').reverse().join('/') : day;
}

export function punctuateTime(typed: string): string {
  return typed.replace(/^([01]\d|2[0-3]|[3-9]|2(?=[45]))(\d\d?)$/, '$1:$2');
}

/** A typed time as a `TimeOfDay`, or else the text as it is. */
export function readTime(typed: string): string {
  const time = typed.trim().replace('.', ':').padStart(5, '0');
  return isTimeOfDay(time) ? time : typed;
}

/** Patterns in English and in Malay, and whole, so that "Junaidah 27" is not June 2027. */
export const MONTH_NAMES = [
  'jan(?:uar[yi])?',
  'feb(?:ruar[yi])?',
  'mar(?:ch)?|mac',
  'apr(?:il)?',
  'may|mei',
  'june?',
  'jul(?:y|ai)?',
  'aug(?:ust)?|ogos?',
  'sep(?:t|tember)?',
  'o[ck]t(?:ober)?',
  'nov(?:ember)?',
  '(?:dec|dis)(?:ember)?',
];
