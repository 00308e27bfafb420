import {
  dayOf,
  startOfMinute,
  type Day,
  type Instant,
} from '@santun/domain/time';
import { useSyncExternalStore } from 'react';
import { clock } from '../api/client.ts';
import { Emitter } from '../api/Emitter.ts';
import { useTimezone } from '../redux/hooks.ts';

const TICK_MS = 5000;

// One timer for every row, so that a new minute is drawn once.
const ticks = new Emitter<void>();

export function keepTicking(): (() => void)[] {
  const tick = (): void => ticks.emit();
  const timer = setInterval(tick, TICK_MS);
  return [() => clearInterval(timer), clock.corrections.listen(tick)];
}

/** The corrected time, to the minute, for drawing. To stamp an action, use `clock.now()`. */
export function useNow(): Instant {
  return useSyncExternalStore(ticks.listen, () => startOfMinute(clock.now()));
}

export function useToday(): Day {
  const timezone = useTimezone();
  return useSyncExternalStore(ticks.listen, () => dayOf(clock.now(), timezone));
}
