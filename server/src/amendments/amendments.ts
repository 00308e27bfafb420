import { randomUUID } from 'node:crypto';
import {
  believedTime,
  isMadeOn,
  mayAmend,
  type Amendment,
  type AmendmentInput,
  type KeptRecord,
  type RecordKind,
} from '@santun/domain/amendments';
import { bedsideTimes } from '@santun/domain/core';
import { message } from '@santun/domain/text';
import { eq, getTableColumns, gt, sql, type SQL } from 'drizzle-orm';
import { QueryBuilder, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';
import { isEqual } from 'es-toolkit';
import { nameOf } from '../accounts/names.ts';
import { claimWrite } from '../audit/audit.ts';
import { asJson } from '../platform/database/as-json.ts';
import { takeTurn } from '../platform/database/queries.ts';
import type { CentreScope, MemberScope } from '../platform/database/scope.ts';
import { conflict, forbidden, invalid } from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { amendments } from './amendments.tables.ts';

/** A record's history, oldest first, to select beside its columns. Only an amended row is looked up. */
export function amendmentsOf<Content>({
  id,
  version,
}: Record<'id' | 'version', PgColumn>): SQL<Amendment<Content>[]> {
  const history = new QueryBuilder()
    .select({
      amendment: asJson({
        ...getTableColumns(amendments),
        author_name: nameOf(amendments.author),
      }),
    })
    .from(amendments)
    .where(eq(amendments.record_id, id))
    .orderBy(amendments.version);
  return sql`case when ${gt(version, sql`1`)} then to_json(array${history}) else '[]' end`;
}

/** Keeps a record as it is until the transaction ends. */
export function takeTurnToAmend(
  scope: CentreScope,
  recordId: string,
): Promise<void> {
  return takeTurn(scope, `amend ${recordId}`);
}

interface Change<Content, Stored extends KeptRecord<Content>> {
  kind: RecordKind<Content, Stored>;
  table: PgTable & { id: PgColumn };
  recordId: string;
  read: () => Promise<Stored>;
  input: AmendmentInput;
  /** What the record is to say. With none, it is struck through. */
  content?: Content;
}

/** Corrects or strikes a record. Returns it as it was before, or nothing for a repeat. */
export async function amend<
  Content extends object,
  Stored extends KeptRecord<Content>,
>(
  scope: MemberScope,
  { kind, table, recordId, read, input, content }: Change<Content, Stored>,
): Promise<Stored | undefined> {
  const { id = randomUUID(), ...detail } = input;
  const action = `${kind.topic}.${content ? 'amend' : 'strike'}` as const;
  if (!(await claimWrite(scope, id, { action, subjectId: recordId, detail })))
    return undefined;

  await takeTurnToAmend(scope, recordId);
  const current = await read();
  const before = kind.contentOf(current);
  const times = bedsideTimes(input, scope.now);
  const first = {
    author: kind.authorOf(current).id,
    acted_at: current.acted_at,
  };
  const seen = current.amendments.slice(0, input.version - 1);
  const actedAt = believedTime(times, seen.at(-1) ?? current);
  if (!mayAmend(first, scope, actedAt, kind.permission))
    throw forbidden(message('amendments.nurseOnly'));
  if (!isMadeOn(current, input))
    throw conflict('stale_version', message('core.staleVersion'), { current });
  if (current.struck)
    throw conflict('struck', message('amendments.struck'), { current });
  if (isEqual(before, content))
    throw invalid({ '': message('amendments.unchanged') });

  await scope.db.insert(amendments).values({
    ...times,
    id,
    centre_id: scope.centreId,
    record_id: recordId,
    version: current.version,
    kind: content ? 'correction' : 'strike',
    reason: input.reason,
    author: scope.userId,
    before,
  });
  await scope.db
    .update(table)
    .set({
      ...(content ? kind.corrected(current, content) : { struck: true }),
      version: current.version + 1,
    })
    .where(eq(table.id, recordId));
  announce(scope, kind.topic, current.resident_id ?? undefined);
  return current;
}
