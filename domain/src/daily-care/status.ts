import { compact } from 'es-toolkit';
import type { Moment } from '../medication/index.ts';
import type { Resident } from '../residents/index.ts';
import {
  addHours,
  addMinutes,
  dayOf,
  daysBetween,
  minutesBetween,
  startOfDay,
  type Instant,
} from '../time/index.ts';
import { LANDMARKS, type CareChart } from './chart.ts';
import { countedEntries, type CareEntry } from './entry.ts';
import { fluidTotals, isOverLimit, type FluidTotals } from './fluids.ts';
import { significantLoss, type WeightLoss } from './weight.ts';

/** A turn is due from this long before its time, and overdue this long after. */
const TURN_LEEWAY_MINUTES = 15;
const AFTER_REFUSAL_MINUTES = 30;
const CONSTIPATION_DAYS = 3;

export interface NextTurn {
  due_at: Instant;
  state: 'later' | 'due' | 'overdue';
}

export type CareConcern = 'over_limit' | 'bowels' | 'weight_loss';

/** How a resident stands now. */
export interface DailyStatus {
  /** Newest first. */
  counted: CareEntry[];
  last: Record<keyof typeof LANDMARKS, CareEntry | undefined>;
  /** Since midnight. */
  fluids: FluidTotals;
  daysSinceBowels?: number;
  weightLoss?: WeightLoss;
  nextTurn?: NextTurn;
  concerns: CareConcern[];
}

/** Fed and turned by the centre's staff: not away, gone or at their own home. */
export function isInHouse({ status, away_reason }: Resident): boolean {
  return status === 'active' && !away_reason;
}

function lastOf(
  counted: CareEntry[],
  kind: keyof typeof LANDMARKS,
): CareEntry | undefined {
  return counted.find(
    ({ detail }) => detail && LANDMARKS[kind].includes(detail),
  );
}

function nextTurnOf(
  resident: Resident,
  { turn_every_hours, turning_since }: CareChart['targets'],
  counted: CareEntry[],
  now: Instant,
): NextTurn | undefined {
  if (!turn_every_hours || !isInHouse(resident)) return undefined;
  const starts = [
    turning_since,
    // Set by a return, when the resident was last moved.
    resident.review_due_since,
    lastOf(counted, 'turn')?.occurred_at,
  ];
  const lastTry = counted.find(({ kind }) => kind === 'turn');
  const due_at =
    compact([
      ...starts.map(start => start && addHours(start, turn_every_hours)),
      lastTry && addMinutes(lastTry.occurred_at, AFTER_REFUSAL_MINUTES),
    ])
      .sort()
      .at(-1) ?? now;
  const late = minutesBetween(due_at, now);
  if (late > TURN_LEEWAY_MINUTES) return { due_at, state: 'overdue' };
  return { due_at, state: late < -TURN_LEEWAY_MINUTES ? 'later' : 'due' };
}

export function dailyStatus(
  resident: Resident,
  { targets, entries, weighings }: CareChart,
  { now, timezone }: Moment,
): DailyStatus {
  const today = dayOf(now, timezone);
  const midnight = startOfDay(today, timezone);
  const counted = countedEntries(entries, timezone);
  const bowels = lastOf(counted, 'bowels');
  const fluids = fluidTotals(
    counted.filter(({ occurred_at }) => occurred_at >= midnight),
  );
  const daysSinceBowels =
    bowels && daysBetween(dayOf(bowels.occurred_at, timezone), today);
  const weightLoss = significantLoss(weighings);
  return {
    counted,
    last: {
      bowels,
      turn: lastOf(counted, 'turn'),
      bath: lastOf(counted, 'bath'),
    },
    fluids,
    daysSinceBowels,
    weightLoss,
    nextTurn: nextTurnOf(resident, targets, counted, now),
    concerns: compact([
      isOverLimit(fluids, targets) && 'over_limit',
      isInHouse(resident) &&
        (daysSinceBowels ?? 0) >= CONSTIPATION_DAYS &&
        'bowels',
      weightLoss && 'weight_loss',
    ] as const),
  };
}
