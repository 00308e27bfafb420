import type {
  ChartedOrder,
  DoseRecord,
  OrderVersion,
} from '@santun/domain/medication';
import { getTableColumns, type SQL } from 'drizzle-orm';
import { groupBy, omit, pick, pickBy } from 'es-toolkit';
import { nameOf } from '../accounts/names.ts';
import { found } from '../platform/database/queries.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { residentAbsences } from '../residents/residents.tables.ts';
import {
  doseRecords,
  medications,
  medicationVersions,
  THIS_TRANSACTION,
} from './medication.tables.ts';

const ORDER_FIELDS = [
  'id',
  'resident_id',
  'dose_prefix',
  'created_at',
  'stopped_at',
  'override',
] as const;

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
  version: versionColumns,
};

export const recordRow = {
  of: doseRecords.medication_id,
  record: {
    ...omit(getTableColumns(doseRecords), [
      'centre_id',
      'medication_id',
      'position',
      'day',
    ]),
    by_name: nameOf(doseRecords.by),
  },
};

export const absenceColumns = omit(getTableColumns(residentAbsences), [
  'centre_id',
]);

export function withoutBlanks(record: object): DoseRecord {
  return pickBy(record, Boolean) as DoseRecord;
}

export function assembleOrders(
  orders: Pick<ChartedOrder, (typeof ORDER_FIELDS)[number]>[],
  versions: { of: string; version: OrderVersion }[],
  records: { of: string; record: object }[],
): ChartedOrder[] {
  const versionsOf = groupBy(versions, ({ of }) => of);
  const recordsOf = groupBy(records, ({ of }) => of);
  return orders
    .map(order => ({
      ...pick(order, ORDER_FIELDS),
      versions: (versionsOf[order.id] ?? []).map(({ version }) => version),
      records: (recordsOf[order.id] ?? []).map(({ record }) =>
        withoutBlanks(record),
      ),
    }))
    .filter(order => order.versions.length > 0);
}

export type LockedOrder = typeof medications.$inferSelect & {
  caller_name: string;
};

/** Every write to an order or its doses starts here, so they take turns and phones hear of each. */
export async function lockOrder(
  { db, userId }: MemberScope,
  which: SQL | undefined,
): Promise<LockedOrder> {
  return found(
    await db
      .update(medications)
      .set({ changed_in: THIS_TRANSACTION })
      .where(which)
      .returning({
        ...getTableColumns(medications),
        caller_name: nameOf<string>(userId),
      }),
  );
}
