import { sortBy } from 'es-toolkit';
import {
  fluidTotals,
  type CareContent,
  type CareDetail,
  type CareKind,
  type FluidTotals,
} from '../daily-care/index.ts';

const NOT_DONE: (CareDetail | null)[] = ['refused', 'not_opened'];

/** Handed over entry by entry, where the rest is only summed up. */
export const WORRYING_CARE: CareDetail[] = [
  'nothing',
  'little',
  'refused',
  'vomit',
  'type_7',
];

export const COUNTED_CARE = ['turn', 'bowels', 'bath'] as const;

/** One resident's daily care in one shift. */
export interface CareSummary extends Record<
  (typeof COUNTED_CARE)[number],
  number
> {
  meals: Pick<CareContent, 'meal' | 'detail'>[];
  fluids: FluidTotals;
}

/** Give it `countedEntries`. */
export function summariseCare(counted: readonly CareContent[]): CareSummary {
  const done = (kind: CareKind): CareContent[] =>
    counted.filter(
      entry => entry.kind === kind && !NOT_DONE.includes(entry.detail),
    );
  return {
    meals: sortBy(done('meal'), ['occurred_at']).map(({ meal, detail }) => ({
      meal,
      detail,
    })),
    fluids: fluidTotals(counted),
    turn: done('turn').length,
    bowels: done('bowels').length,
    bath: done('bath').length,
  };
}

export function isWorryingCare({ detail }: CareContent): boolean {
  return detail !== null && WORRYING_CARE.includes(detail);
}
