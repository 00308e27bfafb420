import { sortBy } from 'es-toolkit';
import type { ResidentAbsence } from '../residents/index.ts';
import {
  addDays,
  addMinutes,
  dayOf,
  eachDay,
  minutesBetween,
  startOfDay,
  type Day,
  type Instant,
} from '../time/index.ts';
import { doseId, readDoseId, type DoseKey } from './dose-id.ts';
import type { ChartedOrder, DoseStatus, MarEntry } from './dose.ts';
import { currentVersion, versionOf } from './order.ts';
import { firstOfOutcome, recordsInTurn, standingRecord } from './records.ts';
import {
  planDose,
  slotsOf,
  type Moment,
  type PlannedDose,
} from './schedule.ts';

/** A dose is on time for this long on either side of its scheduled time. */
export const ON_TIME_MINUTES = 60;

/** From `from` up to but not including `until`, with the days that this touches. */
export interface Period {
  from: Instant;
  until: Instant;
  days: Day[];
}

export function periodOf(
  from: Instant,
  until: Instant,
  timezone: string,
): Period {
  const lastDay = dayOf(until, timezone);
  const days = eachDay(dayOf(from, timezone), lastDay);
  return {
    from,
    until,
    days: until === startOfDay(lastDay, timezone) ? days.slice(0, -1) : days,
  };
}

export function periodOfDay(day: Day, timezone: string): Period {
  return periodOf(
    startOfDay(day, timezone),
    startOfDay(addDays(day, 1), timezone),
    timezone,
  );
}

export function missedAt({ scheduled_at }: { scheduled_at: Instant }): Instant {
  return addMinutes(scheduled_at, ON_TIME_MINUTES);
}

/** One order, with its resident's absences. */
export interface DoseSource {
  order: ChartedOrder;
  absences: readonly ResidentAbsence[];
}

export function covers(
  { starts_at, ends_at }: ResidentAbsence,
  at: Instant,
): boolean {
  return starts_at <= at && (!ends_at || at < ends_at);
}

/** Leaving while a dose is still due counts as having been away for it. */
function absenceFor(
  plan: PlannedDose,
  absences: DoseSource['absences'],
): MarEntry['absence'] {
  if (absences.length === 0) return null;
  const kinds = absences
    .filter(absence =>
      [plan.scheduled_at, missedAt(plan)].some(at => covers(absence, at)),
    )
    .map(({ kind }) => kind);
  return kinds.includes('inactive') ? 'inactive' : (kinds[0] ?? null);
}

function unrecordedStatus(
  { stopped_at }: ChartedOrder,
  plan: PlannedDose,
  absence: MarEntry['absence'],
  now: Instant,
): DoseStatus {
  if (
    plan.isWithdrawn ||
    absence === 'inactive' ||
    (stopped_at && stopped_at < missedAt(plan))
  )
    return 'cancelled';
  if (absence === 'away') return 'held';
  return now > plan.scheduled_at &&
    now >= missedAt(plan) &&
    plan.version.administered_by === 'staff'
    ? 'missed'
    : 'due';
}

function entryFor(
  { order, absences }: DoseSource,
  id: string,
  planned: PlannedDose | undefined,
  now: Instant,
): MarEntry | undefined {
  const records = order.records.filter(({ dose_id }) => dose_id === id);
  const standing = standingRecord(records);
  // A recorded dose stays as its author saw it, whatever became of the order.
  const seen = standing ?? (planned ? undefined : records[0]);
  const plan = seen
    ? {
        scheduled_at: seen.scheduled_at,
        version: versionOf(order, seen.order_version),
        isWithdrawn: !planned,
      }
    : planned;
  if (!plan) return undefined;
  const { version } = plan;
  const absence = absenceFor(plan, absences);
  const credited = standing && firstOfOutcome(records);
  return {
    id,
    medication_id: order.id,
    resident_id: order.resident_id,
    version: recordsInTurn(records).length,
    order_version: version.version,
    drug: version.drug,
    dose: version.dose,
    route: version.route,
    administered_by: version.administered_by,
    stock_unit: currentVersion(order).stock_unit,
    as_needed: version.pattern === 'as_needed',
    scheduled_at: plan.scheduled_at,
    status: standing?.status ?? unrecordedStatus(order, plan, absence, now),
    given_at: standing?.given_at ?? null,
    reason: standing?.reason ?? null,
    by: credited?.by ?? null,
    by_name: credited?.by_name ?? null,
    absence,
    records,
  };
}

