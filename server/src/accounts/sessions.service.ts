import { Injectable } from '@nestjs/common';
import type { SignIn } from '@santun/domain/accounts';
import { addMinutes } from '@santun/domain/time';
import { and, eq, lt, ne, type SQL } from 'drizzle-orm';
import { Database } from '../platform/database/database.ts';
import { found } from '../platform/database/queries.ts';
import type { Transaction } from '../platform/database/scope.ts';
import { notSignedIn } from '../platform/http/problem.ts';
import { Jobs } from '../platform/jobs.ts';
import { accessChanged } from '../platform/live-events.ts';
import { Signer } from '../platform/signer.ts';
import { sessions, type SessionState } from './accounts.tables.ts';

const ACCESS_MINUTES = 15;
const DELIVERY_MINUTES = 72 * 60;
const REFRESH_MINUTES = 30 * 24 * 60;

type Session = typeof sessions.$inferSelect;

interface RefreshClaims {
  sid: string;
  gen: number;
}

async function forgetLapsed(transaction: Transaction): Promise<void> {
  const { db, now } = transaction;
  const lapsed = await db
    .delete(sessions)
    .where(lt(sessions.refreshed_at, addMinutes(now, -REFRESH_MINUTES)))
    .returning();
  // A socket outlives the token that opened it.
  for (const { user_id, ended_at } of lapsed)
    if (!ended_at) accessChanged(transaction, user_id);
}

@Injectable()
export class SessionsService {
  constructor(
    private readonly database: Database,
    private readonly signer: Signer,
    jobs: Jobs,
  ) {
    jobs.every('forget old sign-ins', 24 * 60, () =>
      database.transaction(forgetLapsed),
    );
  }

  async start(
    { db, now }: Transaction,
    userId: string,
    state: SessionState = 'open',
  ): Promise<SignIn> {
    return this.tokensFor(
      found(
        await db
          .insert(sessions)
          .values({ user_id: userId, state, refreshed_at: now })
          .returning(),
      ),
    );
  }

  /**
   * The newest token rotates. The one before it may be a retry after a lost
   * reply, and gets the newest again. An older one is a copy in other hands.
   */
  async refresh(refreshToken: string): Promise<SignIn> {
    const session = await this.withSession(
      refreshToken,
      async (transaction, { id, user_id, generation }, { gen }) => {
        if (gen < generation - 1)
          return this.end(transaction, user_id, 'revoked', eq(sessions.id, id));
        const rotation = { generation: gen + 1, refreshed_at: transaction.now };
        return found(
          await transaction.db
            .update(sessions)
            .set(rotation)
            .where(eq(sessions.id, id))
            .returning(),
        );
      },
    );
    if (!session) throw notSignedIn();
    return this.tokensFor(session);
  }

  async signOut(refreshToken: string): Promise<void> {
    await this.withSession(refreshToken, (transaction, { id, user_id }) =>
      this.end(transaction, user_id, 'signed_out', eq(sessions.id, id)),
    );
  }

  /** Ends a person's sign-ins, delivery tokens included, as after a new password. */
  revokeAll(
    transaction: Transaction,
    userId: string,
    exceptSessionId?: string,
  ): Promise<void> {
    return this.end(
      transaction,
      userId,
      'revoked',
      exceptSessionId ? ne(sessions.id, exceptSessionId) : undefined,
    );
  }

  private async end(
    transaction: Transaction,
    userId: string,
    state: SessionState,
    which?: SQL,
  ): Promise<void> {
    await transaction.db
      .update(sessions)
      .set({ state, ended_at: transaction.now })
      .where(and(eq(sessions.user_id, userId), which));
    accessChanged(transaction, userId);
  }

  private async withSession<Result>(
    refreshToken: string,
    work: (
      transaction: Transaction,
      session: Session,
      claims: RefreshClaims,
    ) => Promise<Result>,
  ): Promise<Result | undefined> {
    const claims = await this.signer.verify<RefreshClaims>(refreshToken, [
      'refresh',
    ]);
    if (!claims) return undefined;
    return this.database.transaction(async transaction => {
      const [session] = await transaction.db
        .select()
        .from(sessions)
        .where(eq(sessions.id, claims.sid))
        .for('update');
      return session && !session.ended_at
        ? work(transaction, session, claims)
        : undefined;
    });
  }

  private async tokensFor({
    id: sid,
    user_id: sub,
    generation: gen,
    state,
  }: Session): Promise<SignIn> {
    return {
      user_id: sub,
      access_token: await this.signer.sign(
        'access',
        { sub, sid },
        ACCESS_MINUTES,
      ),
      refresh_token: await this.signer.sign(
        'refresh',
        { sid, gen },
        REFRESH_MINUTES,
      ),
      delivery_token: await this.signer.sign(
        'delivery',
        { sub, sid },
        DELIVERY_MINUTES,
      ),
      must_change_password: state === 'needs_password',
    };
  }
}
