import type {
  Chart,
  ChartedOrder,
  DoseRecord,
  OrderVersion,
} from '@santun/domain/medication';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { omit, pick } from 'es-toolkit';
import { nameOf } from '../accounts/names.ts';
import { asJson } from '../platform/database/as-json.ts';
import { THIS_TRANSACTION } from '../platform/database/columns.ts';
import { preparedInsert } from '../platform/database/prepared-insert.ts';
import { found, prepared } from '../platform/database/queries.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { residentAbsences } from '../residents/residents.tables.ts';
import {
  doseRecords,
  medications,
  medicationVersions,
} from './medication.tables.ts';

export const orderColumns = pick(getTableColumns(medications), [
  'id',
  'resident_id',
  'dose_prefix',
  'created_at',
  'stopped_at',
  'override',
]);

export const versionColumns = {
  ...omit(getTableColumns(medicationVersions), [
    'id',
    'centre_id',
    'medication_id',
    'entered_by',
    'replaced_at',
  ]),
  entered_by_name: nameOf(medicationVersions.entered_by),
};

const recordFields = asJson({
  ...omit(getTableColumns(doseRecords), [
    'centre_id',
    'medication_id',
    'position',
    'day',
  ]),
  clock_offset_ms: sql`nullif(${doseRecords.clock_offset_ms}, 0)`,
  reason: sql`nullif(${doseRecords.reason}, '')`,
  override_reason: sql`nullif(${doseRecords.override_reason}, '')`,
  lost: sql`nullif(${doseRecords.lost}, false)`,
  by_name: nameOf(doseRecords.by),
});
// Most fields of most records are blank, and every phone holds thousands.
const wholeRecord = sql<DoseRecord>`json_strip_nulls(${recordFields})`;

/** The chosen records of the order that is being selected. */
export function recordsWhere(which: SQL | undefined): SQL {
  return sql`array(select ${wholeRecord} from ${doseRecords}
    where ${and(eq(doseRecords.medication_id, medications.id), which)}
    order by ${doseRecords.position})`;
}

/** Selects an order with its `recordsWhere`, and with all its versions or the chosen ones. */
export function chartedOrder(records: SQL, versions?: SQL): SQL<ChartedOrder> {
  return asJson({
    ...orderColumns,
    versions: sql<
      OrderVersion[]
    >`array(select ${asJson(versionColumns)} from ${medicationVersions}
      where ${and(eq(medicationVersions.medication_id, medications.id), versions)}
      order by ${medicationVersions.version})`,
    records: records as SQL<DoseRecord[]>,
  });
}

export function absencesWhere(which: SQL | undefined): SQL<Chart['absences']> {
  const absence = asJson(
    omit(getTableColumns(residentAbsences), ['centre_id']),
  );
  return sql`array(select ${absence} from ${residentAbsences} where ${which})`;
}

export type LockedOrder = typeof medications.$inferSelect & {
  caller_name: string;
};

/** Every write to an order or its doses starts with this, so they take turns and phones hear of each. */
export function orderLock(
  which: SQL | undefined,
): (scope: MemberScope, values: object) => Promise<LockedOrder> {
  const lock = prepared(db =>
    db
      .update(medications)
      .set({ changed_in: THIS_TRANSACTION })
      .where(which)
      .returning({
        ...getTableColumns(medications),
        caller_name: nameOf<string>(sql.placeholder('userId')),
      }),
  );
  return async (scope, values) =>
    found(await lock(scope).execute({ ...values, userId: scope.userId }));
}

const lockById = orderLock(eq(medications.id, sql.placeholder('id')));

export function lockOrder(
  scope: MemberScope,
  id: string,
): Promise<LockedOrder> {
  return lockById(scope, { id });
}

export const insertRecord = preparedInsert(doseRecords, wholeRecord);
