import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { DEFAULT_PRESETS } from '../roster/index.ts';
import { addMinutes, DEFAULT_TIMEZONE, instantAt } from '../time/index.ts';
import { isDuring, ShiftClock } from './shifts.ts';

const at = time => instantAt('2027-03-02', time, DEFAULT_TIMEZONE);

function clockOf(morning, afternoon, night) {
  const from = start_time => ({ start_time, end_time: '12:00' });
  return new ShiftClock(
    {
      ...DEFAULT_PRESETS,
      morning: from(morning),
      afternoon: from(afternoon),
      night: from(night),
    },
    DEFAULT_TIMEZONE,
  );
}

test.each([
  ['the usual three', '07:00', '14:00', '21:00'],
  ['a night that starts at midnight', '08:00', '16:00', '00:00'],
  ['two long shifts', '07:00', '07:00', '19:00'],
  ['one shift', '09:00', '09:00', '09:00'],
])(
  'with %s, every moment is in one shift that its name finds again',
  (_name, ...starts) => {
    const clock = clockOf(...starts);
    for (const minute of range(0, 24 * 60, 30)) {
      const moment = addMinutes(at('00:00'), minute);
      const shift = clock.at(moment);
      expect(isDuring(shift, moment)).toBe(true);
      expect(clock.named(shift)).toEqual(shift);
      expect(clock.before(clock.after(shift))).toEqual(shift);
    }
  },
);

test.each([
  ['00:30', '2027-03-01', 'afternoon'],
  ['06:45', '2027-03-01', 'night'],
  ['07:15', '2027-03-01', 'night'],
  ['13:30', '2027-03-02', 'morning'],
])(
  'at %s the shift being handed over is that of %s, %s',
  (time, day, shift) => {
    const clock = new ShiftClock(DEFAULT_PRESETS, DEFAULT_TIMEZONE);
    expect(clock.endingNear(at(time))).toMatchObject({ day, shift });
  },
);
