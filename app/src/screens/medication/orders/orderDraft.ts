import type {
  Giver,
  Pattern,
  Prescription,
  StockUnit,
} from '@santun/domain/medication';
import type { Day } from '@santun/domain/time';

type Typed =
  | 'drug'
  | 'dose'
  | 'route'
  | 'instructions'
  | 'start'
  | 'end'
  | 'every_days'
  | 'indication'
  | 'min_gap_hours'
  | 'max_per_day'
  | 'dose_quantity'
  | 'override_reason';

export interface OrderDraft extends Record<Typed, string> {
  ingredients: string[];
  administered_by: Giver;
  pattern: Pattern;
  times: string[];
  weekdays: number[];
  /** Answers the question about a weekly medicine. */
  is_rhythm_confirmed: boolean;
  is_controlled: boolean;
  stock_unit: StockUnit | '';
  opening_quantity: string;
}

export function draftOf(
  order: Prescription | undefined,
  today: Day,
): OrderDraft {
  const typed = (name: Exclude<Typed, 'override_reason'>): string =>
    String(order?.[name] ?? '');
  return {
    drug: typed('drug'),
    dose: typed('dose'),
    route: order?.route ?? 'oral',
    instructions: typed('instructions'),
    ingredients: order?.ingredients ?? [],
    administered_by: order?.administered_by ?? 'staff',
    pattern: order?.pattern ?? 'daily',
    times: order?.times.length ? order.times : ['08:00'],
    start: order?.start ?? today,
    end: typed('end'),
    weekdays: order?.weekdays ?? [],
    every_days: typed('every_days'),
    indication: typed('indication'),
    min_gap_hours: typed('min_gap_hours'),
    max_per_day: typed('max_per_day'),
    override_reason: '',
    is_rhythm_confirmed: false,
    is_controlled: Boolean(order?.stock_unit),
    stock_unit: order?.stock_unit ?? '',
    dose_quantity: typed('dose_quantity'),
    // A register that is already open takes in nothing more with an edit.
    opening_quantity: order?.stock_unit ? '0' : '',
  };
}
