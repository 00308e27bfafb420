import type { Role } from '@santun/domain/access';
import { message } from '@santun/domain/text';
import type { Instant } from '@santun/domain/time';
import { sql } from 'drizzle-orm';
import { sessions, type SessionState } from '../accounts/accounts.tables.ts';
import { prepared, sqlStateOf } from '../platform/database/queries.ts';
import {
  rowSecurityBinds,
  RowSecurityBypassed,
} from '../platform/database/row-security.ts';
import type { MemberScope, Transaction } from '../platform/database/scope.ts';
import { notSignedIn, Problem } from '../platform/http/problem.ts';
import type { Bearer } from './gate.ts';

// The phone's corrected clock is right only to within a slow reply.
const CLOCK_SLACK_MS = 30_000;
const DIVISION_BY_ZERO = '22012';

const entering = sql`enter_as_user(${sql.placeholder('sessionId')}, ${sql.placeholder('userId')}, ${sql.placeholder('centreId')})`;

const selectEntry = prepared(db =>
  db
    .select({
      state: sql<SessionState>`state`,
      endedAt: sql<Instant | null>`ended_at`.mapWith(sessions.ended_at),
      role: sql<Role | null>`role`,
      timezone: sql<string>`timezone`,
      isBound: rowSecurityBinds,
    })
    .from(entering),
);

const failUnlessAsBefore = prepared(db =>
  db
    .select({ one: sql`1 / count(*)` })
    .from(entering)
    .where(
      sql`(state, role, timezone) = ('open', ${sql.placeholder('role')}, ${sql.placeholder('timezone')}) and ${rowSecurityBinds}`,
    ),
);

/** A transaction's first statement: names the caller, and refuses a sign-in that has ended. */
export async function enter(
  transaction: Transaction,
  bearer: Bearer,
  centreId: string | null,
): Promise<{ role: Role | null; timezone: string }> {
  const [entry] = await selectEntry(transaction).execute({
    ...bearer,
    centreId,
  });
  if (entry?.state === 'needs_password')
    throw new Problem(
      403,
      'password_change_required',
      message('core.passwordChangeRequired'),
    );
  const wasQueuedInTime =
    entry?.state === 'signed_out' &&
    bearer.delivers &&
    bearer.delivers.actedAt <= Date.parse(entry.endedAt) + CLOCK_SLACK_MS;
  if (!entry || !(entry.state === 'open' || wasQueuedInTime))
    throw notSignedIn();
  if (!entry.isBound) throw new RowSecurityBypassed();
  return entry;
}

export class NotAsBefore extends Error {}

/**
 * Makes the same checks against what the scope assumes. When one fails, so does the
 * transaction, and the database refuses every query that was sent behind this one.
 */
export async function enterAsBefore(
  scope: MemberScope,
  { sessionId }: Bearer,
): Promise<void> {
  try {
    await failUnlessAsBefore(scope).execute({ ...scope, sessionId });
  } catch (error) {
    throw sqlStateOf(error) === DIVISION_BY_ZERO ? new NotAsBefore() : error;
  }
}
