import { can, type Permission, type Role } from '../access/index.ts';
import type { RequestContent, StaffRequest } from './request.ts';

/** The largest claim, in ringgit, that an admin decides. */
export const ADMIN_CLAIM_LIMIT = 500;

type Undecided = RequestContent & Pick<StaffRequest, 'status' | 'requester'>;

interface Member {
  userId: string;
  role: Role;
}

export function isLargeClaim(amount: number): boolean {
  return amount > ADMIN_CLAIM_LIMIT;
}

export function permissionToDecide({
  kind,
  payload,
}: RequestContent): Permission {
  return kind === 'claim' && isLargeClaim(payload.amount_myr)
    ? 'requests.decideLarge'
    : 'requests.decide';
}

export function mayDecide(
  request: Undecided,
  { userId, role }: Member,
): boolean {
  return (
    request.status === 'pending' &&
    request.requester !== userId &&
    can(role, permissionToDecide(request))
  );
}

export function mayCancel(request: Undecided, { userId }: Member): boolean {
  return request.status === 'pending' && request.requester === userId;
}

export function mayWithdraw(
  request: Undecided,
  { userId, role }: Member,
): boolean {
  return (
    request.kind === 'leave' &&
    request.status === 'approved' &&
    request.requester !== userId &&
    can(role, 'leave.manage')
  );
}
