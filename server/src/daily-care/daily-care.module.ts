import { Module } from '@nestjs/common';
import { CareEntriesService } from './care-entries.service.ts';
import { DailyCareController } from './daily-care.controller.ts';

@Module({
  controllers: [DailyCareController],
  providers: [CareEntriesService],
})
export class DailyCareModule {}
