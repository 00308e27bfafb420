import { Body, Controller, Get, Patch, Post, Query } from '@nestjs/common';
import {
  carePlanEditSchema,
  newCarePlanSchema,
  tickQuerySchema,
  tickSchema,
  type CarePlan,
  type CarePlanEdit,
  type DatedTick,
  type NewCarePlan,
  type Tick,
  type TickQuery,
} from '@santun/domain/care-plans';
import {
  pageQuerySchema,
  type Page,
  type PageQuery,
} from '@santun/domain/core';
import { Allow, Scope } from '../access/policy.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { PathId } from '../platform/http/input.ts';
import { CarePlansService } from './care-plans.service.ts';

@Controller()
export class CarePlansController {
  constructor(private readonly plans: CarePlansService) {}

  @Get('care-plans')
  @Allow('residents.read')
  open(
    @Scope() scope: MemberScope,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<CarePlan>> {
    return this.plans.open(scope, query);
  }

  @Get('residents/:id/care-plans')
  @Allow('residents.read')
  list(
    @Scope() scope: MemberScope,
    @PathId() residentId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<CarePlan>> {
    return this.plans.list(scope, residentId, query);
  }

  @Post('residents/:id/care-plans')
  @Allow('carePlans.write')
  create(
    @Scope() scope: MemberScope,
    @PathId() residentId: string,
    @Body({ schema: newCarePlanSchema }) body: NewCarePlan,
  ): Promise<CarePlan> {
    return this.plans.create(scope, residentId, body);
  }

  @Patch('care-plans/:id')
  @Allow('carePlans.write')
  edit(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: carePlanEditSchema }) body: CarePlanEdit,
  ): Promise<CarePlan> {
    return this.plans.edit(scope, id, body);
  }

  @Get('care-tasks/:id/ticks')
  @Allow('residents.read')
  history(
    @Scope() scope: MemberScope,
    @PathId() taskId: string,
    @Query({ schema: tickQuerySchema }) query: TickQuery,
  ): Promise<Page<DatedTick>> {
    return this.plans.history(scope, taskId, query);
  }

  @Post('care-tasks/:id/ticks')
  @Allow('care.record', { queued: true })
  tick(
    @Scope() scope: MemberScope,
    @PathId() taskId: string,
    @Body({ schema: tickSchema }) body: Tick,
  ): Promise<CarePlan> {
    return this.plans.tick(scope, taskId, body);
  }
}
