import { Body, Controller, Delete, Patch, Post } from '@nestjs/common';
import {
  newShiftSchema,
  shiftEditSchema,
  type NewShift,
  type Shift,
  type ShiftEdit,
} from '@santun/domain/roster';
import { Allow, Scope } from '../access/policy.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { PathId } from '../platform/http/input.ts';
import { ShiftsService } from './shifts.service.ts';

@Controller('shifts')
export class ShiftsController {
  constructor(private readonly shifts: ShiftsService) {}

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
