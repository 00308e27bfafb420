import {
  doseAndRoute as doseAndRouteIn,
  routeName as routeIn,
  timeGiven,
  type Concern,
  type DoseRecord,
  type Prescription,
  type Round,
  type RoundSummary,
} from '@santun/domain/medication';
import { message } from '@santun/domain/text';
import { i18n, say } from '../../i18n/i18n.ts';
import { appWords } from '../../i18n/phrases.ts';
import type { Format } from '../../i18n/useFormat.ts';

export const routeName = (route: string): string => routeIn(route, appWords());

export const doseAndRoute = (
  order: Pick<Prescription, 'dose' | 'route'>,
): string => doseAndRouteIn(order, appWords());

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

export function concernName(concern: Concern): string {
  return say(message(`medication.concerns.${concern}`));
}

export function givenBefore(record: DoseRecord, format: Format): string {
  return i18n.t('medication.givenBefore', {
    name: record.by_name,
    when: format.moment(timeGiven(record)),
  });
}
