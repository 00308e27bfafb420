import {
  allergyStanding,
  orderInFull,
  type Order,
  type OrderVersion,
} from '@santun/domain/medication';
import { dotted } from '@santun/domain/text';
import type { Instant } from '@santun/domain/time';
import { and, eq, isNotNull } from 'drizzle-orm';
import { keyBy, sortBy } from 'es-toolkit';
import { nameOf } from '../../accounts/names.ts';
import { medications } from '../../medication/medication.tables.ts';
import type { CentreScope } from '../../platform/database/scope.ts';
import type { Content, Table } from '../pdf/document.ts';
import { because } from './history.ts';
import type { Printing } from './printing.ts';
import { cell, listTable, oneLine, strong, type Optional } from './tables.ts';

/** Who stopped each of a resident's stopped orders and why, by the order's id. */
type Stops = Record<string, { by: string; reason: string | null }>;

interface OrderEvent {
  at: Instant;
  what: string;
  by?: string;
  version: OrderVersion;
  reason?: string | null;
}

export async function readStops(
  { db }: CentreScope,
  residentId: string,
): Promise<Stops> {
  const { id, resident_id, stopped_at, stopped_by, stop_reason } = medications;
  const stops = await db
    .select({ id, by: nameOf<string>(stopped_by), reason: stop_reason })
    .from(medications)
    .where(and(eq(resident_id, residentId), isNotNull(stopped_at)));
  return keyBy(stops, stop => stop.id);
}

/** What whoever gives a medicine has to know, beyond its dose and times. */
export function directionsOf(p: Printing, version: OrderVersion): string {
  const { instructions, administered_by, start, end, pattern } = version;
  const hasDays = pattern !== 'once';
  return dotted(
    oneLine(instructions),
    administered_by !== 'staff' &&
      p.say(`medication.givenBy.${administered_by}`),
    hasDays &&
      start > p.today &&
      p.say('medication.order.starts', { day: p.day(start) }),
    hasDays && end && p.say('medication.order.until', { day: p.day(end) }),
  );
}

export function allergyWarning(
  p: Printing,
  order: Order,
  allergies: string,
  version?: OrderVersion,
): Optional<Content> {
  const { outcome, override } = allergyStanding(order, allergies, version);
  const overridden =
    override &&
    p.say('medication.allergy.overridden', {
      name: override.by_name,
      when: p.moment(override.at),
      reason: oneLine(override.reason),
    });
  return (
    outcome === 'warning' &&
    strong(dotted(p.say('medication.allergy.warning'), overridden), 7.5)
  );
}

function eventsOf(p: Printing, order: Order, stops: Stops): OrderEvent[] {
  const { id, versions, stopped_at, override } = order;
  return versions.flatMap(version => {
    const verb = version.version === 1 ? 'ordered' : 'changed';
    const events: OrderEvent[] = [
      {
        at: version.entered_at,
        what: p.say(`medication.order.${verb}`),
        by: version.entered_by_name,
        version,
      },
    ];
    if (override?.order_version === version.version) {
      const what = p.say('medication.allergy.overriddenPill');
      events.push({ ...override, what, by: override.by_name, version });
    }
    if (stopped_at && version === versions.at(-1)) {
      const what = p.say('medication.order.stopped');
      events.push({ ...stops[id], at: stopped_at, what, version });
    }
    return events;
  });
}

export function orderChanges(
  p: Printing,
  orders: Order[],
  stops: Stops,
  { from, until }: { from: Instant; until: Instant },
): Table[] {
  const events = orders
    .flatMap(order => eventsOf(p, order, stops))
    .filter(({ at }) => from <= at && at < until);
  return listTable({
    title: p.say('printouts.mar.orderChanges'),
    columns: [
      [p.say('printouts.when'), 100],
      [p.say('printouts.change'), 90],
      [p.say('medication.order.medicine'), 0],
      [p.say('printouts.by'), 160],
    ],
    rows: sortBy(events, ['at', ({ version }) => version.drug]).map(
      ({ at, what, version, reason, by }) => [
        cell(p.moment(at)),
        cell(strong(what)),
        cell(
          dotted(orderInFull(version, p), directionsOf(p, version)),
          because(p, reason),
        ),
        cell(by),
      ],
    ),
  });
}
