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
  enquiryEditSchema,
  enquiryQuerySchema,
  enquirySearchSchema,
  newEnquirySchema,
  phoneLookupSchema,
  sourceFilterSchema,
  type Enquiry,
  type EnquiryCounts,
  type EnquiryEdit,
  type EnquiryEvent,
  type EnquiryQuery,
  type NewEnquiry,
  type PhoneLookup,
  type SourceFilter,
} from '@santun/domain/enquiries';
import { Allow, Scope } from '../access/policy.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { PathId } from '../platform/http/input.ts';
import { EnquiriesService } from './enquiries.service.ts';
import { EnquiryBoardService } from './enquiry-board.service.ts';

@Controller('enquiries')
export class EnquiriesController {
  constructor(
    private readonly enquiries: EnquiriesService,
    private readonly board: EnquiryBoardService,
  ) {}

  @Get()
  @Allow('enquiries.manage')
  list(
    @Scope() scope: MemberScope,
    @Query({ schema: enquiryQuerySchema }) query: EnquiryQuery,
  ): Promise<Page<Enquiry>> {
    return this.board.list(scope, query);
  }

  @Post()
  @Allow('enquiries.manage')
  create(
    @Scope() scope: MemberScope,
    @Body({ schema: newEnquirySchema }) body: NewEnquiry,
  ): Promise<Enquiry> {
    return this.enquiries.create(scope, body);
  }

  @Get('counts')
  @Allow('enquiries.manage')
  counts(
    @Scope() scope: MemberScope,
    @Query({ schema: sourceFilterSchema }) filter: SourceFilter,
  ): Promise<EnquiryCounts> {
    return this.board.counts(scope, filter);
  }

  // This and the next only read. They are posted to keep names and numbers out of URLs.
  @Post('search')
  @HttpCode(200)
  @Allow('enquiries.manage')
  search(
    @Scope() scope: MemberScope,
    @Body({ schema: enquirySearchSchema }) { text }: { text: string },
  ): Promise<Page<Enquiry>> {
    return this.board.search(scope, text);
  }

  @Post('phone-lookup')
  @HttpCode(200)
  @Allow('enquiries.manage')
  lookUp(
    @Scope() scope: MemberScope,
    @Body({ schema: phoneLookupSchema }) { phone }: { phone: string },
  ): Promise<PhoneLookup> {
    return this.board.lookUp(scope, phone);
  }

  @Get(':id')
  @Allow('enquiries.manage')
  get(@Scope() scope: MemberScope, @PathId() id: string): Promise<Enquiry> {
    return this.board.get(scope, id);
  }

  @Patch(':id')
  @Allow('enquiries.manage')
  edit(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Body({ schema: enquiryEditSchema }) body: EnquiryEdit,
  ): Promise<Enquiry> {
    return this.enquiries.edit(scope, id, body);
  }

  @Get(':id/history')
  @Allow('enquiries.manage')
  history(
    @Scope() scope: MemberScope,
    @PathId() id: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<EnquiryEvent>> {
    return this.board.history(scope, id, query);
  }
}
