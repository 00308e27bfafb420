import type { Instant } from '@santun/domain/time';

/** The server's only source of the time. */
export class Clock {
  now(): Instant {
    return new Date().toISOString();
  }
}
