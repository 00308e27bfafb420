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
  presetsEditSchema,
  weekSchema,
  type CopyOutcome,
  type DraftsOutcome,
  type RosterWeek,
  type ShiftPresets,
  type WeekChoice,
} from '@santun/domain/roster';
import { Allow, Scope } from '../access/policy.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { PresetsService } from './presets.service.ts';
import { RosterService } from './roster.service.ts';

@Controller('roster')
export class RosterController {
  constructor(
    private readonly roster: RosterService,
    private readonly presets: PresetsService,
  ) {}

  @Get()
  @Allow('roster.read')
  week(
    @Scope() scope: MemberScope,
    @Query({ schema: weekSchema }) { week }: WeekChoice,
  ): Promise<RosterWeek> {
    return this.roster.week(scope, week);
  }

  @Post('copy')
  @HttpCode(200)
  @Allow('roster.write')
  copy(
    @Scope() scope: MemberScope,
    @Body({ schema: weekSchema }) { week }: WeekChoice,
  ): Promise<CopyOutcome> {
    return this.roster.copy(scope, week);
  }

  @Post('publish')
  @HttpCode(200)
  @Allow('roster.write')
  publish(
    @Scope() scope: MemberScope,
    @Body({ schema: weekSchema }) { week }: WeekChoice,
  ): Promise<DraftsOutcome> {
    return this.roster.publish(scope, week);
  }

  @Post('discard')
  @HttpCode(200)
  @Allow('roster.write')
  discard(
    @Scope() scope: MemberScope,
    @Body({ schema: weekSchema }) { week }: WeekChoice,
  ): Promise<DraftsOutcome> {
    return this.roster.discard(scope, week);
  }

  @Put('presets')
  @Allow('roster.write')
  setPresets(
    @Scope() scope: MemberScope,
    @Body({ schema: presetsEditSchema }) body: ShiftPresets,
  ): Promise<ShiftPresets> {
    return this.presets.set(scope, body);
  }
}
