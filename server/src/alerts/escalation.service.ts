import { Injectable } from '@nestjs/common';
import { ESCALATION_MINUTES } from '@santun/domain/alerts';
import { listOf, message, translate } from '@santun/domain/text';
import { and, inArray, isNull, lte } from 'drizzle-orm';
import { compact, uniq } from 'es-toolkit';
import type { CentreScope } from '../platform/database/scope.ts';
import { Jobs } from '../platform/jobs.ts';
import { Outbox } from '../platform/outbox/outbox.ts';
import { Settings } from '../platform/settings.ts';
import { alerts, type StoredAlert } from './alerts.tables.ts';
import {
  NURSES_AND_MANAGEMENT,
  recipientsOf,
  type Recipient,
} from './audience.ts';
import { DeliveryService } from './delivery.service.ts';

const MOST_AT_ONCE = 50;

@Injectable()
export class EscalationService {
  constructor(
    private readonly delivery: DeliveryService,
    private readonly outbox: Outbox,
    private readonly settings: Settings,
    jobs: Jobs,
  ) {
    jobs.inEachCentre('escalate alerts', 0, scope => this.escalate(scope));
  }

  /** Alerts that fall due together share one push and one mail, which nobody can mute. */
  private async escalate(scope: CentreScope): Promise<void> {
    const overdue = await this.claimOverdue(scope);
    const [oldest] = overdue;
    if (!oldest) return;
    const people = await recipientsOf(scope, NURSES_AND_MANAGEMENT, 'clinical');
    const title = message('alerts.escalated', { count: overdue.length });
    await this.delivery.putInInboxes(scope, overdue, people);
    await this.delivery.notify(scope, oldest, people, title);
    await this.outbox.mail(
      scope,
      people.map(person => ({
        to: person.email,
        subject: translate(title, person.language),
        text: this.mailText(overdue, person),
      })),
    );
  }

  /** The row locks give each alert to one replica, and lose to an acknowledgement. */
  private async claimOverdue({ db, now }: CentreScope): Promise<StoredAlert[]> {
    const overdue = await db
      .select()
      .from(alerts)
      .where(and(lte(alerts.answer_due_at, now), isNull(alerts.escalated_at)))
      .orderBy(alerts.answer_due_at)
      .limit(MOST_AT_ONCE)
      .for('update', { skipLocked: true });
    const ids = overdue.map(({ id }) => id);
    if (ids.length > 0)
      await db
        .update(alerts)
        .set({ escalated_at: now })
        .where(inArray(alerts.id, ids));
    return overdue;
  }

  private mailText(
    overdue: StoredAlert[],
    { centre, language }: Recipient,
  ): string {
    const kinds = listOf(
      uniq(overdue.map(({ kind }) => kind)).map(kind =>
        translate(message(`alerts.kinds.${kind}`), language),
      ),
      language,
    );
    const values = { centre, kinds, minutes: ESCALATION_MINUTES };
    const { publicUrl } = this.settings;
    return compact([
      translate(message('alerts.escalationMail', values), language),
      publicUrl && `${publicUrl}/app/alerts`,
    ]).join('\n');
  }
}
