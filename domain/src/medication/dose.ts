import type { BedsideTimes } from '../core/index.ts';
import type { ResidentAbsence } from '../residents/index.ts';
import type { Held } from '../sync/index.ts';
import type { Instant } from '../time/index.ts';
import type { Order, Prescription } from './order.ts';

export const DOSE_OUTCOMES = ['given', 'refused', 'held', 'missed'] as const;
export type DoseOutcome = (typeof DOSE_OUTCOMES)[number];

/** A cancelled dose is listed only when it has records, or was due as its order was stopped. */
export type DoseStatus = DoseOutcome | 'due' | 'cancelled';

export const EFFECTS = ['helped', 'partly_helped', 'did_not_help'] as const;
export type Effect = (typeof EFFECTS)[number];

export const INJECTION_SITES = [
  'abdomen_left',
  'abdomen_right',
  'arm_left',
  'arm_right',
  'thigh_left',
  'thigh_right',
  'buttock_left',
  'buttock_right',
] as const;
export type InjectionSite = (typeof INJECTION_SITES)[number];

/** What a record met that a nurse has to know of. */
export type Concern =
  | 'double_dose'
  | 'disputed'
  | 'allergy'
  | 'order_stopped'
  | 'order_changed'
  | 'resident_absent'
  | 'too_close'
  | 'too_soon'
  | 'over_maximum'
  | 'late_amendment';

/** One thing that one person said of a dose. It is never changed. Blank fields are left out. */
export interface DoseRecord extends Partial<BedsideTimes> {
  id: string;
  dose_id: string;
  /** The dose as its author saw it. An as-needed dose is scheduled when first given. */
  order_version: number;
  scheduled_at: Instant;
  status: DoseOutcome | 'entered_in_error' | Effect;
  by: string;
  by_name: string;
  acted_at: Instant;
  given_at?: Instant;
  reason?: string;
  override_reason?: string;
  units?: number;
  site?: InjectionSite;
  /** The controlled stock that was taken, and thrown away if the dose was not given. */
  quantity?: number;
  /** Another record of the dose reached the server first, and stands. */
  lost?: boolean;
  /** The record that this one marks as entered in error, or the lost report that it replaces. */
  strikes?: string;
  concerns?: Concern[];
}

export interface ChartedOrder extends Order {
  /** In the order in which they reached the server. */
  records: DoseRecord[];
}

/** All that the entries from `from` onwards are derived from. */
export interface Chart {
  from: Instant;
  orders: ChartedOrder[];
  absences: ResidentAbsence[];
}

/** A whole centre's chart. */
export type HeldChart = Chart & Held;

export interface MarEntry extends Pick<
  Prescription,
  'drug' | 'dose' | 'route' | 'administered_by' | 'stock_unit'
> {
  id: string;
  medication_id: string;
  resident_id: string;
  /** How many records have stood in turn. The clock never adds to it. */
  version: number;
  order_version: number;
  as_needed: boolean;
  scheduled_at: Instant;
  status: DoseStatus;
  given_at: Instant | null;
  reason: string | null;
  /** Who first said so, whoever amended the details. Null for the doing of the clock or an absence. */
  by: string | null;
  by_name: string | null;
  absence: ResidentAbsence['kind'] | null;
  records: DoseRecord[];
}

/** An entry as the API lists it. */
export interface CheckedEntry extends MarEntry {
  allergy_warning: boolean;
}

export interface LatestGlucose {
  resident_id: string;
  reading_id: string;
  glucose_mmol: number;
  taken_at: Instant;
}
