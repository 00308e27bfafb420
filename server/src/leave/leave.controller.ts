import { Body, Controller, Get, Patch, Put, Query } from '@nestjs/common';
import type { Page } from '@santun/domain/core';
import {
  adjustmentSchema,
  holidayListSchema,
  permissionToAdjust,
  policyEditSchema,
  previewQuerySchema,
  yearQuerySchema,
  type Adjustment,
  type HolidayList,
  type HolidayListEdit,
  type LeaveAccount,
  type LeavePolicy,
  type LeavePreview,
  type PolicyEdit,
  type PreviewQuery,
  type YearQuery,
} from '@santun/domain/leave';
import { Allow, Scope } from '../access/policy.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { PathId } from '../platform/http/input.ts';
import { demand } from '../platform/http/problem.ts';
import { BalancesService } from './balances.service.ts';
import { CalendarService } from './calendar.service.ts';

@Controller('leave')
export class LeaveController {
  constructor(
    private readonly balances: BalancesService,
    private readonly calendar: CalendarService,
  ) {}

  @Get('preview')
  @Allow('own.work')
  preview(
    @Scope() scope: MemberScope,
    @Query({ schema: previewQuerySchema })
    { user_id = scope.userId, ...span }: PreviewQuery,
  ): Promise<LeavePreview> {
    if (user_id !== scope.userId) demand(scope, 'leave.manage');
    return this.balances.preview(scope, user_id, span);
  }

  @Get('balances')
  @Allow('leave.manage')
  async accounts(
    @Scope() scope: MemberScope,
    @Query({ schema: yearQuerySchema }) { year }: YearQuery,
  ): Promise<Page<LeaveAccount>> {
    return { items: await this.balances.accounts(scope, year), next: null };
  }

  @Get('balances/:id')
  @Allow('own.work')
  account(
    @Scope() scope: MemberScope,
    @PathId() userId: string,
    @Query({ schema: yearQuerySchema }) { year }: YearQuery,
  ): Promise<LeaveAccount> {
    if (userId !== scope.userId) demand(scope, 'leave.manage');
    return this.balances.account(scope, year, userId);
  }

  @Put('balances/:id')
  @Allow('leave.manage')
  adjust(
    @Scope() scope: MemberScope,
    @PathId() userId: string,
    @Body({ schema: adjustmentSchema }) body: Adjustment,
  ): Promise<LeaveAccount> {
    demand(scope, permissionToAdjust(userId === scope.userId));
    return this.balances.adjust(scope, userId, body);
  }

  @Get('policy')
  @Allow('own.work')
  policy(@Scope() scope: MemberScope): Promise<LeavePolicy> {
    return this.calendar.policy(scope);
  }

  @Patch('policy')
  @Allow('leave.manage')
  editPolicy(
    @Scope() scope: MemberScope,
    @Body({ schema: policyEditSchema }) body: PolicyEdit,
  ): Promise<LeavePolicy> {
    return this.calendar.editPolicy(scope, body);
  }

  @Get('holidays')
  @Allow('own.work')
  holidays(
    @Scope() scope: MemberScope,
    @Query({ schema: yearQuerySchema }) { year }: YearQuery,
  ): Promise<HolidayList> {
    return this.calendar.holidays(scope, year);
  }

  @Put('holidays')
  @Allow('leave.manage')
  saveHolidays(
    @Scope() scope: MemberScope,
    @Body({ schema: holidayListSchema }) body: HolidayListEdit,
  ): Promise<HolidayList> {
    return this.calendar.saveHolidays(scope, body);
  }
}
