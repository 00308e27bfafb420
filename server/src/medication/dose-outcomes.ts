import type { DoseCounts } from '@santun/domain/analytics';
import { ON_TIME_MINUTES } from '@santun/domain/medication';
import type { Day } from '@santun/domain/time';
import { sql } from 'drizzle-orm';
import { found, rowsOf } from '../platform/database/queries.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import { residentAbsences } from '../residents/residents.tables.ts';
import {
  doseRecords,
  medicationVersions,
  missedDoses,
} from './medication.tables.ts';

// Lateness is in whole minutes, so a dose is on time to the end of its last one.
const isOnTime = sql`
  delay >= make_interval(mins => ${-ON_TIME_MINUTES})
  and delay < make_interval(mins => ${ON_TIME_MINUTES + 1})`;

/**
 * How these days' scheduled, staff-given doses ended. A year holds a great many
 * records and few amendments, so this looks for the amendments and sorts nothing.
 */
export async function doseOutcomes(
  scope: CentreScope,
  from: Day,
  to: Day,
): Promise<DoseCounts> {
  const counting = sql`
    with last_records as not materialized (
      select * from ${doseRecords} r
      where not r.lost and not exists (
        select from ${doseRecords} later
        where later.position > 0 and not later.lost
          and later.dose_id = r.dose_id and later.position > r.position
      )
    ), standing as not materialized (
      select * from last_records where status <> 'entered_in_error'
    ), rivals_of_struck as (
      select rival.* from last_records struck, lateral (
        select * from ${doseRecords} r
        where r.dose_id = struck.dose_id and r.position < struck.position and r.lost and r.status = 'given'
          and not exists (select from ${doseRecords} s where s.dose_id = r.dose_id and s.strikes = r.id)
        order by r.position limit 1
      ) rival
      where struck.status = 'entered_in_error' and struck.day between ${from} and ${to}
    ), outcomes as (
      select status, given_at - scheduled_at as delay
      from (table standing union all table rivals_of_struck) r
      where day between ${from} and ${to} and (medication_id, order_version) not in (
        select medication_id, version from ${medicationVersions}
        where pattern = 'as_needed' or administered_by <> 'staff'
      )
      union all
      select 'missed', null from ${missedDoses} m
      where m.day between ${from} and ${to}
        and not exists (select from standing where dose_id = m.id)
        and not exists (select from rivals_of_struck where dose_id = m.id)
        and not exists (
          select from ${residentAbsences} a
          where a.resident_id = m.resident_id and tstzrange(a.starts_at, a.ends_at)
            @> any(array[m.missed_at - make_interval(mins => ${ON_TIME_MINUTES}), m.missed_at])
        )
    )
    select
      count(*) filter (where ${isOnTime})::int as on_time,
      count(*) filter (where not (${isOnTime}))::int as off_time,
      count(*) filter (where status = 'missed')::int as missed,
      count(*) filter (where status = 'refused')::int as refused,
      count(*) filter (where status = 'held')::int as held
    from outcomes`;
  return found(await rowsOf<DoseCounts>(scope, counting));
}
