import type {
  EnquirySource,
  LostReason,
  OpenStage,
} from '../enquiries/index.ts';
import type { ProductCategory } from '../inventory/index.ts';
import type { Day } from '../time/index.ts';
import type { Period } from './periods.ts';

export interface Conversion {
  enquiries: number;
  admitted: number;
  /** A percentage to one decimal place, or null with no enquiries. */
  conversion_rate: number | null;
}

export interface EnquiryFigures extends Conversion {
  lost: number;
  by_source: (Conversion & { source: EnquirySource })[];
  /** How many came at least as far as each stage. */
  funnel: { stage: OpenStage | 'admitted'; enquiries: number }[];
  /** The commonest first. Null stands for those lost with no reason given. */
  lost_reasons: { reason: LostReason | null; enquiries: number }[];
}

export interface MonthFigures extends Conversion {
  /** Its first day. */
  month: Day;
}

export interface StockFigures {
  inventory_value: number;
  by_category: { category: ProductCategory; value: number }[];
}

export type DoseCounts = Record<
  'on_time' | 'off_time' | 'missed' | 'refused' | 'held',
  number
>;

export interface DoseFigures extends Period, DoseCounts {
  on_time_rate: number | null;
}

/** Enquiries count in the period in which they were created. Stock is as it stands now. */
export interface Analytics extends Period, EnquiryFigures, StockFigures {
  by_month: MonthFigures[];
}
