import {
  dosePostings,
  RECENT_LINES,
  withPostings,
  type DrugLine,
  type LinedRegister,
  type Postings,
} from '@santun/domain/controlled-drugs';
import type { Chart } from '@santun/domain/medication';
import { differenceBy, sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useOpenRegistersQuery } from '../../api/controlled-drugs.ts';
import { useHeldChartQuery } from '../../api/medication.ts';
import type { Reading } from '../../api/reading.ts';
import { useQueuedWrites } from '../../offline/queue.ts';
import type { QueuedWrite } from '../../offline/WriteQueue.ts';
import { withWrites, type DoseWrite } from '../medication/doses/doseWrites.ts';
import { postingsOf, type DrugWrite } from './drugWrites.ts';

export interface PlacedLine {
  register: LinedRegister;
  line: DrugLine;
}

function postingsOfDose(
  register: LinedRegister,
  write: DoseWrite,
  doses: DoseWrite[],
  chart: Chart | undefined,
): Postings | undefined {
  const order = chart?.orders.find(({ id }) => id === register.id);
  if (!chart || !order) return undefined;
  // The chart no longer holds the records that an old write may have amended.
  if (write.state === 'sent' && write.body.scheduled_at < chart.from)
    return undefined;
  const { entries, marks } = dosePostings(
    register,
    withWrites(order, doses),
    write.body.dose_id,
  );
  const isOwn = ({ id }: { id: string }): boolean => id === write.id;
  return { entries: entries.filter(isOwn), marks: marks.filter(isOwn) };
}

function withQueued(
  held: LinedRegister,
  writes: QueuedWrite[],
  chart: Chart | undefined,
  older: DrugLine[] = [],
): LinedRegister {
  const isDose = (write: QueuedWrite): write is DoseWrite =>
    write.topic === 'mar' &&
    (write as DoseWrite).body.medication_id === held.id;
  const doses = writes.filter(isDose);
  const heldSince = held.lines.at(-RECENT_LINES)?.at ?? '';
  const unheld = differenceBy(older, held.lines, ({ id }) => id);
  let lines = sortBy([...unheld, ...held.lines], ['at']);
  for (const write of writes) {
    const register = { ...held, lines };
    const postings =
      write.subject === held.id
        ? write.state !== 'rejected' && postingsOf(register, write as DrugWrite)
        : isDose(write) && postingsOfDose(register, write, doses, chart);
    if (!postings) continue;
    // A sent entry that is older than the held lines is already in their balance.
    const entries = postings.entries.filter(
      ({ at }) => write.state === 'waiting' || at > heldSince,
    );
    lines = withPostings(lines, { ...postings, entries });
  }
  return { ...held, lines };
}

/** A register with whatever anyone has queued on this phone. `older` is oldest first. */
export function useWithQueued(
  held: LinedRegister | undefined,
  older?: DrugLine[],
): LinedRegister | undefined {
  const writes = useQueuedWrites();
  const chart = useHeldChartQuery().currentData;
  return useMemo(
    () => held && withQueued(held, writes, chart, older),
    [held, writes, chart, older],
  );
}

/** The open registers by resident, with whatever anyone has queued on this phone. */
export function useCupboard(): {
  reading: Reading<LinedRegister[]>;
  registers: LinedRegister[];
} {
  const reading = useOpenRegistersQuery();
  const held = reading.currentData;
  const writes = useQueuedWrites();
  const chart = useHeldChartQuery().currentData;
  const registers = useMemo(
    () =>
      sortBy(held ?? [], ['resident_name', 'drug']).map(register =>
        withQueued(register, writes, chart),
      ),
    [held, writes, chart],
  );
  return { reading, registers };
}

export function linesWhere(
  registers: LinedRegister[],
  matches: (line: DrugLine) => boolean,
): (PlacedLine & { id: string })[] {
  return registers.flatMap(register =>
    register.lines
      .filter(matches)
      .map(line => ({ id: line.id, register, line })),
  );
}
