import { DEFAULT_TIMEZONE as timezone, instantAt } from '../src/time/index.ts';
import {
  dosePrefixOf,
  entriesOf,
  inMarOrder,
  nextVersion,
  orderSchema,
  periodOfDay,
  prescriptionOf,
} from '../src/medication/index.ts';

/** A time on Monday 1 March 2027, or on another day of that month: `02 00:10`. */
export function at(when: string) {
  const [time, day = '01'] = when.split(' ').reverse();
  return instantAt(`2027-03-${day}`, time, timezone);
}

export const prescribe = fields =>
  prescriptionOf(
    orderSchema.validateSync({
      drug: 'Amlodipine',
      dose: '5 mg',
      route: 'oral',
      times: ['08:00'],
      start: '2027-03-01',
      ...fields,
    }),
  );

/** An order entered at 07:00, and then changed at each of the given times. */
export function orderOf(fields = {}, changes = {}, more = {}) {
  const versions = [];
  for (const [time, change] of Object.entries({ '07:00': {}, ...changes }))
    versions.push(
      nextVersion(
        versions.at(-1),
        prescribe({ ...fields, ...change }),
        at(time),
        'Kavitha',
      ),
    );
  const id = fields.drug ?? 'order';
  return {
    id,
    resident_id: 'tan',
    dose_prefix: dosePrefixOf(id),
    created_at: at('07:00'),
    stopped_at: null,
    override: null,
    records: [],
    versions,
    ...more,
  };
}

export const entriesOn = (
  order,
  { day = '2027-03-01', now = '07:00', absences = [] } = {},
) =>
  inMarOrder(
    entriesOf({ order, absences }, periodOfDay(day, timezone), {
      now: at(now),
      timezone,
    }),
  );
export const given = ({ id, scheduled_at }, time) => ({
  id: time,
  dose_id: id,
  order_version: 1,
  scheduled_at,
  status: 'given',
  by: 'siti',
  acted_at: at(time),
  given_at: at(time),
});
