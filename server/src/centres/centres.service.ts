import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { can } from '@santun/domain/access';
import type { Centre, CentreEdit, NewCentre } from '@santun/domain/centres';
import { message } from '@santun/domain/text';
import { dayOf, DEFAULT_TIMEZONE, timeOf } from '@santun/domain/time';
import { eq } from 'drizzle-orm';
import { ownMemberships } from '../access/gate.ts';
import { auditEdit, changesTo, claimWrite } from '../audit/audit.ts';
import { enterAsSystem } from '../platform/database/database.ts';
import { found } from '../platform/database/queries.ts';
import type { MemberScope, UserScope } from '../platform/database/scope.ts';
import {
  checkVersion,
  demand,
  forbidden,
  invalid,
  notFound,
} from '../platform/http/problem.ts';
import { accessChanged } from '../platform/live-events.ts';
import { residents } from '../residents/residents.tables.ts';
import { centres, memberships } from './centres.tables.ts';

async function enterAsManager(
  caller: UserScope,
  id: string,
): Promise<MemberScope> {
  const membership = (await ownMemberships(caller)).find(
    ({ centre_id }) => centre_id === id,
  );
  if (!membership) throw notFound();
  const scope = {
    ...(await enterAsSystem(caller, id)),
    userId: caller.userId,
    role: membership.role,
  };
  demand(scope, 'centres.manage');
  return scope;
}

/** Doses already made would keep their instants, and could fall due a second time. */
async function checkClockStays(
  scope: MemberScope,
  timezone: string,
): Promise<void> {
  const moves =
    timeOf(scope.now, timezone) !== timeOf(scope.now, scope.timezone);
  if (moves && (await scope.db.$count(residents)) > 0)
    throw invalid({ timezone: message('accounts.clockFixed') });
}

@Injectable()
export class CentresService {
  async add(caller: UserScope, centre: NewCentre): Promise<Centre> {
    const own = await ownMemberships(caller);
    if (!own.some(({ role }) => can(role, 'centres.manage'))) throw forbidden();
    return this.open(caller, centre);
  }

  /** Opens a centre with the caller as its manager. The transaction then sees that centre. */
  async open(
    caller: UserScope,
    { id = randomUUID(), name, state, timezone = DEFAULT_TIMEZONE }: NewCentre,
  ): Promise<Centre> {
    const { db, now, userId } = caller;
    const scope: MemberScope = {
      ...(await enterAsSystem(caller, id)),
      userId,
      role: 'management',
    };
    const detail = { name, state, timezone };
    const [opened] = await db
      .insert(centres)
      .values({ ...detail, id, created_at: now })
      .onConflictDoNothing()
      .returning();
    if (opened) {
      await db.insert(memberships).values({
        centre_id: id,
        user_id: userId,
        role: scope.role,
        joined_on: dayOf(now, timezone),
      });
      accessChanged(scope, userId);
    }
    // Claimed last, because the audit row refers to the centre and its manager.
    await claimWrite(scope, id, {
      action: 'centre.create',
      subjectId: id,
      detail,
    });
    return opened ?? this.get(caller, id);
  }

  async get(caller: UserScope, id: string): Promise<Centre> {
    const { db } = await enterAsManager(caller, id);
    return found(await db.select().from(centres));
  }

  async edit(
    caller: UserScope,
    id: string,
    { version, ...edit }: CentreEdit,
  ): Promise<Centre> {
    const scope = await enterAsManager(caller, id);
    const { db } = scope;
    const current = found(await db.select().from(centres).for('no key update'));
    checkVersion(current, version);
    const changes = changesTo(current, edit);
    if (changes.timezone) await checkClockStays(scope, changes.timezone);
    await auditEdit(scope, 'centre.edit', current, changes);
    // A phone reads its centre's name and zone again whenever its socket reconnects.
    const staff = await db
      .select()
      .from(memberships)
      .where(eq(memberships.active, true));
    for (const { user_id } of staff) accessChanged(scope, user_id);
    return found(
      await db
        .update(centres)
        .set({ ...changes, version: version + 1 })
        .where(eq(centres.id, id))
        .returning(),
    );
  }
}
