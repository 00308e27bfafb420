import { monthStart, startOfDay, type Day } from '@santun/domain/time';
import { and, eq, gte, lt, sql } from 'drizzle-orm';
import type { CentreScope } from '../platform/database/scope.ts';
import { requests } from './requests.tables.ts';

/**
 * Ringgit by person, for the month that holds the day. A claim belongs to the
 * month of its approval, so a month that payroll has closed never changes.
 */
export async function approvedClaimTotals(
  { db, timezone }: CentreScope,
  month: Day,
): Promise<Map<string, number>> {
  const totals = await db
    .select({
      requester: requests.requester,
      total: sql`sum((${requests.payload} ->> 'amount_myr')::numeric)`.mapWith(
        Number,
      ),
    })
    .from(requests)
    .where(
      and(
        eq(requests.kind, 'claim'),
        eq(requests.status, 'approved'),
        gte(requests.decided_at, startOfDay(monthStart(month), timezone)),
        lt(requests.decided_at, startOfDay(monthStart(month, 1), timezone)),
      ),
    )
    .groupBy(requests.requester);
  return new Map(totals.map(({ requester, total }) => [requester, total]));
}
