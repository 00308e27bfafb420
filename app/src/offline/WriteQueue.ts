import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { Topic } from '@santun/domain/core';
import { addHours, type Instant } from '@santun/domain/time';
import { difference, sortBy } from 'es-toolkit';
import type { ApiClient } from '../api/ApiClient.ts';
import { Backoff } from '../api/Backoff.ts';
import { Emitter } from '../api/Emitter.ts';
import { failureOf, isRefusal, type Failure } from '../api/failure.ts';
import { BlockedWrites } from './BlockedWrites.ts';
import type { CorrectedClock } from './CorrectedClock.ts';
import { deliver } from './deliver.ts';
import { oneAtATime } from './oneAtATime.ts';
import { isPartKey, partCount, partKeys, partsOf } from './parts.ts';

// As long as the phone holds doses for: until then a cached list may predate the write.
const SENT_KEPT_HOURS = 72;

export interface NewWrite<Body extends object = object> {
  /** Made when the form opened, and sent as the record's id. */
  id: string;
  /** `noun.verb`, such as `vitals.record`. It tells the type of the body. */
  kind: string;
  topic: Topic;
  /** The resident, or whatever else the write is about. Its writes on one topic keep their order. */
  subject: string;
  /** What was recorded and for whom, in words, for when the cached lists are gone. */
  summary: { title: string; detail: string };
  /** The app path that "Fix" opens if the server rejects it. */
  fixLink?: string;
  /** The id of a rejected write that this one corrects. */
  replaces?: string;
  /** The id of a write, perhaps a colleague's, that has to reach the server first. So has the body's `previous_id`. */
  after?: string;
  url: string;
  body: Body;
  /** A file in base64. It is stored apart, and sent in a line of its own that holds up no record. */
  attachment?: string;
  author: { id: string; full_name: string };
  centre_id: string;
}

/** The stored format: one of these under each write's id. */
export interface QueuedWrite<
  Body extends object = object,
  Reply = unknown,
> extends Omit<NewWrite<Body>, 'attachment'> {
  format: 1;
  attachment_length?: number;
  sequence: number;
  acted_at: Instant;
  clock_offset_ms: number;
  state: 'waiting' | 'rejected' | 'sent';
  /** It can go no further until its author signs in on this device again. */
  needs_sign_in?: true;
  sent_at?: Instant;
  failure?: Failure;
  /** Empty when it was delivered after its author had signed out. */
  reply?: Partial<Reply>;
}

type QueueStorage = Pick<
  AsyncStorage,
  'getAllKeys' | 'getMany' | 'setItem' | 'setMany' | 'removeMany'
>;

const isWaiting = ({ state }: QueuedWrite): boolean => state === 'waiting';
const isUpload = (write: QueuedWrite): boolean =>
  Boolean(write.attachment_length);
const attachmentKeys = ({ id, attachment_length = 0 }: QueuedWrite): string[] =>
  partKeys(id, partCount(attachment_length));

/**
 * Bedside writes, stored before they are sent and until the server has them.
 * Each has its own key and the server ignores repeats, so two tabs can share it.
 */
