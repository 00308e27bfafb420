import type { Instant } from '../time/index.ts';
import type { Postings } from './ledger.ts';
import type { DrugEntry, MarkKind, Register, Signature } from './register.ts';
import type { Strike } from './schemas.ts';

export type Stated = Pick<DrugEntry, 'kind' | 'quantity'> & {
  at?: Instant | null;
  note?: string;
};

export function entryPostings(
  { opened_at }: Pick<Register, 'opened_at'>,
  { kind, quantity, at, note = '' }: Stated,
  signature: Signature,
): Postings {
  const happenedAt = at && at < signature.acted_at ? at : signature.acted_at;
  const entry: DrugEntry = {
    ...signature,
    kind,
    quantity,
    at: happenedAt < opened_at ? opened_at : happenedAt,
    note,
    dose_id: null,
    is_assumed: false,
  };
  return { entries: [entry], marks: [] };
}

export function markPostings(
  entry_id: string,
  kind: MarkKind,
  { note = '', difference }: { note?: string; difference?: number },
  signature: Signature,
): Postings {
  const mark = { ...signature, entry_id, kind, note, difference };
  return { entries: [], marks: [mark] };
}

/** With a quantity, a new entry takes the struck one's place, so that later lines never dip. */
export function strikePostings(
  { id, kind, at, note, dose_id }: DrugEntry,
  { quantity, ...said }: Strike,
  signature: Signature,
): Postings {
  if (quantity == null) return markPostings(id, 'strike', said, signature);
  return {
    ...markPostings(id, 'correction', said, signature),
    entries: [
      { ...signature, kind, quantity, at, note, dose_id, is_assumed: false },
    ],
  };
}
