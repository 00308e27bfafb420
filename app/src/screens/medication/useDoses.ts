import {
  entriesOf,
  isActive,
  ON_TIME_MINUTES,
  pressingRounds,
  roundsPeriod,
  sourcesOf,
  summariseRounds,
  type Chart,
  type ChartedOrder,
  type DoseSource,
  type MarEntry,
  type Moment,
  type Period,
  type RoundSummary,
} from '@santun/domain/medication';
import { addMinutes, type Instant } from '@santun/domain/time';
import { groupBy, isEqual } from 'es-toolkit';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useHeldChartQuery } from '../../api/medication.ts';
import { quietly, type Reading } from '../../api/reading.ts';
import { useResidentsQuery } from '../../api/residents.ts';
import { useNow, useToday } from '../../offline/useNow.ts';
import { useTimezone } from '../../redux/hooks.ts';
import {
  useDoseWrites,
  withWrites,
  type DoseWrite,
} from './doses/doseWrites.ts';

export interface OrderDoses extends DoseSource {
  entries: MarEntry[];
}

interface Derived {
  period: Period;
  writes: DoseWrite[] | undefined;
  validFrom: Instant;
  /** The time of the dose that will next become missed. */
  nextToMiss: Instant | undefined;
  doses: OrderDoses;
}

// One dose changes one order, so the centre's other thousands are not derived again.
const derived = new WeakMap<ChartedOrder, Derived>();

function deriverFor(
  period: Period,
  moment: Moment,
): (source: DoseSource, writes: DoseWrite[] | undefined) => OrderDoses {
  const { now } = moment;
  const missedUpTo = addMinutes(now, -ON_TIME_MINUTES);
  return ({ order, absences }, writes) => {
    const known = derived.get(order);
    if (
      known?.period.from === period.from &&
      known.period.until === period.until &&
      shallowEqual(known.writes, writes) &&
      (known.doses.absences === absences ||
        isEqual(known.doses.absences, absences)) &&
      known.validFrom <= now &&
      (!known.nextToMiss || known.nextToMiss > missedUpTo)
    )
      return known.doses;

    const source = {
      order: writes ? withWrites(order, writes) : order,
      absences,
    };
    const entries = entriesOf(source, period, moment);
    const [nextToMiss] = entries
      .filter(
        entry => entry.status === 'due' && entry.scheduled_at > missedUpTo,
      )
      .map(({ scheduled_at }) => scheduled_at)
      .sort();
    const doses = { ...source, entries };
    derived.set(order, { period, writes, validFrom: now, nextToMiss, doses });
    return doses;
  };
}

/** A chart's orders and entries as of now, with whatever anyone has queued on this phone. */
export function useDoses(
  chart: Chart | undefined,
  period: Period,
  residentId?: string,
): OrderDoses[] {
  const writes = useDoseWrites();
  const now = useNow();
  const timezone = useTimezone();
  const sources = useMemo(
    () =>
      (chart ? sourcesOf(chart) : []).filter(
        ({ order }) => !residentId || order.resident_id === residentId,
      ),
    [chart, residentId],
  );
  return useMemo(() => {
    if (!chart) return [];
    // The chart knows nothing of earlier doses, which would wrongly read as missed.
    const known = {
      ...period,
      from: period.from < chart.from ? chart.from : period.from,
    };
    const recent = writes.filter(
      ({ state, body }) => state !== 'sent' || body.scheduled_at >= chart.from,
    );
    const writesTo = groupBy(recent, ({ body }) => body.medication_id);
    const derive = deriverFor(known, { now, timezone });
    return sources.map(source => derive(source, writesTo[source.order.id]));
  }, [chart, sources, period, writes, now, timezone]);
}

/** From what the phone holds: one resident's doses, or everyone's. */
export function useHeldDoses(residentId?: string): {
  reading: Reading<Chart>;
  orders: OrderDoses[];
} {
  const reading = useHeldChartQuery(undefined, { selectFromResult: quietly });
  const now = useNow();
  const timezone = useTimezone();
  const period = useMemo(
    () => roundsPeriod({ now, timezone }),
    [now, timezone],
  );
  return { reading, orders: useDoses(reading.currentData, period, residentId) };
}

/** A resident's orders, stopped ones too, with the doses queued on this phone. */
export function useResidentOrders(residentId: string): ChartedOrder[] {
  return useHeldDoses(residentId).orders.map(({ order }) => order);
}

/** The centre's overdue, due and next rounds. Undefined until the phone holds a chart. */
export function usePressingRounds(): RoundSummary[] | undefined {
  const { reading, orders } = useHeldDoses();
  const residents = useResidentsQuery().currentData;
  const now = useNow();
  const timezone = useTimezone();
  const rounds = useMemo(() => {
    // The chart keeps the orders of someone who has left until it is next fetched whole.
    const gone = new Set(
      residents
        ?.filter(({ status }) => status === 'inactive')
        .map(({ id }) => id),
    );
    const doses = orders.filter(({ order }) => !gone.has(order.resident_id));
    return pressingRounds(summariseRounds(doses, { now, timezone }));
  }, [orders, residents, now, timezone]);
  return reading.currentData && rounds;
}

/** A resident's active orders, from what the phone holds. */
export function useActiveOrders(residentId: string): ChartedOrder[] {
  const chart = useHeldChartQuery(undefined, {
    selectFromResult: quietly,
  }).currentData;
  const today = useToday();
  return useMemo(
    () =>
      chart?.orders.filter(
        order => order.resident_id === residentId && isActive(order, today),
      ) ?? [],
    [chart, residentId, today],
  );
}
