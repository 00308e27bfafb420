import {
  REASONS_FOR,
  type AbsenceCorrection,
  type AwayReason,
  type LeavingReason,
  type Resident,
  type ResidentAbsence,
} from '@santun/domain/residents';
import { message } from '@santun/domain/text';
import { and, eq, ne, not, sql } from 'drizzle-orm';
import type { CentreScope } from '../platform/database/scope.ts';
import { invalid, notInFuture } from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { checkAfterAdmission, notBefore } from './absence-rows.ts';
import { residentAbsences as absences } from './residents.tables.ts';

/** The absence as corrected. One that is still going on stays so. */
export function corrected(
  scope: CentreScope,
  resident: Resident,
  before: ResidentAbsence,
  { reason, starts_at: start, ends_at: end }: AbsenceCorrection,
): ResidentAbsence {
  if (!REASONS_FOR[before.kind].includes(reason))
    throw invalid({ reason: message('core.wrongType') });
  const starts_at = notInFuture(scope, 'starts_at', start);
  if (starts_at < before.starts_at)
    checkAfterAdmission(scope, resident, 'starts_at', starts_at);
  const ends_at =
    before.ends_at &&
    notBefore(
      scope,
      { field: 'ends_at', at: end ?? before.ends_at },
      starts_at,
      'residents.beforeDeparture',
    );
  return { ...before, reason, starts_at, ends_at };
}

export async function storeCorrection(
  scope: CentreScope,
  before: ResidentAbsence,
  { id, resident_id, kind, reason, starts_at, ends_at }: ResidentAbsence,
): Promise<void> {
  const { db } = scope;
  const isAnother = and(
    eq(absences.resident_id, resident_id),
    ne(absences.id, id),
  );
  // Time away that ended only because they left goes on ending when they left.
  const ledToIt = sql`(${kind === 'inactive'} and ${absences.kind} = 'away'
    and ${absences.ends_at} is not distinct from greatest(${absences.starts_at}, ${before.starts_at}))`;
  const overlaps = sql`tstzrange(${absences.starts_at}, ${absences.ends_at}) && tstzrange(${starts_at}, ${ends_at})`;
  if (await db.$count(absences, and(isAnother, not(ledToIt), overlaps)))
    throw invalid({ '': message('residents.absencesOverlap') });
  await db
    .update(absences)
    .set({ ends_at: sql`greatest(${absences.starts_at}, ${starts_at})` })
    .where(and(isAnother, ledToIt));
  await db
    .update(absences)
    .set({ reason, starts_at, ends_at })
    .where(eq(absences.id, id));
  announce(scope, 'mar', resident_id);
}

/** What the resident's own row repeats of an absence. */
export function echoOf(
  { review_due_since }: Resident,
  before: ResidentAbsence,
  { kind, reason, starts_at, ends_at }: ResidentAbsence,
): Partial<Resident> {
  if (ends_at)
    return review_due_since === before.ends_at
      ? { review_due_since: ends_at }
      : {};
  return kind === 'away'
    ? { away_reason: reason as AwayReason, away_since: starts_at }
    : { left_reason: reason as LeavingReason, left_at: starts_at };
}
