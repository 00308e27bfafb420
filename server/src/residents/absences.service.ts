import { Injectable } from '@nestjs/common';
import type { ResidentAbsence } from '@santun/domain/residents';
import type { Instant } from '@santun/domain/time';
import { and, eq, isNull, max, sql } from 'drizzle-orm';
import type { CentreScope } from '../platform/database/scope.ts';
import { announce } from '../platform/live-events.ts';
import { residentAbsences as absences } from './residents.tables.ts';

type Kind = ResidentAbsence['kind'];

@Injectable()
export class AbsencesService {
  /** Begins an absence, no earlier than the last of its kind ended, and returns its start. */
  async begin(
    scope: CentreScope,
    absence: Omit<ResidentAbsence, 'id' | 'ends_at'>,
  ): Promise<Instant> {
    const [last] = await scope.db
      .select({ endedAt: max(absences.ends_at) })
      .from(absences)
      .where(
        and(
          eq(absences.resident_id, absence.resident_id),
          eq(absences.kind, absence.kind),
        ),
      );
    const starts_at =
      last?.endedAt && last.endedAt > absence.starts_at
        ? last.endedAt
        : absence.starts_at;
    await scope.db
      .insert(absences)
      .values({ ...absence, starts_at, centre_id: scope.centreId });
    announce(scope, 'mar', absence.resident_id);
    return starts_at;
  }

  async end(
    scope: CentreScope,
    residentId: string,
    kind: Kind,
    at: Instant,
  ): Promise<void> {
    await scope.db
      .update(absences)
      .set({ ends_at: sql`greatest(${absences.starts_at}, ${at})` })
      .where(
        and(
          eq(absences.resident_id, residentId),
          eq(absences.kind, kind),
          isNull(absences.ends_at),
        ),
      );
    announce(scope, 'mar', residentId);
  }
}
