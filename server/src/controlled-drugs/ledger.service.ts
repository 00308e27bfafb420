import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  balanceOf,
  describeQuery,
  differenceOf,
  findingOn,
  needOf,
  openQueries,
  withPostings,
  type DrugLine,
  type DrugMark,
  type Postings,
  type Register,
} from '@santun/domain/controlled-drugs';
import { bedsideTimes } from '@santun/domain/core';
import { message } from '@santun/domain/text';
import { and, eq, gte, inArray, isNotNull, notExists, sql } from 'drizzle-orm';
import { differenceBy, isEqual } from 'es-toolkit';
import { AlertsService } from '../alerts/alerts.service.ts';
import { NURSES_AND_MANAGEMENT } from '../alerts/audience.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { announce } from '../platform/live-events.ts';
import {
  drugEntries as entries,
  drugMarks,
  drugRegisters,
} from './controlled-drugs.tables.ts';
import { readLines } from './read-registers.ts';

const FACTS_IN_AN_ALERT = 3;

type Derived = Pick<
  typeof entries.$inferSelect,
  'expected' | 'balance' | 'needs'
>;

function derivedOf(line: DrugLine): Derived {
  const { expected, balance } = line;
  return { expected, balance, needs: needOf(line) };
}

/** The lines that postings can touch, from the one before the earliest of them. */
function readAffected(
  scope: MemberScope,
  registerId: string,
  postings: Postings,
): Promise<DrugLine[]> {
  const isOwn = eq(entries.register_id, registerId);
  const [firstNew = null] = postings.entries.map(({ at }) => at).sort();
  const isMarked = inArray(
    entries.id,
    postings.marks.map(({ entry_id }) => entry_id),
  );
  const earliest = sql`least(${firstNew}::timestamptz, (select min(at) from ${entries} where ${isMarked}))`;
  const from = sql`(select coalesce(max(at), '-infinity') from ${entries} where ${isOwn} and at < ${earliest})`;
  return readLines(scope, and(isOwn, gte(entries.at, from)));
}

function findingsOn(
  { now }: MemberScope,
  lines: DrugLine[],
  causeId: string,
): DrugMark[] {
  return lines.flatMap(line => {
    const kind = findingOn(line);
    if (!kind) return [];
    return {
      ...bedsideTimes({}, now),
      id: randomUUID(),
      entry_id: line.id,
      kind,
      by: null,
      by_name: null,
      note: '',
      difference: differenceOf(line),
      cause_id: kind === 'reconciliation' ? causeId : null,
    };
  });
}

/** The one way into a register. Its caller holds the order's lock. */
@Injectable()
export class LedgerService {
  constructor(private readonly alerts: AlertsService) {}

  /** Never refuses: figures that do not add up are a discrepancy. */
  async post(
    scope: MemberScope,
    register: Register,
    postings: Postings,
  ): Promise<void> {
    const causeId =
      postings.entries.at(-1)?.id ?? postings.marks.at(-1)?.entry_id;
    if (!causeId) return;
    const before = await readAffected(scope, register.id, postings);
    const posted = withPostings(before, postings);
    const after = withPostings(posted, {
      entries: [],
      marks: findingsOn(scope, posted, causeId),
    });
    const newMarks = differenceBy(
      after.flatMap(({ marks }) => marks),
      before.flatMap(({ marks }) => marks),
      ({ id }) => id,
    );
    await this.storeLines(scope, register, before, after);
    for (const mark of newMarks)
      await scope.db
        .insert(drugMarks)
        .values({ ...mark, centre_id: scope.centreId });
    announce(scope, 'controlledDrugs', register.id);
    await this.alertOf(scope, register, after, newMarks);
  }

  private async storeLines(
    { db, centreId }: MemberScope,
    { id }: Register,
    before: DrugLine[],
    after: DrugLine[],
  ): Promise<void> {
    const stored = new Map(before.map(line => [line.id, derivedOf(line)]));
    for (const line of after) {
      const derived = derivedOf(line);
      if (!stored.has(line.id))
        await db.insert(entries).values({
          ...line,
          ...derived,
          centre_id: centreId,
          register_id: id,
        });
      else if (!isEqual(stored.get(line.id), derived))
        await db.update(entries).set(derived).where(eq(entries.id, line.id));
    }
    const waiting = db
      .select({ id: entries.id })
      .from(entries)
      .where(and(eq(entries.register_id, id), isNotNull(entries.needs)));
    await db
      .update(drugRegisters)
      .set({ is_clear: balanceOf(after) === 0 && notExists(waiting) })
      .where(eq(drugRegisters.id, id));
  }

  /** Management hears too, since the nurse on shift may be the one concerned. */
  private async alertOf(
    scope: MemberScope,
    { id, drug, resident_name }: Register,
    lines: DrugLine[],
    newMarks: DrugMark[],
  ): Promise<void> {
    const facts = lines.flatMap(line =>
      openQueries(line)
        .filter(query => newMarks.includes(query))
        .map(query => describeQuery(line, query)),
    );
    if (facts.length === 0) return;
    await this.alerts.raise(scope, {
      kind: 'drug_discrepancy',
      to: NURSES_AND_MANAGEMENT,
      text: message('controlledDrugs.alert', { drug, resident: resident_name }),
      facts: facts.slice(0, FACTS_IN_AN_ALERT),
      link: `controlled-drugs/${id}`,
      subjectId: id,
    });
  }
}
