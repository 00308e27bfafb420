import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Channel, ChannelEdit, NewChannel } from '@santun/domain/messages';
import { message } from '@santun/domain/text';
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import { nameOf } from '../accounts/names.ts';
import { auditEdit, claimWrite } from '../audit/audit.ts';
import {
  found,
  prepared,
  takeTurn,
  violates,
} from '../platform/database/queries.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import {
  checkVersion,
  conflict,
  fieldConflict,
} from '../platform/http/problem.ts';
import { announce, announceTo } from '../platform/live-events.ts';
import { MessagesService } from './messages.service.ts';
import { channelReads, channels, messages } from './messages.tables.ts';

const MOST_CHANNELS = 50;
const MOST_COUNTED = 100;

function refuseTakenName(error: unknown): never {
  if (!violates(error, 'channels_name')) throw error;
  throw fieldConflict('name_taken', 'name', message('messages.nameTaken'));
}

const selectChannels = prepared(db => {
  const userId = sql.placeholder('userId');
  // Its own subquery: under row security, a comparison with coalesce() uses no index.
  const mark = db
    .select({
      seq: sql<number>`coalesce(max(${channelReads.seq}), 0)`.as('read_seq'),
    })
    .from(channelReads)
    .where(
      and(
        eq(channelReads.channel_id, channels.id),
        eq(channelReads.user_id, userId),
      ),
    )
    .as('mark');
  const last = db
    .select()
    .from(messages)
    .where(eq(messages.channel_id, channels.id))
    .orderBy(desc(messages.seq))
    .limit(1)
    .as('last');
  return db
    .select({
      ...getTableColumns(channels),
      last_message: {
        id: last.id,
        channel_id: last.channel_id,
        seq: last.seq,
        sender: last.sender,
        body: last.body,
        sent_at: last.sent_at,
        sender_name: nameOf<string>(last.sender),
      },
      read_seq: mark.seq,
      unread: sql<number>`(select count(*)::int from (
          select from ${messages} later
          where later.channel_id = ${channels.id} and later.seq > ${mark.seq} and later.sender <> ${userId}
          order by later.seq limit ${MOST_COUNTED}) counted)`,
    })
    .from(channels)
    .crossJoinLateral(mark)
    .leftJoinLateral(last, sql`true`)
    .orderBy(desc(channels.is_general), sql`lower(${channels.name})`);
});

@Injectable()
export class ChannelsService {
  constructor(private readonly messages: MessagesService) {}

  list(scope: MemberScope): Promise<Channel[]> {
    return selectChannels(scope).execute({ userId: scope.userId });
  }

  async unreadCount(scope: MemberScope): Promise<number> {
    return sumBy(await this.list(scope), ({ unread }) => unread);
  }

  async create(
    scope: MemberScope,
    { id = randomUUID(), name }: NewChannel,
  ): Promise<Channel> {
    const { db, centreId } = scope;
    const isNew = await claimWrite(scope, id, {
      action: 'channel.create',
      subjectId: id,
      detail: { name },
    });
    if (isNew) {
      await takeTurn(scope, `channels of ${centreId}`);
      if ((await db.$count(channels)) >= MOST_CHANNELS)
        throw conflict(
          'too_many_channels',
          message('messages.tooManyChannels', { max: MOST_CHANNELS }),
        );
      await db
        .insert(channels)
        .values({ id, centre_id: centreId, name })
        .catch(refuseTakenName);
      announce(scope, 'channels');
    }
    return this.get(scope, id);
  }

  async rename(
    scope: MemberScope,
    id: string,
    { name, version }: ChannelEdit,
  ): Promise<Channel> {
    await takeTurn(scope, `channels of ${scope.centreId}`);
    const channel = await this.get(scope, id);
    if (channel.is_general)
      throw conflict('general_channel', message('messages.generalKeepsName'));
    checkVersion(channel, version);
    const changes = { name, version: version + 1 };
    await scope.db
      .update(channels)
      .set(changes)
      .where(eq(channels.id, id))
      .catch(refuseTakenName);
    await auditEdit(scope, 'channel.rename', channel, { name });
    announce(scope, 'channels');
    return { ...channel, ...changes };
  }

  /** Only ever moves forward, as a person's other device may be behind. */
  async markRead(scope: MemberScope, id: string, upTo: number): Promise<void> {
    const { db, centreId, userId } = scope;
    const seq = Math.min(upTo, await this.messages.lastSeq(scope, id));
    const { centre_id, user_id, channel_id } = channelReads;
    await db
      .insert(channelReads)
      .values({ centre_id: centreId, user_id: userId, channel_id: id, seq })
      .onConflictDoUpdate({
        target: [centre_id, user_id, channel_id],
        set: { seq: sql`greatest(${channelReads.seq}, excluded.seq)` },
      });
    announceTo(scope, [userId], 'channels');
  }

  private async get(scope: MemberScope, id: string): Promise<Channel> {
    const all = await this.list(scope);
    return found(all.filter(channel => channel.id === id));
  }
}
