import { sortBy, uniqBy, windowed } from 'es-toolkit';
import {
  CARE_SHIFT_KINDS,
  type ShiftPresets,
  type Span,
} from '../roster/index.ts';
import {
  addDays,
  addMinutes,
  dayOf,
  eachDay,
  instantAt,
  minutesBetween,
  type Day,
  type Instant,
} from '../time/index.ts';

export interface ShiftKey {
  /** The day on which it starts. */
  day: Day;
  shift: (typeof CARE_SHIFT_KINDS)[number];
}

export type CareShift = ShiftKey & Span;

export function isSameShift(one: ShiftKey, other: ShiftKey): boolean {
  return one.day === other.day && one.shift === other.shift;
}

export function isDuring({ start, end }: Span, at: Instant): boolean {
  return start <= at && at < end;
}

/**
 * A centre's care shifts, end to end. Each lasts until the next one starts, so
 * every moment is in exactly one, even where the presets overlap or leave a gap.
 */
export class ShiftClock {
  constructor(
    readonly presets: ShiftPresets,
    private readonly timezone: string,
  ) {}

  at(moment: Instant): CareShift {
    const today = dayOf(moment, this.timezone);
    const starts = eachDay(addDays(today, -1), addDays(today, 1)).flatMap(day =>
      CARE_SHIFT_KINDS.map(shift => ({
        day,
        shift,
        start: this.startOf({ day, shift }),
      })),
    );
    const inTurn = sortBy(
      uniqBy(starts, ({ start }) => start),
      ['start'],
    );
    return windowed(inTurn, 2)
      .map(([shift, next]) => ({ ...shift, end: next?.start }) as CareShift)
      .find(shift => isDuring(shift, moment)) as CareShift;
  }

  /** Of two presets with one start, as in a home with two long shifts, the first stands for both. */
  named(key: ShiftKey): CareShift {
    return this.at(this.startOf(key));
  }

  before({ start }: Span): CareShift {
    return this.at(addMinutes(start, -1));
  }

  after({ end }: Span): CareShift {
    return this.at(end);
  }

  /** The shift whose end is closest, and so the one being handed over. */
  endingNear(now: Instant): CareShift {
    const shift = this.at(now);
    return minutesBetween(shift.start, now) < minutesBetween(now, shift.end)
      ? this.before(shift)
      : shift;
  }

  private startOf({ day, shift }: ShiftKey): Instant {
    return instantAt(day, this.presets[shift].start_time, this.timezone);
  }
}
