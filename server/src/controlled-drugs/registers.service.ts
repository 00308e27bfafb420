import { Injectable } from '@nestjs/common';
import type {
  DrugLine,
  LinedRegister,
  RegistersQuery,
} from '@santun/domain/controlled-drugs';
import type { Page, PageQuery } from '@santun/domain/core';
import { and, desc, eq, inArray, not } from 'drizzle-orm';
import { olderThan } from '../amendments/older-than.ts';
import { afterCursor, found, toPage } from '../platform/database/queries.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import {
  drugEntries as entries,
  drugRegisters as registers,
} from './controlled-drugs.tables.ts';
import {
  isClosed,
  readLines,
  readRegister,
  readRegisters,
  withCurrentLines,
} from './read-registers.ts';

const REGISTERS_PER_PAGE = 100;
const LINES_PER_PAGE = 50;

@Injectable()
export class RegistersService {
  async list(
    scope: CentreScope,
    { closed, cursor }: RegistersQuery,
  ): Promise<Page<LinedRegister>> {
    const which = and(
      closed ? isClosed(scope) : not(isClosed(scope)),
      afterCursor(registers, registers.opened_at, 'desc', cursor),
    );
    const { items, next } = toPage(
      await readRegisters(scope, which, REGISTERS_PER_PAGE + 1),
      REGISTERS_PER_PAGE,
    );
    return { items: await withCurrentLines(scope, items), next };
  }

  async get(scope: CentreScope, id: string): Promise<LinedRegister> {
    return found(
      await withCurrentLines(scope, [await readRegister(scope, id)]),
    );
  }

  /** Newest first. */
  async lines(
    scope: CentreScope,
    id: string,
    { cursor }: PageQuery,
  ): Promise<Page<DrugLine>> {
    await readRegister(scope, id);
    const page = scope.db
      .select({ id: entries.id })
      .from(entries)
      .where(
        and(
          eq(entries.register_id, id),
          olderThan(entries, entries.at, cursor),
        ),
      )
      .orderBy(desc(entries.at), desc(entries.sequence))
      .limit(LINES_PER_PAGE + 1);
    const lines = await readLines(scope, inArray(entries.id, page));
    return toPage(lines.reverse(), LINES_PER_PAGE);
  }
}
