import {
  Body,
  Controller,
  Get,
  HttpCode,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import {
  attendanceEditSchema,
  clockingSchema,
  clockInSchema,
  historyQuerySchema,
  newAttendanceSchema,
  personMonthSchema,
  type AttendanceEdit,
  type AttendanceOverview,
  type AttendanceRecord,
  type ClockingInput,
  type ClockInInput,
  type HistoryQuery,
  type HistoryRecord,
  type NewAttendance,
  type PersonMonth,
} from '@santun/domain/attendance';
import type { Page } from '@santun/domain/core';
import type { Shift } from '@santun/domain/roster';
import { Allow, Scope } from '../access/policy.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { PathId } from '../platform/http/input.ts';
import { AttendanceService } from './attendance.service.ts';
import { ClockingService } from './clocking.service.ts';
import { CorrectionsService } from './corrections.service.ts';
import { HistoryService } from './history.service.ts';

@Controller('attendance')
export class AttendanceController {
  constructor(
    private readonly attendance: AttendanceService,
    private readonly history: HistoryService,
    private readonly clocking: ClockingService,
    private readonly corrections: CorrectionsService,
  ) {}

  @Post('clock-in')
  @Allow('own.work', { queued: true })
  clockIn(
    @Scope() scope: MemberScope,
    @Body({ schema: clockInSchema }) body: ClockInInput,
  ): Promise<AttendanceRecord> {
    return this.clocking.clockIn(scope, body);
  }

  @Post('clock-out')
  @HttpCode(200)
  @Allow('own.work', { queued: true })
  clockOut(
    @Scope() scope: MemberScope,
    @Body({ schema: clockingSchema }) body: ClockingInput,
  ): Promise<AttendanceRecord> {
    return this.clocking.clockOut(scope, body);
  }

  @Get()
  @Allow('own.work')
  records(
    @Scope() scope: MemberScope,
    @Query({ schema: historyQuerySchema }) query: HistoryQuery,
  ): Promise<Page<HistoryRecord>> {
    return this.history.records(scope, query);
  }

  @Get('missed')
  @Allow('own.work')
  missed(
    @Scope() scope: MemberScope,
    @Query({ schema: personMonthSchema }) query: PersonMonth,
  ): Promise<Page<Shift>> {
    return this.history.missed(scope, query);
  }

  @Get('overview')
  @Allow('attendance.manage')
  overview(@Scope() scope: MemberScope): Promise<AttendanceOverview> {
    return this.attendance.overview(scope);
  }

  @Post()
  @Allow('attendance.manage')
  add(
    @Scope() scope: MemberScope,
    @Body({ schema: newAttendanceSchema }) body: NewAttendance,
  ): Promise<AttendanceRecord> {
    return this.corrections.add(scope, body);
  }

  @Patch(':id')
  @Allow('attendance.manage')
  correct(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: attendanceEditSchema }) body: AttendanceEdit,
  ): Promise<AttendanceRecord> {
    return this.corrections.correct(scope, id, body);
  }
}
