import { Injectable } from '@nestjs/common';
import { message } from '@santun/domain/text';
import { addMinutes, minutesBetween } from '@santun/domain/time';
import { and, eq, lte, sql } from 'drizzle-orm';
import { Database } from '../platform/database/database.ts';
import { found, waitIsOver } from '../platform/database/queries.ts';
import { tooOften } from '../platform/http/problem.ts';
import { Jobs } from '../platform/jobs.ts';
import { attempts } from './accounts.tables.ts';
import { fingerprint } from './secrets.ts';

const WINDOW_MINUTES = 15;

/** The most failed tries that each key may have in a window. */
type Limits = Record<string, number>;

/** Limits on guessing. They live in the database, so they hold across replicas. */
@Injectable()
export class AttemptsService {
  constructor(
    private readonly database: Database,
    jobs: Jobs,
  ) {
    jobs.every('forget old attempts', 60, () =>
      database.transaction(async ({ db, now }) =>
        db.delete(attempts).where(lte(attempts.resets_at, now)),
      ),
    );
  }

  /** A try counts before it runs, so that a burst cannot outrun the limit. A success is refunded. */
  async limitFailures<Result>(
    limits: Limits,
    attempt: () => Promise<Result>,
    windowMinutes?: number,
  ): Promise<Result> {
    await this.spend(limits, windowMinutes);
    const result = await attempt();
    await this.database.transaction(async ({ db }) => {
      for (const name of Object.keys(limits)) {
        await db
          .update(attempts)
          .set({ count: sql`${attempts.count} - 1` })
          .where(eq(attempts.key, fingerprint(name)));
      }
    });
    return result;
  }

  spend(limits: Limits, windowMinutes: number = WINDOW_MINUTES): Promise<void> {
    return this.database.transaction(async ({ db, now }) => {
      for (const [name, most] of Object.entries(limits)) {
        const key = fingerprint(name);
        await db
          .delete(attempts)
          .where(
            and(
              eq(attempts.key, key),
              waitIsOver(attempts.resets_at, now, windowMinutes),
            ),
          );
        const { count, resets_at } = found(
          await db
            .insert(attempts)
            .values({
              key,
              count: 1,
              resets_at: addMinutes(now, windowMinutes),
            })
            .onConflictDoUpdate({
              target: attempts.key,
              set: { count: sql`${attempts.count} + 1` },
            })
            .returning(),
        );
        if (count > most)
          throw tooOften(
            message('core.tooOften'),
            60 * minutesBetween(now, resets_at),
          );
      }
    });
  }
}
