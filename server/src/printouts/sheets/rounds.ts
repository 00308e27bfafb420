import {
  asNeededUse,
  byRound,
  chartEntries,
  currentVersion,
  doseAndRoute,
  givingsOf,
  inMarOrder,
  isActive,
  orderConcern,
  orderInFull,
  periodOf,
  periodOfDay,
  recentUse,
  recordTitle,
  rivalReport,
  rivalReports,
  scheduleOf,
  standingRecord,
  versionOf,
  type ChartedOrder,
  type MarEntry,
  type OrderVersion,
  type Period,
} from '@santun/domain/medication';
import type { Resident } from '@santun/domain/residents';
import { dotted, message } from '@santun/domain/text';
import { addDays, addHours, type Day } from '@santun/domain/time';
import { ne } from 'drizzle-orm';
import { compact, groupBy, range } from 'es-toolkit';
import { readChart } from '../../medication/read-chart.ts';
import { invalid } from '../../platform/http/problem.ts';
import { residents } from '../../residents/residents.tables.ts';
import type { Band, Cell, Part, Table } from '../pdf/document.ts';
import { allergyCell, nameCell, readResidents, statusOf } from './identity.ts';
import { allergyWarning, directionsOf } from './orders.ts';
import { inSteps, type Printing, type Sheet } from './printing.ts';
import { cell, oneLine, small, strong, tableOf } from './tables.ts';

const DAYS_AHEAD = 7;
const MOST_AS_NEEDED_LINES = 6;
const SIGNING_HEIGHT = 24;
const TO_FILL_IN = ['given', 'signature', 'notGiven'] as const;

interface ResidentDay {
  resident: Resident;
  orders: ChartedOrder[];
  doses: MarEntry[];
}

async function readDay(
  p: Printing,
  resident: Resident,
  day: Period,
): Promise<ResidentDay> {
  // The past 24 hours count towards an as-needed limit.
  const period = periodOf(addHours(p.now, -24), day.until, p.timezone);
  const chart = await p.read(scope =>
    readChart(scope, period, { residentId: resident.id, withLastGiven: true }),
  );
  // Unlike the Round tab, this lists whoever is away: they may be back before the power is.
  const doses = chartEntries(chart, day, p).filter(
    ({ as_needed, administered_by, status }) =>
      !as_needed && administered_by === 'staff' && status !== 'cancelled',
  );
  return { resident, orders: chart.orders, doses: inMarOrder(doses) };
}

function medicineCell(
  p: Printing,
  { allergies }: Resident,
  order: ChartedOrder,
  version: OrderVersion,
): Cell {
  return cell(
    strong(version.drug),
    doseAndRoute(version, p),
    directionsOf(p, version),
    allergyWarning(p, order, allergies, version),
  );
}

function boxesToSign(
  p: Printing,
  { is_insulin, stock_unit }: OrderVersion,
): Cell[] {
  return [
    cell(),
    cell(),
    cell(
      is_insulin && small(p.say('printouts.rounds.insulin')),
      stock_unit && small(p.say('printouts.rounds.witness')),
    ),
  ];
}

/** A dose that fell due before its order was stopped or changed must not be given as printed. */
function orderWarning(
  p: Printing,
  order: ChartedOrder,
  { order_version }: MarEntry,
): string | undefined {
  const concern = orderConcern(order, order_version);
  if (!concern) return undefined;
  const name = p.say(`medication.concerns.${concern}`);
  if (order.stopped_at) return name;
  const now = currentVersion(order);
  return p.labelled(name, dotted(orderInFull(now, p), directionsOf(p, now)));
}

function doseBand(
  p: Printing,
  { resident, orders }: ResidentDay,
  dose: MarEntry,
): Band {
  const order = orders.find(
    ({ id }) => id === dose.medication_id,
  ) as ChartedOrder;
  const version = versionOf(order, dose.order_version);
  const record = standingRecord(dose.records);
  // A dose that is already recorded has no empty box, so that nobody gives it again.
  const recorded: Cell | undefined = record && {
    ...cell(
      strong(dotted(recordTitle(record, p), dose.by_name)),
      record.reason,
    ),
    span: TO_FILL_IN.length,
    fill: 'light',
  };
  const warning = !record && orderWarning(p, order, dose);
  const { content } = medicineCell(p, resident, order, version);
  const row = [
    cell(strong(p.time(dose.scheduled_at))),
    cell(
      ...content,
      warning && strong(warning),
      ...rivalReports(dose.records).map(rival => strong(rivalReport(rival, p))),
    ),
    ...(recorded ? [recorded] : boxesToSign(p, version)),
  ];
  return { rows: [row] };
}

