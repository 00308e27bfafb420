import {
  Body,
  Controller,
  Get,
  HttpCode,
  Patch,
  Post,
  Put,
} from '@nestjs/common';
import type { Page } from '@santun/domain/core';
import {
  newStaffSchema,
  staffEditSchema,
  temporaryPasswordSchema,
  type Colleague,
  type NewStaff,
  type StaffAdded,
  type StaffEdit,
  type StaffMember,
  type TemporaryPassword,
} from '@santun/domain/staff';
import { Allow, Scope } from '../access/policy.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { PathId } from '../platform/http/input.ts';
import { EnrolmentService } from './enrolment.service.ts';
import { StaffService } from './staff.service.ts';

@Controller('staff')
export class StaffController {
  constructor(
    private readonly staff: StaffService,
    private readonly enrolment: EnrolmentService,
  ) {}

  @Get()
  @Allow('roster.read')
  async list(@Scope() scope: MemberScope): Promise<Page<StaffMember>> {
    return { items: await this.staff.listFor(scope), next: null };
  }

  @Get('elsewhere')
  @Allow('centres.manage')
  async colleagues(@Scope() scope: MemberScope): Promise<Page<Colleague>> {
    return { items: await this.enrolment.colleagues(scope), next: null };
  }

  @Post()
  @Allow('staff.manage')
  add(
    @Scope() scope: MemberScope,
    @Body({ schema: newStaffSchema }) body: NewStaff,
  ): Promise<StaffAdded> {
    return this.enrolment.add(scope, body);
  }

  @Patch(':id')
  @Allow('staff.manage')
  edit(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: staffEditSchema }) body: StaffEdit,
  ): Promise<StaffMember> {
    return this.staff.edit(scope, id, body);
  }

  @Put(':id/temporary-password')
  @HttpCode(204)
  @Allow('staff.manage')
  renewPassword(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: temporaryPasswordSchema }) body: TemporaryPassword,
  ): Promise<void> {
    return this.enrolment.renewPassword(scope, id, body.temporary_password);
  }
}
