import type { AlertKind } from '@santun/domain/alerts';
import { and, eq, inArray, isNotNull, isNull, type SQL } from 'drizzle-orm';
import type { CentreScope } from '../platform/database/scope.ts';
import { announceTo } from '../platform/live-events.ts';
import {
  alertRecipients as inbox,
  alerts,
  type StoredAlert,
} from './alerts.tables.ts';

const isAbout = (kind: AlertKind, subjectId: string): SQL | undefined =>
  and(eq(alerts.subject_id, subjectId), eq(alerts.kind, kind));

/** Acknowledges those of these alerts that still wait for it, and returns them. */
export function answerWhere(
  { db, now, userId }: CentreScope,
  which: SQL | undefined,
): Promise<Pick<StoredAlert, 'kind' | 'subject_id'>[]> {
  return db
    .update(alerts)
    .set({ answer_due_at: null, acknowledged_at: now, acknowledged_by: userId })
    .where(and(which, isNotNull(alerts.answer_due_at)))
    .returning({ kind: alerts.kind, subject_id: alerts.subject_id });
}

/** Acknowledges a record's alerts of one kind, so that they do not escalate. */
export async function answerAlerts(
  scope: CentreScope,
  kind: AlertKind,
  subjectId: string,
): Promise<void> {
  await answerWhere(scope, isAbout(kind, subjectId));
}

/** Marks them answered and read for everyone, once what they asked for is done. */
export async function settleAlerts(
  scope: CentreScope,
  kind: AlertKind,
  subjectId: string,
): Promise<void> {
  const { db, now } = scope;
  await answerAlerts(scope, kind, subjectId);
  const settled = db
    .select({ id: alerts.id })
    .from(alerts)
    .where(isAbout(kind, subjectId));
  const readers = await db
    .update(inbox)
    .set({ read_at: now })
    .where(and(inArray(inbox.alert_id, settled), isNull(inbox.read_at)))
    .returning({ id: inbox.user_id });
  announceTo(
    scope,
    readers.map(({ id }) => id),
    'alerts',
  );
}
