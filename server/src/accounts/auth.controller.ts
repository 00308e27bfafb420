import { Body, Controller, HttpCode, Ip, Post } from '@nestjs/common';
import {
  loginSchema,
  passwordChangeSchema,
  refreshSchema,
  type Login,
  type PasswordChange,
  type Refresh,
  type SignIn,
} from '@santun/domain/accounts';
import type { Bearer } from '../access/gate.ts';
import { Public, Scope, TokenOnly } from '../access/policy.ts';
import { PasswordsService } from './passwords.service.ts';
import { SessionsService } from './sessions.service.ts';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly passwords: PasswordsService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('login')
  @HttpCode(200)
  @Public()
  signIn(
    @Body({ schema: loginSchema }) body: Login,
    @Ip() network: string,
  ): Promise<SignIn> {
    return this.passwords.signIn(body, network);
  }

  @Post('refresh')
  @HttpCode(200)
  @Public()
  refresh(@Body({ schema: refreshSchema }) body: Refresh): Promise<SignIn> {
    return this.sessions.refresh(body.refresh_token);
  }

  @Post('logout')
  @HttpCode(204)
  @Public()
  signOut(@Body({ schema: refreshSchema }) body: Refresh): Promise<void> {
    return this.sessions.signOut(body.refresh_token);
  }

  @Post('password')
  @HttpCode(204)
  @TokenOnly()
  changePassword(
    @Scope() bearer: Bearer,
    @Body({ schema: passwordChangeSchema }) body: PasswordChange,
  ): Promise<void> {
    return this.passwords.change(bearer, body);
  }
}
