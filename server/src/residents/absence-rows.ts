import type { Resident, ResidentAbsence } from '@santun/domain/residents';
import { message, type MessageKey } from '@santun/domain/text';
import { dayOf, minutesBetween, type Instant } from '@santun/domain/time';
import { and, eq, isNull, max, sql } from 'drizzle-orm';
import type { CentreScope } from '../platform/database/scope.ts';
import { invalid, notInFuture } from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { residentAbsences as absences } from './residents.tables.ts';

/** A time from a body, with its field's name for a refusal. A missing one is now. */
interface GivenTime {
  field: string;
  at?: Instant | null;
}

export function notBefore(
  scope: CentreScope,
  { field, at }: GivenTime,
  earliest: Instant | null | undefined,
  refusal: MessageKey,
): Instant {
  const time = notInFuture(scope, field, at);
  if (!earliest || time >= earliest) return time;
  // A form's time has no seconds, so the same minute can read as earlier.
  if (minutesBetween(time, earliest) < 1) return earliest;
  throw invalid({ [field]: message(refusal) });
}

export function checkAfterAdmission(
  { now, timezone }: CentreScope,
  { admitted_on }: Partial<Pick<Resident, 'admitted_on'>>,
  field: string,
  at: Instant,
): void {
  const day = dayOf(at, timezone);
  // An admission booked for a later day can still be called off today.
  if (admitted_on && day < admitted_on && day < dayOf(now, timezone))
    throw invalid({ [field]: message('residents.beforeAdmission') });
}

/** Returns when it began. */
export async function beginAbsence(
  scope: CentreScope,
  resident: Resident,
  absence: Pick<ResidentAbsence, 'kind' | 'reason'> & { note?: string },
  start: GivenTime,
): Promise<Instant> {
  const { id } = resident;
  const [last] = await scope.db
    .select({ endedAt: max(absences.ends_at) })
    .from(absences)
    .where(eq(absences.resident_id, id));
  const starts_at = notBefore(
    scope,
    start,
    last?.endedAt,
    'residents.beforeLastReturn',
  );
  checkAfterAdmission(scope, resident, start.field, starts_at);
  await scope.db.insert(absences).values({
    ...absence,
    starts_at,
    resident_id: id,
    centre_id: scope.centreId,
  });
  announce(scope, 'mar', id);
  return starts_at;
}

export async function endAbsence(
  scope: CentreScope,
  { id }: Resident,
  kind: ResidentAbsence['kind'],
  at: Instant,
): Promise<void> {
  await scope.db
    .update(absences)
    .set({ ends_at: sql`greatest(${absences.starts_at}, ${at})` })
    .where(
      and(
        eq(absences.resident_id, id),
        eq(absences.kind, kind),
        isNull(absences.ends_at),
      ),
    );
  announce(scope, 'mar', id);
}
