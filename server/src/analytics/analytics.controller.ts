import { Controller, Get, Query } from '@nestjs/common';
import {
  periodQuerySchema,
  type Analytics,
  type DoseFigures,
  type PeriodQuery,
} from '@santun/domain/analytics';
import { Allow, Scope } from '../access/policy.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { AnalyticsService } from './analytics.service.ts';

@Controller('analytics')
export class AnalyticsController {
  constructor(private readonly analytics: AnalyticsService) {}

  @Get()
  @Allow('analytics.read')
  report(
    @Scope() scope: MemberScope,
    @Query({ schema: periodQuerySchema }) query: PeriodQuery,
  ): Promise<Analytics> {
    return this.analytics.report(scope, query);
  }

  @Get('doses')
  @Allow('analytics.read')
  doses(
    @Scope() scope: MemberScope,
    @Query({ schema: periodQuerySchema }) query: PeriodQuery,
  ): Promise<DoseFigures> {
    return this.analytics.doses(scope, query);
  }
}
