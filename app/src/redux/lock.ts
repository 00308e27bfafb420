import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { PinHolder } from '../api/credentials.ts';
import { resumed, signedIn, signedOut, type SessionState } from './session.ts';

export type Holder = Omit<PinHolder, 'pin'>;

/** Never stored: the holders are the keychain's, and a device that has any starts locked. */
interface LockState {
  holders: Holder[];
  isClosed: boolean;
}

const initialState: LockState = { holders: [], isClosed: false };

export function isLocked({
  lock,
  session,
}: {
  lock: LockState;
  session: SessionState;
}): boolean {
  return lock.isClosed && (session.me !== null || lock.holders.length > 0);
}

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    holdersRead(state, { payload }: PayloadAction<Holder[]>) {
      state.holders = payload;
    },
    locked(state) {
      state.isClosed ||= state.holders.length > 0;
    },
    openedForSignIn(state) {
      state.isClosed = false;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, state => {
        state.isClosed = state.holders.length > 0;
      })
      .addMatcher(isAnyOf(signedIn, resumed), state => {
        state.isClosed = false;
      }),
});

export const { holdersRead, locked, openedForSignIn } = lockSlice.actions;
