import { Module } from '@nestjs/common';
import { FilesModule } from '../files/files.module.ts';
import { InventoryModule } from '../inventory/inventory.module.ts';
import { LeaveModule } from '../leave/leave.module.ts';
import { StaffModule } from '../staff/staff.module.ts';
import { DecisionsService } from './decisions.service.ts';
import { RequestNews } from './request-news.ts';
import { RequestsController } from './requests.controller.ts';
import { RequestsService } from './requests.service.ts';
import { SubmissionsService } from './submissions.service.ts';

@Module({
  imports: [FilesModule, InventoryModule, LeaveModule, StaffModule],
  controllers: [RequestsController],
  providers: [
    DecisionsService,
    RequestNews,
    RequestsService,
    SubmissionsService,
  ],
  exports: [RequestsService],
})
export class RequestsModule {}
