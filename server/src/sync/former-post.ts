import { rolesWith, type Role } from '@santun/domain/access';
import { addHours, type Instant } from '@santun/domain/time';
import { and, eq, gte, inArray, sql } from 'drizzle-orm';
import { nameOf } from '../accounts/names.ts';
import { auditEvents } from '../audit/audit.tables.ts';
import { memberships } from '../centres/centres.tables.ts';
import type { CentreScope } from '../platform/database/scope.ts';

// An offline phone goes on recording for a while after its user's role has changed.
const UNAWARE_HOURS = 72;

/** The widest role under which someone may have made a write, if they have since lost it or been deactivated. */
export async function formerPost(
  { db }: CentreScope,
  userId: string,
  actedAt: Instant,
): Promise<{ name: string; role: Role } | undefined> {
  const { role, active } = memberships;
  const [member] = await db
    .select({ role, active, name: nameOf<string>(userId) })
    .from(memberships)
    .where(eq(memberships.user_id, userId));
  const roleBefore = sql<Role>`${auditEvents.detail} -> 'before' ->> 'role'`;
  const changes = await db
    .select({ role: roleBefore })
    .from(auditEvents)
    .where(
      and(
        eq(auditEvents.subject_id, userId),
        eq(auditEvents.action, 'staff.edit'),
        gte(auditEvents.at, addHours(actedAt, -UNAWARE_HOURS)),
        inArray(roleBefore, rolesWith('care.record')),
      ),
    );
  if (!member || (member.active && changes.length === 0)) return undefined;
  const posts = [...changes, member];
  const widest = posts.find(post => post.role === 'nurse') ?? posts[0];
  return { ...member, ...widest };
}
