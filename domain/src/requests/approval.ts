import { can, type Actor, type Permission } from '../access/index.ts';
import type { RequestContent, StaffRequest } from './request.ts';

/** The largest claim, in ringgit, that an admin decides. */
export const ADMIN_CLAIM_LIMIT = 500;

type Undecided = RequestContent & Pick<StaffRequest, 'status' | 'requester'>;

export function permissionToDecide({
  kind,
  payload,
}: RequestContent): Permission {
  return kind === 'claim' && payload.amount_myr > ADMIN_CLAIM_LIMIT
    ? 'requests.decideLarge'
    : 'requests.decide';
}

export function mayDecide(
  request: Undecided,
  { userId, role }: Actor,
): boolean {
  return (
    request.status === 'pending' &&
    request.requester !== userId &&
    can(role, permissionToDecide(request))
  );
}

export function mayCancel(request: Undecided, { userId }: Actor): boolean {
  return request.status === 'pending' && request.requester === userId;
}

export function mayWithdraw(
  request: Undecided,
  { userId, role }: Actor,
): boolean {
  return (
    request.kind === 'leave' &&
    request.status === 'approved' &&
    request.requester !== userId &&
    can(role, 'leave.manage')
  );
}
