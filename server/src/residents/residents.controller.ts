import { Body, Controller, Get, Patch, Post, Query } from '@nestjs/common';
import type { Page } from '@santun/domain/core';
import {
  newResidentSchema,
  residentEditSchema,
  residentQuerySchema,
  type NewResident,
  type Resident,
  type ResidentEdit,
  type ResidentPhoto,
  type ResidentQuery,
} from '@santun/domain/residents';
import { Allow, Scope } from '../access/policy.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { PathId } from '../platform/http/input.ts';
import type { JsonText } from '../platform/http/json-text.ts';
import { PhotosService } from './photos.service.ts';
import { ResidentsService } from './residents.service.ts';

@Controller('residents')
export class ResidentsController {
  constructor(
    private readonly residents: ResidentsService,
    private readonly photos: PhotosService,
  ) {}

  @Get()
  @Allow('residents.read')
  list(
    @Scope() scope: MemberScope,
    @Query({ schema: residentQuerySchema }) query: ResidentQuery,
  ): Promise<JsonText<Page<Resident>>> {
    return this.residents.list(scope, query);
  }

  @Post()
  @Allow('residents.write')
  create(
    @Scope() scope: MemberScope,
    @Body({ schema: newResidentSchema }) body: NewResident,
  ): Promise<Resident> {
    return this.residents.create(scope, body);
  }

  @Get(':id')
  @Allow('residents.read')
  get(@Scope() scope: MemberScope, @PathId() id: string): Promise<Resident> {
    return this.residents.get(scope, id);
  }

  @Get(':id/photo')
  @Allow('residents.read')
  async photo(
    @Scope() scope: MemberScope,
    @PathId() id: string,
  ): Promise<ResidentPhoto> {
    return this.photos.read(scope, await this.residents.get(scope, id));
  }

  @Patch(':id')
  @Allow('residents.writeClinical')
  edit(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: residentEditSchema }) body: ResidentEdit,
  ): Promise<Resident> {
    return this.residents.edit(scope, id, body);
  }
}
