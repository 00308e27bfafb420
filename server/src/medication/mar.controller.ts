import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import type { Page } from '@santun/domain/core';
import {
  asNeededDoseSchema,
  doseReportSchema,
  effectReportSchema,
  marQuerySchema,
  type AsNeededDose,
  type Chart,
  type CheckedEntry,
  type DoseReport,
  type EffectReport,
  type HeldChart,
  type LatestGlucose,
  type MarEntry,
  type MarQuery,
} from '@santun/domain/medication';
import { catchUpQuerySchema, type CatchUpQuery } from '@santun/domain/sync';
import { Allow, Scope } from '../access/policy.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { PathId } from '../platform/http/input.ts';
import type { JsonText } from '../platform/http/json-text.ts';
import type { Problem } from '../platform/http/problem.ts';
import { catchUp } from '../sync/catch-up.ts';
import { ChartsService } from './charts.service.ts';
import { DosesService } from './doses.service.ts';

@Controller()
export class MarController {
  constructor(
    private readonly charts: ChartsService,
    private readonly doses: DosesService,
  ) {}

  @Get('residents/:id/mar')
  @Allow('residents.read')
  entries(
    @Scope() scope: MemberScope,
    @PathId() residentId: string,
    @Query({ schema: marQuerySchema }) query: MarQuery,
  ): Promise<Page<CheckedEntry>> {
    return this.charts.entries(scope, residentId, query);
  }

  @Get('residents/:id/mar/chart')
  @Allow('residents.read')
  residentChart(
    @Scope() scope: MemberScope,
    @PathId() residentId: string,
    @Query({ schema: marQuerySchema }) query: MarQuery,
  ): Promise<Chart> {
    return this.charts.ofResident(scope, residentId, query);
  }

  @Get('mar/chart')
  @Allow('residents.read', { background: true })
  async centreChart(
    @Scope() scope: MemberScope,
    @Query({ schema: catchUpQuerySchema }) query: CatchUpQuery,
  ): Promise<JsonText<HeldChart>> {
    return this.charts.ofCentre(scope, await catchUp(scope, query));
  }

  @Get('mar/glucose')
  @Allow('residents.read')
  glucose(@Scope() scope: MemberScope): Promise<Page<LatestGlucose>> {
    return this.charts.latestGlucose(scope);
  }

  @Post('mar/:id/records')
  @Allow('care.record', { queued: true })
  record(
    @Scope() scope: MemberScope,
    @PathId() doseId: string,
    @Body({ schema: doseReportSchema }) body: DoseReport,
  ): Promise<MarEntry | Problem> {
    return this.doses.record(scope, doseId, body);
  }

  @Post('mar/:id/effects')
  @Allow('care.record', { queued: true })
  followUp(
    @Scope() scope: MemberScope,
    @PathId() doseId: string,
    @Body({ schema: effectReportSchema }) body: EffectReport,
  ): Promise<MarEntry> {
    return this.doses.followUp(scope, doseId, body);
  }

  @Post('medications/:id/doses')
  @Allow('care.record', { queued: true })
  giveAsNeeded(
    @Scope() scope: MemberScope,
    @PathId() orderId: string,
    @Body({ schema: asNeededDoseSchema }) body: AsNeededDose,
  ): Promise<MarEntry> {
    return this.doses.giveAsNeeded(scope, orderId, body);
  }
}