export class WriteQueue {
  readonly changes = new Emitter<QueuedWrite[]>();
  /** Carries each write as the server accepts or rejects it. */
  readonly outcomes = new Emitter<QueuedWrite>();
  /** Fires when this queue has changed the storage that another tab's shares. */
  readonly stored = new Emitter<void>();
  writes: QueuedWrite[] = [];
  private readonly backoff = new Backoff();
  private readonly blocked: BlockedWrites;
  private storing: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: QueueStorage,
    private readonly client: ApiClient,
    private readonly clock: CorrectedClock,
  ) {
    this.blocked = new BlockedWrites(client);
  }

  load(): Promise<void> {
    return this.change(async () => {
      const keys = await this.storage.getAllKeys();
      const stored = await this.storage.getMany(
        keys.filter(key => !isPartKey(key)),
      );
      return Object.values(stored).flatMap(json =>
        json ? [JSON.parse(json) as QueuedWrite] : [],
      );
    });
  }

  /** Resolves once the write is in storage. It does not wait for the network. */
  async add({ attachment, ...write }: NewWrite): Promise<void> {
    const times = {
      acted_at: this.clock.now(),
      clock_offset_ms: this.clock.offsetMs,
    };
    await this.change(async () => {
      if (this.writes.some(({ id }) => id === write.id)) return this.writes;
      return this.store(
        {
          ...write,
          ...times,
          format: 1,
          sequence: (this.writes.at(-1)?.sequence ?? 0) + 1,
          state: 'waiting',
          attachment_length: attachment?.length,
        },
        attachment,
      );
    });
    await this.remove(({ id }) => id === write.replaces);
    void this.flush();
  }

  /** Sends a rejected write again as it is, for when its cause has been put right. */
  async retry(write: QueuedWrite): Promise<void> {
    await this.requeue(write);
    await this.flush();
  }

  /** Has a write wait again, as it is given here. It does not wait for the network. */
  async requeue(write: QueuedWrite): Promise<void> {
    await this.change(() =>
      this.store({ ...write, state: 'waiting', failure: undefined }),
    );
    void this.flush();
  }

  async attachmentOf(write: QueuedWrite): Promise<string> {
    const keys = attachmentKeys(write);
    const parts = await this.storage.getMany(keys);
    return keys.map(key => parts[key]).join('');
  }

  remove(matches: (write: QueuedWrite) => boolean): Promise<void> {
    return this.change(async () => {
      // A write that can still be sent is never removed, whoever asks.
      const gone = this.writes.filter(
        write => (!isWaiting(write) || write.needs_sign_in) && matches(write),
      );
      if (gone.length === 0) return this.writes;
      await this.storage.removeMany(
        gone.flatMap(write => [write.id, ...attachmentKeys(write)]),
      );
      this.stored.emit();
      return difference(this.writes, gone);
    });
  }

  /** Tries every waiting write, and schedules another try if any is left. */
  readonly flush = oneAtATime(async () => {
    await this.pass(write => !isUpload(write));
    if (this.writes.filter(isWaiting).some(isUpload)) void this.flushUploads();
  });

  private readonly flushUploads = oneAtATime(() => this.pass(isUpload));

  stop(): void {
    this.backoff.reset();
  }

  private async pass(isInLine: (write: QueuedWrite) => boolean): Promise<void> {
    // If storage fails, the write is still waiting, and is sent again harmlessly.
    await this.sendWaiting(isInLine).catch(() => undefined);
    if (this.writes.some(isWaiting))
      this.backoff.schedule(() => void this.flush());
    else this.backoff.reset();
  }

  private async sendWaiting(
    isInLine: (write: QueuedWrite) => boolean,
  ): Promise<void> {
    const heldUp = new Set<string>();
    const signedOut = new Set<string>();
    for (const write of this.writes.filter(isWaiting).filter(isInLine)) {
      const lane = `${write.topic} ${write.subject}`;
      if (this.blocked.has(write.id)) heldUp.add(lane);
      if (heldUp.has(lane) || signedOut.has(write.author.id)) continue;
      // Since this pass began, another tab may have sent it or a nurse discarded it.
      if (!this.waitsFor(write.id) || this.isAheadOfItsTurn(write)) continue;
      const outcome = await this.send(write);
      const { failure } = outcome;
      if (!failure || isRefusal(failure)) {
        await this.change(() => this.store(outcome));
        this.outcomes.emit(outcome);
      } else if (failure.status === 401) signedOut.add(write.author.id);
      else if (failure.status !== 0 || (await this.blocked.noteLoss(write.id)))
        heldUp.add(lane);
      else return;
    }
    for (const write of this.writes.filter(isWaiting)) {
      if (signedOut.has(write.author.id) && !write.needs_sign_in)
        await this.change(() => this.store({ ...write, needs_sign_in: true }));
    }
    const cutoff = addHours(this.clock.now(), -SENT_KEPT_HOURS);
    await this.remove(
      ({ sent_at }) => sent_at !== undefined && sent_at < cutoff,
    );
  }

  private waitsFor(id: string | undefined): boolean {
    return this.writes.some(write => write.id === id && isWaiting(write));
  }

  private isAheadOfItsTurn({
    after,
    body,
  }: QueuedWrite<{ previous_id?: string }>): boolean {
    return this.waitsFor(after) || this.waitsFor(body.previous_id);
  }

  private async send(write: QueuedWrite): Promise<QueuedWrite> {
    const tried = { ...write, needs_sign_in: undefined };
    try {
      const reply = await deliver(
        this.client,
        write,
        isUpload(write) ? await this.attachmentOf(write) : undefined,
      );
      return { ...tried, state: 'sent', sent_at: this.clock.now(), reply };
    } catch (error) {
      return { ...tried, state: 'rejected', failure: failureOf(error) };
    }
  }

  private async store(
    write: QueuedWrite,
    attachment?: string,
  ): Promise<QueuedWrite[]> {
    const json = JSON.stringify(write);
    if (attachment)
      await this.storage.setMany({
        ...partsOf(write.id, attachment),
        [write.id]: json,
      });
    else await this.storage.setItem(write.id, json);
    if (isUpload(write) && write.state === 'sent')
      await this.storage.removeMany(attachmentKeys(write));
    this.stored.emit();
    return [...this.writes.filter(({ id }) => id !== write.id), write];
  }

  /** Changes take turns, and show only once storage has them. */
  private change(work: () => Promise<QueuedWrite[]>): Promise<void> {
    const done = this.storing.then(async () => {
      const writes = await work();
      if (writes === this.writes) return;
      this.writes = sortBy(writes, ['sequence', 'acted_at']);
      this.changes.emit(this.writes);
    });
    this.storing = done.catch(() => undefined);
    return done;
  }
}
