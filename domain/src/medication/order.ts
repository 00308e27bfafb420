import type { Day, Instant, TimeOfDay } from '../time/index.ts';
import type { StockUnit } from './stock.ts';

export const PATTERNS = [
  'daily',
  'weekdays',
  'interval',
  'once',
  'as_needed',
] as const;
export type Pattern = (typeof PATTERNS)[number];

export const GIVERS = ['staff', 'self', 'family'] as const;
export type Giver = (typeof GIVERS)[number];

/** What is to be given, and when. */
export interface Prescription {
  drug: string;
  dose: string;
  route: string;
  instructions: string;
  /** Named by a nurse, for a drug that the table does not know. */
  ingredients: string[];
  administered_by: Giver;
  pattern: Pattern;
  times: TimeOfDay[];
  start: Day;
  end: Day | null;
  /** 1 is Monday. */
  weekdays: number[] | null;
  /** Counted from `start`. */
  every_days: number | null;
  indication: string | null;
  min_gap_hours: number | null;
  /** Doses in any 24 hours. */
  max_per_day: number | null;
  /** Set for an order that is on the controlled-drug register. */
  stock_unit: StockUnit | null;
  /** How much stock one dose usually takes, as the nurse states it. */
  dose_quantity: number | null;
}

export interface OrderVersion extends Prescription {
  version: number;
  /** One number for each of `times`, which stays with a dose when its time is moved. */
  slots: number[];
  is_insulin: boolean;
  entered_at: Instant;
  entered_by_name: string;
}

/** A nurse's decision to go ahead despite an allergy match. */
export interface AllergyOverride {
  reason: string;
  by_name: string;
  at: Instant;
  /** The allergy text and the version that the nurse weighed. */
  allergies: string;
  order_version: number;
}

export interface Order {
  id: string;
  resident_id: string;
  /** How the id of each of its scheduled doses begins. */
  dose_prefix: string;
  created_at: Instant;
  stopped_at: Instant | null;
  override: AllergyOverride | null;
  /** Oldest first, and never empty. Those too old to matter may be left out. */
  versions: OrderVersion[];
}

/** An order as it stands now. */
export interface Medication extends OrderVersion, Omit<Order, 'versions'> {
  active: boolean;
  stop_reason: string | null;
  stopped_by_name: string | null;
}

export function currentVersion({
  versions,
}: Pick<Order, 'versions'>): OrderVersion {
  return versions.at(-1) as OrderVersion;
}

export function versionOf(order: Order, number: number): OrderVersion {
  return (
    order.versions.find(({ version }) => version === number) ??
    currentVersion(order)
  );
}

/** The number of the version that was in force then, if a later one has replaced it. */
export function formerVersionAt(
  { versions }: Order,
  at: Instant,
): number | undefined {
  return versions.find(
    (_version, index) => at < (versions[index + 1]?.entered_at ?? at),
  )?.version;
}

/** Neither stopped nor past its last day. It may not have started yet. */
export function isActive(
  order: Pick<Order, 'versions' | 'stopped_at'>,
  today: Day,
): boolean {
  return !order.stopped_at && (currentVersion(order).end ?? today) >= today;
}
