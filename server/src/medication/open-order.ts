import { readDoseId, type DoseSource } from '@santun/domain/medication';
import { addDays, dayOf, type Instant } from '@santun/domain/time';
import { and, between, eq, or, sql, type SQL } from 'drizzle-orm';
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
  recordRow,
  versionRow,
  type LockedOrder,
} from './order-rows.ts';

/** An order that is locked for one write, with all that the write is judged against. */
export interface OpenOrder extends DoseSource {
  row: LockedOrder;
  allergies: string;
  residentName: string;
}

// An as-needed order's minimum gap is a week at most.
const NEARBY_DAYS = 8;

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

/** A scheduled dose's id names its order. An as-needed dose is known by its first record. */
export function orderOfDose(doseId: string): SQL | undefined {
  return or(
    eq(medications.dose_prefix, readDoseId(doseId)?.prefix ?? ''),
    eq(
      medications.id,
      sql`(select medication_id from ${records} where dose_id = ${doseId} limit 1)`,
    ),
  );
}

export async function openOrder(
  scope: MemberScope,
  which: SQL | undefined,
  doseId: string,
  around: Instant,
): Promise<OpenOrder> {
  const row = await lockOrder(scope, which);
  const day = dayOf(around, scope.timezone);
  const values = {
    ...row,
    doseId,
    from: addDays(day, -NEARBY_DAYS),
    to: addDays(day, NEARBY_DAYS),
  };
  const [versionRows, recordRows, absences, resident] = await Promise.all([
    selectVersions(scope).execute(values),
    selectRecords(scope).execute(values),
    selectAbsences(scope).execute(values),
    selectResident(scope).execute(values),
  ]);
  return {
    ...found(resident),
    row,
    absences,
    order: found(assembleOrders([row], versionRows, recordRows)),
  };
}
