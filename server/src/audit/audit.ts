import { randomUUID } from 'node:crypto';
import type { AuditAction } from '@santun/domain/audit';
import { message } from '@santun/domain/text';
import { and, eq, sql } from 'drizzle-orm';
import { isEqual, pick, pickBy } from 'es-toolkit';
import { insertAll } from '../platform/database/insert-all.ts';
import { prepared } from '../platform/database/queries.ts';
import type { CentreScope, MemberScope } from '../platform/database/scope.ts';
import { conflict } from '../platform/http/problem.ts';
import { auditEvents } from './audit.tables.ts';

export interface AuditEvent {
  action: AuditAction;
  subjectId: string;
  detail: object;
}

const insertEvent = prepared(db =>
  db
    .insert(auditEvents)
    .values({
      id: sql.placeholder('id'),
      centre_id: sql.placeholder('centreId'),
      at: sql.placeholder('now'),
      actor: sql.placeholder('userId'),
      action: sql.placeholder('action'),
      subject_id: sql.placeholder('subjectId'),
      detail: sql.placeholder('detail'),
    })
    .onConflictDoNothing()
    .returning({ id: auditEvents.id }),
);

export async function audit(
  scope: CentreScope,
  event: AuditEvent,
): Promise<void> {
  await insertEvent(scope).execute({ ...scope, ...event, id: randomUUID() });
}

export function auditAll(
  scope: CentreScope,
  events: AuditEvent[],
): Promise<void> {
  return insertAll(
    scope,
    auditEvents,
    events.map(({ action, subjectId, detail }) => ({
      centre_id: scope.centreId,
      at: scope.now,
      actor: scope.userId,
      action,
      subject_id: subjectId,
      detail,
    })),
  );
}

/**
 * Audits a write under its client-made id, which also makes it idempotent. True
 * means that it is new and must now be carried out; false, that this author has
 * sent exactly this before. A simultaneous twin waits here for the first.
 */
export async function claimWrite(
  scope: MemberScope,
  id: string,
  event: AuditEvent,
): Promise<boolean> {
  const inserted = await insertEvent(scope).execute({ ...scope, ...event, id });
  if (inserted.length > 0) return true;
  const repeats = await scope.db.$count(
    auditEvents,
    and(
      eq(auditEvents.id, id),
      eq(auditEvents.actor, scope.userId),
      eq(auditEvents.action, event.action),
      eq(auditEvents.subject_id, event.subjectId),
      eq(auditEvents.detail, event.detail),
    ),
  );
  if (repeats === 0) throw conflict('id_reused', message('core.idReused'));
  return false;
}

/** The part of an edit that differs from the record. */
export function changesTo<Edit extends object>(
  current: object,
  edit: Edit,
): Partial<Edit> {
  return pickBy(
    edit,
    (value, key) =>
      value !== undefined &&
      !isEqual(value, (current as Record<string, unknown>)[key]),
  );
}

/** Audits an edit with each changed field's value before and after. */
export function auditEdit(
  scope: CentreScope,
  action: AuditEvent['action'],
  before: { id: string },
  changes: object,
): Promise<void> {
  const detail = {
    before: pick(before, Object.keys(changes) as 'id'[]),
    after: changes,
  };
  return audit(scope, { action, subjectId: before.id, detail });
}
