import type { Permission } from '../access/index.ts';
import type { StateCode } from '../centres/index.ts';
import { yearsBetween, type Day } from '../time/index.ts';
import { yearOf } from './calendar.ts';
import type { DayCount } from './day-count.ts';
import {
  ENTITLED_TYPES,
  growsWithService,
  type EntitledType,
  type FixedType,
  type ServiceType,
} from './leave-types.ts';
import type { Adjustment, PersonalEntitlement } from './schemas.ts';
import type { TimeAway } from './time-away.ts';

export const SERVICE_BANDS = ['under_2', 'under_5', 'from_5'] as const;
type ServiceBand = (typeof SERVICE_BANDS)[number];

/** Days a year. */
export type Entitlements = Record<ServiceType, Record<ServiceBand, number>> &
  Record<FixedType, number>;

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
  /** Leave that the person already holds on these days. */
  overlap: TimeAway | null;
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

export function isBelowTheAct(entitlements: Entitlements): boolean {
  return ENTITLED_TYPES.some(type =>
    SERVICE_BANDS.some(
      band =>
        entitlementOf(entitlements, type, band) <
        entitlementOf(EMPLOYMENT_ACT, type, band),
    ),
  );
}

/** The adjustment that gives a person these totals. */
export function adjustmentFor(
  { year, version, balances }: LeaveAccount,
  wanted: PersonalEntitlement,
): Adjustment {
  const result = { ...wanted, year, version };
  for (const { type, entitled, adjustment } of balances)
    if (growsWithService(type)) result[type] -= entitled - adjustment;
  return result;
}

/** Everyone's annual and sick leave is worth showing, and the rest once drawn on. */
export function isInUse({ type, taken, pending }: Balance): boolean {
  return growsWithService(type) || taken + pending > 0;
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
