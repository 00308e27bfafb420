import { Injectable } from '@nestjs/common';
import { can } from '@santun/domain/access';
import {
  isManager,
  losesAuthority,
  permissionOver,
  type StaffEdit,
  type StaffMember,
} from '@santun/domain/staff';
import { message } from '@santun/domain/text';
import { eq, type SQL } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { credentials, users } from '../accounts/accounts.tables.ts';
import { auditEdit, changesTo } from '../audit/audit.ts';
import { memberships } from '../centres/centres.tables.ts';
import { found } from '../platform/database/queries.ts';
import type { CentreScope, MemberScope } from '../platform/database/scope.ts';
import { Hook } from '../platform/hook.ts';
import { checkVersion, conflict, demand } from '../platform/http/problem.ts';
import { accessChanged, announce } from '../platform/live-events.ts';
import {
  checkNobodyElseHolds,
  demandWholeAccount,
  lapseGrantsOf,
} from './authority.ts';
import { checkNumberIsFree, lockRollAsMember } from './staff-roll.ts';

function selectStaff({ db }: CentreScope, which?: SQL): Promise<StaffMember[]> {
  const { user_id, role, staff_no, joined_on, active, version } = memberships;
  const { full_name, email } = users;
  const { temporary_until } = credentials;
  return db
    .select({
      user_id,
      full_name,
      role,
      staff_no,
      joined_on,
      active,
      version,
      email,
      temporary_until,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, user_id))
    .leftJoin(credentials, eq(credentials.user_id, user_id))
    .where(which)
    .orderBy(full_name, user_id);
}

@Injectable()
export class StaffService {
  private readonly deactivated = new Hook<string>();
  /** Carries the person's id. */
  readonly onDeactivated = this.deactivated.listen;

  /** Everyone who works or has worked at the centre, by name. */
  async list(scope: CentreScope): Promise<StaffMember[]> {
    const staff = await selectStaff(scope);
    return staff.map(member => omit(member, ['email', 'temporary_until']));
  }

  /** The same, with the account details that the caller's role may see. */
  listFor(scope: MemberScope): Promise<StaffMember[]> {
    return can(scope.role, 'staff.manage')
      ? selectStaff(scope)
      : this.list(scope);
  }

  async edit(
    scope: MemberScope,
    userId: string,
    { version, ...edit }: StaffEdit,
  ): Promise<StaffMember> {
    const isTheirs = eq(memberships.user_id, userId);
    await lockRollAsMember(scope);
    const before = found(await selectStaff(scope, isTheirs));
    checkVersion(before, version);
    const changes = changesTo(before, edit);
    const after = { ...before, ...changes, version: version + 1 };

    if ('role' in changes || 'active' in changes)
      await this.changeAccess(scope, before, after);
    if (changes.staff_no)
      await checkNumberIsFree(scope, changes.staff_no, userId);
    if (changes.full_name) await this.rename(scope, before, changes.full_name);
    if (changes.active === false) await this.deactivated.run(scope, userId);
    await auditEdit(scope, 'staff.edit', { ...before, id: userId }, changes);
    announce(scope, 'staff');
    // Last, because someone who deactivates themselves sees nothing afterwards.
    await scope.db
      .update(memberships)
      .set({ ...omit(changes, ['full_name']), version: after.version })
      .where(isTheirs);
    return after;
  }

  private async changeAccess(
    scope: MemberScope,
    before: StaffMember,
    after: StaffMember,
  ): Promise<void> {
    const userId = before.user_id;
    demand(scope, permissionOver(before.role));
    demand(scope, permissionOver(after.role));
    if (
      isManager(before) &&
      (await this.list(scope)).filter(isManager).length === 1
    )
      throw conflict('last_manager', message('staff.lastManager'));
    if (after.role !== before.role && can(after.role, 'staff.manage'))
      await checkNobodyElseHolds(scope, userId);
    if (losesAuthority(before, after)) await lapseGrantsOf(scope, userId);
    accessChanged(scope, userId);
  }

  private async rename(
    scope: MemberScope,
    member: StaffMember,
    full_name: string,
  ): Promise<void> {
    await demandWholeAccount(scope, member);
    await scope.db
      .update(users)
      .set({ full_name })
      .where(eq(users.id, member.user_id));
  }
}
