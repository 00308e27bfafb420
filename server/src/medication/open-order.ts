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
  lte,
  ne,
  not,
  or,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { asJson } from '../platform/database/as-json.ts';
import { found, prepared } from '../platform/database/queries.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { residentAbsences, residents } from '../residents/residents.tables.ts';
import { doseRecords as records, medications } from './medication.tables.ts';
import {
  absencesWhere,
  chartedOrder,
  lockOrder,
  orderLock,
  recordsWhere,
  type LockedOrder,
} from './order-rows.ts';
import { readChart } from './read-chart.ts';

/** An order that is locked for one write, with all that the write is judged against. */
export interface OpenOrder extends Omit<DoseAtHand, 'entry'> {
  row: LockedOrder;
  residentName: string;
}

const NEARBY_DAYS = LONGEST_GAP_DAYS + 1;

const from = sql.placeholder('from');
const isNearby = between(records.day, from, sql.placeholder('to'));
const other = alias(medications, 'other');

const selectSurroundings = prepared(db =>
  db
    .select({
      all: asJson({
        order: chartedOrder(
          sql`${recordsWhere(isNearby)} || ${recordsWhere(
            and(eq(records.dose_id, sql.placeholder('doseId')), not(isNearby)),
          )}`,
        ),
        residentName: residents.name,
        allergies: residents.allergies,
        absences: absencesWhere(eq(residentAbsences.resident_id, residents.id)),
        former: sql<string[]>`array${db
          .select({ id: other.id })
          .from(other)
          .where(
            and(
              eq(other.resident_id, residents.id),
              ne(other.id, medications.id),
              or(
                isNotNull(other.stopped_at),
                lte(other.last_day, sql.placeholder('day')),
              ),
              gte(other.last_day, from),
            ),
          )}`,
      }),
    })
    .from(medications)
    .innerJoin(residents, eq(residents.id, medications.resident_id))
    .where(eq(medications.id, sql.placeholder('id'))),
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
  const { former, ...open } = found(
    await selectSurroundings(scope).execute({
      id: row.id,
      doseId,
      day,
      from: addDays(day, -NEARBY_DAYS),
      to: addDays(day, NEARBY_DAYS),
    }),
  ).all;
  const others = await readNearby(scope, row.resident_id, former, around);
  return { ...open, row, others, today: day };
}
