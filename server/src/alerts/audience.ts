import { can, type Permission, type Role } from '@santun/domain/access';
import { eq } from 'drizzle-orm';
import { memberships } from '../centres/centres.tables.ts';
import type { CentreScope } from '../platform/database/scope.ts';

export type Audience =
  /** With no nurse on shift, all nurses and management. */
  | 'nursesOnShift'
  | { users: string[] }
  | { permission: Permission; except?: string[] };

export async function membersIn(
  scope: CentreScope,
  audience: Audience,
): Promise<{ id: string; role: Role }[]> {
  const members = await scope.db
    .select({ id: memberships.user_id, role: memberships.role })
    .from(memberships)
    .where(eq(memberships.active, true));
  if (audience === 'nursesOnShift')
    return members.filter(({ role }) => can(role, 'alerts.acknowledge'));
  return members.filter(({ id, role }) =>
    'users' in audience
      ? audience.users.includes(id)
      : can(role, audience.permission) && !audience.except?.includes(id),
  );
}
