import type { UnknownAction } from '@reduxjs/toolkit';
import { clock } from '../api/client.ts';
import { reportCrash } from '../device/crashReports.ts';
import { otherTabs } from '../device/otherTabs';
import { settingsStorage } from '../device/storage.ts';
import { queue } from '../offline/queue.ts';
import { deviceChanged } from './device.ts';
import { locked } from './lock.ts';
import { sessionSlice, type SessionState } from './session.ts';
import { store, watch } from './store.ts';

const KEPT_SLICES = ['device', 'session'] as const;

export async function restoreState(): Promise<void> {
  const { device, session } = await settingsStorage.getMany([...KEPT_SLICES]);
  store.dispatch(deviceChanged(JSON.parse(device ?? '{}') as object));
  store.dispatch(
    sessionSlice.actions.restored(JSON.parse(session ?? '{}') as object),
  );
  clock.offsetMs = store.getState().device.clockOffsetMs;
}

/** Stores the change before it shows, so that a restart straight afterwards keeps it. */
export async function changeSession(action: UnknownAction): Promise<void> {
  const session = sessionSlice.reducer(store.getState().session, action);
  await settingsStorage.setItem('session', JSON.stringify(session));
  store.dispatch(action);
}

/** Tabs share the queue and the sign-in. Each keeps its own centre. */
async function followOtherTab(): Promise<void> {
  await queue.load();
  void queue.flush();
  const { me } = JSON.parse(
    (await settingsStorage.getItem('session')) ?? '{}',
  ) as Partial<SessionState>;
  if (me?.id === store.getState().session.me?.id) return;
  // Whoever opened this tab has not given the new user's PIN.
  store.dispatch(locked());
  await restoreState();
}

export function keepStateStored(): (() => void)[] {
  return [
    queue.stored.listen(otherTabs.tell),
    otherTabs.listen(() => void followOtherTab().catch(reportCrash)),
    clock.corrections.listen(clockOffsetMs =>
      store.dispatch(deviceChanged({ clockOffsetMs })),
    ),
    ...KEPT_SLICES.map(name =>
      watch(
        state => state[name],
        slice =>
          void settingsStorage
            .setItem(name, JSON.stringify(slice))
            .then(otherTabs.tell)
            .catch(reportCrash),
      ),
    ),
  ];
}
