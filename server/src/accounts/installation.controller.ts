import { Body, Controller, Get, Post } from '@nestjs/common';
import { setupSchema, type Setup } from '@santun/domain/accounts';
import type { ServerInfo } from '@santun/domain/core';
import { Public } from '../access/policy.ts';
import { Database } from '../platform/database/database.ts';
import { unavailable } from '../platform/http/problem.ts';
import { Outbox } from '../platform/outbox/outbox.ts';
import { Settings } from '../platform/settings.ts';
import { Shutdown } from '../platform/shutdown.ts';
import { SetupService } from './setup.service.ts';

@Controller()
export class InstallationController {
  constructor(
    private readonly database: Database,
    private readonly settings: Settings,
    private readonly outbox: Outbox,
    private readonly setup: SetupService,
    private readonly shutdown: Shutdown,
  ) {}

  @Get('health')
  @Public()
  async health(): Promise<{ status: 'ok' }> {
    if (this.shutdown.hasBegun) throw unavailable();
    await this.database.check();
    return { status: 'ok' };
  }

  @Get('info')
  @Public()
  async info(): Promise<ServerInfo> {
    return {
      product: 'santun',
      needs_setup: await this.setup.isNeeded(),
      sends_mail: this.outbox.sendsMail,
      sentry_dsn: this.settings.sentryDsn ?? null,
    };
  }

  @Post('setup')
  @Public()
  setUp(
    @Body({ schema: setupSchema }) body: Setup,
  ): Promise<{ centre_id: string; user_id: string }> {
    return this.setup.complete(body);
  }
}
