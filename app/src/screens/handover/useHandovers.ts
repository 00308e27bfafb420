import {
  awaitsReading,
  isMeantFor,
  isSameHandover,
  marksOf,
  type Handover,
  type HandoverKey,
  type NewRemarks,
  type Signature,
} from '@santun/domain/handover';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useHandoverQuery,
  useLatestHandoversQuery,
} from '../../api/handover.ts';
import type { Reading } from '../../api/reading.ts';
import { useQueuedWrites, useQueueWrite } from '../../offline/queue.ts';
import { useNow } from '../../offline/useNow.ts';
import type { QueuedWrite } from '../../offline/WriteQueue.ts';
import { useCan, useMember } from '../../redux/hooks.ts';
import { authorOf, timesOf, type Local } from '../amendments/withQueued.ts';
import { wardName } from './names.ts';

const POLL_MS = 120_000;
const PATHS = { remarks: 'remarks', acknowledgement: 'acknowledgements' };

type Signing = NewRemarks & Pick<Signature, 'kind'>;

export interface LocalHandover extends Handover {
  signatures: Local<Signature>[];
}

const useSignings = (): QueuedWrite<Signing>[] =>
  useQueuedWrites('handover.sign');

function withUnsent(
  handover: Handover,
  writes: QueuedWrite<Signing>[],
): LocalHandover {
  const unsent = writes
    .filter(
      ({ id, body, state }) =>
        state !== 'rejected' &&
        isSameHandover(body, handover) &&
        !handover.signatures.some(held => held.id === id),
    )
    .map(write => ({
      ...write.body,
      ...timesOf(write),
      id: write.id,
      ...authorOf(write),
      write,
    }));
  return { ...handover, signatures: [...handover.signatures, ...unsent] };
}

/** Holds a carer's latest handovers on the phone, whether or not they were opened. */
export function KeepHandovers(): null {
  useLatestHandoversQuery(undefined, {
    skip: !useCan('care.record'),
    pollingInterval: POLL_MS,
  });
  return null;
}

/** The handovers that this person has yet to read, or to read again. */
export function useWaitingHandovers(): LocalHandover[] {
  const { id } = useMember().user;
  const now = useNow();
  const writes = useSignings();
  const { currentData } = useLatestHandoversQuery(undefined, {
    skip: !useCan('care.record'),
  });
  if (!currentData) return [];
  return currentData.handovers
    .filter(handover => isMeantFor(handover, id, currentData))
    .map(handover => withUnsent(handover, writes))
    .filter(handover => awaitsReading(handover, id, now));
}

/** The newer of its own read and the copy that the phone holds. */
export function useHandover(key: HandoverKey): Reading<LocalHandover> {
  const reading = useHandoverQuery(key);
  const writes = useSignings();
  const held = useLatestHandoversQuery().currentData?.handovers.find(handover =>
    isSameHandover(handover, key),
  );
  const own = reading.currentData;
  const newest = held && held.built_at > (own?.built_at ?? '') ? held : own;
  const currentData = useMemo(
    () => newest && withUnsent(newest, writes),
    [newest, writes],
  );
  return { ...reading, currentData };
}

/** Queues a signature for exactly what this copy of the handover says. */
export function useSign(
  handover: Handover,
): (signing: Pick<Signature, 'id' | 'kind' | 'body'>) => Promise<void> {
  const { t } = useTranslation();
  const queueWrite = useQueueWrite();
  const { day, shift, ward } = handover;
  return ({ id, kind, body }) =>
    queueWrite({
      id,
      kind: 'handover.sign',
      topic: 'handovers',
      subject: ward,
      url: `/handover/${PATHS[kind]}`,
      body: {
        day,
        shift,
        ward,
        kind,
        body,
        seen: marksOf(handover),
      } satisfies Signing,
      summary: {
        title: t(`handover.writes.${kind}`, { ward: wardName(ward) }),
        detail: body,
      },
    });
}
