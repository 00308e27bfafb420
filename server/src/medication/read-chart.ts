import type { Chart, Period } from '@santun/domain/medication';
import { addDays, dayOf, startOfDay } from '@santun/domain/time';
import {
  and,
  between,
  eq,
  gt,
  gte,
  inArray,
  isNull,
  lt,
  ne,
  or,
  sql,
} from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import { prepared } from '../platform/database/queries.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import { readChosen, type Choice } from './chosen-orders.ts';
import {
  doseRecords as records,
  medications,
  medicationVersions as versions,
} from './medication.tables.ts';
import { assembleOrders, recordRow, versionRow } from './order-rows.ts';

interface Selection extends Choice {
  /** Adds the latest doses of each order that is not daily, however long ago they were. */
  withLastGiven?: boolean;
}

// Enough to find the last one given behind a few that were struck through.
const LATEST_RECORDS = 5;

const orderIds = sql`any(${sql.placeholder('ids')}::uuid[])`;
const onTheseDays = between(
  records.day,
  sql.placeholder('firstDay'),
  sql.placeholder('lastDay'),
);
const isRecordedAgainst = sql`exists (select from ${records} where ${and(
  eq(records.medication_id, versions.medication_id),
  eq(records.order_version, versions.version),
  onTheseDays,
)})`;
const latestDoses = sql`(
    select latest.dose_id from ${versions}, lateral (
      select dose_id from ${records} given
      where given.medication_id = ${versions.medication_id} and given.status = 'given'
      order by given.day desc, given.given_at desc limit ${LATEST_RECORDS}
    ) latest
    where ${and(eq(versions.medication_id, orderIds), ne(versions.pattern, 'daily'), isNull(versions.replaced_at))}
  )`;

const selectVersions = prepared(db =>
  db
    .select(versionRow)
    .from(versions)
    .where(
      and(
        eq(versions.medication_id, orderIds),
        or(
          isNull(versions.replaced_at),
          // The eve's versions tell whether a dose was moved across midnight.
          gte(versions.replaced_at, sql.placeholder('eve')),
          isRecordedAgainst,
        ),
      ),
    )
    .orderBy(versions.version),
);

const selectInPeriod = prepared(db =>
  db
    .select(recordRow)
    .from(records)
    .innerJoin(medications, eq(medications.id, records.medication_id))
    .where(
      and(
        eq(records.medication_id, orderIds),
        onTheseDays,
        // A changed order's dose may have been recorded under another time of its day.
        or(
          and(
            gte(records.scheduled_at, sql.placeholder('from')),
            lt(records.scheduled_at, sql.placeholder('until')),
          ),
          gt(medications.version, 1),
        ),
      ),
    )
    .orderBy(records.position),
);

const selectLastGiven = prepared(db =>
  db
    .select(recordRow)
    .from(records)
    .where(inArray(records.dose_id, latestDoses))
    .orderBy(records.position),
);

/** Reads no more history than the period needs, in a fixed number of queries. */
export async function readChart(
  scope: CentreScope,
  { from, until }: Period,
  { withLastGiven, ...choice }: Selection = {},
): Promise<Chart> {
  const { timezone } = scope;
  const firstDay = dayOf(from, timezone);
  const [orders, absent] = await readChosen(scope, choice, { from, firstDay });
  if (orders.length === 0) return { from, orders: [], absences: absent };

  const values = {
    ids: orders.map(({ id }) => id),
    from,
    until,
    firstDay,
    lastDay: dayOf(until, timezone),
    eve: startOfDay(addDays(firstDay, -1), timezone),
  };
  const [versionRows, inPeriod, lastGiven] = await Promise.all([
    selectVersions(scope).execute(values),
    selectInPeriod(scope).execute(values),
    withLastGiven ? selectLastGiven(scope).execute(values) : [],
  ]);
  return {
    from,
    orders: assembleOrders(
      orders,
      versionRows,
      uniqBy([...inPeriod, ...lastGiven], ({ record }) => record.id),
    ),
    absences: absent,
  };
}
