import { Injectable } from '@nestjs/common';
import type { Permission, Role } from '@santun/domain/access';
import type { Membership } from '@santun/domain/accounts';
import { message } from '@santun/domain/text';
import type { Instant } from '@santun/domain/time';
import { sql } from 'drizzle-orm';
import { sessions, type SessionState } from '../accounts/accounts.tables.ts';
import { Database } from '../platform/database/database.ts';
import { prepared, rowsOf } from '../platform/database/queries.ts';
import {
  rowSecurityBinds,
  RowSecurityBypassed,
} from '../platform/database/row-security.ts';
import type {
  MemberScope,
  Transaction,
  UserScope,
} from '../platform/database/scope.ts';
import { demand, notSignedIn, Problem } from '../platform/http/problem.ts';
import { Signer } from '../platform/signer.ts';

/** What a token proves. */
export interface Bearer {
  userId: string;
  sessionId: string;
  /** Set for a delivery token: when the write that it brings was made. */
  delivers?: { actedAt: number };
}

interface Claims {
  sub: string;
  sid: string;
}

// The phone's corrected clock is right only to within a slow reply.
const CLOCK_SLACK_MS = 30_000;

const enterAsUser = prepared(db =>
  db
    .select({
      state: sql<SessionState>`state`,
      endedAt: sql<Instant | null>`ended_at`.mapWith(sessions.ended_at),
      role: sql<Role | null>`role`,
      timezone: sql<string>`timezone`,
      isBound: rowSecurityBinds,
    })
    .from(
      sql`enter_as_user(${sql.placeholder('sessionId')}, ${sql.placeholder('userId')}, ${sql.placeholder('centreId')})`,
    ),
);

async function enter(
  transaction: Transaction,
  bearer: Bearer,
  centreId: string | null,
): Promise<{ role: Role | null; timezone: string }> {
  const [entry] = await enterAsUser(transaction).execute({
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

export function ownMemberships(scope: UserScope): Promise<Membership[]> {
  return rowsOf<Membership>(scope, sql`select * from own_memberships()`);
}

/** The only way from a token to a transaction, for requests and sockets alike. */
@Injectable()
export class Gate {
  constructor(
    private readonly database: Database,
    private readonly signer: Signer,
  ) {}

  /** Takes an access token, or a delivery token too when it brings a queued write. */
  async identify(
    token: string,
    queuedWrite?: Bearer['delivers'],
  ): Promise<Bearer> {
    const claims = await this.signer.verify<Claims>(
      token,
      queuedWrite ? ['access', 'delivery'] : ['access'],
    );
    if (!claims) throw notSignedIn();
    return {
      userId: claims.sub,
      sessionId: claims.sid,
      delivers: claims.aud === 'delivery' ? queuedWrite : undefined,
    };
  }

  /** The sign-in that a token was made for, whether or not it is still open. */
  async signInOf(token: string): Promise<string | undefined> {
    return (await this.signer.verify<Claims>(token, ['access', 'delivery']))
      ?.sid;
  }

  asUser<Result>(
    bearer: Bearer,
    work: (scope: UserScope) => Promise<Result>,
  ): Promise<Result> {
    return this.database.transaction(async transaction => {
      await enter(transaction, bearer, null);
      return work({ ...transaction, userId: bearer.userId });
    });
  }

  asMember<Result>(
    bearer: Bearer,
    centreId: string,
    permission: Permission,
    work: (scope: MemberScope) => Promise<Result>,
  ): Promise<Result> {
    return this.database.transaction(async transaction => {
      const { role, timezone } = await enter(transaction, bearer, centreId);
      if (!role)
        throw new Problem(403, 'not_a_member', message('core.notMember'));
      const scope: MemberScope = {
        ...transaction,
        userId: bearer.userId,
        centreId,
        role,
        timezone,
      };
      demand(scope, permission);
      return work(scope);
    });
  }
}
