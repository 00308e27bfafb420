import {
  Controller,
  Get,
  Headers,
  Query,
  type StreamableFile,
} from '@nestjs/common';
import {
  exportQuerySchema,
  fieldsShownTo,
  listFileName,
  type ExportQuery,
  type ListName,
} from '@santun/domain/imports';
import { listRows } from '@santun/domain/spreadsheets';
import { languageOf } from '@santun/domain/text';
import { dayOf } from '@santun/domain/time';
import { Allow, Scope } from '../access/policy.ts';
import { audit } from '../audit/audit.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { csvFile } from '../platform/http/csv.ts';
import { STORES } from './stores.ts';

async function exportList(
  scope: MemberScope,
  list: ListName,
  { template }: ExportQuery,
  language: string | undefined,
): Promise<StreamableFile> {
  const fields = fieldsShownTo(scope.role, list);
  const setting = { timezone: scope.timezone, language: languageOf(language) };
  if (template)
    return csvFile(listFileName(list), listRows(fields, [], setting));

  const records = await STORES[list].all(scope);
  await audit(scope, {
    action: `${list}.export`,
    subjectId: scope.centreId,
    detail: { rows: records.length },
  });
  return csvFile(
    listFileName(list, dayOf(scope.now, scope.timezone)),
    listRows(fields, records, setting),
  );
}

@Controller('exports')
export class ExportsController {
  @Get('residents')
  @Allow('residents.write')
  residents(
    @Scope() scope: MemberScope,
    @Query({ schema: exportQuerySchema }) query: ExportQuery,
    @Headers('accept-language') language?: string,
  ): Promise<StreamableFile> {
    return exportList(scope, 'residents', query, language);
  }

  @Get('products')
  @Allow('stock.read')
  products(
    @Scope() scope: MemberScope,
    @Query({ schema: exportQuerySchema }) query: ExportQuery,
    @Headers('accept-language') language?: string,
  ): Promise<StreamableFile> {
    return exportList(scope, 'products', query, language);
  }
}
