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
import { memoize, omit } from 'es-toolkit';
import type { CentreScope } from '../platform/database/scope.ts';
import { alerts, type StoredAlert } from './alerts.tables.ts';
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

function store(
  scope: CentreScope,
  { kind, link, subjectId, once, ...rest }: NewAlert,
): Promise<StoredAlert[]> {
  return scope.db
    .insert(alerts)
    .values({
      centre_id: scope.centreId,
      kind,
      wording: omit(rest, ['to']),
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
}

@Injectable()
export class AlertsService {
  constructor(private readonly delivery: DeliveryService) {}

  /** Stores alerts in the transaction of their cause. They go out after the commit. */
  async raise(scope: CentreScope, ...raised: NewAlert[]): Promise<void> {
    const peopleFor = memoize(
      ({ to, kind }: NewAlert) => recipientsOf(scope, to, groupOf(kind)),
      { getCacheKey: ({ to, kind }) => JSON.stringify([to, kind]) },
    );
    for (const fields of raised) {
      const [alert] = await store(scope, fields);
      if (!alert) continue;
      const people = await peopleFor(fields);
      await this.delivery.putInInboxes(scope, [alert], people);
      await this.delivery.notify(
        scope,
        alert,
        people.filter(({ isMuted }) => !isMuted),
        message(`alerts.kinds.${alert.kind}`),
      );
    }
  }
}
