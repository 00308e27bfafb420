import {
  Body,
  Controller,
  Get,
  HttpCode,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import {
  pageQuerySchema,
  type Page,
  type PageQuery,
} from '@santun/domain/core';
import {
  newOrderSchema,
  orderChangeSchema,
  orderDecisionSchema,
  type Medication,
  type NewOrder,
  type OrderChange,
  type OrderDecision,
  type OrderVersion,
} from '@santun/domain/medication';
import { Allow, Scope } from '../access/policy.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { PathId } from '../platform/http/input.ts';
import { OrdersService } from './orders.service.ts';

@Controller()
export class OrdersController {
  constructor(private readonly orders: OrdersService) {}

  @Get('residents/:id/medications')
  @Allow('residents.read')
  list(
    @Scope() scope: MemberScope,
    @PathId() residentId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Medication>> {
    return this.orders.list(scope, residentId, query);
  }

  @Post('residents/:id/medications')
  @Allow('orders.write')
  create(
    @Scope() scope: MemberScope,
    @PathId() residentId: string,
    @Body({ schema: newOrderSchema }) body: NewOrder,
  ): Promise<Medication> {
    return this.orders.create(scope, residentId, body);
  }

  @Get('medications/:id/versions')
  @Allow('residents.read')
  versions(
    @Scope() scope: MemberScope,
    @PathId() id: string,
  ): Promise<Page<OrderVersion>> {
    return this.orders.versions(scope, id);
  }

  @Put('medications/:id')
  @Allow('orders.write')
  change(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: orderChangeSchema }) body: OrderChange,
  ): Promise<Medication> {
    return this.orders.change(scope, id, body);
  }

  @Post('medications/:id/stop')
  @HttpCode(200)
  @Allow('orders.write')
  stop(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: orderDecisionSchema }) body: OrderDecision,
  ): Promise<Medication> {
    return this.orders.stop(scope, id, body);
  }

  @Post('medications/:id/override')
  @HttpCode(200)
  @Allow('orders.write')
  override(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: orderDecisionSchema }) body: OrderDecision,
  ): Promise<Medication> {
    return this.orders.override(scope, id, body);
  }
}
