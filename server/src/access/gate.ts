import { Injectable } from '@nestjs/common';
import { can, type Permission } from '@santun/domain/access';
import type { Membership } from '@santun/domain/accounts';
import { message } from '@santun/domain/text';
import { sql } from 'drizzle-orm';
import { LruMap } from 'toad-cache';
import { Database } from '../platform/database/database.ts';
import { rowsOf, together } from '../platform/database/queries.ts';
import type { MemberScope, UserScope } from '../platform/database/scope.ts';
import { demand, notSignedIn, Problem } from '../platform/http/problem.ts';
import { Signer } from '../platform/signer.ts';
import { enter, enterAsBefore, NotAsBefore } from './entry.ts';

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

type Standing = Pick<MemberScope, 'role' | 'timezone'>;

const REMEMBERED_SIGN_INS = 5000;

export function ownMemberships(scope: UserScope): Promise<Membership[]> {
  return rowsOf<Membership>(scope, sql`select * from own_memberships()`);
}

/** The only way from a token to a transaction, for requests and sockets alike. */
@Injectable()
export class Gate {
  /** By sign-in and centre. Only a guess, which the database checks at every use. */
  private readonly standings = new LruMap<Standing>(REMEMBERED_SIGN_INS);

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
      if (!bearer.delivers)
        this.standings.set(bearer.sessionId + centreId, { role, timezone });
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

  /**
   * As `asMember`, a round trip sooner: the work starts as the member that this sign-in last was.
   * If that has changed, its queries fail and it starts again, so it may act only through `scope.db`.
   */
  async asReturningMember<Result>(
    bearer: Bearer,
    centreId: string,
    permission: Permission,
    work: (scope: MemberScope) => Promise<Result>,
  ): Promise<Result> {
    const { userId, sessionId, delivers } = bearer;
    const standing = this.standings.get(sessionId + centreId);
    if (!standing || delivers || !can(standing.role, permission))
      return this.asMember(bearer, centreId, permission, work);
    try {
      return await this.database.transaction(async transaction => {
        const scope = { ...transaction, ...standing, userId, centreId };
        const [, result] = await together(
          enterAsBefore(scope, bearer),
          work(scope),
        );
        return result;
      });
    } catch (error) {
      if (!(error instanceof NotAsBefore)) throw error;
      this.standings.delete(sessionId + centreId);
      return this.asMember(bearer, centreId, permission, work);
    }
  }
}
