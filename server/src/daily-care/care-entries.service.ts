import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { AmendmentInput } from '@santun/domain/amendments';
import { bedsideTimes, type Page } from '@santun/domain/core';
import {
  DAILY_CARE,
  type CareContent,
  type CareCorrection,
  type CareEntry,
  type CareQuery,
  type NewCareEntry,
} from '@santun/domain/daily-care';
import { addDays, startOfDay } from '@santun/domain/time';
import { and, eq } from 'drizzle-orm';
import { amend } from '../amendments/amendments.ts';
import { olderThan } from '../amendments/older-than.ts';
import { claimWrite } from '../audit/audit.ts';
import { preparedInsert } from '../platform/database/prepared-insert.ts';
import { found, toPage } from '../platform/database/queries.ts';
import type { CentreScope, MemberScope } from '../platform/database/scope.ts';
import { notInFuture } from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { readResident } from '../residents/resident-rows.ts';
import { careEntries } from './daily-care.tables.ts';
import { careOf, readCareEntries, wholeEntry } from './read-entries.ts';

const PAGE_SIZE = 500;

const insertEntry = preparedInsert(careEntries, wholeEntry);

@Injectable()
export class CareEntriesService {
  async list(
    scope: CentreScope,
    residentId: string,
    { from, to, cursor }: CareQuery,
  ): Promise<Page<CareEntry>> {
    await readResident(scope, residentId);
    const period = {
      from: from && startOfDay(from, scope.timezone),
      until: to && startOfDay(addDays(to, 1), scope.timezone),
    };
    const where = and(
      careOf([residentId], period),
      olderThan(careEntries, careEntries.occurred_at, cursor),
    );
    return toPage(
      await readCareEntries(scope, where, PAGE_SIZE + 1),
      PAGE_SIZE,
    );
  }

  async get(scope: CentreScope, id: string): Promise<CareEntry> {
    return found(await readCareEntries(scope, eq(careEntries.id, id)));
  }

  async record(
    scope: MemberScope,
    residentId: string,
    { id = randomUUID(), ...input }: NewCareEntry,
  ): Promise<CareEntry> {
    await readResident(scope, residentId);
    const detail = { ...input, resident_id: residentId };
    const isNew = await claimWrite(scope, id, {
      action: 'dailyCare.record',
      subjectId: id,
      detail,
    });
    if (!isNew) return this.get(scope, id);

    const times = bedsideTimes(input, scope.now);
    announce(scope, 'dailyCare', residentId);
    return insertEntry(scope, {
      ...detail,
      ...times,
      id,
      centre_id: scope.centreId,
      occurred_at: notInFuture(
        scope,
        'occurred_at',
        input.occurred_at ?? times.acted_at,
      ),
      author: scope.userId,
    });
  }

  correct(
    scope: MemberScope,
    id: string,
    input: CareCorrection,
  ): Promise<CareEntry> {
    const occurred_at = notInFuture(scope, 'occurred_at', input.occurred_at);
    const content = DAILY_CARE.contentOf({ ...input, occurred_at });
    return this.change(scope, id, input, content);
  }

  strike(
    scope: MemberScope,
    id: string,
    input: AmendmentInput,
  ): Promise<CareEntry> {
    return this.change(scope, id, input);
  }

  private async change(
    scope: MemberScope,
    recordId: string,
    input: AmendmentInput,
    content?: CareContent,
  ): Promise<CareEntry> {
    const read = (): Promise<CareEntry> => this.get(scope, recordId);
    await amend(scope, {
      kind: DAILY_CARE,
      table: careEntries,
      recordId,
      read,
      input,
      content,
    });
    return read();
  }
}
