import type { Chart } from '@santun/domain/medication';
import type { Day, Instant } from '@santun/domain/time';
import {
  and,
  gt,
  gte,
  isNull,
  ne,
  or,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../platform/database/driver.ts';
import {
  isAmong,
  prepared,
  type Select,
} from '../platform/database/queries.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import {
  residentAbsences as absences,
  residents,
} from '../residents/residents.tables.ts';
import { hasChanged, type CatchUp } from '../sync/catch-up.ts';
import { medications } from './medication.tables.ts';
import { absenceColumns, orderColumns, type OrderHead } from './order-rows.ts';

/** Whose orders a chart holds, and which. */
export interface Choice {
  /** With neither, every current resident. */
  residentId?: string;
  residentIds?: string[];
  /** In place of the orders that last into the period. */
  only?: SQL;
  /** Likewise, for the orders that a phone lacks. */
  changes?: CatchUp['changes'];
}

type Reader = (
  scope: CentreScope,
  choice: Choice,
  start: { from: Instant; firstDay: Day },
) => Promise<[OrderHead[], Chart['absences']]>;

export function lastsUntil(day: Day | Placeholder): SQL | undefined {
  return or(isNull(medications.last_day), gte(medications.last_day, day));
}

function readerOf(isChosen: (resident: PgColumn) => SQL): Reader {
  const ordersWhere = (db: Db, which?: SQL): Select<OrderHead> =>
    db
      .select(orderColumns)
      .from(medications)
      .where(and(isChosen(medications.resident_id), which));
  const lasting = prepared(db =>
    ordersWhere(db, lastsUntil(sql.placeholder('firstDay'))),
  );
  const changed = prepared(db => ordersWhere(db, hasChanged(medications)));
  const { resident_id, ends_at } = absences;
  const absent = prepared(db =>
    db
      .select(absenceColumns)
      .from(absences)
      .where(
        and(
          isChosen(resident_id),
          or(isNull(ends_at), gt(ends_at, sql.placeholder('from'))),
        ),
      ),
  );
  return (scope, { residentIds, only, changes }, start) => {
    const values = { residentIds, ...start, ...changes };
    const orders = only
      ? ordersWhere(scope.db, only)
      : (changes ? changed : lasting)(scope);
    return Promise.all([orders.execute(values), absent(scope).execute(values)]);
  };
}

const readOfCurrent = readerOf(
  resident =>
    sql`${resident} in (select ${residents.id} from ${residents} where ${ne(residents.status, 'inactive')})`,
);
const readOfNamed = readerOf(resident =>
  isAmong(resident, sql.placeholder('residentIds')),
);

/** The chosen orders, and their residents' absences. */
export const readChosen: Reader = (scope, choice, start) => {
  const residentIds = choice.residentId
    ? [choice.residentId]
    : choice.residentIds;
  const read = residentIds ? readOfNamed : readOfCurrent;
  return read(scope, { ...choice, residentIds }, start);
};
