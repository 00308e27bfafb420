import { Module } from '@nestjs/common';
import { LeaveModule } from '../leave/leave.module.ts';
import { StaffModule } from '../staff/staff.module.ts';
import { TimesheetsController } from './timesheets.controller.ts';
import { TimesheetsService } from './timesheets.service.ts';

@Module({
  imports: [LeaveModule, StaffModule],
  controllers: [TimesheetsController],
  providers: [TimesheetsService],
})
export class TimesheetsModule {}
