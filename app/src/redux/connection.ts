import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { client, credentials, live } from '../api/client.ts';
import { installationApi } from '../api/installation.ts';
import { queue } from '../offline/queue.ts';
import { refreshProfile } from './account.ts';
import { deviceChanged } from './device.ts';
import { livenessChanged, reachabilityChanged } from './status.ts';
import { store, watch } from './store.ts';

/** Reading the profile first renews an expired token, and picks up a changed role. */
async function socketAddress(userId: string): Promise<string> {
  await refreshProfile(userId);
  const signIn = await credentials.signInOf(userId);
  return `${store.getState().device.serverUrl?.replace(/^http/, 'ws')}/ws?token=${signIn?.access_token}`;
}

function retryNow(): void {
  void live.dial();
  void queue.flush();
}

/** A nurse whose app is in the background would not see an alert, so carers must call her. */
function reportView(): void {
  live.send({ event: 'in_view', data: AppState.currentState !== 'background' });
}

async function readServerInfo(): Promise<void> {
  const { data } = await store.dispatch(
    installationApi.endpoints.serverInfo.initiate(undefined, {
      subscribe: false,
      forceRefetch: true,
    }),
  );
  if (data) store.dispatch(deviceChanged({ sentryDsn: data.sentry_dsn }));
}

function watchNetwork(serverUrl: string): () => void {
  // A home's Wi-Fi may reach its server and nothing else, so that is what gets probed.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: ({ status }) => Promise.resolve(status === 200),
  });
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) store.dispatch(reachabilityChanged(false));
    else retryNow();
  });
}

/** Keeps the socket open and the queue moving for as long as the server can be reached. */
export function stayConnected(): (() => void)[] {
  let stopWatchingNetwork: (() => void) | undefined;
  const foreground = AppState.addEventListener('change', state => {
    reportView();
    if (state === 'active') retryNow();
  });
  return [
    () => foreground.remove(),
    () => stopWatchingNetwork?.(),
    () => live.close(),
    () => queue.stop(),
    client.reachability.listen(isOnline => {
      if (isOnline !== store.getState().status.isOnline)
        store.dispatch(reachabilityChanged(isOnline));
    }),
    live.frames.listen(({ event }) => {
      if (event === 'ready') reportView();
      if (live.isReady !== store.getState().status.isLive)
        store.dispatch(livenessChanged(live.isReady));
    }),
    watch(
      ({ device }) => device.serverUrl,
      serverUrl => {
        if (!serverUrl) return;
        stopWatchingNetwork?.();
        stopWatchingNetwork = watchNetwork(serverUrl);
        void readServerInfo();
      },
    ),
    watch(
      ({ session }) => session.me?.id,
      userId => {
        if (userId) live.open(() => socketAddress(userId));
        else live.close();
        void queue.flush();
      },
    ),
    watch(
      ({ status }) => status.isOnline,
      isOnline => (isOnline ? retryNow() : live.drop()),
    ),
  ];
}
