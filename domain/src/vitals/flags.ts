import { SIGNS, type Observations, type Sign } from './reading.ts';

type Flag = 'low' | 'high';

const LIMITS: Record<
  Sign,
  Partial<Record<Flag, (value: number) => boolean>>
> = {
  systolic: { low: value => value <= 90, high: value => value >= 160 },
  pulse: { low: value => value < 50, high: value => value > 120 },
  spo2: { low: value => value < 92 },
  resp_rate: { low: value => value < 10, high: value => value > 25 },
  temp_c: { high: value => value >= 38 },
  glucose_mmol: { low: value => value < 4, high: value => value > 15 },
};

/**
 * The band that a chart shades: the values that are not flagged. No temperature
 * is flagged as low, so that band starts above NEWS2's three points.
 */
export const NORMAL_RANGES: Record<Sign, [low: number, high: number]> = {
  systolic: [91, 159],
  pulse: [50, 120],
  spo2: [92, 100],
  resp_rate: [10, 25],
  temp_c: [35.1, 37.9],
  glucose_mmol: [4, 15],
};

export function flagOf(
  sign: Sign,
  value: number | null | undefined,
): Flag | undefined {
  if (value == null) return undefined;
  return (['low', 'high'] as const).find(flag => LIMITS[sign][flag]?.(value));
}

export function isFlagged(observations: Observations): boolean {
  return SIGNS.some(sign => flagOf(sign, observations[sign]));
}
