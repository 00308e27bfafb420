import { uniq } from 'es-toolkit';
import { textOf, type Cell, type SheetRow } from './cells.ts';
import type { GatheredRow } from './records.ts';
import { choiceWritten } from './vocabulary.ts';

// "sda" is "sama dengan atas".
const DITTO = /^(["“”〃]|-?(s\.?d\.?a\.?|ditto)-?|-do-|同上)$/i;

/** Gives each ditto mark the value of the cell above it. */
export function withoutDittos(rows: SheetRow[]): SheetRow[] {
  let above: Cell[] = [];
  return rows.map(row => {
    above = row.cells.map((cell, index) =>
      DITTO.test(textOf(cell)) ? (above[index] ?? '') : cell,
    );
    return { ...row, cells: above };
  });
}

const livesIn = ({ byField: { status } }: GatheredRow): boolean =>
  !status || choiceWritten('status', textOf(status)) === 'active';

/** Where each ward is written only once, as in a merged cell, it holds for the rows beneath. */
export function withWardsCarriedDown(records: GatheredRow[]): GatheredRow[] {
  const written = records.flatMap(({ byField }) => byField.ward ?? []);
  if (uniq(written).length < written.length) return records;
  let wardAbove = '';
  return records.map(record => {
    wardAbove = textOf(record.byField.ward ?? wardAbove);
    return livesIn(record) ? { ...record, wardAbove } : record;
  });
}
