import {
  BACKGROUND_MINUTES,
  mayHavePassed,
  type ClockReadings,
} from '@santun/domain/ward-phone';
import { AppState } from 'react-native';
import { isLocked, locked } from './lock.ts';
import { store, watch } from './store.ts';

const CHECK_MS = 5000;

const readClocks = (): ClockReadings => ({
  wallMs: Date.now(),
  steadyMs: performance.now(),
});

let lastUse = readClocks();
let leftAt: ClockReadings | undefined;

function lockIfIdle(): void {
  const { device, lock, session } = store.getState();
  if (!session.me || lock.isClosed || lock.holders.length === 0) return;
  const now = readClocks();
  if (
    mayHavePassed(device.idleMinutes, lastUse, now) ||
    (leftAt && mayHavePassed(BACKGROUND_MINUTES, leftAt, now))
  )
    store.dispatch(locked());
}

/** A touch or a keystroke. One that comes too late, before the timer has woken, saves nothing. */
export function noteUse(): void {
  lockIfIdle();
  lastUse = readClocks();
}

export function lockWhenIdle(): (() => void)[] {
  const timer = setInterval(lockIfIdle, CHECK_MS);
  const foreground = AppState.addEventListener('change', state => {
    lockIfIdle();
    leftAt = state === 'active' ? undefined : (leftAt ?? readClocks());
  });
  return [
    () => clearInterval(timer),
    () => foreground.remove(),
    watch(
      state => [isLocked(state), state.session.me?.id],
      () => (lastUse = readClocks()),
    ),
  ];
}
