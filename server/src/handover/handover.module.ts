import { Module } from '@nestjs/common';
import { RosterModule } from '../roster/roster.module.ts';
import { HandoverController } from './handover.controller.ts';
import { HandoverService } from './handover.service.ts';

@Module({
  imports: [RosterModule],
  controllers: [HandoverController],
  providers: [HandoverService],
})
export class HandoverModule {}
