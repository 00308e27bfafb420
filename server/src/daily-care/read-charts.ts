import {
  heldSince,
  LANDMARKS,
  NO_TARGETS,
  packChart,
  WEIGHT_HISTORY_DAYS,
  type CareChart,
  type CareKind,
  type HeldCare,
  type Weighing,
} from '@santun/domain/daily-care';
import { addHours } from '@santun/domain/time';
import {
  and,
  desc,
  eq,
  getTableColumns,
  gte,
  inArray,
  lt,
  ne,
  not,
  sql,
  type SQL,
} from 'drizzle-orm';
import { alias, QueryBuilder, union } from 'drizzle-orm/pg-core';
import { groupBy, keyBy, pick } from 'es-toolkit';
import { asJson } from '../platform/database/as-json.ts';
import { isAmong, prepared } from '../platform/database/queries.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import { residents } from '../residents/residents.tables.ts';
import { hasChanged, type CatchUp } from '../sync/catch-up.ts';
import { careEntries, careTargets } from './daily-care.tables.ts';
import { careEntriesReader } from './read-entries.ts';
import { readTargets } from './targets.ts';

const { resident_id, occurred_at, sequence } = careEntries;
const chosen = sql.placeholder('residentIds');
const from = sql.placeholder('from');
const isRecent = and(isAmong(resident_id, chosen), gte(occurred_at, from));
const latest = alias(careEntries, 'latest');
const weighing = asJson(
  pick(getTableColumns(careEntries), ['id', 'occurred_at', 'weight_kg']),
);

/** One step down an index for each resident and kind, however long the history. */
function isLandmark(): SQL {
  const ofEachKind = Object.entries(LANDMARKS).map(([kind, details]) =>
    new QueryBuilder()
      .select({ id: latest.id })
      .from(latest)
      .where(
        and(
          eq(latest.resident_id, residents.id),
          eq(latest.kind, kind as CareKind),
          inArray(latest.detail, details),
          not(latest.struck),
        ),
      )
      .orderBy(desc(latest.occurred_at))
      .limit(1),
  );
  return sql`${careEntries.id} = any(array(
    select unnest(array[${sql.join(ofEachKind, sql`, `)}])
    from ${residents} where ${isAmong(residents.id, chosen)}))`;
}

const readRecent = careEntriesReader(isRecent);
const readOlder = careEntriesReader(and(isLandmark(), lt(occurred_at, from)));

const selectWeighings = prepared(db =>
  db
    .select({
      resident_id,
      all: sql<
        Weighing[]
      >`json_agg(${weighing} order by ${occurred_at}, ${sequence})`,
    })
    .from(careEntries)
    .where(
      and(isRecent, eq(careEntries.kind, 'weight'), not(careEntries.struck)),
    )
    .groupBy(resident_id),
);

const selectChanged = prepared(db =>
  union(
    db
      .select({ id: resident_id })
      .from(careEntries)
      .where(hasChanged(careEntries)),
    db
      .select({ id: careTargets.resident_id })
      .from(careTargets)
      .where(hasChanged(careTargets)),
  ),
);

const selectCurrent = prepared(db =>
  db
    .select({ id: residents.id })
    .from(residents)
    .where(ne(residents.status, 'inactive')),
);

/** What `dailyStatus` needs, for each of these residents. */
export async function readCareCharts(
  scope: CentreScope,
  residentIds: string[],
): Promise<CareChart[]> {
  if (residentIds.length === 0) return [];
  const held = { residentIds, from: heldSince(scope) };
  const [targets, recent, older, weighings] = await Promise.all([
    readTargets(scope, residentIds),
    readRecent(scope, held),
    readOlder(scope, held),
    selectWeighings(scope).execute({
      residentIds,
      from: addHours(scope.now, -24 * WEIGHT_HISTORY_DAYS),
    }),
  ]);
  const entriesOf = groupBy([...recent, ...older], row => row.resident_id);
  const weighingsOf = keyBy(weighings, row => row.resident_id);
  return residentIds.map(id => ({
    resident_id: id,
    targets: targets.get(id) ?? NO_TARGETS,
    entries: entriesOf[id] ?? [],
    weighings: weighingsOf[id]?.all ?? [],
  }));
}

/** Every current resident's chart or, where that is enough, only those that changed since a phone's last reply. */
export async function readHeldCare(
  scope: CentreScope,
  { held, changes }: CatchUp,
): Promise<HeldCare> {
  const wanted = await (changes ? selectChanged : selectCurrent)(scope).execute(
    changes,
  );
  const ids = wanted.map(({ id }) => id);
  return { ...held, charts: (await readCareCharts(scope, ids)).map(packChart) };
}
