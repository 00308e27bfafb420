import { groupBy, unionBy } from 'es-toolkit';
import type { Chart, HeldChart, MarEntry } from './dose.ts';
import { entriesOf, type DoseSource, type Period } from './entries.ts';
import type { Moment } from './schedule.ts';

const NEVER_AWAY: DoseSource['absences'] = [];

export function sourcesOf({ orders, absences }: Chart): DoseSource[] {
  const byResident = groupBy(absences, ({ resident_id }) => resident_id);
  return orders.map(order => ({
    order,
    absences: byResident[order.resident_id] ?? NEVER_AWAY,
  }));
}

export function chartEntries(
  chart: Chart,
  period: Period,
  moment: Moment,
): MarEntry[] {
  return sourcesOf(chart).flatMap(source => entriesOf(source, period, moment));
}

/** Brings a held chart up to date. An order that did not change stays the same object. */
export function mergeChart(
  held: HeldChart | undefined,
  reply: HeldChart,
): HeldChart {
  if (!held || !reply.is_partial) return reply;
  return {
    ...reply,
    is_partial: false,
    orders: unionBy(reply.orders, held.orders, ({ id }) => id),
  };
}
