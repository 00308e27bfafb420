import { groupBy, partition, sum, sumBy } from 'es-toolkit';
import type { InferType } from 'yup';
import {
  lateArrivals,
  missedShifts,
  needsFixing,
  workedDays,
  workedMinutes,
  type Clocked,
  type Rostered,
} from '../attendance/index.ts';
import { day, record } from '../core/index.ts';
import type { LeaveType } from '../leave/index.ts';
import {
  totalMinutes,
  type RosterHoliday,
  type RosterLeave,
} from '../roster/index.ts';
import type { StaffMember } from '../staff/index.ts';
import { monthEnd, type Day, type Instant } from '../time/index.ts';

/** Any day of the month names it. */
export const timesheetQuerySchema = record({ month: day().required() });
export type TimesheetQuery = InferType<typeof timesheetQuerySchema>;

export interface TimesheetRow extends Pick<
  StaffMember,
  'user_id' | 'full_name' | 'staff_no'
> {
  rostered_shifts: number;
  rostered_minutes: number;
  worked_days: number;
  worked_minutes: number;
  holiday_minutes: number;
  late_count: number;
  late_minutes: number;
  missed_shifts: number;
  /** Records left out of the hours until someone fixes them. */
  to_fix: number;
  leave_days: Partial<Record<LeaveType, number>>;
  pending_leave_days: number;
  claims_myr: number;
}

export interface Timesheet {
  month: Day;
  rows: TimesheetRow[];
}

interface MonthOfWork {
  /** Its first day. */
  month: Day;
  staff: StaffMember[];
  /** The published ones. */
  shifts: Rostered[];
  /** With those of the day before and the day after. */
  records: Clocked[];
  /** Taken at this centre. */
  leave: (Required<RosterLeave> & { counted_days: Day[] })[];
  /** Leave at any centre, which excuses a shift here. */
  away: RosterLeave[];
  holidays: RosterHoliday[];
  claims: Map<string, number>;
}

/** The work is this one person's. */
function rowFor(
  { user_id, full_name, staff_no }: StaffMember,
  work: MonthOfWork,
  now: Instant,
): TimesheetRow {
  const { shifts, records } = work;
  const [leave, pending] = partition(
    work.leave,
    ({ status }) => status === 'approved',
  );
  const lastDay = monthEnd(work.month);
  const inMonth = records.filter(
    ({ day }) => work.month <= day && day <= lastDay,
  );
  const late = [...lateArrivals(shifts, records).values()];
  const leave_days: TimesheetRow['leave_days'] = {};
  for (const { type, counted_days } of leave)
    leave_days[type] = (leave_days[type] ?? 0) + counted_days.length;

  return {
    user_id,
    full_name,
    staff_no,
    rostered_shifts: shifts.length,
    rostered_minutes: totalMinutes(shifts),
    worked_days: workedDays(inMonth),
    worked_minutes: workedMinutes(inMonth),
    holiday_minutes: workedMinutes(
      inMonth.filter(({ day }) =>
        work.holidays.some(holiday => holiday.day === day),
      ),
    ),
    late_count: late.length,
    late_minutes: sum(late),
    missed_shifts: missedShifts(shifts, records, work.away, now).length,
    to_fix: inMonth.filter(record => needsFixing(record, now)).length,
    leave_days,
    pending_leave_days: sumBy(pending, held => held.counted_days.length),
    claims_myr: work.claims.get(user_id) ?? 0,
  };
}

export function totalLeaveDays({ leave_days }: TimesheetRow): number {
  return sum(Object.values(leave_days));
}

const hasEntries = (row: TimesheetRow): boolean =>
  [
    row.rostered_shifts,
    row.worked_days,
    row.to_fix,
    row.pending_leave_days,
    row.claims_myr,
    totalLeaveDays(row),
  ].some(Boolean);

/** A row for everyone on the staff that month, and for anyone else with something to be paid for. */
export function timesheetOf(work: MonthOfWork, now: Instant): Timesheet {
  const shifts = groupBy(work.shifts, ({ user_id }) => user_id);
  const records = groupBy(work.records, ({ user_id }) => user_id);
  const leave = groupBy(work.leave, ({ user_id }) => user_id);
  const rows = work.staff.flatMap(member => {
    const own = {
      shifts: shifts[member.user_id] ?? [],
      records: records[member.user_id] ?? [],
      leave: leave[member.user_id] ?? [],
    };
    const row = rowFor(member, { ...work, ...own }, now);
    const wasOnStaff =
      member.active && member.joined_on <= monthEnd(work.month);
    return wasOnStaff || hasEntries(row) ? [row] : [];
  });
  return { month: work.month, rows };
}

export function timesheetFileName(month: Day): string {
  return `timesheet-${month.slice(0, 7)}.csv`;
}
