import { message, type Message } from '../text/index.ts';
import { concernsOf, FINDINGS, type Finding } from './assessment.ts';
import { scoreNews2, type News2, type Scorable } from './news2.ts';
import {
  measuresOf,
  type Measure,
  type Observations,
  type Sign,
} from './reading.ts';

export const UNITS: Record<Measure, string> = {
  systolic: 'mmHg',
  diastolic: 'mmHg',
  pulse: '/min',
  spo2: '%',
  resp_rate: '/min',
  temp_c: '°C',
  glucose_mmol: 'mmol/L',
};

export const DECIMAL_MEASURES: readonly Measure[] = ['temp_c', 'glucose_mmol'];

export function hasSign(
  reading: Partial<Record<Measure, number | null>>,
  sign: Sign,
): boolean {
  return measuresOf(sign).some(measure => reading[measure] != null);
}

/** As it is written on a paper chart: 128/76, or 37.0. */
export function figureOf(reading: Observations, sign: Sign): string {
  return measuresOf(sign)
    .map(measure => {
      const value = reading[measure];
      return DECIMAL_MEASURES.includes(measure) && Number.isInteger(value)
        ? value?.toFixed(1)
        : (value ?? '–');
    })
    .join('/');
}

export function findingsOf(reading: Observations): Finding[] {
  return FINDINGS.filter(finding =>
    finding === 'systolic'
      ? hasSign(reading, finding)
      : reading[finding] !== null,
  );
}

export function describeFinding(
  reading: Observations,
  finding: Finding,
): Message {
  if (finding === 'on_oxygen')
    return message(reading.on_oxygen ? 'vitals.onOxygen' : 'vitals.onAir');
  if (finding === 'consciousness')
    return message(`vitals.consciousness.${reading.consciousness ?? 'alert'}`);
  return message(`vitals.values.${finding}`, {
    value: figureOf(reading, finding),
  });
}

export function describeNews2({ total, isComplete }: News2): Message {
  return message(isComplete ? 'vitals.news2' : 'vitals.news2AtLeast', {
    total,
  });
}

/** Why a reading needs a nurse. */
export function describeConcerns(reading: Scorable): Message[] {
  const score = scoreNews2(reading);
  return [
    ...concernsOf(reading).map(finding => describeFinding(reading, finding)),
    ...(score.isUrgent ? [describeNews2(score)] : []),
  ];
}
