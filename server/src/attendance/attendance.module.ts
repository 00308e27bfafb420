import { Module } from '@nestjs/common';
import { StaffModule } from '../staff/staff.module.ts';
import { AttendanceController } from './attendance.controller.ts';
import { AttendanceService } from './attendance.service.ts';
import { ClockingService } from './clocking.service.ts';
import { CorrectionsService } from './corrections.service.ts';
import { HistoryService } from './history.service.ts';

@Module({
  imports: [StaffModule],
  controllers: [AttendanceController],
  providers: [
    AttendanceService,
    ClockingService,
    CorrectionsService,
    HistoryService,
  ],
  exports: [AttendanceService],
})
export class AttendanceModule {}
