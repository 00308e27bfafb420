import type { Chart, ChartedOrder, Period } from '@santun/domain/medication';
import { addDays, dayOf, startOfDay, type Day } from '@santun/domain/time';
import {
  and,
  between,
  eq,
  gt,
  gte,
  isNull,
  lt,
  ne,
  or,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { asJson } from '../platform/database/as-json.ts';
import type { Db } from '../platform/database/driver.ts';
import {
  found,
  isAmong,
  prepared,
  type Select,
} from '../platform/database/queries.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import { JsonText } from '../platform/http/json-text.ts';
import {
  residentAbsences as absences,
  residents,
} from '../residents/residents.tables.ts';
import { hasChanged, type CatchUp } from '../sync/catch-up.ts';
import {
  doseRecords as records,
  medications,
  medicationVersions as versions,
} from './medication.tables.ts';
import { absencesWhere, chartedOrder, recordsWhere } from './order-rows.ts';

export interface Selection {
  /** With neither, every current resident. */
  residentId?: string;
  residentIds?: string[];
  /** In place of the orders that last into the period. */
  only?: SQL;
  /** Adds the latest doses of each order that is not daily, however long ago they were. */
  withLastGiven?: boolean;
}

type Whose = (resident: PgColumn) => SQL;

// Enough to find the last one given behind a few that were struck through.
const LATEST_RECORDS = 5;

export function lastsUntil(day: Day | Placeholder): SQL | undefined {
  return or(isNull(medications.last_day), gte(medications.last_day, day));
}

const from = sql.placeholder('from');
const firstDay = sql.placeholder('firstDay');
const onTheseDays = between(records.day, firstDay, sql.placeholder('lastDay'));
const isInPeriod = and(
  onTheseDays,
  // A changed order's dose may have been recorded under another time of its day.
  or(
    and(
      gte(records.scheduled_at, from),
      lt(records.scheduled_at, sql.placeholder('until')),
    ),
    gt(medications.version, 1),
  ),
);
const isNotDaily = sql`(select ${ne(versions.pattern, 'daily')} from ${versions} where ${and(
  eq(versions.medication_id, medications.id),
  eq(versions.version, medications.version),
)})`;
const wantsLastGiven = sql`${sql.placeholder('withLastGiven')} and ${isNotDaily}`;
const ofLastGiven = (column: SQL): SQL => sql`any(array(
  select ${column} from ${records} given
  where given.medication_id = ${medications.id} and given.status = 'given'
  order by given.day desc, given.given_at desc limit ${LATEST_RECORDS}))`;
const lastGiven = recordsWhere(
  sql`not ${isInPeriod} and ${records.dose_id} = ${ofLastGiven(sql`dose_id`)}`,
);

const orderInPeriod = chartedOrder(
  sql`${recordsWhere(isInPeriod)} ||
    case when ${wantsLastGiven} then ${lastGiven} end`,
  or(
    isNull(versions.replaced_at),
    // The eve's versions tell whether a dose was moved across midnight.
    gte(versions.replaced_at, sql.placeholder('eve')),
    sql`exists (select from ${records} where ${and(
      eq(records.medication_id, versions.medication_id),
      eq(records.order_version, versions.version),
      onTheseDays,
    )})`,
    sql`case when ${wantsLastGiven} then ${versions.version} = ${ofLastGiven(sql`order_version`)} end`,
  ),
);

const isCurrent: Whose = resident =>
  sql`${resident} in (select ${residents.id} from ${residents} where ${ne(residents.status, 'inactive')})`;
const isNamed: Whose = resident =>
  isAmong(resident, sql.placeholder('residentIds'));

function selectChart(
  db: Db,
  isChosen: Whose,
  which: SQL | undefined = lastsUntil(firstDay),
): Select<{ text: string }> {
  const chart = asJson({
    orders: sql<
      ChartedOrder[]
    >`array(select ${orderInPeriod} from ${medications}
      where ${and(isChosen(medications.resident_id), which)})`,
    absences: absencesWhere(
      and(
        isChosen(absences.resident_id),
        or(isNull(absences.ends_at), gt(absences.ends_at, from)),
      ),
    ),
  });
  return db
    .select({ text: sql<string>`${chart}::text` })
    .from(sql`(select) once`);
}

const selectNamed = prepared(db => selectChart(db, isNamed));
const selectCurrent = prepared(db => selectChart(db, isCurrent));
const selectChanged = prepared(db =>
  selectChart(db, isCurrent, hasChanged(medications)),
);

function valuesFor({ from, until }: Period, timezone: string): object {
  const firstDay = dayOf(from, timezone);
  return {
    from,
    until,
    firstDay,
    lastDay: dayOf(until, timezone),
    eve: startOfDay(addDays(firstDay, -1), timezone),
  };
}

const chartIn = (rows: { text: string }[], { from }: Period): JsonText<Chart> =>
  new JsonText<Omit<Chart, 'from'>>(found(rows).text).with({ from });

/** Reads no more history than the period needs, in one query. */
export async function readChart(
  scope: CentreScope,
  period: Period,
  { residentId, residentIds, only, withLastGiven = false }: Selection = {},
): Promise<Chart> {
  const named = residentId ? [residentId] : residentIds;
  const select = only
    ? selectChart(scope.db, named ? isNamed : isCurrent, only)
    : (named ? selectNamed : selectCurrent)(scope);
  const rows = await select.execute({
    ...valuesFor(period, scope.timezone),
    residentIds: named,
    withLastGiven,
  });
  return chartIn(rows, period).toJSON();
}

/** Every current resident's chart, or the orders in it that have changed. It is sent on unread. */
export async function readCentreChart(
  scope: CentreScope,
  period: Period,
  changes: CatchUp['changes'],
): Promise<JsonText<Chart>> {
  const rows = await (changes ? selectChanged : selectCurrent)(scope).execute({
    ...valuesFor(period, scope.timezone),
    ...changes,
    withLastGiven: true,
  });
  return chartIn(rows, period);
}
