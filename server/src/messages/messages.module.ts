import { Module } from '@nestjs/common';
import { ChannelsController } from './channels.controller.ts';
import { ChannelsService } from './channels.service.ts';
import { MessagesGateway } from './messages.gateway.ts';
import { MessagesService } from './messages.service.ts';

@Module({
  controllers: [ChannelsController],
  providers: [ChannelsService, MessagesGateway, MessagesService],
  exports: [ChannelsService],
})
export class MessagesModule {}
