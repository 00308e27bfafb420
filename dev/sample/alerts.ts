import { addHours, addMinutes } from '@santun/domain/time';
import { alertRecipients, alerts } from '@santun/server/alerts/alerts.tables';
import { and, inArray, isNotNull, lt, or, sql } from 'drizzle-orm';
import type { SampleHome } from './home.ts';

const STILL_WAITING_MINUTES = 9;
const STILL_UNREAD_HOURS = 18;

/** The other areas raised a month of alerts. This plays the staff who dealt with them. */
export async function addAlerts(home: SampleHome): Promise<void> {
  const { db, now } = home.scope;
  const nurseIds = home.everyone('nurse').map(({ id }) => id);
  const alertedNurse = sql`(
    select ${alertRecipients.user_id} from ${alertRecipients}
    where ${alertRecipients.alert_id} = ${alerts.id} and ${inArray(alertRecipients.user_id, nurseIds)}
    limit 1)`;
  const acknowledged = await db
    .update(alerts)
    .set({
      answer_due_at: null,
      acknowledged_by: alertedNurse,
      acknowledged_at: sql`${alerts.created_at} + interval '3 minutes'`,
    })
    .where(
      and(
        isNotNull(alerts.answer_due_at),
        lt(alerts.created_at, addMinutes(now, -STILL_WAITING_MINUTES)),
      ),
    )
    .returning({ id: alerts.id });
  await db
    .update(alertRecipients)
    .set({ read_at: alertRecipients.raised_at })
    .where(
      or(
        lt(alertRecipients.raised_at, addHours(now, -STILL_UNREAD_HOURS)),
        inArray(
          alertRecipients.alert_id,
          acknowledged.map(({ id }) => id),
        ),
      ),
    );
}
