import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@santun/domain/core';
import {
  OPEN_STAGES,
  type Enquiry,
  type EnquiryCounts,
  type EnquiryEvent,
  type EnquiryQuery,
  type PhoneLookup,
  type SourceFilter,
} from '@santun/domain/enquiries';
import { dayOf } from '@santun/domain/time';
import {
  and,
  asc,
  desc,
  eq,
  getTableColumns,
  inArray,
  lt,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { nameOf } from '../accounts/names.ts';
import { afterCursor, found, toPage } from '../platform/database/queries.ts';
import { readPage } from '../platform/database/read-page.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import { residents } from '../residents/residents.tables.ts';
import { loadPhones } from './diallable.ts';
import { enquiries, enquiryEvents } from './enquiries.tables.ts';

const PAGE_SIZE = 50;
const LOOKUP_SIZE = 4;
// A number ends the same way with or without its country and trunk codes.
const ENDING_DIGITS = 7;
const NEWEST_FIRST = [desc(enquiries.created_at), desc(enquiries.id)];

const isOverdue = ({ now, timezone }: CentreScope): SQL =>
  lt(enquiries.next_follow_up, dayOf(now, timezone));

const countWhere = (condition: SQL): SQL<number> =>
  sql`count(*) filter (where ${condition})`.mapWith(Number);

/** A word of digits is sought in the number, however either was punctuated. */
function mentions(word: string): SQL {
  const { contact_name, prospect_name, phone, phone_e164 } = enquiries;
  return /^[+(]*\d[\d()-]*$/.test(word)
    ? sql`strpos(concat(${phone_e164}, ' ', translate(${phone}, ' -()', '')), ${word.replace(/\D/g, '')}) > 0`
    : sql`strpos(lower(${contact_name} || ' ' || ${prospect_name}), lower(${word})) > 0`;
}

function select(
  { db }: CentreScope,
  where: SQL | undefined,
  limit: number,
  order: SQL[] = NEWEST_FIRST,
): Promise<Enquiry[]> {
  return db
    .select({ ...getTableColumns(enquiries), resident_id: residents.id })
    .from(enquiries)
    .leftJoin(residents, eq(residents.enquiry_id, enquiries.id))
    .where(where)
    .orderBy(...order)
    .limit(limit);
}

/** Every way of reading enquiries. */
@Injectable()
export class EnquiryBoardService {
  /** Overdue ones start with the longest waiting, a stage with the last moved, and the rest with the newest. */
  async list(
    scope: CentreScope,
    { stage, source, overdue, cursor }: EnquiryQuery,
  ): Promise<Page<Enquiry>> {
    const latest = stage ? enquiries.stage_changed_at : enquiries.created_at;
    const column = overdue ? enquiries.next_follow_up : latest;
    const where = and(
      stage && eq(enquiries.stage, stage),
      source && eq(enquiries.source, source),
      overdue ? isOverdue(scope) : undefined,
      afterCursor(enquiries, column, overdue ? 'asc' : 'desc', cursor),
    );
    const order = [column, enquiries.id].map(overdue ? asc : desc);
    return toPage(await select(scope, where, PAGE_SIZE + 1, order), PAGE_SIZE);
  }

  /** Closed enquiries pile up for years, so only the open ones are counted. */
  async counts(
    scope: CentreScope,
    { source }: SourceFilter = {},
  ): Promise<EnquiryCounts> {
    return found(
      await scope.db
        .select({
          new: countWhere(eq(enquiries.stage, 'new')),
          follow_up: countWhere(eq(enquiries.stage, 'follow_up')),
          visit: countWhere(eq(enquiries.stage, 'visit')),
          overdue: countWhere(isOverdue(scope)),
        })
        .from(enquiries)
        .where(
          and(
            inArray(enquiries.stage, OPEN_STAGES),
            source && eq(enquiries.source, source),
          ),
        ),
    );
  }

  async get(scope: CentreScope, id: string): Promise<Enquiry> {
    return found(await select(scope, eq(enquiries.id, id), 1));
  }

  async search(scope: CentreScope, text: string): Promise<Page<Enquiry>> {
    const where = and(...text.split(/\s+/).map(mentions));
    return { items: await select(scope, where, PAGE_SIZE), next: null };
  }

  async lookUp(scope: CentreScope, phone: string): Promise<PhoneLookup> {
    const { diallableNumbers } = await loadPhones();
    const numbers = diallableNumbers(phone);
    const [phone_e164] = numbers;
    if (!phone_e164) return { phone_e164: null, enquiries: [] };
    const endingAlike = await select(
      scope,
      or(...numbers.map(number => mentions(number.slice(-ENDING_DIGITS)))),
      PAGE_SIZE,
    );
    const sharesNumber = (other: Enquiry): boolean =>
      diallableNumbers(other.phone).some(number => numbers.includes(number));
    return {
      phone_e164,
      enquiries: endingAlike.filter(sharesNumber).slice(0, LOOKUP_SIZE),
    };
  }

  async history(
    scope: CentreScope,
    id: string,
    { cursor }: PageQuery,
  ): Promise<Page<EnquiryEvent>> {
    await this.get(scope, id);
    return readPage(
      scope.db
        .select({
          ...getTableColumns(enquiryEvents),
          by_name: nameOf<string>(enquiryEvents.by),
        })
        .from(enquiryEvents),
      {
        where: eq(enquiryEvents.enquiry_id, id),
        by: enquiryEvents.version,
        order: 'desc',
        cursor,
        size: PAGE_SIZE,
      },
    );
  }
}
