import {
  Controller,
  Get,
  Headers,
  Query,
  StreamableFile,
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
    const csv = await this.timesheets.export(
      scope,
      month,
      languageOf(language),
    );
    return new StreamableFile(Buffer.from(csv), {
      type: 'text/csv; charset=utf-8',
      disposition: `attachment; filename="${timesheetFileName(month)}"`,
    });
  }
}
