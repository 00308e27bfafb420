import {
  concernsOf,
  entriesOf,
  isFollowUp,
  isMissedByClock,
  missedAt,
  ON_TIME_MINUTES,
  periodOf,
  sourcesOf,
  type Chart,
  type ChartedOrder,
  type Effect,
  type MarEntry,
  type Moment,
  type Period,
} from '@santun/domain/medication';
import type { Span } from '@santun/domain/roster';
import { addDays, addMinutes, dayOf } from '@santun/domain/time';
import { and, between, max, min } from 'drizzle-orm';
import {
  doseRecords,
  medications,
} from '../../medication/medication.tables.ts';
import { readChart } from '../../medication/read-chart.ts';
import { readOrders } from '../../medication/read-orders.ts';
import { isAmong } from '../../platform/database/queries.ts';
import type { CentreScope } from '../../platform/database/scope.ts';
import { carriedFrom, within, type Candidate, type Source } from './source.ts';

/** The shift and the doses due at its edges, out to the first and the last that were recorded during it. */
async function periodAround(
  { db, timezone }: CentreScope,
  shift: Span,
): Promise<Period> {
  const { scheduled_at } = doseRecords;
  const [{ first, last } = {}] = await db
    .select({ first: min(scheduled_at), last: max(scheduled_at) })
    .from(doseRecords)
    .where(
      and(
        between(
          doseRecords.day,
          dayOf(carriedFrom(shift), timezone),
          addDays(dayOf(shift.end, timezone), 1),
        ),
        within(shift, doseRecords.synced_at),
      ),
    );
  const from = addMinutes(shift.start, -ON_TIME_MINUTES);
  return periodOf(
    first && first < from ? first : from,
    addMinutes(last && last > shift.end ? last : shift.end, ON_TIME_MINUTES),
    timezone,
  );
}

function doseOf(entry: MarEntry): Candidate {
  const { drug, dose, status, as_needed, reason, absence, records } = entry;
  return {
    item: {
      type: 'dose',
      id: entry.id,
      revision: `${status}${records.length}`,
      resident_id: entry.resident_id,
      at: entry.given_at ?? entry.scheduled_at,
      by: entry.by_name,
      struck: as_needed && !entry.by,
      dose: {
        drug,
        dose,
        status,
        as_needed,
        reason,
        absence,
        effect: records.filter(isFollowUp).at(-1)?.status as Effect | undefined,
        concerns: concernsOf(records),
      },
    },
    heard: [
      ...records.map(({ synced_at, acted_at }) => synced_at ?? acted_at),
      ...(isMissedByClock(entry) ? [missedAt(entry)] : []),
    ],
  };
}

function changesOf({ id, resident_id, versions }: ChartedOrder): Candidate[] {
  return versions.map(order => ({
    item: {
      type: 'order',
      id: `${id}/${order.version}`,
      revision: 1,
      resident_id,
      at: order.entered_at,
      by: order.entered_by_name,
      change: order.version === 1 ? 'started' : 'changed',
      order,
      before: versions.find(({ version }) => version === order.version - 1),
    },
  }));
}

/** One at a time, since nearly all are routine and are dropped at once. */
function* candidatesIn(
  chart: Chart,
  period: Period,
  moment: Moment,
): Iterable<Candidate> {
  for (const order of chart.orders) yield* changesOf(order);
  for (const source of sourcesOf(chart))
    for (const entry of entriesOf(source, period, moment))
      if (entry.by || entry.scheduled_at <= moment.now) yield doseOf(entry);
}

export const dosesAndOrders: Source = async (scope, shift, residentIds) => {
  const period = await periodAround(scope, shift);
  const chart = await readChart(scope, period, { residentIds });
  return candidatesIn(chart, period, scope);
};

export const stoppedOrders: Source = async (scope, shift, residentIds) => {
  const stopped = await readOrders(
    scope,
    and(
      isAmong(medications.resident_id, residentIds),
      within(shift, medications.stopped_at),
    ),
  );
  return stopped.map(order => ({
    item: {
      type: 'order',
      id: order.id,
      revision: 1,
      resident_id: order.resident_id,
      at: order.stopped_at ?? order.entered_at,
      by: order.stopped_by_name,
      change: 'stopped',
      order,
      reason: order.stop_reason,
    },
  }));
};
