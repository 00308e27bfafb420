import { useSyncExternalStore } from 'react';
import { queue } from '../../offline/queue.ts';

/** The writes waiting on this device, at any centre: one person's, or everyone's. */
export function useUnsentCount(authorId?: string): number {
  return useSyncExternalStore(
    queue.changes.listen,
    () =>
      queue.writes.filter(
        ({ state, author }) =>
          state === 'waiting' && (!authorId || author.id === authorId),
      ).length,
  );
}
