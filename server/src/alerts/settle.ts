import type { AlertKind } from '@santun/domain/alerts';
import { and, eq, inArray, isNotNull, isNull } from 'drizzle-orm';
import type { CentreScope } from '../platform/database/scope.ts';
import { announceTo } from '../platform/live-events.ts';
import { alertRecipients as inbox, alerts } from './alerts.tables.ts';

/** Marks a record's alerts of one kind answered and read, once what they asked for is done. */
export async function settleAlerts(
  scope: CentreScope,
  kind: AlertKind,
  subjectId: string,
): Promise<void> {
  const { db, now, userId } = scope;
  const isSettled = and(
    eq(alerts.subject_id, subjectId),
    eq(alerts.kind, kind),
  );
  await db
    .update(alerts)
    .set({ answer_due_at: null, acknowledged_at: now, acknowledged_by: userId })
    .where(and(isSettled, isNotNull(alerts.answer_due_at)));
  const settled = db.select({ id: alerts.id }).from(alerts).where(isSettled);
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
