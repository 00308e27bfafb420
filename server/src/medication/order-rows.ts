import type {
  ChartedOrder,
  DoseRecord,
  OrderVersion,
} from '@santun/domain/medication';
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { groupBy, omit, pick, pickBy } from 'es-toolkit';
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

const ORDER_FIELDS = [
  'id',
  'resident_id',
  'dose_prefix',
  'created_at',
  'stopped_at',
  'override',
] as const;

export type OrderHead = Pick<ChartedOrder, (typeof ORDER_FIELDS)[number]>;

export const orderColumns = pick(getTableColumns(medications), ORDER_FIELDS);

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

export const versionRow = {
  of: medicationVersions.medication_id,
  version: asJson(versionColumns),
};

export const recordRow = {
  of: doseRecords.medication_id,
  record: asJson({
    ...omit(getTableColumns(doseRecords), [
      'centre_id',
      'medication_id',
      'position',
      'day',
    ]),
    by_name: nameOf(doseRecords.by),
  }),
};

export const absenceColumns = omit(getTableColumns(residentAbsences), [
  'centre_id',
]);

export function withoutBlanks(record: object): DoseRecord {
  return pickBy(record, Boolean) as DoseRecord;
}

export function assembleOrders(
  orders: OrderHead[],
  versions: { of: string; version: OrderVersion }[],
  records: { of: string; record: object }[],
): ChartedOrder[] {
  const versionsOf = groupBy(versions, ({ of }) => of);
  const recordsOf = groupBy(records, ({ of }) => of);
  return orders
    .map(order =>
      Object.assign(pick(order, ORDER_FIELDS), {
        versions: (versionsOf[order.id] ?? []).map(({ version }) => version),
        records: (recordsOf[order.id] ?? []).map(({ record }) =>
          withoutBlanks(record),
        ),
      }),
    )
    .filter(order => order.versions.length > 0);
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

export const insertRecord = preparedInsert(doseRecords);
