import { useFocusEffect } from '@react-navigation/native';
import {
  awaitsFollowUp,
  currentRound,
  isRoundWork,
  roundOf,
  summariseRounds,
  type Chart,
  type MarEntry,
  type RoundSummary,
} from '@santun/domain/medication';
import { inWalkingOrder, type Resident } from '@santun/domain/residents';
import { addMinutes, type Instant } from '@santun/domain/time';
import { groupBy, partition, sumBy } from 'es-toolkit';
import { createContext, use, useCallback, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { clock } from '../../../api/client.ts';
import type { Reading } from '../../../api/reading.ts';
import { useResidentsQuery } from '../../../api/residents.ts';
import { useNow } from '../../../offline/useNow.ts';
import { useTimezone } from '../../../redux/hooks.ts';
import { useHeldDoses, type OrderDoses } from '../useDoses.ts';

/** Chosen in place of a ward. No ward has this name, since names are trimmed. */
export const HOMECARE = ' homecare';
/** Chosen in place of a round: the as-needed doses whose effect is not yet recorded. */
export const FOLLOW_UPS = 'follow-ups';

/** One resident's part in a round. */
export interface Stop {
  id: string;
  resident: Resident;
  sources: OrderDoses[];
  entries: MarEntry[];
}

interface WardRound {
  reading: Reading<Chart | Resident[]>;
  residents: Resident[];
  orders: OrderDoses[];
  rounds: RoundSummary[];
  /** The id of a round, or `FOLLOW_UPS`. */
  shownId: string | undefined;
  followUps: number;
  /** In walking order, with those already finished last. */
  stops: Stop[];
}

export const RoundContext = createContext<WardRound | undefined>(undefined);

export const useShownRound = (): WardRound => use(RoundContext) as WardRound;

const placeOf = ({ status, ward }: Resident): string =>
  status === 'homecare' ? HOMECARE : ward;

// A resident whose doses are unchanged keeps one stop, so their card is not drawn again.
const known = new WeakMap<Resident, { from: unknown[]; stop: Stop }>();

function stopFor(
  resident: Resident,
  sources: OrderDoses[],
  shownId: string | undefined,
  timezone: string,
): Stop {
  const from = [shownId, timezone, ...sources];
  const last = known.get(resident);
  if (last && shallowEqual(last.from, from)) return last.stop;
  const isShown = (entry: MarEntry): boolean =>
    entry.as_needed
      ? shownId === FOLLOW_UPS && awaitsFollowUp(entry)
      : roundOf(entry.scheduled_at, timezone).id === shownId &&
        (entry.status !== 'cancelled' || entry.records.length > 0);
  const entries = sources.flatMap(source => source.entries.filter(isShown));
  const stop = { id: resident.id, resident, sources, entries };
  known.set(resident, { from, stop });
  return stop;
}

/** One that is finished while the screen is open stays put, or the next would slide under the thumb. */
function wasUnfinished({ entries }: Stop, since: Instant): boolean {
  return entries
    .filter(isRoundWork)
    .some(
      ({ by, records }) =>
        !by || records.some(({ acted_at }) => acted_at >= since),
    );
}

/** A ward's rounds, or with `''` the whole centre's, from what the phone holds. */
export function useRound(
  ward: string,
  chosenId: string | undefined,
): WardRound {
  const now = useNow();
  const timezone = useTimezone();
  const [openedAt, setOpenedAt] = useState(now);
  useFocusEffect(
    useCallback(() => setOpenedAt(addMinutes(clock.now(), -1)), []),
  );
  const people = useResidentsQuery();
  const { reading, orders } = useHeldDoses();
  const residents = useMemo(
    () => inWalkingOrder(people.currentData ?? []),
    [people.currentData],
  );

  const { stops, ...round } = useMemo(() => {
    const ordersOf = groupBy(orders, ({ order }) => order.resident_id);
    const here = residents.filter(
      resident => !ward || placeOf(resident) === ward,
    );
    const sources = here.flatMap(({ id }) => ordersOf[id] ?? []);
    const rounds = summariseRounds(sources, { now, timezone });
    const followUps = sumBy(
      sources,
      ({ entries }) => entries.filter(awaitsFollowUp).length,
    );
    const isChoiceOffered =
      chosenId === FOLLOW_UPS
        ? followUps > 0
        : rounds.some(({ id }) => id === chosenId);
    const shownId = isChoiceOffered ? chosenId : currentRound(rounds, now)?.id;
    return {
      rounds,
      shownId,
      followUps,
      stops: here
        .map(resident =>
          stopFor(resident, ordersOf[resident.id] ?? [], shownId, timezone),
        )
        .filter(({ entries }) => entries.length > 0),
    };
  }, [orders, residents, ward, chosenId, now, timezone]);
  const unfinishedFirst = useMemo(
    () => partition(stops, stop => wasUnfinished(stop, openedAt)).flat(),
    [stops, openedAt],
  );

  return {
    ...round,
    stops: unfinishedFirst,
    residents,
    orders,
    reading: people.currentData ? reading : people,
  };
}
