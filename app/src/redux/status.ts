import {
  createSlice,
  prepareAutoBatched,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Instant } from '@santun/domain/time';

interface StatusState {
  /** `failed`: the device's storage could not be read. */
  start: 'pending' | 'done' | 'failed';
  isOnline: boolean;
  /** True while the socket tells of changes as they happen. */
  isLive: boolean;
  /** When each read last came from the server, by `readKey`. */
  fetchedAt: Record<string, Instant>;
}

interface DatedRead {
  key: string;
  fetchedAt: Instant;
}

const initialState: StatusState = {
  start: 'pending',
  isOnline: true,
  isLive: false,
  fetchedAt: {},
};

export function readKey({
  endpointName,
  originalArgs,
}: {
  endpointName?: string;
  originalArgs?: unknown;
}): string {
  return JSON.stringify([endpointName, originalArgs]);
}

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    started(state, { payload }: PayloadAction<StatusState['start']>) {
      state.start = payload;
    },
    reachabilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    livenessChanged(state, { payload }: PayloadAction<boolean>) {
      state.isLive = payload;
    },
    readDated: {
      // Drawn in the same frame as the read itself.
      prepare: prepareAutoBatched<DatedRead>(),
      reducer(state, { payload }: PayloadAction<DatedRead>) {
        state.fetchedAt[payload.key] = payload.fetchedAt;
      },
    },
  },
});

export const { started, reachabilityChanged, livenessChanged, readDated } =
  statusSlice.actions;
