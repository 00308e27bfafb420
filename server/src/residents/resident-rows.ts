import type { Resident } from '@santun/domain/residents';
import { eq, sql } from 'drizzle-orm';
import { found, prepared } from '../platform/database/queries.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import { announce } from '../platform/live-events.ts';
import { residents } from './residents.tables.ts';

const selectResident = prepared(db =>
  db
    .select()
    .from(residents)
    .where(eq(residents.id, sql.placeholder('id'))),
);

export async function readResident(
  scope: CentreScope,
  id: string,
): Promise<Resident> {
  return found(await selectResident(scope).execute({ id }));
}

/** Other edits wait for this lock. New vitals, notes and doses do not. */
export async function lockResident(
  { db }: CentreScope,
  id: string,
): Promise<Resident> {
  return found(
    await db
      .select()
      .from(residents)
      .where(eq(residents.id, id))
      .for('no key update'),
  );
}

export async function updateResident(
  scope: CentreScope,
  { id, version }: Resident,
  changes: Partial<Resident>,
): Promise<Resident> {
  announce(scope, 'residents', id);
  return found(
    await scope.db
      .update(residents)
      .set({ ...changes, version: version + 1 })
      .where(eq(residents.id, id))
      .returning(),
  );
}
