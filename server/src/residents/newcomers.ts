import type { NewResident } from '@santun/domain/residents';
import { insertAll } from '../platform/database/insert-all.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import { notInFuture } from '../platform/http/problem.ts';
import { checkAfterAdmission } from './absence-rows.ts';
import { checkBorn } from './register.ts';
import { residentAbsences, residents } from './residents.tables.ts';

/** Only someone entered as inactive has a reason and a time of leaving. */
export function withCheckedDates<Entry extends NewResident>(
  scope: CentreScope,
  entry: Entry,
): Entry {
  checkBorn(scope, entry);
  if (entry.status !== 'inactive')
    return { ...entry, left_reason: null, left_at: null };
  const left_at = notInFuture(scope, 'left_at', entry.left_at);
  checkAfterAdmission(scope, entry, 'left_at', left_at);
  return { ...entry, left_at };
}

/** Takes entries that have been through `withCheckedDates`. */
export async function insertResidents(
  scope: CentreScope,
  entries: (NewResident & { id: string })[],
): Promise<void> {
  const centre_id = scope.centreId;
  await insertAll(
    scope,
    residents,
    entries.map(entry => ({ ...entry, centre_id })),
  );
  await insertAll(
    scope,
    residentAbsences,
    entries.flatMap(({ id: resident_id, left_reason: reason, left_at }) =>
      left_at
        ? {
            centre_id,
            resident_id,
            kind: 'inactive' as const,
            reason,
            starts_at: left_at,
          }
        : [],
    ),
  );
}
