import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.ts';
import { EnrolmentService } from './enrolment.service.ts';
import { InvitationsController } from './invitations.controller.ts';
import { InvitationsService } from './invitations.service.ts';
import { JoiningService } from './joining.service.ts';
import { StaffController } from './staff.controller.ts';
import { StaffService } from './staff.service.ts';

@Module({
  imports: [AccountsModule],
  controllers: [InvitationsController, StaffController],
  providers: [
    EnrolmentService,
    InvitationsService,
    JoiningService,
    StaffService,
  ],
  exports: [StaffService],
})
export class StaffModule {}
