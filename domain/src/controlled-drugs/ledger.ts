import { groupBy, sortBy, unionBy } from 'es-toolkit';
import { addQuantity } from '../inventory/index.ts';
import { lastFinding, strikeOf } from './marks.ts';
import type { DrugEntry, DrugLine, DrugMark } from './register.ts';

/** What one write adds to a register. */
export interface Postings {
  entries: DrugEntry[];
  marks: DrugMark[];
}

const idOf = ({ id }: { id: string }): string => id;

export const isIncoming = ({ kind }: Pick<DrugEntry, 'kind'>): boolean =>
  kind === 'opening' || kind === 'receipt';

/** The balance goes on from what was counted, so that one missing tablet is one discrepancy. */
function balanceAfter(line: Omit<DrugLine, 'balance'>): number {
  const { kind, quantity, expected } = line;
  if (strikeOf(line)) return expected;
  if (kind === 'count') return quantity;
  return addQuantity(expected, isIncoming(line) ? quantity : -quantity);
}

export function balanceOf(lines: readonly DrugLine[]): number {
  return lines.at(-1)?.balance ?? 0;
}

/**
 * Puts postings in their places and runs the balance through them, on the server
 * and on a phone alike. `lines` may leave some out, and may already hold a posting.
 */
export function withPostings(
  lines: readonly DrugLine[],
  { entries, marks }: Postings,
): DrugLine[] {
  const marksOf = groupBy(marks, ({ entry_id }) => entry_id);
  let balance = lines[0]?.expected ?? 0;
  let formerBalance = balance;
  return sortBy(unionBy<DrugLine | DrugEntry, string>(lines, entries, idOf), [
    'at',
  ]).map(entry => {
    const known = 'balance' in entry ? entry : undefined;
    if (known) {
      const leftOut = addQuantity(known.expected, -formerBalance);
      balance = addQuantity(balance, leftOut);
      formerBalance = known.balance;
    }
    const line = {
      ...entry,
      expected: balance,
      marks: unionBy(known?.marks ?? [], marksOf[entry.id] ?? [], idOf),
    };
    balance = balanceAfter(line);
    return { ...line, balance };
  });
}

/** A count less what was expected, or how much of a withdrawal was not there. Negative is short. */
export function differenceOf(line: DrugLine): number {
  const { kind, quantity, expected, balance } = line;
  if (strikeOf(line) || isIncoming(line)) return 0;
  if (kind === 'count') return addQuantity(quantity, -expected);
  return balance < 0 ? Math.max(balance, -quantity) : 0;
}

/** What has to be noted on a line, now that its figures are as they are. */
export function findingOn(
  line: DrugLine,
): 'discrepancy' | 'reconciliation' | undefined {
  const difference = differenceOf(line);
  const last = lastFinding(line);
  if (last?.kind === 'discrepancy')
    return difference === 0 && !strikeOf(line) ? 'reconciliation' : undefined;
  return difference !== 0 && difference !== last?.difference
    ? 'discrepancy'
    : undefined;
}
