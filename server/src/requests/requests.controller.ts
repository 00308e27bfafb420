import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import type { Page } from '@santun/domain/core';
import type { FileLink } from '@santun/domain/files';
import {
  decisionSchema,
  newAbsenceSchema,
  newRequestSchema,
  requestQuerySchema,
  withdrawalSchema,
  type Decision,
  type NewAbsence,
  type NewRequest,
  type RequestDetail,
  type RequestQuery,
  type StaffRequest,
  type Withdrawal,
} from '@santun/domain/requests';
import { Allow, Scope } from '../access/policy.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { PathId } from '../platform/http/input.ts';
import { DecisionsService } from './decisions.service.ts';
import { RequestsService } from './requests.service.ts';
import { SubmissionsService } from './submissions.service.ts';

@Controller('requests')
export class RequestsController {
  constructor(
    private readonly decisions: DecisionsService,
    private readonly requests: RequestsService,
    private readonly submissions: SubmissionsService,
  ) {}

  @Get()
  @Allow('own.work')
  list(
    @Scope() scope: MemberScope,
    @Query({ schema: requestQuerySchema }) query: RequestQuery,
  ): Promise<Page<StaffRequest>> {
    return this.requests.list(scope, query);
  }

  @Post()
  @Allow('own.work')
  submit(
    @Scope() scope: MemberScope,
    @Body({ schema: newRequestSchema }) body: NewRequest,
  ): Promise<StaffRequest> {
    return this.submissions.submit(scope, body);
  }

  @Post('absences')
  @Allow('leave.manage')
  recordAbsence(
    @Scope() scope: MemberScope,
    @Body({ schema: newAbsenceSchema }) body: NewAbsence,
  ): Promise<StaffRequest> {
    return this.submissions.recordAbsence(scope, body);
  }

  @Get(':id')
  @Allow('own.work')
  detail(
    @Scope() scope: MemberScope,
    @PathId() id: string,
  ): Promise<RequestDetail> {
    return this.requests.detail(scope, id);
  }

  @Get(':id/attachment')
  @Allow('own.work')
  attachment(
    @Scope() scope: MemberScope,
    @PathId() id: string,
  ): Promise<FileLink> {
    return this.requests.attachment(scope, id);
  }

  @Post(':id/approve')
  @HttpCode(200)
  @Allow('requests.decide')
  approve(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: decisionSchema }) body: Decision,
  ): Promise<StaffRequest> {
    return this.decisions.decide(scope, id, 'approved', body);
  }

  @Post(':id/reject')
  @HttpCode(200)
  @Allow('requests.decide')
  reject(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: decisionSchema }) body: Decision,
  ): Promise<StaffRequest> {
    return this.decisions.decide(scope, id, 'rejected', body);
  }

  @Post(':id/cancel')
  @HttpCode(200)
  @Allow('own.work')
  cancel(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: decisionSchema }) body: Decision,
  ): Promise<StaffRequest> {
    return this.decisions.cancel(scope, id, body);
  }

  @Post(':id/withdraw')
  @HttpCode(200)
  @Allow('leave.manage')
  withdraw(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: withdrawalSchema }) body: Withdrawal,
  ): Promise<StaffRequest> {
    return this.decisions.withdraw(scope, id, body);
  }
}
