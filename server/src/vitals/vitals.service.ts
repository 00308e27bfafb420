import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { AmendmentInput } from '@santun/domain/amendments';
import { bedsideTimes } from '@santun/domain/core';
import { message } from '@santun/domain/text';
import {
  assess,
  describeConcerns,
  needsNurse,
  raisesNewConcern,
  VITALS,
  type NewReading,
  type ReadingCorrection,
  type VitalReading,
  type VitalsContent,
} from '@santun/domain/vitals';
import { eq, sql } from 'drizzle-orm';
import { AlertsService } from '../alerts/alerts.service.ts';
import { amend } from '../amendments/amendments.ts';
import { claimWrite } from '../audit/audit.ts';
import { preparedInsert } from '../platform/database/prepared-insert.ts';
import { found, prepared, together } from '../platform/database/queries.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { notInFuture } from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { ResidentsService } from '../residents/residents.service.ts';
import { residents } from '../residents/residents.tables.ts';
import { ReadingsService, wholeReading } from './readings.service.ts';
import { vitalReadings } from './vitals.tables.ts';

const insertReading = preparedInsert(vitalReadings, wholeReading);

const selectScale = prepared(db =>
  db
    .select({ spo2_scale: residents.spo2_scale })
    .from(residents)
    .where(eq(residents.id, sql.placeholder('residentId'))),
);

/** Records and amends readings, and tells the nurses of abnormal ones. */
@Injectable()
export class VitalsService {
  constructor(
    private readonly readings: ReadingsService,
    private readonly residents: ResidentsService,
    private readonly alerts: AlertsService,
  ) {}

  async record(
    scope: MemberScope,
    residentId: string,
    { id = randomUUID(), ...input }: NewReading,
  ): Promise<VitalReading> {
    const detail = { ...input, resident_id: residentId };
    const [resident, isNew] = await together(
      selectScale(scope).execute({ residentId }),
      claimWrite(scope, id, { action: 'vitals.record', subjectId: id, detail }),
    );
    const { spo2_scale } = found(resident);
    if (!isNew) return this.readings.get(scope, id);

    const times = bedsideTimes(input, scope.now);
    const reading = await insertReading(scope, {
      ...detail,
      ...times,
      ...assess({ ...input, spo2_scale }),
      id,
      centre_id: scope.centreId,
      taken_at: notInFuture(
        scope,
        'taken_at',
        input.taken_at ?? times.acted_at,
      ),
      spo2_scale,
      recorded_by: scope.userId,
    });
    if (needsNurse(reading)) await this.alertNurses(scope, reading);
    announce(scope, 'vitals', residentId);
    return reading;
  }

  correct(
    scope: MemberScope,
    id: string,
    input: ReadingCorrection,
  ): Promise<VitalReading> {
    const taken_at = notInFuture(scope, 'taken_at', input.taken_at);
    return this.change(
      scope,
      id,
      input,
      VITALS.contentOf({ ...input, taken_at }),
    );
  }

  strike(
    scope: MemberScope,
    id: string,
    input: AmendmentInput,
  ): Promise<VitalReading> {
    return this.change(scope, id, input);
  }

  private async change(
    scope: MemberScope,
    recordId: string,
    input: AmendmentInput,
    content?: VitalsContent,
  ): Promise<VitalReading> {
    const read = (): Promise<VitalReading> =>
      this.readings.get(scope, recordId);
    const before = await amend(scope, {
      kind: VITALS,
      table: vitalReadings,
      recordId,
      read,
      input,
      content,
    });
    const after = await read();
    if (before && raisesNewConcern(before, after))
      await this.alertNurses(scope, after);
    return after;
  }

  private async alertNurses(
    scope: MemberScope,
    reading: VitalReading,
  ): Promise<void> {
    const { id, name } = await this.residents.get(scope, reading.resident_id);
    await this.alerts.raise(scope, {
      kind: 'vitals_flagged',
      to: 'nursesOnShift',
      text: message(
        reading.version > 1 ? 'vitals.amendedAlert' : 'vitals.alert',
        {
          name,
          by: reading.recorded_by_name,
          at: reading.taken_at,
        },
      ),
      facts: describeConcerns(reading),
      formats: { at: 'moment' },
      link: `residents/${id}?tab=vitals`,
      subjectId: reading.id,
    });
  }
}
