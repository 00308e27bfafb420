import { can, ROLES, type Permission, type Role } from '../access/index.ts';
import { holdsEveryWord } from '../text/index.ts';
import type { StaffMember } from './types.ts';

export const TEMPORARY_PASSWORD_HOURS = 72;
export const INVITATION_DAYS = 7;

type Standing = Pick<StaffMember, 'role' | 'active'>;

/** What it takes to grant, change or end this role. */
export function permissionOver(role: Role): Permission {
  return can(role, 'staff.manage') ? 'staff.manageSenior' : 'staff.manage';
}

export function rolesGrantedBy(granter: Role): Role[] {
  return ROLES.filter(role => can(granter, permissionOver(role)));
}

export function isManager({ role, active }: Standing): boolean {
  return active && role === 'management';
}

/** True when someone can no longer let in everyone whom they could before. */
export function losesAuthority(before: Standing, after: Standing): boolean {
  const reach = ({ role, active }: Standing): number =>
    active ? rolesGrantedBy(role).length : 0;
  return reach(after) < reach(before);
}

/** Every typed word must be some part of the name, the staff number or the e-mail. */
export function matchesPerson(
  person: Pick<StaffMember, 'full_name' | 'staff_no' | 'email'>,
  search: string,
): boolean {
  return holdsEveryWord(
    [person.full_name, person.staff_no, person.email],
    search,
  );
}
