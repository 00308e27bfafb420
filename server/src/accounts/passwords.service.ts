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
import { lockCredential, type Credential } from './credentials.ts';
import { hashPassword, passwordMatches } from './secrets.ts';
import { SessionsService } from './sessions.service.ts';

const TRIES_PER_ACCOUNT_AND_NETWORK = 10;
const TRIES_PER_ACCOUNT = 50;
// A whole shift signs in from one Wi-Fi address, typing mistakes and all.
const TRIES_PER_NETWORK = 300;

const wrongCredentials = (): Problem =>
  new Problem(401, 'wrong_credentials', message('accounts.wrongCredentials'));

/** Hashing is slow on purpose, so it is done between transactions and never inside one. */
@Injectable()
export class PasswordsService {
  constructor(
    private readonly database: Database,
    private readonly attempts: AttemptsService,
    private readonly sessions: SessionsService,
  ) {}

  async signIn(login: Login, network: string): Promise<SignIn> {
    const credential = await this.prove(login, network);
    return this.database.transaction(async transaction => {
      await this.holdProven(transaction, credential);
      return this.sessions.start(
        transaction,
        credential.user_id,
        credential.temporary_until ? 'needs_password' : 'open',
      );
    });
  }

  async prove(
    { email, password }: Login,
    network: string,
  ): Promise<Credential> {
    const credential = await this.liveCredential(eq(users.email, email));
    // Tries count against the password being guessed, so a new one lifts a lock.
    const target = `${email} ${credential?.password_hash}`;
    const limits = {
      [`sign-in ${target} ${network}`]: TRIES_PER_ACCOUNT_AND_NETWORK,
      [`sign-in ${target}`]: TRIES_PER_ACCOUNT,
      [`sign-in from ${network}`]: TRIES_PER_NETWORK,
    };
    return this.attempts.limitFailures(limits, async () => {
      const isRight = await passwordMatches(
        credential?.password_hash,
        password,
      );
      if (!isRight || !credential) throw wrongCredentials();
      return credential;
    });
  }

  /** Refuses a password that was replaced while it was being checked. */
  async holdProven(
    transaction: Transaction,
    { user_id, password_hash }: Credential,
  ): Promise<void> {
    const current = await lockCredential(transaction, eq(users.id, user_id));
    if (current?.password_hash !== password_hash) throw wrongCredentials();
  }

  async change(
    { userId, sessionId }: Bearer,
    { current_password, new_password }: PasswordChange,
  ): Promise<void> {
    const passwordHash = await this.attempts.limitFailures(
      { [`password ${userId}`]: TRIES_PER_ACCOUNT_AND_NETWORK },
      async () => {
        const credential = await this.liveCredential(eq(users.id, userId));
        const [isRight, newHash] = await Promise.all([
          passwordMatches(credential?.password_hash, current_password),
          hashPassword(new_password),
        ]);
        if (isRight) return newHash;
        throw invalid({ current_password: message('accounts.wrongPassword') });
      },
    );
    if (new_password === current_password)
      throw invalid({ new_password: message('accounts.samePassword') });
    await this.database.transaction(async transaction => {
      await this.replace(transaction, userId, passwordHash, sessionId);
      const kept = await transaction.db
        .update(sessions)
        .set({ state: 'open' })
        .where(and(eq(sessions.id, sessionId), isNull(sessions.ended_at)))
        .returning();
      if (kept.length === 0) throw notSignedIn();
    });
  }

  /** Stores a person's own choice of password, and ends their other sign-ins. */
  async replace(
    transaction: Transaction,
    userId: string,
    passwordHash: string,
    keptSessionId?: string,
  ): Promise<void> {
    const credential = {
      password_hash: passwordHash,
      temporary_until: null,
      given_by: null,
      reset_code_hash: null,
    };
    await transaction.db
      .insert(credentials)
      .values({ user_id: userId, ...credential })
      .onConflictDoUpdate({ target: credentials.user_id, set: credential });
    await this.sessions.revokeAll(transaction, userId, keptSessionId);
  }

  private async liveCredential(account: SQL): Promise<Credential | undefined> {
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
    return credential;
  }
}
