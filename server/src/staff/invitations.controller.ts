import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Ip,
  Post,
} from '@nestjs/common';
import type { Page } from '@santun/domain/core';
import {
  acceptanceSchema,
  invitationCodeSchema,
  type Acceptance,
  type Invitation,
  type InvitationCode,
  type InvitationPreview,
  type Joined,
} from '@santun/domain/staff';
import { Allow, Public, Scope } from '../access/policy.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { PathId } from '../platform/http/input.ts';
import { InvitationsService } from './invitations.service.ts';
import { JoiningService } from './joining.service.ts';

@Controller('invitations')
export class InvitationsController {
  constructor(
    private readonly invitations: InvitationsService,
    private readonly joining: JoiningService,
  ) {}

  @Get()
  @Allow('staff.manage')
  async list(@Scope() scope: MemberScope): Promise<Page<Invitation>> {
    return { items: await this.invitations.list(scope), next: null };
  }

  @Post(':id/resend')
  @HttpCode(204)
  @Allow('staff.manage')
  resend(@Scope() scope: MemberScope, @PathId() id: string): Promise<void> {
    return this.invitations.resend(scope, id);
  }

  @Delete(':id')
  @HttpCode(204)
  @Allow('staff.manage')
  withdraw(@Scope() scope: MemberScope, @PathId() id: string): Promise<void> {
    return this.invitations.withdraw(scope, id);
  }

  @Post('preview')
  @HttpCode(200)
  @Public()
  preview(
    @Body({ schema: invitationCodeSchema }) body: InvitationCode,
    @Ip() network: string,
  ): Promise<InvitationPreview> {
    return this.joining.preview(body.code, network);
  }

  @Post('accept')
  @HttpCode(200)
  @Public()
  accept(
    @Body({ schema: acceptanceSchema }) body: Acceptance,
    @Ip() network: string,
  ): Promise<Joined> {
    return this.joining.accept(body, network);
  }
}
