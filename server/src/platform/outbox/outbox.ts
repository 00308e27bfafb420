import { Inject, Injectable, type OnModuleDestroy } from '@nestjs/common';
import { addMinutes } from '@santun/domain/time';
import { and, eq, sql } from 'drizzle-orm';
import { omit, withTimeout } from 'es-toolkit';
import type { Transporter } from 'nodemailer';
import { Database } from '../database/database.ts';
import { waitIsOver } from '../database/queries.ts';
import type { Transaction } from '../database/scope.ts';
import { Jobs } from '../jobs.ts';
import { Log } from '../log.ts';
import { outbox } from '../platform.tables.ts';
import { Settings } from '../settings.ts';
import {
  PUSH_SENDER,
  type Delivery,
  type Mail,
  type Push,
  type PushSender,
} from './senders.ts';

const DEFAULT_LIFE_MINUTES = 3 * 24 * 60;
const LONGEST_RETRY_MINUTES = 5;
const SILENCE_MS = 15_000;

type Kind = Delivery['kind'];
type Waiting = typeof outbox.$inferSelect;

async function transportTo(url: string): Promise<Transporter> {
  const { createTransport } = await import('nodemailer');
  return createTransport({
    url,
    connectionTimeout: SILENCE_MS,
    greetingTimeout: SILENCE_MS,
    socketTimeout: SILENCE_MS,
  });
}

/** Mail and push are stored with their cause, then sent without delaying any request. */
@Injectable()
export class Outbox implements OnModuleDestroy {
  private readonly smtp?: Promise<Transporter>;
  // One line for each kind, so that a dead mail server holds up no push.
  private readonly lines = new Map<Kind, Promise<void>>();
  private isClosing = false;

  constructor(
    private readonly database: Database,
    private readonly settings: Settings,
    private readonly log: Log,
    @Inject(PUSH_SENDER) private readonly pushSender: PushSender | null,
    jobs: Jobs,
  ) {
    if (settings.smtpUrl) this.smtp = transportTo(settings.smtpUrl);
    // A process with no sender for a kind, such as a backup, leaves it to those that have one.
    if (this.smtp) this.lines.set('mail', Promise.resolve());
    if (pushSender) this.lines.set('push', Promise.resolve());
    for (const kind of this.lines.keys())
      jobs.every(`send ${kind}`, 0, () => this.flushLine(kind));
    database.on('signal', ({ kind }) => {
      if (kind === 'outbox') void this.flush();
    });
  }

  get sendsMail(): boolean {
    return this.smtp !== undefined;
  }

  async mail(
    transaction: Transaction,
    mails: Mail[],
    lifeMinutes?: number,
  ): Promise<void> {
    if (this.smtp)
      await this.store(
        transaction,
        mails.map(mail => ({ kind: 'mail', mail })),
        lifeMinutes,
      );
  }

  /** Drops the mail about a record that has not gone yet. */
  async cancelMail({ db }: Transaction, about: string): Promise<void> {
    await db
      .delete(outbox)
      .where(sql`${outbox.delivery} -> 'mail' ->> 'about' = ${about}`);
  }

  async push(transaction: Transaction, pushes: Push[]): Promise<void> {
    if (this.pushSender)
      await this.store(
        transaction,
        pushes.map(push => ({ kind: 'push', push })),
      );
  }

  /** Resolves when everything that is due has been tried. */
  async flush(): Promise<void> {
    await Promise.all([...this.lines.keys()].map(kind => this.flushLine(kind)));
  }

  async onModuleDestroy(): Promise<void> {
    this.isClosing = true;
    await this.flush();
  }

  private async store(
    { db, now, signals }: Transaction,
    deliveries: Delivery[],
    lifeMinutes: number = DEFAULT_LIFE_MINUTES,
  ): Promise<void> {
    if (deliveries.length === 0) return;
    const times = { due_at: now, expires_at: addMinutes(now, lifeMinutes) };
    await db
      .insert(outbox)
      .values(deliveries.map(delivery => ({ delivery, ...times })));
    signals.push({ kind: 'outbox' });
  }

  private flushLine(kind: Kind): Promise<void> {
    const line = Promise.resolve(this.lines.get(kind))
      .then(() => this.drain(kind))
      .catch((error: unknown) => this.log.error('outbox unreadable', error));
    this.lines.set(kind, line);
    return line;
  }

  private async drain(kind: Kind): Promise<void> {
    while (!this.isClosing) {
      const waiting = await this.database.transaction(transaction =>
        this.claim(transaction, kind),
      );
      if (!waiting) return;
      try {
        if (waiting.due_at < waiting.expires_at)
          await this.send(waiting.delivery);
        await this.database.transaction(async ({ db }) =>
          db.delete(outbox).where(eq(outbox.id, waiting.id)),
        );
      } catch (error) {
        this.log.error('delivery failed', error, {
          kind,
          tries: waiting.tries + 1,
        });
      }
    }
  }

  /** Claiming sets the next try, which a successful send then cancels. */
  private async claim(
    { db, now }: Transaction,
    kind: Kind,
  ): Promise<Waiting | undefined> {
    const [waiting] = await db
      .select()
      .from(outbox)
      .where(
        and(
          waitIsOver(outbox.due_at, now, LONGEST_RETRY_MINUTES),
          sql`${outbox.delivery} ->> 'kind' = ${kind}`,
        ),
      )
      .orderBy(outbox.due_at)
      .limit(1)
      .for('update', { skipLocked: true });
    if (!waiting) return undefined;
    const tries = waiting.tries + 1;
    await db
      .update(outbox)
      .set({
        tries,
        due_at: addMinutes(now, Math.min(tries, LONGEST_RETRY_MINUTES)),
      })
      .where(eq(outbox.id, waiting.id));
    return { ...waiting, due_at: now };
  }

  private async send(delivery: Delivery): Promise<void> {
    if (delivery.kind === 'push')
      await withTimeout(
        async () => this.pushSender?.send(delivery.push),
        SILENCE_MS,
      );
    else
      await (
        await this.smtp
      )?.sendMail({
        from: this.settings.mailFrom,
        ...omit(delivery.mail, ['about']),
      });
  }
}