function asNeededBands(
  p: Printing,
  { resident, orders }: ResidentDay,
  day: Day,
): Band[] {
  return orders.flatMap(order => {
    const version = currentVersion(order);
    const { pattern, administered_by, start, max_per_day } = version;
    if (pattern !== 'as_needed' || administered_by !== 'staff') return [];
    if (start > day || !isActive(order, day)) return [];
    const given = givingsOf(version, order, orders, day);
    const use = asNeededUse(version, given, p.now);
    const { content } = medicineCell(p, resident, order, version);
    const lines = Math.min(max_per_day ?? Infinity, MOST_AS_NEEDED_LINES);
    return {
      lead: {
        ...cell(...content, scheduleOf(version, p), small(recentUse(use, p))),
        span: 2,
      },
      rows: range(lines).map(() => boxesToSign(p, version)),
    };
  });
}

function residentTable(p: Printing, resident: Resident, bands: Band[]): Table {
  const name = cell(
    ...nameCell(p, resident, 10.5).content,
    resident.away_reason &&
      strong(dotted(statusOf(p, resident), p.say('printouts.rounds.away'))),
    resident.review_due_since && strong(p.say('residents.review.due')),
  );
  const columns = [
    { ...cell(small(p.say('medication.order.medicine'))), span: 2 },
    ...TO_FILL_IN.map(column =>
      cell(small(p.say(`printouts.rounds.${column}`))),
    ),
  ];
  return {
    look: 'grid',
    widths: [36, 0, 58, 76, 116],
    minRowHeight: SIGNING_HEIGHT,
    head: [
      [
        { ...name, span: 2, fill: 'light' },
        { fill: 'light', ...allergyCell(p, resident), span: 3 },
      ],
      columns,
    ],
    bands,
  };
}

/** Each round starts a page, so that it can go with the trolley. */
function wardParts(
  p: Printing,
  ward: string,
  people: ResidentDay[],
  day: Day,
): Part[] {
  const part = (
    name: string,
    bandsOf: (one: ResidentDay) => Band[],
  ): Part | false => {
    const tables = people
      .map(one => residentTable(p, one.resident, bandsOf(one)))
      .filter(({ bands }) => bands.length > 0);
    const advice = cell(
      strong(p.day(day, 'longWeekdayDate'), 11),
      small(p.say('printouts.rounds.advice')),
    );
    const header = [tableOf('plain', [0], [[advice]])];
    return (
      tables.length > 0 && {
        title: dotted(name, oneLine(ward)),
        header,
        tables,
      }
    );
  };
  const ofWard = byRound(
    people.flatMap(({ doses }) => doses),
    p.timezone,
  );
  return compact([
    ...ofWard.map(({ round, entries }) => {
      const dosesOf = groupBy(entries, ({ resident_id }) => resident_id);
      return part(p.say(`medication.rounds.${round.name}`), one =>
        (dosesOf[one.resident.id] ?? []).map(dose => doseBand(p, one, dose)),
      );
    }),
    part(p.say('medication.asNeeded.available'), one =>
      asNeededBands(p, one, day),
    ),
  ]);
}

export const rounds: Sheet = async (p, { ward, date }) => {
  const day = date ?? addDays(p.today, 1);
  if (day < p.today || day > addDays(p.today, DAYS_AHEAD))
    throw invalid({
      '': message('printouts.rounds.outOfReach', { days: DAYS_AHEAD }),
    });
  const period = periodOfDay(day, p.timezone);
  const current = await readResidents(
    p,
    ward,
    ne(residents.status, 'inactive'),
  );
  const people = await inSteps(p, current, one => readDay(p, one, period));
  const placeOf = ({ resident }: ResidentDay): string =>
    resident.status === 'homecare'
      ? p.say('residents.statuses.homecare')
      : resident.ward;
  const parts = [...new Set(people.map(placeOf))].flatMap(place =>
    wardParts(
      p,
      place,
      people.filter(one => placeOf(one) === place),
      day,
    ),
  );
  if (parts.length === 0)
    throw invalid({ '': message('printouts.rounds.noDoses') });
  return { about: { ward, date: day }, parts };
};
