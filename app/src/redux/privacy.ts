import { compact, noop } from 'es-toolkit';
import { api } from '../api/api.ts';
import { client, credentials } from '../api/client.ts';
import { reportCrash, reportCrashesAs } from '../device/crashReports.ts';
import { clearTemporaryFiles } from '../device/temporaryFiles';
import { clearCache } from '../offline/cache.ts';
import { queue } from '../offline/queue.ts';
import { forgetPersonalLists, keepListsFor } from '../offline/wardLists.ts';
import { callerOf, membershipOf, signedOut } from './session.ts';
import { store, watch } from './store.ts';

/** Whoever can come back by PIN, perhaps offline, keeps their lists. */
async function forgetUnneededLists(): Promise<void> {
  const { lock, session } = store.getState();
  await (lock.holders.length > 0
    ? keepListsFor(compact([session, ...lock.holders].map(callerOf)))
    : clearCache());
}

async function forgetLists(centreId: string | undefined): Promise<void> {
  store.dispatch(api.util.resetApiState());
  await forgetUnneededLists();
  // A list that is kept may be older than the writes that were sent.
  const { holders } = store.getState().lock;
  if (holders.some(holder => holder.centreId === centreId)) return;
  await queue.remove(
    ({ state, centre_id }) => state === 'sent' && centre_id === centreId,
  );
}

function forgetSpentDeliveryTokens(): void {
  const authors = queue.writes
    .filter(({ state }) => state === 'waiting')
    .map(({ author }) => author.id);
  credentials.keepDeliveryTokensOf(authors).catch(reportCrash);
}

/** Sees that the phone holds no more than its present user, and unsent writes, need. */
export function guardPrivacy(): (() => void)[] {
  return [
    client.signInEnded.listen(
      userId =>
        userId === store.getState().session.me?.id &&
        store.dispatch(signedOut()),
    ),
    queue.outcomes.listen(forgetSpentDeliveryTokens),
    watch(
      ({ session }) => callerOf(session),
      (_caller, previous) => {
        if (previous) forgetLists(previous.centreId).catch(reportCrash);
        forgetSpentDeliveryTokens();
      },
    ),
    watch(
      ({ session }) => session.me?.id,
      () => void clearTemporaryFiles().catch(reportCrash),
    ),
    // A former role's lists may hold what the new one cannot see. With no role,
    // this finishes a sign-out that the app did not live to complete.
    watch(
      ({ session }) => ({
        userId: session.me?.id,
        role: membershipOf(session)?.role,
      }),
      ({ userId, role }, previous) => {
        if (!role) forgetUnneededLists().catch(reportCrash);
        else if (userId && userId === previous?.userId && previous.role)
          forgetPersonalLists(userId).catch(reportCrash);
      },
    ),
    watch(
      ({ lock }) => lock.holders.map(callerOf),
      (holders, previous) => {
        const present = callerOf(store.getState().session);
        if (!previous) return;
        if (present)
          keepListsFor(compact([present, ...holders])).catch(reportCrash);
        else forgetUnneededLists().catch(reportCrash);
      },
    ),
    watch(
      ({ device, session }) => ({
        dsn: device.sentryDsn,
        ...callerOf(session),
      }),
      ({ dsn, userId, centreId }) =>
        void (dsn && reportCrashesAs(dsn, userId, centreId).catch(noop)),
    ),
  ];
}