/** One order's entries in a period. They are never stored: the phone and the server both call this. */
export function entriesOf(
  source: DoseSource,
  { from, until, days }: Period,
  { now, timezone }: Moment,
): MarEntry[] {
  const { dose_prefix: prefix, versions, records, stopped_at } = source.order;
  const entries: MarEntry[] = [];
  const seen: string[] = [];
  function consider(id: string, plan?: PlannedDose): void {
    const entry = entryFor(source, id, plan, now);
    if (!entry) return;
    const { scheduled_at, status } = entry;
    const isRecorded = entry.records.length > 0;
    if (isRecorded) seen.push(id);
    // It may have gone in just before the stop, and must then still be recorded.
    const wasDueAtStop =
      stopped_at !== null &&
      !plan?.isWithdrawn &&
      Math.abs(minutesBetween(scheduled_at, stopped_at)) < ON_TIME_MINUTES;
    if (
      scheduled_at >= from &&
      scheduled_at < until &&
      (status !== 'cancelled' || isRecorded || wasDueAtStop)
    )
      entries.push(entry);
  }

  for (const slot of slotsOf(versions))
    for (const day of days) {
      const key: DoseKey = { prefix, day, slot };
      consider(doseId(key), planDose(versions, key, timezone));
    }
  for (const { dose_id } of records)
    if (!seen.includes(dose_id)) consider(dose_id);
  return entries;
}

export function inMarOrder<Entry extends MarEntry>(
  entries: readonly Entry[],
): Entry[] {
  return sortBy(entries, ['scheduled_at', 'drug', 'id']);
}

/** Finds any dose that the order ever had, even a cancelled one. */
export function entryById(
  source: DoseSource,
  id: string,
  { now, timezone }: Moment,
): MarEntry | undefined {
  const key = readDoseId(id);
  const { dose_prefix, versions } = source.order;
  return entryFor(
    source,
    id,
    key?.prefix === dose_prefix ? planDose(versions, key, timezone) : undefined,
    now,
  );
}

/** An as-needed dose that is about to be recorded. It takes the id of its first record. */
export function asNeededEntry(
  source: DoseSource,
  id: string,
  orderVersion: number,
  at: Instant,
): MarEntry {
  const version = versionOf(source.order, orderVersion);
  return entryFor(
    source,
    id,
    { scheduled_at: at, version, isWithdrawn: false },
    at,
  ) as MarEntry;
}

/** The entry as it is for someone who goes by this version of the order, and knows of no later one. */
export function entryAsSeen(
  order: ChartedOrder,
  entry: MarEntry,
  orderVersion: number | null | undefined,
  timezone: string,
): MarEntry {
  const key = readDoseId(entry.id);
  if (!key || !orderVersion || entry.as_needed) return entry;
  const known = order.versions.filter(({ version }) => version <= orderVersion);
  const plan = planDose(known, key, timezone);
  if (!plan) return entry;
  const latest = currentVersion({ versions: known });
  // A dose that was already due at a change keeps its time, but may be given as now ordered.
  const { version, drug, dose, route } =
    !plan.isWithdrawn && latest.slots.includes(key.slot)
      ? latest
      : plan.version;
  return {
    ...entry,
    drug,
    dose,
    route,
    order_version: version,
    scheduled_at: plan.scheduled_at,
  };
}
