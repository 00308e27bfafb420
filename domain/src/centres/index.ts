import type { InferType } from 'yup';
import { choice, record, text, uuid } from '../core/index.ts';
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
} as const;
export type StateCode = keyof typeof STATE_NAMES;
export const STATES = Object.keys(STATE_NAMES) as StateCode[];

export const newCentreSchema = record({
  id: uuid(),
  name: text(120).required(),
  state: choice(STATES).required(),
});
export type NewCentre = InferType<typeof newCentreSchema>;

export interface Centre {
  id: string;
  name: string;
  state: StateCode;
  timezone: string;
  created_at: Instant;
  version: number;
}
