import type { CatchUpQuery, Held } from '@santun/domain/sync';
import { addMinutes, dayOf } from '@santun/domain/time';
import { and, between, eq, gte, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { found, prepared } from '../platform/database/queries.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import { residentAbsences } from '../residents/residents.tables.ts';

// A readmission is stamped as it begins, and may commit after a read that began later.
const OVERLAP_MINUTES = 2;

export interface CatchUp {
  held: Held;
  /** The values for `hasChanged`. None, when the phone needs every row. */
  changes?: { mark: number };
}

// A restored row may bear any number. This is read with the rows, or one written again meanwhile would be left out.
const NEXT_TRANSACTION = sql`(select pg_snapshot_xmax(pg_current_snapshot())::text::bigint)`;

/** The rows written since a phone's last reply. */
export function hasChanged({ changed_in }: { changed_in: PgColumn }): SQL {
  return between(changed_in, sql.placeholder('mark'), NEXT_TRANSACTION);
}

const selectState = prepared(db =>
  db
    .select({
      // Unlike a time, the oldest open transaction cannot be passed by a slow commit.
      oldest: sql<number>`pg_snapshot_xmin(open)::text::float8`,
      readmissions: db.$count(
        residentAbsences,
        and(
          eq(residentAbsences.kind, 'inactive'),
          gte(residentAbsences.ends_at, sql.placeholder('from')),
        ),
      ),
    })
    .from(sql`pg_current_snapshot() open`),
);

/** Begins a read of something that phones hold for the whole centre. */
export async function catchUp(
  scope: CentreScope,
  { since, mark }: CatchUpQuery,
): Promise<CatchUp> {
  const { now, timezone } = scope;
  const from = addMinutes(since ?? now, -OVERLAP_MINUTES);
  const { oldest, readmissions } = found(
    await selectState(scope).execute({ from }),
  );
  // A phone starts afresh each day, and after a readmission, which brings back records that it lacks.
  const is_partial =
    since != null &&
    mark != null &&
    mark <= oldest &&
    from <= now &&
    dayOf(since, timezone) === dayOf(now, timezone) &&
    readmissions === 0;
  return {
    held: { as_of: now, mark: oldest, is_partial },
    changes: is_partial ? { mark } : undefined,
  };
}
