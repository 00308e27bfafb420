import { Injectable } from '@nestjs/common';
import type { Handover } from '@santun/domain/handover';
import { addMinutes, startOfMinute, type Instant } from '@santun/domain/time';
import { and, count, gte, like, or, sql } from 'drizzle-orm';
import { auditEvents } from '../audit/audit.tables.ts';
import { prepared } from '../platform/database/queries.ts';
import type { CentreScope } from '../platform/database/scope.ts';

const countUrgent = prepared(db => {
  const { at, action } = auditEvents;
  return db
    .select({ events: count() })
    .from(auditEvents)
    .where(
      and(
        gte(at, sql.placeholder('from')),
        or(like(action, 'handover.%'), like(action, 'incidents.%')),
      ),
    );
});

/**
 * Every carer's phone polls for the same few handovers, so those that ask within
 * one minute share a build. A signature or an incident ends that at once.
 */
@Injectable()
export class SharedBuilds {
  private minute: Instant = '';
  private readonly builds = new Map<string, Promise<Handover[]>>();

  /** `inputs` is all that tells one of a centre's builds from another. */
  async get(
    scope: CentreScope,
    inputs: unknown[],
    build: () => Promise<Handover[]>,
  ): Promise<readonly Handover[]> {
    const minute = startOfMinute(scope.now);
    const urgent = await countUrgent(scope).execute({
      // A write is stamped as it begins, and may commit in the next minute.
      from: addMinutes(minute, -1),
    });
    if (minute !== this.minute) this.builds.clear();
    this.minute = minute;

    const key = JSON.stringify([scope.centreId, urgent, ...inputs]);
    const built = this.builds.get(key) ?? build();
    this.builds.set(key, built);
    return built.catch((error: unknown) => {
      this.builds.delete(key);
      throw error;
    });
  }
}
