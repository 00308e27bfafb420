import { Injectable } from '@nestjs/common';
import {
  ESCALATION_MINUTES,
  isClinical,
  type AlertKind,
  type AlertWording,
} from '@santun/domain/alerts';
import { addMinutes } from '@santun/domain/time';
import type { CentreScope } from '../platform/database/scope.ts';
import { alertRecipients, alerts } from './alerts.tables.ts';
import { membersIn, type Audience } from './audience.ts';

export interface NewAlert extends AlertWording {
  kind: AlertKind;
  to: Audience;
  /** The app's path to the record, such as `residents/<id>?tab=vitals`. */
  link: string;
  /** The record that caused it. */
  subjectId?: string;
  /** A later alert of this kind with the same key is dropped. */
  once?: string;
}

@Injectable()
export class AlertsService {
  /** Stores an alert in the transaction of its cause. */
  async raise(
    scope: CentreScope,
    { kind, to, link, subjectId, once, ...wording }: NewAlert,
  ): Promise<void> {
    const { db, centreId, now } = scope;
    const [alert] = await db
      .insert(alerts)
      .values({
        centre_id: centreId,
        kind,
        wording,
        link,
        subject_id: subjectId,
        once_key: once,
        created_at: now,
        escalates_at: isClinical(kind)
          ? addMinutes(now, ESCALATION_MINUTES)
          : null,
      })
      .onConflictDoNothing()
      .returning();
    if (!alert) return;
    const members = await membersIn(scope, to);
    if (members.length === 0) return;
    await db.insert(alertRecipients).values(
      members.map(({ id }) => ({
        centre_id: centreId,
        alert_id: alert.id,
        user_id: id,
        received_at: now,
      })),
    );
  }
}
