import multipart from '@fastify/multipart';
import { Module, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyInstance } from 'fastify';
import { FilesController } from './files.controller.ts';
import { FilesService } from './files.service.ts';
import { serveViewerAssets } from './viewer.ts';

@Module({
  controllers: [FilesController],
  providers: [FilesService],
  exports: [FilesService],
})
export class FilesModule implements OnModuleInit {
  constructor(private readonly host: HttpAdapterHost) {}

  onModuleInit(): void {
    const fastify = this.host.httpAdapter.getInstance<FastifyInstance>();
    // Awaiting this would seal the routes before Nest has set its error handler.
    fastify.register(multipart);
    serveViewerAssets(fastify);
  }
}
