import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { can } from '@santun/domain/access';
import {
  permissionOver,
  TEMPORARY_PASSWORD_HOURS,
  type Colleague,
  type NewStaff,
  type StaffAdded,
} from '@santun/domain/staff';
import { message } from '@santun/domain/text';
import { addHours } from '@santun/domain/time';
import { eq, sql } from 'drizzle-orm';
import { credentials, users } from '../accounts/accounts.tables.ts';
import { lockCredential, type Credential } from '../accounts/credentials.ts';
import { hashPassword, passwordMatches } from '../accounts/secrets.ts';
import { SessionsService } from '../accounts/sessions.service.ts';
import { audit, claimWrite } from '../audit/audit.ts';
import { memberships } from '../centres/centres.tables.ts';
import { found, rowsOf } from '../platform/database/queries.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import {
  fieldConflict,
  demand,
  forbidden,
  invalid,
} from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { Outbox } from '../platform/outbox/outbox.ts';
import { checkNobodyElseHolds, demandWholeAccount } from './authority.ts';
import { InvitationsService } from './invitations.service.ts';
import {
  checkIsNewcomer,
  enrol,
  lockRollAsMember,
  MAX_PEOPLE,
} from './staff-roll.ts';

/** An existing account keeps its password, whatever was offered. */
async function wayIn(
  existing: Credential | undefined,
  offered: string = '',
): Promise<StaffAdded['joins_by']> {
  const opens =
    !existing ||
    (existing.temporary_until &&
      (await passwordMatches(existing.password_hash, offered)));
  return opens ? 'temporary_password' : 'existing_password';
}

/** Brings a person into a centre: by invitation or, while no mail server is set, directly. */
@Injectable()
export class EnrolmentService {
  constructor(
    private readonly outbox: Outbox,
    private readonly invitations: InvitationsService,
    private readonly sessions: SessionsService,
  ) {}

  async add(
    scope: MemberScope,
    { id = randomUUID(), temporary_password, ...person }: NewStaff,
  ): Promise<StaffAdded> {
    demand(scope, permissionOver(person.role));
    if (temporary_password) this.checkSendsNoMail();
    await lockRollAsMember(scope);
    if (!this.outbox.sendsMail)
      return this.addDirectly(scope, id, person, temporary_password);
    await this.invitations.invite(scope, id, person);
    return { user_id: null, joins_by: 'invitation' };
  }

  colleagues(scope: MemberScope): Promise<Colleague[]> {
    return rowsOf<Colleague>(
      scope,
      sql`select * from colleagues_elsewhere() order by full_name limit ${MAX_PEOPLE}`,
    );
  }

  /** Replaces a temporary password that has lapsed or been lost, and no other kind. */
  async renewPassword(
    scope: MemberScope,
    userId: string,
    password: string,
  ): Promise<void> {
    this.checkSendsNoMail();
    await lockRollAsMember(scope);
    const member = found(
      await scope.db
        .select()
        .from(memberships)
        .where(eq(memberships.user_id, userId)),
    );
    const credential = await lockCredential(scope, eq(users.id, userId));
    if (!credential?.temporary_until)
      throw forbidden(message('staff.passwordIsOwn'));
    await demandWholeAccount(scope, member);
    await this.givePassword(scope, userId, password);
    await this.sessions.revokeAll(scope, userId);
    await audit(scope, {
      action: 'staff.temporary_password',
      subjectId: userId,
      detail: {},
    });
    announce(scope, 'staff');
  }

  private checkSendsNoMail(): void {
    if (this.outbox.sendsMail)
      throw invalid({ temporary_password: message('staff.mailIsSet') });
  }

  private async addDirectly(
    scope: MemberScope,
    id: string,
    person: NewStaff,
    password: string | undefined,
  ): Promise<StaffAdded> {
    const { full_name, email, language } = person;
    const existing = await lockCredential(scope, eq(users.email, email));
    const userId = existing?.user_id ?? id;
    const event = {
      action: 'staff.add',
      subjectId: userId,
      detail: person,
    } as const;
    if (await claimWrite(scope, id, event)) {
      await checkIsNewcomer(scope, person);
      if (password && !existing) {
        await scope.db
          .insert(users)
          .values({ id, full_name, email, language, created_by: scope.userId });
        await this.givePassword(scope, id, password);
      } else await this.checkMayShare(scope, userId, password !== undefined);
      await enrol(scope, userId, person);
    }
    return { user_id: userId, joins_by: await wayIn(existing, password) };
  }

  /**
   * A manager who offers a password takes the person for new, and must not be
   * handed an account that somebody else made under that address first.
   */
  private async checkMayShare(
    scope: MemberScope,
    userId: string,
    offersPassword: boolean,
  ): Promise<void> {
    const [colleague] = await scope.db
      .select()
      .from(users)
      .where(
        sql`${users.id} = ${userId} and ${users.id} in (select user_id from colleagues_elsewhere())`,
      );
    const managesBoth = colleague && can(scope.role, 'centres.manage');
    if (
      offersPassword &&
      !(managesBoth && colleague.created_by === scope.userId)
    )
      throw fieldConflict(
        'address_refused',
        'email',
        message('staff.addressRefused'),
      );
    if (!managesBoth)
      throw invalid({ temporary_password: message('staff.passwordNeeded') });
    await checkNobodyElseHolds(scope, userId);
  }

  // Hashed inside the transaction, unlike at sign-in: only admins come here, and seldom.
  private async givePassword(
    scope: MemberScope,
    userId: string,
    password: string,
  ): Promise<void> {
    const credential = {
      password_hash: await hashPassword(password),
      temporary_until: addHours(scope.now, TEMPORARY_PASSWORD_HOURS),
      given_by: scope.userId,
    };
    await scope.db
      .insert(credentials)
      .values({ user_id: userId, ...credential })
      .onConflictDoUpdate({ target: credentials.user_id, set: credential });
  }
}
