import { Body, Controller, Put } from '@nestjs/common';
import { pushTokenSchema, type PushTokenChange } from '@santun/domain/alerts';
import { eq } from 'drizzle-orm';
import { Gate, type Bearer } from '../access/gate.ts';
import { Scope, TokenOnly } from '../access/policy.ts';
import { users } from '../accounts/accounts.tables.ts';
import { takeTurn } from '../platform/database/queries.ts';

@Controller('me/push-token')
export class PushTokenController {
  constructor(private readonly gate: Gate) {}

  /** On a shared phone, the token passes from the last person to this one. */
  @Put()
  @TokenOnly()
  save(
    @Scope() bearer: Bearer,
    @Body({ schema: pushTokenSchema }) body: PushTokenChange,
  ): Promise<{ push_token: string | null }> {
    const push_token = body.token || body.push_token || null;
    return this.gate.asUser(bearer, async scope => {
      await takeTurn(scope, 'push tokens');
      if (push_token)
        await scope.db
          .update(users)
          .set({ push_token: null })
          .where(eq(users.push_token, push_token));
      await scope.db
        .update(users)
        .set({ push_token })
        .where(eq(users.id, bearer.userId));
      return { push_token };
    });
  }
}
