import { Body, Controller, Get, HttpCode, Put } from '@nestjs/common';
import {
  languageChoiceSchema,
  type LanguageChoice,
  type Me,
} from '@santun/domain/accounts';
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
    const { id, full_name, email, language } = found(
      await scope.db.select().from(users).where(eq(users.id, scope.userId)),
    );
    return {
      id,
      full_name,
      email,
      language,
      memberships: await ownMemberships(scope),
    };
  }

  @Put('language')
  @HttpCode(204)
  @SignedIn()
  async chooseLanguage(
    @Scope() { db, userId }: UserScope,
    @Body({ schema: languageChoiceSchema }) body: LanguageChoice,
  ): Promise<void> {
    await db.update(users).set(body).where(eq(users.id, userId));
  }
}
