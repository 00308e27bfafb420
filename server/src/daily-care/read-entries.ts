import {
  countedEntries,
  type CareContent,
  type CareEntry,
} from '@santun/domain/daily-care';
import { addHours, type Instant } from '@santun/domain/time';
import {
  and,
  desc,
  getTableColumns,
  gte,
  inArray,
  lt,
  type SQL,
} from 'drizzle-orm';
import { compact, intersection, omit, unionBy, uniq } from 'es-toolkit';
import { nameOf } from '../accounts/names.ts';
import { amendmentsOf } from '../amendments/amendments.ts';
import { asJson } from '../platform/database/as-json.ts';
import type { Db } from '../platform/database/driver.ts';
import {
  isAmong,
  prepared,
  type Select,
} from '../platform/database/queries.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import { careEntries } from './daily-care.tables.ts';

export const wholeEntry = asJson({
  ...omit(getTableColumns(careEntries), [
    'centre_id',
    'sequence',
    'changed_in',
  ]),
  author_name: nameOf<string>(careEntries.author),
  amendments: amendmentsOf<CareContent>(careEntries),
});

function entriesWhere(
  db: Db,
  where: SQL | undefined,
  most?: number,
): Select<{ entry: CareEntry }> {
  const query = db
    .select({ entry: wholeEntry })
    .from(careEntries)
    .where(where)
    .orderBy(desc(careEntries.occurred_at), desc(careEntries.sequence));
  return most ? query.limit(most) : query;
}

/** Newest first, the struck ones included. */
export async function readCareEntries(
  { db }: CentreScope,
  where: SQL | undefined,
  most?: number,
): Promise<CareEntry[]> {
  const rows = await entriesWhere(db, where, most).execute();
  return rows.map(row => row.entry);
}

/** As `readCareEntries`, for a busy query. */
export function careEntriesReader(
  where: SQL | undefined,
): (
  scope: CentreScope,
  values: Record<string, unknown>,
) => Promise<CareEntry[]> {
  const select = prepared(db => entriesWhere(db, where));
  return async (scope, values) =>
    (await select(scope).execute(values)).map(row => row.entry);
}

/** These residents' entries from one moment up to, but not at, another. Either end may be open. */
export function careOf(
  residentIds: string[],
  { from, until }: { from?: Instant | null; until?: Instant | null } = {},
): SQL | undefined {
  return and(
    isAmong(careEntries.resident_id, residentIds),
    from ? gte(careEntries.occurred_at, from) : undefined,
    until ? lt(careEntries.occurred_at, until) : undefined,
  );
}

/** As `countedEntries`, for entries whose meals may have other records beyond the period that was read. */
export async function thoseCounted(
  scope: CentreScope,
  newestFirst: CareEntry[],
): Promise<CareEntry[]> {
  const ofMeals = newestFirst.filter(({ meal }) => meal);
  const [last, first] = [ofMeals[0], ofMeals.at(-1)];
  if (!first || !last) return countedEntries(newestFirst, scope.timezone);
  const rivals = await readCareEntries(
    scope,
    and(
      careOf(uniq(ofMeals.map(({ resident_id }) => resident_id)), {
        from: addHours(first.occurred_at, -24),
        until: addHours(last.occurred_at, 24),
      }),
      inArray(careEntries.meal, uniq(compact(ofMeals.map(({ meal }) => meal)))),
    ),
  );
  const all = unionBy(newestFirst, rivals, ({ id }) => id);
  return intersection(newestFirst, countedEntries(all, scope.timezone));
}
