import { Injectable } from '@nestjs/common';
import {
  RESET_CODE_LENGTH,
  RESET_CODE_MINUTES,
  type Reset,
  type ResetCode,
  type ResetGrant,
} from '@santun/domain/accounts';
import { message, translate } from '@santun/domain/text';
import { addMinutes } from '@santun/domain/time';
import { and, eq, gt, lt, sql, type SQL } from 'drizzle-orm';
import { Database } from '../platform/database/database.ts';
import { invalid, Problem } from '../platform/http/problem.ts';
import { Outbox } from '../platform/outbox/outbox.ts';
import { Signer } from '../platform/signer.ts';
import { credentials, users } from './accounts.tables.ts';
import { AttemptsService } from './attempts.service.ts';
import { lockCredential } from './credentials.ts';
import { PasswordsService } from './passwords.service.ts';
import {
  fingerprint,
  hashPassword,
  passwordMatches,
  randomCode,
} from './secrets.ts';

const CODES_PER_ADDRESS = 5;
const REQUESTS_PER_NETWORK = 100;
const TRIES_PER_CODE = 5;
// Six digits are few, so asking for code after code must not buy more guesses.
const DAILY_TRIES_PER_ADDRESS = 15;
const GRANT_MINUTES = 15;

interface GrantClaims {
  sub: string;
  /** A fingerprint of the stored password, which makes the grant single-use. */
  replaces: string;
}

const belongsTo = (email: string): SQL | undefined =>
  and(eq(users.id, credentials.user_id), eq(users.email, email));

const wrongCode = (): Problem =>
  invalid({ code: message('accounts.wrongResetCode') });

const expired = (): Problem =>
  new Problem(403, 'reset_expired', message('accounts.resetExpired'));

/** An unknown address meets the same limits, hashing and replies as a known one. */
@Injectable()
export class ResetsService {
  constructor(
    private readonly database: Database,
    private readonly attempts: AttemptsService,
    private readonly passwords: PasswordsService,
    private readonly outbox: Outbox,
    private readonly signer: Signer,
  ) {}

  async sendCode(email: string, network: string): Promise<void> {
    await this.attempts.spend({
      [`reset ${email}`]: CODES_PER_ADDRESS,
      [`reset from ${network}`]: REQUESTS_PER_NETWORK,
    });
    if (!this.outbox.sendsMail) return;
    const code = randomCode('0123456789', RESET_CODE_LENGTH);
    const reset_code_hash = await hashPassword(code);
    await this.database.transaction(async transaction => {
      const reset_until = addMinutes(transaction.now, RESET_CODE_MINUTES);
      const owners = await transaction.db
        .update(credentials)
        .set({ reset_code_hash, reset_until, reset_tries: 0 })
        .from(users)
        .where(belongsTo(email))
        .returning({ language: users.language });
      const text = message('accounts.resetMail.text', {
        code,
        minutes: RESET_CODE_MINUTES,
      });
      const mails = owners.map(({ language }) => ({
        to: email,
        subject: translate(message('accounts.resetMail.subject'), language),
        text: translate(text, language),
      }));
      await this.outbox.mail(transaction, mails, RESET_CODE_MINUTES);
    });
  }

  async verify(answer: ResetCode, network: string): Promise<ResetGrant> {
    await this.attempts.spend({
      [`reset code from ${network}`]: REQUESTS_PER_NETWORK,
    });
    const claims = await this.attempts.limitFailures(
      { [`reset code ${answer.email}`]: DAILY_TRIES_PER_ADDRESS },
      () => this.redeem(answer),
      24 * 60,
    );
    return {
      reset_token: await this.signer.sign('reset', claims, GRANT_MINUTES),
    };
  }

  async complete({ reset_token, new_password }: Reset): Promise<void> {
    const claims = await this.signer.verify<GrantClaims>(reset_token, [
      'reset',
    ]);
    if (!claims) throw expired();
    const passwordHash = await hashPassword(new_password);
    await this.database.transaction(async transaction => {
      const current = await lockCredential(
        transaction,
        eq(users.id, claims.sub),
      );
      if (!current || fingerprint(current.password_hash) !== claims.replaces)
        throw expired();
      await this.passwords.replace(transaction, claims.sub, passwordHash);
    });
  }

  private async redeem({ email, code }: ResetCode): Promise<GrantClaims> {
    const [live] = await this.database.transaction(async ({ db, now }) =>
      db
        .update(credentials)
        .set({ reset_tries: sql`${credentials.reset_tries} + 1` })
        .from(users)
        .where(
          and(
            belongsTo(email),
            gt(credentials.reset_until, now),
            lt(credentials.reset_tries, TRIES_PER_CODE),
          ),
        )
        .returning({ userId: users.id, hash: credentials.reset_code_hash }),
    );
    const isRight = await passwordMatches(live?.hash ?? undefined, code);
    if (!isRight || !live?.hash) throw wrongCode();

    const isUnspent = and(
      eq(credentials.user_id, live.userId),
      eq(credentials.reset_code_hash, live.hash),
    );
    const [spent] = await this.database.transaction(async ({ db }) =>
      db
        .update(credentials)
        .set({ reset_code_hash: null })
        .where(isUnspent)
        .returning(),
    );
    if (!spent) throw wrongCode();
    return { sub: spent.user_id, replaces: fingerprint(spent.password_hash) };
  }
}
