import { Injectable } from '@nestjs/common';
import type { AlertNotice } from '@santun/domain/alerts';
import { message, translate, type Message } from '@santun/domain/text';
import { and, eq, inArray } from 'drizzle-orm';
import { sessions } from '../accounts/accounts.tables.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import { announceTo, sendFrame } from '../platform/live-events.ts';
import { Outbox } from '../platform/outbox/outbox.ts';
import { alertRecipients, type StoredAlert } from './alerts.tables.ts';
import type { Recipient } from './audience.ts';

const idsOf = (people: Recipient[]): string[] => people.map(({ id }) => id);

@Injectable()
export class DeliveryService {
  constructor(private readonly outbox: Outbox) {}

  /** Lists alerts as unread, also for those who had read them before. */
  async putInInboxes(
    scope: CentreScope,
    alerts: StoredAlert[],
    people: Recipient[],
  ): Promise<void> {
    if (people.length === 0) return;
    const { centre_id, alert_id, user_id } = alertRecipients;
    await scope.db
      .insert(alertRecipients)
      .values(
        alerts.flatMap(alert =>
          people.map(person => ({
            centre_id: alert.centre_id,
            alert_id: alert.id,
            user_id: person.id,
            raised_at: alert.created_at,
          })),
        ),
      )
      .onConflictDoUpdate({
        target: [centre_id, alert_id, user_id],
        set: { read_at: null },
      });
    announceTo(scope, idsOf(people), 'alerts');
  }

  /** Interrupts people: over the socket if the app is open, and by push. */
  async notify(
    scope: CentreScope,
    { id, centre_id, kind }: StoredAlert,
    people: Recipient[],
    title: Message,
  ): Promise<void> {
    const data: AlertNotice = { alert_id: id, centre_id, kind };
    sendFrame(scope, { event: 'alert', data }, idsOf(people));
    const phones = await scope.db
      .select({ owner: sessions.user_id, token: sessions.push_token })
      .from(sessions)
      .where(
        and(
          inArray(sessions.user_id, idsOf(people)),
          eq(sessions.state, 'open'),
        ),
      );
    const pushes = phones.flatMap(({ owner, token }) => {
      const person = people.find(candidate => candidate.id === owner);
      if (!person || !token) return [];
      const { centre, language } = person;
      return {
        token,
        title: translate(title, language),
        body: translate(message('alerts.pushBody', { centre }), language),
        data,
      };
    });
    await this.outbox.push(scope, pushes);
  }
}
