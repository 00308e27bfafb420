import {
  choiceLabel,
  FIELD_CHOICES,
  type ListField,
} from '../imports/index.ts';
import { latestLikelyBirthYear, readMyKad } from '../residents/index.ts';
import {
  formatDay,
  listOf,
  message,
  translate,
  type Language,
} from '../text/index.ts';
import { instantAt, isTimeOfDay, type Day } from '../time/index.ts';
import { decimalMarksIn, readMoney, readQuantity } from './amounts.ts';
import {
  readCode,
  readContact,
  readLine,
  textOf,
  unreadable,
  type Cell,
  type CellReading,
} from './cells.ts';
import { dateReader, type DateInFile } from './date-order.ts';
import { readIdentityNumber } from './identity-numbers.ts';
import { choiceWritten } from './vocabulary.ts';
import { writtenDate } from './written-dates.ts';

/** A row's cells that hold anything. */
export type RowCells = Partial<Record<ListField, Cell>>;

export interface Setting {
  today: Day;
  timezone: string;
  language: Language;
}

const DATE_FIELDS = ['dob', 'admitted_on', 'left_at'] as const;
export const AMOUNT_FIELDS = [
  'qty',
  'reorder_level',
  'unit_cost',
  'unit_price',
] as const;

/** A choice in words, and anything else as it is. */
export function wordsFor(
  field: ListField,
  value: string,
  language: Language,
): string {
  const label = choiceLabel(field, value);
  return label ? translate(label, language) : value;
}

function readChoice(
  field: ListField,
  cell: Cell,
  language: Language,
): CellReading {
  const value = choiceWritten(field, textOf(cell));
  if (value) return { value };
  const options = (FIELD_CHOICES[field] ?? []).map(({ label }) =>
    translate(label, language),
  );
  return unreadable(
    message('imports.notChoice', { options: listOf(options, language) }),
  );
}

/** Many lists give the reason for leaving as the status. */
function readStatus(cell: Cell, language: Language): CellReading {
  const value = choiceWritten('left_reason', textOf(cell));
  return value ? { value } : readChoice('status', cell, language);
}

function identityIn(
  { ic_no = '', dob = '' }: RowCells,
  today: Day,
): CellReading {
  const { plain, swapped } = writtenDate(dob, latestLikelyBirthYear(today));
  const birthDays = [plain, swapped].filter(day => day !== undefined);
  return readIdentityNumber(ic_no, birthDays, today);
}

function dateIn(row: RowCells, field: ListField, today: Day): DateInFile {
  const cell = row[field] ?? '';
  // An admission can be booked for next year.
  if (field !== 'dob') return writtenDate(cell, Number(today.slice(0, 4)) + 1);
  return {
    ...writtenDate(cell, latestLikelyBirthYear(today)),
    known: readMyKad(identityIn(row, today).value, today)?.dob,
  };
}

/** Reads each cell in the light of the whole file, which shows how it writes dates and amounts. */
export function fieldReader(
  rows: RowCells[],
  { today, timezone, language }: Setting,
): (field: ListField, cell: Cell, row: RowCells) => CellReading {
  const marks = decimalMarksIn(
    rows.flatMap(row => AMOUNT_FIELDS.flatMap(field => row[field] ?? [])),
  );
  const readDate = dateReader(
    rows.flatMap(row =>
      DATE_FIELDS.filter(field => field in row).map(field =>
        dateIn(row, field, today),
      ),
    ),
    language,
  );

  function readBirthDate(date: DateInFile): CellReading {
    const reading = readDate(date);
    const couldBeEitherCentury =
      date.lacksCentury &&
      !reading.error &&
      `20${reading.value.slice(2)}` <= today;
    if (!couldBeEitherCentury) return reading;
    const day = formatDay(reading.value, language);
    return { ...reading, warning: message('imports.noCentury', { day }) };
  }

  function readMoment(date: DateInFile): CellReading {
    const reading = readDate(date);
    const { time = '00:00' } = date;
    if (reading.error) return reading;
    return isTimeOfDay(time)
      ? { ...reading, value: instantAt(reading.value, time, timezone) }
      : unreadable(message('core.notTime'));
  }

  return (field, cell, row) => {
    switch (field) {
      case 'ic_no':
        return identityIn(row, today);
      case 'dob':
        return readBirthDate(dateIn(row, field, today));
      case 'admitted_on':
        return readDate(dateIn(row, field, today));
      case 'left_at':
        return readMoment(dateIn(row, field, today));
      case 'qty':
      case 'reorder_level':
        return readQuantity(cell, marks, textOf(row.unit));
      case 'unit_cost':
      case 'unit_price':
        return readMoney(cell, marks);
      case 'ward':
      case 'floor':
      case 'room':
      case 'sku':
        return readCode(cell);
      case 'name':
      case 'unit':
        return readLine(cell);
      case 'emergency_contact':
        return readContact(cell);
      case 'status':
        return readStatus(cell, language);
      default:
        return field in FIELD_CHOICES
          ? readChoice(field, cell, language)
          : { value: textOf(cell) };
    }
  };
}
