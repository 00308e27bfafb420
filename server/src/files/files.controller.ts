import {
  Controller,
  Get,
  Header,
  Post,
  Query,
  Req,
  Res,
  StreamableFile,
} from '@nestjs/common';
import {
  downloadQuerySchema,
  viewerQuerySchema,
  type DownloadQuery,
  type Upload,
  type ViewerQuery,
} from '@santun/domain/files';
import { languageOf } from '@santun/domain/text';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { centreOf } from '../access/access.interceptor.ts';
import { Gate, type Bearer } from '../access/gate.ts';
import { Public, Scope, TokenOnly } from '../access/policy.ts';
import { FilesService } from './files.service.ts';
import { receive, TakesFile } from './uploads.ts';
import { viewerPage } from './viewer.ts';

const DOWNLOAD_POLICY = "sandbox; default-src 'none'";
// A browser's own PDF viewer counts as an object with inline styles.
const SHOWN_POLICY =
  "default-src 'none'; object-src 'self'; style-src 'unsafe-inline'";

@Controller('files')
export class FilesController {
  constructor(
    private readonly files: FilesService,
    private readonly gate: Gate,
  ) {}

  /** The transaction opens after the last byte, so that a slow phone holds nobody up. */
  @Post()
  @TokenOnly()
  @TakesFile()
  async upload(
    @Scope() bearer: Bearer,
    @Req() request: FastifyRequest,
  ): Promise<Upload> {
    const centreId = centreOf(request);
    const content = await receive(request);
    return this.gate.asMember(bearer, centreId, 'own.work', async scope => {
      const file = await this.files.store(scope, content);
      const link = await this.files.link(scope, file.id);
      return { ...file, ...link, path: file.id };
    });
  }

  /** An upload is a download, and sandboxed, so that a browser never runs it as one of our pages. */
  @Get('content')
  @Public()
  async download(
    @Query({ schema: downloadQuerySchema }) { token }: DownloadQuery,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<StreamableFile> {
    const { content, media_type, saveAs, isOurOwn } =
      await this.files.open(token);
    const [disposition, policy] = isOurOwn
      ? ['inline', SHOWN_POLICY]
      : ['attachment', DOWNLOAD_POLICY];
    reply.header('content-security-policy', policy);
    return new StreamableFile(content, {
      type: media_type,
      disposition: saveAs
        ? `${disposition}; filename="${saveAs}"`
        : disposition,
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
