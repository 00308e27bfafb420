import { Injectable } from '@nestjs/common';
import type { Setup } from '@santun/domain/accounts';
import { message } from '@santun/domain/text';
import { addHours } from '@santun/domain/time';
import { and, eq, gt, sql } from 'drizzle-orm';
import { CentresService } from '../centres/centres.service.ts';
import { Database } from '../platform/database/database.ts';
import { found } from '../platform/database/queries.ts';
import type { Transaction } from '../platform/database/scope.ts';
import { Problem } from '../platform/http/problem.ts';
import { credentials, setupLinks, users } from './accounts.tables.ts';
import { fingerprint, hashPassword, randomToken } from './secrets.ts';

const LINK_HOURS = 24;

async function hasNoAccount({ db }: Transaction): Promise<boolean> {
  return (await db.select({ id: users.id }).from(users).limit(1)).length === 0;
}

async function checkLink(
  transaction: Transaction,
  token: string,
): Promise<void> {
  const isLive = and(
    eq(setupLinks.token_hash, fingerprint(token)),
    gt(setupLinks.expires_at, transaction.now),
  );
  if (
    (await transaction.db.$count(setupLinks, isLive)) === 0 ||
    !(await hasNoAccount(transaction))
  ) {
    throw new Problem(
      403,
      'setup_link_invalid',
      message('accounts.setupLinkInvalid'),
    );
  }
}

@Injectable()
export class SetupService {
  constructor(
    private readonly database: Database,
    private readonly centres: CentresService,
  ) {}

  isNeeded(): Promise<boolean> {
    return this.database.transaction(hasNoAccount);
  }

  /** A token for the set-up link, or null once any account exists. */
  issueLink(): Promise<string | null> {
    return this.database.transaction(async transaction => {
      if (!(await hasNoAccount(transaction))) return null;
      const token = randomToken();
      await transaction.db.insert(setupLinks).values({
        token_hash: fingerprint(token),
        expires_at: addHours(transaction.now, LINK_HOURS),
      });
      return token;
    });
  }

  async complete({
    token,
    centre_name,
    state,
    full_name,
    email,
    password,
  }: Setup): Promise<{ centre_id: string; user_id: string }> {
    // Checked first too, so that a stranger cannot keep the server hashing.
    await this.database.transaction(transaction =>
      checkLink(transaction, token),
    );
    const password_hash = await hashPassword(password);
    return this.database.transaction(async transaction => {
      const { db } = transaction;
      await db.execute(sql`lock table ${setupLinks}`);
      await checkLink(transaction, token);
      await db.delete(setupLinks);
      const { id: userId } = found(
        await db.insert(users).values({ full_name, email }).returning(),
      );
      await db.insert(credentials).values({ user_id: userId, password_hash });
      const centre = await this.centres.open(
        { ...transaction, userId },
        { name: centre_name, state },
      );
      return { centre_id: centre.id, user_id: userId };
    });
  }
}
