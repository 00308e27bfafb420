import { toInstant, type Instant } from '@santun/domain/time';
import { Emitter } from '../api/Emitter.ts';

const TOLERANCE_MS = 2000;

/** The phone's clock, corrected by its last known offset from the server's. */
export class CorrectedClock {
  readonly corrections = new Emitter<number>();
  offsetMs = 0;

  now(): Instant {
    return toInstant(Date.now() + this.offsetMs);
  }

  /** The server stamped its reply at some moment in the round trip, so a slow one proves little. */
  learn(serverTime: Instant, sentAt: number): void {
    const halfTrip = Math.round((Date.now() - sentAt) / 2);
    const measured = Date.parse(serverTime) - (sentAt + halfTrip);
    if (Math.abs(measured - this.offsetMs) > halfTrip + TOLERANCE_MS) {
      this.offsetMs = measured;
      this.corrections.emit(measured);
    }
  }
}
