import {
  entryById,
  recordsInTurn,
  type DoseOutcome,
  type DoseRecord,
  type MarEntry,
} from '@santun/domain/medication';
import { message } from '@santun/domain/text';
import { timeOf } from '@santun/domain/time';
import { takeWhile } from 'es-toolkit';
import type { MemberScope } from '../platform/database/scope.ts';
import { conflict, notFound, type Problem } from '../platform/http/problem.ts';
import type { OpenOrder } from './open-order.ts';

export function entryOf(
  scope: MemberScope,
  open: OpenOrder,
  doseId: string,
): MarEntry {
  const entry = entryById(open, doseId, scope);
  if (!entry) throw notFound();
  return entry;
}

/** Made from the stored records alone, so that a repeat of a write is answered as the write was. */
export function replyTo(
  scope: MemberScope,
  entry: MarEntry,
  recordId: string,
): MarEntry | Problem {
  const earlier = takeWhile(entry.records, ({ id }) => id !== recordId);
  const record = entry.records[earlier.length];
  if (!record?.lost || (record.strikes && record.status === 'entered_in_error'))
    return entry;
  const winner = recordsInTurn(earlier).at(-1) as DoseRecord & {
    status: DoseOutcome | 'entered_in_error';
  };
  const reason = message(`medication.alreadyRecorded.${winner.status}`, {
    name: winner.by_name,
    time: timeOf(winner.given_at ?? winner.acted_at, scope.timezone),
  });
  return conflict('dose_conflict', reason, { current: entry });
}
