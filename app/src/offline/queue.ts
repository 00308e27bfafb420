import { useRef, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';
import { client, clock } from '../api/client.ts';
import { queueStorage } from '../device/storage.ts';
import { useMember } from '../redux/hooks.ts';
import { useScreenSubscription } from './useScreenSubscription.ts';
import { WriteQueue, type NewWrite, type QueuedWrite } from './WriteQueue.ts';

export const queue = new WriteQueue(queueStorage, client, clock);

/** Queues a write as the signed-in person, at the current centre. */
export function useQueueWrite(): (
  write: Omit<NewWrite, 'author' | 'centre_id'>,
) => Promise<void> {
  const { user, centre } = useMember();
  return write =>
    queue.add({
      ...write,
      author: { id: user.id, full_name: user.full_name },
      centre_id: centre.centre_id,
    });
}

/**
 * This centre's writes, oldest first, whoever made them on this phone. Sent ones
 * are included, since the list on screen may be older than they are.
 */
export function useQueuedWrites<Body extends object, Reply = unknown>(
  kind?: string,
  only?: (write: QueuedWrite<Body, Reply>) => boolean,
): QueuedWrite<Body, Reply>[] {
  const { centre_id } = useMember().centre;
  // Kept while it is right, so that other writes draw nothing again.
  const chosen = useRef<QueuedWrite<Body, Reply>[]>([]);
  return useSyncExternalStore(useScreenSubscription(queue.changes), () => {
    const writes = (queue.writes as QueuedWrite<Body, Reply>[]).filter(
      write =>
        write.centre_id === centre_id &&
        (!kind || write.kind === kind) &&
        (!only || only(write)),
    );
    if (!shallowEqual(writes, chosen.current)) chosen.current = writes;
    return chosen.current;
  });
}

/** For a form opened by a `fixLink`: the write whose values it starts from, and then `replaces`. */
export function rejectedWrite<Body extends object>(
  id: string | undefined,
): QueuedWrite<Body> | undefined {
  return queue.writes.find(
    write => write.id === id && write.state === 'rejected',
  ) as QueuedWrite<Body> | undefined;
}
