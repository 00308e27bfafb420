import { Body, Controller, Get, Patch, Post } from '@nestjs/common';
import {
  centreEditSchema,
  newCentreSchema,
  type Centre,
  type CentreEdit,
  type NewCentre,
} from '@santun/domain/centres';
import { Scope, SignedIn } from '../access/policy.ts';
import type { UserScope } from '../platform/database/scope.ts';
import { PathId } from '../platform/http/input.ts';
import { CentresService } from './centres.service.ts';

/** These routes stand outside the current centre, so the service checks the role. */
@Controller('centres')
export class CentresController {
  constructor(private readonly centres: CentresService) {}

  @Post()
  @SignedIn()
  add(
    @Scope() scope: UserScope,
    @Body({ schema: newCentreSchema }) body: NewCentre,
  ): Promise<Centre> {
    return this.centres.add(scope, body);
  }

  @Get(':id')
  @SignedIn()
  get(@Scope() scope: UserScope, @PathId() id: string): Promise<Centre> {
    return this.centres.get(scope, id);
  }

  @Patch(':id')
  @SignedIn()
  edit(
    @Scope() scope: UserScope,
    @PathId() id: string,
    @Body({ schema: centreEditSchema }) body: CentreEdit,
  ): Promise<Centre> {
    return this.centres.edit(scope, id, body);
  }
}
