import type { InferType } from 'yup';
import { choice, record, text, uuid, version } from '../core/index.ts';
import type { Instant } from '../time/index.ts';

/** Malaysia's states and federal territories, by their usual codes. */
export const STATE_NAMES = {
  JHR: 'Johor',
  KDH: 'Kedah',
  KTN: 'Kelantan',
  KUL: 'Kuala Lumpur',
  LBN: 'Labuan',
  MLK: 'Melaka',
  NSN: 'Negeri Sembilan',
  PHG: 'Pahang',
  PRK: 'Perak',
  PLS: 'Perlis',
  PNG: 'Pulau Pinang',
  PJY: 'Putrajaya',
  SBH: 'Sabah',
  SWK: 'Sarawak',
  SGR: 'Selangor',
  TRG: 'Terengganu',
};
export type StateCode = keyof typeof STATE_NAMES;
export const STATES = Object.keys(STATE_NAMES) as StateCode[];

/** Malaysia's time zones and its neighbours'. None has daylight saving. */
export const TIMEZONE_NAMES = {
  'Asia/Kuala_Lumpur': 'Kuala Lumpur (UTC+8)',
  'Asia/Kuching': 'Kuching (UTC+8)',
  'Asia/Brunei': 'Brunei (UTC+8)',
  'Asia/Singapore': 'Singapore (UTC+8)',
  'Asia/Bangkok': 'Bangkok (UTC+7)',
  'Asia/Jakarta': 'Jakarta (UTC+7)',
};
export const TIMEZONES = Object.keys(
  TIMEZONE_NAMES,
) as (keyof typeof TIMEZONE_NAMES)[];

export const centreSchema = record({
  name: text(120).required(),
  state: choice(STATES).required(),
  timezone: choice<string>(TIMEZONES),
});

export const newCentreSchema = centreSchema.shape({ id: uuid() });
export type NewCentre = InferType<typeof newCentreSchema>;

export const centreEditSchema = centreSchema
  .partial()
  .shape({ version: version() });
export type CentreEdit = InferType<typeof centreEditSchema>;

export interface Centre {
  id: string;
  name: string;
  state: StateCode;
  timezone: string;
  created_at: Instant;
  version: number;
}
