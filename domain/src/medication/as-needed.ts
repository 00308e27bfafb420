import { addHours, type Instant } from '../time/index.ts';
import type { ChartedOrder, Concern, MarEntry } from './dose.ts';
import { currentVersion, type Prescription } from './order.ts';
import { givings, isFollowUp } from './records.ts';

export interface AsNeededUse {
  lastGivenAt?: Instant;
  countIn24Hours: number;
  /** When the gap and the maximum will allow another, if they do not now. */
  nextAllowedAt?: Instant;
}

/** To the minute, as people read and enter them. */
const toMinute = (at: Instant): Instant => `${at.slice(0, 16)}:00.000Z`;

function timesGiven(
  { records }: ChartedOrder,
  exceptDoseId?: string,
): Instant[] {
  return givings(records)
    .filter(({ dose_id }) => dose_id !== exceptDoseId)
    .map(({ given_at, acted_at }) => toMinute(given_at ?? acted_at))
    .sort();
}

const inDayUpTo = (times: Instant[], end: Instant): Instant[] =>
  times.filter(at => at <= end && at > addHours(end, -24));

export function asNeededUse(order: ChartedOrder, now: Instant): AsNeededUse {
  const { min_gap_hours, max_per_day } = currentVersion(order);
  const times = timesGiven(order);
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
  order: ChartedOrder,
  { min_gap_hours, max_per_day }: Prescription,
  doseId: string,
  givenAt: Instant,
): Concern[] {
  const at = toMinute(givenAt);
  const others = timesGiven(order, doseId);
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

export function awaitsFollowUp({
  as_needed,
  status,
  records,
}: MarEntry): boolean {
  return as_needed && status === 'given' && !records.some(isFollowUp);
}
