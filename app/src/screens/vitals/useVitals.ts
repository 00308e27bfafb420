import type { Resident } from '@santun/domain/residents';
import {
  assess,
  VITALS,
  type ReadingFields,
  type VitalReading,
} from '@santun/domain/vitals';
import {
  useLatestVitalsQuery,
  useVitalsInfiniteQuery,
} from '../../api/vitals.ts';
import { useQueuedWrites } from '../../offline/queue.ts';
import type { QueuedWrite } from '../../offline/WriteQueue.ts';
import type { Listing } from '../amendments/recordIn.ts';
import { newRecord, withQueued, type Local } from '../amendments/withQueued.ts';

export type LocalReading = Local<VitalReading>;

interface Vitals extends Listing<LocalReading> {
  /** The history so far, and any older reading that holds a sign's last value. */
  known: LocalReading[];
}

/** False for a reading that charts and latest values leave out. */
export function counts({ struck, write }: LocalReading): boolean {
  return !struck && write?.state !== 'rejected';
}

export function isUnsent({ write }: Partial<LocalReading> = {}): boolean {
  return write !== undefined && write.state !== 'sent';
}

/** A resident's readings, newest first, with this phone's unsent ones. */
export function useVitals({ id, spo2_scale }: Resident): Vitals {
  const reading = useVitalsInfiniteQuery(id);
  const older = useLatestVitalsQuery(id).currentData;
  const writes = useQueuedWrites().filter(({ subject }) => subject === id);

  function recordOf(write: QueuedWrite): VitalReading {
    const fields = { ...(write.body as ReadingFields), spo2_scale };
    return {
      ...newRecord(write),
      ...fields,
      ...assess(fields),
      taken_at: fields.taken_at ?? write.acted_at,
      recorded_by: write.author.id,
      recorded_by_name: write.author.full_name,
    };
  }

  const sources = { pages: reading.currentData?.pages ?? [], writes, recordOf };
  return {
    reading,
    records: withQueued(VITALS, sources),
    known: withQueued(VITALS, { ...sources, older }),
  };
}
