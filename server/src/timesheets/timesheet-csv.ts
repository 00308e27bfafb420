import { LEAVE_TYPES } from '@santun/domain/leave';
import {
  message,
  translate,
  type Language,
  type MessageKey,
  type MessageValues,
} from '@santun/domain/text';
import type { TimesheetRow } from '@santun/domain/timesheets';
import type { CsvRows } from '../platform/http/csv.ts';

type Column = [heading: string, cell: (row: TimesheetRow) => string | number];

const hours = (minutes: number): string => (minutes / 60).toFixed(2);

function columnsIn(language: Language): Column[] {
  const say = (key: MessageKey, values?: MessageValues): string =>
    translate(message(key, values), language);
  return [
    [say('attendance.columns.staffNo'), row => row.staff_no],
    [say('attendance.columns.name'), row => row.full_name],
    [say('attendance.columns.rosteredShifts'), row => row.rostered_shifts],
    [
      say('attendance.columns.rosteredHours'),
      row => hours(row.rostered_minutes),
    ],
    [say('attendance.columns.workedDays'), row => row.worked_days],
    [say('attendance.columns.workedHours'), row => hours(row.worked_minutes)],
    [say('attendance.columns.holidayHours'), row => hours(row.holiday_minutes)],
    [say('attendance.columns.lateCount'), row => row.late_count],
    [say('attendance.columns.lateMinutes'), row => row.late_minutes],
    [say('attendance.columns.missedShifts'), row => row.missed_shifts],
    [say('attendance.columns.toFix'), row => row.to_fix],
    ...LEAVE_TYPES.map((type): Column => [
      say('attendance.columns.leave', { type: say(`leave.types.${type}`) }),
      row => row.leave_days[type] ?? 0,
    ]),
    [say('attendance.columns.pendingLeave'), row => row.pending_leave_days],
    [say('attendance.columns.claims'), row => row.claims_myr.toFixed(2)],
  ];
}

export function timesheetCsv(
  rows: TimesheetRow[],
  language: Language,
): CsvRows {
  const columns = columnsIn(language);
  return [
    columns.map(([heading]) => heading),
    ...rows.map(row => columns.map(([, cell]) => cell(row))),
  ];
}
