import { groupBy, uniq } from 'es-toolkit';
import {
  EFFECTS,
  type Concern,
  type DoseOutcome,
  type DoseRecord,
  type Effect,
} from './dose.ts';

export type OutcomeRecord = DoseRecord & { status: DoseOutcome };

export function isFollowUp({ status }: Pick<DoseRecord, 'status'>): boolean {
  return EFFECTS.includes(status as Effect);
}

/** One dose's first record and its amendments, each replacing the one before. */
export function recordsInTurn(records: readonly DoseRecord[]): DoseRecord[] {
  return records.filter(record => !record.lost && !isFollowUp(record));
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

/** Reports that a dose was given, which lost to another record and still have to be shown. */
export function rivalReports(records: readonly DoseRecord[]): DoseRecord[] {
  return records.filter(({ lost, status }) => lost && status === 'given');
}

/** Every time that an order's drug may have gone in, whether or not the report stood. */
export function givings(records: readonly DoseRecord[]): DoseRecord[] {
  return Object.values(groupBy(records, ({ dose_id }) => dose_id)).flatMap(
    ofDose => {
      const standing = standingRecord(ofDose);
      return [
        ...(standing?.status === 'given' ? [standing] : []),
        ...rivalReports(ofDose),
      ];
    },
  );
}

export function concernsOf(records: readonly DoseRecord[]): Concern[] {
  return uniq(records.flatMap(({ concerns = [] }) => concerns));
}
