import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Centre, NewCentre } from '@santun/domain/centres';
import { dayOf } from '@santun/domain/time';
import { audit } from '../audit/audit.ts';
import { enterAsSystem } from '../platform/database/database.ts';
import { found } from '../platform/database/queries.ts';
import type { UserScope } from '../platform/database/scope.ts';
import { accessChanged } from '../platform/live-events.ts';
import { centres, memberships } from './centres.tables.ts';

@Injectable()
export class CentresService {
  /** Opens a centre with the caller as its manager. The transaction then sees that centre. */
  async open(
    caller: UserScope,
    { id = randomUUID(), name, state }: NewCentre,
  ): Promise<Centre> {
    const scope = {
      ...(await enterAsSystem(caller, id)),
      userId: caller.userId,
    };
    const centre = found(
      await scope.db
        .insert(centres)
        .values({ id, name, state, created_at: scope.now })
        .returning(),
    );
    await scope.db.insert(memberships).values({
      centre_id: id,
      user_id: scope.userId,
      role: 'management',
      joined_on: dayOf(scope.now, centre.timezone),
    });
    await audit(scope, {
      action: 'centre.create',
      subjectId: id,
      detail: { name, state },
    });
    accessChanged(scope, scope.userId);
    return centre;
  }
}
