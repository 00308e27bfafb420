import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { isUuid, type Frame, type Page } from '@santun/domain/core';
import {
  isSeq,
  type ChatMessage,
  type MessageFrame,
  type NewMessage,
  type ThreadQuery,
} from '@santun/domain/messages';
import { message } from '@santun/domain/text';
import { addMinutes, toInstant } from '@santun/domain/time';
import { and, desc, eq, gt, lt, sql, type SQL } from 'drizzle-orm';
import { nameOf } from '../accounts/names.ts';
import { found, takeTurn } from '../platform/database/queries.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { conflict, tooOften } from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { channels, messages } from './messages.tables.ts';

const PAGE_SIZE = 50;
const CATCH_UP_PAGE_SIZE = 200;
const MOST_A_MINUTE = 300;

const messageColumns = {
  id: messages.id,
  channel_id: messages.channel_id,
  seq: messages.seq,
  sender: messages.sender,
  sender_name: nameOf(messages.sender),
  body: messages.body,
  sent_at: messages.sent_at,
};

function pageOf(rows: ChatMessage[], size: number): Page<ChatMessage> {
  const items = rows.slice(0, size);
  return { items, next: rows.length > size ? `${items.at(-1)?.seq}` : null };
}

@Injectable()
export class MessagesService {
  async lastSeq({ db }: MemberScope, channelId: string): Promise<number> {
    const seq = sql<number>`(select coalesce(max(sent.seq), 0) from ${messages} sent where sent.channel_id = ${channelId})`;
    return found(
      await db.select({ seq }).from(channels).where(eq(channels.id, channelId)),
    ).seq;
  }

  /** A page reads oldest first, whichever way the pages go. */
  async list(
    scope: MemberScope,
    channelId: string,
    { after, cursor }: ThreadQuery,
  ): Promise<Page<ChatMessage>> {
    const lastSeq = await this.lastSeq(scope, channelId);
    const inChannel = eq(messages.channel_id, channelId);
    const all = scope.db.select(messageColumns).from(messages);
    if (after) {
      const later = await this.laterThan(
        scope,
        inChannel,
        `${cursor ?? after}`,
      );
      const rows = await all
        .where(and(inChannel, later))
        .orderBy(messages.seq)
        .limit(CATCH_UP_PAGE_SIZE + 1);
      return pageOf(rows, CATCH_UP_PAGE_SIZE);
    }
    const rows = await all
      .where(and(inChannel, lt(messages.seq, cursor ?? lastSeq + 1)))
      .orderBy(desc(messages.seq))
      .limit(PAGE_SIZE + 1);
    const { items, next } = pageOf(rows, PAGE_SIZE);
    return { items: items.reverse(), next };
  }

  /** A repeat of a stored message is echoed to its sender, and changes nothing. */
  async send(
    scope: MemberScope,
    { id = randomUUID(), channelId, body }: NewMessage,
  ): Promise<void> {
    const { db, centreId, userId, now, signals } = scope;
    // Held until the commit, so that no message appears behind one already read.
    await takeTurn(scope, `channel ${channelId}`);
    const seq = (await this.lastSeq(scope, channelId)) + 1;
    await this.checkRate(scope);
    const [added] = await db
      .insert(messages)
      .values({
        id,
        centre_id: centreId,
        channel_id: channelId,
        seq,
        sender: userId,
        body,
        sent_at: now,
      })
      .onConflictDoNothing({ target: messages.id })
      .returning(messageColumns);
    const stored = added ?? (await this.repeated(scope, id, channelId, body));
    const frame: Frame<MessageFrame> = {
      event: 'message',
      data: { ...stored, channelId },
    };
    const userIds = added ? undefined : [userId];
    signals.push({ kind: 'frame', centreId, room: channelId, userIds, frame });
    if (added) announce(scope, 'channels');
  }

  private async repeated(
    { db, userId }: MemberScope,
    id: string,
    channelId: string,
    body: string,
  ): Promise<ChatMessage> {
    const [first] = await db
      .select(messageColumns)
      .from(messages)
      .where(and(eq(messages.id, id), eq(messages.sender, userId)));
    if (first?.channel_id !== channelId || first.body !== body)
      throw conflict('id_reused', message('core.idReused'));
    return first;
  }

  private async checkRate({ db, userId, now }: MemberScope): Promise<void> {
    const recent = await db.$count(
      messages,
      and(
        eq(messages.sender, userId),
        gt(messages.sent_at, addMinutes(now, -1)),
      ),
    );
    if (recent >= MOST_A_MINUTE) throw tooOften(message('messages.tooFast'));
  }

  private async laterThan(
    { db }: MemberScope,
    inChannel: SQL,
    place: string,
  ): Promise<SQL> {
    if (isSeq(place)) return gt(messages.seq, Number(place));
    if (!isUuid(place)) return gt(messages.sent_at, toInstant(place));
    const { seq } = found(
      await db
        .select({ seq: messages.seq })
        .from(messages)
        .where(and(inChannel, eq(messages.id, place))),
    );
    return gt(messages.seq, seq);
  }
}
