import type { AlertKind } from '@santun/domain/alerts';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { CentreScope } from '../platform/database/scope.ts';
import { announceTo } from '../platform/live-events.ts';
import { alertRecipients as inbox, alerts } from './alerts.tables.ts';

/** Marks a record's alerts of one kind read for everyone, once what they asked for is done. */
export async function settleAlerts(
  scope: CentreScope,
  kind: AlertKind,
  subjectId: string,
): Promise<void> {
  const { db, now } = scope;
  const settled = db
    .select({ id: alerts.id })
    .from(alerts)
    .where(and(eq(alerts.subject_id, subjectId), eq(alerts.kind, kind)));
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
