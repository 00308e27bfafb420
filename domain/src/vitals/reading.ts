import type { Amendable } from '../amendments/index.ts';
import type { Instant } from '../time/index.ts';

export const MEASURES = [
  'systolic',
  'diastolic',
  'spo2',
  'temp_c',
  'pulse',
  'glucose_mmol',
  'resp_rate',
] as const;
export type Measure = (typeof MEASURES)[number];

export const CONSCIOUSNESS_LEVELS = [
  'alert',
  'confused',
  'voice',
  'pain',
  'unresponsive',
] as const;
export type Consciousness = (typeof CONSCIOUSNESS_LEVELS)[number];

/** Null is whatever was not measured or not asked. */
export interface Observations extends Record<Measure, number | null> {
  on_oxygen: boolean | null;
  consciousness: Consciousness | null;
}

/** The part of a reading that can be amended. */
export interface VitalsContent extends Observations {
  taken_at: Instant;
}

export interface VitalReading extends Amendable<VitalsContent> {
  /** The resident's NEWS2 oxygen scale when this was recorded. */
  spo2_scale: number;
  flagged: boolean;
  /** With observations missing, the least that the score can be. */
  news2: number;
  recorded_by: string;
  recorded_by_name: string;
}
