import {
  Body,
  Controller,
  Get,
  HttpCode,
  Patch,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import type { Page } from '@santun/domain/core';
import {
  channelEditSchema,
  newChannelSchema,
  readMarkSchema,
  threadQuerySchema,
  type Channel,
  type ChannelEdit,
  type ChatMessage,
  type NewChannel,
  type ReadMark,
  type ThreadQuery,
} from '@santun/domain/messages';
import { Allow, Scope } from '../access/policy.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { PathId } from '../platform/http/input.ts';
import { ChannelsService } from './channels.service.ts';
import { MessagesService } from './messages.service.ts';

@Controller('channels')
export class ChannelsController {
  constructor(
    private readonly channels: ChannelsService,
    private readonly messages: MessagesService,
  ) {}

  @Get()
  @Allow('messages.use')
  async list(@Scope() scope: MemberScope): Promise<Page<Channel>> {
    return { items: await this.channels.list(scope), next: null };
  }

  @Post()
  @Allow('channels.manage')
  create(
    @Scope() scope: MemberScope,
    @Body({ schema: newChannelSchema }) body: NewChannel,
  ): Promise<Channel> {
    return this.channels.create(scope, body);
  }

  @Patch(':id')
  @Allow('channels.manage')
  rename(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: channelEditSchema }) body: ChannelEdit,
  ): Promise<Channel> {
    return this.channels.rename(scope, id, body);
  }

  @Get(':id/messages')
  @Allow('messages.use')
  listMessages(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Query({ schema: threadQuerySchema }) query: ThreadQuery,
  ): Promise<Page<ChatMessage>> {
    return this.messages.list(scope, id, query);
  }

  @Put(':id/read')
  @HttpCode(204)
  @Allow('messages.use')
  markRead(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: readMarkSchema }) { seq }: ReadMark,
  ): Promise<void> {
    return this.channels.markRead(scope, id, seq);
  }
}
