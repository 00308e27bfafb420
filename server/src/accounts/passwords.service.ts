import { Injectable } from '@nestjs/common';
import type { Login, PasswordChange, SignIn } from '@santun/domain/accounts';
import { message } from '@santun/domain/text';
import {
  and,
  eq,
  getTableColumns,
  gt,
  isNull,
  or,
  type SQL,
} from 'drizzle-orm';
import type { Bearer } from '../access/gate.ts';
import { Database } from '../platform/database/database.ts';
import type { Transaction } from '../platform/database/scope.ts';
import { invalid, notSignedIn, Problem } from '../platform/http/problem.ts';
import { credentials, sessions, users } from './accounts.tables.ts';
import { AttemptsService } from './attempts.service.ts';
import { hashPassword, passwordMatches } from './secrets.ts';
import { SessionsService } from './sessions.service.ts';

const TRIES_PER_ACCOUNT_AND_NETWORK = 10;
const TRIES_PER_ACCOUNT = 50;
// A whole shift signs in from one Wi-Fi address, typing mistakes and all.
const TRIES_PER_NETWORK = 300;

type Credential = typeof credentials.$inferSelect;

/** Hashing is slow on purpose, so it is done between transactions and never inside one. */
@Injectable()
export class PasswordsService {
  constructor(
    private readonly database: Database,
    private readonly attempts: AttemptsService,
    private readonly sessions: SessionsService,
  ) {}

  async signIn({ email, password }: Login, network: string): Promise<SignIn> {
    const limits = {
      [`sign-in ${email} ${network}`]: TRIES_PER_ACCOUNT_AND_NETWORK,
      [`sign-in ${email}`]: TRIES_PER_ACCOUNT,
      [`sign-in from ${network}`]: TRIES_PER_NETWORK,
    };
    const { user_id, temporary_until } = await this.attempts.limitFailures(
      limits,
      async () => {
        const credential = await this.prove(eq(users.email, email), password);
        if (!credential)
          throw new Problem(
            401,
            'wrong_credentials',
            message('accounts.wrongCredentials'),
          );
        return credential;
      },
    );
    return this.database.transaction(transaction =>
      this.sessions.start(
        transaction,
        user_id,
        temporary_until ? 'needs_password' : 'open',
      ),
    );
  }

  async change(
    { userId, sessionId }: Bearer,
    { current_password, new_password }: PasswordChange,
  ): Promise<void> {
    await this.attempts.limitFailures(
      { [`password ${userId}`]: TRIES_PER_ACCOUNT_AND_NETWORK },
      async () => {
        if (!(await this.prove(eq(users.id, userId), current_password)))
          throw invalid({
            current_password: message('accounts.wrongPassword'),
          });
      },
    );
    if (new_password === current_password)
      throw invalid({ new_password: message('accounts.samePassword') });
    const passwordHash = await hashPassword(new_password);
    await this.database.transaction(async transaction => {
      const kept = await transaction.db
        .update(sessions)
        .set({ state: 'open' })
        .where(and(eq(sessions.id, sessionId), isNull(sessions.ended_at)))
        .returning();
      if (kept.length === 0) throw notSignedIn();
      await this.replace(transaction, userId, passwordHash, sessionId);
    });
  }

  /** Stores a person's own choice of password, and ends their other sign-ins. */
  async replace(
    transaction: Transaction,
    userId: string,
    passwordHash: string,
    keptSessionId?: string,
  ): Promise<void> {
    const credential = { password_hash: passwordHash, temporary_until: null };
    await transaction.db
      .insert(credentials)
      .values({ user_id: userId, ...credential })
      .onConflictDoUpdate({ target: credentials.user_id, set: credential });
    await this.sessions.revokeAll(transaction, userId, keptSessionId);
  }

  private async prove(
    account: SQL,
    password: string,
  ): Promise<Credential | undefined> {
    const [credential] = await this.database.transaction(async ({ db, now }) =>
      db
        .select(getTableColumns(credentials))
        .from(credentials)
        .innerJoin(users, eq(users.id, credentials.user_id))
        .where(
          and(
            account,
            or(
              isNull(credentials.temporary_until),
              gt(credentials.temporary_until, now),
            ),
          ),
        ),
    );
    return (await passwordMatches(credential?.password_hash, password))
      ? credential
      : undefined;
  }
}
