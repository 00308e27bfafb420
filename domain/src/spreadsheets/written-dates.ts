import {
  addDays,
  isDay,
  MONTH_NAMES,
  type Day,
  type TimeOfDay,
} from '../time/index.ts';
import { textOf, type Cell } from './cells.ts';

/** The days that a cell can mean. */
export interface WrittenDate {
  /** Read day first, or as the workbook stores it. */
  plain?: Day;
  /** With day and month the other way round, where the spelling leaves that open. */
  swapped?: Day;
  time?: TimeOfDay;
  lacksCentury?: boolean;
  /** The spreadsheet has already made a date of what was typed, in its own order. */
  isStored?: boolean;
}

const SERIAL_ZERO = '1899-12-30';
const LONGEST_DATE = 60;
const MONTHS = MONTH_NAMES.map(names => new RegExp(`^(?:${names})$`));
const WEEKDAY =
  /^((mon|tue|wed|thu|fri|sat|sun)[a-z]*|isnin|selasa|rabu|khamis|jumaat|sabtu|ahad)\b/;
const TIME = /[ t](\d\d?):(\d\d)(?::[\d.]+)? ?(am|pm|pg|ptg)?(z|\+0[08]:?00)?$/;

function dayFrom(year: number, month: number, date: number): Day | undefined {
  const day = [year, month, date]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
  return isDay(day) ? day : undefined;
}

function eitherWay(year: number, month: number, date: number): WrittenDate {
  return {
    plain: dayFrom(year, month, date),
    swapped: month === date ? undefined : dayFrom(year, date, month),
  };
}

function storedDate(day: string): WrittenDate {
  const [year = 0, month = 0, date = 0] = day.split('-').map(Number);
  return { ...eitherWay(year, month, date), isStored: true };
}

function readDigits(digits: string): WrittenDate {
  // Four digits could as well be a year alone.
  if (/^(?!19\d\d$|20\d\d$)\d{4,5}$/.test(digits))
    return storedDate(addDays(SERIAL_ZERO, Number(digits)));
  if (!/^\d{7,8}$/.test(digits)) return {};
  const part = (from: number, to?: number): number =>
    Number(digits.slice(from, to));
  return {
    plain:
      dayFrom(part(-4), part(-6, -4), part(0, -6)) ??
      dayFrom(part(0, -4), part(-4, -2), part(-2)),
  };
}

function readParts(parts: string[], latestYear: number): WrittenDate {
  const [first = '', second = '', third = ''] = parts;
  const named = (part: string): number =>
    MONTHS.findIndex(names => names.test(part)) + 1;
  if (/^\d{4}$/.test(first))
    return { plain: dayFrom(+first, named(second) || +second, +third) };
  const lacksCentury = third.length === 2;
  const year = lacksCentury
    ? latestYear - ((latestYear - +third) % 100)
    : +third;
  if (named(first))
    return { plain: dayFrom(year, named(first), +second), lacksCentury };
  if (named(second))
    return { plain: dayFrom(year, named(second), +first), lacksCentury };
  return { ...eitherWay(year, +second, +first), lacksCentury };
}

function timeIn(text: string): TimeOfDay | undefined {
  const [, hours, minutes, half] = TIME.exec(text) ?? [];
  if (!hours) return undefined;
  const isAfternoon = half === 'pm' || half === 'ptg';
  const hour = half ? (+hours % 12) + (isAfternoon ? 12 : 0) : +hours;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

/** A year of two digits is the last such year up to `latestYear`. */
export function writtenDate(cell: Cell, latestYear: number): WrittenDate {
  if (cell instanceof Date) {
    // A time is stored as a fraction of a day, which can fall just short of its minute.
    const moment = new Date(Math.round(+cell / 1000) * 1000);
    return {
      ...storedDate(textOf(moment)),
      time: moment.toJSON()?.slice(11, 16),
    };
  }
  const text = textOf(cell).normalize('NFKC').toLowerCase();
  if (text.length > LONGEST_DATE) return {};
  const parts =
    text
      .replace(TIME, '')
      .replace(WEEKDAY, '')
      .replace(/(\d) ?(st|nd|rd|th|hb)\b/, '$1')
      .replace(/^(\d+)\.0+$/, '$1')
      .match(/\d+|[a-z]+/g) ?? [];
  if (parts.length === 1) return readDigits(parts[0]);
  if (parts.length !== 3) return {};
  return { ...readParts(parts, latestYear), time: timeIn(text) };
}
