import { Module } from '@nestjs/common';
import { AttendanceController } from './attendance.controller.ts';
import { AttendanceService } from './attendance.service.ts';
import { ClockingService } from './clocking.service.ts';
import { CorrectionsService } from './corrections.service.ts';

@Module({
  controllers: [AttendanceController],
  providers: [AttendanceService, ClockingService, CorrectionsService],
  exports: [AttendanceService],
})
export class AttendanceModule {}
