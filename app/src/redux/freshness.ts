import { TOPICS, type Change, type Topic } from '@santun/domain/core';
import { throttle } from 'es-toolkit';
import { api, refreshes } from '../api/api.ts';
import { live } from '../api/client.ts';
import { queue } from '../offline/queue.ts';
import { store } from './store.ts';

// A busy round changes the same lists many times a second.
const BATCH_MS = 750;
const POLL_MS = 30_000;

/** Has reads fetched again when the socket or the queue shows them to be out of date. */
export function keepReadsFresh(): (() => void)[] {
  const stale: ReturnType<typeof refreshes> = [];
  const refreshStale = throttle(
    () => store.dispatch(api.util.invalidateTags(stale.splice(0))),
    BATCH_MS,
  );
  const markStale = (topics: readonly Topic[], id?: string): void => {
    stale.push(...topics.flatMap(topic => refreshes(topic, id)));
    refreshStale();
  };
  // Some proxies pass requests and no sockets.
  const poll = setInterval(() => {
    if (!live.isReady && store.getState().status.isOnline) markStale(TOPICS);
  }, POLL_MS);
  return [
    () => clearInterval(poll),
    () => refreshStale.cancel(),
    queue.outcomes.listen(({ topic, subject }) => markStale([topic], subject)),
    live.frames.listen(({ event, data }) => {
      // Anything may have changed while the socket was down.
      if (event === 'ready') markStale(TOPICS);
      if (event !== 'changed') return;
      const { centre_id, topic, id } = data as Change;
      if (centre_id === store.getState().session.centreId)
        markStale([topic], id);
    }),
  ];
}
