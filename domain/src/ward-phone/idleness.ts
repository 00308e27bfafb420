export const IDLE_MINUTES = [1, 3, 10] as const;
export const USUAL_IDLE_MINUTES = 3;
/** Long enough to take a photo, which a phone does in another app. */
export const BACKGROUND_MINUTES = 1;

const DRIFT_MS = 2000;

/** One moment by two clocks: the one that people can set, and one that only runs on. */
export interface ClockReadings {
  wallMs: number;
  steadyMs: number;
}

/**
 * The steady clock stops while a phone sleeps. So when the two disagree, the
 * phone has slept or its clock was set, and the time passed cannot be known.
 */
export function mayHavePassed(
  minutes: number,
  since: ClockReadings,
  now: ClockReadings,
): boolean {
  const steady = now.steadyMs - since.steadyMs;
  const wall = now.wallMs - since.wallMs;
  return steady >= minutes * 60_000 || Math.abs(wall - steady) > DRIFT_MS;
}
