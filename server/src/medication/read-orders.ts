import { isActive, type Medication } from '@santun/domain/medication';
import { dayOf } from '@santun/domain/time';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import { nameOf } from '../accounts/names.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import {
  medications,
  medicationVersions as versions,
} from './medication.tables.ts';
import { orderColumns, versionColumns } from './order-rows.ts';

export const ORDERS_PER_PAGE = 100;

/** Joins an order to the version that is in force. */
export const isCurrentVersion = and(
  eq(versions.medication_id, medications.id),
  eq(versions.version, medications.version),
);

/** Orders as they stand now, newest first: a page and one more. */
export async function readOrders(
  { db, now, timezone }: CentreScope,
  which: SQL | undefined,
): Promise<Medication[]> {
  const rows = await db
    .select({
      ...orderColumns,
      ...versionColumns,
      stop_reason: medications.stop_reason,
      stopped_by_name: nameOf<string | null>(medications.stopped_by),
    })
    .from(medications)
    .innerJoin(versions, isCurrentVersion)
    .where(which)
    .orderBy(desc(medications.created_at), desc(medications.id))
    .limit(ORDERS_PER_PAGE + 1);
  return rows.map(row => ({
    ...row,
    active: isActive({ ...row, versions: [row] }, dayOf(now, timezone)),
  }));
}
