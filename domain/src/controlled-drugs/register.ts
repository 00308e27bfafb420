import type { BedsideTimes } from '../core/index.ts';
import type { StockUnit } from '../medication/index.ts';
import type { Instant } from '../time/index.ts';

export const MOVEMENTS = ['receipt', 'waste', 'return'] as const;
export type Movement = (typeof MOVEMENTS)[number];

/** An order makes the opening entry, and the MAR makes the doses. */
export type EntryKind = Movement | 'count' | 'opening' | 'dose';

/** How many of its latest lines come with a register. */
export const RECENT_LINES = 5;

/** One write, and who made it. */
export interface Signature extends BedsideTimes {
  id: string;
  by: string;
  by_name: string;
}

/** What one person said of the stock. It is never changed. */
export interface DrugEntry extends Signature {
  kind: EntryKind;
  /** What came in, went out or was counted. It is never negative. */
  quantity: number;
  /** When it happened, which gives the entry its place however late it arrives. */
  at: Instant;
  note: string;
  dose_id: string | null;
  /** The giver named no quantity, so this is the order's usual one. */
  is_assumed: boolean;
}

export type MarkKind =
  | 'witness'
  | 'dispute'
  | 'strike'
  /** A strike whose id is also that of the entry that takes this one's place. */
  | 'correction'
  | 'discrepancy'
  /** The figures have come to agree since a discrepancy was found. */
  | 'reconciliation'
  /** What someone says of their own discrepancy. It leaves it open. */
  | 'statement'
  | 'explanation';

/** Something said of an entry afterwards. It is never changed either. */
export interface DrugMark extends BedsideTimes {
  id: string;
  entry_id: string;
  kind: MarkKind;
  /** Null for what the server found. */
  by: string | null;
  by_name: string | null;
  note: string;
  /** How far out the line was when this was found or explained. Negative is short. */
  difference?: number | null;
  /** The entry whose arrival or striking brought a reconciliation. */
  cause_id?: string | null;
}

/** An entry in its place in the running balance. */
export interface DrugLine extends DrugEntry {
  /** The balance just before it. */
  expected: number;
  balance: number;
  /** In the order in which they reached the server. */
  marks: DrugMark[];
}

/** One order's stock. Its id is the order's. */
export interface Register {
  id: string;
  resident_id: string;
  resident_name: string;
  drug: string;
  dose: string;
  unit: StockUnit;
  dose_quantity: number;
  opened_at: Instant;
  /** The order is in force, and its resident has not left. */
  is_in_use: boolean;
  /** Nothing is in stock, and nothing waits for a witness or an explanation. */
  is_clear: boolean;
}

export interface LinedRegister extends Register {
  /** Oldest first. */
  lines: DrugLine[];
}
