import { groupBy } from 'es-toolkit';
import type { Role } from '../access/index.ts';
import type { LeaveType } from '../leave/index.ts';
import type { StaffMember } from '../staff/index.ts';
import {
  addDays,
  addMinutes,
  eachDay,
  mondayOf,
  type Day,
} from '../time/index.ts';
import {
  CARE_SHIFT_KINDS,
  spanOf,
  timesOf,
  totalMinutes,
  type Shift,
  type ShiftKind,
  type ShiftPresets,
} from './shift.ts';

/** The Employment Act's limit, before overtime. */
export const WEEKLY_HOURS_LIMIT = 45;

export interface RosterLeave {
  user_id: string;
  status: 'pending' | 'approved';
  from: Day;
  to: Day;
  /** Only for the person and those who manage leave. */
  type?: LeaveType;
}

/** One person's week, added up over every centre at which they work. */
export interface Workload {
  user_id: string;
  minutes: number;
  days: number;
}

export interface RosterHoliday {
  day: Day;
  name: string;
}

export interface RosterWeek {
  monday: Day;
  presets: ShiftPresets;
  shifts: Shift[];
  leave: RosterLeave[];
  holidays: RosterHoliday[];
  /** Only for those who plan the roster. */
  workloads?: Workload[];
}

/** The Monday and the Sunday around a day. */
export function weekAround(day: Day): [Day, Day] {
  const monday = mondayOf(day);
  return [monday, addDays(monday, 6)];
}

export function daysOfWeek(day: Day): Day[] {
  return eachDay(...weekAround(day));
}

type PersonDay = Pick<Shift, 'user_id' | 'day'>;

export function shiftsOn(
  shifts: readonly Shift[],
  { user_id, day }: PersonDay,
): Shift[] {
  return shifts.filter(shift => shift.user_id === user_id && shift.day === day);
}

export function leaveOn(
  leave: readonly RosterLeave[],
  { user_id, day }: PersonDay,
): RosterLeave | undefined {
  return leave.find(
    held => held.user_id === user_id && held.from <= day && day <= held.to,
  );
}

export function isOnLeave(
  leave: readonly RosterLeave[],
  personDay: PersonDay,
): boolean {
  return leaveOn(leave, personDay)?.status === 'approved';
}

const ROW_ORDER: Role[] = ['nurse', 'caregiver', 'admin', 'management'];

/** The grid's rows: current staff, and former staff who still hold a shift, by name or ward. */
export function peopleOf(
  { shifts }: RosterWeek,
  staff: readonly StaffMember[],
  search: string = '',
): StaffMember[] {
  const sought = search.trim().toLowerCase();
  const shiftsOf = groupBy(shifts, ({ user_id }) => user_id);
  const listed = staff.filter(({ user_id, full_name, active }) => {
    const wards = (shiftsOf[user_id] ?? []).map(({ ward }) => ward);
    return (
      (active || wards.length > 0) &&
      [full_name, ...wards].some(text => text.toLowerCase().includes(sought))
    );
  });
  return ROW_ORDER.flatMap(role =>
    listed.filter(member => member.role === role),
  );
}

type WorkloadWarning = 'overHours' | 'noRestDay';

export function warningsFor({ minutes, days }: Workload): WorkloadWarning[] {
  const warnings: WorkloadWarning[] = [];
  if (minutes > WEEKLY_HOURS_LIMIT * 60) warnings.push('overHours');
  if (days === 7) warnings.push('noRestDay');
  return warnings;
}

interface Cover {
  kind: ShiftKind;
  people: number;
  nurses: number;
}

/**
 * Who covers each of a day's care shifts. A long shift also covers any other
 * whose middle it reaches, so that a home on two 12-hour shifts shows no gap.
 */
export function coverOn(
  day: Day,
  { presets, shifts, leave }: RosterWeek,
  staff: readonly StaffMember[],
  timezone: string,
): Cover[] {
  const worked = shifts.filter(
    shift =>
      shift.day === day && shift.kind !== 'office' && !isOnLeave(leave, shift),
  );
  return CARE_SHIFT_KINDS.map(kind => {
    const span = spanOf(day, presets[kind], timezone);
    const middle = addMinutes(span.start, totalMinutes([span]) / 2);
    const covering = worked.filter(
      shift =>
        shift.kind === kind || (shift.start <= middle && middle < shift.end),
    );
    const ids = new Set(covering.map(({ user_id }) => user_id));
    const people = staff.filter(
      ({ user_id, active }) => active && ids.has(user_id),
    );
    return {
      kind,
      people: people.length,
      nurses: people.filter(({ role }) => role === 'nurse').length,
    };
  });
}

export type PlannedShift = Omit<
  Shift,
  'id' | 'centre_id' | 'published' | 'version'
>;

/** Last week's shifts a week on, for current staff, on days that they still have free. */
export function repeatWeek(
  lastWeek: readonly Shift[],
  { shifts, leave }: Pick<RosterWeek, 'shifts' | 'leave'>,
  staff: readonly StaffMember[],
  timezone: string,
): PlannedShift[] {
  return lastWeek.flatMap(shift => {
    const { user_id, kind, ward } = shift;
    const day = addDays(shift.day, 7);
    const isFree =
      staff.some(member => member.user_id === user_id && member.active) &&
      !isOnLeave(leave, { user_id, day }) &&
      shiftsOn(shifts, { user_id, day }).length === 0;
    const span = spanOf(day, timesOf(shift, timezone), timezone);
    return isFree ? [{ user_id, kind, ward, day, ...span }] : [];
  });
}

export interface CopyOutcome {
  copied: number;
  skipped: number;
}

/** How many of a week's drafts were published or discarded. */
export interface DraftsOutcome {
  shifts: number;
}
