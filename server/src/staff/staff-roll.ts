import type { NewStaff } from '@santun/domain/staff';
import { message } from '@santun/domain/text';
import { dayOf } from '@santun/domain/time';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/accounts.tables.ts';
import { memberships } from '../centres/centres.tables.ts';
import { takeTurn } from '../platform/database/queries.ts';
import type { CentreScope, MemberScope } from '../platform/database/scope.ts';
import {
  conflict,
  fieldConflict,
  forbidden,
} from '../platform/http/problem.ts';
import { accessChanged, announce } from '../platform/live-events.ts';
import { invitations } from './staff.tables.ts';

/** Current, former and invited together. */
export const MAX_PEOPLE = 2000;

interface RollEntry {
  id: string;
  full_name: string;
  email: string;
  staff_no: string;
  /** Absent for an invitation. */
  active?: boolean;
}

/** A centre's staff changes one at a time, so a rule that counts people cannot be raced. */
export function lockRoll(scope: CentreScope): Promise<void> {
  return takeTurn(scope, `staff ${scope.centreId}`);
}

/** Refuses a caller whose own role was changed while they waited for their turn. */
export async function lockRollAsMember(scope: MemberScope): Promise<void> {
  await lockRoll(scope);
  const [caller] = await scope.db
    .select()
    .from(memberships)
    .where(eq(memberships.user_id, scope.userId));
  if (caller?.role !== scope.role) throw forbidden();
}

async function readRoll({ db }: CentreScope): Promise<RollEntry[]> {
  const { id, full_name, email } = users;
  const { staff_no, active } = memberships;
  const [members, invited] = await Promise.all([
    db
      .select({ id, full_name, email, staff_no, active })
      .from(memberships)
      .innerJoin(users, eq(id, memberships.user_id)),
    db.select().from(invitations),
  ]);
  return [...members, ...invited];
}

function checkNumberAmong(roll: RollEntry[], staffNo: string): void {
  const holder = roll.find(
    ({ staff_no }) => staff_no.toUpperCase() === staffNo.toUpperCase(),
  );
  if (holder)
    throw fieldConflict(
      'duplicate_staff_no',
      'staff_no',
      message('staff.numberTaken', { name: holder.full_name }),
    );
}

export async function checkNumberIsFree(
  scope: CentreScope,
  staffNo: string,
  forUserId: string,
): Promise<void> {
  const others = (await readRoll(scope)).filter(({ id }) => id !== forUserId);
  checkNumberAmong(others, staffNo);
}

export async function checkIsNewcomer(
  scope: CentreScope,
  { email, staff_no }: NewStaff,
): Promise<void> {
  const roll = await readRoll(scope);
  const known = roll.find(entry => entry.email === email);
  if (known) {
    const values = { name: known.full_name };
    if (known.active === undefined)
      throw fieldConflict(
        'already_invited',
        'email',
        message('staff.alreadyInvited', values),
      );
    const key = known.active ? 'staff.alreadyMember' : 'staff.formerMember';
    throw fieldConflict('already_member', 'email', message(key, values));
  }
  if (staff_no) checkNumberAmong(roll, staff_no);
  if (roll.length >= MAX_PEOPLE)
    throw conflict('staff_full', message('staff.full', { max: MAX_PEOPLE }));
}

export async function enrol(
  scope: CentreScope,
  userId: string,
  {
    role,
    staff_no,
    joined_on,
  }: Pick<NewStaff, 'role' | 'staff_no' | 'joined_on'>,
): Promise<void> {
  await scope.db.insert(memberships).values({
    centre_id: scope.centreId,
    user_id: userId,
    role,
    staff_no,
    joined_on: joined_on ?? dayOf(scope.now, scope.timezone),
  });
  accessChanged(scope, userId);
  announce(scope, 'staff');
}
