import {
  LONGEST_GAP_DAYS,
  periodOf,
  readDoseId,
  type ChartedOrder,
  type DoseAtHand,
} from '@santun/domain/medication';
import { addDays, addHours, dayOf, type Instant } from '@santun/domain/time';
import {
  and,
  between,
  eq,
  gte,
  inArray,
  isNotNull,
  ne,
  or,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import { found, prepared } from '../platform/database/queries.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { residentAbsences, residents } from '../residents/residents.tables.ts';
import {
  doseRecords as records,
  medications,
  medicationVersions as versions,
} from './medication.tables.ts';
import {
  absenceColumns,
  assembleOrders,
  lockOrder,
  orderLock,
  recordRow,
  versionRow,
  type LockedOrder,
} from './order-rows.ts';
import { readChart } from './read-chart.ts';

/** An order that is locked for one write, with all that the write is judged against. */
export interface OpenOrder extends Omit<DoseAtHand, 'entry'> {
  row: LockedOrder;
  residentName: string;
}

const NEARBY_DAYS = LONGEST_GAP_DAYS + 1;

const selectVersions = prepared(db =>
  db
    .select(versionRow)
    .from(versions)
    .where(eq(versions.medication_id, sql.placeholder('id')))
    .orderBy(versions.version),
);

const selectRecords = prepared(db =>
  db
    .select(recordRow)
    .from(records)
    .where(
      or(
        eq(records.dose_id, sql.placeholder('doseId')),
        and(
          eq(records.medication_id, sql.placeholder('id')),
          between(records.day, sql.placeholder('from'), sql.placeholder('to')),
        ),
      ),
    )
    .orderBy(records.position),
);

const selectAbsences = prepared(db =>
  db
    .select(absenceColumns)
    .from(residentAbsences)
    .where(eq(residentAbsences.resident_id, sql.placeholder('resident_id'))),
);

const selectResident = prepared(db =>
  db
    .select({ residentName: residents.name, allergies: residents.allergies })
    .from(residents)
    .where(eq(residents.id, sql.placeholder('resident_id'))),
);

const selectStopped = prepared(db =>
  db
    .select({ id: medications.id })
    .from(medications)
    .where(
      and(
        eq(medications.resident_id, sql.placeholder('resident_id')),
        ne(medications.id, sql.placeholder('id')),
        isNotNull(medications.stopped_at),
        gte(medications.last_day, sql.placeholder('from')),
      ),
    ),
);

async function readNearby(
  scope: MemberScope,
  residentId: string,
  ids: string[],
  around: Instant,
): Promise<ChartedOrder[]> {
  if (ids.length === 0) return [];
  const hours = NEARBY_DAYS * 24;
  const { orders } = await readChart(
    scope,
    periodOf(addHours(around, -hours), addHours(around, hours), scope.timezone),
    { residentId, only: inArray(medications.id, ids) },
  );
  return orders;
}

const prefixOf = (doseId: string): string => readDoseId(doseId)?.prefix ?? '';

/** A scheduled dose's id names its order. An as-needed dose is known by its first record. */
const hasDose = (
  doseId: string | Placeholder,
  prefix: string | Placeholder,
): SQL | undefined =>
  or(
    eq(medications.dose_prefix, prefix),
    eq(
      medications.id,
      sql`(select medication_id from ${records} where dose_id = ${doseId} limit 1)`,
    ),
  );

export const orderOfDose = (doseId: string): SQL | undefined =>
  hasDose(doseId, prefixOf(doseId));

const lockByDose = orderLock(
  hasDose(sql.placeholder('doseId'), sql.placeholder('prefix')),
);

/** `orderId` is for an as-needed dose that has no record yet. */
export async function openOrder(
  scope: MemberScope,
  doseId: string,
  around: Instant,
  orderId?: string,
): Promise<OpenOrder> {
  const row = orderId
    ? await lockOrder(scope, orderId)
    : await lockByDose(scope, { doseId, prefix: prefixOf(doseId) });
  const day = dayOf(around, scope.timezone);
  const values = {
    ...row,
    doseId,
    from: addDays(day, -NEARBY_DAYS),
    to: addDays(day, NEARBY_DAYS),
  };
  const [versionRows, recordRows, absences, resident, stopped] =
    await Promise.all([
      selectVersions(scope).execute(values),
      selectRecords(scope).execute(values),
      selectAbsences(scope).execute(values),
      selectResident(scope).execute(values),
      selectStopped(scope).execute(values),
    ]);
  return {
    ...found(resident),
    row,
    absences,
    others: await readNearby(
      scope,
      row.resident_id,
      stopped.map(({ id }) => id),
      around,
    ),
    order: found(assembleOrders([row], versionRows, recordRows)),
  };
}
