import {
  Body,
  Controller,
  Get,
  HttpCode,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import {
  pageQuerySchema,
  type Page,
  type PageQuery,
} from '@santun/domain/core';
import {
  absenceCorrectionSchema,
  departureSchema,
  returnSchema,
  type AbsenceCorrection,
  type AbsenceEntry,
  type Departure,
  type Resident,
  type Return,
} from '@santun/domain/residents';
import { Allow, Scope } from '../access/policy.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { PathId } from '../platform/http/input.ts';
import { AbsencesService } from './absences.service.ts';

@Controller('residents/:id')
export class AbsencesController {
  constructor(private readonly absences: AbsencesService) {}

  @Get('absences')
  @Allow('residents.read')
  history(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<AbsenceEntry>> {
    return this.absences.history(scope, id, query);
  }

  @Patch('absences/:absenceId')
  @Allow('residents.writeClinical')
  correct(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @PathId('absenceId') absenceId: string,
    @Body({ schema: absenceCorrectionSchema }) body: AbsenceCorrection,
  ): Promise<Resident> {
    return this.absences.correct(scope, id, absenceId, body);
  }

  @Post('away')
  @HttpCode(200)
  @Allow('residents.writeClinical')
  markAway(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: departureSchema }) body: Departure,
  ): Promise<Resident> {
    return this.absences.markAway(scope, id, body);
  }

  @Post('return')
  @HttpCode(200)
  @Allow('residents.writeClinical')
  markBack(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: returnSchema }) body: Return,
  ): Promise<Resident> {
    return this.absences.markBack(scope, id, body);
  }

  @Post('medication-review')
  @HttpCode(200)
  @Allow('orders.write')
  confirmReview(
    @Scope() scope: MemberScope,
    @PathId() id: string,
  ): Promise<Resident> {
    return this.absences.confirmReview(scope, id);
  }
}
