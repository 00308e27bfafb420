import { groupBy, memoize, sortBy, sumBy } from 'es-toolkit';
import {
  addDays,
  addHours,
  addMinutes,
  dayOf,
  startOfDay,
  timeOf,
  type Day,
  type Instant,
} from '../time/index.ts';
import type { MarEntry } from './dose.ts';
import { ON_TIME_MINUTES, periodOf, type Period } from './entries.ts';
import type { Moment } from './schedule.ts';

/** Each round runs until the next begins, so that a dose is in exactly one. */
const ROUND_STARTS = [
  ['night', '20:00'],
  ['evening', '16:00'],
  ['midday', '11:00'],
  ['morning', '05:00'],
  ['overnight', '00:00'],
] as const;
type RoundName = (typeof ROUND_STARTS)[number][0];

const UNRESOLVED_KEPT_HOURS = 24;

export interface Round {
  /** Rounds sort by this. */
  id: string;
  day: Day;
  name: RoundName;
}

export interface RoundSummary extends Round {
  /** `due` has a dose to give now; `overdue` has none, but some were missed. */
  state: 'overdue' | 'due' | 'next' | 'later' | 'done';
  first_at: Instant;
  last_at: Instant;
  total: number;
  recorded: number;
  /** Missed by the clock, with nothing recorded yet. */
  missed: number;
}

// Zone arithmetic is slow on a phone, and a whole centre shares a few dose times.
const roundFinder = memoize((timezone: string) =>
  memoize((at: Instant): Round => {
    const [day, time] = [dayOf(at, timezone), timeOf(at, timezone)];
    const [name, start] =
      ROUND_STARTS.find(([, from]) => from <= time) ?? ROUND_STARTS[0];
    return { id: `${day}-${start.slice(0, 2)}`, day, name };
  }),
);

export function roundOf(scheduledAt: Instant, timezone: string): Round {
  return roundFinder(timezone)(scheduledAt);
}

export function byRound<Entry extends { scheduled_at: Instant }>(
  entries: readonly Entry[],
  timezone: string,
): { round: Round; entries: Entry[] }[] {
  const groups = Object.values(
    groupBy(entries, ({ scheduled_at }) => roundOf(scheduled_at, timezone).id),
  );
  return sortBy(
    groups.map(group => ({
      round: roundOf((group[0] as Entry).scheduled_at, timezone),
      entries: group,
    })),
    [({ round }) => round.id],
  );
}

/** What the rounds cover: from this hour yesterday to the end of tomorrow. */
export function roundsPeriod({ now, timezone }: Moment): Period {
  const thisHour = `${now.slice(0, 13)}:00:00.000Z`;
  const until = startOfDay(addDays(dayOf(now, timezone), 2), timezone);
  return periodOf(addHours(thisHour, -UNRESOLVED_KEPT_HOURS), until, timezone);
}

/** A scheduled dose that staff have to account for. */
export function isRoundWork({
  as_needed,
  administered_by,
  absence,
  by,
  status,
}: MarEntry): boolean {
  return (
    !as_needed &&
    administered_by === 'staff' &&
    status !== 'cancelled' &&
    (!absence || by !== null)
  );
}

export function isMissedByClock({ status, by }: MarEntry): boolean {
  return status === 'missed' && !by;
}

/** An order, or a resident, with its doses. */
type WithEntries = { entries: readonly MarEntry[] };

interface Tally {
  scheduled_at: Instant;
  total: number;
  waiting: number;
  missed: number;
}

/** One pass, since a large home has tens of thousands of doses and few dose times. */
function tallyByTime(holders: readonly WithEntries[]): Tally[] {
  const tallies = new Map<Instant, Tally>();
  for (const { entries } of holders)
    for (const entry of entries) {
      if (!isRoundWork(entry)) continue;
      const { scheduled_at, status } = entry;
      let tally = tallies.get(scheduled_at);
      if (!tally) {
        tally = { scheduled_at, total: 0, waiting: 0, missed: 0 };
        tallies.set(scheduled_at, tally);
      }
      tally.total++;
      if (status === 'due') tally.waiting++;
      if (isMissedByClock(entry)) tally.missed++;
    }
  return sortBy([...tallies.values()], ['scheduled_at']);
}

export function summariseRounds(
  holders: readonly WithEntries[],
  { now, timezone }: Moment,
): RoundSummary[] {
  const givableUntil = addMinutes(now, ON_TIME_MINUTES);
  let hasNext = false;
  return byRound(tallyByTime(holders), timezone).map(
    ({ round, entries: times }) => {
      const total = sumBy(times, time => time.total);
      const waiting = sumBy(times, time => time.waiting);
      const missed = sumBy(times, time => time.missed);
      let state: RoundSummary['state'] = missed > 0 ? 'overdue' : 'done';
      if (
        times.some(
          time => time.waiting > 0 && time.scheduled_at <= givableUntil,
        )
      )
        state = 'due';
      else if (waiting > 0 && missed === 0) {
        state = hasNext ? 'later' : 'next';
        hasNext = true;
      }
      return {
        ...round,
        state,
        first_at: (times[0] as Tally).scheduled_at,
        last_at: (times.at(-1) as Tally).scheduled_at,
        total,
        recorded: total - waiting - missed,
        missed,
      };
    },
  );
}

/** The rounds that are overdue, due or next. */
export function pressingRounds(
  rounds: readonly RoundSummary[],
): RoundSummary[] {
  return rounds.filter(({ state }) => state !== 'done' && state !== 'later');
}

/** The round that a carer most likely wants to see. */
export function currentRound(
  rounds: readonly RoundSummary[],
  now: Instant,
): RoundSummary | undefined {
  const inState = (wanted: RoundSummary['state']): RoundSummary[] =>
    rounds.filter(({ state }) => state === wanted);
  const underWay = rounds.find(
    ({ first_at, last_at }) =>
      addMinutes(first_at, -ON_TIME_MINUTES) <= now &&
      now < addMinutes(last_at, ON_TIME_MINUTES),
  );
  return (
    inState('due')[0] ??
    underWay ??
    inState('overdue').at(-1) ??
    inState('next')[0] ??
    rounds.at(-1)
  );
}
