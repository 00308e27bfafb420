import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import {
  amendmentSchema,
  type AmendmentInput,
} from '@santun/domain/amendments';
import type { Page } from '@santun/domain/core';
import {
  newReadingSchema,
  readingCorrectionSchema,
  readingsQuerySchema,
  trendQuerySchema,
  type NewReading,
  type ReadingCorrection,
  type ReadingsQuery,
  type TrendPoint,
  type TrendQuery,
  type VitalReading,
} from '@santun/domain/vitals';
import { Allow, Scope } from '../access/policy.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { PathId } from '../platform/http/input.ts';
import type { JsonText } from '../platform/http/json-text.ts';
import { ReadingsService } from './readings.service.ts';
import { VitalsService } from './vitals.service.ts';

@Controller()
export class VitalsController {
  constructor(
    private readonly vitals: VitalsService,
    private readonly readings: ReadingsService,
  ) {}

  @Get('residents/:id/vitals')
  @Allow('residents.read')
  list(
    @Scope() scope: MemberScope,
    @PathId() residentId: string,
    @Query({ schema: readingsQuerySchema }) query: ReadingsQuery,
  ): Promise<JsonText<Page<VitalReading>>> {
    return this.readings.list(scope, residentId, query);
  }

  @Get('residents/:id/vitals/latest')
  @Allow('residents.read')
  latest(
    @Scope() scope: MemberScope,
    @PathId() residentId: string,
  ): Promise<Page<VitalReading>> {
    return this.readings.latest(scope, residentId);
  }

  @Get('residents/:id/vitals/trend')
  @Allow('residents.read')
  trend(
    @Scope() scope: MemberScope,
    @PathId() residentId: string,
    @Query({ schema: trendQuerySchema }) query: TrendQuery,
  ): Promise<Page<TrendPoint>> {
    return this.readings.trend(scope, residentId, query);
  }

  @Post('residents/:id/vitals')
  @Allow('care.record', { queued: true })
  record(
    @Scope() scope: MemberScope,
    @PathId() residentId: string,
    @Body({ schema: newReadingSchema }) body: NewReading,
  ): Promise<VitalReading> {
    return this.vitals.record(scope, residentId, body);
  }

  @Get('vitals/:id')
  @Allow('residents.read')
  get(
    @Scope() scope: MemberScope,
    @PathId() id: string,
  ): Promise<VitalReading> {
    return this.readings.get(scope, id);
  }

  @Post('vitals/:id/amend')
  @Allow('care.record', { queued: true })
  correct(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: readingCorrectionSchema }) body: ReadingCorrection,
  ): Promise<VitalReading> {
    return this.vitals.correct(scope, id, body);
  }

  @Post('vitals/:id/strike')
  @Allow('care.record', { queued: true })
  strike(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: amendmentSchema }) body: AmendmentInput,
  ): Promise<VitalReading> {
    return this.vitals.strike(scope, id, body);
  }
}
