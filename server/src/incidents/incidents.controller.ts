import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import {
  amendmentSchema,
  type AmendmentInput,
} from '@santun/domain/amendments';
import type { Page } from '@santun/domain/core';
import type { FileLink } from '@santun/domain/files';
import {
  incidentCorrectionSchema,
  incidentQuerySchema,
  MAX_PHOTO_LENGTH,
  newFollowUpSchema,
  newIncidentSchema,
  newPhotoSchema,
  signOffSchema,
  type Incident,
  type IncidentCorrection,
  type IncidentQuery,
  type NewFollowUp,
  type NewIncident,
  type NewPhoto,
  type SignOff,
} from '@santun/domain/incidents';
import { Allow, Scope } from '../access/policy.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { BodyLimit } from '../platform/http/body-limits.ts';
import { PathId } from '../platform/http/input.ts';
import { AdditionsService } from './additions.service.ts';
import { IncidentsService } from './incidents.service.ts';
import { readIncident } from './read-incidents.ts';

const OTHER_FIELDS_BYTES = 1024;

@Controller()
export class IncidentsController {
  constructor(
    private readonly incidents: IncidentsService,
    private readonly additions: AdditionsService,
  ) {}

  @Get('incidents')
  @Allow('residents.read')
  list(
    @Scope() scope: MemberScope,
    @Query({ schema: incidentQuerySchema }) query: IncidentQuery,
  ): Promise<Page<Incident>> {
    return this.incidents.list(scope, query);
  }

  @Post('incidents')
  @Allow('incidents.report', { queued: true })
  report(
    @Scope() scope: MemberScope,
    @Body({ schema: newIncidentSchema }) body: NewIncident,
  ): Promise<Incident> {
    return this.incidents.report(scope, body);
  }

  @Get('incidents/:id')
  @Allow('residents.read')
  get(@Scope() scope: MemberScope, @PathId() id: string): Promise<Incident> {
    return readIncident(scope, id);
  }

  @Post('incidents/:id/amend')
  @Allow('incidents.report', { queued: true })
  correct(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: incidentCorrectionSchema }) body: IncidentCorrection,
  ): Promise<Incident> {
    return this.incidents.correct(scope, id, body);
  }

  @Post('incidents/:id/strike')
  @Allow('incidents.report', { queued: true })
  strike(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: amendmentSchema }) body: AmendmentInput,
  ): Promise<Incident> {
    return this.incidents.strike(scope, id, body);
  }

  @Post('incidents/:id/follow-ups')
  @Allow('incidents.report', { queued: true })
  followUp(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: newFollowUpSchema }) body: NewFollowUp,
  ): Promise<Incident> {
    return this.additions.followUp(scope, id, body);
  }

  @Post('incidents/:id/sign-off')
  @Allow('incidents.signOff', { queued: true })
  signOff(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: signOffSchema }) body: SignOff,
  ): Promise<Incident> {
    return this.additions.signOff(scope, id, body);
  }

  @Post('incidents/:id/photos')
  @Allow('incidents.report', { queued: true })
  @BodyLimit(MAX_PHOTO_LENGTH + OTHER_FIELDS_BYTES)
  addPhoto(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: newPhotoSchema }) body: NewPhoto,
  ): Promise<Incident> {
    return this.additions.addPhoto(scope, id, body);
  }

  @Get('incident-photos/:id')
  @Allow('residents.read')
  photoLink(
    @Scope() scope: MemberScope,
    @PathId() id: string,
  ): Promise<FileLink> {
    return this.additions.photoLink(scope, id);
  }
}
