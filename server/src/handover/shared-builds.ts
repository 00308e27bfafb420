import { Injectable } from '@nestjs/common';
import type { Handover } from '@santun/domain/handover';
import { addMinutes, startOfMinute, type Instant } from '@santun/domain/time';
import { and, gte, like, or } from 'drizzle-orm';
import { auditEvents } from '../audit/audit.tables.ts';
import type { CentreScope } from '../platform/database/scope.ts';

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
    { db, centreId, now }: CentreScope,
    inputs: unknown[],
    build: () => Promise<Handover[]>,
  ): Promise<readonly Handover[]> {
    const minute = startOfMinute(now);
    const { at, action } = auditEvents;
    const news = await db.$count(
      auditEvents,
      and(
        // A write is stamped as it begins, and may commit in the next minute.
        gte(at, addMinutes(minute, -1)),
        or(like(action, 'handover.%'), like(action, 'incidents.%')),
      ),
    );
    if (minute !== this.minute) this.builds.clear();
    this.minute = minute;

    const key = JSON.stringify([centreId, news, ...inputs]);
    const built = this.builds.get(key) ?? build();
    this.builds.set(key, built);
    return built.catch((error: unknown) => {
      this.builds.delete(key);
      throw error;
    });
  }
}
