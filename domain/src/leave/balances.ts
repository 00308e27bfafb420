import type { Permission } from '../access/index.ts';
import type { StateCode } from '../centres/index.ts';
import { yearsBetween, type Day } from '../time/index.ts';
import { yearOf } from './calendar.ts';
import type { DayCount } from './day-count.ts';
import type { EntitledType } from './leave-types.ts';

export const SERVICE_BANDS = ['under_2', 'under_5', 'from_5'] as const;
export type ServiceBand = (typeof SERVICE_BANDS)[number];

/** Days a year. Annual and sick leave grow with the years of service. */
export interface Entitlements {
  annual: Record<ServiceBand, number>;
  sick: Record<ServiceBand, number>;
  hospitalisation: number;
  maternity: number;
  paternity: number;
}

export const EMPLOYMENT_ACT: Entitlements = {
  annual: { under_2: 8, under_5: 12, from_5: 16 },
  sick: { under_2: 14, under_5: 18, from_5: 22 },
  hospitalisation: 60,
  maternity: 98,
  paternity: 7,
};

export interface LeavePolicy {
  state: StateCode;
  /** 1 for Monday to 7 for Sunday. */
  working_week: number[];
  entitlements: Entitlements;
  version: number;
}

export interface Balance {
  type: EntitledType;
  year: number;
  /** By service, with the adjustment included. */
  entitled: number;
  /** Days that an admin added or took away for this person and year. */
  adjustment: number;
  taken: number;
  pending: number;
}

/** One person's balances for one year. */
export interface LeaveAccount {
  user_id: string;
  full_name: string;
  joined_on: Day;
  year: number;
  balances: Balance[];
  adjustment_reason: string;
  /** Of the adjustments. */
  version: number;
}

/** What some leave would take, and each year's balance once it has been asked for. */
export interface LeavePreview extends DayCount {
  balances: Balance[];
}

/** Service is measured today or, for another year, on its day nearest to today. */
export function serviceBand(
  joinedOn: Day,
  year: number,
  today: Day,
): ServiceBand {
  const nearestDay = year < yearOf(today) ? `${year}-12-31` : `${year}-01-01`;
  const years = yearsBetween(
    joinedOn,
    year === yearOf(today) ? today : nearestDay,
  );
  if (years < 2) return 'under_2';
  return years < 5 ? 'under_5' : 'from_5';
}

export function entitlementOf(
  entitlements: Entitlements,
  type: EntitledType,
  band: ServiceBand,
): number {
  const days = entitlements[type];
  return typeof days === 'number' ? days : days[band];
}

/** Negative when the person has gone over, which never blocks a request. */
export function daysLeft({ entitled, taken, pending }: Balance): number {
  return entitled - taken - pending;
}

export function withDaysPending(balance: Balance, countedDays: Day[]): Balance {
  const inYear = countedDays.filter(day => yearOf(day) === balance.year);
  return { ...balance, pending: balance.pending + inYear.length };
}

/** An admin cannot give themselves more days. */
export function permissionToAdjust(isOwnBalance: boolean): Permission {
  return isOwnBalance ? 'staff.manageSenior' : 'leave.manage';
}
