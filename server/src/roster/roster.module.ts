import { Module } from '@nestjs/common';
import { LeaveModule } from '../leave/leave.module.ts';
import { StaffModule } from '../staff/staff.module.ts';
import { PresetsService } from './presets.service.ts';
import { RosterAlertsService } from './roster-alerts.service.ts';
import { RosterController } from './roster.controller.ts';
import { RosterService } from './roster.service.ts';
import { ShiftsController } from './shifts.controller.ts';
import { ShiftsService } from './shifts.service.ts';

@Module({
  imports: [LeaveModule, StaffModule],
  controllers: [RosterController, ShiftsController],
  providers: [
    PresetsService,
    RosterAlertsService,
    RosterService,
    ShiftsService,
  ],
  exports: [PresetsService],
})
export class RosterModule {}
