import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { languageOf, type Language } from '@santun/domain/text';
import { USUAL_IDLE_MINUTES } from '@santun/domain/ward-phone';
import { fixedServerUrl } from '../device/origin';

/** What belongs to this phone, whoever is signed in. */
interface DeviceState {
  language: Language;
  serverUrl: string | null;
  sentryDsn: string | null;
  clockOffsetMs: number;
  /** How long a shared device stays open unused. */
  idleMinutes: number;
}

const initialState: DeviceState = {
  language: languageOf(Intl.DateTimeFormat().resolvedOptions().locale),
  serverUrl: fixedServerUrl,
  sentryDsn: null,
  clockOffsetMs: 0,
  idleMinutes: USUAL_IDLE_MINUTES,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceChanged: (state, { payload }: PayloadAction<Partial<DeviceState>>) =>
      void Object.assign(state, payload),
  },
});

export const { deviceChanged } = deviceSlice.actions;
