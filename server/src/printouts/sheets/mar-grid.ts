import {
  currentVersion,
  doseAndRoute,
  givings,
  rivalReports,
  scheduleOf,
  standingRecord,
  timeGiven,
  type DoseRecord,
  type MarEntry,
  type Order,
  type OrderVersion,
} from '@santun/domain/medication';
import { dayOf, monthEnd, type Day } from '@santun/domain/time';
import { groupBy, sortBy, union } from 'es-toolkit';
import type { Band, Cell, Content, Table } from '../pdf/document.ts';
import { siteNumber, type Code } from './mar-key.ts';
import type { Month } from './months.ts';
import { directionsOf } from './orders.ts';
import type { Printing } from './printing.ts';
import {
  cell,
  centred,
  factTable,
  heading,
  strong,
  type Optional,
} from './tables.ts';

const TINY = 5.5;
const NOT_DUE: Cell = { content: [], fill: 'light' };
const OMISSIONS: (Code | undefined)[] = ['refused', 'held', 'missed'];

interface Marks {
  initials: Map<string, string>;
  /** The entries that have a note, in the order of their numbers. */
  noted: MarEntry[];
}

function codeOf(entry: MarEntry, now: string): Code | undefined {
  const { status, by, scheduled_at } = entry;
  if (status === 'given' || status === 'due') return undefined;
  if (status !== 'held' || by) return status;
  // Nobody knows yet whether they will still be away.
  return scheduled_at <= now ? 'away' : undefined;
}

function doseCell(
  p: Printing,
  entries: MarEntry[],
  { initials, noted }: Marks,
): Cell {
  const signature = (by: string | null): Optional<Content> =>
    by && { text: initials.get(by) ?? '', size: 6.5 };
  const time = (at: string | null): Optional<Content> =>
    at && { text: p.time(at), size: TINY, muted: true };
  const box = centred(
    ...entries.flatMap(entry => {
      const code = codeOf(entry, p.now);
      const note = noted.indexOf(entry) + 1;
      return [
        code && strong(p.say(`printouts.mar.codes.${code}`), 8),
        signature(entry.by),
        time(entry.given_at),
        ...rivalReports(entry.records).flatMap(rival => [
          signature(rival.by),
          time(timeGiven(rival)),
        ]),
        note > 0 && strong(`[${note}]`, TINY),
      ];
    }),
  );
  const standsOut = entries.some(
    entry =>
      OMISSIONS.includes(codeOf(entry, p.now)) ||
      rivalReports(entry.records).length > 0,
  );
  return standsOut ? { ...box, fill: 'dark' } : box;
}

function rowsOf(
  p: Printing,
  { pattern, times, is_insulin }: OrderVersion,
  entries: MarEntry[],
  days: Day[],
  marks: Marks,
): Cell[][] {
  const row = (
    label: Content,
    chosen: MarEntry[],
    draw: (ofDay: MarEntry[]) => Cell,
    blank: Cell = NOT_DUE,
  ): Cell[] => {
    const byDay = groupBy(chosen, one => dayOf(one.scheduled_at, p.timezone));
    return [
      centred(label),
      ...days.map(day => (byDay[day] ? draw(byDay[day]) : blank)),
    ];
  };
  const label = (name: 'doses' | 'units' | 'site'): Content => ({
    text: p.say(`printouts.mar.${name}`),
    muted: true,
  });
  const detail =
    (read: (record?: DoseRecord) => Optional<string>) => (ofDay: MarEntry[]) =>
      centred(...ofDay.map(({ records }) => read(standingRecord(records))));

  if (pattern === 'as_needed') {
    const count = (ofDay: MarEntry[]): Cell =>
      centred(
        strong(`${givings(ofDay.flatMap(one => one.records)).length}`, 8),
      );
    return [row(label('doses'), entries, count, cell())];
  }
  const byTime = groupBy(entries, ({ scheduled_at }) => p.time(scheduled_at));
  return union(times, Object.keys(byTime))
    .sort()
    .flatMap(time => {
      const due = byTime[time] ?? [];
      const doses = row(strong(time), due, ofDay => doseCell(p, ofDay, marks));
      if (!is_insulin) return [doses];
      return [
        doses,
        row(
          label('units'),
          due,
          detail(record => record?.units?.toString()),
        ),
        row(
          label('site'),
          due,
          detail(record => siteNumber(record?.site)),
        ),
      ];
    });
}

/** A band for each version, so that every dose is beside what was ordered at the time. */
function bandsOf(
  p: Printing,
  { versions, stopped_at }: Order,
  entries: MarEntry[],
  { from, until, firstDay, days }: Month,
  marks: Marks,
): Band[] {
  return versions.flatMap((version, index) => {
    const { entered_at, start, end } = version;
    const own = entries.filter(one => one.order_version === version.version);
    const replacedAt = versions[index + 1]?.entered_at;
    const endedAt = replacedAt ?? stopped_at;
    const wasInForce =
      entered_at < until &&
      (endedAt ?? from) >= from &&
      start <= monthEnd(firstDay) &&
      (end ?? firstDay) >= firstDay;
    if (!wasInForce && own.length === 0) return [];
    const began =
      entered_at >= from &&
      p.say('printouts.mar.from', { when: p.moment(entered_at) });
    const ended =
      endedAt &&
      endedAt < until &&
      p.labelled(
        p.say(`medication.order.${replacedAt ? 'changed' : 'stopped'}`),
        p.moment(endedAt),
      );
    return {
      lead: cell(
        strong(version.drug, 8),
        { text: doseAndRoute(version, p), size: 7.5 },
        version.pattern !== 'daily' && scheduleOf(version, p),
        directionsOf(p, version),
        began && { text: began, muted: true },
        ended && strong(ended),
      ),
      rows: rowsOf(p, version, own, days, marks),
    };
  });
}

export function marGrid(
  p: Printing,
  {
    orders,
    entries,
    month,
  }: { orders: Order[]; entries: MarEntry[]; month: Month },
  marks: Marks,
): Table {
  const byOrder = groupBy(entries, ({ medication_id }) => medication_id);
  const bands = sortBy(orders, [
    order => currentVersion(order).pattern === 'as_needed',
    order => currentVersion(order).drug.toLowerCase(),
    'created_at',
  ]).flatMap(order => bandsOf(p, order, byOrder[order.id] ?? [], month, marks));
  if (bands.length === 0)
    return factTable(undefined, 1, [cell(p.say('printouts.mar.noOrders'))]);
  const dayHeading = (day: Day): Cell => ({
    ...centred(strong(p.day(day, 'dayOfMonth'), 7.5), {
      text: p.day(day, 'weekday'),
      size: TINY,
    }),
    fill: 'light',
  });
  const head: Cell[] = [
    heading(p.say('medication.order.medicine')),
    { ...heading(p.say('printouts.time')), align: 'centre' },
    ...month.days.map(dayHeading),
  ];
  return {
    look: 'chart',
    widths: [0, 29, ...month.days.map(() => 19)],
    head: [head],
    bands,
  };
}
