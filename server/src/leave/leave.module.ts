import { Module } from '@nestjs/common';
import { BalancesService } from './balances.service.ts';
import { CalendarService } from './calendar.service.ts';
import { LeaveController } from './leave.controller.ts';

@Module({
  controllers: [LeaveController],
  providers: [BalancesService, CalendarService],
  exports: [BalancesService, CalendarService],
})
export class LeaveModule {}
