import type { CatchUpQuery, Held } from '@santun/domain/sync';
import { addMinutes, dayOf, type Instant } from '@santun/domain/time';
import { and, between, eq, gte, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { found, rowsOf } from '../platform/database/queries.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import { residentAbsences } from '../residents/residents.tables.ts';

// A readmission is stamped as it begins, and may commit after a read that began later.
const OVERLAP_MINUTES = 2;

export interface CatchUp {
  held: Held;
  /** The rows written since the phone's last reply. No condition, when it needs them all. */
  changed: (table: { changed_in: PgColumn }) => SQL | undefined;
}

/** A phone starts afresh each day, and after a readmission, which brings back records that it lacks. */
async function canCatchUp(
  { db, now, timezone }: CentreScope,
  since: Instant,
): Promise<boolean> {
  const from = addMinutes(since, -OVERLAP_MINUTES);
  if (from > now || dayOf(since, timezone) !== dayOf(now, timezone))
    return false;
  const readmissions = await db.$count(
    residentAbsences,
    and(
      eq(residentAbsences.kind, 'inactive'),
      gte(residentAbsences.ends_at, from),
    ),
  );
  return readmissions === 0;
}

/** Begins a read of something that phones hold for the whole centre. */
export async function catchUp(
  scope: CentreScope,
  { since, mark }: CatchUpQuery,
): Promise<CatchUp> {
  // Unlike a time, the oldest open transaction cannot be passed by a slow commit.
  const { oldest, next } = found(
    await rowsOf<{ oldest: number; next: number }>(
      scope,
      sql`select pg_snapshot_xmin(open)::text::float8 as oldest, pg_snapshot_xmax(open)::text::float8 as next
        from pg_current_snapshot() open`,
    ),
  );
  const is_partial =
    since != null &&
    mark != null &&
    mark <= oldest &&
    (await canCatchUp(scope, since));
  return {
    held: { as_of: scope.now, mark: oldest, is_partial },
    changed: ({ changed_in }) =>
      is_partial ? between(changed_in, mark, next) : undefined,
  };
}
