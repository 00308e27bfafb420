import { Controller, Get } from '@nestjs/common';
import type { Page } from '@santun/domain/core';
import type { StaffMember } from '@santun/domain/staff';
import { Allow, Scope } from '../access/policy.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { StaffService } from './staff.service.ts';

@Controller('staff')
export class StaffController {
  constructor(private readonly staff: StaffService) {}

  @Get()
  @Allow('roster.read')
  async list(@Scope() scope: MemberScope): Promise<Page<StaffMember>> {
    return { items: await this.staff.list(scope), next: null };
  }
}
