import { compact, isEqual, pick } from 'es-toolkit';
import type { Day, Instant } from '../time/index.ts';
import { allergyStanding } from './cautions.ts';
import type { ChartedOrder, Concern, DoseRecord, MarEntry } from './dose.ts';
import { covers, type DoseSource } from './entries.ts';
import { currentVersion, versionOf, type Order } from './order.ts';
import { givingsOf, givingTooClose, limitsBroken } from './spacing.ts';

const WHAT_AND_WHEN = [
  'drug',
  'dose',
  'route',
  'instructions',
  'pattern',
  'times',
  'start',
  'end',
  'weekdays',
  'every_days',
  'administered_by',
] as const;

/** What has become of the order since the version that a dose is for. */
export function orderConcern(
  order: Order,
  orderVersion: number,
): 'order_stopped' | 'order_changed' | undefined {
  if (order.stopped_at) return 'order_stopped';
  const [then, now] = [versionOf(order, orderVersion), currentVersion(order)];
  return isEqual(pick(then, WHAT_AND_WHEN), pick(now, WHAT_AND_WHEN))
    ? undefined
    : 'order_changed';
}

/** A dose, with all that bears on recording it. */
export interface DoseAtHand extends DoseSource {
  entry: MarEntry;
  allergies: string;
  /** The resident's other orders, of which those that stopped or ended lately matter. */
  others: readonly ChartedOrder[];
  today: Day;
}

function otherGivings({
  entry,
  order,
  others,
  today,
}: DoseAtHand): DoseRecord[] {
  const medicine = versionOf(order, entry.order_version);
  return givingsOf(medicine, order, others, today).filter(
    ({ dose_id }) => dose_id !== entry.id,
  );
}

/** Another dose of the medicine, on top of which this scheduled one would come. */
export function doseTooClose(
  dose: DoseAtHand,
  givenAt: Instant,
): DoseRecord | undefined {
  const { entry, order } = dose;
  if (entry.as_needed) return undefined;
  const version = versionOf(order, entry.order_version);
  return givingTooClose(version, otherGivings(dose), givenAt);
}

/** What stands against giving a dose. The phone warns of these; the server keeps the report and alerts. */
export function concernsAbout(dose: DoseAtHand, givenAt: Instant): Concern[] {
  const { entry, order, absences, allergies } = dose;
  const version = versionOf(order, entry.order_version);
  const current = currentVersion(order);
  const limits = current.pattern === 'as_needed' ? current : version;
  return compact([
    allergyStanding(order, allergies, version).needsOverride && 'allergy',
    orderConcern(order, entry.order_version),
    absences.some(absence => covers(absence, givenAt)) && 'resident_absent',
    doseTooClose(dose, givenAt) && 'too_close',
    ...(entry.as_needed
      ? limitsBroken(limits, otherGivings(dose), givenAt)
      : []),
  ]);
}
