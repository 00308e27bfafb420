import { performance } from 'node:perf_hooks';
import type { Change } from '@santun/domain/core';

const TICK_MS = 20;
/** How many listeners can be told at once after a quiet spell. */
const BURST = 100;
/** How many more each tick allows: 100 a second, or 5 while this process is busy. */
const TURNS_A_TICK = { idle: 2, busy: 0.1 };
const BUSY_SHARE = 0.5;

/** Whether this process has been busy since the last time of asking. */
function watchEventLoop(): () => boolean {
  let before = performance.eventLoopUtilization();
  return () => {
    const { utilization } = performance.eventLoopUtilization(before);
    before = performance.eventLoopUtilization();
    return utilization > BUSY_SHARE;
  };
}

/**
 * Every phone that hears of a change reads again, so a busy round could bring more
 * reads than the server can answer. Past a burst, listeners wait their turn, and
 * what each has to hear is merged meanwhile. No change is dropped.
 */
export class ChangeLine<Listener> {
  private readonly waiting = new Map<Listener, Map<string, Change>>();
  private turns = BURST;
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly tell: (listener: Listener, change: Change) => void,
    private readonly wasBusy: () => boolean = watchEventLoop(),
  ) {}

  add(listeners: Listener[], change: Change): void {
    const { centre_id, topic, id } = change;
    const key = `${centre_id} ${topic}`;
    const wholeTopic: Change = { centre_id, topic };
    for (const listener of listeners) {
      const changes = this.waiting.get(listener) ?? new Map<string, Change>();
      const earlier = changes.get(key) ?? change;
      changes.set(key, earlier.id === id ? change : wholeTopic);
      this.waiting.set(listener, changes);
    }
    this.serve();
  }

  remove(listener: Listener): void {
    this.waiting.delete(listener);
  }

  private serve(): void {
    for (const [listener, changes] of this.waiting) {
      if (this.turns < 1) break;
      this.turns--;
      this.remove(listener);
      for (const change of changes.values()) this.tell(listener, change);
    }
    if (this.turns < BURST)
      this.timer ??= setTimeout(() => this.tick(), TICK_MS).unref();
  }

  private tick(): void {
    this.timer = undefined;
    this.turns += TURNS_A_TICK[this.wasBusy() ? 'busy' : 'idle'];
    this.serve();
  }
}
