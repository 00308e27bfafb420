import {
  Body,
  Controller,
  Get,
  HttpCode,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import {
  preferenceChangeSchema,
  type Alert,
  type AlertPreference,
  type AlertProgress,
  type AlertResponse,
  type AlertSummary,
  type PreferenceChange,
} from '@santun/domain/alerts';
import {
  pageQuerySchema,
  type Page,
  type PageQuery,
} from '@santun/domain/core';
import { Allow, Scope } from '../access/policy.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { PathId } from '../platform/http/input.ts';
import { AcknowledgementsService } from './acknowledgements.service.ts';
import { InboxService } from './inbox.service.ts';
import { PreferencesService } from './preferences.service.ts';

@Controller('alerts')
export class AlertsController {
  constructor(
    private readonly inbox: InboxService,
    private readonly acknowledgements: AcknowledgementsService,
    private readonly preferences: PreferencesService,
  ) {}

  @Get()
  @Allow('own.work')
  list(
    @Scope() scope: MemberScope,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Alert>> {
    return this.inbox.list(scope, query);
  }

  @Get('summary')
  @Allow('own.work')
  summary(@Scope() scope: MemberScope): Promise<AlertSummary> {
    return this.inbox.summary(scope);
  }

  @Get('preferences')
  @Allow('own.work')
  async listPreferences(
    @Scope() scope: MemberScope,
  ): Promise<Page<AlertPreference>> {
    return { items: await this.preferences.list(scope), next: null };
  }

  @Put('preferences')
  @Allow('own.work')
  changePreference(
    @Scope() scope: MemberScope,
    @Body({ schema: preferenceChangeSchema }) body: PreferenceChange,
  ): Promise<AlertPreference> {
    return this.preferences.change(scope, body);
  }

  // Version 0.1 of the app calls the second.
  @Get(['records/:id', 'readings/:id'])
  @Allow('residents.read')
  responseTo(
    @Scope() scope: MemberScope,
    @PathId() recordId: string,
  ): Promise<AlertResponse> {
    return this.acknowledgements.responseTo(scope, recordId);
  }

  @Get(':id')
  @Allow('own.work')
  get(@Scope() scope: MemberScope, @PathId() id: string): Promise<Alert> {
    return this.inbox.get(scope, id);
  }

  @Post('read')
  @HttpCode(204)
  @Allow('own.work')
  markAllRead(@Scope() scope: MemberScope): Promise<void> {
    return this.inbox.markRead(scope);
  }

  @Post(':id/read')
  @HttpCode(204)
  @Allow('own.work')
  markRead(@Scope() scope: MemberScope, @PathId() id: string): Promise<void> {
    return this.inbox.markRead(scope, id);
  }

  @Post(':id/acknowledge')
  @HttpCode(200)
  @Allow('alerts.acknowledge')
  acknowledge(
    @Scope() scope: MemberScope,
    @PathId() id: string,
  ): Promise<AlertProgress> {
    return this.acknowledgements.acknowledge(scope, id);
  }
}
