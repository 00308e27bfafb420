import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import {
  acknowledgementSchema,
  handoverKeySchema,
  newRemarksSchema,
  type Handover,
  type HandoverKey,
  type LatestHandovers,
  type NewAcknowledgement,
  type NewRemarks,
  type Signature,
} from '@santun/domain/handover';
import { Allow, Scope } from '../access/policy.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { HandoverService } from './handover.service.ts';

@Controller('handover')
export class HandoverController {
  constructor(private readonly handover: HandoverService) {}

  @Get()
  @Allow('residents.read')
  read(
    @Scope() scope: MemberScope,
    @Query({ schema: handoverKeySchema }) key: HandoverKey,
  ): Promise<Handover> {
    return this.handover.read(scope, key);
  }

  @Get('latest')
  @Allow('residents.read', { background: true })
  latest(@Scope() scope: MemberScope): Promise<LatestHandovers> {
    return this.handover.latest(scope);
  }

  @Post('remarks')
  @Allow('handover.give', { queued: true })
  give(
    @Scope() scope: MemberScope,
    @Body({ schema: newRemarksSchema }) body: NewRemarks,
  ): Promise<Signature> {
    return this.handover.sign(scope, 'remarks', body);
  }

  @Post('acknowledgements')
  @Allow('residents.read', { queued: true })
  acknowledge(
    @Scope() scope: MemberScope,
    @Body({ schema: acknowledgementSchema }) body: NewAcknowledgement,
  ): Promise<Signature> {
    return this.handover.sign(scope, 'acknowledgement', body);
  }
}
