import { Body, Controller, Get, Post, Put, Query } from '@nestjs/common';
import {
  amendmentSchema,
  type AmendmentInput,
} from '@santun/domain/amendments';
import type { Page } from '@santun/domain/core';
import {
  careCorrectionSchema,
  careQuerySchema,
  careTargetsEditSchema,
  newCareEntrySchema,
  type CareCorrection,
  type CareEntry,
  type CareQuery,
  type CareTargets,
  type CareTargetsEdit,
  type HeldCare,
  type NewCareEntry,
} from '@santun/domain/daily-care';
import { catchUpQuerySchema, type CatchUpQuery } from '@santun/domain/sync';
import { Allow, Scope } from '../access/policy.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { PathId } from '../platform/http/input.ts';
import { catchUp } from '../sync/catch-up.ts';
import { CareEntriesService } from './care-entries.service.ts';
import { readHeldCare } from './read-charts.ts';
import { setTargets } from './targets.ts';

@Controller()
export class DailyCareController {
  constructor(private readonly entries: CareEntriesService) {}

  @Get('daily-care')
  @Allow('residents.read', { background: true })
  async held(
    @Scope() scope: MemberScope,
    @Query({ schema: catchUpQuerySchema }) query: CatchUpQuery,
  ): Promise<HeldCare> {
    return readHeldCare(scope, await catchUp(scope, query));
  }

  @Get('residents/:id/daily-care')
  @Allow('residents.read')
  list(
    @Scope() scope: MemberScope,
    @PathId() residentId: string,
    @Query({ schema: careQuerySchema }) query: CareQuery,
  ): Promise<Page<CareEntry>> {
    return this.entries.list(scope, residentId, query);
  }

  @Post('residents/:id/daily-care')
  @Allow('care.record', { queued: true })
  record(
    @Scope() scope: MemberScope,
    @PathId() residentId: string,
    @Body({ schema: newCareEntrySchema }) body: NewCareEntry,
  ): Promise<CareEntry> {
    return this.entries.record(scope, residentId, body);
  }

  @Put('residents/:id/care-targets')
  @Allow('carePlans.write')
  setTargets(
    @Scope() scope: MemberScope,
    @PathId() residentId: string,
    @Body({ schema: careTargetsEditSchema }) body: CareTargetsEdit,
  ): Promise<CareTargets> {
    return setTargets(scope, residentId, body);
  }

  @Get('daily-care/:id')
  @Allow('residents.read')
  get(@Scope() scope: MemberScope, @PathId() id: string): Promise<CareEntry> {
    return this.entries.get(scope, id);
  }

  @Post('daily-care/:id/amend')
  @Allow('care.record', { queued: true })
  correct(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: careCorrectionSchema }) body: CareCorrection,
  ): Promise<CareEntry> {
    return this.entries.correct(scope, id, body);
  }

  @Post('daily-care/:id/strike')
  @Allow('care.record', { queued: true })
  strike(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: amendmentSchema }) body: AmendmentInput,
  ): Promise<CareEntry> {
    return this.entries.strike(scope, id, body);
  }
}
