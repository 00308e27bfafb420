import { TOPICS, type Change, type Frame } from '@santun/domain/core';
import { isNews, NEWS_TOPICS, type News } from '@santun/domain/news';
import { throttle } from 'es-toolkit';
import { api, refreshes, refreshesBesideNews } from '../api/api.ts';
import { live } from '../api/client.ts';
import { queue } from '../offline/queue.ts';
import { store, watch } from './store.ts';

// A busy round changes the same lists many times a second.
const BATCH_MS = 750;
const POLL_MS = 30_000;

const EVERYTHING = TOPICS.flatMap(topic => refreshes(topic));

const isPresentCentre = (centreId: unknown): boolean =>
  centreId === store.getState().session.centreId;

function followCentre(): void {
  const { centreId } = store.getState().session;
  if (centreId) live.send({ event: 'follow', data: centreId });
}

/** Has reads fetched again when the socket or the queue shows them to be out of date. */
export function keepReadsFresh(): (() => void)[] {
  const stale: typeof EVERYTHING = [];
  let followed: unknown;
  const refreshStale = throttle(
    () => store.dispatch(api.util.invalidateTags(stale.splice(0))),
    BATCH_MS,
  );
  const markStale = (tags: typeof stale): void => {
    stale.push(...tags);
    refreshStale();
  };

  function hear({ event, data }: Frame): void {
    if (event === 'ready') {
      followCentre();
      // Anything may have changed while the socket was down.
      markStale(EVERYTHING);
    } else if (event === 'following' || event === 'closed') followed = data;
    else if (event === 'changed') {
      const { centre_id, topic, id } = data as Change;
      if (isPresentCentre(centre_id)) markStale(refreshes(topic, id));
    } else if (event === 'news') {
      const { residents } = data as News;
      markStale(
        NEWS_TOPICS.flatMap(topic =>
          (residents[topic] ?? []).flatMap(id =>
            refreshesBesideNews(topic, id),
          ),
        ),
      );
    }
  }

  // Some proxies pass requests and no sockets.
  const poll = setInterval(() => {
    if (!live.isReady && store.getState().status.isOnline)
      markStale(EVERYTHING);
  }, POLL_MS);
  return [
    () => clearInterval(poll),
    () => refreshStale.cancel(),
    queue.outcomes.listen(({ topic, subject: id, centre_id, failure }) => {
      const willBeTold =
        centre_id === followed && !failure && isNews({ topic, id });
      markStale((willBeTold ? refreshesBesideNews : refreshes)(topic, id));
    }),
    live.frames.listen(hear),
    watch(({ session }) => session.centreId, followCentre),
  ];
}
