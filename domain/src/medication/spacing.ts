import { minBy, sortBy } from 'es-toolkit';
import { sharedIngredients, type DrugEntry } from '../drugs/index.ts';
import {
  addHours,
  minutesBetween,
  startOfMinute,
  type Day,
  type Instant,
} from '../time/index.ts';
import type { ChartedOrder, Concern, DoseRecord } from './dose.ts';
import { isActive, versionOf, type Prescription } from './order.ts';
import { givings } from './records.ts';
import { DAY_MINUTES, minuteOfDay } from './slots.ts';

/** No rule looks further than this from a dose. */
export const LONGEST_GAP_DAYS = 7;

export interface AsNeededUse {
  lastGivenAt?: Instant;
  countIn24Hours: number;
  /** When the gap and the maximum will allow another, if they do not now. */
  nextAllowedAt?: Instant;
}

/** To the minute, as people read and enter them. */
export const timeGiven = ({ given_at, acted_at }: DoseRecord): Instant =>
  startOfMinute(given_at ?? acted_at);

const isSameMedicine = (one: DrugEntry, other: DrugEntry): boolean =>
  one.drug.toLowerCase() === other.drug.toLowerCase() ||
  sharedIngredients(one, other).length > 0;

/**
 * When a medicine was given, oldest first, under its own order or one that has
 * stopped or ended: ordering it afresh does not restart the count.
 */
export function givingsOf(
  medicine: DrugEntry,
  own: ChartedOrder | undefined,
  others: readonly ChartedOrder[],
  today: Day,
): DoseRecord[] {
  const former = others
    .filter(order => order.id !== own?.id && !isActive(order, today))
    .flatMap(order =>
      givings(order.records).filter(({ order_version }) =>
        isSameMedicine(medicine, versionOf(order, order_version)),
      ),
    );
  return sortBy([...givings(own?.records ?? []), ...former], [timeGiven]);
}

const inDayUpTo = (times: Instant[], end: Instant): Instant[] =>
  times.filter(at => at <= end && at > addHours(end, -24));

export function asNeededUse(
  { min_gap_hours, max_per_day }: Prescription,
  given: readonly DoseRecord[],
  now: Instant,
): AsNeededUse {
  const times = given.map(timeGiven);
  const lastGivenAt = times.at(-1);
  const oldestCounted = max_per_day ? times.at(-max_per_day) : undefined;
  const waits = [
    lastGivenAt && addHours(lastGivenAt, min_gap_hours ?? 0),
    oldestCounted && addHours(oldestCounted, 24),
  ];
  return {
    lastGivenAt,
    countIn24Hours: times.filter(at => at > addHours(now, -24)).length,
    nextAllowedAt: waits
      .filter(until => until && until > now)
      .sort()
      .at(-1),
  };
}

/** Looks both ways in time, because an earlier dose can sync after a later one. */
export function limitsBroken(
  { min_gap_hours, max_per_day }: Prescription,
  given: readonly DoseRecord[],
  givenAt: Instant,
): Concern[] {
  const at = startOfMinute(givenAt);
  const others = given.map(timeGiven);
  const all = [...others, at];
  const gap = min_gap_hours ?? 0;
  const broken: Concern[] = [];
  if (
    others.some(
      other => other > addHours(at, -gap) && other < addHours(at, gap),
    )
  )
    broken.push('too_soon');
  if (
    max_per_day &&
    all
      .map(end => inDayUpTo(all, end))
      .some(day => day.includes(at) && day.length > max_per_day)
  )
    broken.push('over_maximum');
  return broken;
}

function shortestStep(points: readonly number[], cycle: number): number {
  return Math.min(
    ...points.map(
      (point, index) =>
        (points[index + 1] ?? (points[0] as number) + cycle) - point,
    ),
  );
}

function shortestInterval({
  times,
  weekdays,
  every_days,
}: Prescription): number {
  const days = weekdays ? shortestStep(weekdays, 7) : (every_days ?? 1);
  return shortestStep(times.map(minuteOfDay), days * DAY_MINUTES);
}

/** The nearest giving, if it is closer than half the time that the schedule leaves between doses. */
export function givingTooClose(
  schedule: Prescription,
  given: readonly DoseRecord[],
  givenAt: Instant,
): DoseRecord | undefined {
  const distance = (record: DoseRecord): number =>
    Math.abs(minutesBetween(timeGiven(record), startOfMinute(givenAt)));
  const gap = Math.min(
    shortestInterval(schedule) / 2,
    LONGEST_GAP_DAYS * DAY_MINUTES,
  );
  return minBy(
    given.filter(record => distance(record) < gap),
    distance,
  );
}
