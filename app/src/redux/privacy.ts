import { noop } from 'es-toolkit';
import { api } from '../api/api.ts';
import { client, credentials } from '../api/client.ts';
import { reportCrash, reportCrashesAs } from '../device/crashReports.ts';
import { clearCache } from '../offline/cache.ts';
import { queue } from '../offline/queue.ts';
import { callerOf, membershipOf, signedOut } from './session.ts';
import { store, watch } from './store.ts';

async function forgetLists(centreId: string | undefined): Promise<void> {
  store.dispatch(api.util.resetApiState());
  await clearCache();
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
    // A former role's lists may hold what the new one cannot see. With no role,
    // this finishes a sign-out that the app did not live to complete.
    watch(
      ({ session }) => membershipOf(session)?.role,
      (role, previous) => {
        if (!role || previous) clearCache().catch(reportCrash);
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
