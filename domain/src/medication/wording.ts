import { dotted, type Voice, type Words } from '../text/index.ts';
import { addDays } from '../time/index.ts';
import type { DoseRecord } from './dose.ts';
import type { Prescription } from './order.ts';
import { timeGiven, type AsNeededUse } from './spacing.ts';

/** The routes that the form offers. The API takes any text. */
export const ROUTES = [
  'oral',
  'feeding_tube',
  'sublingual',
  'subcutaneous',
  'intramuscular',
  'inhaled',
  'topical',
  'patch',
  'eye',
  'ear',
  'nasal',
  'rectal',
] as const;

const A_SUNDAY = '2023-01-01';

export function routeName(route: string, { say }: Words): string {
  const known = ROUTES.find(name => name === route);
  return known ? say(`medication.routes.${known}`) : route;
}

export function doseAndRoute(
  { dose, route }: Pick<Prescription, 'dose' | 'route'>,
  words: Words,
): string {
  return dotted(dose, routeName(route, words));
}

export function weekdayName(weekday: number, { day }: Voice): string {
  return day(addDays(A_SUNDAY, weekday), 'weekday');
}

export function scheduleOf(order: Prescription, voice: Voice): string {
  return voice.say(`medication.schedules.${order.pattern}`, {
    times: voice.list(order.times),
    days: voice.list(
      order.weekdays?.map(weekday => weekdayName(weekday, voice)) ?? [],
    ),
    every: order.every_days ?? '',
    day: voice.day(order.start),
    indication: order.indication ?? '',
    gap: voice.duration((order.min_gap_hours ?? 0) * 60),
    most: order.max_per_day ?? '',
  });
}

export function orderInFull(order: Prescription, voice: Voice): string {
  return dotted(
    order.drug,
    doseAndRoute(order, voice),
    scheduleOf(order, voice),
  );
}

export function recordTitle(
  {
    status,
    given_at,
    units,
    site,
  }: Pick<DoseRecord, 'status' | 'given_at' | 'units' | 'site'>,
  { say, time }: Voice,
): string {
  return dotted(
    given_at
      ? say('medication.givenAt', { time: time(given_at) })
      : say(`medication.statuses.${status}`),
    units !== undefined &&
      say('medication.insulin.unitCount', { count: units }),
    site && say(`medication.insulin.sites.${site}`),
  );
}

export function recentUse(
  { lastGivenAt, countIn24Hours }: AsNeededUse,
  { say, moment }: Voice,
): string {
  return lastGivenAt
    ? say('medication.asNeeded.lastGiven', {
        when: moment(lastGivenAt),
        doses: countIn24Hours,
      })
    : say('medication.asNeeded.neverGiven');
}

export function rivalReport(record: DoseRecord, { say, time }: Voice): string {
  return say('medication.rivalReport', {
    name: record.by_name,
    time: time(timeGiven(record)),
  });
}
