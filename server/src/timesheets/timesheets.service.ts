import { Injectable } from '@nestjs/common';
import { CLOCKED_FIELDS, ROSTERED_FIELDS } from '@santun/domain/attendance';
import type { Language } from '@santun/domain/text';
import { monthEnd, monthStart, type Day } from '@santun/domain/time';
import { timesheetOf, type Timesheet } from '@santun/domain/timesheets';
import { and, between } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { attendance } from '../attendance/attendance.tables.ts';
import { isAround } from '../attendance/records.ts';
import { audit } from '../audit/audit.ts';
import { CalendarService } from '../leave/calendar.service.ts';
import { awayBetween, leaveBetween } from '../leave/leave-between.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import type { CsvRows } from '../platform/http/csv.ts';
import { approvedClaimTotals } from '../requests/claim-totals.ts';
import { shifts as roster } from '../roster/roster.tables.ts';
import { isPublished } from '../roster/shift-queries.ts';
import { StaffService } from '../staff/staff.service.ts';
import { timesheetCsv } from './timesheet-csv.ts';

@Injectable()
export class TimesheetsService {
  constructor(
    private readonly staff: StaffService,
    private readonly calendar: CalendarService,
  ) {}

  async get(scope: CentreScope, day: Day): Promise<Timesheet> {
    const month = monthStart(day);
    const days: [Day, Day] = [month, monthEnd(month)];
    const [staff, shifts, records, leave, away, claims, holidays] =
      await Promise.all([
        this.staff.list(scope),
        scope.db
          .select(pick(roster, ROSTERED_FIELDS))
          .from(roster)
          .where(and(between(roster.day, ...days), isPublished)),
        scope.db
          .select(pick(attendance, CLOCKED_FIELDS))
          .from(attendance)
          .where(isAround(days)),
        leaveBetween(scope, ...days),
        awayBetween(scope, ...days),
        approvedClaimTotals(scope, month),
        this.calendar.holidaysBetween(scope, days),
      ]);
    return timesheetOf(
      { month, staff, shifts, records, leave, away, claims, holidays },
      scope.now,
    );
  }

  async export(
    scope: CentreScope,
    day: Day,
    language: Language,
  ): Promise<CsvRows> {
    const { month, rows } = await this.get(scope, day);
    await audit(scope, {
      action: 'timesheet.export',
      subjectId: scope.centreId,
      detail: { month, people: rows.length },
    });
    return timesheetCsv(rows, language);
  }
}
