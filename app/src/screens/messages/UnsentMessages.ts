import type { Frame } from '@santun/domain/core';
import {
  resendsByItself,
  type ChatMessage,
  type FrameError,
} from '@santun/domain/messages';
import type { Instant } from '@santun/domain/time';
import { compact, sortBy, uniqBy } from 'es-toolkit';
import { v7 as newOrderedId } from 'uuid';
import type { Caller } from '../../api/ApiClient.ts';
import { clock, live } from '../../api/client.ts';
import { Emitter } from '../../api/Emitter.ts';
import { reportCrash } from '../../device/crashReports.ts';
import { messageStorage } from '../../device/storage.ts';

const RECEIPT_TIMEOUT_MS = 15_000;

export interface UnsentMessage {
  /** The same on every try, which is how the server knows a repeat. */
  id: string;
  channelId: string;
  body: string;
  /** When its author last asked for it to be sent. */
  wanted_at: Instant;
  isSending?: boolean;
}

/** One person's messages at one centre, stored until the server has them. */
export class UnsentMessages {
  readonly changes = new Emitter<void>();
  messages: UnsentMessage[] = [];
  private readonly keyPrefix: string;
  private timeout?: ReturnType<typeof setTimeout>;

  constructor({ userId, centreId }: Caller) {
    this.keyPrefix = `${userId}/${centreId}/`;
  }

  /** Returns a function that stops sending. */
  start(): () => void {
    let isStopped = false;
    this.load().then(() => isStopped || this.resend(), reportCrash);
    const stopListening = live.frames.listen(frame => this.hear(frame));
    return () => {
      isStopped = true;
      stopListening();
    };
  }

  async add(channelId: string, body: string): Promise<void> {
    const id = newOrderedId();
    const message = { id, channelId, body, wanted_at: clock.now() };
    await messageStorage.setItem(this.keyPrefix + id, JSON.stringify(message));
    this.show([...this.messages, message]);
    this.send(message);
  }

  /** False when there is no connection. It then goes as soon as there is one. */
  retry(message: UnsentMessage): boolean {
    void live.dial();
    return this.send({ ...message, wanted_at: clock.now() });
  }

  remove(gone: { id: string }[]): void {
    const ids = this.messages
      .map(({ id }) => id)
      .filter(id => gone.some(message => message.id === id));
    if (ids.length === 0) return;
    this.show(this.messages.filter(({ id }) => !ids.includes(id)));
    messageStorage
      .removeMany(ids.map(id => this.keyPrefix + id))
      .catch(reportCrash);
  }

  private async load(): Promise<void> {
    const keys = await messageStorage.getAllKeys();
    const own = await messageStorage.getMany(
      keys.filter(key => key.startsWith(this.keyPrefix)),
    );
    const stored = compact(Object.values(own)).map(
      json => JSON.parse(json) as UnsentMessage,
    );
    this.show([...this.messages, ...stored]);
  }

  private hear({ event, data }: Frame): void {
    if (event === 'ready') this.resend();
    if (event === 'message') this.remove([data as ChatMessage]);
    if (event === 'closed') this.stopWaiting(() => true);
    if (event === 'error')
      this.stopWaiting(({ id }) => id === (data as FrameError).id);
  }

  private resend(): void {
    for (const message of this.messages)
      if (resendsByItself(message.wanted_at, clock.now())) this.send(message);
  }

  private send(message: UnsentMessage): boolean {
    const { id, channelId, body } = message;
    const data = { id, channelId, body };
    const isSending = live.send({ event: 'message', data });
    this.show([{ ...message, isSending }, ...this.messages]);
    clearTimeout(this.timeout);
    this.timeout = setTimeout(
      () => this.stopWaiting(() => true),
      RECEIPT_TIMEOUT_MS,
    );
    return isSending;
  }

  private stopWaiting(matches: (message: UnsentMessage) => boolean): void {
    this.show(
      this.messages.map(message =>
        matches(message) ? { ...message, isSending: false } : message,
      ),
    );
  }

  /** Of two with one id, the first is kept. */
  private show(messages: UnsentMessage[]): void {
    this.messages = sortBy(
      uniqBy(messages, ({ id }) => id),
      ['id'],
    );
    this.changes.emit();
  }
}
