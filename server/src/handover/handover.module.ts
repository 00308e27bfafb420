import { Module } from '@nestjs/common';
import { RosterModule } from '../roster/roster.module.ts';
import { HandoverController } from './handover.controller.ts';
import { HandoverService } from './handover.service.ts';
import { SharedBuilds } from './shared-builds.ts';

@Module({
  imports: [RosterModule],
  controllers: [HandoverController],
  providers: [HandoverService, SharedBuilds],
})
export class HandoverModule {}
