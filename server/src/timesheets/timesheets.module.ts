import { Module } from '@nestjs/common';
import { CalendarService } from '../leave/calendar.service.ts';
import { StaffModule } from '../staff/staff.module.ts';
import { TimesheetsController } from './timesheets.controller.ts';
import { TimesheetsService } from './timesheets.service.ts';

@Module({
  imports: [StaffModule],
  controllers: [TimesheetsController],
  providers: [CalendarService, TimesheetsService],
})
export class TimesheetsModule {}
