import { bareNumber, readMyKad } from '../residents/index.ts';
import { message } from '../text/index.ts';
import type { Day } from '../time/index.ts';
import { readCode, unreadable, type Cell, type CellReading } from './cells.ts';

const MYKAD_DIGITS = 12;
const PASSPORT_DIGITS = 9;
// 4.10403E+11, saved and opened again. No MyKad has the birthplace 00.
const ROUNDED = /^\d{6}0{4,6}$/;

/** `birthDays` are the ways in which the row's own date of birth can be read. */
export function readIdentityNumber(
  cell: Cell,
  birthDays: Day[],
  today: Day,
): CellReading {
  const code = readCode(cell);
  if (code.error) return code;
  const value = code.value
    .replace(/^'/, '')
    .replace(/^\d{1,3}(,\d{3})+(\.0+)?$/, grouped =>
      grouped.replace(/,|\.0+/g, ''),
    );
  if (ROUNDED.test(value)) return unreadable(message('imports.ruinedNumber'));
  const digits = bareNumber(value);
  if (!/^\d{9,11}$/.test(digits)) return { value };

  // Stored as a number, the MyKad of someone born from 2000 to 2009 loses its first zeros.
  const padded = value.padStart(MYKAD_DIGITS, '0');
  const born = readMyKad(padded, today)?.dob;
  if (birthDays.some(day => day.slice(2) === born?.slice(2)))
    return { value: padded };
  if (digits.length === PASSPORT_DIGITS) return { value };
  return born && birthDays.length === 0
    ? { value: padded, warning: message('imports.zerosRestored', { padded }) }
    : { value, warning: message('imports.digitsMissing') };
}
