import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import {
  pageQuerySchema,
  type Page,
  type PageQuery,
} from '@santun/domain/core';
import {
  newPayslipSchema,
  payslipAssignmentSchema,
  payslipMonthQuerySchema,
  publicationSchema,
  type NewPayslip,
  type OpenedPayslip,
  type Payslip,
  type PayslipAssignment,
  type PayslipMonthQuery,
  type Publication,
} from '@santun/domain/payslips';
import { Allow, Scope } from '../access/policy.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { PathId } from '../platform/http/input.ts';
import { PayslipsService } from './payslips.service.ts';
import { PublishingService } from './publishing.service.ts';

@Controller('payslips')
export class PayslipsController {
  constructor(
    private readonly payslips: PayslipsService,
    private readonly publishing: PublishingService,
  ) {}

  @Get()
  @Allow('own.work')
  own(
    @Scope() scope: MemberScope,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Payslip>> {
    return this.payslips.own(scope, query);
  }

  @Get('all')
  @Allow('payslips.manage')
  ofMonth(
    @Scope() scope: MemberScope,
    @Query({ schema: payslipMonthQuerySchema }) query: PayslipMonthQuery,
  ): Promise<Page<Payslip>> {
    return this.payslips.ofMonth(scope, query);
  }

  @Get(':id/file')
  @Allow('own.work')
  open(
    @Scope() scope: MemberScope,
    @PathId() id: string,
  ): Promise<OpenedPayslip> {
    return this.payslips.open(scope, id);
  }

  @Post()
  @Allow('payslips.manage')
  add(
    @Scope() scope: MemberScope,
    @Body({ schema: newPayslipSchema }) body: NewPayslip,
  ): Promise<Payslip> {
    return this.publishing.add(scope, body);
  }

  @Patch(':id')
  @Allow('payslips.manage')
  assign(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: payslipAssignmentSchema }) body: PayslipAssignment,
  ): Promise<Payslip> {
    return this.publishing.assign(scope, id, body);
  }

  @Post('publish')
  @HttpCode(204)
  @Allow('payslips.manage')
  publish(
    @Scope() scope: MemberScope,
    @Body({ schema: publicationSchema }) body: Publication,
  ): Promise<void> {
    return this.publishing.publish(scope, body);
  }

  @Delete(':id')
  @HttpCode(204)
  @Allow('payslips.manage')
  withdraw(@Scope() scope: MemberScope, @PathId() id: string): Promise<void> {
    return this.publishing.withdraw(scope, id);
  }
}
