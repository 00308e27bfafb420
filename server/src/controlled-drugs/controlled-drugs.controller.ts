import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import {
  disputeSchema,
  explanationSchema,
  newDrugEntrySchema,
  registersQuerySchema,
  strikeSchema,
  witnessSchema,
  type DrugLine,
  type Explanation,
  type LinedRegister,
  type NewDrugEntry,
  type RegistersQuery,
  type Strike,
  type Witnessing,
} from '@santun/domain/controlled-drugs';
import {
  pageQuerySchema,
  type Page,
  type PageQuery,
} from '@santun/domain/core';
import { Allow, Scope } from '../access/policy.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { PathId } from '../platform/http/input.ts';
import { EntriesService } from './entries.service.ts';
import { RegistersService } from './registers.service.ts';

@Controller()
export class ControlledDrugsController {
  constructor(
    private readonly registers: RegistersService,
    private readonly entries: EntriesService,
  ) {}

  @Get('drug-registers')
  @Allow('residents.read')
  list(
    @Scope() scope: MemberScope,
    @Query({ schema: registersQuerySchema }) query: RegistersQuery,
  ): Promise<Page<LinedRegister>> {
    return this.registers.list(scope, query);
  }

  @Get('drug-registers/:id')
  @Allow('residents.read')
  get(
    @Scope() scope: MemberScope,
    @PathId() id: string,
  ): Promise<LinedRegister> {
    return this.registers.get(scope, id);
  }

  @Get('drug-registers/:id/entries')
  @Allow('residents.read')
  lines(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<DrugLine>> {
    return this.registers.lines(scope, id, query);
  }

  @Post('drug-registers/:id/entries')
  @Allow('care.record', { queued: true })
  add(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: newDrugEntrySchema }) body: NewDrugEntry,
  ): Promise<DrugLine> {
    return this.entries.add(scope, id, body);
  }

  @Post('drug-entries/:id/witness')
  @HttpCode(200)
  @Allow('drugs.witness', { queued: true })
  witness(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: witnessSchema }) body: Witnessing,
  ): Promise<DrugLine> {
    return this.entries.witness(scope, id, 'witness', body);
  }

  @Post('drug-entries/:id/dispute')
  @HttpCode(200)
  @Allow('drugs.witness', { queued: true })
  dispute(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: disputeSchema }) body: Witnessing,
  ): Promise<DrugLine> {
    return this.entries.witness(scope, id, 'dispute', body);
  }

  @Post('drug-entries/:id/strike')
  @HttpCode(200)
  @Allow('care.record', { queued: true })
  strike(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: strikeSchema }) body: Strike,
  ): Promise<DrugLine> {
    return this.entries.strike(scope, id, body);
  }

  @Post('drug-entries/:id/explain')
  @HttpCode(200)
  @Allow('drugs.explain')
  explain(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: explanationSchema }) body: Explanation,
  ): Promise<DrugLine> {
    return this.entries.explain(scope, id, body);
  }
}
