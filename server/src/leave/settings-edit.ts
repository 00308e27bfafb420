import { auditEdit, type AuditEvent } from '../audit/audit.ts';
import { takeTurn } from '../platform/database/queries.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { checkVersion } from '../platform/http/problem.ts';

/** Checks and audits an edit of settings that may have no row to lock yet. Returns what it read. */
export async function beginEdit<Settings extends { version: number }>(
  scope: MemberScope,
  event: AuditEvent & { detail: { version: number } },
  read: () => Promise<Settings>,
): Promise<Settings> {
  await takeTurn(scope, `leave settings ${scope.centreId}`);
  const current = await read();
  checkVersion(current, event.detail.version);
  await auditEdit(
    scope,
    event.action,
    { ...current, id: event.subjectId },
    event.detail,
  );
  return current;
}
