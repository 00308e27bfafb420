import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { addMinutes, type Instant } from '@santun/domain/time';
import { Clock } from './clock.ts';
import { Database } from './database/database.ts';
import type { CentreScope } from './database/scope.ts';
import { Log } from './log.ts';

const TICK_MS = 15_000;

type CentreJob = (scope: CentreScope) => Promise<unknown>;

interface Job {
  name: string;
  minutes: number;
  work: () => Promise<unknown>;
  ranAt?: Instant;
  running?: Promise<unknown>;
}

/** Also once the clock has been put back, or alerts would wait until it had caught up. */
function isDue({ ranAt, minutes }: Job, now: Instant): boolean {
  return !ranAt || now < ranAt || now >= addMinutes(ranAt, minutes);
}

/**
 * Timed work. Every replica runs every job, so a job must take effect once
 * however often it runs, and catch up on whatever fell due before it.
 */
@Injectable()
export class Jobs implements OnModuleDestroy {
  readonly centreJobs = new Map<string, CentreJob>();
  readonly all: Job[] = [];
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly log: Log,
  ) {
    this.every('database upkeep', 6 * 60, async () =>
      database.driver.maintain?.(),
    );
  }

  every(name: string, minutes: number, work: () => Promise<unknown>): void {
    this.all.push({ name, minutes, work });
  }

  /** One transaction for each centre, so that one's fault spares the others. */
  inEachCentre(name: string, minutes: number, work: CentreJob): void {
    this.centreJobs.set(name, work);
    this.every(name, minutes, async () => {
      for (const centreId of await this.database.centreIds()) {
        await this.database
          .asSystem(centreId, work)
          .catch(this.noteFailure(name));
      }
    });
  }

  start(): void {
    this.timer = setInterval(() => void this.runDue(), TICK_MS);
    void this.runDue();
  }

  async runDue(): Promise<void> {
    const now = this.clock.now();
    for (const job of this.all) {
      if (job.running || !isDue(job, now)) continue;
      job.ranAt = now;
      job.running = job
        .work()
        .catch(this.noteFailure(job.name))
        .finally(() => (job.running = undefined));
    }
    await this.settled();
  }

  async onModuleDestroy(): Promise<void> {
    clearInterval(this.timer);
    await this.settled();
  }

  private async settled(): Promise<void> {
    for (const job of this.all) await job.running;
  }

  private noteFailure(job: string): (error: unknown) => void {
    return error => this.log.error('job failed', error, { job });
  }
}
