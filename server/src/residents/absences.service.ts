import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@santun/domain/core';
import {
  permissionToCorrect,
  type AbsenceCorrection,
  type AbsenceEntry,
  type AwayReason,
  type Departure,
  type Resident,
  type ResidentEdit,
  type Return,
} from '@santun/domain/residents';
import { message, type MessageKey } from '@santun/domain/text';
import type { Instant } from '@santun/domain/time';
import { and, eq, getTableColumns, isNull } from 'drizzle-orm';
import { nameOf } from '../accounts/names.ts';
import { AlertsService } from '../alerts/alerts.service.ts';
import { settleAlerts } from '../alerts/settle.ts';
import { audit, claimWrite } from '../audit/audit.ts';
import { found } from '../platform/database/queries.ts';
import { readPage } from '../platform/database/read-page.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { Hook } from '../platform/hook.ts';
import {
  checkVersion,
  conflict,
  demand,
  type Problem,
} from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { beginAbsence, endAbsence, notBefore } from './absence-rows.ts';
import { corrected, echoOf, storeCorrection } from './correct-absence.ts';
import { lockResident, readResident, updateResident } from './resident-rows.ts';
import { residentAbsences as absences } from './residents.tables.ts';

const PAGE_SIZE = 10;
const NOT_AWAY = { away_reason: null, away_since: null };

const refusal = (code: string, key: MessageKey, current: Resident): Problem =>
  conflict(code, message(key, { name: current.name }), { current });

@Injectable()
export class AbsencesService {
  private readonly shortened = new Hook<{
    residentId: string;
    from: Instant;
  }>();
  /** A resident may have been in the centre's care from a time now past. */
  readonly onShortened = this.shortened.listen;

  constructor(private readonly alerts: AlertsService) {}

  async history(
    scope: MemberScope,
    residentId: string,
    { cursor }: PageQuery,
  ): Promise<Page<AbsenceEntry>> {
    await readResident(scope, residentId);
    return readPage(
      scope.db
        .select({
          ...getTableColumns(absences),
          reviewer_name: nameOf<string | null>(absences.reviewed_by),
        })
        .from(absences),
      {
        where: eq(absences.resident_id, residentId),
        by: absences.starts_at,
        order: 'desc',
        cursor,
        size: PAGE_SIZE,
      },
    );
  }

  async markAway(
    scope: MemberScope,
    residentId: string,
    { id = randomUUID(), ...detail }: Departure,
  ): Promise<Resident> {
    const resident = await lockResident(scope, residentId);
    const event = {
      action: 'resident.away',
      subjectId: residentId,
      detail,
    } as const;
    if (!(await claimWrite(scope, id, event))) return resident;
    if (resident.status === 'inactive')
      throw refusal('resident_inactive', 'residents.isInactive', resident);
    if (resident.away_reason)
      throw refusal('already_away', 'residents.alreadyAway', resident);

    const { reason, note, at } = detail;
    return updateResident(scope, resident, {
      away_reason: reason,
      away_since: await beginAbsence(
        scope,
        resident,
        { kind: 'away', reason, note },
        { field: 'at', at },
      ),
      review_due_since: null,
    });
  }

  async markBack(
    scope: MemberScope,
    residentId: string,
    { id = randomUUID(), ...detail }: Return,
  ): Promise<Resident> {
    const resident = await lockResident(scope, residentId);
    const event = {
      action: 'resident.return',
      subjectId: residentId,
      detail,
    } as const;
    if (!(await claimWrite(scope, id, event))) return resident;
    if (!resident.away_reason)
      throw refusal('not_away', 'residents.notAway', resident);

    const backAt = notBefore(
      scope,
      { field: 'at', at: detail.at },
      resident.away_since,
      'residents.beforeDeparture',
    );
    await endAbsence(scope, resident, 'away', backAt);
    await this.askForReview(scope, resident, resident.away_reason);
    await this.shortened.run(scope, { residentId, from: backAt });
    return updateResident(scope, resident, {
      ...NOT_AWAY,
      review_due_since: backAt,
    });
  }

  async correct(
    scope: MemberScope,
    residentId: string,
    id: string,
    correction: AbsenceCorrection,
  ): Promise<Resident> {
    const resident = await lockResident(scope, residentId);
    const before = found(
      await scope.db
        .select()
        .from(absences)
        .where(and(eq(absences.resident_id, residentId), eq(absences.id, id))),
    );
    demand(scope, permissionToCorrect(before));
    const current = { ...resident, absence: before };
    checkVersion(current, correction.version);
    const after = corrected(scope, resident, before, correction);
    await storeCorrection(scope, before, after);
    await audit(scope, {
      action: 'resident.correct_absence',
      subjectId: residentId,
      detail: { before, after },
    });
    await this.shortened.run(scope, { residentId, from: before.starts_at });
    return updateResident(scope, resident, echoOf(resident, before, after));
  }

  /** A second confirmation changes nothing. */
  async confirmReview(
    scope: MemberScope,
    residentId: string,
  ): Promise<Resident> {
    const resident = await lockResident(scope, residentId);
    const { review_due_since } = resident;
    if (!review_due_since) return resident;
    await scope.db
      .update(absences)
      .set({ reviewed_by: scope.userId, reviewed_at: scope.now })
      .where(
        and(
          eq(absences.resident_id, residentId),
          eq(absences.ends_at, review_due_since),
          isNull(absences.reviewed_at),
        ),
      );
    await audit(scope, {
      action: 'resident.review',
      subjectId: residentId,
      detail: { review_due_since },
    });
    await settleAlerts(scope, 'medication_review', residentId);
    return updateResident(scope, resident, { review_due_since: null });
  }

  /** Part of an edit: returns what else changes on the resident. */
  async deactivate(
    scope: MemberScope,
    resident: Resident,
    {
      left_reason = null,
      left_at: at,
    }: Pick<ResidentEdit, 'left_reason' | 'left_at'>,
  ): Promise<Partial<Resident>> {
    const left_at = await beginAbsence(
      scope,
      resident,
      { kind: 'inactive', reason: left_reason },
      { field: 'left_at', at },
    );
    await endAbsence(scope, resident, 'away', left_at);
    return { ...NOT_AWAY, left_reason, left_at, review_due_since: null };
  }

  /** Part of an edit: returns what else changes on the resident. */
  async readmit(
    scope: MemberScope,
    resident: Resident,
  ): Promise<Partial<Resident>> {
    await endAbsence(scope, resident, 'inactive', scope.now);
    await this.askForReview(scope, resident, 'readmission');
    // Phones hold the goals of current residents only.
    announce(scope, 'carePlans');
    return { left_reason: null, left_at: null, review_due_since: scope.now };
  }

  private async askForReview(
    scope: MemberScope,
    { id, name }: Resident,
    after: AwayReason | 'readmission',
  ): Promise<void> {
    await this.alerts.raise(scope, {
      kind: 'medication_review',
      to: 'nursesOnShift',
      text: message(`residents.reviewAfter.${after}`, { name }),
      link: `residents/${id}?tab=mar`,
      subjectId: id,
    });
  }
}
