import type { Amendable } from '../amendments/index.ts';
import type { Instant } from '../time/index.ts';

/** The six vital signs. Blood pressure goes by its systolic. */
export const SIGNS = [
  'systolic',
  'pulse',
  'spo2',
  'resp_rate',
  'temp_c',
  'glucose_mmol',
] as const;
export type Sign = (typeof SIGNS)[number];

export const MEASURES = [...SIGNS, 'diastolic'] as const;
export type Measure = (typeof MEASURES)[number];

export function measuresOf(sign: Sign): Measure[] {
  return sign === 'systolic' ? [sign, 'diastolic'] : [sign];
}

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

export const OBSERVATIONS = [
  ...MEASURES,
  'on_oxygen',
  'consciousness',
] as const;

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

/** A reading as a chart needs it, with only that chart's measures. */
export type TrendPoint = Pick<VitalReading, 'id' | 'taken_at'> &
  Partial<Record<Measure, number | null>>;
