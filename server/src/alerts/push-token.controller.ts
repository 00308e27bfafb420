import { Body, Controller, Put } from '@nestjs/common';
import { pushTokenSchema, type PushTokenChange } from '@santun/domain/alerts';
import { eq } from 'drizzle-orm';
import { Gate, type Bearer } from '../access/gate.ts';
import { Scope, TokenOnly } from '../access/policy.ts';
import { sessions } from '../accounts/accounts.tables.ts';
import { takeTurn } from '../platform/database/queries.ts';

@Controller('me/push-token')
export class PushTokenController {
  constructor(private readonly gate: Gate) {}

  /** A token belongs to one sign-in, so on a shared phone it passes from person to person. */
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
          .update(sessions)
          .set({ push_token: null })
          .where(eq(sessions.push_token, push_token));
      await scope.db
        .update(sessions)
        .set({ push_token })
        .where(eq(sessions.id, bearer.sessionId));
      return { push_token };
    });
  }
}
