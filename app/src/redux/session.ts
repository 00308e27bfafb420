import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { Me, Membership } from '@santun/domain/accounts';
import { isEqual } from 'es-toolkit';
import type { Caller } from '../api/ApiClient.ts';

export interface SessionState {
  me: Me | null;
  centreId: string | null;
}

const initialState: SessionState = { me: null, centreId: null };

export function membershipOf({
  me,
  centreId,
}: SessionState): Membership | undefined {
  return me?.memberships.find(({ centre_id }) => centre_id === centreId);
}

export function callerOf({ me, centreId }: SessionState): Caller | undefined {
  return me ? { userId: me.id, centreId: centreId ?? undefined } : undefined;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    restored: (state, { payload }: PayloadAction<Partial<SessionState>>) => ({
      ...state,
      ...payload,
    }),
    signedIn(state, { payload: me }: PayloadAction<Me>) {
      const [first, ...others] = me.memberships;
      state.me = me;
      state.centreId = first && others.length === 0 ? first.centre_id : null;
    },
    /** A PIN has opened the lock. */
    resumed: (_state, { payload }: PayloadAction<SessionState>) => payload,
    profileRead(state, { payload: me }: PayloadAction<Me>) {
      if (state.me?.id !== me.id) return;
      // A new object would have every screen drawn again.
      if (!isEqual(original(state.me), me)) state.me = me;
      if (!membershipOf(state)) state.centreId = null;
    },
    centreChosen(state, { payload: centreId }: PayloadAction<string>) {
      state.centreId = centreId;
    },
    signedOut: () => initialState,
  },
});

export const { signedIn, resumed, profileRead, centreChosen, signedOut } =
  sessionSlice.actions;
