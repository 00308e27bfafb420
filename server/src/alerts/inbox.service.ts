import { Injectable } from '@nestjs/common';
import type { Alert, AlertSummary } from '@santun/domain/alerts';
import type { Page, PageQuery } from '@santun/domain/core';
import { and, desc, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { nameOf } from '../accounts/names.ts';
import type { Db } from '../platform/database/driver.ts';
import {
  found,
  prepared,
  toPage,
  type Select,
} from '../platform/database/queries.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { announceTo } from '../platform/live-events.ts';
import { alertRecipients as inbox, alerts } from './alerts.tables.ts';

const PAGE_SIZE = 50;
const MOST_COUNTED = 100;

export const progressColumns = {
  id: alerts.id,
  created_at: alerts.created_at,
  escalated_at: alerts.escalated_at,
  acknowledged_at: alerts.acknowledged_at,
  acknowledged_by_name: nameOf<string | null>(alerts.acknowledged_by),
};

const isOwn = eq(inbox.user_id, sql.placeholder('userId'));
const isUnread = and(isOwn, isNull(inbox.read_at));

function newest(db: Db, count: number, which?: SQL): Select<Alert> {
  return db
    .select({
      ...progressColumns,
      kind: alerts.kind,
      wording: alerts.wording,
      link: alerts.link,
      subject_id: alerts.subject_id,
      read_at: inbox.read_at,
    })
    .from(inbox)
    .innerJoin(alerts, eq(alerts.id, inbox.alert_id))
    .where(and(isOwn, which))
    .orderBy(desc(inbox.raised_at), desc(inbox.position))
    .limit(count);
}

const selectUnread = prepared(db =>
  db
    .select({ id: inbox.alert_id })
    .from(inbox)
    .where(isUnread)
    .limit(MOST_COUNTED),
);
const selectUrgent = prepared(db =>
  newest(db, PAGE_SIZE, isNotNull(alerts.answer_due_at)),
);

@Injectable()
export class InboxService {
  async list(
    { db, userId }: MemberScope,
    { cursor }: PageQuery,
  ): Promise<Page<Alert>> {
    const older = cursor
      ? sql`(${inbox.raised_at}, ${inbox.position}) < (
          select seen.raised_at, seen.position from ${inbox} seen
          where seen.alert_id = ${cursor} and seen.user_id = ${userId})`
      : undefined;
    const rows = await newest(db, PAGE_SIZE + 1, older).execute({ userId });
    return toPage(rows, PAGE_SIZE);
  }

  async get({ db, userId }: MemberScope, id: string): Promise<Alert> {
    return found(
      await newest(db, 1, eq(inbox.alert_id, id)).execute({ userId }),
    );
  }

  async summary(scope: MemberScope): Promise<AlertSummary> {
    const { userId } = scope;
    const [unread, urgent] = await Promise.all([
      selectUnread(scope).execute({ userId }),
      selectUrgent(scope).execute({ userId }),
    ]);
    return { unread: unread.length, urgent };
  }

  /** With no id, the whole inbox. Reading acknowledges nothing. */
  async markRead(scope: MemberScope, id?: string): Promise<void> {
    const { db, now, userId } = scope;
    await db
      .update(inbox)
      .set({ read_at: now })
      .where(and(isUnread, id ? eq(inbox.alert_id, id) : undefined))
      .execute({ userId });
    announceTo(scope, [userId], 'alerts');
  }
}
