import { ON_TIME_MINUTES } from '@santun/domain/medication';
import type { Day } from '@santun/domain/time';
import { sql } from 'drizzle-orm';
import { rowsOf } from '../platform/database/queries.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import { residentAbsences } from '../residents/residents.tables.ts';
import {
  doseRecords,
  medicationVersions,
  missedDoses,
} from './medication.tables.ts';

export interface DoseOutcomes {
  day: Day;
  on_time: number;
  off_time: number;
  refused: number;
  held: number;
  missed: number;
}

/** How each day's scheduled, staff-given doses ended. A day with none is left out. */
export function doseOutcomes(
  scope: CentreScope,
  from: Day,
  to: Day,
): Promise<DoseOutcomes[]> {
  return rowsOf<DoseOutcomes>(
    scope,
    sql`
      with last_records as (
        select distinct on (r.dose_id) r.dose_id, r.day, r.status, r.position, r.given_at - r.scheduled_at as delay
        from ${doseRecords} r
        join ${medicationVersions} v on v.medication_id = r.medication_id and v.version = r.order_version
        where r.day between ${from} and ${to} and not r.lost
          and v.pattern <> 'as_needed' and v.administered_by = 'staff'
        order by r.dose_id, r.position desc
      ), standing as (
        select dose_id, day, status, delay from last_records where status <> 'entered_in_error'
        union all
        select struck.dose_id, struck.day, 'given', rival.delay from last_records struck, lateral (
          select r.given_at - r.scheduled_at as delay from ${doseRecords} r
          where r.dose_id = struck.dose_id and r.position < struck.position and r.lost and r.status = 'given'
            and not exists (select from ${doseRecords} s where s.dose_id = r.dose_id and s.strikes = r.id)
          order by r.position limit 1
        ) rival
        where struck.status = 'entered_in_error'
      ), passed as (
        select m.id, m.day from ${missedDoses} m
        where m.day between ${from} and ${to} and not exists (
          select from ${residentAbsences} a
          where a.resident_id = m.resident_id and tstzrange(a.starts_at, a.ends_at) @> m.missed_at
        )
      ), outcomes as (
        select coalesce(r.day, passed.day) as day, coalesce(r.status, 'missed') as status,
          abs(floor(extract(epoch from r.delay) / 60)) <= ${ON_TIME_MINUTES} as on_time
        from standing r
        full join passed on passed.id = r.dose_id
      )
      select day::text,
        count(*) filter (where on_time)::int as on_time,
        count(*) filter (where not on_time)::int as off_time,
        count(*) filter (where status = 'refused')::int as refused,
        count(*) filter (where status = 'held')::int as held,
        count(*) filter (where status = 'missed')::int as missed
      from outcomes group by day order by day`,
  );
}
