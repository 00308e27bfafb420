import { describeAmount } from '@santun/domain/controlled-drugs';
import {
  isFollowUp,
  isOvertaken,
  recordStruck,
  recordTitle,
  type ChartedOrder,
  type DoseRecord,
  type MarEntry,
} from '@santun/domain/medication';
import type { Resident } from '@santun/domain/residents';
import { dotted } from '@santun/domain/text';
import { dayOf } from '@santun/domain/time';
import { say } from '../../../i18n/i18n.ts';
import { useFormat } from '../../../i18n/useFormat.ts';
import { useQueuedWrites, useQueueWrite } from '../../../offline/queue.ts';
import type { QueuedWrite } from '../../../offline/WriteQueue.ts';
import { useTimezone } from '../../../redux/hooks.ts';

const KIND = 'dose.record';

export type Said = Pick<
  DoseRecord,
  | 'status'
  | 'given_at'
  | 'reason'
  | 'override_reason'
  | 'units'
  | 'site'
  | 'quantity'
> & {
  amends?: string;
  allergies_seen?: string;
};

/** Besides what the server reads, the body says where the write belongs on the chart. */
export type DoseWrite = QueuedWrite<
  Said &
    Pick<DoseRecord, 'dose_id' | 'order_version' | 'scheduled_at'> & {
      medication_id: string;
    }
>;

export function useDoseWrites(
  only?: (write: DoseWrite) => boolean,
): DoseWrite[] {
  return useQueuedWrites(KIND, only);
}

function urlFor(id: string, entry: MarEntry, said: Said): string {
  if (entry.id === id) return `/medications/${entry.medication_id}/doses`;
  return `/mar/${entry.id}/${isFollowUp(said) ? 'effects' : 'records'}`;
}

export function useRecordDose(
  resident: Resident,
): (id: string, entry: MarEntry, said: Said) => Promise<void> {
  const queueWrite = useQueueWrite();
  const format = useFormat();
  const timezone = useTimezone();
  return (id, entry, said) => {
    const { medication_id, order_version, scheduled_at, drug, dose } = entry;
    const body: DoseWrite['body'] = {
      ...said,
      dose_id: entry.id,
      medication_id,
      order_version,
      scheduled_at,
    };
    return queueWrite({
      id,
      kind: KIND,
      topic: 'mar',
      subject: resident.id,
      summary: {
        title: dotted(drug, resident.name),
        detail: dotted(
          `${drug} ${dose} (${format.time(scheduled_at)})`,
          recordTitle(said, format),
          entry.stock_unit &&
            said.quantity !== undefined &&
            say(describeAmount(said.quantity, entry.stock_unit)),
          said.reason,
          said.override_reason,
        ),
      },
      fixLink: `residents/${resident.id}/mar?date=${dayOf(scheduled_at, timezone)}`,
      // An as-needed dose has the id of the write that gave it.
      after: isFollowUp(said) ? entry.id : said.amends,
      url: urlFor(id, entry, said),
      body,
    });
  };
}

/** The order with this phone's writes laid over it, as the server is expected to judge them. */
export function withWrites(
  order: ChartedOrder,
  writes: readonly DoseWrite[],
): ChartedOrder {
  const records = [...order.records];
  for (const { id, body, author, state, acted_at, clock_offset_ms } of writes) {
    const isRejected = state === 'rejected';
    // Even a rejected report that a dose was given stays in sight.
    if (
      records.some(record => record.id === id) ||
      (isRejected && body.status !== 'given')
    )
      continue;
    const earlier = records.filter(({ dose_id }) => dose_id === body.dose_id);
    const lost =
      isRejected || (!isFollowUp(body) && isOvertaken(earlier, body));
    records.push({
      ...body,
      id,
      by: author.id,
      by_name: author.full_name,
      acted_at,
      clock_offset_ms,
      lost,
      strikes: recordStruck(earlier, body)?.id,
    });
  }
  return { ...order, records };
}
