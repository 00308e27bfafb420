import { Controller, HttpCode, Post, Query, Req } from '@nestjs/common';
import {
  importQuerySchema,
  type ImportQuery,
  type ImportReport,
} from '@santun/domain/imports';
import type { FastifyRequest } from 'fastify';
import type { LongWork } from '../access/long-work.ts';
import { Allow, Scope } from '../access/policy.ts';
import { receive, TakesFile } from '../files/uploads.ts';
import { ImportsService } from './imports.service.ts';

@Controller('imports')
export class ImportsController {
  constructor(private readonly imports: ImportsService) {}

  @Post('residents')
  @Allow('residents.write', { long: true })
  @TakesFile()
  @HttpCode(200)
  async residents(
    @Scope() work: LongWork,
    @Req() request: FastifyRequest,
    @Query({ schema: importQuerySchema }) query: ImportQuery,
  ): Promise<ImportReport<'residents'>> {
    return this.imports.run(work, 'residents', await receive(request), query);
  }

  @Post('products')
  @Allow('stock.write', { long: true })
  @TakesFile()
  @HttpCode(200)
  async products(
    @Scope() work: LongWork,
    @Req() request: FastifyRequest,
    @Query({ schema: importQuerySchema }) query: ImportQuery,
  ): Promise<ImportReport<'products'>> {
    return this.imports.run(work, 'products', await receive(request), query);
  }
}
