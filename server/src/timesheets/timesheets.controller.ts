import {
  Controller,
  Get,
  Headers,
  Query,
  type StreamableFile,
} from '@nestjs/common';
import { languageOf } from '@santun/domain/text';
import {
  timesheetFileName,
  timesheetQuerySchema,
  type Timesheet,
  type TimesheetQuery,
} from '@santun/domain/timesheets';
import { Allow, Scope } from '../access/policy.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { csvFile } from '../platform/http/csv.ts';
import { TimesheetsService } from './timesheets.service.ts';

@Controller('timesheet')
export class TimesheetsController {
  constructor(private readonly timesheets: TimesheetsService) {}

  @Get()
  @Allow('attendance.manage')
  get(
    @Scope() scope: MemberScope,
    @Query({ schema: timesheetQuerySchema }) { month }: TimesheetQuery,
  ): Promise<Timesheet> {
    return this.timesheets.get(scope, month);
  }

  @Get('csv')
  @Allow('attendance.manage')
  async export(
    @Scope() scope: MemberScope,
    @Query({ schema: timesheetQuerySchema }) { month }: TimesheetQuery,
    @Headers('accept-language') language?: string,
  ): Promise<StreamableFile> {
    const rows = await this.timesheets.export(
      scope,
      month,
      languageOf(language),
    );
    return csvFile(timesheetFileName(month), rows);
  }
}
