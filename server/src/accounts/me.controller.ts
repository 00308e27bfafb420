import { Controller, Get } from '@nestjs/common';
import type { Me } from '@santun/domain/accounts';
import { eq } from 'drizzle-orm';
import { ownMemberships } from '../access/gate.ts';
import { Scope, SignedIn } from '../access/policy.ts';
import { found } from '../platform/database/queries.ts';
import type { UserScope } from '../platform/database/scope.ts';
import { users } from './accounts.tables.ts';

@Controller('me')
export class MeController {
  @Get()
  @SignedIn()
  async read(@Scope() scope: UserScope): Promise<Me> {
    const { id, full_name, email } = found(
      await scope.db.select().from(users).where(eq(users.id, scope.userId)),
    );
    return { id, full_name, email, memberships: await ownMemberships(scope) };
  }
}
