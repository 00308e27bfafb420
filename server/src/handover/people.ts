import { rolesWith } from '@santun/domain/access';
import type { ShiftKey, Signature } from '@santun/domain/handover';
import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { nameOf } from '../accounts/names.ts';
import { memberships } from '../centres/centres.tables.ts';
import { prepared } from '../platform/database/queries.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import { shifts } from '../roster/roster.tables.ts';
import { isToBeWorked } from '../roster/shift-queries.ts';
import { handoverSignatures as signatures } from './handover.tables.ts';

/** A carer on a shift. With no ward, they cover every ward. */
export interface Rostered {
  id: string;
  full_name: string;
  ward: string;
}

const day = sql.placeholder('day');
const shift = sql.placeholder('shift');
const full_name = nameOf<string>(shifts.user_id);

const selectCarers = prepared(db =>
  db
    .select({ id: shifts.user_id, full_name, ward: shifts.ward })
    .from(shifts)
    .innerJoin(memberships, eq(memberships.user_id, shifts.user_id))
    .where(
      and(
        eq(shifts.day, day),
        eq(shifts.kind, shift),
        isToBeWorked(day),
        memberships.active,
        inArray(memberships.role, rolesWith('care.record')),
      ),
    )
    .orderBy(full_name),
);

const selectSignatures = prepared(db =>
  db
    .select({
      ...getTableColumns(signatures),
      author_name: nameOf<string>(signatures.author),
    })
    .from(signatures)
    .where(and(eq(signatures.day, day), eq(signatures.shift, shift)))
    .orderBy(signatures.acted_at, signatures.sequence),
);

export function carersOn(
  scope: CentreScope,
  key: ShiftKey,
): Promise<Rostered[]> {
  return selectCarers(scope).execute({ ...key });
}

export function signaturesOn(
  scope: CentreScope,
  key: ShiftKey,
): Promise<(Signature & { ward: string })[]> {
  return selectSignatures(scope).execute({ ...key });
}
