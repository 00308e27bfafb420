import {
  concernsOf,
  currentVersion,
  doseAndRoute,
  entriesOf,
  givingsOf,
  inMarOrder,
  isActive,
  LONGEST_GAP_DAYS,
  periodOf,
  scheduleOf,
  timeGiven,
  versionOf,
  type Chart,
  type ChartedOrder,
  type Period,
} from '@santun/domain/medication';
import type { Resident } from '@santun/domain/residents';
import { dotted } from '@santun/domain/text';
import { addDays, addHours, startOfDay } from '@santun/domain/time';
import { partition, sortBy } from 'es-toolkit';
import { readChart } from '../../medication/read-chart.ts';
import type { Cell, Content, Table } from '../pdf/document.ts';
import { allergyLine } from './identity.ts';
import { because } from './history.ts';
import { allergyWarning, directionsOf, readStops } from './orders.ts';
import type { Printing } from './printing.ts';
import {
  cell,
  listTable,
  small,
  strong,
  tableOf,
  type Optional,
} from './tables.ts';

const RECENT = { days: LONGEST_GAP_DAYS };

/** Counts a report that lost a conflict too: the drug may have gone in. */
function lastGiven(
  p: Printing,
  order: ChartedOrder,
  { orders }: Chart,
): Optional<Content>[] {
  const current = currentVersion(order);
  const others = isActive(order, p.today) ? orders : [];
  const given = givingsOf(current, order, others, p.today);
  const last = given.at(-1);
  if (!last) return [p.say('printouts.transfer.notLately', RECENT)];
  const taken = versionOf(
    orders.find(({ records }) => records.includes(last)) ?? order,
    last.order_version,
  );
  const dayAgo = addHours(p.now, -24);
  const doses = given.filter(record => timeGiven(record) > dayAgo).length;
  const concerns = concernsOf(
    order.records.filter(({ acted_at }) => acted_at > dayAgo),
  );
  return [
    strong(p.moment(timeGiven(last))),
    dotted(
      taken.drug !== current.drug && taken.drug,
      taken.dose !== current.dose && taken.dose,
      last.units !== undefined &&
        p.say('medication.insulin.unitCount', { count: last.units }),
      current.pattern === 'as_needed' &&
        p.say('printouts.transfer.inADay', { doses }),
    ),
    ...concerns.map(name => strong(p.say(`medication.concerns.${name}`), 7.5)),
  ];
}

/** The latest dose that has fallen due, if it was not given. */
function lastOmission(
  p: Printing,
  order: ChartedOrder,
  { absences }: Chart,
  period: Period,
): Optional<Content> {
  const entry = inMarOrder(entriesOf({ order, absences }, period, p)).findLast(
    ({ status, scheduled_at, by }) =>
      by ??
      (scheduled_at <= p.now && status !== 'due' && status !== 'cancelled'),
  );
  if (!entry || entry.status === 'given') return undefined;
  const status = p.say(
    entry.absence === 'away' && !entry.by
      ? 'medication.heldAway'
      : `medication.statuses.${entry.status}`,
  );
  return small(
    dotted(p.labelled(status, p.moment(entry.scheduled_at)), entry.reason),
  );
}

export async function currentMedicines(
  p: Printing,
  resident: Resident,
): Promise<Table[]> {
  const { id, allergies, review_due_since } = resident;
  // Reaches into tomorrow, whose first dose may have been given early.
  const period = periodOf(
    startOfDay(addDays(p.today, -RECENT.days), p.timezone),
    startOfDay(addDays(p.today, 2), p.timezone),
    p.timezone,
  );
  const chart = await p.read(scope =>
    readChart(scope, period, { residentId: id, withLastGiven: true }),
  );
  const stops = await p.read(scope => readStops(scope, id));
  const [active, ended] = partition(
    sortBy(chart.orders, [
      order => currentVersion(order).pattern === 'as_needed',
      order => currentVersion(order).drug.toLowerCase(),
    ]),
    order => isActive(order, p.today),
  );

  const rowOf = (order: ChartedOrder): Cell[] => {
    const version = currentVersion(order);
    const stopped =
      order.stopped_at &&
      p.labelled(p.say('medication.order.stopped'), p.moment(order.stopped_at));
    return [
      cell(
        strong(version.drug),
        doseAndRoute(version, p),
        allergyWarning(p, order, allergies),
      ),
      cell(
        scheduleOf(version, p),
        directionsOf(p, version),
        stopped && strong(stopped),
        because(p, stops[order.id]?.reason),
      ),
      cell(
        ...lastGiven(p, order, chart),
        lastOmission(p, order, chart, period),
      ),
    ];
  };
  const columns: [string, number][] = [
    [p.say('medication.order.medicine'), 0],
    [p.say('printouts.when'), 0],
    [p.say('printouts.transfer.lastGiven'), 140],
  ];
  const review = cell(strong(p.say('printouts.transfer.notReviewed')));
  return [
    ...(review_due_since ? [tableOf('boxed', [0], [[review]])] : []),
    ...listTable({
      title: p.say('printouts.transfer.medicines', { total: active.length }),
      columns,
      reminder: allergyLine(p, resident),
      rows: active.map(rowOf),
      empty: p.say('printouts.nothingRecorded'),
    }),
    ...listTable({
      title: p.say('printouts.transfer.ended', RECENT),
      columns,
      rows: ended.map(rowOf),
    }),
  ];
}
