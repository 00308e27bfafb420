import { clock } from '../api/client.ts';
import { reportCrash } from '../device/crashReports.ts';
import { settingsStorage } from '../device/storage.ts';
import { deviceChanged } from './device.ts';
import { sessionSlice } from './session.ts';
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

export function keepStateStored(): (() => void)[] {
  return [
    clock.corrections.listen(clockOffsetMs =>
      store.dispatch(deviceChanged({ clockOffsetMs })),
    ),
    ...KEPT_SLICES.map(name =>
      watch(
        state => state[name],
        slice =>
          void settingsStorage
            .setItem(name, JSON.stringify(slice))
            .catch(reportCrash),
      ),
    ),
  ];
}
