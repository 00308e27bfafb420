import {
  dailyStatus,
  NO_TARGETS,
  unpackChart,
  type CareChart,
  type DailyStatus,
  type HeldCare,
  type PackedChart,
} from '@santun/domain/daily-care';
import type { Moment } from '@santun/domain/medication';
import type { Resident } from '@santun/domain/residents';
import { dayOf, type Day } from '@santun/domain/time';
import { groupBy, keyBy, orderBy, uniqBy } from 'es-toolkit';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useCareEntriesQuery, useHeldCareQuery } from '../../api/daily-care.ts';
import type { Reading } from '../../api/reading.ts';
import { useQueuedWrites } from '../../offline/queue.ts';
import { useNow, useToday } from '../../offline/useNow.ts';
import type { QueuedWrite } from '../../offline/WriteQueue.ts';
import { useStoreValue, useTimezone } from '../../redux/hooks.ts';
import { readKey } from '../../redux/status.ts';
import type { Listing } from '../amendments/recordIn.ts';
import {
  chartWith,
  withWrites,
  writesSince,
  type LocalEntry,
} from './localCare.ts';

/** One resident's daily care, as this phone knows it. */
export interface Care extends CareChart, DailyStatus {
  id: string;
  resident: Resident;
  counted: LocalEntry[];
}

const unpacked = new WeakMap<PackedChart, CareChart>();

function chartOf(packed: PackedChart | undefined): CareChart | undefined {
  if (packed && !unpacked.has(packed))
    unpacked.set(packed, unpackChart(packed));
  return packed && unpacked.get(packed);
}

// A resident whose care is unchanged keeps one object, so their card is not drawn again.
const worked = new WeakMap<Resident, { from: unknown[]; care: Care }>();

function workOut(
  resident: Resident,
  held: CareChart | undefined,
  writes: QueuedWrite[],
  moment: Moment,
): Care {
  const from = [held, moment.now, ...writes];
  const known = worked.get(resident);
  if (known && shallowEqual(known.from, from)) return known.care;
  const { id } = resident;
  const chart = chartWith(
    held ?? {
      resident_id: id,
      targets: NO_TARGETS,
      entries: [],
      weighings: [],
    },
    withWrites(held?.entries ?? [], writes),
  );
  const care = {
    ...chart,
    ...dailyStatus(resident, chart, moment),
    id,
    resident,
  };
  worked.set(resident, { from, care });
  return care;
}

interface DailyCare {
  reading: Reading<HeldCare>;
  /** As the server last sent them, by resident. */
  charts: Partial<Record<string, PackedChart>>;
  careOf: (resident: Resident) => Care;
}

/** How any resident stands now, from what the phone holds and has not yet sent. */
export function useDailyCare(): DailyCare {
  const reading = useHeldCareQuery();
  const held = reading.currentData;
  const moment = { now: useNow(), timezone: useTimezone() };
  const charts = useMemo(
    () => keyBy(held?.charts ?? [], ({ resident_id }) => resident_id),
    [held],
  );
  const writesOf = groupBy(
    writesSince(useQueuedWrites(), held?.as_of),
    ({ subject }) => subject,
  );
  return {
    reading,
    charts,
    careOf: resident =>
      workOut(
        resident,
        chartOf(charts[resident.id]),
        writesOf[resident.id] ?? [],
        moment,
      ),
  };
}

/** A resident's entries on some days, newest first. Today's need no read of their own. */
export function useCareDays(
  { id, status }: Resident,
  from: Day,
  to: Day,
): Listing<LocalEntry> {
  const timezone = useTimezone();
  const isHeld = from === useToday() && status !== 'inactive';
  const held = useDailyCare();
  const asked = useCareEntriesQuery(
    { residentId: id, from, to },
    { skip: isHeld },
  );
  const reading = isHeld ? held.reading : asked;
  const fetchedAt = useStoreValue(
    state => state.status.fetchedAt[readKey(reading)],
  );
  const known = [
    ...(chartOf(held.charts[id])?.entries ?? []),
    ...(asked.currentData ?? []),
  ];
  const records = withWrites(
    uniqBy(orderBy(known, ['version'], ['desc']), entry => entry.id),
    writesSince(useQueuedWrites(), fetchedAt).filter(
      ({ subject }) => subject === id,
    ),
  ).filter(({ occurred_at }) => {
    const day = dayOf(occurred_at, timezone);
    return from <= day && day <= to;
  });
  return { reading, records };
}
