import {
  Body,
  Controller,
  Delete,
  Get,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import type { Page } from '@santun/domain/core';
import {
  newShiftSchema,
  shiftEditSchema,
  shiftQuerySchema,
  type NewShift,
  type Shift,
  type ShiftEdit,
  type ShiftQuery,
} from '@santun/domain/roster';
import { Allow, Scope } from '../access/policy.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { PathId } from '../platform/http/input.ts';
import { RosterService } from './roster.service.ts';
import { ShiftsService } from './shifts.service.ts';

@Controller('shifts')
export class ShiftsController {
  constructor(
    private readonly roster: RosterService,
    private readonly shifts: ShiftsService,
  ) {}

  @Get()
  @Allow('roster.read')
  list(
    @Scope() scope: MemberScope,
    @Query({ schema: shiftQuerySchema }) query: ShiftQuery,
  ): Promise<Page<Shift>> {
    return this.roster.list(scope, query);
  }

  @Post()
  @Allow('roster.write')
  place(
    @Scope() scope: MemberScope,
    @Body({ schema: newShiftSchema }) body: NewShift,
  ): Promise<Shift> {
    return this.shifts.place(scope, body);
  }

  @Patch(':id')
  @Allow('roster.write')
  edit(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: shiftEditSchema }) body: ShiftEdit,
  ): Promise<Shift> {
    return this.shifts.edit(scope, id, body);
  }

  @Delete(':id')
  @Allow('roster.write')
  remove(@Scope() scope: MemberScope, @PathId() id: string): Promise<Shift> {
    return this.shifts.remove(scope, id);
  }
}
