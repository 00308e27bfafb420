import {
  Controller,
  Get,
  Header,
  Headers,
  Post,
  Query,
  Req,
  StreamableFile,
} from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import { CENTRE_HEADER, isUuid } from '@santun/domain/core';
import {
  downloadQuerySchema,
  viewerQuerySchema,
  type DownloadQuery,
  type StoredFile,
  type ViewerQuery,
} from '@santun/domain/files';
import { languageOf, message } from '@santun/domain/text';
import type { FastifyRequest } from 'fastify';
import { Gate, type Bearer } from '../access/gate.ts';
import { Public, Scope, TokenOnly } from '../access/policy.ts';
import { Problem } from '../platform/http/problem.ts';
import { FilesService } from './files.service.ts';
import { receive } from './uploads.ts';
import { viewerPage } from './viewer.ts';

@Controller('files')
export class FilesController {
  constructor(
    private readonly files: FilesService,
    private readonly gate: Gate,
  ) {}

  /** The transaction opens after the last byte, so that a slow phone holds nobody up. */
  @Post()
  @TokenOnly()
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    schema: {
      type: 'object',
      required: ['file'],
      properties: { file: { type: 'string', format: 'binary' } },
    },
  })
  async upload(
    @Scope() bearer: Bearer,
    @Headers(CENTRE_HEADER) centreId: string,
    @Req() request: FastifyRequest,
  ): Promise<StoredFile> {
    if (!isUuid(centreId))
      throw new Problem(400, 'no_centre', message('core.noCentre'));
    const content = await receive(request);
    return this.gate.asMember(bearer, centreId, 'own.work', scope =>
      this.files.store(scope, content),
    );
  }

  /** A download, and sandboxed, so that a browser never runs an upload as one of our pages. */
  @Get('content')
  @Public()
  @Header('content-security-policy', "sandbox; default-src 'none'")
  async download(
    @Query({ schema: downloadQuerySchema }) { token }: DownloadQuery,
  ): Promise<StreamableFile> {
    const { content, media_type } = await this.files.open(token);
    return new StreamableFile(content, {
      type: media_type,
      disposition: 'attachment',
    });
  }

  @Get('viewer')
  @Public()
  @Header('content-type', 'text/html; charset=utf-8')
  viewer(
    @Query({ schema: viewerQuerySchema }) { language }: ViewerQuery,
  ): string {
    return viewerPage(languageOf(language));
  }
}
