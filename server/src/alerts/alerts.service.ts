import { Injectable } from '@nestjs/common';
import {
  ESCALATION_MINUTES,
  groupOf,
  isClinical,
  type AlertKind,
  type AlertWording,
} from '@santun/domain/alerts';
import { message } from '@santun/domain/text';
import { addMinutes } from '@santun/domain/time';
import type { CentreScope } from '../platform/database/scope.ts';
import { alerts } from './alerts.tables.ts';
import { recipientsOf, type Audience } from './audience.ts';
import { DeliveryService } from './delivery.service.ts';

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
  constructor(private readonly delivery: DeliveryService) {}

  /** Stores an alert in the transaction of its cause. It goes out after the commit. */
  async raise(
    scope: CentreScope,
    { kind, to, link, subjectId, once, ...wording }: NewAlert,
  ): Promise<void> {
    const [alert] = await scope.db
      .insert(alerts)
      .values({
        centre_id: scope.centreId,
        kind,
        wording,
        link,
        subject_id: subjectId,
        once_key: once,
        created_at: scope.now,
        answer_due_at: isClinical(kind)
          ? addMinutes(scope.now, ESCALATION_MINUTES)
          : null,
      })
      .onConflictDoNothing()
      .returning();
    if (!alert) return;
    const people = await recipientsOf(scope, to, groupOf(kind));
    await this.delivery.putInInboxes(scope, [alert], people);
    await this.delivery.notify(
      scope,
      alert,
      people.filter(({ isMuted }) => !isMuted),
      message(`alerts.kinds.${kind}`),
    );
  }
}
