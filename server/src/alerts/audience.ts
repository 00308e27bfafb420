import { can, type Permission, type Role } from '@santun/domain/access';
import { canMute, type AlertGroup } from '@santun/domain/alerts';
import type { Language } from '@santun/domain/text';
import { and, eq, sql } from 'drizzle-orm';
import { users } from '../accounts/accounts.tables.ts';
import { centres, memberships } from '../centres/centres.tables.ts';
import { prepared } from '../platform/database/queries.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import { onShiftUserIds } from '../roster/on-shift.ts';
import { alertPreferences } from './alerts.tables.ts';

export type Audience =
  /** With no nurse on shift, all nurses and management. */
  | 'nursesOnShift'
  | { users: string[] }
  | { permission: Permission; except?: string[] };

export const NURSES_AND_MANAGEMENT: Audience = {
  permission: 'alerts.acknowledge',
};

export interface Recipient {
  id: string;
  role: Role;
  email: string;
  language: Language;
  centre: string;
  isOnShift: boolean;
  isMuted: boolean;
}

function choose(members: Recipient[], audience: Audience): Recipient[] {
  if (audience !== 'nursesOnShift')
    return members.filter(({ id, role }) =>
      'users' in audience
        ? audience.users.includes(id)
        : can(role, audience.permission) && !audience.except?.includes(id),
    );
  const nurses = members.filter(
    ({ role, isOnShift }) => role === 'nurse' && isOnShift,
  );
  return nurses.length > 0 ? nurses : choose(members, NURSES_AND_MANAGEMENT);
}

const selectMembers = prepared(db =>
  db
    .select({
      id: users.id,
      role: memberships.role,
      email: users.email,
      language: users.language,
      centre: centres.name,
      muted: alertPreferences.muted,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.user_id))
    .innerJoin(centres, eq(centres.id, memberships.centre_id))
    .leftJoin(
      alertPreferences,
      and(
        eq(alertPreferences.user_id, users.id),
        eq(alertPreferences.group, sql.placeholder('group')),
      ),
    )
    .where(eq(memberships.active, true)),
);

/** The active members in an audience, and whether each has muted this group. */
export async function recipientsOf(
  scope: CentreScope,
  audience: Audience,
  group: AlertGroup,
): Promise<Recipient[]> {
  const [onShift, rows] = await Promise.all([
    onShiftUserIds(scope),
    selectMembers(scope).execute({ group }),
  ]);
  const members = rows.map(({ muted, ...row }) => {
    const member = { ...row, isOnShift: onShift.includes(row.id) };
    return { ...member, isMuted: muted === true && canMute(group, member) };
  });
  return choose(members, audience);
}
