import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@santun/domain/core';
import type { HeldWrite, NewHeldWrite } from '@santun/domain/sync';
import { message } from '@santun/domain/text';
import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  inArray,
  sql,
} from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { Replays } from '../access/replays.ts';
import { nameOf } from '../accounts/names.ts';
import { AlertsService } from '../alerts/alerts.service.ts';
import { auditEvents } from '../audit/audit.tables.ts';
import { audit } from '../audit/audit.ts';
import { enterAsSystem } from '../platform/database/database.ts';
import { found } from '../platform/database/queries.ts';
import { readPage } from '../platform/database/read-page.ts';
import type { MemberScope, UserScope } from '../platform/database/scope.ts';
import { forbidden, Problem } from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { formerPost } from './former-post.ts';
import { heldWrites } from './sync.tables.ts';

const PAGE_SIZE = 200;
const MOST_PER_AUTHOR = 2000;
const MOST_BYTES_PER_AUTHOR = 100 * 2 ** 20;

const shown = {
  ...pick(getTableColumns(heldWrites), [
    'id',
    'acted_at',
    'title',
    'detail',
    'state',
    'reason',
  ]),
  author_name: nameOf(heldWrites.author),
};
const isUndecided = inArray(heldWrites.state, ['waiting', 'refused']);

type Held = typeof heldWrites.$inferSelect;
type Verdict = Pick<HeldWrite, 'state' | 'reason'>;

@Injectable()
export class HeldWritesService {
  constructor(
    private readonly replays: Replays,
    private readonly alerts: AlertsService,
  ) {}

  async hold(
    caller: UserScope,
    { summary, acted_at, ...write }: NewHeldWrite,
  ): Promise<void> {
    const author = caller.userId;
    const scope = await enterAsSystem(caller, write.centre_id);
    const { db, now } = scope;
    const actedAt = acted_at < now ? acted_at : now;
    const member = await formerPost(scope, author, actedAt);
    if (!member) throw forbidden(message('core.notMember'));
    // A retry after a lost reply is on the chart already, and declining it would not take it off.
    const isCharted = and(
      eq(auditEvents.id, write.id),
      eq(auditEvents.actor, author),
    );
    if (await db.$count(auditEvents, isCharted)) return;
    const stored = found(
      await db
        .select({
          writes: count(),
          bytes:
            sql`coalesce(sum(pg_column_size(${heldWrites.body})), 0)`.mapWith(
              Number,
            ),
        })
        .from(heldWrites)
        .where(eq(heldWrites.author, author)),
    );
    if (
      stored.writes >= MOST_PER_AUTHOR ||
      stored.bytes >= MOST_BYTES_PER_AUTHOR
    )
      throw new Problem(413, 'too_large', message('core.tooLarge'));

    const inserted = await db
      .insert(heldWrites)
      .values({
        ...write,
        ...summary,
        acted_at: actedAt,
        author,
        author_role: member.role,
      })
      .onConflictDoNothing()
      .returning({ id: heldWrites.id });
    if (inserted.length === 0) return;
    announce(scope, 'heldWrites');
    await this.alerts.raise(scope, {
      kind: 'write_held',
      to: { permission: 'records.correct' },
      text: message('sync.held', { name: member.name }),
      link: 'records-to-review',
      // One phone's queue arrives in a burst, which is one alert for the hour.
      once: `${author} ${now.slice(0, 13)}`,
    });
  }

  list({ db }: MemberScope, { cursor }: PageQuery): Promise<Page<HeldWrite>> {
    return readPage(db.select(shown).from(heldWrites), {
      where: isUndecided,
      by: heldWrites.acted_at,
      order: 'asc',
      cursor,
      size: PAGE_SIZE,
    });
  }

  /** Only their ids, so that any phone can stop showing the ones that it sent. */
  async declined({ db }: MemberScope): Promise<Page<string>> {
    const rows = await db
      .select({ id: heldWrites.id })
      .from(heldWrites)
      .where(eq(heldWrites.state, 'declined'))
      .orderBy(desc(heldWrites.acted_at))
      .limit(MOST_PER_AUTHOR);
    return { items: rows.map(({ id }) => id), next: null };
  }

  async count({ db }: MemberScope): Promise<number> {
    return db.$count(heldWrites, isUndecided);
  }

  /** The record is made in its author's name, with the role that they had. */
  accept(
    scope: MemberScope,
    id: string,
    language?: string,
  ): Promise<HeldWrite> {
    return this.decide(
      scope,
      id,
      async ({ author, author_role, url, body }) => {
        await enterAsSystem(scope, scope.centreId);
        await scope.db.execute(
          sql`select set_config('santun.user_id', ${author}, true)`,
        );
        const refusal = await this.replays.run(
          { ...scope, userId: author, role: author_role },
          url,
          body,
          language,
        );
        return refusal
          ? { state: 'refused', reason: refusal.message }
          : { state: 'accepted', reason: '' };
      },
    );
  }

  decline(scope: MemberScope, id: string, reason: string): Promise<HeldWrite> {
    return this.decide(scope, id, () =>
      Promise.resolve({ state: 'declined', reason }),
    );
  }

  private async decide(
    scope: MemberScope,
    id: string,
    judge: (held: Held) => Promise<Verdict>,
  ): Promise<HeldWrite> {
    const isThisOne = eq(heldWrites.id, id);
    const [held] = await scope.db
      .select()
      .from(heldWrites)
      .where(and(isThisOne, isUndecided))
      .for('update');
    if (held) {
      const verdict = await judge(held);
      await scope.db.update(heldWrites).set(verdict).where(isThisOne);
      await audit(scope, {
        action: 'heldWrite.decide',
        subjectId: id,
        detail: verdict,
      });
      announce(scope, 'heldWrites');
    }
    return found(
      await scope.db.select(shown).from(heldWrites).where(isThisOne),
    );
  }
}
