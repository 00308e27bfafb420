import { maxBy, range, round } from 'es-toolkit';
import { addHours, type Instant } from '../time/index.ts';

export interface Weighing {
  /** Its entry's. */
  id: string;
  occurred_at: Instant;
  weight_kg: number;
}

/** One, three and six months, each with two weeks' grace for a late monthly weighing. */
const SIGNIFICANT_LOSSES = [
  { days: 45, percent: 5 },
  { days: 105, percent: 7.5 },
  { days: 195, percent: 10 },
];

/** The longest of those, back from a weighing that is itself two months old. */
export const WEIGHT_HISTORY_DAYS = 255;

const DOUBTFUL_PERCENT = 5;

export interface WeightLoss {
  from: Weighing;
  kg: number;
  percent: number;
}

const percentLost = (from: number, to: number): number =>
  round((100 * (from - to)) / from, 1);

/** How far the last weighing lies below an earlier one, if that should worry a nurse. Oldest first. */
export function significantLoss(
  weighings: readonly Weighing[],
): WeightLoss | undefined {
  const last = weighings.at(-1);
  if (!last) return undefined;
  for (const limit of SIGNIFICANT_LOSSES) {
    const since = addHours(last.occurred_at, -24 * limit.days);
    const from =
      maxBy(
        weighings.filter(({ occurred_at }) => occurred_at >= since),
        ({ weight_kg }) => weight_kg,
      ) ?? last;
    const percent = percentLost(from.weight_kg, last.weight_kg);
    if (percent >= limit.percent)
      return { from, percent, kg: round(from.weight_kg - last.weight_kg, 2) };
  }
  return undefined;
}

/** So far from the last weight that the scale, or the typing, should be checked. */
export function isDoubtfulWeight(kg: number, last: Weighing): boolean {
  return Math.abs(percentLost(last.weight_kg, kg)) >= DOUBTFUL_PERCENT;
}

/** Every tenth for at least 1 kg either way. They run in fives from a half kilogram, so that the last weight has no fixed place. */
export function weightsNear({ weight_kg }: Weighing): number[] {
  const lowestTenths = 5 * Math.floor(2 * weight_kg) - 10;
  return range(25).map(step => (lowestTenths + step) / 10);
}
