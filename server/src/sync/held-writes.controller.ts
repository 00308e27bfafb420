import {
  Body,
  Controller,
  Get,
  Headers,
  HttpCode,
  Post,
  Query,
} from '@nestjs/common';
import {
  pageQuerySchema,
  type Page,
  type PageQuery,
} from '@santun/domain/core';
import { MAX_PHOTO_LENGTH } from '@santun/domain/incidents';
import {
  declineSchema,
  newHeldWriteSchema,
  type Decline,
  type HeldWrite,
  type NewHeldWrite,
} from '@santun/domain/sync';
import { Allow, Scope, SignedIn } from '../access/policy.ts';
import type { MemberScope, UserScope } from '../platform/database/scope.ts';
import { BodyLimit } from '../platform/http/body-limits.ts';
import { PathId } from '../platform/http/input.ts';
import { LIMITS } from '../platform/limits.ts';
import { HeldWritesService } from './held-writes.service.ts';

@Controller('held-writes')
export class HeldWritesController {
  constructor(private readonly heldWrites: HeldWritesService) {}

  @Post()
  @HttpCode(202)
  @SignedIn({ queued: true })
  @BodyLimit(MAX_PHOTO_LENGTH + LIMITS.bodyBytes)
  async hold(
    @Scope() scope: UserScope,
    @Body({ schema: newHeldWriteSchema }) body: NewHeldWrite,
  ): Promise<object> {
    await this.heldWrites.hold(scope, body);
    return {};
  }

  @Get()
  @Allow('records.correct')
  list(
    @Scope() scope: MemberScope,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<HeldWrite>> {
    return this.heldWrites.list(scope, query);
  }

  @Get('declined')
  @Allow('own.work')
  declined(@Scope() scope: MemberScope): Promise<Page<string>> {
    return this.heldWrites.declined(scope);
  }

  @Post(':id/accept')
  @HttpCode(200)
  @Allow('records.correct')
  accept(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Headers('accept-language') language?: string,
  ): Promise<HeldWrite> {
    return this.heldWrites.accept(scope, id, language);
  }

  @Post(':id/decline')
  @HttpCode(200)
  @Allow('records.correct')
  decline(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: declineSchema }) body: Decline,
  ): Promise<HeldWrite> {
    return this.heldWrites.decline(scope, id, body.reason);
  }
}
