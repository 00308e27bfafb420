import { partition } from 'es-toolkit';
import { formatDay, message, type Language } from '../text/index.ts';
import type { Day } from '../time/index.ts';
import { unreadable, type CellReading } from './cells.ts';
import type { WrittenDate } from './written-dates.ts';

export interface DateInFile extends WrittenDate {
  /** The same day, as the row's MyKad number gives it. */
  known?: Day;
}

type Order = 'plain' | 'swapped';

/** The order that a date shows by itself, as 15/04 does, or with its MyKad number. */
function provenOrder(date: DateInFile): Order | undefined {
  const possible = (['plain', 'swapped'] as const).filter(order => date[order]);
  return possible.length === 1
    ? possible[0]
    : possible.find(order => date[order]?.slice(2) === date.known?.slice(2));
}

/** Such as 15/04, which no spreadsheet can have taken month first. */
const isPastTwelfth = ({ plain = '' }: DateInFile): boolean =>
  Number(plain.slice(8)) > 12;

/** Undefined when the dates leave it in doubt. One sign alone may be a slip of the hand. */
function orderOf(dates: DateInFile[], otherSigns: number): Order | undefined {
  const proofs = dates
    .filter(date => date.swapped ?? isPastTwelfth(date))
    .map(provenOrder);
  const count = (order: Order): number =>
    proofs.filter(proof => proof === order).length;
  const signs = count('swapped') + otherSigns;
  if (signs <= count('plain')) return 'plain';
  return signs > 1 && count('plain') === 0 ? 'swapped' : undefined;
}

/**
 * Dates are day first, unless the file as a whole shows otherwise. A spreadsheet set to
 * American dates writes 4/15/1941, and it stores a typed 03/04/1941 as the 4th of March
 * while it leaves 15/04/1941 as text.
 */
export function dateReader(
  dates: DateInFile[],
  language: Language,
): (date: DateInFile) => CellReading {
  const [stored, typed] = partition(
    dates.filter(date => date.plain ?? date.swapped),
    date => Boolean(date.isStored),
  );
  const isHalfConverted = typed.length > 0 && typed.every(isPastTwelfth);
  const storedOrder = orderOf(stored, Number(isHalfConverted));
  const typedOrder = orderOf(typed, 0);

  return date => {
    const { plain, swapped } = date;
    if (!swapped)
      return plain ? { value: plain } : unreadable(message('imports.notDate'));
    const order = date.isStored ? storedOrder : typedOrder;
    const other = formatDay(swapped, language);
    if (order === 'swapped')
      return {
        value: swapped,
        warning: provenOrder(date)
          ? undefined
          : message('imports.readMonthFirst', { day: other }),
      };
    if (!plain)
      return unreadable(message('imports.monthFirst', { day: other }));
    return order
      ? { value: plain }
      : unreadable(
          message('imports.ambiguousDate', {
            one: formatDay(plain, language),
            other,
          }),
        );
  };
}
