import {
  isFollowUp,
  standingRecord,
  versionOf,
  type ChartedOrder,
  type DoseRecord,
  type Order,
} from '../medication/index.ts';
import { minutesBetween, type Instant } from '../time/index.ts';
import type { Postings } from './ledger.ts';
import type { DrugEntry, Register, Signature } from './register.ts';

const TYPED_TIME_SLACK_MINUTES = 2;

/** What a nurse said that this dose takes. No quantity is carried over to another dose or drug. */
export function usualQuantity(
  order: Order,
  orderVersion: number,
): number | undefined {
  const version = versionOf(order, orderVersion);
  const stating = [version, ...order.versions].find(
    ({ drug, dose, dose_quantity }) =>
      dose_quantity && drug === version.drug && dose === version.dose,
  );
  return stating?.dose_quantity ?? undefined;
}

function signatureOf(record: DoseRecord): Signature {
  const { id, by, by_name, acted_at } = record;
  const { synced_at = acted_at, clock_offset_ms = 0 } = record;
  return { id, by, by_name, acted_at, synced_at, clock_offset_ms };
}

/** A typed time has no seconds, and must not put a dose before the count that it followed. */
function takenAt({ given_at, acted_at }: DoseRecord): Instant {
  return given_at &&
    minutesBetween(given_at, acted_at) >= TYPED_TIME_SLACK_MINUTES
    ? given_at
    : acted_at;
}

/**
 * What one dose's records come to on the register. Every report of giving takes
 * stock, also one that lost to another record, and a dose that was drawn and not
 * given is waste. An amendment strikes the entry that it no longer agrees with.
 */
export function dosePostings(
  register: Pick<Register, 'opened_at' | 'dose_quantity'>,
  order: ChartedOrder,
  doseId: string,
): Postings {
  const records = order.records.filter(({ dose_id }) => dose_id === doseId);
  const postings: Postings = { entries: [], marks: [] };
  const entryOf = new Map<DoseRecord | undefined, DrugEntry>();

  for (const [index, record] of records.entries()) {
    if (isFollowUp(record)) continue;
    const isGiven = record.status === 'given';
    const amended = record.lost
      ? records.find(({ id }) => id === record.strikes)
      : standingRecord(records.slice(0, index));
    // What was thrown away stays gone when a fresh dose is given after all.
    const former =
      isGiven && amended?.status !== 'given' ? undefined : entryOf.get(amended);

    const kind = isGiven ? 'dose' : 'waste';
    const unstated =
      former?.quantity ??
      usualQuantity(order, record.order_version) ??
      register.dose_quantity;
    const quantity = record.quantity ?? (isGiven ? unstated : undefined);
    const keepsTime = !isGiven || record.given_at === amended?.given_at;
    const at = former && keepsTime ? former.at : takenAt(record);
    if (former?.kind === kind && former.quantity === quantity && keepsTime) {
      entryOf.set(record, former);
      continue;
    }

    const said = { ...signatureOf(record), note: record.reason ?? '' };
    // The opening stock was counted without whatever had been given by then.
    if (quantity && at >= register.opened_at) {
      const entry: DrugEntry = {
        ...said,
        kind,
        quantity,
        at,
        dose_id: record.dose_id,
        is_assumed: !record.quantity && (former?.is_assumed ?? true),
      };
      postings.entries.push(entry);
      entryOf.set(record, entry);
    }
    if (former)
      postings.marks.push({
        ...said,
        entry_id: former.id,
        kind: entryOf.has(record) ? 'correction' : 'strike',
      });
  }
  return postings;
}
