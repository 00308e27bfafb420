import type { Frame, Page } from '@santun/domain/core';
import {
  extendRun,
  type ChatMessage,
  type Joined,
  type MessageFrame,
} from '@santun/domain/messages';
import type { Caller } from '../../api/ApiClient.ts';
import { Backoff } from '../../api/Backoff.ts';
import { client, clock, live } from '../../api/client.ts';
import { Emitter } from '../../api/Emitter.ts';
import { reportCrash } from '../../device/crashReports.ts';
import { readCached, writeCached } from '../../offline/cache.ts';

const KEPT_OFFLINE = 200;
// Further behind than this, a phone starts again from the newest page.
const LONGEST_CATCH_UP = 1000;

export interface ThreadState {
  /** An unbroken run, oldest first. Undefined until storage or the server has answered. */
  messages?: ChatMessage[];
  error?: unknown;
}

/** One channel's messages on this phone, kept in step with the server's. */
export class Thread {
  readonly changes = new Emitter<ThreadState>();
  state: ThreadState = {};
  /** What was being typed when the channel was last left. */
  draft = '';
  private readonly backoff = new Backoff();
  private readonly cacheKey: string;
  private serverSeq = 0;
  private isCatchingUp = false;
  private isFollowing = false;
  private storing = Promise.resolve();

  constructor(
    private readonly caller: Caller,
    private readonly channelId: string,
  ) {
    this.cacheKey = JSON.stringify([caller, 'thread', channelId]);
  }

  /** Returns a function that stops, and forgets the messages. */
  follow(): () => void {
    this.isFollowing = true;
    const stopListening = live.frames.listen(frame => this.hear(frame));
    void this.restore();
    this.join();
    return () => {
      stopListening();
      this.isFollowing = false;
      this.state = {};
      this.backoff.reset();
    };
  }

  readonly catchUp = async (): Promise<void> => {
    if (this.isCatchingUp) return;
    this.isCatchingUp = true;
    try {
      while (this.isFollowing && this.missing() > 0) await this.fetchNewer();
      this.backoff.reset();
    } catch (error) {
      this.show({ ...this.state, error });
      this.backoff.schedule(() => void this.catchUp());
    } finally {
      this.isCatchingUp = false;
    }
  };

  async fetchOlder(): Promise<void> {
    this.add(await this.fetch({ cursor: this.state.messages?.[0]?.seq }));
  }

  private async restore(): Promise<void> {
    const stored = await readCached(this.cacheKey).catch(reportCrash);
    if (stored && !this.state.messages)
      this.show({ messages: stored.value as ChatMessage[] });
    await this.catchUp();
  }

  private join(): void {
    live.send({ event: 'join', data: { channelId: this.channelId } });
  }

  private hear({ event, data }: Frame): void {
    if (event === 'ready') this.join();
    if (event !== 'joined' && event !== 'message') return;
    const { channelId, seq } = data as Joined | MessageFrame;
    if (channelId !== this.channelId) return;
    if (event === 'message') this.add([data as MessageFrame]);
    else if (seq < this.lastSeq()) {
      // A server restored from a backup will use these numbers again.
      this.serverSeq = seq;
      this.show({});
    }
    // Two senders' frames can overtake each other, which also leaves a hole to fill.
    this.serverSeq = Math.max(this.serverSeq, seq);
    void this.catchUp();
  }

  private lastSeq(): number {
    return this.state.messages?.at(-1)?.seq ?? 0;
  }

  private missing(): number {
    return this.state.messages ? this.serverSeq - this.lastSeq() : Infinity;
  }

  private async fetchNewer(): Promise<void> {
    if (this.missing() > LONGEST_CATCH_UP)
      return this.show({ messages: await this.fetch({}) });
    const after = this.lastSeq();
    const newer = await this.fetch({ after });
    if (newer.length === 0) this.serverSeq = after;
    this.add(newer);
  }

  private async fetch(params: {
    after?: number;
    cursor?: number;
  }): Promise<ChatMessage[]> {
    const { items } = await client.request<Page<ChatMessage>>({
      url: `/channels/${this.channelId}/messages`,
      params,
      caller: this.caller,
    });
    return items;
  }

  private add(arrived: ChatMessage[]): void {
    const { messages } = this.state;
    if (messages) this.show({ messages: extendRun(messages, arrived) });
  }

  private show(state: ThreadState): void {
    // A reply that lands after a sign-out must not refill the cleared cache.
    if (!this.isFollowing) return;
    this.state = state;
    this.changes.emit(state);
    this.storing = this.storing
      .then(() => this.store(state))
      .catch(reportCrash);
  }

  /** Of a burst, only the last state is stored. */
  private async store(state: ThreadState): Promise<void> {
    if (state !== this.state || !state.messages) return;
    const value = state.messages.slice(-KEPT_OFFLINE);
    await writeCached(this.cacheKey, { value, fetchedAt: clock.now() });
  }
}
