import type { Page, PageQuery } from '@santun/domain/core';
import type { Moment } from '@santun/domain/medication';
import type { PrintoutRequest } from '@santun/domain/printouts';
import type { Voice } from '@santun/domain/text';
import type { Day } from '@santun/domain/time';
import type { LongWork } from '../../access/long-work.ts';
import type { MemberScope } from '../../platform/database/scope.ts';
import type { Part } from '../pdf/document.ts';
import type { Sources } from '../sources.ts';

/** What a sheet is written with. */
export interface Printing extends Voice, Moment {
  today: Day;
  sources: Sources;
  /** One short transaction. Other requests get the database between two of these. */
  read: LongWork['inTransaction'];
  report: LongWork['report'];
}

export type Sheet = (
  printing: Printing,
  request: PrintoutRequest,
) => Promise<{
  parts: Part[];
  /** What was printed, for the audit trail. */
  about: Omit<PrintoutRequest, 'kind'>;
}>;

/** A whole list that is served newest first, turned oldest first. */
export async function readHistory<Item>(
  { read }: Printing,
  list: (scope: MemberScope, query: PageQuery) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await read(scope => list(scope, { cursor }));
    items.push(...page.items);
    cursor = page.next ?? undefined;
  } while (cursor);
  return items.reverse();
}

/** Does each piece of reading in turn, and reports the progress. */
export async function inSteps<Item, Result>(
  { report }: Printing,
  items: Item[],
  step: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(await step(item));
    await report(results.length, items.length);
  }
  return results;
}
