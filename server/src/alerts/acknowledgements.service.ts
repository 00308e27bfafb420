import { Injectable } from '@nestjs/common';
import type { AlertProgress, AlertResponse } from '@santun/domain/alerts';
import { message } from '@santun/domain/text';
import { and, desc, eq, inArray } from 'drizzle-orm';
import { audit } from '../audit/audit.ts';
import { found } from '../platform/database/queries.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { conflict } from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { alertRecipients, alerts } from './alerts.tables.ts';
import { InboxService, progressColumns } from './inbox.service.ts';
import { PresenceService } from './presence.service.ts';
import { answerWhere } from './settle.ts';

@Injectable()
export class AcknowledgementsService {
  constructor(
    private readonly inbox: InboxService,
    private readonly presence: PresenceService,
  ) {}

  /** The first acknowledgement stands, and a later one is told whose it was. */
  async acknowledge(scope: MemberScope, id: string): Promise<AlertProgress> {
    const [answered] = await answerWhere(scope, eq(alerts.id, id));
    if (answered) {
      await audit(scope, {
        action: 'alert.acknowledge',
        subjectId: id,
        detail: answered,
      });
      announce(scope, 'alerts');
    }
    const progress = found(
      await scope.db
        .select(progressColumns)
        .from(alerts)
        .where(eq(alerts.id, id)),
    );
    if (!progress.acknowledged_at)
      throw conflict('not_clinical', message('alerts.notClinical'));
    await this.inbox.markRead(scope, id);
    return progress;
  }

  async responseTo(
    scope: MemberScope,
    recordId: string,
  ): Promise<AlertResponse> {
    const [alert] = await scope.db
      .select(progressColumns)
      .from(alerts)
      .where(
        and(
          eq(alerts.subject_id, recordId),
          inArray(alerts.kind, ['vitals_flagged', 'incident_reported']),
        ),
      )
      .orderBy(desc(alerts.created_at))
      .limit(1);
    if (!alert) return { alert: null, nurse_connected: false };
    const reached = await scope.db.$count(
      alertRecipients,
      and(
        eq(alertRecipients.alert_id, alert.id),
        inArray(
          alertRecipients.user_id,
          await this.presence.connectedNurses(scope),
        ),
      ),
    );
    return { alert, nurse_connected: reached > 0 };
  }
}
