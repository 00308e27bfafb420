import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { can } from '@santun/domain/access';
import { bedsideTimes } from '@santun/domain/core';
import {
  asNeededEntry,
  entryAsSeen,
  formerVersionAt,
  isOvertaken,
  judgeReport,
  reportProblems,
  type AsNeededDose,
  type ChartedOrder,
  type DoseRecord,
  type DoseReport,
  type EffectReport,
  type MarEntry,
  type TimedReport,
} from '@santun/domain/medication';
import { message } from '@santun/domain/text';
import { dayOf } from '@santun/domain/time';
import { eq } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { AlertsService } from '../alerts/alerts.service.ts';
import { claimWrite } from '../audit/audit.ts';
import { together } from '../platform/database/queries.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { Hook } from '../platform/hook.ts';
import {
  conflict,
  forbidden,
  invalid,
  notInFuture,
  type Problem,
} from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { entryOf, replyTo } from './dose-replies.ts';
import { medications } from './medication.tables.ts';
import { openOrder, orderOfDose, type OpenOrder } from './open-order.ts';
import { insertRecord } from './order-rows.ts';

type NewRecord = Omit<
  DoseRecord,
  'dose_id' | 'order_version' | 'scheduled_at' | 'by' | 'by_name'
>;

export interface RecordedDose {
  /** It holds all of the dose's records, the new one last. */
  order: ChartedOrder;
  doseId: string;
}

function timed(
  scope: MemberScope,
  id: string,
  report: DoseReport,
): TimedReport {
  const times = bedsideTimes(report, scope.now);
  return {
    ...report,
    ...times,
    id,
    given_at: notInFuture(scope, 'given_at', report.given_at ?? times.acted_at),
  };
}

@Injectable()
export class DosesService {
  private readonly recorded = new Hook<RecordedDose>();
  readonly onRecorded = this.recorded.listen;

  constructor(private readonly alerts: AlertsService) {}

  /** A report that loses is kept, so its 409 is returned and not thrown. */
  async record(
    scope: MemberScope,
    doseId: string,
    { id = randomUUID(), ...body }: DoseReport,
  ): Promise<MarEntry | Problem> {
    const report = timed(scope, id, body);
    const [isNew, open] = await together(
      claimWrite(scope, id, {
        action: 'dose.record',
        subjectId: doseId,
        detail: body,
      }),
      openOrder(scope, doseId, report.given_at),
    );
    if (isNew) {
      const listed = entryOf(scope, open, doseId);
      const seen =
        report.order_version ??
        (listed.by ? undefined : formerVersionAt(open.order, report.given_at));
      const entry = entryAsSeen(open.order, listed, seen, scope.timezone);
      // An amendment that names no time leaves it as it was.
      if (!body.given_at && entry.given_at && !isOvertaken(entry.records, body))
        report.given_at = entry.given_at;
      await this.judgeAndKeep(scope, open, entry, report);
    }
    return replyTo(scope, entryOf(scope, open, doseId), id);
  }

  async giveAsNeeded(
    scope: MemberScope,
    orderId: string,
    { id = randomUUID(), ...body }: AsNeededDose,
  ): Promise<MarEntry> {
    const isNew = await claimWrite(scope, id, {
      action: 'dose.record',
      subjectId: id,
      detail: { ...body, medication_id: orderId },
    });
    const report = timed(scope, id, { ...body, status: 'given' });
    const open = await openOrder(scope, id, report.given_at, orderId);
    if (isNew) {
      if (await scope.db.$count(medications, orderOfDose(id)))
        throw conflict('id_reused', message('core.idReused'));
      const entry = asNeededEntry(
        open,
        id,
        report.order_version ?? open.row.version,
        report.given_at,
      );
      if (!entry.as_needed)
        throw conflict('not_as_needed', message('medication.notAsNeeded'));
      await this.judgeAndKeep(scope, open, entry, report);
    }
    return entryOf(scope, open, id);
  }

