import {
  timeGiven,
  type AsNeededUse,
  type Concern,
  type DoseRecord,
  type Prescription,
  type Round,
  type RoundSummary,
} from '@santun/domain/medication';
import { message } from '@santun/domain/text';
import { addDays } from '@santun/domain/time';
import { i18n, say } from '../../i18n/i18n.ts';
import { list } from '../../i18n/phrases.ts';
import type { Format } from '../../i18n/useFormat.ts';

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

export function dotted(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

export function routeName(route: string): string {
  const known = ROUTES.find(name => name === route);
  return known ? i18n.t(`medication.routes.${known}`) : route;
}

export function doseAndRoute({
  dose,
  route,
}: Pick<Prescription, 'dose' | 'route'>): string {
  return dotted(dose, routeName(route));
}

export function weekdayName(weekday: number, format: Format): string {
  return format.day(addDays(A_SUNDAY, weekday), 'weekday');
}

export function scheduleOf(order: Prescription, format: Format): string {
  return i18n.t(`medication.schedules.${order.pattern}`, {
    times: list(order.times),
    days: list(
      order.weekdays?.map(weekday => weekdayName(weekday, format)) ?? [],
    ),
    every: order.every_days,
    day: format.day(order.start),
    indication: order.indication,
    gap: format.duration((order.min_gap_hours ?? 0) * 60),
    most: order.max_per_day,
  });
}

export function orderInFull(order: Prescription, format: Format): string {
  return dotted(order.drug, doseAndRoute(order), scheduleOf(order, format));
}

export function roundName({ name }: Round): string {
  return i18n.t(`medication.rounds.${name}`);
}

/** What follows a round's first time, when its doses are not all due at once. */
export function roundEnd(
  { first_at, last_at }: RoundSummary,
  format: Format,
): string {
  return last_at === first_at ? '' : `–${format.time(last_at)}`;
}

export function recordTitle(
  {
    status,
    given_at,
    units,
    site,
  }: Pick<DoseRecord, 'status' | 'given_at' | 'units' | 'site'>,
  format: Format,
): string {
  return dotted(
    given_at
      ? i18n.t('medication.givenAt', { time: format.time(given_at) })
      : i18n.t(`medication.statuses.${status}`),
    units !== undefined &&
      i18n.t('medication.insulin.unitCount', { count: units }),
    site && i18n.t(`medication.insulin.sites.${site}`),
  );
}

export function recentUse(
  { lastGivenAt, countIn24Hours }: AsNeededUse,
  format: Format,
): string {
  return lastGivenAt
    ? i18n.t('medication.asNeeded.lastGiven', {
        when: format.moment(lastGivenAt),
        doses: countIn24Hours,
      })
    : i18n.t('medication.asNeeded.neverGiven');
}

export function concernName(concern: Concern): string {
  return say(message(`medication.concerns.${concern}`));
}

export function rivalReport(record: DoseRecord, format: Format): string {
  return i18n.t('medication.rivalReport', {
    name: record.by_name,
    time: format.time(timeGiven(record)),
  });
}

export function givenBefore(record: DoseRecord, format: Format): string {
  return i18n.t('medication.givenBefore', {
    name: record.by_name,
    when: format.moment(timeGiven(record)),
  });
}
