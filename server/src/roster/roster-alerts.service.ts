import { Injectable } from '@nestjs/common';
import type { AlertWording } from '@santun/domain/alerts';
import type { Shift } from '@santun/domain/roster';
import { message } from '@santun/domain/text';
import { mondayOf, type Day } from '@santun/domain/time';
import { uniq, without } from 'es-toolkit';
import { AlertsService } from '../alerts/alerts.service.ts';
import type { MemberScope } from '../platform/database/scope.ts';

/** Tells staff of their own published shifts. */
@Injectable()
export class RosterAlertsService {
  constructor(private readonly alerts: AlertsService) {}

  ofWeek(scope: MemberScope, monday: Day, userIds: string[]): Promise<void> {
    return this.tell(scope, userIds, monday, {
      text: message('roster.published', { day: monday }),
    });
  }

  async ofShift(
    scope: MemberScope,
    change: 'added' | 'changed' | 'removed',
    { user_id, published, day, start, end, ward }: Shift,
  ): Promise<void> {
    if (!published) return;
    await this.tell(scope, [user_id], day, {
      text: message(`roster.${change}`, { day, start, end }),
      facts: ward ? [message('roster.ward', { ward })] : [],
    });
  }

  private async tell(
    scope: MemberScope,
    userIds: string[],
    day: Day,
    wording: AlertWording,
  ): Promise<void> {
    const users = without(uniq(userIds), scope.userId);
    if (users.length === 0) return;
    await this.alerts.raise(scope, {
      ...wording,
      kind: 'roster_published',
      to: { users },
      formats: { day: 'day', start: 'time', end: 'time' },
      link: `roster?tab=mine&week=${mondayOf(day)}`,
    });
  }
}