  async followUp(
    scope: MemberScope,
    doseId: string,
    { id = randomUUID(), ...body }: EffectReport,
  ): Promise<MarEntry> {
    const isNew = await claimWrite(scope, id, {
      action: 'dose.followUp',
      subjectId: doseId,
      detail: body,
    });
    const open = await openOrder(scope, doseId, scope.now);
    const entry = entryOf(scope, open, doseId);
    if (!entry.as_needed)
      throw conflict('not_as_needed', message('medication.notAsNeeded'));
    if (isNew)
      await this.keep(scope, open, entry, {
        ...body,
        ...bedsideTimes(body, scope.now),
        id,
      });
    return entryOf(scope, open, doseId);
  }

  private async judgeAndKeep(
    scope: MemberScope,
    open: OpenOrder,
    entry: MarEntry,
    report: TimedReport,
  ): Promise<void> {
    await this.rememberOverride(scope, open, entry, report);
    const dose = { ...open, entry };
    const { outcome, concerns, strikes } = judgeReport(dose, report, scope);
    if (outcome === 'forbidden')
      throw forbidden(message('medication.onlyNurseAmends'));
    const problems = outcome === 'stands' ? reportProblems(dose, report) : {};
    if (Object.keys(problems).length > 0) throw invalid(problems);

    await this.keep(scope, open, entry, {
      ...pick(report, [
        'id',
        'status',
        'reason',
        'acted_at',
        'clock_offset_ms',
      ]),
      ...(report.status === 'given' && {
        ...pick(report, ['given_at', 'override_reason', 'site']),
        units: report.units ?? undefined,
      }),
      ...(report.status !== 'entered_in_error' && {
        quantity: report.quantity ?? undefined,
      }),
      lost: outcome === 'loses',
      strikes,
      concerns: concerns.length > 0 ? concerns : undefined,
    });
    await this.recorded.run(scope, { order: open.order, doseId: entry.id });
    if (concerns.length === 0) return;
    await this.alerts.raise(scope, {
      kind: concerns[0] === 'allergy' ? 'allergy_conflict' : 'dose_conflict',
      to: 'nursesOnShift',
      text: message('medication.alerts.record', {
        name: open.row.caller_name,
        drug: entry.drug,
        resident: open.residentName,
      }),
      facts: concerns.map(concern => message(`medication.concerns.${concern}`)),
      link: `residents/${entry.resident_id}/mar?date=${dayOf(entry.scheduled_at, scope.timezone)}`,
      subjectId: entry.id,
    });
  }

  /** A nurse's override at the bedside also serves for the order's later doses. */
  private async rememberOverride(
    scope: MemberScope,
    { order, row, allergies }: OpenOrder,
    { order_version }: MarEntry,
    {
      status,
      override_reason: reason,
      allergies_seen = allergies,
    }: TimedReport,
  ): Promise<void> {
    const isCurrent =
      allergies_seen === allergies && order_version === row.version;
    if (
      !reason ||
      status !== 'given' ||
      !isCurrent ||
      !can(scope.role, 'orders.write')
    )
      return;
    order.override = {
      reason,
      allergies,
      order_version,
      by_name: row.caller_name,
      at: scope.now,
    };
    await scope.db
      .update(medications)
      .set({ override: order.override })
      .where(eq(medications.id, order.id));
  }

  private async keep(
    scope: MemberScope,
    { order, row }: OpenOrder,
    entry: MarEntry,
    fields: NewRecord,
  ): Promise<void> {
    const day = dayOf(entry.scheduled_at, scope.timezone);
    const record = await insertRecord(scope, {
      ...fields,
      ...pick(entry, ['order_version', 'scheduled_at']),
      dose_id: entry.id,
      by: scope.userId,
      synced_at: scope.now,
      centre_id: scope.centreId,
      medication_id: order.id,
      position: entry.records.length,
      day,
    });
    // A dose given after its order ended has to be found on its own day.
    if (row.last_day && row.last_day < day)
      await scope.db
        .update(medications)
        .set({ last_day: day })
        .where(eq(medications.id, order.id));
    order.records.push(record);
    announce(scope, 'mar', order.resident_id);
  }
}
