import { dayOf, type Day, type Instant } from '@santun/domain/time';
import { useSyncExternalStore } from 'react';
import { clock } from '../api/client.ts';
import { useTimezone } from '../redux/hooks.ts';

const TICK_MS = 5000;

function subscribe(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_MS);
  const stopListening = clock.corrections.listen(onTick);
  return () => {
    clearInterval(timer);
    stopListening();
  };
}

/** The corrected time, to the minute, for drawing. To stamp an action, use `clock.now()`. */
export function useNow(): Instant {
  return useSyncExternalStore(
    subscribe,
    () => `${clock.now().slice(0, 16)}:00.000Z`,
  );
}

export function useToday(): Day {
  const timezone = useTimezone();
  return useSyncExternalStore(subscribe, () => dayOf(clock.now(), timezone));
}
