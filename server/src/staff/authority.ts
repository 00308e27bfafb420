import { permissionOver, type StaffMember } from '@santun/domain/staff';
import { message } from '@santun/domain/text';
import { and, eq, gt, sql } from 'drizzle-orm';
import { credentials, users } from '../accounts/accounts.tables.ts';
import { lockCredential } from '../accounts/credentials.ts';
import { memberships } from '../centres/centres.tables.ts';
import { rowsOf } from '../platform/database/queries.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { conflict, demand, forbidden } from '../platform/http/problem.ts';
import { invitations } from './staff.tables.ts';

// Whoever gives a temporary password, or chooses where an invitation goes, could
// use it themselves. These rules keep either from opening more than its giver may.

/** For a change to the account itself, which all of the person's centres share. */
export async function demandWholeAccount(
  scope: MemberScope,
  { user_id, role }: Pick<StaffMember, 'user_id' | 'role'>,
): Promise<void> {
  demand(scope, permissionOver(role));
  const [caller] = await rowsOf<{ manages_all: boolean }>(
    scope,
    sql`select manages_other_centres_of(${user_id}) as manages_all`,
  );
  if (!caller?.manages_all) throw forbidden(message('staff.worksElsewhere'));
}

/** Before an account gains a centre or a senior role. */
export async function checkNobodyElseHolds(
  scope: MemberScope,
  userId: string,
): Promise<void> {
  const credential = await lockCredential(scope, eq(users.id, userId));
  if (credential?.given_by && credential.given_by !== scope.userId)
    throw conflict('password_not_chosen', message('staff.passwordNotChosen'));
}

/** Ends the unused invitations and temporary passwords that someone gave at this centre. */
export async function lapseGrantsOf(
  { db, now }: MemberScope,
  userId: string,
): Promise<void> {
  await db
    .update(invitations)
    .set({ expires_at: now })
    .where(
      and(eq(invitations.sent_by, userId), gt(invitations.expires_at, now)),
    );
  await db
    .update(credentials)
    .set({ temporary_until: now })
    .from(memberships)
    .where(
      and(
        eq(memberships.user_id, credentials.user_id),
        eq(credentials.given_by, userId),
        gt(credentials.temporary_until, now),
      ),
    );
}
