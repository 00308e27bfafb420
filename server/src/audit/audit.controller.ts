import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import {
  auditSearchSchema,
  type AuditPage,
  type AuditSearch,
} from '@santun/domain/audit';
import { Allow, Scope } from '../access/policy.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { searchAudit } from './search.ts';

@Controller('audit')
export class AuditController {
  /** A POST, which keeps names out of a proxy's log. */
  @Post('search')
  @HttpCode(200)
  @Allow('audit.read')
  search(
    @Scope() scope: MemberScope,
    @Body({ schema: auditSearchSchema }) body: AuditSearch,
  ): Promise<AuditPage> {
    return searchAudit(scope, body);
  }
}
