import { sumBy } from 'es-toolkit';
import type { Observations } from './reading.ts';

// The Royal College of Physicians' National Early Warning Score 2.

/** Observations, with the oxygen scale of the resident that they are of. */
export interface Scorable extends Observations {
  spo2_scale: number;
}

/** Rising bands, each with its highest value. */
type Bands = readonly (readonly [upTo: number, points: number])[];

// prettier-ignore
const BANDS = {
  respiration: [[8, 3], [11, 1], [20, 0], [24, 2], [Infinity, 3]],
  scale1: [[91, 3], [93, 2], [95, 1], [Infinity, 0]],
  scale2OnAir: [[83, 3], [85, 2], [87, 1], [Infinity, 0]],
  scale2OnOxygen: [[83, 3], [85, 2], [87, 1], [92, 0], [94, 1], [96, 2], [Infinity, 3]],
  systolic: [[90, 3], [100, 2], [110, 1], [219, 0], [Infinity, 3]],
  pulse: [[40, 3], [50, 1], [90, 0], [110, 1], [130, 2], [Infinity, 3]],
  temperature: [[35, 3], [36, 1], [38, 0], [39, 1], [Infinity, 2]],
} satisfies Record<string, Bands>;

export const URGENT_POINTS = 3;
export const URGENT_TOTAL = 5;

export interface News2 {
  /** Null for a missing observation. Those that the score ignores are left out. */
  points: Partial<Record<keyof Observations, number | null>>;
  total: number;
  /** False when the total is only the least that the score can be. */
  isComplete: boolean;
  isUrgent: boolean;
}

function pointsIn(bands: Bands, value: number | null): number | null {
  if (value === null) return null;
  return bands.find(([upTo]) => value <= upTo)?.[1] ?? null;
}

function saturationBands({ spo2_scale, on_oxygen }: Scorable): Bands {
  if (spo2_scale === 1) return BANDS.scale1;
  return on_oxygen ? BANDS.scale2OnOxygen : BANDS.scale2OnAir;
}

export function scoreNews2(reading: Scorable): News2 {
  const { on_oxygen, consciousness } = reading;
  const points = {
    resp_rate: pointsIn(BANDS.respiration, reading.resp_rate),
    spo2: pointsIn(saturationBands(reading), reading.spo2),
    on_oxygen: on_oxygen === null ? null : 2 * Number(on_oxygen),
    systolic: pointsIn(BANDS.systolic, reading.systolic),
    pulse: pointsIn(BANDS.pulse, reading.pulse),
    consciousness: consciousness && (consciousness === 'alert' ? 0 : 3),
    temp_c: pointsIn(BANDS.temperature, reading.temp_c),
  };
  const scores = Object.values(points);
  const total = sumBy(scores, score => score ?? 0);
  return {
    points,
    total,
    isComplete: !scores.includes(null),
    isUrgent: total >= URGENT_TOTAL || scores.includes(URGENT_POINTS),
  };
}
