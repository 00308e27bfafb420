import { takeRightWhile, uniq } from 'es-toolkit';
import {
  EFFECTS,
  type Concern,
  type DoseOutcome,
  type DoseRecord,
  type Effect,
  type MarEntry,
} from './dose.ts';

type OutcomeRecord = DoseRecord & { status: DoseOutcome };

export function isFollowUp({ status }: Pick<DoseRecord, 'status'>): boolean {
  return EFFECTS.includes(status as Effect);
}

function sortOut(records: readonly DoseRecord[]): {
  inTurn: DoseRecord[];
  rivals: DoseRecord[];
} {
  const inTurn: DoseRecord[] = [];
  let rivals: DoseRecord[] = [];
  for (const record of records) {
    if (record.lost) {
      rivals = rivals.filter(({ id }) => id !== record.strikes);
      if (record.status === 'given') rivals.push(record);
    } else if (record.status === 'entered_in_error') {
      // A dose that someone else reports giving must not fall due again.
      inTurn.push(record, ...rivals.splice(0, 1));
    } else if (!isFollowUp(record)) inTurn.push(record);
  }
  return { inTurn, rivals };
}

/** One dose's first record and its amendments, each replacing the one before. */
export function recordsInTurn(records: readonly DoseRecord[]): DoseRecord[] {
  return sortOut(records).inTurn;
}

/** What one dose's entry reads. There is none once it has been struck through. */
export function standingRecord(
  records: readonly DoseRecord[],
): OutcomeRecord | undefined {
  const last = recordsInTurn(records).at(-1);
  return last?.status === 'entered_in_error'
    ? undefined
    : (last as OutcomeRecord | undefined);
}

/** Where the standing outcome began, so that correcting its time does not change who gave it. */
export function firstOfOutcome(
  records: readonly DoseRecord[],
): DoseRecord | undefined {
  const outcome = standingRecord(records)?.status;
  return takeRightWhile(
    recordsInTurn(records),
    ({ status }) => status === outcome,
  )[0];
}

/** Reports that a dose was given, which lost to another record and still have to be shown. */
export function rivalReports(records: readonly DoseRecord[]): DoseRecord[] {
  return sortOut(records).rivals;
}

/** Every time that an order's drug may have gone in, whether or not the report stood. */
export function givings(records: readonly DoseRecord[]): DoseRecord[] {
  // Ids as an object's keys, which `groupBy` would make, cost several times as much.
  const byDose = new Map<string, DoseRecord[]>();
  for (const record of records)
    byDose.set(record.dose_id, [...(byDose.get(record.dose_id) ?? []), record]);
  return [...byDose.values()].flatMap(ofDose => {
    const { inTurn, rivals } = sortOut(ofDose);
    const last = inTurn.at(-1);
    return last?.status === 'given' ? [last, ...rivals] : rivals;
  });
}

/** Those of a record that was struck through go with it. */
export function concernsOf(records: readonly DoseRecord[]): Concern[] {
  const struck = records.map(({ strikes }) => strikes);
  return uniq(
    records.flatMap(({ id, concerns = [] }) =>
      struck.includes(id) ? [] : concerns,
    ),
  );
}

export function awaitsFollowUp({
  as_needed,
  status,
  records,
}: MarEntry): boolean {
  return as_needed && status === 'given' && !records.some(isFollowUp);
}
