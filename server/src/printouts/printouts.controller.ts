import { Body, Controller, Get, Post } from '@nestjs/common';
import type { FileLink } from '@santun/domain/files';
import {
  printoutSchema,
  type Printout,
  type PrintoutRequest,
} from '@santun/domain/printouts';
import type { LongWork } from '../access/long-work.ts';
import { Allow, Scope } from '../access/policy.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { PathId } from '../platform/http/input.ts';
import { PrintoutsService } from './printouts.service.ts';

@Controller('printouts')
export class PrintoutsController {
  constructor(private readonly printouts: PrintoutsService) {}

  @Post()
  @Allow('printouts.make', { long: true })
  make(
    @Scope() work: LongWork,
    @Body({ schema: printoutSchema }) request: PrintoutRequest,
  ): Promise<Printout> {
    return this.printouts.make(work, request);
  }

  @Get(':id/file')
  @Allow('printouts.make')
  link(@Scope() scope: MemberScope, @PathId() id: string): Promise<FileLink> {
    return this.printouts.link(scope, id);
  }
}
