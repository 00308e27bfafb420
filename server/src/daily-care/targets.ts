import {
  NO_TARGETS,
  type CareTargets,
  type CareTargetsEdit,
} from '@santun/domain/daily-care';
import { getTableColumns, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { auditEdit, changesTo } from '../audit/audit.ts';
import { isAmong, prepared } from '../platform/database/queries.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import { checkVersion } from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { lockResident } from '../residents/resident-rows.ts';
import { careTargets } from './daily-care.tables.ts';

const selectTargets = prepared(db =>
  db
    .select(
      omit(getTableColumns(careTargets), ['id', 'centre_id', 'changed_in']),
    )
    .from(careTargets)
    .where(isAmong(careTargets.resident_id, sql.placeholder('residentIds'))),
);

export async function readTargets(
  scope: CentreScope,
  residentIds: string[],
): Promise<Map<string, CareTargets>> {
  const rows = await selectTargets(scope).execute({ residentIds });
  return new Map(
    rows.map(({ resident_id, ...targets }) => [resident_id, targets]),
  );
}

export async function setTargets(
  scope: CentreScope,
  residentId: string,
  { version, ...edit }: CareTargetsEdit,
): Promise<CareTargets> {
  const { id } = await lockResident(scope, residentId);
  const current = (await readTargets(scope, [id])).get(id) ?? NO_TARGETS;
  checkVersion(current, version);
  const targets = {
    ...edit,
    version: version + 1,
    // Changing the interval must not put off a turn that is already due.
    turning_since: edit.turn_every_hours
      ? (current.turning_since ?? scope.now)
      : null,
  };
  await auditEdit(
    scope,
    'careTargets.edit',
    { ...current, id },
    changesTo(current, edit),
  );
  await scope.db
    .insert(careTargets)
    .values({ ...targets, centre_id: scope.centreId, resident_id: id })
    .onConflictDoUpdate({
      target: [careTargets.centre_id, careTargets.resident_id],
      set: targets,
    });
  announce(scope, 'dailyCare', id);
  return targets;
}
