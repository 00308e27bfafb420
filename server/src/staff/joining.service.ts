import { Injectable } from '@nestjs/common';
import {
  firstPasswordSchema,
  type Acceptance,
  type InvitationPreview,
  type Joined,
} from '@santun/domain/staff';
import { message } from '@santun/domain/text';
import { and, eq, gt, sql } from 'drizzle-orm';
import { users } from '../accounts/accounts.tables.ts';
import { AttemptsService } from '../accounts/attempts.service.ts';
import { lockCredential, type Credential } from '../accounts/credentials.ts';
import { PasswordsService } from '../accounts/passwords.service.ts';
import { fingerprint, hashPassword } from '../accounts/secrets.ts';
import { audit } from '../audit/audit.ts';
import { centres } from '../centres/centres.tables.ts';
import { Database, enterAsSystem } from '../platform/database/database.ts';
import { found, rowsOf } from '../platform/database/queries.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import { conflict, parse, Problem } from '../platform/http/problem.ts';
import { enrol, lockRoll } from './staff-roll.ts';
import { invitations, type InvitationRow } from './staff.tables.ts';

const TRIES_PER_NETWORK = 50;

interface Opened {
  scope: CentreScope;
  invitation: InvitationRow;
  account?: Credential;
}

const wrongCode = (): Problem =>
  new Problem(404, 'invitation_invalid', message('staff.wrongCode'));

const hasOwnPassword = (account?: Credential): boolean =>
  account?.temporary_until === null;

/** The invited person's side. The code shows that they read the address's mail. */
@Injectable()
export class JoiningService {
  constructor(
    private readonly database: Database,
    private readonly attempts: AttemptsService,
    private readonly passwords: PasswordsService,
  ) {}

  preview(code: string, network: string): Promise<InvitationPreview> {
    const limits = { [`invitation from ${network}`]: TRIES_PER_NETWORK };
    return this.attempts.limitFailures(limits, () =>
      this.withInvitation(code, async ({ scope, invitation, account }) => ({
        centre_name: found(await scope.db.select().from(centres)).name,
        email: invitation.email,
        role: invitation.role,
        has_password: hasOwnPassword(account),
      })),
    );
  }

  /**
   * An account in use needs its password too. Otherwise the address's owner
   * would open the centre to whoever had made an account under it first.
   */
  async accept(
    { code, password }: Acceptance,
    network: string,
  ): Promise<Joined> {
    const { email, has_password } = await this.preview(code, network);
    if (!has_password) return this.acceptAsNew(code, password);
    const proven = await this.passwords.prove({ email, password }, network);
    return this.withInvitation(code, async opened => {
      await this.passwords.holdProven(opened.scope, proven);
      return this.join(opened, proven.user_id);
    });
  }

  private async acceptAsNew(code: string, password: string): Promise<Joined> {
    parse(firstPasswordSchema, { password });
    const passwordHash = await hashPassword(password);
    return this.withInvitation(code, async opened => {
      const { scope, invitation, account } = opened;
      // They may have accepted another centre's invitation during the hashing.
      if (hasOwnPassword(account))
        throw conflict('conflict', message('core.clash'));
      const { full_name, email, language } = invitation;
      const userId =
        account?.user_id ??
        found(
          await scope.db
            .insert(users)
            .values({ full_name, email, language })
            .returning(),
        ).id;
      await this.passwords.replace(scope, userId, passwordHash);
      return this.join(opened, userId);
    });
  }

  private async join(
    { scope, invitation }: Opened,
    userId: string,
  ): Promise<Joined> {
    const { id, email, role } = invitation;
    await scope.db.delete(invitations).where(eq(invitations.id, id));
    await enrol(scope, userId, invitation);
    await audit(
      { ...scope, userId },
      { action: 'invitation.accept', subjectId: id, detail: { email, role } },
    );
    return { centre_id: scope.centreId };
  }

  private withInvitation<Result>(
    code: string,
    work: (opened: Opened) => Promise<Result>,
  ): Promise<Result> {
    const hash = fingerprint(code);
    return this.database.transaction(async transaction => {
      const [sender] = await rowsOf<{ centre_id: string }>(
        transaction,
        sql`select * from centre_of_invitation(${hash})`,
      );
      if (!sender) throw wrongCode();
      const scope = await enterAsSystem(transaction, sender.centre_id);
      await lockRoll(scope);
      const [invitation] = await scope.db
        .select()
        .from(invitations)
        .where(
          and(
            eq(invitations.code_hash, hash),
            gt(invitations.expires_at, scope.now),
          ),
        );
      if (!invitation) throw wrongCode();
      const account = await lockCredential(
        scope,
        eq(users.email, invitation.email),
      );
      return work({ scope, invitation, account });
    });
  }
}
