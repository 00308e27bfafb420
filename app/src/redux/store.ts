import { configureStore } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit';
import { api } from '../api/api.ts';
import { deviceSlice } from './device.ts';
import { lockSlice } from './lock.ts';
import { sessionSlice } from './session.ts';
import { statusSlice } from './status.ts';
import { storedReads } from './storedReads.ts';

export const store = configureStore({
  reducer: {
    api: api.reducer,
    device: deviceSlice.reducer,
    lock: lockSlice.reducer,
    session: sessionSlice.reducer,
    status: statusSlice.reducer,
  },
  middleware: defaults => defaults().concat(api.middleware, storedReads),
  devTools: __DEV__,
});

export type StoreState = ReturnType<typeof store.getState>;

/** Calls `react` now, and whenever the selected value changes. Returns a function that stops it. */
export function watch<Value>(
  select: (state: StoreState) => Value,
  react: (value: Value, previous?: Value) => void,
): () => void {
  let latest = select(store.getState());
  react(latest);
  return store.subscribe(() => {
    const previous = latest;
    latest = select(store.getState());
    if (!isEqual(latest, previous)) react(latest, previous);
  });
}
