import { sortBy, uniqBy } from 'es-toolkit';
import { minutesBetween, type Instant } from '../time/index.ts';

const RESEND_MINUTES = 30;

/**
 * Adds messages to an unbroken run of them. Any that would leave a hole are left
 * out, so that the last one held is always a safe place to catch up from.
 */
export function extendRun<Numbered extends { seq: number }>(
  run: Numbered[],
  arrived: Numbered[],
): Numbered[] {
  const all = sortBy(
    uniqBy([...run, ...arrived], ({ seq }) => seq),
    ['seq'],
  );
  const anchor = run[0]?.seq ?? 1;
  const offset = anchor - all.findIndex(({ seq }) => seq >= anchor);
  return all.filter(({ seq }, index) => seq - index === offset);
}

/** "Come to room 5" must not go out by itself hours later. */
export function resendsByItself(wantedAt: Instant, now: Instant): boolean {
  return minutesBetween(wantedAt, now) <= RESEND_MINUTES;
}
