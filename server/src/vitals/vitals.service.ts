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
import { getTableColumns } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { AlertsService } from '../alerts/alerts.service.ts';
import { amend } from '../amendments/amendments.ts';
import { claimWrite } from '../audit/audit.ts';
import {
  found,
  placeholdersFor,
  prepared,
} from '../platform/database/queries.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { notInFuture } from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { ResidentsService } from '../residents/residents.service.ts';
import { readingColumns, ReadingsService } from './readings.service.ts';
import { vitalReadings } from './vitals.tables.ts';

const insertReading = prepared(db =>
  db
    .insert(vitalReadings)
    .values(
      placeholdersFor(
        omit(getTableColumns(vitalReadings), ['sequence', 'version', 'struck']),
      ),
    )
    .returning(readingColumns),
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
    const { spo2_scale } = await this.residents.get(scope, residentId);
    const detail = { ...input, resident_id: residentId };
    const isNew = await claimWrite(scope, id, {
      action: 'vitals.record',
      subjectId: id,
      detail,
    });
    if (!isNew) return this.readings.get(scope, id);

    const times = bedsideTimes(input, scope.now);
    const inserted = await insertReading(scope).execute({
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
    } satisfies typeof vitalReadings.$inferInsert);
    const reading = { ...found(inserted), amendments: [] };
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
