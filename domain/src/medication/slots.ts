import { difference, minBy, range, sortBy, sumBy } from 'es-toolkit';
import type { TimeOfDay } from '../time/index.ts';
import { MOST_TIMES } from './order-schemas.ts';
import type { OrderVersion } from './order.ts';

/** Two times this close on either side of midnight are the same night's dose. */
export const SAME_NIGHT_MINUTES = 6 * 60;
export const DAY_MINUTES = 24 * 60;

interface Move {
  from: TimeOfDay;
  to: TimeOfDay;
}

export const minuteOfDay = (time: TimeOfDay): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

const shiftOf = ({ from, to }: Move): number =>
  minuteOfDay(to) - minuteOfDay(from);

const crossesMidnight = (shift: number): boolean =>
  DAY_MINUTES - shift < SAME_NIGHT_MINUTES;

/** True for a move such as 00:00 to 22:00, which brings a dose forward into the evening before. */
export const movesToEve = (move: Move): boolean =>
  crossesMidnight(shiftOf(move));

function distanceOf(move: Move): number {
  const shift = Math.abs(shiftOf(move));
  return crossesMidnight(shift) ? DAY_MINUTES - shift : shift;
}

/** Which dropped time became which added one, the likeliest first. */
function movesBetween(dropped: TimeOfDay[], added: TimeOfDay[]): Move[] {
  const turns = range(added.length).map(turn =>
    dropped.map((from, index) => ({
      from,
      to: added[(index + turn) % added.length] as TimeOfDay,
    })),
  );
  // Times that move together keep their order: 08:00 and 14:00 become 12:00 and 18:00.
  return dropped.length === added.length
    ? (minBy(turns, moves => sumBy(moves, distanceOf)) ?? [])
    : sortBy(turns.flat(), [distanceOf]);
}

/** A time that is kept or moved keeps its slot, so that it is still the same dose. */
export function slotsFor(
  times: TimeOfDay[],
  previous: Pick<OrderVersion, 'times' | 'slots'> = { times: [], slots: [] },
): number[] {
  const moves = [
    ...times.map(time => ({ from: time, to: time })),
    ...movesBetween(
      difference(previous.times, times),
      difference(times, previous.times),
    ),
  ];
  const free = new Set(range(MOST_TIMES * 2));
  const kept = new Map<TimeOfDay, number | undefined>();
  for (const move of moves) {
    const slot = previous.slots[previous.times.indexOf(move.from)];
    if (slot === undefined || kept.has(move.to) || !free.delete(slot)) continue;
    // From 00:00 back to 22:00, tonight's dose joins a day whose slot is already used.
    kept.set(move.to, movesToEve(move) ? undefined : slot);
  }
  const spare = [...free];
  return times.map(time => kept.get(time) ?? (spare.shift() as number));
}
