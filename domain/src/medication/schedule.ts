import { memoize, uniq } from 'es-toolkit';
import { isInsulin } from '../drugs/index.ts';
import {
  addDays,
  dayOf,
  daysBetween,
  instantAt,
  minutesBetween,
  startOfMinute,
  weekdayOf,
  type Day,
  type Instant,
  type TimeOfDay,
} from '../time/index.ts';
import {
  currentVersion,
  type OrderVersion,
  type Prescription,
} from './order.ts';
import {
  minuteOfDay,
  movesToEve,
  SAME_NIGHT_MINUTES,
  slotsFor,
} from './slots.ts';

/** The present, on a centre's clock. A server scope is one. */
export interface Moment {
  now: Instant;
  timezone: string;
}

export interface PlannedDose {
  scheduled_at: Instant;
  version: OrderVersion;
  /** A later version dropped it before its time came. */
  isWithdrawn: boolean;
}

const PREVIEW_DAYS = 800;

// Zone arithmetic is slow on a phone, and a whole centre shares a few dose times.
const instantsIn = memoize((timezone: string) =>
  memoize((day: Day) =>
    memoize((time: TimeOfDay) => instantAt(day, time, timezone)),
  ),
);

/** The days on which an order, or a care task, comes round. */
export type DayRule = Pick<Prescription, 'start' | 'weekdays' | 'every_days'> &
  Partial<Pick<Prescription, 'end'>>;

export function fallsOn(
  { start, end, weekdays, every_days }: DayRule,
  day: Day,
): boolean {
  return (
    day >= start &&
    day <= (end ?? day) &&
    (!weekdays || weekdays.includes(weekdayOf(day))) &&
    (!every_days || daysBetween(start, day) % every_days === 0)
  );
}

const timeOfSlot = (
  { times, slots }: OrderVersion,
  slot: number,
): TimeOfDay | undefined => times[slots.indexOf(slot)];

export function slotsOf(versions: readonly OrderVersion[]): number[] {
  return uniq(versions.flatMap(({ slots }) => slots));
}

/** True when the newest version moved a small-hours dose to a time on its eve that had already passed. */
function movedToPassedEve(
  versions: OrderVersion[],
  day: Day,
  slot: number,
  timezone: string,
): boolean {
  const newest = currentVersion({ versions });
  const former = currentVersion({
    versions: versions.filter(({ slots }) => slots.includes(slot)),
  });
  const from = timeOfSlot(former, slot) as TimeOfDay;
  return newest.times.some((to, index) => {
    const newSlot = newest.slots[index] as number;
    if (!movesToEve({ from, to }) || former.slots.includes(newSlot))
      return false;
    const eve = addDays(day, -1);
    return (
      fallsOn(newest, eve) &&
      day <= (newest.end ?? day) &&
      !followVersions(versions, eve, newSlot, timezone)
    );
  });
}

function followVersions(
  versions: readonly OrderVersion[],
  day: Day,
  slot: number,
  timezone: string,
): PlannedDose | undefined {
  let plan: PlannedDose | undefined;
  for (const [index, version] of versions.entries()) {
    const standing = plan?.isWithdrawn ? undefined : plan;
    if (standing && standing.scheduled_at <= version.entered_at) break;
    const time = timeOfSlot(version, slot);
    if (
      standing &&
      !time &&
      movedToPassedEve(versions.slice(0, index + 1), day, slot, timezone)
    ) {
      plan = { ...standing, version };
      continue;
    }
    if (!time || !fallsOn(version, day)) {
      plan &&= { ...plan, isWithdrawn: true };
      continue;
    }
    const scheduled_at = instantsIn(timezone)(day)(time);
    if (scheduled_at >= startOfMinute(version.entered_at))
      plan = { scheduled_at, version, isWithdrawn: false };
    // Moved to a time that has passed: today's dose keeps its time rather than vanish.
    else if (standing) plan = { ...standing, version };
  }
  return plan;
}

const hasSmallHours = ({ times }: Prescription): boolean =>
  times.some(time => minuteOfDay(time) < SAME_NIGHT_MINUTES);

/**
 * A slot has at most one dose a day, however the order changes. No record is
 * consulted, so one that syncs late cannot alter the answer.
 */
export function planDose(
  versions: readonly OrderVersion[],
  { day, slot }: { day: Day; slot: number },
  timezone: string,
): PlannedDose | undefined {
  const plan = followVersions(versions, day, slot, timezone);
  if (!plan || versions.length === 1 || !versions.some(hasSmallHours))
    return plan;
  // Moving 23:00 to 01:00 must not bring the same night's dose twice.
  const eve = followVersions(versions, addDays(day, -1), slot, timezone);
  const isRepeat =
    eve?.isWithdrawn === false &&
    minutesBetween(eve.scheduled_at, plan.scheduled_at) < SAME_NIGHT_MINUTES;
  return isRepeat ? { ...plan, isWithdrawn: true } : plan;
}

export function nextVersion(
  previous: OrderVersion | undefined,
  prescription: Prescription,
  entered_at: Instant,
  entered_by_name: string,
): OrderVersion {
  return {
    ...prescription,
    version: (previous?.version ?? 0) + 1,
    slots: slotsFor(prescription.times, previous),
    is_insulin: isInsulin(prescription.drug, prescription.ingredients),
    entered_at,
    entered_by_name,
  };
}

/** The first doses that the newest version will bring. */
export function nextDoses(
  versions: OrderVersion[],
  count: number,
  timezone: string,
): Instant[] {
  const newest = currentVersion({ versions });
  const enteredOn = dayOf(newest.entered_at, timezone);
  const firstDay = newest.start > enteredOn ? newest.start : enteredOn;
  const doses: Instant[] = [];
  for (let ahead = 0; ahead < PREVIEW_DAYS && doses.length < count; ahead++) {
    const day = addDays(firstDay, ahead);
    // The coming night may keep a dose on a day, and in a slot, that the newest version lacks.
    if (ahead > 1 && !fallsOn(newest, day)) continue;
    for (const slot of slotsOf(versions)) {
      const plan = planDose(versions, { day, slot }, timezone);
      if (plan?.version === newest && !plan.isWithdrawn)
        doses.push(plan.scheduled_at);
    }
  }
  return doses.sort().slice(0, count);
}
